package parser

import (
	"regexp"
	"slices"
	"strings"

	"inkroute.app/server/internal/assistant/period"
)

var vagueModifierPattern = regexp.MustCompile(`^(?:around|toward|towards|this (?:time|point|day)|as of|(?:start|beginning|end|rest) of) `)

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
	pastPeriod, wordCount := period.Parser{Today: s.today}.Parse(words)
	futurePeriod, futureWordCount := period.Parser{Today: s.today, PrefersFuture: true}.Parse(words)
	if futureWordCount > wordCount {
		pastPeriod, wordCount = futurePeriod, futureWordCount
	} else if futureWordCount < wordCount {
		futurePeriod = pastPeriod
	}
	if wordCount == 0 || isFalsePeriod(words, wordCount) {
		return 0
	}
	if s.periodCount == 0 || s.pastPeriod != pastPeriod {
		s.periodCount++
	}
	s.pastPeriod, s.futurePeriod = pastPeriod, futurePeriod
	return wordCount
}

// isFalsePeriod detects the verb in "may I" and the ordinal in "my 2nd signing".
func isFalsePeriod(words []string, wordCount int) bool {
	if wordCount == len(words) {
		return false
	}
	lastWord, nextWord := words[wordCount-1], words[wordCount]
	isBareOrdinal := ordinalPattern.MatchString(strings.Join(words[:wordCount], " "))
	return (lastWord == "may" && nextWord == "i") ||
		(isBareOrdinal && slices.Contains([]concept{signing, appointment, invoice, payment, highest, lowest, most, slow, fast}, meanings[nextWord].concept))
}
