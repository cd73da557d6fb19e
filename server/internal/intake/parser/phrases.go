package parser

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

// phraseSet matches whole words and phrases, ignoring case and punctuation. Its key is the first word of a phrase.
type phraseSet map[string][][]string

var symbolWords = strings.NewReplacer("we're", "we are", "'", "", "#", " number ", "@", " at ", "&", " and ", "+", " plus ", "w/", " with ")

// newPhraseSet takes comma-separated lists of phrases.
func newPhraseSet(lists ...string) phraseSet {
	set := phraseSet{}
	for phrase := range strings.SplitSeq(strings.Join(lists, ","), ",") {
		words := splitWords(phrase)
		set[words[0]] = append(set[words[0]], words)
	}
	return set
}

// splitWords returns the lowercase words of text. A masked value becomes the word "_".
func splitWords(text string) []string {
	text = strings.ToLower(text)
	if strings.ContainsFunc(text, isWordSymbol) {
		text = symbolWords.Replace(text)
	}
	words := make([]string, 0, 1+len(text)/6)
	for word := range strings.FieldsFuncSeq(text, isWordSeparator) {
		if word[0] == maskCharacter {
			word = word[:1]
		}
		words = append(words, word)
	}
	return words
}

func isWordSymbol(r rune) bool {
	return r == '\'' || r == '#' || r == '@' || r == '&' || r == '+' || r == '/'
}

func isWordSeparator(r rune) bool {
	return (r < 'a' || r > 'z') && r != maskCharacter && (r == ' ' || !unicode.IsLetter(r) && !unicode.IsDigit(r))
}

// measurePrefix returns the word count of the longest phrase that words start with.
func (s phraseSet) measurePrefix(words []string) int {
	if len(words) == 0 {
		return 0
	}
	wordCount := 0
	for _, phrase := range s[words[0]] {
		if len(phrase) <= len(words) && slices.Equal(phrase, words[:len(phrase)]) {
			wordCount = max(wordCount, len(phrase))
		}
	}
	return wordCount
}

// findLastEnd returns the index after the last word that belongs to a phrase, or 0 when words hold none.
func (s phraseSet) findLastEnd(words []string) int {
	end := 0
	for index := range words {
		if wordCount := s.measurePrefix(words[index:]); wordCount > 0 {
			end = max(end, index+wordCount)
		}
	}
	return end
}

// findFirstRange returns the indexes of the first phrase in words. end is 0 when words hold none.
func (s phraseSet) findFirstRange(words []string) (start, end int) {
	for index := range words {
		if wordCount := s.measurePrefix(words[index:]); wordCount > 0 {
			return index, index + wordCount
		}
	}
	return 0, 0
}

func (s phraseSet) occursIn(text string) bool {
	return s.occursInWords(splitWords(text))
}

func (s phraseSet) occursInWords(words []string) bool {
	_, end := s.findFirstRange(words)
	return end > 0
}

// occursAfter reports whether text has a phrase of s that no phrase of other follows.
func (s phraseSet) occursAfter(other phraseSet, text string) bool {
	words := splitWords(text)
	end := s.findLastEnd(words)
	return end > 0 && end >= other.findLastEnd(words)
}

func (s phraseSet) matchesStart(text string) bool {
	const maxPhraseBytes = 64
	return s.measurePrefix(splitWords(text[:min(len(text), maxPhraseBytes)])) > 0
}

func (s phraseSet) matchesEnd(text string) bool {
	return s.matchesEndBefore(nil, text)
}

// matchesEndBefore reports whether text ends with a phrase of s followed by any number of fillers.
func (s phraseSet) matchesEndBefore(fillers phraseSet, text string) bool {
	words := splitWords(text)
	end := s.findLastEnd(words)
	return end > 0 && fillers.coversWords(words[end:])
}

// matchesAll reports whether text consists of one or more phrases of s.
func (s phraseSet) matchesAll(text string) bool {
	words := splitWords(text)
	return len(words) > 0 && s.coversWords(words)
}

func (s phraseSet) coversWords(words []string) bool {
	for len(words) > 0 {
		wordCount := s.measurePrefix(words)
		if wordCount == 0 {
			return false
		}
		words = words[wordCount:]
	}
	return true
}

// phraseRule gives a value to text that has one of its phrases.
type phraseRule[Value any] struct {
	value   Value
	phrases phraseSet
}

// applyFirstRule returns the value of the first rule with a phrase in text, or the zero value.
func applyFirstRule[Value any](rules []phraseRule[Value], text string) Value {
	words := splitWords(text)
	for _, rule := range rules {
		if rule.phrases.occursInWords(words) {
			return rule.value
		}
	}
	var zero Value
	return zero
}

func hasDigit(text string) bool {
	return strings.ContainsFunc(text, func(r rune) bool { return r >= '0' && r <= '9' })
}

func countDigits(text string) int {
	count := 0
	for _, r := range text {
		count += countTrue(unicode.IsDigit(r))
	}
	return count
}

func isCapitalized(text string) bool {
	first, _ := utf8.DecodeRuneInString(text)
	return unicode.IsUpper(first)
}

func startsInLowercase(text string) bool {
	first, _ := utf8.DecodeRuneInString(text)
	return unicode.IsLower(first)
}

func isWordless(text string) bool {
	return !strings.ContainsFunc(text, matchAlphanumericOr("_#@&+"))
}

func getFirstLine(text string) string {
	line, _, _ := strings.Cut(text, "\n")
	return line
}

func getLastLine(text string) string {
	return text[strings.LastIndexByte(text, '\n')+1:]
}

func isInParentheses(textBefore string) bool {
	return strings.LastIndexByte(textBefore, '(') > strings.LastIndexByte(textBefore, ')')
}

var statementBoundaryPattern = regexp.MustCompile(`(?i)[;\n]|_,| but | so |, (?:and|then) `)

// getLastStatement returns the end of text that a cue word can govern.
func getLastStatement(text string) string {
	statements := statementBoundaryPattern.Split(text, -1)
	return statements[len(statements)-1]
}

func getFirstClause(text string) string {
	if index := strings.IndexAny(text, ",;(\n"); index >= 0 {
		return text[:index]
	}
	return text
}

func getLastWord(text string) string {
	return text[strings.LastIndexByte(text, ' ')+1:]
}
