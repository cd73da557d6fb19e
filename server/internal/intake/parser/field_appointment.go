package parser

import (
	"cmp"
	"math"
	"slices"
	"strconv"
	"strings"
	"time"

	"inkroute.app/server/internal/intake/ranking"
)

// resolvedDateTime is a dateTime with the day or the instant that it means.
type resolvedDateTime struct {
	dateTime
	instant time.Time
}

// findAppointmentDay returns the midnight that starts the day of the appointment, or the zero time.
func (c *confirmation) findAppointmentDay() time.Time {
	listed := c.listDayMentions()
	candidates := newCandidateList[time.Time]()
	for index, m := range listed.mentions {
		day := listed.values[index].instant
		features := c.describeDateTime(m, listed.values[index].dateTime, listed.mentions)
		features.add("days ahead", describeDayCount(m.passage.message.sentAt, day))
		features.add("days after import", describeDayCount(c.referenceTime, day))
		features.addIf(!slices.ContainsFunc(listed.values, func(other resolvedDateTime) bool {
			return other.instant.Before(day) && other.instant.AddDate(0, 0, 1).After(c.referenceTime)
		}), "earliest upcoming")
		candidates.add(day, m.key, features)
	}
	return candidates.chooseValue(c.ranker, ranking.AppointmentDay)
}

func (c *confirmation) listDayMentions() mentionList[resolvedDateTime] {
	var listed mentionList[resolvedDateTime]
	for _, p := range c.passages {
		for _, found := range p.dateTimes {
			if found.day == nil || listed.isFull() {
				continue
			}
			if day := c.resolveAppointmentDay(*found.day, p.message); !day.IsZero() {
				listed.add(mention{found.span, p, day.Format(time.DateOnly), refineAppointmentRole(p, found)}, resolvedDateTime{found, day})
			}
		}
	}
	return listed
}

// resolveAppointmentDay takes a weekday in m to mean the date on that weekday that m or an older message proposes.
func (c *confirmation) resolveAppointmentDay(reference dayReference, m *message) time.Time {
	day := reference.resolve(m.sentAt, time.Time{})
	if reference.kind != weekdayReference || reference.isNextWeek {
		return day
	}
	for _, p := range c.passages {
		for _, other := range p.dateTimes {
			if p.message.age < m.age || other.role != appointmentRole || other.timeOfDay == nil && p.label.text == "" ||
				other.day == nil || other.day.kind < dayOfMonthReference {
				continue
			}
			if proposed := other.day.resolve(p.message.sentAt, time.Time{}); proposed.Weekday() == day.Weekday() && !proposed.Before(day) {
				return proposed
			}
		}
	}
	return day
}

// findStartTime returns the time of the appointment on day, or the zero time.
func (c *confirmation) findStartTime(day time.Time) time.Time {
	if day.IsZero() {
		return time.Time{}
	}
	listed := c.listTimeMentions(day)
	candidates := newCandidateList[time.Time]()
	for index, m := range listed.mentions {
		found := listed.values[index]
		features := c.describeDateTime(m, found.dateTime, listed.mentions)
		if found.day != nil {
			features.add("on the day", strconv.FormatBool(c.resolveAppointmentDay(*found.day, m.passage.message).Equal(day)))
		}
		features.add("hour", strconv.Itoa(found.instant.Hour()))
		features.addIf(!found.timeOfDay.hasMeridiem, "hour without meridiem="+strconv.Itoa(found.instant.Hour()))
		features.addIf(found.instant.Minute()%15 != 0, "not a quarter hour")
		features.addIf(found.instant.Before(m.passage.message.sentAt), "before its message")
		features.addIf(found.timeOfDay.zone != nil, "has zone")
		features.addIf(openEndPrefixes.matchesEnd(m.passage.getTextBefore(m.span)), "open ended")
		candidates.add(found.instant, m.key, features)
		isTied := m.role == appointmentRole && found.day != nil && m.passage.fillsLine(m.span) && slices.ContainsFunc(listed.mentions, m.isTiedWith)
		candidates.withholdLastIf(m.role == statusBarRole || isTied)
	}
	return candidates.chooseValue(c.ranker, ranking.AppointmentTime)
}

func (c *confirmation) listTimeMentions(day time.Time) mentionList[resolvedDateTime] {
	var listed mentionList[resolvedDateTime]
	for _, m := range c.messages {
		statedZone := findStatedZone(m)
		for _, p := range m.passages {
			if listed.isFull() {
				return listed
			}
			for _, found := range slices.Concat(p.dateTimes, p.listBareTimes()) {
				if found.timeOfDay == nil {
					continue
				}
				timeOfDay := *found.timeOfDay
				timeOfDay.zone = cmp.Or(timeOfDay.zone, statedZone)
				// "9:30" written at 8 PM about the same day is in the evening.
				if !timeOfDay.hasMeridiem && timeOfDay.hour < 10 && m.sentAt.Hour() >= 12 && m.sentAt.YearDay() == day.YearDay() {
					timeOfDay.hour += 12
				}
				instant := timeOfDay.resolve(day)
				listed.add(mention{found.span, p, ToInstantKey(instant), refineAppointmentRole(p, found)}, resolvedDateTime{found, instant})
			}
		}
	}
	return listed
}

// describeDateTime returns the features that the day and the time of the appointment share.
func (c *confirmation) describeDateTime(m mention, found dateTime, mentions []mention) featureList {
	p := m.passage
	features := describeMention(m, mentions)
	features.addIf(found.day != nil && found.timeOfDay != nil, "day and time")
	features.addIf(len(p.addresses) > 0, "beside an address")
	features.addIf(p.isSubjectLine && replyPrefixes.matchesStart(p.text), "in reply subject")
	features.addIf(strings.HasSuffix(p.text, "?"), "in question")
	features.addIf(p.message.age == 0 && p.message.isFromOwner && strings.HasSuffix(p.text, "?"), "unanswered proposal")
	features.addIf(p.message.hasUnsetTime, "message has unset time")
	for _, newer := range c.messages[:p.message.age] {
		features.addIf(newer.hasUnsetTime, "newer message has unset time")
		features.addIf(newer.keepsTime, "newer message keeps time")
	}
	return features
}

// describeDayCount groups the number of days from the day of origin to day.
func describeDayCount(origin, day time.Time) string {
	switch dayCount := int(math.Ceil(day.Sub(origin).Hours() / 24)); {
	case dayCount < 0:
		return "past"
	case dayCount <= 3:
		return strconv.Itoa(dayCount)
	case dayCount <= 2*daysPerWeek:
		return "two weeks"
	default:
		return "later"
	}
}

var replyPrefixes = newPhraseSet(`re, fw, fwd`)

func findStatedZone(m *message) *time.Location {
	for _, p := range m.passages {
		if p.label.attribute == timeAttribute && applyFirstRule(zoneRules, p.label.text) != nil {
			return applyFirstRule(zoneRules, p.label.text)
		}
		if zoneNotices.occursInWords(p.words) {
			return applyFirstRule(zoneRules, p.masked)
		}
	}
	return nil
}
