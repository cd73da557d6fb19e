package parser

import (
	"slices"
	"strings"
	"time"
)

// dateTime is a day, a time of day, or both, written together.
type dateTime struct {
	span
	day       *dayReference
	timeOfDay *timeReference
	// role is set by splitPassages.
	role role
}

// The roles of a dateTime.
const (
	unrelatedRole   role = "unrelated"
	appointmentRole role = "appointment"
	// supersededRole is a time that the appointment had before a change.
	supersededRole role = "superseded"
	deadlineRole   role = "deadline"
)

var (
	dateTimeConnectors = newPhraseSet(`at, on, the, of, this, next, week, coming, around, about, from, starting, start, time, is, for,
		say, in, morning, afternoon, evening, night, sharp, promptly, approx, approximately, local, by, before, no later than,
		between`)
	rangeConnectors  = newPhraseSet(`to, until, till, through`)
	choiceConnectors = newPhraseSet(`or, and`)

	changePhrases = newPhraseSet(`oops, typo, instead, now, move, moved, moving, push, pushed, pushing, bump, bumped, change, changed, changing,
		switch, switched, reschedule, rescheduled, rescheduling, postponed, new time, new date, new appointment, new signing time,
		new signing date, new appt, updated, update, revised, correction, actually, let's make it, we make it, make that, how about,
		what about`)
	supersededPrefixes = newPhraseSet(`instead of, rather than, not, was, were, originally, previously, formerly, no longer, had,
		can't, can't do, cannot do, can't make, cannot make, no longer do, no longer make, unable to make, not available,
		unavailable, booked up, scratch, forget, disregard, ignore, cancel, replaces, original, old, previous`)
	supersededFillers = newPhraseSet(`at, on, for, the, it, this, scheduled, set, booked, time, date, of, appointment, said, posted,
		offered, offer, fee, a`)
	supersededSuffixes = newPhraseSet(`is off, is out, is cancelled, is canceled, was cancelled, was canceled, no longer,
		is no longer, doesn't work, does not work, won't work, will not work, isn't going to work, is no good, fell through,
		changed to, is too, was a typo, was wrong, was a mistake`)
	movedSuffixes = newPhraseSet(`to _, to the _, for _, until _, now _, now at _, now on _, to this _, to next _`)

	appointmentCues = newPhraseSet(`sign, signing, closing, close, appointment, appt, meet, meeting, scheduled, see you, see them,
		be there, arrive, come, go to, attend, visit, expecting, expect you, you're on, set for, confirmed, confirming, booked,
		can do, can you do, can u do, could do, she do, he do, they do, we do, you do, call it, told him, told her, told them, cover,
		notary, notarize, notarized, you available, you free, refi, refinance, heloc, purchase`)
	returnCues = newPhraseSet(`scan, scans, scanned, scanback, scanbacks, sb, fax, faxed, faxback, faxbacks, back, backs, return,
		returned, ship, shipped, drop, dropped, dropoff, deliver, delivered, upload, uploaded, originals, fedex, ups, overnight,
		overnighted, courier, due, signed docs, signed documents, signed package, executed, completed package, on my desk,
		in our office, in my hands, reach us, reach our office, to us, to me, to our office`)
	unrelatedCues = newPhraseSet(`docs will, documents will, package will, docs to follow, docs coming, docs should, docs ready,
		be ready, are ready, be available, be sent, be emailed, be posted, i'll send, we'll send, will send, will email, i'll email,
		i'll have, we'll have, sending, to you, call, phone, reach the, contact, respond, reply, accept, confirm by, confirm with,
		confirm receipt, let me know, let us know, expire, expires, expiration, lock, fund, funds, funding, disburse, disburses,
		disbursement, record, records, recording, rescission, close of escrow, escrow closes, closes, issued, printed, created,
		dated, generated, ordered, placed, posted, received, sent, form revised, rev, born, dob, paid, payment, invoice, invoices,
		open, hours, out of the office, out of office, read, spoke, talked, leave, leaves, leaving, flies, flight, surgery, off work,
		works until, another signing, another appointment, another closing, a conflict, doctor's appointment, dr appt, dentist, busy,
		happy, gets off, get off, stuck, was out`)
	deadlinePrefixes = newPhraseSet(`by, before, than, nlt, until, till, due, deadline, cutoff`)
	deadlineSuffixes = newPhraseSet(`at the latest, latest, deadline, cutoff`)
	openEndPrefixes  = newPhraseSet(`after, between, anytime, any time`)
)

// mergeDateTimes sorts the days and times of a passage, and joins those that are written together.
func (p *passage) mergeDateTimes(parts []dateTime) []dateTime {
	slices.SortFunc(parts, func(a, b dateTime) int { return a.start - b.start })
	var dateTimes []dateTime
	for _, part := range parts {
		if len(dateTimes) == 0 || !p.extendDateTime(&dateTimes[len(dateTimes)-1], part) {
			dateTimes = append(dateTimes, part)
		}
	}
	return dateTimes
}

