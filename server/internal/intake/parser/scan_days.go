package parser

import (
	"regexp"
	"slices"
	"strings"
	"time"
	"unicode"
)

type dayKind int

// The kinds of dayReference, from the least to the most precise.
const (
	// appointmentOffsetReference is "the next day", and messageOffsetReference is "tomorrow".
	appointmentOffsetReference dayKind = iota
	weekdayReference
	messageOffsetReference
	dayOfMonthReference
	calendarReference
)

// dayReference is a day as written. A year of 0 was left out.
type dayReference struct {
	kind             dayKind
	year, month, day int
	weekday          time.Weekday
	isNextWeek       bool
	offset           int
	skipsWeekend     bool
}

const (
	monthExpression = `(?P<month>jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|` +
		`oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)`
	dayExpression      = `(?P<day>\d{1,2})(?:st|nd|rd|th)?`
	monthAbbreviations = "jan feb mar apr may jun jul aug sep oct nov dec"
	daysPerWeek        = 7
)

var (
	numericDayPatterns = []*regexp.Regexp{
		regexp.MustCompile(`\b(?P<year>20\d\d)[-/.](?P<month>\d\d?)[-/.](?P<day>\d\d?)(?:T|\b)`),
		regexp.MustCompile(`\b(?P<month>\d\d?)[-/.](?P<day>\d\d?)[-/.](?P<year>20\d\d|\d\d)\b`),
		regexp.MustCompile(`\b(?P<month>\d\d?)/(?P<day>\d\d?)\b`),
	}
	monthNameDayPatterns = []*regexp.Regexp{
		regexp.MustCompile(`(?i)\b` + dayExpression + `(?: of | |-)` + monthExpression + `(?:,? 20|-20|-)(?P<year>\d\d)\b`),
		regexp.MustCompile(`(?i)\b` + monthExpression + `\.?[\s-]?(?:the )?` + dayExpression + `\b(?:,?[\s-]?(?P<year>20[23]\d)\b)?`),
	}
	// informalDayPatterns could match a part of an address.
	informalDayPatterns = []*regexp.Regexp{
		regexp.MustCompile(`(?i)\b` + dayExpression + `(?: of |[ -]?)` + monthExpression + `\b`),
		regexp.MustCompile(`(?i)\b(?P<day>\d\d?)(?:st|nd|rd|th)\b`),
	}
	dayOfMonthPrefixes = newPhraseSet(`the, monday, tuesday, wednesday, thursday, friday, saturday, sunday, mon, tue, wed, thu, fri,
		sat`)
	ordinalNouns = newPhraseSet(`floor, fl, page, signer, borrower, lien, mortgage, house, door, building, attempt, trip, time,
		one, set, st, street`)
	// codeRemainderPattern matches what follows the letters of a file number such as "SUN-8812".
	codeRemainderPattern = regexp.MustCompile(`^-?\d{3}`)
	wordPattern          = regexp.MustCompile(`\pL+`)
	weekdaysByName       = map[string]time.Weekday{
		"sunday": time.Sunday, "sun": time.Sunday, "monday": time.Monday, "mon": time.Monday,
		"tuesday": time.Tuesday, "tue": time.Tuesday, "tues": time.Tuesday,
		"wednesday": time.Wednesday, "wed": time.Wednesday, "weds": time.Wednesday,
		"thursday": time.Thursday, "thu": time.Thursday, "thur": time.Thursday, "thurs": time.Thursday,
		"friday": time.Friday, "fri": time.Friday, "saturday": time.Saturday, "sat": time.Saturday,
	}
	tomorrowWords    = newPhraseSet(`tomorrow, tomorrow's, tmrw, tmr, tmw, tomorow, tomm`)
	relativeDayRules = []phraseRule[dayReference]{
		{dayReference{kind: messageOffsetReference, offset: 2}, newPhraseSet(`day after tomorrow`)},
		{dayReference{kind: messageOffsetReference, offset: 1}, tomorrowWords},
		{dayReference{kind: messageOffsetReference, offset: -1}, newPhraseSet(`yesterday`)},
		{dayReference{kind: messageOffsetReference}, newPhraseSet(`today, today's, tonight, tonight's, tonite, this morning,
			this afternoon, this evening`)},
		{dayReference{kind: appointmentOffsetReference, offset: 1, skipsWeekend: true}, newPhraseSet(`next business day,
			following business day, next business morning`)},
		{dayReference{kind: appointmentOffsetReference, offset: 1}, newPhraseSet(`next day, next morning, following day,
			following morning, day after, morning after`)},
		{dayReference{kind: appointmentOffsetReference}, newPhraseSet(`same day, same night, same evening, same date, that day,
			that night, that evening, that afternoon, day of`)},
	}
	nextWeekPrefixes = newPhraseSet(`next, next week, next week on`)
	nextWeekPhrases  = newPhraseSet(`next week, of next week`)
)

