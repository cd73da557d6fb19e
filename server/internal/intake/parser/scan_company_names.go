package parser

import (
	"regexp"
	"slices"
	"strings"
)

const maxCompanyWordCount = 9

var (
	brandStemPattern = regexp.MustCompile(`(?i)\bsign|[a-z]{3}signs?\b|signing|notar|clos(?:e|ing)|title|escrow|settle|docs?\b`)
	// documentNouns end the title of a document.
	documentNouns = newPhraseSet(`disclosure, instructions, agreement, confirmation, notice, request, assignment, order, reminder,
		alert, statement, form, sheet, ticket, invoice, summary, details, checklist, package, number, urgent`)
	documentTitles = newPhraseSet(`closing disclosure, closing instructions, signing instructions, settlement statement, title commitment`)
	nameConnectors = newPhraseSet(`and, of, on, the, to, by, de, del`)
)

// isBrandName reports whether name is a coined name of the trade, such as "SignRight" or "Notary Relay".
func isBrandName(name string) bool {
	return isCapitalized(name) && !isCommonWord(name) && brandStemPattern.MatchString(name) && !activityWords.matchesEnd(name) &&
		!slices.ContainsFunc(strings.Fields(name), func(word string) bool { return !isOrganizationPart(word) && word != "&" })
}

// listCompanySpans returns every span of p that can be the name of a company. Spans overlap where a name's ends are unclear.
func (p *passage) listCompanySpans() []span {
	organizations := p.getOrganizations()
	spans := slices.Clone(organizations)
	addSpan := func(s span) {
		s = trimSentencePeriod(p.masked, s)
		s.end = s.start + len(strings.TrimSuffix(p.masked[s.start:s.end], "'s"))
		text := p.masked[s.start:s.end]
		if !slices.Contains(spans, s) && (!isCommonWord(text) || strings.Contains(text, " ") && organizationWords.matchesEnd(text)) && len(strings.Fields(text)) <= maxCompanyWordCount {
			spans = append(spans, s)
		}
	}
	for _, run := range findCapitalizedRuns(p.masked) {
		whole := span{run[0].start, run[len(run)-1].end}
		addSpan(whole)
		// Everyday words at either end can belong to the sentence, as in "Invoice SwiftSeal" and "SwiftSeal Alert".
		distinctiveWords := slices.DeleteFunc(slices.Clone(run), func(word span) bool { return isCommonWord(p.masked[word.start:word.end]) })
		if len(distinctiveWords) > 0 && !slices.ContainsFunc(organizations, whole.overlaps) {
			addSpan(span{distinctiveWords[0].start, distinctiveWords[len(distinctiveWords)-1].end})
		}
		for _, organization := range organizations {
			if !organization.overlaps(whole) {
				continue
			}
			hasLegalSuffix := legalSuffixes.matchesEnd(p.masked[organization.start:organization.end])
			for _, word := range run {
				isEdgeWord := isCapitalized(p.masked[word.start:])
				if isEdgeWord && word.start < organization.end {
					addSpan(span{word.start, organization.end})
				}
				if isEdgeWord && word.start > organization.start && (word.end > organization.end && !hasLegalSuffix || organizationWords.matchesAll(p.masked[word.start:word.end])) {
					addSpan(span{organization.start, word.end})
				}
			}
		}
	}
	return slices.DeleteFunc(spans, p.isDocumentTitle)
}

func (p *passage) isDocumentTitle(s span) bool {
	lastWord := getLastWord(p.masked[s.start:s.end])
	return documentNouns.matchesAll(lastWord) || documentTitles.matchesStart(lastWord+getFirstClause(p.getTextAfter(s)))
}

// findCapitalizedRuns returns the words of each sequence of capitalized words in text, which a word such as "of" can join.
func findCapitalizedRuns(text string) [][]span {
	var runs [][]span
	var run []span
	endRun := func() {
		for len(run) > 0 && nameConnectors.matchesAll(text[run[len(run)-1].start:run[len(run)-1].end]) {
			run = run[:len(run)-1]
		}
		if slices.ContainsFunc(run, func(word span) bool { return !hasDigit(text[word.start:word.end]) || isCapitalized(text[word.start:]) }) {
			runs = append(runs, takeFirst(run, 2*maxCompanyWordCount))
		}
		run = nil
	}
	for _, bounds := range findProperWords(text) {
		word := text[bounds.start:bounds.end]
		if len(run) > 0 {
			if gap := text[run[len(run)-1].end:bounds.start]; gap != " " && gap != " + " && (gap != "/" || !hasDigit(word)) && (gap != "\n" || !organizationWords.matchesAll(getFirstLine(text[bounds.start:]))) &&
				(gap != ", " || !continuesAfterComma(text[bounds.start:], len(run))) {
				endRun()
			}
		}
		if word != strings.ToLower(word) && countDigits(word) < 3 || hasDigit(word) && len(word) <= 3 || len(run) > 0 && nameConnectors.matchesAll(word) {
			run = append(run, bounds)
		} else {
			endRun()
		}
	}
	endRun()
	return runs
}
