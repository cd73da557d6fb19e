package parser

import "inkroute.app/server/internal/assistant/query"

// topicRules is ordered from the most specific topic to the most general. The first rule that applies decides.
var topicRules = []struct {
	topic   query.Topic
	applies func(*sentence) bool
}{
	{query.Settings, (*sentence).asksForSetting},
	{query.Companies, (*sentence).asksForContact},
	{query.DaysToPay, (*sentence).asksForPaymentSpeed},
	{query.Payments, (*sentence).asksForPaymentOfRecord},
	{query.Invoices, (*sentence).asksForInvoiceOfRecord},
	{query.Uninvoiced, (*sentence).asksForUninvoiced},
	{query.Documents, (*sentence).asksForDocumentsToReturn},
	{query.Overdue, (*sentence).asksForOverdue},
	{query.Due, (*sentence).asksForComingDue},
	{query.Signings, (*sentence).countsUnpaidSignings},
	{query.Owed, (*sentence).asksForUnpaid},
	{query.Deduction, (*sentence).asksForDeduction},
	{query.Miles, (*sentence).asksForMiles},
	{query.Profit, func(s *sentence) bool { return s.has(profit) }},
	{query.Expenses, (*sentence).asksForExpenses},
	{query.NotarialFees, (*sentence).asksForNotarialFees},
	{query.Journal, (*sentence).asksForJournal},
	{query.Invoices, (*sentence).asksForInvoices},
	{query.Schedule, (*sentence).asksForSchedule},
	{query.Signings, (*sentence).asksForSigningFee},
	{query.Signings, (*sentence).countsSignings},
	{query.Income, (*sentence).asksWhatWorkPaid},
	{query.Payments, (*sentence).asksForPayments},
	{query.Income, (*sentence).asksForIncome},
	{query.Signings, (*sentence).mentionsSigning},
	{query.Signings, (*sentence).ranksByVolume},
	{query.Income, (*sentence).ranksWithoutMeasure},
	{query.Signings, (*sentence).asksForCompaniesServed},
	{query.Companies, func(s *sentence) bool { return s.mentionsCompanies() && !s.filters.IdentifiesRecord() }},
}

// findTopic returns "" when the sentence names no topic.
func (s *sentence) findTopic() query.Topic {
	for _, rule := range topicRules {
		if rule.applies(s) {
			return rule.topic
		}
	}
	return ""
}

// inferTopic returns the topic of a question that names none and follows no other, such as "anything on friday?".
func (s *sentence) inferTopic() query.Topic {
	hasScope := s.periodCount > 0 || s.filters.Has(query.Company, query.City, query.DayPart, query.ClockTime)
	asksForAmount := (hasScope && s.has(howMuch, money, number)) || ((s.isComparison || s.averageUnit != "") && !s.has(howMany))
	switch {
	case s.filters.IdentifiesRecord(), s.has(average):
		return query.Signings
	case s.isComparison && s.hasWord("busier"):
		return query.Signings
	case asksForAmount && s.hasLightVerb():
		return ""
	case asksForAmount:
		return query.Income
	case s.isUpcoming() && (hasScope || s.has(next, future)):
		return query.Schedule
	case hasScope && (s.isPastTense() || s.has(howMany)):
		return query.Signings
	case s.filters.Has(query.Company) && s.periodCount == 0:
		return query.Companies
	default:
		return ""
	}
}

func (s *sentence) asksForSetting() bool {
	return s.has(setting) && !s.has(deduction, miles)
}

func (s *sentence) asksForContact() bool {
	asksWhereToBill := s.has(where) && s.has(invoice, billed) && s.has(sent)
	asksForNumber := s.has(phone, number) && !s.has(spend, invoice, signing, howMuch) && s.periodCount == 0
	return s.filters.Has(query.Company) && !s.filters.IdentifiesRecord() && (s.has(contact) || asksForNumber || asksWhereToBill)
}

// ranksByVolume matches "who hires me the most?".
func (s *sentence) ranksByVolume() bool {
	return s.has(most, least) && s.hasWord("business", "hire", "hired", "use", "work", "send", "book", "call", "often", "frequent")
}

// ranksWithoutMeasure matches "best client" and "worst month".
func (s *sentence) ranksWithoutMeasure() bool {
	namesGroup := s.findNamedGroup(query.Income) != "" || s.mentionsCompanies() || (s.has(who) && s.hasWord("my"))
	return namesGroup && (s.hasSuperlative() || s.has(each))
}

// asksForCompaniesServed matches "which companies did I work for in May?".
func (s *sentence) asksForCompaniesServed() bool {
	return s.has(company) && (s.periodCount > 0 || s.has(first, last))
}

func (s *sentence) mentionsCompanies() bool {
	return s.has(company) || s.filters.Has(query.CompanyKind)
}