// scanCalendarDays skips the patterns that cannot match, because they are slow.
func (p *passage) scanCalendarDays() []dateTime {
	var dateTimes []dateTime
	if strings.ContainsAny(strings.TrimSuffix(p.masked, "."), "-/.") {
		dateTimes = p.scanDayPatterns(numericDayPatterns)
	}
	text := strings.ToLower(p.masked)
	if slices.ContainsFunc(strings.Fields(monthAbbreviations), func(month string) bool { return strings.Contains(text, month) }) {
		dateTimes = append(dateTimes, p.scanDayPatterns(monthNameDayPatterns)...)
	}
	return dateTimes
}

func (p *passage) scanDayPatterns(patterns []*regexp.Regexp) []dateTime {
	var dateTimes []dateTime
	for _, pattern := range patterns {
		if !hasDigit(p.masked) {
			break
		}
		for _, match := range findNumberMatches(pattern, p.masked) {
			if day, isValid := p.parseCalendarDay(match); isValid {
				dateTimes = append(dateTimes, dateTime{span: match.span, day: &day})
				p.maskSpan(match.span)
			}
		}
	}
	return dateTimes
}

func (p *passage) parseCalendarDay(match patternMatch) (day dayReference, isValid bool) {
	day = dayReference{kind: calendarReference, year: match.getNumber("year"), month: match.getNumber("month"), day: match.getNumber("day")}
	monthText := strings.ToLower(match.groups["month"])
	switch {
	case monthText == "":
		day.kind = dayOfMonthReference
		return day, day.day >= 1 && day.day <= 31 &&
			dayOfMonthPrefixes.matchesEnd(p.getTextBefore(match.span)) && !ordinalNouns.matchesStart(p.getTextAfter(match.span))
	case !hasDigit(monthText):
		day.month = strings.Index(monthAbbreviations, monthText[:3])/len("jan ") + 1
	}
	if match.groups["year"] != "" {
		day.year = 2000 + day.year%100
	}
	// Year 0 is a leap year, so February 29 without a year is valid.
	_, month, dayOfMonth := time.Date(day.year, time.Month(day.month), day.day, 0, 0, 0, 0, time.UTC).Date()
	isPartOfIdentifier := p.label.attribute == identifierAttribute && !strings.ContainsAny(p.masked[:match.end], " /\n")
	return day, int(month) == day.month && dayOfMonth == day.day && !isPartOfIdentifier
}

// scanInformalDays finds the days written in words: "the 14th", "Friday", "tomorrow" and "the next morning".
func (p *passage) scanInformalDays() []dateTime {
	dateTimes := p.scanDayPatterns(informalDayPatterns)
	bounds := findRuns(p.masked, unicode.IsLetter, unicode.IsLetter)
	words := make([]string, len(bounds))
	for index, bound := range bounds {
		words[index] = strings.ToLower(p.masked[bound.start:bound.end])
	}
	for index := 0; index < len(words); index++ {
		day, wordCount := parseInformalDay(words[index:])
		if wordCount == 0 {
			continue
		}
		daySpan := span{bounds[index].start, bounds[index+wordCount-1].end}
		if p.isWeekdayInName(daySpan) || codeRemainderPattern.MatchString(p.getTextAfter(daySpan)) {
			continue
		}
		day.isNextWeek = nextWeekPrefixes.matchesEnd(p.getTextBefore(daySpan)) || nextWeekPhrases.matchesStart(p.getTextAfter(daySpan))
		dateTimes = append(dateTimes, dateTime{span: daySpan, day: &day})
		p.maskSpan(daySpan)
		index += wordCount - 1
	}
	return dateTimes
}

