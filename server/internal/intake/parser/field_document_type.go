package parser

import (
	"cmp"
	"regexp"
	"strings"

	"inkroute.app/server/api"
)

var (
	// productRules name the transaction outright. The order settles "HECM refinance" and "purchase, seller side".
	productRules = []phraseRule[api.DocumentType]{
		{api.DocumentTypeReverseMortgage, newPhraseSet(`reverse, hecm, home equity conversion, rev mtg, rev mortgage`)},
		{api.DocumentTypeLoanModification, newPhraseSet(`loan modification, loan mod, loanmod, mod, modification, partial claim,
			loss mitigation`)},
		{api.DocumentTypeRefinance, newPhraseSet(`refinance, refi, re fi, refinancing, cash out, cashout, rate and term, rate term,
			irrrl, streamline`)},
		{api.DocumentTypeHeloc, newPhraseSet(`heloc, home equity, equity line, equity loan, line of credit, heloan`)},
		{api.DocumentTypeSeller, newPhraseSet(`seller side, sellers side, sell side, sale side, seller only, sellers only,
			seller signing, sellers signing, seller package, sellers package, seller pkg, seller docs, sellers docs, seller documents,
			seller closing, purchase seller, sale seller`)},
		{api.DocumentTypePurchase, newPhraseSet(`purchase, purch, buyer side, buyers side, buy side, buyer only, buyer signing,
			buyers signing, buyer package, buyers package, buyer pkg, buyer docs, buyer closing, cash buyer, sale buyer`)},
	}
	sellerPhrases  = newPhraseSet(`seller, sellers, selling, sale`)
	buyerPhrases   = newPhraseSet(`buyer, buyers, buying, purchaser, purchasers, purchasing, homebuyer, homebuyers`)
	generalPhrases = newPhraseSet(`general notary, general notarization, gnw, power of attorney, powers of attorney, poa, dpoa,
		affidavit, affidavits, living trust, trust amendment, trust documents, trust docs, trust signing, trust package,
		trust certification, estate plan, estate planning, last will, a will, his will, her will, my will, wills, living will,
		directive, health care proxy, healthcare proxy, apostille, i 9, jurat, acknowledgment, acknowledgement, quitclaim,
		quit claim, vehicle title, car title, title transfer, bill of sale, consent, adoption, structured settlement,
		debt settlement, debt resolution, debt relief, prenup, prenuptial, guardianship, custody, divorce, sworn statement,
		passport form, pension, beneficiary`)
	notarizePhrases = newPhraseSet(`notarize, notarized, notarizing, notarization, notarised`)
	loanPhrases     = newPhraseSet(`loan, lender, borrower, borrowers, mortgage, escrow, closing`)
	negations       = newPhraseSet(`no, not, isn't, won't, don't, never, without, can't`)
	// misleadingTypePattern matches a type that is denied, and phrases in which a type word means something else.
	misleadingTypePattern = regexp.MustCompile(`\b(?:(?:not|isnt|instead of|rather than) (?:an? |the )?\w+|purchase (?:order|price|agreement|contract)|` +
		`reverse (?:side|order)|(?:no|any|without) modification)\b`)
	misleadingTypeWords = newPhraseSet(`not, isn't, instead, rather, purchase, reverse, modification`)
)

// findDocumentType prefers a labelled type, then a named product, then the role of the signers, then a general document.
func findDocumentType(passages []*passage) api.DocumentType {
	var product bestCandidate[api.DocumentType]
	var signerLabels, texts []string
	for _, p := range passages {
		isCompanyValue := p.label.attribute != typeAttribute &&
			(p.label.subject == lenderSubject && len(findOrganizations(p.masked)) > 0 || p.label.subject == thirdPartySubject)
		text := removeMisleadingTypes(p.label.text + " " + p.masked)
		if isCompanyValue || absencePhrases.occursIn(p.label.text+" "+p.masked) && (p.label.text != "" || applyFirstRule(productRules, text) == "") {
			continue
		}
		if documentType := classifyDocumentType(p.masked); p.label.attribute == typeAttribute && documentType != "" {
			product.consider(documentType, 3)
		} else if documentType := applyFirstRule(productRules, text); documentType != "" {
			product.consider(documentType, 2-countTrue(conditionalOpeners.matchesStart(text)))
		}
		if p.getSubject() == signerSubject {
			signerLabels = append(signerLabels, p.label.text)
		}
		texts = append(texts, text)
	}
	labelledSide := classifySide(strings.Join(signerLabels, " "))
	switch {
	case product.value == api.DocumentTypePurchase && labelledSide == api.DocumentTypeSeller && !buyerPhrases.occursIn(strings.Join(signerLabels, " ")):
		return labelledSide
	case product.value != "":
		return product.getUnambiguousValue(func(a, b api.DocumentType) bool { return a == b })
	case labelledSide != "":
		return labelledSide
	default:
		return inferDocumentType(strings.Join(texts, " _ "))
	}
}

var conditionalOpeners = newPhraseSet(`if, for a, for all, on a, on all, when`)

// classifyDocumentType returns the type that a value such as "Cash-out refi" or "Seller" names, or "".
func classifyDocumentType(value string) api.DocumentType {
	value = removeMisleadingTypes(value)
	if strings.HasPrefix(value, "general") {
		return api.DocumentTypeGeneral
	}
	return cmp.Or(applyFirstRule(productRules, value), inferDocumentType(value))
}

func inferDocumentType(text string) api.DocumentType {
	if side := classifySide(strings.ReplaceAll(text, "bill of sale", "")); side != "" && !vehiclePhrases.occursIn(text) {
		return side
	}
	if generalPhrases.occursIn(text) && !borrowerPhrases.occursIn(text) || notarizePhrases.occursIn(text) && !loanPhrases.occursIn(text) {
		return api.DocumentTypeGeneral
	}
	return ""
}

var (
	vehiclePhrases  = newPhraseSet(`car, truck, vehicle, boat, motorcycle`)
	borrowerPhrases = newPhraseSet(`borrower, borrowers, lender`)
)

// classifySide returns the side of a sale that text mentions first.
func classifySide(text string) api.DocumentType {
	for _, word := range splitWords(text) {
		if sellerPhrases[word] != nil {
			return api.DocumentTypeSeller
		}
		if buyerPhrases[word] != nil {
			return api.DocumentTypePurchase
		}
	}
	return ""
}

func removeMisleadingTypes(text string) string {
	words := splitWords(text)
	text = strings.Join(words, " ")
	if misleadingTypeWords.findLastEnd(words) == 0 {
		return text
	}
	return misleadingTypePattern.ReplaceAllString(text, "_")
}
