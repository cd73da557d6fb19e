package parser

import (
	"regexp"
	"strings"

	"inkroute.app/server/internal/intake/lexicon"
)

// readAddressFromNumber reads a street that starts at tokens[start], with the unit, city and ZIP code that follow it.
func readAddressFromNumber(tokens []addressToken, start int) (address, bool) {
	if !hasDigit(tokens[start].text) || !houseNumberPattern.MatchString(tokens[start].text) {
		return address{}, false
	}
	end, hasPrefix := 0, false
	for index := start + 1; index < min(len(tokens), start+maxStreetWordCount+1); index++ {
		token := tokens[index]
		if token.startsPart() || !token.continuesAddress() || addressStopWords.matchesAll(token.text) && token.text != "A" && token.text != "I" || token.text == "in" {
			break
		}
		if houseNumberPattern.MatchString(token.text) {
			if !numberedRoadWords.matchesAll(tokens[index-1].text) || zipPattern.MatchString(token.text) {
				break
			}
			end = index + 1
		}
		hasPrefix = hasPrefix || streetPrefixes.matchesAll(tokens[index-1].text) && isCapitalized(tokens[index-1].text)
		if streetSuffixes.matchesAll(token.text) && index > start+1 || hasPrefix && isCapitalized(token.text) ||
			end == index && directions.matchesAll(token.text) {
			end = index + 1
		}
	}
	if end == 0 {
		return address{}, false
	}
	end += measureUnit(tokens[end:])
	end += measureCity(tokens[end:], startsInLowercase(tokens[start+1].text))
	if end < len(tokens) && tokens[end].continuesAddress() && zipPattern.MatchString(tokens[end].text) {
		end++
	}
	return buildAddress(tokens[start:end], true, -1), true
}

// measureUnit returns the number of tokens in the unit that tokens start with.
func measureUnit(tokens []addressToken) int {
	switch {
	case len(tokens) == 0 || !tokens[0].continuesAddress():
		return 0
	case tokens[0].text[0] == '#':
		return 1
	case len(tokens) > 1 && unitWords.matchesAll(tokens[0].text) && (hasDigit(tokens[1].text) || len(tokens[1].text) == 1):
		return 2 + measureUnit(tokens[2:])
	case len(tokens) > 1 && ordinalPattern.MatchString(tokens[0].text) && unitWords.matchesAll(tokens[1].text):
		return 2
	default:
		return 0
	}
}

// measureCity returns the number of tokens in the city that tokens start with, including an "in" before it.
func measureCity(tokens []addressToken, allowsLowercase bool) int {
	start := 0
	if len(tokens) > 1 && tokens[0].text == "here" && tokens[1].text == "in" {
		start = 2
	} else if len(tokens) > 0 && strings.EqualFold(tokens[0].text, "in") {
		start = 1
	}
	if wordCount := measureListedCity(tokens[start:]); wordCount > 0 {
		return start + wordCount
	}
	end := start
	for ; end < min(len(tokens), start+maxCityWordCount); end++ {
		token := tokens[end]
		word := token.text
		if allowsLowercase && !addressStopWords.matchesAll(word) {
			word = strings.ToUpper(word)
		}
		isStateCode := end > start && word == strings.ToUpper(token.text) && isCapitalized(token.text) && stateCodes.matchesAll(word)
		isAdjacent := token.separator == " " || end > start && token.separator == ". " && abbreviations.matchesAll(tokens[end-1].text) ||
			end == start && token.continuesAddress() && !strings.Contains(token.separator, "\n")
		if !isAdjacent || !isCityWord(word) && !isStateCode {
			break
		}
	}
	if end == start {
		return 0
	}
	return end
}

// measureListedCity returns the number of tokens in the longest known city that tokens start with, and in its state code.
func measureListedCity(tokens []addressToken) int {
	wordCount, key := 0, ""
	for index, token := range takeFirst(tokens, maxCityWordCount) {
		if !token.continuesAddress() || strings.Contains(token.separator, "\n") || index > 0 && token.startsPart() {
			break
		}
		key += ToComparisonKey(token.text)
		// Many small towns have an everyday word for a name.
		if lexicon.Cities.Contains(key) && (index > 0 || isCityWord(token.text) || !lexicon.OrdinaryWords.Contains(key) && !isCommonWord(key)) {
			wordCount = index + 1
		}
	}
	if rest := tokens[wordCount:]; wordCount > 0 && len(rest) > 0 && rest[0].separator == " " && stateCodes.matchesAll(rest[0].text) &&
		rest[0].text == strings.ToUpper(rest[0].text) {
		return wordCount + 1
	}
	return wordCount
}

var unitPattern = regexp.MustCompile(`(?i)\b(?:room|rm|apt|apartment|unit|suite|ste)\.? #?[a-z]?\d+[a-z]?\b`)

// insertDetachedUnit returns the text of the only address of p, with the unit that p gives elsewhere, as in "Room 4, 18 Elm St".
func (p *passage) insertDetachedUnit(found address) string {
	street, rest, hasCity := strings.Cut(found.text, ", ")
	if len(p.addresses) > 1 || !found.hasStreet || !hasCity || unitPattern.MatchString(found.text) {
		return found.text
	}
	if units := unitPattern.FindAllString(p.masked, 2); len(units) == 1 {
		return street + ", " + restoreCase(units[0]) + ", " + rest
	}
	return found.text
}
