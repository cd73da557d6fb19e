package parser

import (
	"regexp"
	"slices"

	"inkroute.app/server/internal/assistant/query"
)

var balanceTopics = []query.Topic{query.Owed, query.Overdue, query.Due, query.Invoices}

var (
	paidUpPattern         = regexp.MustCompile(` (?:(?:paid|caught|settled) up|all paid|squared?|up to date) `)
	paymentToOwnerPattern = regexp.MustCompile(` (?:to|pay|paid) me `)
)

// topicsByConcept lists the topics that account for a concept. Under any other topic, the answer would ignore it.
var topicsByConcept = map[concept][]query.Topic{
	owed:       append([]query.Topic{query.Signings, query.Documents, query.DaysToPay}, balanceTopics...),
	overdue:    {query.Overdue, query.Invoices},
	billed:     {query.Invoices, query.Uninvoiced, query.Owed, query.DaysToPay, query.Companies},
	uninvoiced: {query.Uninvoiced, query.Invoices},
	need:       append([]query.Topic{query.Uninvoiced, query.Documents, query.Schedule, query.Companies}, balanceTopics...),
	earn:       {query.Income, query.Profit, query.Signings, query.Schedule, query.Uninvoiced, query.NotarialFees},
	profit:     {query.Profit},
	receive:    append([]query.Topic{query.Payments, query.DaysToPay, query.Signings, query.NotarialFees}, balanceTopics...),
	spend:      {query.Expenses, query.Profit},
	miles:      {query.Miles, query.Deduction, query.Schedule},
	journal:    {query.Journal, query.NotarialFees},
	dueBack:    {query.Documents, query.Signings, query.Schedule},
	future:     {query.Schedule, query.Due, query.Documents, query.Owed, query.Deduction},
	remaining:  append([]query.Topic{query.Schedule, query.Uninvoiced, query.Documents, query.Signings}, balanceTopics...),
	longest:    append([]query.Topic{query.Miles, query.DaysToPay}, balanceTopics...),
	shortest:   {query.Miles, query.DaysToPay},
	deduction:  {query.Deduction},
	offTopic:   {},
	fast:       {query.DaysToPay},
	howLong:    append([]query.Topic{query.DaysToPay, query.Signings, query.Schedule, query.Payments, query.Documents}, balanceTopics...),
}

// topicsByCountedNoun lists the topics whose answers state a count of each noun.
var topicsByCountedNoun = map[concept][]query.Topic{
	signing:     {query.Signings, query.Schedule, query.Uninvoiced, query.Income, query.Documents},
	appointment: {query.Signings, query.Schedule, query.Uninvoiced, query.Income, query.Documents},
	invoice:     append([]query.Topic{query.Uninvoiced, query.DaysToPay}, balanceTopics...),
	payment:     {query.Payments, query.Owed, query.Overdue, query.Due},
	trip:        {query.Miles, query.Deduction},
	journal:     {query.Journal},
}

// isExpressedBy reports whether result accounts for every condition in the sentence.
func (s *sentence) isExpressedBy(result query.Query) bool {
	switch {
	case len(s.unsupportedWords) > 0, len(s.ambiguousNames) > 0, s.periodCount > 1 && !s.isComparison:
		return false
	case s.has(comparison) && len(result.Filters[result.GroupBy]) < 2:
		return false
	case s.has(companySuffix) && !result.Filters.Has(query.Company, query.Vendor, query.DocType) && !result.Exclusions.Has(query.Company):
		return false
	case s.has(slow) && result.GroupBy == "" && !slices.Contains(currentStateTopics, result.Topic):
		return false
	case s.isAmountInMiles && result.Topic != query.Miles, !s.amount.IsZero() && result.GroupBy != "":
		return false
	default:
		return result.IsValid() && s.fitsTopic(result) && s.fitsCountedNoun(result) && s.fitsCurrentBalance(result) &&
			s.usesNegation(result) && s.usesTimeWords(result)
	}
}

