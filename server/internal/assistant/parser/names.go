package parser

import (
	"cmp"
	"slices"
	"strings"

	"github.com/hbollon/go-edlib"

	"inkroute.app/server/internal/assistant/query"
)

// minPrefixLength is the shortest text that can stand for a longer name. A misspelled name must be longer.
const minPrefixLength = 4

// nameAttributes orders the kinds of name for a word that occurs in several.
var nameAttributes = []query.Attribute{query.Company, query.Signer, query.Vendor, query.City}

// attributeAfterPreposition overrides that order: "in Austin" is a city even when a signer is named Austin.
var attributeAfterPreposition = map[string]query.Attribute{"in": query.City, "to": query.City, "at": query.Vendor}

var legalSuffixes = []string{"llc", "inc", "co", "corp", "llp", "pllc", "ltd"}

// optionalNameWords can be left out of a name or added to it.
var optionalNameWords = append([]string{"the", "and", "of"}, legalSuffixes...)

// nameMatch is a run of tokens that refers to a name.
type nameMatch struct {
	name       query.Name
	tokenCount int
	// cost is 0 for the whole name, 1 for a part of it, and higher for each misspelled or shortened word.
	cost int
}

// mention is a run of tokens that stands for values of attribute.
type mention struct {
	attribute  query.Attribute
	values     []string
	tokenCount int
}

// scanNames marks the tokens that name a company, a signer, a vendor or a city.
func (s *sentence) scanNames(names []query.Name) {
	matchesByStart := make([][]nameMatch, len(s.tokens))
	for _, name := range names {
		nameWords := slices.DeleteFunc(splitWords(name.Text), func(word string) bool { return slices.Contains(optionalNameWords, word) })
		for start := range s.tokens {
			if !s.tokens[start].canStartName(nameWords) {
				continue
			}
			if match, isFound := matchName(s.tokens[start:], name, nameWords); isFound {
				matchesByStart[start] = append(matchesByStart[start], match)
			}
		}
	}
	for start, matches := range matchesByStart {
		if len(matches) > 0 && !s.tokens[start].isConsumed {
			s.acceptBestMatches(start, matches)
		}
	}
}

// canStartName is a fast test that rules out most pairs: a word of the vocabulary starts a name only when it is spelled alike.
func (t *token) canStartName(nameWords []string) bool {
	for _, word := range nameWords {
		if !t.isKnown || strings.HasPrefix(word, t.typed) || strings.HasPrefix(t.typed, word) {
			return true
		}
	}
	return false
}

// acceptBestMatches keeps the longest and closest matches. Signers can share a name; two companies are an ambiguity.
func (s *sentence) acceptBestMatches(start int, matches []nameMatch) {
	var preferredAttribute query.Attribute
	if start > 0 {
		preferredAttribute = attributeAfterPreposition[s.tokens[start-1].word]
	}
	getRank := func(match nameMatch) int {
		if match.name.Attribute == preferredAttribute {
			return -1
		}
		if match.name.Text != match.name.Value {
			return len(nameAttributes)
		}
		return slices.Index(nameAttributes, match.name.Attribute)
	}
	compareMatches := func(a, b nameMatch) int {
		return cmp.Or(b.tokenCount-a.tokenCount, a.cost/2-b.cost/2, getRank(a)-getRank(b), a.cost-b.cost)
	}
	best := slices.MinFunc(matches, compareMatches)
	var values []string
	for _, match := range matches {
		if compareMatches(match, best) == 0 {
			values, s.names = append(values, match.name.Value), append(s.names, match.name)
		}
	}
	values = slices.Compact(slices.Sorted(slices.Values(values)))
	if best.name.Attribute == query.Company && len(values) > 1 {
		s.ambiguousNames = values
	}
	s.isApproximate = s.isApproximate || best.cost > 1 || preferredAttribute != ""
	name := &mention{best.name.Attribute, values, best.tokenCount}
	for index := start; index < start+best.tokenCount; index++ {
		s.tokens[index].isConsumed, s.tokens[index].name = true, name
	}
}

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
	editCount = cmp.Or(countEdits(typed, expected), countEdits(strings.TrimSuffix(typed, "s"), expected))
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
