package parser

import (
	"cmp"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"inkroute.app/server/internal/intake/ranking"
)

var (
	hoursAfterPattern = regexp.MustCompile(`(?i)\b(?P<count>\d\d?|[a-z]+)\)? ?(?:hours?|hrs?) (?:of|after|from) `)
	// startPhrases fix a period to the start of the appointment. When the signing will end is not known.
	startPhrases = newPhraseSet(`start, starts, begins, appointment, appt, scheduled, signing time`)
	endPhrases   = newPhraseSet(`end, ends, completion, completing, finishing, leaving`)
)

// deadline is one reading of a mention of a time: on its own day, on a day written near it, or on that of the appointment.
type deadline struct {
	instant  time.Time
	features featureList
}

// findDueBackTime returns the first deadline for the signed documents, or the zero time. day and startTime can be zero.
func (c *confirmation) findDueBackTime(day, startTime time.Time) time.Time {
	listed := c.listDeadlineMentions(day, startTime)
	mentions, deadlines := listed.mentions, listed.values
	candidates := newCandidateList[time.Time]()
	for index, m := range mentions {
		instant, features := deadlines[index].instant, append(describeMention(m, mentions), deadlines[index].features...)
		features.addIf(returnCues.occursInWords(m.passage.words), "return cue")
		features.addIf(deadlinePrefixes.occursIn(m.getText()), "inner prefix")
		features.addIf(startTime.IsZero(), "no start time")
		features.addIf(slices.ContainsFunc(mentions, func(other mention) bool {
			return other.role == deadlineRole && other.key < m.key && !other.overlapsMention(m)
		}), "after another deadline")
		if !day.IsZero() {
			features.add("days after appointment", describeDayCount(day.AddDate(0, 0, 1), instant))
		}
		candidates.add(instant, m.key, features)
	}
	return candidates.chooseValue(c.ranker, ranking.DueBack)
}

func (c *confirmation) listDeadlineMentions(day, startTime time.Time) mentionList[deadline] {
	var listed mentionList[deadline]
	for _, p := range c.passages {
		for index, found := range p.dateTimes {
			for _, reading := range listDeadlines(p, index, day) {
				if reading.instant.After(cmp.Or(startTime, day, p.message.sentAt)) {
					listed.add(mention{found.span, p, ToInstantKey(reading.instant), found.role}, reading)
				}
			}
		}
		if periodSpan, period := findPeriodAfterStart(p); period > 0 && !startTime.IsZero() {
			instant := startTime.Add(period)
			listed.add(mention{periodSpan, p, ToInstantKey(instant), deadlineRole}, deadline{instant, featureList{"period"}})
		}
	}
	return listed
}

// listDeadlines returns the instants that the dateTime at index can mean.
func listDeadlines(p *passage, index int, appointmentDay time.Time) []deadline {
	found := p.dateTimes[index]
	if found.timeOfDay == nil {
		return nil
	}
	var deadlines []deadline
	addDay := func(reference dayReference, features ...string) {
		origin := p.message.sentAt
		if reference.kind == weekdayReference && !reference.isNextWeek && !appointmentDay.IsZero() {
			origin = appointmentDay
		}
		if day := reference.resolve(origin, appointmentDay); !day.IsZero() {
			deadlines = append(deadlines, deadline{found.timeOfDay.resolve(day), features})
		}
	}
	if found.day != nil {
		addDay(*found.day, "own day")
		return deadlines
	}
	addNeighbors := func(position string, neighbors []dateTime) {
		for _, neighbor := range neighbors {
			if neighbor.day != nil && neighbor.timeOfDay == nil {
				addDay(*neighbor.day, "day="+position, "day="+position+", "+string(neighbor.role))
			}
		}
	}
	addNeighbors("before", takeLast(p.dateTimes[:index], 1))
	addNeighbors("after", takeFirst(p.dateTimes[index+1:], 1))
	if p.previous != nil {
		addNeighbors("above", takeLast(p.previous.dateTimes, 1))
	}
	addDay(dayReference{kind: appointmentOffsetReference}, "day=appointment", "other days="+strconv.Itoa(len(deadlines)))
	return deadlines
}

// findPeriodAfterStart reads a deadline such as "within 3 hours of the appointment", and returns 0 when p has none.
func findPeriodAfterStart(p *passage) (span, time.Duration) {
	if p.label.subject != returnSubject && !returnCues.occursInWords(p.words) {
		return span{}, 0
	}
	for _, match := range findMatches(hoursAfterPattern, p.text) {
		if origin := getFirstClause(p.getTextAfter(match.span)); startPhrases.occursIn(origin) && !endPhrases.occursIn(origin) {
			hourCount := max(match.getNumber("count"), slices.Index(hourWordList, strings.ToLower(match.groups["count"]))+1)
			return match.span, time.Duration(hourCount) * time.Hour
		}
	}
	return span{}, 0
}
