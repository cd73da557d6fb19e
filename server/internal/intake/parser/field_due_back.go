package parser

import (
	"regexp"
	"slices"
	"strings"
	"time"
)

var (
	hoursAfterPattern = regexp.MustCompile(`(?i)\b(?P<count>\d\d?|[a-z]+)\)? ?(?:hours?|hrs?) (?:of|after|from) `)
	// startPhrases fix a period to the start of the appointment. When the signing will end is not known.
	startPhrases   = newPhraseSet(`start, starts, begins, appointment, appt, scheduled, signing time`)
	backReferences = newPhraseSet(`that morning, that same`)
	endPhrases     = newPhraseSet(`end, ends, completion, completing, finishing, leaving`)
)

// findDueBackTime returns the first deadline for the signed documents in the newest message that has one, or the zero time.
func findDueBackTime(passages []*passage, appointment appointment) time.Time {
	for _, p := range passages {
		for index, candidate := range p.dateTimes {
			if candidate.timeOfDay == nil || p.classifyDateTime(index) != deadlineRole {
				continue
			}
			if index > 0 && backReferences.matchesStart(p.getTextAfter(candidate.span)) {
				candidate.day = p.dateTimes[index-1].day
			} else if candidate.day == nil {
				candidate.day = findDeadlineDay(p)
			}
			if deadline := resolveDeadline(candidate, p.message.sentAt, appointment); deadline.After(appointment.getStartTime()) {
				return deadline
			}
		}
		if period := findPeriodAfterStart(p); period > 0 && !appointment.getStartTime().IsZero() {
			return appointment.getStartTime().Add(period)
		}
	}
	return time.Time{}
}

// findDeadlineDay returns the day of a deadline that is written apart from its time, in p or under the label before it.
func findDeadlineDay(p *passage) *dayReference {
	sources := []*passage{p}
	if p.label.attribute == timeAttribute && p.previous != nil {
		sources = append(sources, p.previous)
	}
	for _, source := range sources {
		for index, candidate := range source.dateTimes {
			if candidate.timeOfDay == nil && source.classifyDateTime(index) == deadlineRole {
				return candidate.day
			}
		}
	}
	return nil
}

func resolveDeadline(deadline dateTime, sentAt time.Time, appointment appointment) time.Time {
	day := appointment.day
	if deadline.day != nil {
		if deadline.day.kind == weekdayReference && !deadline.day.isNextWeek && !day.IsZero() {
			sentAt = day
		}
		day = deadline.day.resolve(sentAt, appointment.day)
	}
	if day.IsZero() {
		return time.Time{}
	}
	return deadline.timeOfDay.resolve(day)
}

// findPeriodAfterStart reads a deadline such as "within 3 hours of the appointment", and returns 0 when p has none.
func findPeriodAfterStart(p *passage) time.Duration {
	if p.label.subject != returnSubject && !returnCues.occursIn(p.masked) {
		return 0
	}
	for _, match := range findMatches(hoursAfterPattern, p.text) {
		if origin := getFirstClause(p.getTextAfter(match.span)); startPhrases.occursIn(origin) && !endPhrases.occursIn(origin) {
			hourCount := max(match.getNumber("count"), slices.Index(hourWordList, strings.ToLower(match.groups["count"]))+1)
			return time.Duration(hourCount) * time.Hour
		}
	}
	return 0
}
