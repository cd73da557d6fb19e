package parser

import (
	"regexp"
	"strconv"
	"strings"
)

// patternMatch is one match of a regular expression, with its named groups.
type patternMatch struct {
	span
	groups map[string]string
}

func findMatches(pattern *regexp.Regexp, text string) []patternMatch {
	var matches []patternMatch
	for _, bounds := range pattern.FindAllStringSubmatchIndex(text, -1) {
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
