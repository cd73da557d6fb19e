package parser

import "strings"

// readAddressFromNumber reads a street that starts at tokens[start], with the unit, city and ZIP code that follow it.
func readAddressFromNumber(tokens []addressToken, start int) (address, bool) {
	if !houseNumberPattern.MatchString(tokens[start].text) {
		return address{}, false
	}
	end := 0
	for index := start + 1; index < min(len(tokens), start+maxStreetWordCount+1); index++ {
		token := tokens[index]
		if token.startsPart() || !token.continuesAddress() || addressStopWords.matchesAll(token.text) || token.text == "in" {
			break
		}
		if houseNumberPattern.MatchString(token.text) {
			if !numberedRoadWords.matchesAll(tokens[index-1].text) || zipPattern.MatchString(token.text) {
				break
			}
			end = index + 1
		}
		if streetSuffixes.matchesAll(token.text) && index > start+1 || end == index && directions.matchesAll(token.text) {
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
	default:
		return 0
	}
}

// measureCity returns the number of tokens in the city that tokens start with, including an "in" before it.
func measureCity(tokens []addressToken, allowsLowercase bool) int {
	start := 0
	if len(tokens) > 0 && strings.EqualFold(tokens[0].text, "in") {
		start = 1
	}
	end := start
	for ; end < min(len(tokens), start+maxCityWordCount); end++ {
		token := tokens[end]
		word := token.text
		if allowsLowercase && !addressStopWords.matchesAll(word) {
			word = strings.ToUpper(word)
		}
		isStateCode := end > start && word == strings.ToUpper(token.text) && isCapitalized(token.text) && stateCodes.matchesAll(word)
		isAdjacent := token.separator == " " || end == start && token.continuesAddress() && !strings.Contains(token.separator, "\n")
		if !isAdjacent || !isCityWord(word) && !isStateCode {
			break
		}
	}
	if end == start {
		return 0
	}
	return end
}
