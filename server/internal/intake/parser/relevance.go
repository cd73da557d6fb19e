package parser

import (
	"math/bits"
	"strconv"
	"time"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/intake/ranking"
)

const openingWordCount, openingPassageCount = 60, 30

var (
	signingVocabulary = newPhraseSet(`sign, signs, signed, signing, signings, signer, signers, notary, notaries, settlement,
		settlements, abstract, notarize, notarized, notarizing, notarization, closing, closings, closer, borrower, borrowers, escrow,
		title, scanbacks, docs`)
	signerRoles     = newPhraseSet(signerRoleList)
	bulkMailPhrases = newPhraseSet(`unsubscribe, view in browser, email preferences`)
	// otherMailOpenings announce mail that a notary receives and that is not an order.
	otherMailOpenings = newPhraseSet(`upgrade, offer ends,
		remittance, payment sent, payment received, payment notification, payment confirmation,
		payment advice, payment has been, payment was, has been paid, was paid, you've been paid, sent you a payment, payout,
		past due, statement of account, monthly statement, receipt, check was mailed, mailed your check, 1099, w 9, as paid,
		newsletter, weekly, live class, online course, webinar, seminar, workshop, annual conference, training, register now, renew,
		renewal, expires soon, will expire, password, verification code, has shipped, was delivered, has been delivered,
		out for delivery, subscription, coupon, promo, join our, will be closed, holiday hours`)
	// receiptPhrases describe a payment for past work, or goods that the notary bought.
	receiptPhrases = newPhraseSet(`remittance, check mailed, check number, was mailed, was issued, was deposited, amount paid,
		paid on, paid in full, was paid, has been paid, sales tax, subtotal, card ending, estimated delivery,
		thank you for your order, thank you for your purchase`)
)

// isOrder reports whether the text, from which fields were read, offers or confirms a signing.
func (c *confirmation) isOrder(fields api.ExtractedFields) bool {
	isUpcoming := fields.StartsAt != nil && fields.StartsAt.After(c.referenceTime) ||
		fields.AppointmentDate != nil && fields.AppointmentDate.Time.AddDate(0, 0, 1).After(c.referenceTime)
	hasReceiptPhrase, hasBulkMailPhrase := receiptPhrases.occursInWords(c.words), bulkMailPhrases.occursInWords(c.words)
	hasSignerRole := signerRoles.occursInWords(c.words)
	isReceipt := !isUpcoming && fields.Address == nil && hasReceiptPhrase
	isBulkMail := fields.FileNumber == nil && hasBulkMailPhrase && !hasSignerRole
	if isReceipt || isBulkMail {
		return false
	}
	var features featureList
	features.addIf(len(fields.SignerNames) > 0, "has signer")
	features.addIf(fields.CompanyName != nil, "has company")
	features.addIf(fields.FileNumber != nil, "has file number")
	features.addIf(fields.Address != nil, "has address")
	features.addIf(fields.StartsAt != nil, "has start time")
	features.addIf(fields.FeeCents != nil, "has fee")
	features.addIf(fields.DocType != nil, "has type")
	features.addCount("fields", len(features), 6)
	features.addCount("length", bits.Len(uint(len(c.words))), 9)
	features.addIf(len(c.words) < 20, "fragment")
	features.addIf(isUpcoming, "upcoming")
	features.addIf(fields.StartsAt != nil && fields.StartsAt.AddDate(0, 0, 1).Before(c.referenceTime), "time is past")
	features.addIf(hasReceiptPhrase, "receipt")
	features.addIf(hasBulkMailPhrase, "bulk mail")
	features.addIf(hasSignerRole, "signer role")
	features.addIf(signingVocabulary.occursInWords(c.words), "signing vocabulary")
	features.addIf(otherMailOpenings.occursInWords(takeFirst(c.words, openingWordCount)), "other opening")
	for _, p := range takeFirst(c.passages, openingPassageCount) {
		tokens := p.getTokens()
		features.addWords("word", tokens)
		for index := 1; index < len(tokens); index++ {
			features.add("pair", tokens[index-1].shape+" "+tokens[index].shape)
		}
		for _, found := range p.dateTimes {
			features.add("time", string(refineAppointmentRole(p, found)))
			if found.day != nil && found.timeOfDay != nil && found.day.kind != appointmentOffsetReference {
				features.add("time ahead", describeDayCount(c.referenceTime, found.day.resolve(p.message.sentAt, time.Time{})))
			}
		}
	}
	for _, word := range takeFirst(c.words, openingWordCount/2) {
		features.addIf(!hasDigit(word), "opening="+word)
	}
	candidates := newCandidateList[bool]()
	candidates.add(true, strconv.FormatBool(true), features)
	// The user chose to import this text, so the more probable answer is enough.
	return candidates.values[c.ranker.Rank(ranking.Relevance, candidates.candidates).Index]
}
