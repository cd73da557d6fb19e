package parser

import (
	"slices"
	"time"

	"inkroute.app/server/api"
)

// DropUnsupportedFields returns the values of suggested that text contains, so that a language model cannot invent one.
func DropUnsupportedFields(suggested api.ExtractedFields, text string, referenceTime time.Time) api.ExtractedFields {
	text = normalizeText(text)
	passages := listPassages(splitThread(text, referenceTime, Owner{}))
	words := splitWords(text)
	containsWords := func(value string) bool { return containsNearby(words, splitWords(value)) }
	containsInstant := func(instant time.Time) bool { return statesInstant(passages, instant.In(referenceTime.Location())) }
	return api.ExtractedFields{
		CompanyName: keepIf(suggested.CompanyName, containsWords),
		FileNumber:  keepIf(suggested.FileNumber, containsWords),
		SignerNames: slices.DeleteFunc(suggested.SignerNames, func(name string) bool { return !containsWords(name) }),
		SignerPhone: keepIf(suggested.SignerPhone, containsWords),
		Address:     keepIf(suggested.Address, containsWords),
		StartsAt:    keepIf(suggested.StartsAt, containsInstant),
		FeeCents:    keepIf(suggested.FeeCents, func(cents int) bool { return statesAmount(passages, cents) }),
		DocType:     suggested.DocType,
		DueBackAt:   keepIf(suggested.DueBackAt, containsInstant),
	}
}

func keepIf[Value any](value *Value, isSupported func(Value) bool) *Value {
	if value == nil || !isSupported(*value) {
		return nil
	}
	return value
}

// containsNearby reports whether words has all of expectedWords close together, in any order, as in "Okafor, Ada and Emeka".
func containsNearby(words, expectedWords []string) bool {
	const maxInterveningWordCount = 3
	for start := range words {
		window := words[start:min(len(words), start+len(expectedWords)+maxInterveningWordCount)]
		if !slices.ContainsFunc(expectedWords, func(word string) bool { return !slices.Contains(window, word) }) {
			return len(expectedWords) > 0
		}
	}
	return false
}

func statesAmount(passages []*passage, cents int) bool {
	return slices.ContainsFunc(passages, func(p *passage) bool {
		return slices.ContainsFunc(p.amounts, func(a amount) bool { return a.cents == cents })
	})
}

// statesInstant reports whether passages mention both the day and the time of instant.
func statesInstant(passages []*passage, instant time.Time) bool {
	hasDay, hasTime := false, false
	for _, p := range passages {
		for _, m := range p.dateTimes {
			hasDay = hasDay || m.day != nil && m.day.resolve(p.message.sentAt, time.Time{}).Format(time.DateOnly) == instant.Format(time.DateOnly)
			hasTime = hasTime || m.timeOfDay != nil && m.timeOfDay.resolve(instant).Equal(instant)
		}
	}
	return hasDay && hasTime
}
