package parser

import (
	"regexp"
	"slices"
	"strings"

	"inkroute.app/server/internal/intake/lexicon"
)

// address is a street address, or only a city and state when hasStreet is false.
type address struct {
	span
	text      string
	hasStreet bool
	hasState  bool
}

// addressToken is a word of a passage. separator is the punctuation and space before it.
type addressToken struct {
	span
	text, separator string
}

const (
	maxAddressTokenCount = 16
	maxCityWordCount     = 3
	maxStreetWordCount   = 5
	directionList        = `n, s, e, w, ne, nw, se, sw, north, south, east, west, northeast, northwest, southeast, southwest`
)

var (
	addressTokenPattern = regexp.MustCompile(`\([^()\d]*\)|#? ?[\pL\d_][\pL\d_'-]*`)
	zipPattern          = regexp.MustCompile(`^\d{5}(?:-\d{4})?$`)
	houseNumberPattern  = regexp.MustCompile(`^(?:[NSEW]\d+)?[NSEW]?\d{1,6}(?:-\d{1,4}|-?[A-Za-z])?$`)
	// gridNumberPattern matches the first half of a Wisconsin house number, as in "N72 W15840".
	gridNumberPattern = regexp.MustCompile(`^[NSEW]\d+$`)
	ordinalPattern    = regexp.MustCompile(`(?i)^\d+(?:st|nd|rd|th)$`)
	stateCodes        = newPhraseSet(`al, ak, az, ar, ca, co, ct, de, dc, fl, ga, gu, hi, id, il, in, ia, ks, ky, la, me, md, ma,
		mi, mn, ms, mo, mt, ne, nv, nh, nj, nm, ny, nc, nd, oh, ok, or, pa, pr, ri, sc, sd, tn, tx, ut, vt, va, vi, wa, wv, wi, wy`)
	stateNames = newPhraseSet(`alabama, alaska, arizona, arkansas, california, colorado, connecticut, delaware, florida, georgia,
		hawaii, idaho, illinois, indiana, iowa, kansas, kentucky, louisiana, maine, maryland, massachusetts, michigan, minnesota,
		mississippi, missouri, montana, nebraska, nevada, hampshire, jersey, mexico, york, carolina, dakota, ohio, oklahoma, oregon,
		pennsylvania, island, tennessee, texas, utah, vermont, virginia, washington, wisconsin, wyoming`)
	streetSuffixes = newPhraseSet(`st, street, ave, av, avenue, rd, road, dr, drive, ln, lane, blvd, boulevard, ct, court, cir,
		circle, way, wy, pl, place, pkwy, parkway, hwy, highway, ter, terr, terrace, trl, trail, loop, plaza, plz, sq, square, pike,
		run, path, pass, row, cv, cove, xing, crossing, bend, alley, fwy, freeway, expy, expressway, tpke, turnpike, broadway, walk,
		trace, ridge, knoll, mews, hollow, spur, commons, byway, bypass, causeway, esplanade`)
	// streetPrefixes start the name of a street that has no suffix.
	streetPrefixes = newPhraseSet(`camino, calle, avenida, paseo, via, rue`)
	directions     = newPhraseSet(directionList)
	unitWords      = newPhraseSet(`apt, apartment, unit, suite, ste, room, rm, bldg, building, floor, fl, flr, lot, space, spc, trlr,
		number, no, box, pmb, tower, ph, gate`)
	// numberedRoadWords precede a number that is a part of the street name, as in "County Road 12" and "W 7460 S".
	numberedRoadWords = newPhraseSet(directionList, `hwy, highway, route, rte, rt, road, rd, fm, rm, cr, sr, us, loop, interstate, ih`)
	addressParticles  = newPhraseSet(`in, of, the, de, del, la, las, los, el`)
	addressStopWords  = newPhraseSet(`_, at, is, to, for, on, from, with, and, or, near, by, be, are, was, a, an, my, his, her,
		their, our, your, you, it, we, i, pages, pgs, miles, mi, minutes, min, hours, signers, signing, docs, refi, heloc`)
)