// asksForFieldOfNumberedRecord matches "who is the recipient of INV-0009?". The answer holds every field, so one unknown word is harmless.
func (s *sentence) asksForFieldOfNumberedRecord(result query.Query) bool {
	isLookUp := (result.Topic == query.Invoices && s.filters.Has(query.InvoiceNumber)) || s.filters.Has(query.EntryNumber)
	return isLookUp && s.startsWith(questionWords...) && len(s.unknownWords) == 1 && !s.hasUnknownName()
}

// fitsTopic accepts any look-up of a signing, because its answer holds every field.
func (s *sentence) fitsTopic(result query.Query) bool {
	if result.Topic == query.Signings && result.Filters.IdentifiesRecord() {
		return true
	}
	countsAllInvoices := result.Topic == query.Invoices && !result.Filters.IdentifiesRecord() && !result.Filters.Has(query.InvoiceStatus)
	reversesPayment := result.Topic == query.Expenses && paymentToOwnerPattern.MatchString(s.joinWords())
	if (countsAllInvoices && s.has(owed, overdue, uninvoiced)) || reversesPayment {
		return false
	}
	return !slices.ContainsFunc(s.concepts, func(item concept) bool {
		topics, isRestricted := topicsByConcept[item]
		// One also makes a payment or a trip, and asks how far behind a company is.
		isIdiom := (item == earn && s.hasWord("make", "made") && !s.hasWord("and")) || (item == miles && s.hasSequence(miles, overdue))
		return isRestricted && !isIdiom && !slices.Contains(topics, result.Topic)
	})
}

// fitsCountedNoun reports whether the answer counts the kind of record that follows "how many".
func (s *sentence) fitsCountedNoun(result query.Query) bool {
	for noun, topics := range topicsByCountedNoun {
		if s.hasSequence(howMany, noun) && !slices.Contains(topics, result.Topic) && !s.hasSequence(noun, miles, journal, invoice) {
			return false
		}
	}
	return true
}

// fitsCurrentBalance is false for a question about balances that today's unpaid invoices do not answer.
func (s *sentence) fitsCurrentBalance(result query.Query) bool {
	if result.Topic != query.Owed && result.Topic != query.Overdue {
		return true
	}
	asksForPastBalance := s.periodCount > 0 && s.hasWord("was", "were") && !s.has(billed, sent) && !s.hasWord("still", "not", "never")
	asksForLatePayments := result.Topic == query.Overdue && (s.hasSequence(paid, overdue) || s.hasTyped("times", "often", "usually", "ever"))
	asksForAverageAge := s.has(average) && s.has(dayUnit, howLong)
	asksWhoOwesNothing := s.hasWord("which", "who") && !s.has(negation) && paidUpPattern.MatchString(s.joinWords())
	return !asksForPastBalance && !asksForLatePayments && !asksForAverageAge && !asksWhoOwesNothing
}

// usesTimeWords detects the remains of a rate or of a period that was not understood, as in "the last week of May".
func (s *sentence) usesTimeWords(result query.Query) bool {
	switch {
	case s.has(earlierPeriod, laterPeriod), s.has(samePeriod) && s.periodCount == 0:
		return false
	case result.Topic.IsActivity() && s.isComparison && (result.Period.From.After(s.today) || result.ComparedPeriod.From.After(s.today)):
		return false
	case result.Topic == query.Invoices && s.periodCount > 0 && s.hasSequence(invoice, paid, pay) &&
		s.hasWord("got", "were", "was", "did") && !s.hasWord("from", "of"):
		// In "invoices that got paid in May", May is not the issue date.
		return false
	case s.has(sequence):
		isNeighbor := (result.Operation == query.Next || result.Operation == query.Last) && !result.Filters.IdentifiesRecord() && !s.hasWord("that")
		return isNeighbor || result.Topic == query.DaysToPay || len(result.Filters[query.Company]) > 1
	case result.GroupBy.IsCalendarUnit():
		return !s.has(average, who) && (s.hasSuperlative() || s.has(each, which) || s.hasWord("monthly", "weekly") || (s.has(dayUnit) && s.hasWord("i")))
	default:
		return (result.GroupBy == query.Weekday && (s.hasSuperlative() || s.has(each))) || !s.has(weekUnit, monthUnit, quarterUnit, yearUnit, weekday)
	}
}
