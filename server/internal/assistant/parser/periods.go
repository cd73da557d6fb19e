package parser

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"inkroute.app/server/internal/assistant/period"
)

const monthPrefix = `(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)`

var (
	// monthRangePattern matches the dash of "Dec 20 - Jan 5", which would otherwise separate clauses.
	monthRangePattern    = regexp.MustCompile(`(?i)\b(` + monthPrefix + `[a-z]*(?: \d\d?(?:st|nd|rd|th)?)?(?:,? 20\d\d)?) ?[-–—] ?(` + monthPrefix + `)`)
	vagueModifierPattern = regexp.MustCompile(`^(?:around|toward|towards|this (?:time|point|day)|as of|(?:start|beginning|end|rest) of) `)
	comparativePattern   = regexp.MustCompile(`^(?:versus|compared?|comparison|against|difference(?: between)?|than|up or down|stack up|` +
		`which(?: week| month| quarter| year)?|more|less|fewer|better|worse|higher|lower|bigger|busier) `)
	averageUnitPattern = regexp.MustCompile(`^(?:(?:per|a|each|every) (day|week|month|quarter|year)|` +
		`(?:average|typical|normal) (week|month|quarter|year)|(daily|weekly|monthly|quarterly|yearly|annual)) `)
	habitPattern = regexp.MustCompile(` (?:averag\w+|typical(?:ly)?|usual(?:ly)?|normal(?:ly)?|do i (?:\w+ )+(?:a|per)|(?:a|per) \w+ do i) `)
)

// readPeriod reports a period with a modifier that no date range expresses, such as "around christmas", as unsupported.
func (s *sentence) readPeriod(words []string) int {
	if wordCount := s.readExactPeriod(words); wordCount > 0 {
		return wordCount
	}
	_, modifierCount := matchStart(vagueModifierPattern, words)
	if modifierCount == 0 {
		return 0
	}
	modified, wordCount := period.Parser{Today: s.today}.Parse(words[modifierCount:])
	if wordCount > 0 && (words[0] != "as" || !modified.Contains(s.today)) {
		s.unsupportedWords = append(s.unsupportedWords, words[:modifierCount+wordCount]...)
	}
	return 0
}

func (s *sentence) readExactPeriod(words []string) int {
	skipsRanges := s.hasWord("compare", "comparison", "difference")
	pastPeriod, wordCount := period.Parser{Today: s.today, SkipsRanges: skipsRanges}.Parse(words)
	futurePeriod, futureWordCount := period.Parser{Today: s.today, SkipsRanges: skipsRanges, PrefersFuture: true}.Parse(words)
	if futureWordCount > wordCount {
		pastPeriod, wordCount = futurePeriod, futureWordCount
	} else if futureWordCount < wordCount {
		futurePeriod = pastPeriod
	}
	if wordCount == 0 || isFalsePeriod(words, wordCount) {
		return 0
	}
	switch {
	case s.periodCount == 0:
		s.setPeriod(pastPeriod, futurePeriod)
	case s.pastPeriod != pastPeriod:
		s.secondPastPeriod, s.secondFuturePeriod = pastPeriod, futurePeriod
		s.periodCount++
	}
	return wordCount
}

// listPeriods returns the first two periods of s.
func (s *sentence) listPeriods() []period.Period {
	return []period.Period{s.pastPeriod, s.secondPastPeriod}[:min(s.periodCount, 2)]
}

// readComparison reads "versus", "more" and their like in a sentence with two periods.
func (s *sentence) readComparison(words []string) int {
	if s.periodCount != 2 {
		return 0
	}
	_, wordCount := matchStart(comparativePattern, words)
	s.isComparison = s.isComparison || wordCount > 0
	return wordCount
}

// readAverageUnit reads "a month" in "what do I make a month?". Without "average", "per month" asks for a breakdown.
func (s *sentence) readAverageUnit(words []string) int {
	groups, wordCount := matchStart(averageUnitPattern, words)
	if wordCount == 0 || !habitPattern.MatchString(s.joinWords()) || s.hasTyped("most", "best", "least", "worst", "fee") {
		return 0
	}
	s.averageUnit = groupByConcept[meanings[cmp.Or(groups...)].concept]
	return wordCount
}

// isFalsePeriod detects the verb in "may I", the noun in "next day off" and the ordinal in "my 2nd signing".
func isFalsePeriod(words []string, wordCount int) bool {
	if wordCount == len(words) {
		return false
	}
	lastWord, nextWord := words[wordCount-1], words[wordCount]
	if words[0] == "for" && nextWord == "of" {
		// "For the week of May 3" is not this week.
		return true
	}
	isBareOrdinal := ordinalPattern.MatchString(strings.Join(words[:wordCount], " "))
	return (lastWord == "may" && nextWord == "i") || (lastWord == "day" && nextWord == "off") ||
		(isBareOrdinal && slices.Contains([]concept{signing, appointment, invoice, payment, highest, lowest, most, slow, fast}, meanings[nextWord].concept))
}
