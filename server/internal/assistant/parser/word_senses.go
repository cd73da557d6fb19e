package parser

import (
	"regexp"

	"inkroute.app/server/internal/assistant/query"
)

var (
	selfCorrectionPattern = regexp.MustCompile(` (?:i meant?|no wait|sorry) `)
	figureRequestPattern  = regexp.MustCompile(`^need (?:my|(?:the |an? )?(?:total|number|amount|count|sum|list|average)) `)
)

// readIdiom reads "run me through", whose last word would otherwise start a period.
func readIdiom(words []string) int {
	_, wordCount := matchStart(idiomPattern, words)
	return wordCount
}

// skipRequestVerbs consumes the "need" of "I need total payments", which does not mean that anything is pending.
func (s *sentence) skipRequestVerbs() {
	for index, item := range s.tokens {
		if item.word == "need" && s.isRequestVerb(index) {
			s.consumeTokens(index, 1)
		}
	}
}

func (s *sentence) isRequestVerb(index int) bool {
	if _, wordCount := matchStart(figureRequestPattern, s.listUnconsumedWords(index)); wordCount > 0 {
		return true
	}
	subjectIndex, object := index-1, s.getWord(index+1)
	if s.getWord(subjectIndex) == "just" {
		subjectIndex--
	}
	isOwnNeed := subjectIndex < 0 || (s.getWord(subjectIndex) == "i" && s.getWord(subjectIndex-1) != "do")
	return isOwnNeed && object != "to" && meanings[object].concept != billed
}

// senseRules apply in order. Each removes and adds concepts, where a word means something else beside the rest of the sentence.
var senseRules = []struct {
	applies        func(*sentence) bool
	removed, added []concept
}{
	// "Average monthly income" is a sum divided by months.
	{func(s *sentence) bool { return s.averageUnit != "" }, []concept{average}, nil},
	// "How many entries did I make?"
	{func(s *sentence) bool {
		return s.hasSequence(howMany, journal, payment, trip, invoice, spend, appointment) && s.hasWord("make", "made") && !s.hasWord("and")
	}, []concept{earn}, nil},
	// "Income received"
	{func(s *sentence) bool {
		return s.has(receive) && s.hasWord("income", "revenue", "earning") && !s.hasWord("and", "of", "or")
	}, []concept{earn}, nil},
	// "Did Ortega show up?"
	{func(s *sentence) bool {
		return s.filters.Has(query.Signer) && s.has(receive) && s.hasOnly(receive) && s.hasWord("show", "showed", "arrive", "arrived")
	}, []concept{receive}, []concept{status}},
	// "How many people owe me?"
	{func(s *sentence) bool {
		return s.hasWord("people") && s.has(howMany, which) && s.has(owed, overdue, paid, pay)
	}, []concept{signer}, []concept{company}},
	// "What did I get from Lone Oak?"
	{func(s *sentence) bool {
		return len(s.concepts) == 0 && s.startsWith("what") && s.hasWord("get", "gotten") && s.hasWord("from")
	}, nil, []concept{howMuch}},
	// "Outstanding work that isn't invoiced"
	{func(s *sentence) bool {
		return s.asksForUninvoiced() && !s.hasWord("owe", "owed", "unpaid", "and", "plus")
	}, []concept{owed}, nil},
	// "Has everyone paid?" and "if everyone paid today"
	{func(s *sentence) bool {
		asksWhether := s.startsWith("if") || (s.startsWith("has", "did") && s.periodCount == 0)
		return asksWhether && s.hasWord("everyone", "everybody") && s.has(paid, pay)
	}, []concept{paid, pay}, []concept{owed}},
	// "Is Lone Oak paid in full?"
	{func(s *sentence) bool {
		return s.startsWith("is", "has") && s.filters.Has(query.Company) && s.has(paid) && s.hasOnly(paid) && s.hasWord("full", "fully", "off")
	}, []concept{paid}, []concept{owed}},
	// "When does Lone Oak usually pay?"
	{func(s *sentence) bool { return s.startsWith("when") && s.has(average) && s.has(pay, paid) }, []concept{when}, []concept{howLong}},
	// "Biggest debtor"
	{func(s *sentence) bool {
		return s.hasWord("debtor", "deadbeat", "offender", "earner", "moneymaker", "maker") && !s.has(kind, signing, invoice, monthUnit)
	}, nil, []concept{company}},
	// "Is friday open?"
	{func(s *sentence) bool {
		return s.periodCount > 0 && len(s.concepts) == 1 && s.hasWord("open", "clear") && s.startsWith("is", "am") && !s.filters.Has(query.Company)
	}, []concept{owed, earn}, []concept{schedule}},
}

func (s *sentence) resolveWordSenses() {
	for _, rule := range senseRules {
		if rule.applies(s) {
			s.removeConcepts(rule.removed...)
			s.concepts = append(s.concepts, rule.added...)
		}
	}
	// "Lone Oak, I mean Summit" is not a list of two companies.
	if selfCorrectionPattern.MatchString(s.joinWords()) && len(s.filters[query.Company]) > 1 {
		s.ambiguousNames = s.filters[query.Company]
	}
}
