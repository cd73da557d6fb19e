package parser

import (
	"cmp"
	"regexp"
	"strings"
)

// A label names a subject, an attribute or both: "Borrower phone" is the phoneAttribute of the signerSubject.
type label struct {
	text      string
	subject   subject
	attribute attribute
	// source is the label as written, when it is unknown or no punctuation sets it apart. It can then be a name instead.
	source string
}

type subject string

const (
	noSubject      subject = ""
	signingSubject subject = "signing"
	signerSubject  subject = "signer"
	// clientSubject is the signer on some forms and a company on others.
	clientSubject       subject = "client"
	hirerSubject        subject = "hirer"
	titleCompanySubject subject = "title company"
	lenderSubject       subject = "lender"
	notarySubject       subject = "notary"
	thirdPartySubject   subject = "third party"
	propertySubject     subject = "property"
	returnSubject       subject = "return"
	orderSubject        subject = "order"
)

type attribute string

const (
	noAttribute          attribute = ""
	nameAttribute        attribute = "name"
	companyAttribute     attribute = "company"
	phoneAttribute       attribute = "phone"
	addressAttribute     attribute = "address"
	addressPartAttribute attribute = "address part"
	timeAttribute        attribute = "time"
	amountAttribute      attribute = "amount"
	typeAttribute        attribute = "type"
	identifierAttribute  attribute = "identifier"
	noteAttribute        attribute = "note"
	otherAttribute       attribute = "other"
)

const (
	maxLabelWordCount = 6
	signerRoleList    = `signer, signers, signor, signors, signatory, signatories, cosigner, borrower, borrowers, coborrower, borr,
		bwr, bwrs, buyer, buyers, purchaser, purchasers, seller, sellers, consumer, consumers, homeowner, homeowners, applicant,
		applicants, grantor, grantors, principal, affiant, testator, trustee, trustees, mortgagor, mortgagors, mtgr, nbs, veteran,
		transferee, transferees, heir, heirs, landowner, landowners, guarantor, guarantors, obligor, obligors, inmate`
)

// subjectRules are in order of priority: "Signing agent" is the notary, and "Signing company" the hirer.
var subjectRules = []phraseRule[subject]{
	{hirerSubject, newPhraseSet(`hiring, hired by, ordered by, assigned by, requested by, booked by, issued by, sent by, posted by,
		offered by, engaged by, placed by, dispatched by, scheduled by, paid by, payable by, paying, payer, payor, requester, requestor,
		requesting, ordering, contracting, bill to, invoice to, invoices to, billing, signing service, signing company, signing co,
		signing agency, scheduling company, agency`)},
	{returnSubject, newPhraseSet(`return, returns, returned, due, deadline, cutoff, scan, scans, scanback, scanbacks, faxback,
		faxbacks, back, backs, ship, shipping, drop, dropoff, deliver, delivery, upload, send, mail to, originals, fedex, ups`)},
	{orderSubject, newPhraseSet(`confirmation, order, ordered, request, sheet, created, issued, assigned on, accepted, printed,
		posted, received, sent, funding, disbursement, rescission, recording, expiration, expires, lock, birth, dob, payment,
		invoice, effective, ready, available, contract, original, previous, old, prior, today's, close of escrow, date assigned,
		assigned date, document date, note date, last updated`)},
	{thirdPartySubject, newPhraseSet(`officer, processor, scheduler, coordinator, realtor, broker, listing, attorney, paralegal,
		assistant, manager, witness, witnesses, buyers agent, sellers agent, selling agent, estate agent, support, questions`)},
	{titleCompanySubject, newPhraseSet(`title, escrow, settlement agent, settlement company, underwriter, on behalf of`)},
	{notarySubject, newPhraseSet(`notary, agent, closer, vendor, supplier, contractor, payee, nsa, assigned to`)},
	{propertySubject, newPhraseSet(`property, prop, subject, collateral, premises, buying, selling`)},
	{signerSubject, newPhraseSet(signerRoleList, `spouse, who, parties, party, owner, owners, participants, attendees, patient,
		employee, member, members, person, persons, people`)},
	{clientSubject, newPhraseSet(`client, clients, customer, customers`)},
	{signingSubject, newPhraseSet(`signing, sign, closing, appointment, appt, meet, meeting, scheduled, schedule, rescheduled,
		settlement, notarization, execution, slot, arrival, session, visit, event, when, where, location, loc, venue, place, site,
		start, starts, close, go to, meet them`)},
	{lenderSubject, newPhraseSet(`lender, loan, servicer, bank, investor, mortgage, creditor`)},
}

