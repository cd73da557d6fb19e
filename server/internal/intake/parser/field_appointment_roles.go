package parser

import "slices"

// The kinds of evidence for appointmentRole.
const (
	statusBarRole    role = "status bar"
	pastRole         role = "past"
	subjectLineRole  role = "subject line"
	changedRole      role = "changed"
	closingLabelRole role = "closing label"
	signingLabelRole role = "signing label"
	timeLabelRole    role = "time label"
	cuedRole         role = "cued"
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

// refineAppointmentRole divides appointmentRole by the kind of its evidence.
func refineAppointmentRole(p *passage, found dateTime) role {
	switch {
	case found.role != appointmentRole:
		return found.role
	case p.previous == nil && found.start == 0 && found.day == nil && p.label.text == "" && found.end <= len("12:00") && !isSentenceLike(p.text):
		return statusBarRole
	case found.isPast(p.message.sentAt):
		return pastRole
	case p.isSubjectLine:
		return subjectLineRole
	case p.announcesChange(found):
		return changedRole
	// "Closing date" can be the day of the transaction.
	case p.getSubject() == signingSubject && closingLabels.occursIn(p.label.text):
		return closingLabelRole
	case p.getSubject() == signingSubject:
		return signingLabelRole
	case p.label.attribute == timeAttribute:
		return timeLabelRole
	case appointmentCues.occursIn(getLastStatement(p.getPrefix(found.span))):
		return cuedRole
	default:
		return appointmentRole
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
