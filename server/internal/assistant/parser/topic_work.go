package parser

import (
	"slices"
	"strings"

	"inkroute.app/server/internal/assistant/query"
)

func (s *sentence) mentionsSigning() bool {
	return s.has(signing, appointment, schedule, done, signer, busiest, fileNumber, tracking, dueBack) ||
		s.filters.Has(query.DocType, query.OrderStatus)
}

// countsSignings matches "how many signings" and "which closings", unless the rest is about money.
func (s *sentence) countsSignings() bool {
	countsByPayment := s.has(howMany) && (s.hasSequence(paid, signing) || s.hasSequence(owed, signing))
	return (s.hasSequence(howMany, signing, appointment) || s.hasSequence(which, signing, appointment) || countsByPayment) &&
		!s.has(invoice, earn, money, payment)
}

func (s *sentence) countsUnpaidSignings() bool {
	return s.countsSignings() && s.asksForUnpaid()
}

// asksForSigningFee matches questions about the fee of one signing or of a typical one.
func (s *sentence) asksForSigningFee() bool {
	if s.has(payment, receive) || s.filters.Has(query.Method, query.FeeKind) {
		return false
	}
	namesOne := s.filters.IdentifiesRecord() || s.hasSequence(last, signing) || s.hasSequence(first, signing)
	ranksFees := s.has(highest, lowest, worst) && (s.has(fee) || s.hasSequence(pay, highest, lowest, worst, signing))
	ranksSignings := s.hasSequence(signing, pay, paid) && s.hasSuperlative() && !s.has(kind)
	return (s.has(fee, pay, paid, earn, howMuch) && (namesOne || s.asksForAverage())) || ranksFees || ranksSignings
}

// asksForAverage also matches "per signing".
func (s *sentence) asksForAverage() bool {
	return s.has(average) || (s.hasSequence(each, signing, appointment, trip) && !s.has(kind) && !s.hasWord("by"))
}

func (s *sentence) asksForDueBack() bool {
	return s.has(dueBack) || (s.has(documents) && (s.has(due, overdue, need, permission, remaining) || s.hasWord("back")))
}

func (s *sentence) asksForDocumentsToReturn() bool {
	return s.asksForDueBack() && !s.filters.IdentifiesRecord() && !s.has(signing, appointment)
}

func (s *sentence) asksForMiles() bool {
	asksForDestination := s.has(where) && s.isUpcoming()
	return (s.has(miles, trip) || s.isAmountInMiles || s.hasWord("farthest", "furthest")) && !asksForDestination
}

func (s *sentence) asksForJournal() bool {
	asksForDocumentTitle := s.has(documents) && s.filters.Has(query.Signer) && s.hasWord("sign", "signed") && !s.has(kind, dueBack, due)
	return s.has(journal, identification, idDigits) || asksForDocumentTitle ||
		s.filters.Has(query.EntryNumber, query.ActType, query.IDType, query.DocTitle)
}

func (s *sentence) asksForSchedule() bool {
	switch {
	case s.filters.IdentifiesRecord(), s.filters.Has(query.OrderStatus), s.has(receive, payment, paid), !s.isUpcoming():
		return false
	case s.has(earn):
		return s.has(future, schedule) || s.pastPeriod.From.After(s.today)
	default:
		return s.mentionsSigning() || (s.has(company, fee) && (s.periodCount > 0 || s.has(next)))
	}
}

// isUpcoming reports whether the tense and the period point to signings that are still to come.
func (s *sentence) isUpcoming() bool {
	asksForMore := s.has(howMany) && s.hasWord("more") && s.amount.IsZero()
	isPresentTense := s.hasWord("have", "got", "am", "look", "looking")
	suggestsPresent := s.hasWord("anything", "any") || s.has(appointment)
	switch {
	case s.isPastTense(), s.futurePeriod.EndsBefore(s.today), s.secondFuturePeriod.EndsBefore(s.today):
		return false
	case s.has(schedule, next, future, remaining), asksForMore, s.filters.Has(query.ClockTime), s.hasSequence(first, appointment) && !s.hasWord("ever"):
		return true
	case s.has(average), s.averageUnit != "", s.isPerfectTense():
		return false
	case s.periodCount == 0:
		return (isPresentTense || suggestsPresent || s.has(when, where) || s.hasWord("this")) && !s.hasSuperlative() && !s.has(first, last, howMuch)
	case isPresentTense, !s.pastPeriod.From.Before(s.today):
		return true
	}
	isNearerAhead := s.futurePeriod.From.Sub(s.today) <= s.today.Sub(s.pastPeriod.To)
	if s.futurePeriod.From.Equal(s.futurePeriod.To) {
		return isNearerAhead || s.futurePeriod.From.Before(s.today.AddDate(0, 0, 7))
	}
	return suggestsPresent && (isNearerAhead || s.pastPeriod.Contains(s.today))
}

func (s *sentence) isPastTense() bool {
	return s.has(done) || s.hasWord("did", "was", "were", "had", "made", "earned")
}

// isPerfectTense matches "how many have I logged?" and its equivalents "so far" and "how many am I at?".
func (s *sentence) isPerfectTense() bool {
	hasParticiple := slices.ContainsFunc(s.tokens, func(item token) bool { return strings.HasSuffix(item.word, "ed") })
	return s.hasWord("far", "gotten", "been", "ever", "given", "sent", "gave", "taken") ||
		(s.has(howMany) && (hasParticiple || (s.hasWord("am") && s.hasWord("at", "up"))))
}
