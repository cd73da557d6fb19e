package parser

import (
	"regexp"
	"slices"
	"strings"
	"time"
	_ "time/tzdata" // The zones that a confirmation names must resolve on a host without a zone database.
)

// timeReference is a time of day. A nil zone means the zone of the owner.
type timeReference struct {
	hour, minute int
	zone         *time.Location
	// isDaylightTime is true when the source says so, as in "MDT".
	isDaylightTime bool
	hasMeridiem    bool
}

var (
	explicitTimePattern = regexp.MustCompile(`(?i)(?:\b|T)(?P<hour>\d\d?)(?:` +
		`(?:[:.]?(?P<minute>\d\d))?(?::\d\d)?\s?(?P<meridiem>[ap])(?:m\b|\. ?m\b\.?)|` +
		`:(?P<minute>\d\d)(?::\d\d)?(?:(?P<meridiem>[ap])|ish| noon)?\b)`)
	bareHourPattern = regexp.MustCompile(`(?i)\b(?P<hour>\d\d??)(?P<minute>\d\d)?(?:(?P<meridiem>[ap])|(?P<marker>-?ish| o'?clock| ?hrs| noon))?\b`)
	hourWordPattern = regexp.MustCompile(`(?i)\b(?P<half>half past )?(?P<word>noon|midday|midnight|` + strings.Join(hourWordList, "|") + `)` +
		`(?:[ -](?P<minutes>fifteen|thirty|forty.five))?(?P<marker> o'?clock| (?P<meridiem>[ap])\.?m)?\b`)
	rangeEndPattern   = regexp.MustCompile(`(?i)^(?: ?- ?| to | or )\d\d?(?::\d\d| ?[ap]\.?m)`)
	clauseEndPattern  = regexp.MustCompile(`^(?:$|[,.;:!?)\n](?:\D|$)| - | \()`)
	followsDayPattern = regexp.MustCompile(`\d/\d+ $`)
	hourWordList      = []string{"one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten", "eleven", "twelve"}
	hourWords         = newPhraseSet(strings.Join(hourWordList, ","), `noon, midday, midnight`)
	minutesByWord     = map[string]int{"fifteen": 15, "thirty": 30, "halfpast": 30, "fortyfive": 45}
	bareHourPrefixes  = newPhraseSet(`get there is, time is, earliest is, appointment is, signing is,
		at, by, around, about, before, until, till, than, say, make it, make that, do, to, for, from,
		instead of, not, now, between`)
	fullHourPrefixes = newPhraseSet(`at, by, around, time`)
	bareHourFollowUp = newPhraseSet(`_, on, at, in, with, for, to, or, and, if, so, then, sharp, instead, works, please, pls, is,
		this, that, the, next, same, ok, but, now, local, eastern, central, mountain, pacific`)
	morningPhrases = newPhraseSet(`morning, breakfast, early, first thing, before work, before school, before his, before her, before my`)
	eveningPhrases = newPhraseSet(`tonight, tonite, evening, night, afternoon, after work, dinner`)

	zoneSuffixPattern = regexp.MustCompile(`(?i)^(?: (?:our|my) time,?)?[\s(]*(?:[ecmp][sd]?t|ak[sd]?t|hst|utc|gmt|` +
		`(?:eastern|central|mountain|pacific|alaska|hawaii|arizona)(?: standard| daylight)?(?: time)?)\b\)?`)
	daylightPhrases = newPhraseSet(`daylight, mdt`)
	zoneRules       = []phraseRule[*time.Location]{
		{mustLoadZone("America/New_York"), newPhraseSet(`et, est, edt, eastern`)},
		{mustLoadZone("America/Chicago"), newPhraseSet(`ct, cst, cdt, central`)},
		{mustLoadZone("America/Denver"), newPhraseSet(`mt, mst, mdt, mountain`)},
		{mustLoadZone("America/Phoenix"), newPhraseSet(`arizona`)},
		{mustLoadZone("America/Los_Angeles"), newPhraseSet(`pt, pst, pdt, pacific`)},
		{mustLoadZone("America/Anchorage"), newPhraseSet(`akt, akst, akdt, alaska`)},
		{mustLoadZone("Pacific/Honolulu"), newPhraseSet(`hst, hawaii`)},
		{time.UTC, newPhraseSet(`utc, gmt`)},
	}
)

func mustLoadZone(name string) *time.Location {
	zone, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return zone
}

// scanExplicitTimes finds the times that have a colon, AM or PM.
func (p *passage) scanExplicitTimes() []dateTime {
	var dateTimes []dateTime
	for _, match := range findNumberMatches(explicitTimePattern, p.masked) {
		if p.masked[match.start] == 'T' {
			match.start++
		}
		dateTimes = p.appendTime(dateTimes, match, match.getNumber("hour"), match.getNumber("minute"))
	}
	return dateTimes
}

