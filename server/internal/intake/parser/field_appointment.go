package parser

import (
	"slices"
	"strings"
	"time"
)

// appointment has a zero day or a nil timeOfDay while that part is not set.
type appointment struct {
	day       time.Time
	timeOfDay *timeReference
}

// The scores of an appointment candidate. A day with its time scores more than either alone.
const (
	pastDateTimeScore     = 1
	uncuedDateTimeScore   = 2
	subjectLineScore      = 3
	completeDateTimeScore = 5
	cuedDateTimeScore     = 6
	genericTimeLabelScore = 8
	// closingTimeLabelScore is lower than signingTimeLabelScore because "Closing date" can be the day of the transaction.
	closingTimeLabelScore = 10
	signingTimeLabelScore = 12
	changedDateTimeScore  = 14
)

var (
	sameTimePhrases = newPhraseSet(`same time, time is the same, time stays, time unchanged, same place and time, everything else,
		nothing else, all else`)
	unsetTimePhrases = newPhraseSet(`tbd, tba, to be determined, to be confirmed, to be scheduled, to be set, on hold, postponed,
		new time soon, new date yet, new time yet, further notice, will reschedule, need to reschedule, be rescheduled,
		has been cancelled, has been canceled, is cancelled, is canceled, is off`)
	acceptancePrefixes = newPhraseSet(`ok, okay, fine, sure, let's do, let's say, let's go with`)
	acceptanceSuffixes = newPhraseSet(`works, is fine, is good, is ok, is okay, is great, is perfect, it is, is confirmed, will work,
		would work, is better`)
	closingLabels = newPhraseSet(`closing, settlement`)
	zoneNotices   = newPhraseSet(`all times, times are, times shown, time zone, timezone`)
)

// getStartTime returns the zero time unless both the day and the time are set.
func (a appointment) getStartTime() time.Time {
	if a.day.IsZero() || a.timeOfDay == nil {
		return time.Time{}
	}
	return a.timeOfDay.resolve(a.day)
}

// findAppointment applies the messages from the oldest to the newest, so that a reply can change the day, the time or both.
func findAppointment(messages []*message) appointment {
	var result appointment
	for _, message := range slices.Backward(messages) {
		result = result.applyMessage(message)
	}
	return result
}

func (a appointment) applyMessage(m *message) appointment {
	isScheduled := !a.day.IsZero()
	day, timeOfDay := pickAppointmentDateTimes(m, isScheduled)
	body := strings.Join(m.lines, "\n")
	if timeOfDay.score == 0 && isScheduled {
		if day.score < changedDateTimeScore && unsetTimePhrases.occursIn(body) {
			return appointment{}
		}
		if day.score < cuedDateTimeScore && !sameTimePhrases.occursIn(body) {
			return a
		}
	}
	result := a
	if day.score > 0 {
		reference := day.value.day
		repeatsWeekday := isScheduled && reference.kind == weekdayReference && !reference.isNextWeek && reference.weekday == a.day.Weekday()
		if !repeatsWeekday {
			result.day = reference.resolve(m.sentAt, a.day)
		}
	}
	if timeOfDay.score > 0 {
		result.timeOfDay = timeOfDay.value.timeOfDay
		if result.timeOfDay.zone == nil {
			result.timeOfDay.zone = findStatedZone(m)
		}
	} else if isScheduled && !result.day.Equal(a.day) && !sameTimePhrases.occursIn(body) {
		result.timeOfDay = nil
	}
	return result
}

