package parser

import (
	"regexp"
	"slices"

	"inkroute.app/server/internal/assistant/query"
)

var exclusionPattern = regexp.MustCompile(`^(?:(?:everyone|everybody|everything|all) (?:else )?(?:but|except|besides|other than)|` +
	`except|excluding|exclude|besides|other than|(?:aside|apart) from|outside of|without(?: counting)?|minus|(?:leave|leaving) out|ignoring|` +
	`(?:but |if i |if you )?(?:do )?not (?:count|counting|include|including)|but not|non) (?:(?:for|from|the|my) )*`)

// scanExclusions reads "except Lone Oak and Summit", and turns the names that are not excluded into filters.
func (s *sentence) scanExclusions() {
	for index := 0; index < len(s.tokens); index++ {
		if name := s.tokens[index].name; name != nil {
			s.filters.Add(name.attribute, name.values...)
			index += name.tokenCount - 1
		} else if _, markerCount := matchStart(exclusionPattern, s.listUnconsumedWords(index)); markerCount > 0 {
			if tokenCount := s.readExcludedValues(index + markerCount); tokenCount > 0 {
				s.consumeTokens(index, markerCount+tokenCount)
				index += markerCount + tokenCount - 1
			}
		}
	}
}

// readExcludedValues reads a list of values of one attribute at index start, and returns its length in tokens.
func (s *sentence) readExcludedValues(start int) (tokenCount int) {
	attribute := s.findMention(start).attribute
	for index := start; slices.Contains(query.ExcludableAttributes, attribute); {
		found := s.findMention(index)
		if found.attribute != attribute {
			break
		}
		s.exclusions.Add(attribute, found.values...)
		index += found.tokenCount
		tokenCount = index - start
		if word := s.getWord(index); word == "and" || word == "or" {
			index++
		}
	}
	if s.findMention(start+tokenCount).attribute != "" {
		// "Except Lone Oak refis" excludes a combination, which Exclusions cannot hold.
		s.unsupportedWords = append(s.unsupportedWords, s.getWord(start+tokenCount))
	}
	return tokenCount
}

// findMention returns the name or the filter phrase at index. Its attribute is "" when there is none.
func (s *sentence) findMention(index int) mention {
	if index < len(s.tokens) && s.tokens[index].name != nil {
		return *s.tokens[index].name
	}
	phrase, wordCount := findPhrase(s.listUnconsumedWords(index))
	return mention{meanings[phrase].attribute, []string{meanings[phrase].value}, wordCount}
}