// scanInformalTimes finds the times that only their context identifies: "at 2", "5p", "1430 hrs" and "noon".
func (p *passage) scanInformalTimes() []dateTime {
	var dateTimes []dateTime
	if hasDigit(p.masked) {
		for _, match := range findNumberMatches(bareHourPattern, p.masked) {
			isDuration := strings.Contains(strings.ToLower(match.groups["marker"]), "hrs") && match.groups["minute"] == ""
			if !isDuration && match.getNumber("minute")%5 == 0 && p.isInformalTime(match) {
				dateTimes = p.appendTime(dateTimes, match, match.getNumber("hour"), match.getNumber("minute"))
			}
		}
	}
	if !hourWords.occursIn(p.masked) {
		return dateTimes
	}
	for _, match := range findMatches(hourWordPattern, p.masked) {
		switch word := strings.ToLower(match.groups["word"]); {
		case isCapitalized(match.groups["word"]) && slices.ContainsFunc(findOrganizations(p.masked), func(s span) bool { return s.start == match.start }):
		case word == "noon" || word == "midday":
			dateTimes = p.appendTime(dateTimes, match, 12, 0)
		case word == "midnight":
			dateTimes = p.appendTime(dateTimes, match, 23, 59)
		case p.isInformalTime(match):
			minute := minutesByWord[ToComparisonKey(match.groups["half"]+match.groups["minutes"])]
			dateTimes = p.appendTime(dateTimes, match, slices.Index(hourWordList, word)+1, minute)
		}
	}
	return dateTimes
}

func (p *passage) isInformalTime(match patternMatch) bool {
	before, after := p.getTextBefore(match.span), p.getTextAfter(match.span)
	if strings.HasSuffix(before, "#") || strings.HasSuffix(before, "-") && !strings.HasSuffix(before, "_-") || p.label.attribute == identifierAttribute {
		return false
	}
	if match.groups["meridiem"] != "" || match.groups["marker"] != "" ||
		rangeEndPattern.MatchString(p.text[match.end:]) || deadlineSuffixes.matchesStart(after) {
		return true
	}
	prefixes := bareHourPrefixes
	if match.groups["minute"] != "" {
		prefixes = fullHourPrefixes
	}
	hasPrefix := prefixes.matchesEnd(p.getPrefix(match.span)) || p.label.attribute == timeAttribute && strings.HasSuffix(before, "_ ") ||
		match.groups["minute"] != "" && followsDayPattern.MatchString(p.text[max(0, match.start-len("1/22/2027 ")):match.start])
	return hasPrefix && (clauseEndPattern.MatchString(after) || bareHourFollowUp.matchesStart(after))
}

// appendTime masks match and the zone after it, and appends the time to dateTimes if it is valid.
func (p *passage) appendTime(dateTimes []dateTime, match patternMatch, hour, minute int) []dateTime {
	if hour > 23 || minute > 59 {
		return dateTimes
	}
	zoneText := zoneSuffixPattern.FindString(p.getTextAfter(match.span))
	timeOfDay := timeReference{
		hour:           p.resolveHour(match, hour),
		minute:         minute,
		zone:           applyFirstRule(zoneRules, zoneText),
		hasMeridiem:    match.groups["meridiem"] != "",
		isDaylightTime: daylightPhrases.occursIn(zoneText),
	}
	match.end += len(zoneText)
	p.maskSpan(match.span)
	return append(dateTimes, dateTime{span: match.span, timeOfDay: &timeOfDay})
}

// resolveHour returns hour on the 24-hour clock. Without AM, PM or a part of the day, it is between 8 AM and 8 PM.
func (p *passage) resolveHour(match patternMatch, hour int) int {
	const firstWorkingHour, contextBytes = 8, 32
	meridiem := strings.ToLower(match.groups["meridiem"])
	context := p.text[max(0, match.start-contextBytes):min(len(p.text), match.end+contextBytes)]
	switch {
	case meridiem == "a":
		return hour % 12
	case meridiem == "p":
		return hour%12 + 12
	case hour >= 12 || strings.HasPrefix(match.groups["hour"], "0") && hour >= 6 || hour >= 5 && morningPhrases.occursIn(context):
		return hour
	case hour < firstWorkingHour || eveningPhrases.occursIn(context):
		return hour + 12
	default:
		return hour
	}
}

// resolve returns the instant of c on day, in the zone of day.
func (c timeReference) resolve(day time.Time) time.Time {
	zone := day.Location()
	// "Mountain" written to a notary in Arizona means the notary's own time zone.
	if c.zone != nil && (c.isDaylightTime || c.zone.String() != "America/Denver" || zone.String() != "America/Phoenix") {
		zone = c.zone
	}
	return time.Date(day.Year(), day.Month(), day.Day(), c.hour, c.minute, 0, 0, zone).In(day.Location())
}
