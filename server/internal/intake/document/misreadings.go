package document

import (
	"regexp"
	"strings"
	"unicode"

	"inkroute.app/server/internal/intake/lexicon"
)

// misreadTildePattern matches a capitalized word with "fi" between two vowels, where "ñ" can stand.
var misreadTildePattern = regexp.MustCompile(`^[A-Z][a-z]*[aeiou]fi[aeiou]`)

// repairMisreadWord corrects two errors of Tesseract's English model, when the result is a known word and text is not:
// it reads a capital "I" as "l", and "ñ", which it lacks, as "fi".
func repairMisreadWord(text string) string {
	word := strings.ToLower(strings.TrimRightFunc(text, unicode.IsPunct))
	switch {
	case len(word) < len("iron") || isKnownWord(word):
		return text
	case text[0] == 'l' && isKnownWord("i"+word[1:]):
		return "I" + text[1:]
	case misreadTildePattern.MatchString(text) && lexicon.Surnames.Contains(strings.Replace(word, "fi", "n", 1)):
		return strings.Replace(text, "fi", "ñ", 1)
	default:
		return text
	}
}

func isKnownWord(word string) bool {
	return lexicon.OrdinaryWords.Contains(word) || lexicon.GivenNames.Contains(word) || lexicon.Surnames.Contains(word)
}
