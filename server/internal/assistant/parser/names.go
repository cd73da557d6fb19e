package parser

import (
	"cmp"
	"slices"
	"strings"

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