// attributeRules are in order of priority: "Phone number" is a phone, and "Email address" is not an address.
var attributeRules = []phraseRule[attribute]{
	{otherAttribute, newPhraseSet(`email, e mail, language, status, role, relationship, capacity, qty, quantity, pages, count, item,
		county, duration, distance, ink, zone, timezone, number of`)},
	{noteAttribute, newPhraseSet(`notes, instructions, comments, remarks, requirements, message, important, reminder, re`)},
	{phoneAttribute, newPhraseSet(`phone, phones, ph, cell, mobile, tel, telephone, contact number`)},
	{amountAttribute, newPhraseSet(`fee, fees, pay, pays, payment, payout, compensation, amount, total, subtotal, rate, price, earn,
		earnings, offer, charge, charges, cost, balance, limit, how much, comp`)},
	{timeAttribute, newPhraseSet(`date, time, datetime, day, hour, when, dt, no later than`)},
	{addressPartAttribute, newPhraseSet(`city, city st, town, state, zip, postal, unit, suite, apt, line 2, address 2`)},
	{addressAttribute, newPhraseSet(`address, addr, street, location, loc, where, venue, place, site, residence`)},
	{identifierAttribute, newPhraseSet(`number, no, num, nbr, id, ref, reference, file, gf, matter, case, ticket, tracking`)},
	{typeAttribute, newPhraseSet(`type, product, package, pkg, transaction, purpose, service, services, program, documents, document,
		docs, doc, what, job, category, side, description`)},
	{companyAttribute, newPhraseSet(`company, firm, business, organization, from`)},
	{nameAttribute, newPhraseSet(`name, names, contact`)},
}

var (
	labelQualifiers = newPhraseSet(`the, of, to, by, at, for, on, and, or, is, our, your, you, my, co, non, borrowing, primary,
		secondary, additional, other, first, middle, last, full, legal, second, 1, 2, 3, 4, 1st, 2nd, home, work, office, best,
		mailing, current, new, updated, revised, confirmed, agreed, approved, offered, base, flat, payable, details, detail,
		information, info, summary, assigned, assignment, special, required, needed, code, line, local, print, printing, edoc, edocs,
		travel, trip, mileage, credit, purchase price, sales, field, value, fax, end, ends, must, be`)
	labelVocabulary      = buildLabelVocabulary()
	labelWordsByGlyphKey = indexByGlyphKey(labelVocabulary)
	// similarGlyphs maps the characters that OCR confuses to one of them.
	similarGlyphs      = strings.NewReplacer("0", "o", "1", "l", "i", "l", "5", "s", "rn", "m", "q", "g", "c", "e")
	parenthesisPattern = regexp.MustCompile(`\([^()]*\)`)
)

func buildLabelVocabulary() phraseSet {
	sets := []phraseSet{labelQualifiers}
	for _, rule := range subjectRules {
		sets = append(sets, rule.phrases)
	}
	for _, rule := range attributeRules {
		sets = append(sets, rule.phrases)
	}
	vocabulary := phraseSet{}
	for _, set := range sets {
		for firstWord, phrases := range set {
			vocabulary[firstWord] = append(vocabulary[firstWord], phrases...)
		}
	}
	return vocabulary
}

func indexByGlyphKey(vocabulary phraseSet) map[string]string {
	const minWordLength = 4
	words := map[string]string{}
	for word := range vocabulary {
		if len(word) >= minWordLength {
			words[similarGlyphs.Replace(word)] = word
		}
	}
	return words
}

// parseLabel classifies text. isKnown is true when text names a subject or an attribute in label words alone.
func parseLabel(text string) (parsed label, isKnown bool) {
	words := splitWords(parenthesisPattern.ReplaceAllString(text, ""))
	if len(words) == 0 || len(words) > maxLabelWordCount {
		return label{}, false
	}
	for index, word := range words {
		words[index] = repairLabelWord(word)
	}
	repairedText := strings.Join(words, " ")
	parsed = label{
		text:      repairedText + parenthesisPattern.FindString(text),
		subject:   applyFirstRule(subjectRules, repairedText),
		attribute: applyFirstRule(attributeRules, repairedText),
	}
	return parsed, labelVocabulary.coversWords(words) && (parsed.subject != noSubject || parsed.attribute != noAttribute)
}

// repairLabelWord returns the label word that OCR can have misread as word, or else word.
func repairLabelWord(word string) string {
	return cmp.Or(labelWordsByGlyphKey[similarGlyphs.Replace(word)], word)
}
