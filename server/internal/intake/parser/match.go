package parser

import (
	"regexp"
	"strconv"
	"strings"
	"unicode"
)

// patternMatch is one match of a regular expression, with its named groups.
type patternMatch struct {
	span
	groups map[string]string
}

func findMatches(pattern *regexp.Regexp, text string) []patternMatch {
	// Masking a match copies its passage.
	const maxMatchCount = 32
	var matches []patternMatch
	for _, bounds := range pattern.FindAllStringSubmatchIndex(text, maxMatchCount) {
		match := patternMatch{span: span{bounds[0], bounds[1]}, groups: map[string]string{}}
		for index, name := range pattern.SubexpNames() {
			if name != "" && bounds[2*index] >= 0 {
				match.groups[name] = text[bounds[2*index]:bounds[2*index+1]]
			}
		}
		matches = append(matches, match)
	}
	return matches
}

// getNumber returns 0 for a group that is absent or not a number.
func (m patternMatch) getNumber(groupName string) int {
	number, _ := strconv.Atoi(strings.ReplaceAll(m.groups[groupName], ",", ""))
	return number
}

// findRuns returns each longest run of characters that starts with an isFirst character and goes on with isLater ones.
// It is several times faster than the equivalent regular expression.
func findRuns(text string, isFirst, isLater func(rune) bool) []span {
	var runs []span
	start := -1
	for offset, r := range text {
		if start >= 0 && !isLater(r) {
			runs, start = append(runs, span{start, offset}), -1
		}
		if start < 0 && isFirst(r) {
			start = offset
		}
	}
	if start >= 0 {
		runs = append(runs, span{start, len(text)})
	}
	return runs
}

// matchAlphanumericOr returns a test for letters, digits and the characters of symbols.
func matchAlphanumericOr(symbols string) func(rune) bool {
	return func(r rune) bool {
		return unicode.IsLetter(r) || unicode.IsDigit(r) || strings.ContainsRune(symbols, r)
	}
}

func isNotSpace(r rune) bool {
	return !unicode.IsSpace(r)
}

// findNumberMatches is findMatches for a pattern whose matches have a digit near each end.
// It skips the text that is far from any digit.
func findNumberMatches(pattern *regexp.Regexp, text string) []patternMatch {
	const maxDigitDistance = 16
	firstDigit := strings.IndexFunc(text, unicode.IsDigit)
	if firstDigit < 0 {
		return nil
	}
	start := strings.LastIndexByte(text[:max(0, firstDigit-maxDigitDistance)], ' ') + 1
	end := min(len(text), strings.LastIndexFunc(text, unicode.IsDigit)+maxDigitDistance+2)
	matches := findMatches(pattern, text[start:end])
	for index := range matches {
		matches[index].span = span{start + matches[index].start, start + matches[index].end}
	}
	return matches
}
