package parser

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/intake/ranking"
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

// findDocumentType weighs a labelled type, a named product, the role of the signers and a general document against each other.
func (c *confirmation) findDocumentType() api.DocumentType {
	evidence := map[api.DocumentType]featureList{}
	for _, p := range c.passages {
		collectTypeEvidence(p, evidence)
	}
	candidates := newCandidateList[api.DocumentType]()
	for _, documentType := range documentTypes {
		features := append(featureList{"type=" + string(documentType)}, evidence[documentType]...)
		features.addIf(len(evidence[documentType]) == 0, "no evidence")
		features.addIf(len(evidence[documentType]) > 0 && len(evidence) == 1, "only type")
		for otherType, otherEvidence := range evidence {
			if otherType != documentType {
				features.addPrefixed("competitor", otherEvidence)
				features.add("type and competitor", string(documentType+", "+otherType))
			}
		}
		// Any kind of paper can be a general document, so its evidence is the whole wording.
		if documentType == api.DocumentTypeGeneral {
			for _, word := range takeFirst(c.words, 2*openingWordCount) {
				features.addIf(!hasDigit(word), "word="+word)
			}
		}
		candidates.add(documentType, ToComparisonKey(string(documentType)), features)
	}
	return candidates.chooseValue(c.ranker, ranking.DocumentType)
}

// collectTypeEvidence adds the features of each type that p mentions to evidence.
func collectTypeEvidence(p *passage, evidence map[api.DocumentType]featureList) {
	for _, group := range typeRuleGroups {
		for _, rule := range group.rules {
			start, end := rule.phrases.findFirstRange(p.words)
			if end == 0 {
				continue
			}
			text := removeMisleadingTypes(p.label.text + " " + p.masked)
			features := featureList{"stated", "phrase=" + strings.Join(p.words[start:end], " ")}
			features.add("label kind", string(p.label.subject)+"/"+string(p.label.attribute))
			features.addIf(len(evidence) == 0, "first")
			features.addIf(len(evidence[rule.value]) > 0, "repeated")
			features.addIf(p.isSubjectLine, "in subject line")
			features.addIf(p.message.isReply, "in reply")
			features.addIf(classifyDocumentType(text) != rule.value, "outranked in passage")
			features.addIf(conditionalOpeners.matchesStart(text), "conditional")
			collected := evidence[rule.value]
			tokens := p.getTokens()
			if index := slices.Index(listTokenWords(tokens), p.words[start]); index >= 0 {
				collected.addWords("before", takeLast(tokens[:index], nearTokenCount))
				collected.addWords("after", takeFirst(tokens[index+1:], 2*nearTokenCount))
			}
			if !rule.phrases.occursIn(text) || absencePhrases.occursInWords(p.words) {
				collected.addPrefixed("denied "+group.name, features)
			} else {
				collected.addPrefixed(group.name, features)
			}
			evidence[rule.value] = collected.removeDuplicates()
		}
	}
}

var (
	conditionalOpeners = newPhraseSet(`if, for a, for all, on a, on all, when`)
	documentTypes      = []api.DocumentType{
		api.DocumentTypeRefinance, api.DocumentTypePurchase, api.DocumentTypeSeller, api.DocumentTypeHeloc,
		api.DocumentTypeReverseMortgage, api.DocumentTypeLoanModification, api.DocumentTypeGeneral,
	}
	typeRuleGroups = []struct {
		name  string
		rules []phraseRule[api.DocumentType]
	}{
		{"product", productRules},
		{"side", []phraseRule[api.DocumentType]{{api.DocumentTypeSeller, sellerPhrases}, {api.DocumentTypePurchase, buyerPhrases}}},
		{"document", []phraseRule[api.DocumentType]{{api.DocumentTypeGeneral, generalPhrases}}},
		{"notarization", []phraseRule[api.DocumentType]{{api.DocumentTypeGeneral, notarizePhrases}}},
	}
)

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
