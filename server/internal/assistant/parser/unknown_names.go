package parser

import (
	"regexp"
	"slices"
	"strings"
)

var (
	wordsBeforeName = strings.Fields("for from with at in about during since does has only just mean call calling email emailing")
	wordsAfterName  = strings.Fields("owe pay balance title escrow")

	capitalizedWordPattern = regexp.MustCompile(`\b[a-z]+ ([A-Z][a-z]{2,})`)
)

// isNamePosition reports whether the token at index stands where a name would, as in "from X" and "X owes".
func (s *sentence) isNamePosition(index int) bool {
	return slices.Contains(wordsBeforeName, s.getWord(index-1)) || slices.Contains(wordsAfterName, s.getWord(index+1))
}

func (s *sentence) hasUnknownName() bool {
	for index, item := range s.tokens {
		if s.isNamePosition(index) && slices.Contains(s.unknownWords, item.typed) {
			return true
		}
	}
	return false
}

// reportCapitalizedNames treats "Best" in "what does Best owe?" as an unknown name, although it is in the vocabulary.
// A capital letter counts only after a lowercase word, so title case and the start of a sentence do not.
func (s *sentence) reportCapitalizedNames(text string) {
	for _, match := range capitalizedWordPattern.FindAllStringSubmatch(text, -1) {
		for index, item := range s.tokens {
			if !item.isConsumed && item.typed == strings.ToLower(match[1]) && s.isNamePosition(index) && !isInFilterPhrase(item.word) {
				s.unknownWords = append(s.unknownWords, item.typed)
				s.consumeTokens(index, 1)
			}
		}
	}
}
