package parser

import (
	"math"
	"slices"
	"strings"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/intake/ranking"
)

// findSigningAddress returns where the signing takes place.
func (c *confirmation) findSigningAddress(documentType api.DocumentType) string {
	listed := c.listAddressMentions()
	mentions, addresses := listed.mentions, listed.values
	reference := findLocationReference(c.passages)
	hasAnyStreet := slices.ContainsFunc(addresses, func(a address) bool { return a.hasStreet })
	// The city alone would be a wrong value for an address whose street could not be read.
	if !hasAnyStreet && slices.ContainsFunc(c.passages, hasUnreadStreet) {
		return ""
	}
	candidates := newCandidateList[string]()
	for index, m := range mentions {
		found, features := addresses[index], describeMention(m, mentions)
		features.add("role and reference", string(m.role)+", "+reference)
		features.add("role and type", string(m.role)+", "+string(documentType))
		features.addIf(!found.hasStreet, "no street")
		features.addIf(!found.hasStreet && hasAnyStreet, "another has a street")
		features.addIf(!found.hasState, "no state")
		features.addIf(!found.hasState && (streetSuffixes.matchesEnd(found.text) || hasDigit(getLastWord(found.text))), "no city")
		features.addIf(slices.ContainsFunc(addresses, func(other address) bool {
			return !other.hasStreet && found.hasStreet && strings.Contains(found.text, other.text)
		}), "in the city that is named")
		features.addIf(isPartOfOtherMention(m, mentions), "part of another")
		features.addCount("distance to appointment", measureAppointmentDistance(m.passage), 4)
		candidates.add(found.text, m.key, features)
		candidates.withholdLastIf(m.role == signingAddress &&
			slices.ContainsFunc(mentions, func(other mention) bool { return other.passage != m.passage && m.isTiedWith(other) }))
	}
	return candidates.chooseValue(c.ranker, ranking.Address)
}

func (c *confirmation) listAddressMentions() mentionList[address] {
	var listed mentionList[address]
	for _, p := range c.passages {
		if len(p.addresses) == 0 || listed.isFull() {
			continue
		}
		for _, reading := range p.listReadings() {
			for _, found := range reading.addresses {
				if reading == p || found.hasStreet && !slices.ContainsFunc(p.addresses, func(a address) bool { return a.span == found.span }) {
					found.text = p.insertDetachedUnit(found)
					listed.add(mention{found.span, p, ToComparisonKey(found.text), classifyAddress(p, found, c.owner)}, found)
				}
			}
		}
	}
	return listed
}

// measureAppointmentDistance counts the passages from p to the nearest one that can state the time of the appointment.
func measureAppointmentDistance(p *passage) int {
	distance := math.MaxInt
	for _, other := range p.message.passages {
		if slices.ContainsFunc(other.dateTimes, func(d dateTime) bool { return d.timeOfDay != nil && d.role == appointmentRole }) {
			distance = min(distance, getDistance(other.index, p.index))
		}
	}
	return distance
}

// hasUnreadStreet reports whether p has a capitalized street suffix after a name, outside any address.
func hasUnreadStreet(p *passage) bool {
	words := strings.Fields(p.masked)
	for index := 1; index < len(words); index++ {
		if isCapitalized(words[index-1]) && isCapitalized(words[index]) && streetSuffixes.matchesAll(words[index]) {
			return len(findOrganizations(p.masked)) == 0
		}
	}
	return false
}

// findLocationReference reads a signing location that is given as "same as property", "borrower's home" or "our office".
func findLocationReference(passages []*passage) string {
	for _, p := range passages {
		isLocationLabel := p.getSubject() == signingSubject && p.label.attribute == addressAttribute && len(p.addresses) == 0
		switch {
		case isLocationLabel && signerHomePhrases.occursIn(p.masked) && !propertyCues.occursIn(p.masked):
			return "home"
		case isLocationLabel && sameAddressPhrases.occursIn(p.masked), atPropertyPhrases.occursInWords(p.words) && !negations.occursIn(p.masked):
			return "property"
		case atOfficePhrases.occursInWords(p.words) && (isLocationLabel || isOnlyAboutAppointment(strings.ReplaceAll(p.masked, "our office", ""))):
			return "office"
		case isLocationLabel && unsetTimePhrases.occursIn(p.masked):
			return "unset"
		}
	}
	return "none"
}

func isOnlyAboutAppointment(text string) bool {
	return appointmentCues.occursIn(text) && !returnCues.occursIn(text) && !unrelatedCues.occursIn(text)
}
