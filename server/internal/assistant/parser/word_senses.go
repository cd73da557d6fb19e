package parser

import (
	"regexp"
	"slices"

	"inkroute.app/server/internal/assistant/query"
)

var selfCorrectionPattern = regexp.MustCompile(` (?:i meant?|no wait|sorry) `)

// readIdiom reads "run me through", whose last word would otherwise start a period.
func readIdiom(words []string) int {
	_, wordCount := matchStart(idiomPattern, words)
	return wordCount
}

// skipRequestVerbs consumes the "need" of "I need total payments", which does not mean that anything is pending.
func (s *sentence) skipRequestVerbs() {
	for index, item := range s.tokens {
		isOwnNeed := index == 0 || (slices.Contains([]string{"i", "just"}, s.getWord(index-1)) && s.getWord(index-2) != "do")
		asksForFigure := slices.Contains([]string{"the", "my", "total"}, s.getWord(index+1)) || s.getWord(index+2) == "total"
		if item.word == "need" && (isOwnNeed || asksForFigure) && s.getWord(index+1) != "to" && meanings[s.getWord(index+1)].concept != billed {
			s.consumeTokens(index, 1)
		}
	}
}

// resolveWordSenses replaces the concepts whose words mean something else beside the rest of the sentence.
func (s *sentence) resolveWordSenses() {
	if s.averageUnit != "" {
		s.removeConcepts(average)
	}
	// One also makes an entry, a payment or a trip.
	if s.hasSequence(howMany, journal, payment, trip, invoice, spend, appointment) && s.hasWord("make", "made") && !s.hasWord("and") {
		s.removeConcepts(earn)
	}
	// "Income received" is payments.
	if s.has(receive) && s.hasWord("income", "revenue", "earning") && !s.hasWord("and", "of", "or") {
		s.removeConcepts(earn)
	}
	// A signer who shows up is not a payment.
	if s.filters.Has(query.Signer) && s.hasOnly(receive) && s.hasWord("show", "showed", "arrive", "arrived") {
		s.concepts = []concept{status}
	}
	// The people who owe or pay are companies.
	if s.hasWord("people") && s.has(owed, overdue, paid, pay) {
		s.replaceConcept(signer, company)
	}
	// "What did I get from Lone Oak?" asks for an amount.
	if len(s.concepts) == 0 && s.startsWith("what") && s.hasWord("get", "gotten") && s.hasWord("from") {
		s.concepts = []concept{howMuch}
	}
	// Work that is not invoiced is also "outstanding" or "waiting".
	if s.asksForUninvoiced() && !s.hasWord("owe", "owed", "unpaid", "and", "plus") {
		s.removeConcepts(owed)
	}
	// These nouns name a topic and a company at once.
	if s.hasWord("debtor", "deadbeat", "offender", "earner", "moneymaker", "maker") && !s.has(kind, signing, invoice, monthUnit) {
		s.concepts = append(s.concepts, company)
	}
	// "Is friday open?" and "is my day clear?" are about the schedule.
	if s.periodCount > 0 && len(s.concepts) == 1 && s.hasWord("open", "clear") && s.startsWith("is", "am") && !s.filters.Has(query.Company) {
		s.concepts = []concept{schedule}
	}
	// "Lone Oak, I mean Summit" is not a list of two companies.
	if selfCorrectionPattern.MatchString(s.joinWords()) && len(s.filters[query.Company]) > 1 {
		s.ambiguousNames = s.filters[query.Company]
	}
}

func (s *sentence) replaceConcept(old, replacement concept) {
	if index := slices.Index(s.concepts, old); index >= 0 {
		s.concepts[index] = replacement
	}
}