// weekdayHomographs are abbreviated weekdays that are also given names or surnames.
var weekdayHomographs = newPhraseSet(`thu, sun, mon`)

// isWeekdayInName reports whether s is a part of a name, as in "Anh Thu Le" or "Borrower: Wei Sun".
func (p *passage) isWeekdayInName(s span) bool {
	if word := p.masked[s.start:s.end]; !weekdayHomographs.matchesAll(word) || !isCapitalized(word) {
		return false
	}
	if after := p.getTextAfter(s); strings.HasPrefix(after, "-") && isNameWord(wordPattern.FindString(after)) && isCapitalized(after[1:]) {
		_, isRange := weekdaysByName[strings.ToLower(wordPattern.FindString(after))]
		return !isRange
	}
	before, after := strings.TrimSpace(getLastLine(p.getTextBefore(s))), getFirstLine(p.getTextAfter(s))
	previousWord, nextWord := getLastWord(before), wordPattern.FindString(after)
	precedesName := strings.HasPrefix(after, " "+nextWord) && isNameWord(nextWord)
	followsName := isNameWord(previousWord) && !strings.ContainsAny(previousWord, ",.:")
	isInCompanyName := slices.ContainsFunc(findOrganizations(p.masked), s.overlaps)
	return isInCompanyName || precedesName && (followsName || signerPrefixes.matchesEndBefore(nameFillers, p.getPrefix(s))) ||
		(precedesName || followsName) && hasSignerLabel(p) && !strings.ContainsRune(getFirstClause(after), maskCharacter)
}

func parseInformalDay(words []string) (day dayReference, wordCount int) {
	if weekday, exists := weekdaysByName[words[0]]; exists {
		return dayReference{kind: weekdayReference, weekday: weekday}, 1
	}
	for _, rule := range relativeDayRules {
		if wordCount := rule.phrases.measurePrefix(words); wordCount > 0 {
			return rule.value, wordCount
		}
	}
	return dayReference{}, 0
}

// resolve returns the midnight of the day that d means in a message sent at sentAt.
// It returns the zero time when d depends on appointmentDay and that is zero.
func (d dayReference) resolve(sentAt, appointmentDay time.Time) time.Time {
	today := time.Date(sentAt.Year(), sentAt.Month(), sentAt.Day(), 0, 0, 0, 0, sentAt.Location())
	switch d.kind {
	case calendarReference:
		return d.resolveCalendarDay(today)
	case dayOfMonthReference:
		day := today
		for day.Day() != d.day {
			day = day.AddDate(0, 0, 1)
		}
		return day
	case messageOffsetReference:
		return today.AddDate(0, 0, d.offset)
	case weekdayReference:
		if d.isNextWeek {
			return today.AddDate(0, 0, daysPerWeek-countDaysBetween(time.Monday, today.Weekday())+countDaysBetween(time.Monday, d.weekday))
		}
		return today.AddDate(0, 0, countDaysBetween(today.Weekday(), d.weekday))
	default:
		if appointmentDay.IsZero() {
			return time.Time{}
		}
		day := appointmentDay.AddDate(0, 0, d.offset)
		for d.skipsWeekend && (day.Weekday() == time.Saturday || day.Weekday() == time.Sunday) {
			day = day.AddDate(0, 0, 1)
		}
		return day
	}
}

// resolveCalendarDay gives a date without a year the first year in which it is at most three months past.
func (d dayReference) resolveCalendarDay(today time.Time) time.Time {
	if d.year != 0 {
		return time.Date(d.year, time.Month(d.month), d.day, 0, 0, 0, 0, today.Location())
	}
	for year := today.Year() - 1; ; year++ {
		if day := time.Date(year, time.Month(d.month), d.day, 0, 0, 0, 0, today.Location()); day.After(today.AddDate(0, -3, 0)) {
			return day
		}
	}
}

func countDaysBetween(from, to time.Weekday) int {
	return (int(to-from) + daysPerWeek) % daysPerWeek
}