// scanAddresses finds each address that ends in a state, and then each street that has none.
func (p *passage) scanAddresses() []address {
	var addresses []address
	tokens := splitAddressTokens(p.masked)
	for _, readAddress := range []func([]addressToken, int) (address, bool){readAddressAroundState, readAddressFromNumber} {
		if len(addresses) > 0 {
			tokens = splitAddressTokens(p.masked)
		}
		end := 0
		for index, token := range tokens {
			if token.start < end {
				continue
			}
			if found, exists := readAddress(tokens, index); exists && found.start >= end {
				addresses, end = append(addresses, found), found.end
				p.maskSpan(found.span)
			}
		}
	}
	slices.SortFunc(addresses, func(a, b address) int { return a.start - b.start })
	return addresses
}

// splitAddressTokens leaves out remarks in parentheses, which can interrupt an address.
func splitAddressTokens(text string) []addressToken {
	var tokens []addressToken
	previousEnd := 0
	for _, bounds := range addressTokenPattern.FindAllStringIndex(text, -1) {
		start, end := bounds[0], bounds[1]
		if text[start] == ' ' {
			start++
		}
		separator := text[previousEnd:start]
		// A line break between "Apt" and its number is a wrap, not the end of an address part.
		if separator == "\n" && hasDigit(text[start:end]) && endsWithUnitWord(tokens) {
			separator = " "
		}
		if text[start] != '(' {
			tokens = append(tokens, addressToken{span{start, end}, text[start:end], separator})
		}
		previousEnd = end
	}
	return tokens
}

// endsWithUnitWord is false for "5th Floor", which already has its number.
func endsWithUnitWord(tokens []addressToken) bool {
	return len(tokens) > 1 && unitWords.matchesAll(tokens[len(tokens)-1].text) && !ordinalPattern.MatchString(tokens[len(tokens)-2].text)
}

func (t addressToken) continuesAddress() bool {
	return strings.Trim(t.separator, " ,.\n") == ""
}

func (t addressToken) startsPart() bool {
	return strings.ContainsAny(t.separator, ",\n")
}

// readAddressAroundState reads the address whose state is tokens[stateIndex].
func readAddressAroundState(tokens []addressToken, stateIndex int) (address, bool) {
	state := tokens[stateIndex]
	if len(state.text) > 2 && !state.startsPart() && (stateIndex+1 == len(tokens) || !hasDigit(tokens[stateIndex+1].text)) {
		return address{}, false
	}
	isCode := len(state.text) == 2 && stateCodes.matchesAll(state.text)
	if stateIndex == 0 || !isCode && !stateNames.matchesAll(state.text) || !state.continuesAddress() || hasDigit(tokens[stateIndex-1].text) {
		return address{}, false
	}
	end := stateIndex + 1
	hasZIP := end < len(tokens) && zipPattern.MatchString(tokens[end].text) && tokens[end].continuesAddress()
	if hasZIP {
		end++
	} else if isCode && state.text != strings.ToUpper(state.text) || continuesCityName(tokens[end:], isCode) ||
		!state.startsPart() && (!isCode || !followsListedCity(tokens[:stateIndex+1])) {
		return address{}, false
	}
	if start := findHouseNumber(tokens, stateIndex); start >= 0 {
		return buildAddress(tokens[start:end], true, stateIndex-start), true
	}
	start := stateIndex - 1
	for start > 0 && stateIndex-start < maxCityWordCount && tokens[start].separator == " " && isCityWord(tokens[start-1].text) {
		start--
	}
	isCity := isCityWord(tokens[start].text) || hasZIP && !isCommonWord(tokens[start].text) && !isCommonWord(state.text)
	return buildAddress(tokens[start:end], false, stateIndex-start), isCity
}

// continuesCityName reports whether tokens make the state name before them a city: "Kansas City", "Washington, DC 20001".
func continuesCityName(tokens []addressToken, followsStateCode bool) bool {
	if !followsStateCode && len(tokens) > 0 && tokens[0].separator == " " && isCityWord(tokens[0].text) {
		return true
	}
	for _, token := range takeFirst(tokens, maxStreetWordCount) {
		if !token.continuesAddress() || !isCityWord(token.text) && !stateCodes.matchesAll(token.text) && !hasDigit(token.text) {
			return false
		}
		if zipPattern.MatchString(token.text) {
			return true
		}
	}
	return false
}