// pickAppointmentDateTimes returns the best dateTime with a day and the best with a time. isScheduled is true in a reply.
func pickAppointmentDateTimes(m *message, isScheduled bool) (day, timeOfDay bestCandidate[dateTime]) {
	changeCount, disputedScore := 0, 0
	hasUpcomingTime := slices.ContainsFunc(m.passages, (*passage).hasUpcomingTime)
	for _, p := range m.passages {
		isUnansweredProposal := m.age == 0 && m.isFromOwner && strings.HasSuffix(p.text, "?")
		if isScheduled && (p.isSubjectLine && isReplySubject(p.text) || isUnansweredProposal) || p.isInSignature && p.label.text == "" {
			continue
		}
		for index, candidate := range p.dateTimes {
			if p.classifyDateTime(index) != appointmentRole {
				continue
			}
			if openEndPrefixes.matchesEnd(p.getTextBefore(candidate.span)) {
				candidate.timeOfDay = nil
			}
			score := scoreAppointmentDateTime(p, candidate, hasUpcomingTime)
			if score >= changedDateTimeScore {
				changeCount++
				score += 2 * changeCount
			}
			if candidate.day != nil {
				day.consider(candidate, score)
			}
			if candidate.timeOfDay != nil {
				isTiedInProse := score > 0 && score == timeOfDay.score && score < genericTimeLabelScore
				if isTiedInProse && !candidate.timeOfDay.resolve(m.sentAt).Equal(timeOfDay.value.timeOfDay.resolve(m.sentAt)) {
					disputedScore = score
				}
				timeOfDay.consider(candidate, score)
			}
		}
	}
	if timeOfDay.score == disputedScore {
		timeOfDay = bestCandidate[dateTime]{}
	}
	if day.score > 0 && day.score < changedDateTimeScore {
		isOnAnotherDay := timeOfDay.value.day != nil && !timeOfDay.value.day.resolve(m.sentAt, time.Time{}).Equal(day.value.day.resolve(m.sentAt, time.Time{}))
		if isOnAnotherDay || timeOfDay.score < subjectLineScore && unsetTimePhrases.occursIn(strings.Join(m.lines, "\n")) {
			timeOfDay = bestCandidate[dateTime]{}
		}
	}
	return day, timeOfDay
}

var replyPrefixes = newPhraseSet(`re, fw, fwd`)

func isReplySubject(subjectLine string) bool {
	return replyPrefixes.matchesStart(subjectLine)
}

// hasUpcomingTime reports whether p has a day with a time that is later than its message.
func (p *passage) hasUpcomingTime() bool {
	return slices.ContainsFunc(p.dateTimes, func(d dateTime) bool { return d.day != nil && d.timeOfDay != nil && !d.isPast(p.message.sentAt) })
}

func scoreAppointmentDateTime(p *passage, candidate dateTime, hasUpcomingTime bool) int {
	completeness := countTrue(candidate.day != nil && candidate.timeOfDay != nil)
	prefix := p.getPrefix(candidate.span)
	isStatusBar := p.previous == nil && candidate.start == 0 && candidate.day == nil && p.label.text == "" &&
		candidate.end <= len("12:00") && !isSentenceLike(p.text)
	isPast := candidate.isPast(p.message.sentAt)
	isLetterDate := isPast && p.label.text == "" && candidate.timeOfDay == nil && p.fillsLine(candidate.span)
	switch {
	case isStatusBar || isLetterDate:
		return 0
	case p.isSubjectLine:
		return subjectLineScore + completeness
	case p.announcesChange(candidate) && (!isPast || completeness == 0):
		return changedDateTimeScore + completeness
	case p.getSubject() == signingSubject && closingLabels.occursIn(p.label.text):
		return closingTimeLabelScore + completeness
	case p.getSubject() == signingSubject:
		return signingTimeLabelScore + completeness
	case isPast && p.label.text == "" && hasUpcomingTime:
		return 0
	case isPast && !appointmentCues.occursIn(getLastLine(prefix)):
		return pastDateTimeScore + 3*countTrue(p.label.attribute == timeAttribute)
	case p.label.attribute == timeAttribute && isCommonWord(p.label.text):
		return genericTimeLabelScore + completeness
	case appointmentCues.occursIn(getLastStatement(prefix)) || p.label.attribute == timeAttribute:
		return cuedDateTimeScore + completeness
	case completeness > 0:
		return completeDateTimeScore
	default:
		return uncuedDateTimeScore + 2*countTrue(len(p.addresses) > 0)
	}
}

func (p *passage) announcesChange(candidate dateTime) bool {
	after := getFirstClause(p.getTextAfter(candidate.span))
	return changePhrases.occursIn(getLastLine(p.getPrefix(candidate.span))+after) ||
		p.isAccepted(candidate.span) ||
		slices.ContainsFunc(p.dateTimes, func(other dateTime) bool { return p.isSuperseded(other.span) })
}

// isAccepted reports whether the words around s agree to its value.
func (p *passage) isAccepted(s span) bool {
	return acceptancePrefixes.matchesEnd(p.getTextBefore(s)) || acceptanceSuffixes.matchesStart(getFirstClause(p.getTextAfter(s)))
}

func findStatedZone(m *message) *time.Location {
	for _, p := range m.passages {
		if p.label.attribute == timeAttribute && applyFirstRule(zoneRules, p.label.text) != nil {
			return applyFirstRule(zoneRules, p.label.text)
		}
		if zoneNotices.occursIn(p.label.text + " " + p.masked) {
			return applyFirstRule(zoneRules, p.masked)
		}
	}
	return nil
}
