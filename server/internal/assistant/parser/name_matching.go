package parser

import (
	"slices"
	"strings"

	"github.com/hbollon/go-edlib"

	"inkroute.app/server/internal/assistant/query"
)

// matchName matches the start of tokens to the words of a name, in order. Words of the name can be skipped.
// A match needs a word outside the vocabulary or the first two words of the name, so "title" alone names no company.
func matchName(tokens []token, name query.Name, nameWords []string) (nameMatch, bool) {
	match, isCompany := nameMatch{name: name}, name.Attribute == query.Company
	if isCompany && isInitialism(tokens[0], nameWords) {
		return nameMatch{name, 1, 1}, true
	}
	matchedCount, leadingCount, isDistinctive := 0, 0, false
	for wordIndex := 0; wordIndex < len(nameWords) && match.tokenCount < len(tokens); wordIndex++ {
		start := match.tokenCount
		if start > 0 && start+1 < len(tokens) && slices.Contains(optionalNameWords, tokens[start].word) {
			start++
		}
		tokenCount, wordCount, editCount := matchWords(tokens[start:], nameWords[wordIndex:], isCompany, start > 0)
		if tokenCount == 0 && start > 0 && isMisheardMiddleWord(tokens[start:], nameWords[wordIndex:]) {
			tokenCount, wordCount, editCount = 1, 1, 1
		}
		if tokenCount == 0 {
			continue
		}
		isDistinctive = isDistinctive || tokenCount > 1 || (!tokens[start].isKnown && len(tokens[start].typed) > 1) ||
			(isCompany && start+1 < len(tokens) && tokens[start].word == "law" && meanings[tokens[start+1].word].concept == company)
		if leadingCount == wordIndex {
			leadingCount += wordCount
		}
		match.tokenCount = start + tokenCount
		match.cost += 2 * editCount
		matchedCount += wordCount
		wordIndex += wordCount - 1
	}
	if matchedCount < len(nameWords) {
		match.cost++
	}
	// A legal suffix belongs to the name, and must not read as a question about forming an LLC.
	if match.tokenCount < len(tokens) && slices.Contains(legalSuffixes, tokens[match.tokenCount].typed) {
		match.tokenCount++
	}
	return match, isDistinctive || leadingCount >= 2
}

// matchWords matches the first token to the first word, allowing for a space too many or too few.
// Only a word outside the vocabulary, or one that continues a name, can be a misspelling. Only a company has a short form.
func matchWords(tokens []token, nameWords []string, isCompany, continuesName bool) (tokenCount, wordCount, editCount int) {
	typed, expected := tokens[0].typed, nameWords[0]
	switch {
	case tokens[0].isConsumed || (typed[0] != expected[0] && tokens[0].isKnown):
		return 0, 0, 0
	case isSameWord(typed, expected):
		return 1, 1, 0
	case len(tokens) > 1 && len(typed) > 2 && strings.HasPrefix(expected, typed) && isSameWord(tokens[1].typed, expected[len(typed):]):
		return 2, 1, 0
	case len(nameWords) > 1 && strings.HasPrefix(typed, expected) && isSameWord(typed[len(expected):], nameWords[1]):
		return 1, 2, 0
	case isCompany && isSplitMisspelling(tokens, expected):
		return 2, 1, 1
	case tokens[0].isKnown && !continuesName:
		return 0, 0, 0
	case isCompany && len(typed) >= minPrefixLength && strings.HasPrefix(expected, typed):
		return 1, 1, 1
	}
	editCount = countEdits(typed, expected)
	if singular, isPlural := strings.CutSuffix(typed, "s"); editCount == 0 && isPlural {
		editCount = countEdits(singular, expected)
	}
	if editCount == 0 || (len(typed) <= minPrefixLength && !continuesName) {
		return 0, 0, 0
	}
	if keyword, keywordEditCount := correctSpelling(typed); !continuesName && keyword != "" && !isFiller(keyword) && keywordEditCount <= editCount {
		return 0, 0, 0
	}
	return 1, 1, editCount
}

// isSplitMisspelling matches "red fren" to "redfern".
func isSplitMisspelling(tokens []token, expected string) bool {
	if len(tokens) < 2 || (tokens[0].isKnown && tokens[1].isKnown) || min(len(tokens[0].typed), len(tokens[1].typed)) < 3 {
		return false
	}
	return countEdits(tokens[0].typed+tokens[1].typed, expected) == 1
}

// isMisheardMiddleWord matches "herring" in "blue herring closings": it resembles the expected word, and the next word is exact.
func isMisheardMiddleWord(tokens []token, nameWords []string) bool {
	const minSimilarity = 0.85
	return len(tokens) > 1 && len(nameWords) > 1 && !tokens[0].isKnown && isSameWord(tokens[1].typed, nameWords[1]) &&
		edlib.JaroWinklerSimilarity(tokens[0].typed, nameWords[0]) >= minSimilarity
}

// isSameWord also accepts the possessive and the plural, as in "the Ortegas".
func isSameWord(typed, expected string) bool {
	ending, hasPrefix := strings.CutPrefix(typed, expected)
	return hasPrefix && (ending == "" || ending == "s" || ending == "es")
}

func isInitialism(candidate token, nameWords []string) bool {
	if candidate.isKnown || len(nameWords) < 2 || len(candidate.typed) != len(nameWords) {
		return false
	}
	for index, word := range nameWords {
		if candidate.typed[index] != word[0] {
			return false
		}
	}
	return true
}