// extendDateTime adds next to current, and reports whether it belongs there.
func (p *passage) extendDateTime(current *dateTime, next dateTime) bool {
	gapText := p.masked[min(current.end, next.start):next.start]
	gap := splitWords(gapText)
	switch {
	case strings.Contains(gapText, "\n") && current.timeOfDay != nil && len(gap) == 0 && !strings.Contains(gapText, "-") &&
		(current.day != nil || next.timeOfDay != nil):
		return false
	case next.timeOfDay != nil && current.timeOfDay != nil && len(gap) > 0 && choiceConnectors.coversWords(gap):
		current.timeOfDay = nil
	case next.timeOfDay != nil && current.timeOfDay != nil:
		// The end of a range adds nothing, and neither does the same time in a second zone.
		if len(gap) > 0 && (!rangeConnectors.coversWords(gap) || changePhrases.occursIn(p.getPrefix(current.span))) {
			return false
		}
	case !dateTimeConnectors.coversWords(gap):
		return false
	case next.timeOfDay != nil:
		current.timeOfDay = next.timeOfDay
	case current.day != nil && current.day.kind == next.day.kind:
		return false
	case current.day == nil || next.day.kind > current.day.kind:
		current.day = next.day
	}
	current.end = next.end
	return true
}

// classifyDateTime returns what the dateTime at index is the time of.
func (p *passage) classifyDateTime(index int) role {
	current := p.dateTimes[index]
	before := p.getTextBefore(current.span)
	clause := getLastStatement(before)
	isDeadline := deadlinePrefixes.matchesEndBefore(dateTimeConnectors, p.getPrefix(current.span)) ||
		deadlinePrefixes.occursIn(p.text[current.start:current.end]) || deadlineSuffixes.matchesStart(p.getTextAfter(current.span))
	isReturn := p.label.subject == returnSubject || p.label.subject == noSubject && p.section == returnSubject
	switch {
	case p.isSuperseded(current.span) || withdrawals.occursIn(clause):
		return supersededRole
	case unrelatedCues.occursAfter(appointmentCues, clause) && unrelatedCues.occursAfter(returnCues, clause) &&
		unrelatedCues.occursAfter(changePhrases, clause):
		return unrelatedRole
	case isReturn && !unrelatedCues.occursIn(p.label.text):
		return deadlineRole
	case returnCues.occursAfter(appointmentCues, clause) && !negatedReturns.occursIn(clause),
		isDeadline && (returnCues.occursIn(p.masked) || handoverPhrases.occursIn(clause)):
		if incomingDocumentPhrases.occursIn(p.masked) || billingWords.occursIn(before) || !isDeadline && current.timeOfDay != nil {
			return unrelatedRole
		}
		return deadlineRole
	case isDeadline || p.hasUnrelatedTimeLabel() || absencePhrases.occursIn(getFirstClause(p.getTextAfter(current.span))):
		return unrelatedRole
	default:
		return appointmentRole
	}
}

var (
	negatedReturns = newPhraseSet(`no scans, no scanbacks, no scan backs, no faxbacks, no fax backs, no sb, with scans,
		with scanbacks, with sb, incl scans, plus scans`)
	incomingDocumentPhrases = newPhraseSet(`to you, will be uploaded, will upload, i'll upload, we'll upload, to the signer,
		to the borrower, get back to`)
	billingWords    = newPhraseSet(`payment, invoice`)
	handoverPhrases = newPhraseSet(`i need, we need, i'll need, we'll need, have to have, must have, in hand,
		bring everything, bring the, bring them, bring it, get them, get it, have them, have it, send me, send us, email me, email us`)
	withdrawals    = newPhraseSet(`never mind, nevermind, disregard`)
	originPrefixes = newPhraseSet(`from`)
)

func (p *passage) hasUnrelatedTimeLabel() bool {
	switch p.label.subject {
	case signingSubject, signerSubject, clientSubject, notarySubject:
		return false
	case noSubject:
		return unrelatedCues.occursIn(p.label.text)
	default:
		return p.label.attribute == timeAttribute || len(p.dateTimes) == 1 && p.fillsLine(p.dateTimes[0].span) && p.dateTimes[0].start == 0
	}
}

// isSuperseded reports whether the words around s say that its value no longer applies.
func (p *passage) isSuperseded(s span) bool {
	before, after := p.getPrefix(s), p.getTextAfter(s)
	before = before[strings.LastIndexAny(before, ",;")+1:]
	isMoved := originPrefixes.matchesEndBefore(supersededFillers, before) || movedSuffixes.occursIn(getFirstClause(after))
	return supersededPrefixes.matchesEndBefore(supersededFillers, before) || supersededSuffixes.matchesStart(getFirstClause(after)) ||
		isMoved && changePhrases.occursIn(p.getPrefix(s)+after)
}

func (d dateTime) isPast(referenceTime time.Time) bool {
	return d.day != nil && d.day.kind == calendarReference && !d.resolvePast(referenceTime).After(referenceTime)
}

// resolvePast returns the instant of a dateTime that has a day and is not after referenceTime, such as a timestamp.
func (d dateTime) resolvePast(referenceTime time.Time) time.Time {
	day := d.day.resolve(referenceTime, referenceTime)
	if d.day.kind == weekdayReference && day.After(referenceTime) {
		day = day.AddDate(0, 0, -daysPerWeek)
	}
	if d.timeOfDay == nil {
		return day
	}
	return d.timeOfDay.resolve(day)
}
