package parser

import (
	"strings"
)

const (
	legalSuffixList = `llc, l l c, inc, incorporated, co, corp, corporation, company, ltd, llp, pllc, pc, p c, pa, p a, lp, na, n a,
		apc, plc, lpa, s c, p s`
	tradeWordList = `title, escrow, abstract, signing, signings, closing, closings, closers, signers, settlement, settlements,
		notary, notaries, notarial, signature, signatures, law, legal, attorneys`
	lenderWordList = `mortgage, bank, lending, loans, funding, financial, union, fcu, servicing, capital, savings, bancorp`
)

var (
	legalSuffixes     = newPhraseSet(legalSuffixList)
	tradeWords        = newPhraseSet(tradeWordList)
	lenderWords       = newPhraseSet(lenderWordList)
	organizationWords = newPhraseSet(legalSuffixList, tradeWordList, lenderWordList, `services, service, solutions, group, partners,
		network, agency, associates, offices, firm, pros, professionals, express, exchange, connect, direct, nationwide, national,
		america, enterprises, systems, insurance, guaranty, realty, properties, holdings, advisors, planning, alliance, collective,
		source, link, agents, management, resources, international, usa, consulting, logistics, couriers, fiduciary, conveyancing`)
	// activityWords end a heading such as "Okafor Signing" more often than the name of a company.
	activityWords = newPhraseSet(`signing, closing, notary, settlement, signature, service, national, direct, legal,
		planning, pa, na, co, agents`)
	organizationConnectors = newPhraseSet(`and, of, at law, on the, the`)
	// descriptiveWords are common words that can be a part of the name of a company.
	descriptiveWords = newPhraseSet(`first, home, mobile, doc, docs, document, lender, loan, credit, office, old, new, all, one,
		state, county, city, street, line, sign, equity, reverse, senior, great, good, best, quick, sure, next, two, three, field,
		vendor, desk, support, property, dispatch, team`)
)

// findProperWords returns the words of text with their periods, hyphens and ampersands, as in "A&B Title Co.".
func findProperWords(text string) []span {
	return findRuns(text, matchAlphanumericOr("&"), matchAlphanumericOr("&'.-"))
}

// findOrganizations returns the spans of the company names in text: capitalized words that end in a word such as "Title".
func findOrganizations(text string) []span {
	if !organizationWords.occursIn(text) {
		return nil
	}
	var organizations []span
	var run []span
	endRun := func() {
		if organization, exists := trimToOrganization(text, run); exists {
			organizations = append(organizations, organization)
		}
		run = nil
	}
	for _, bounds := range findProperWords(text) {
		word := text[bounds.start:bounds.end]
		if len(run) > 0 {
			if gap := text[run[len(run)-1].end:bounds.start]; gap != " " && (gap != ", " || !continuesAfterComma(text[bounds.start:], len(run))) {
				endRun()
			}
		}
		if isOrganizationPart(word) || len(run) > 0 && (organizationConnectors.matchesAll(word) || isTitleCaseNoun(word) || hasDigit(word) && len(word) <= 3) {
			run = append(run, bounds)
		} else {
			endRun()
		}
	}
	endRun()
	return organizations
}

// continuesAfterComma accepts the commas of "Oak Title, LLC" and "Hale, Birch & Moss LLP".
func continuesAfterComma(rest string, wordCount int) bool {
	words := strings.SplitN(getFirstLine(rest), " ", 3)
	return legalSuffixes.matchesAll(words[0]) || wordCount == 1 && len(words) == 3 && words[1] == "&"
}

func isOrganizationPart(word string) bool {
	isProper := isCapitalized(word) && !hasDigit(word) || ordinalPattern.MatchString(word)
	return isProper && (!isCommonWord(word) || organizationWords.matchesAll(word) || descriptiveWords.matchesAll(word))
}

// isTitleCaseNoun accepts a common word inside a name, such as "Ink" in "Alamo Ink Notaries".
func isTitleCaseNoun(word string) bool {
	return isCapitalized(word) && word != strings.ToUpper(word) && !sentenceOpeners.matchesAll(word) && !jobTitles.matchesAll(word) &&
		!addressStopWords.matchesAll(word) && !headingWords.matchesAll(word)
}

// trimToOrganization drops the words after the last organization word, unless they complete it, as in "Title of Ohio".
func trimToOrganization(text string, run []span) (organization span, exists bool) {
	getWord := func(index int) string { return text[run[index].start:run[index].end] }
	start, end, hasDistinctiveWord := 0, 0, false
	for index := range run {
		switch {
		case organizationWords.matchesAll(getWord(index)) || end == index && end > 0 && officeWords.matchesAll(getWord(index)):
			end = index + 1
		case strings.EqualFold(getWord(index), "of") && end == 0:
			start = index + 1 // "Jane Doe of Oak Title"
		}
	}
	if end > 0 && end+1 < len(run) && (strings.EqualFold(getWord(end), "of") || getWord(end) == "&") {
		end = len(run)
	}
	// The subject of "Oak Notary Dispatch assigned you" is the whole run.
	if end > 0 && end == len(run)-1 && isOrganizationPart(getWord(end)) && hiringSuffixes.matchesStart(getFirstLine(text[run[end].end:])) {
		end = len(run)
	}
	for end > start && organizationConnectors.matchesAll(getWord(end-1)) {
		end--
	}
	for index := start; index < end; index++ {
		word := getWord(index)
		hasDistinctiveWord = hasDistinctiveWord || len(word) > 1 && !isCommonWord(word) && !tradeWords.matchesAll(word) && !lenderWords.matchesAll(word)
	}
	if end-start < 2 || !hasDistinctiveWord {
		return span{}, false
	}
	return trimSentencePeriod(text, span{run[start].start, run[end-1].end}), true
}

// trimSentencePeriod removes the period after the last word of name, unless that word is an abbreviation.
func trimSentencePeriod(text string, name span) span {
	if lastWord := getLastWord(text[name.start:name.end]); !abbreviations.matchesAll(lastWord) && strings.Count(lastWord, ".") == 1 {
		name.end -= len(lastWord) - len(strings.TrimRight(lastWord, ".-"))
	}
	return name
}

var (
	officeWords  = newPhraseSet(`office, desk`)
	headingWords = newPhraseSet(`confirmation, confirmed, assignment, request, appointment, instructions, details, update, reminder,
		via`)
)

// ToCompanyKey returns the form in which two spellings of one company name, such as "Oak Title, LLC" and "OAK TITLE", are equal.
func ToCompanyKey(name string) string {
	return ToComparisonKey(strings.TrimPrefix(strings.Join(splitCompanyWords(name), " "), "the "))
}

// splitCompanyWords returns the words of name without its legal suffix.
func splitCompanyWords(name string) []string {
	words := splitWords(strings.ReplaceAll(name, ".", ""))
	for len(words) > 1 && legalSuffixes.coversWords(words[len(words)-1:]) {
		words = words[:len(words)-1]
	}
	return words
}