func isCityWord(word string) bool {
	return isCapitalized(word) && !hasDigit(word) && (!isCommonWord(word) || cityHomographs.matchesAll(word))
}

var cityHomographs = newPhraseSet(`new, city, old, home, mobile, state`)

// findHouseNumber walks back from the state to the number that starts the address, and returns -1 when there is none.
func findHouseNumber(tokens []addressToken, stateIndex int) int {
	numberIndex := -1
	for index := stateIndex - 1; index >= max(0, stateIndex-maxAddressTokenCount); index-- {
		token := tokens[index]
		previousWord := ""
		if index > 0 && !token.startsPart() && token.continuesAddress() {
			previousWord = tokens[index-1].text
		}
		isUnit := unitWords.matchesAll(previousWord) || token.text[0] == '#'
		switch {
		case !tokens[index+1].continuesAddress():
			return numberIndex
		case isUnit || ordinalPattern.MatchString(token.text):
		case houseNumberPattern.MatchString(token.text):
			isWrapped := tokens[index+1].separator == "\n" &&
				slices.ContainsFunc(tokens[index:stateIndex], func(t addressToken) bool { return streetSuffixes.matchesAll(t.text) })
			if stateIndex-index > 2 && (isWrapped || !tokens[index+1].startsPart()) {
				numberIndex = index
			}
			// A number that is too near the state belongs to a unit of an unknown kind, as in "Villa 18".
			if numberIndex >= 0 && !numberedRoadWords.matchesAll(previousWord) && !gridNumberPattern.MatchString(previousWord) {
				return numberIndex
			}
		case addressStopWords.matchesAll(token.text) && (len(token.text) > 1 || !isCapitalized(token.text)):
			return numberIndex
		case startsInLowercase(token.text) && isCapitalized(tokens[stateIndex-1].text) && !isAddressVocabulary(token.text):
			return numberIndex
		}
	}
	return numberIndex
}

func isAddressVocabulary(word string) bool {
	return addressParticles.matchesAll(word) || unitWords.matchesAll(word) || streetSuffixes.matchesAll(word) || directions.matchesAll(word)
}

// buildAddress writes tokens on one line. stateIndex is -1 for an address without a state.
func buildAddress(tokens []addressToken, hasStreet bool, stateIndex int) address {
	var text strings.Builder
	needsComma := false
	for index, token := range tokens {
		if index != stateIndex && strings.EqualFold(token.text, "in") || token.text == "here" {
			needsComma = true
			continue
		}
		isZIP := index == len(tokens)-1 && zipPattern.MatchString(token.text)
		if index > 0 && (needsComma || token.startsPart() && !isZIP || index == stateIndex && len(token.text) == 2) {
			text.WriteString(",")
		}
		word := restoreCase(token.text)
		if len(word) == 2 && (index == stateIndex || index == len(tokens)-1 && stateCodes.matchesAll(word) && !streetSuffixes.matchesAll(word)) {
			word = strings.ToUpper(word)
		}
		text.WriteString(" " + word)
		needsComma = false
	}
	return address{span{tokens[0].start, tokens[len(tokens)-1].end}, strings.TrimSpace(text.String()), hasStreet, stateIndex >= 0}
}

var cityLinePattern = regexp.MustCompile(`^[\pL .'-]{3,24},? [A-Z]{2} \d{5}`)

func isCityLine(text string) bool {
	return cityLinePattern.MatchString(text)
}

// followsListedCity reports whether tokens end like "Gardner MA", and not like "Mesa Ct" or "Tabor NE", which are streets.
func followsListedCity(tokens []addressToken) bool {
	city, state := tokens[len(tokens)-2].text, tokens[len(tokens)-1].text
	return city != strings.ToUpper(city) && isCityWord(city) && !isAddressVocabulary(city) && !isAddressVocabulary(state) &&
		!isCommonWord(state) && lexicon.Cities.Contains(ToComparisonKey(city))
}
