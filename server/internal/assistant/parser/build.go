package parser

import (
	"maps"
	"slices"

	"inkroute.app/server/internal/assistant/period"
	"inkroute.app/server/internal/assistant/query"
)

// signerTopics are counted instead of summed, and under them "who" asks for a signer instead of a company.
var signerTopics = []query.Topic{query.Signings, query.Schedule, query.Journal, query.Documents}

// buildQuery applies the rest of the sentence to topic.
func (s *sentence) buildQuery(topic query.Topic) query.Query {
	result := query.Query{
		Topic: topic, Period: s.findPeriod(topic), Filters: s.findFilters(topic),
		Amount: s.amount, DaysLate: s.dayCount, Detail: s.findDetail(), Exclusions: maps.Clone(s.exclusions), AverageUnit: s.averageUnit,
	}
	if s.isComparison {
		result.ComparedPeriod = s.findSecondPeriod(topic)
	}
	result.Operation = s.findOperation(topic)
	result.GroupBy = s.findGroup(result)
	result.Measure = s.findMeasure(result)
	if result.GroupBy != "" && result.Operation == query.Total {
		result.Operation = query.List
	}
	return result
}

func (s *sentence) findPeriod(topic query.Topic) period.Period {
	today := period.Period{From: s.today, To: s.today}
	switch {
	case s.periodCount == 0 && s.filters.Has(query.DayPart) && s.hasWord("last"):
		return period.Period{From: s.today.AddDate(0, 0, -1), To: s.today.AddDate(0, 0, -1)}
	case s.periodCount == 0 && s.filters.Has(query.DayPart) && s.hasWord("this"):
		return today
	case (topic == query.Owed || topic == query.Overdue) && s.pastPeriod == today:
		// A balance "as of today" covers every invoice.
		return period.Period{}
	case topic.IsUpcoming() && !s.isPastTense():
		return s.futurePeriod
	default:
		return s.pastPeriod
	}
}

func (s *sentence) findSecondPeriod(topic query.Topic) period.Period {
	if topic.IsUpcoming() && !s.isPastTense() {
		return s.secondFuturePeriod
	}
	return s.secondPastPeriod
}

// findFilters adds the filters whose words mean something else under another topic, such as "fees" and "paid".
func (s *sentence) findFilters(topic query.Topic) query.Filters {
	filters := maps.Clone(s.filters)
	if filters.Has(query.Company) || filters.IdentifiesRecord() {
		delete(filters, query.CompanyKind)
	}
	switch {
	case filters.IdentifiesRecord():
		delete(filters, query.InvoiceStatus)
	case slices.Equal(filters[query.Method], []string{"check"}) && (topic == query.DaysToPay || topic == query.Owed || topic == query.Overdue):
		// A check that has not arrived stands for any payment.
		delete(filters, query.Method)
	case topic == query.Schedule && s.hasWord("free", "available", "busy"):
		// A signing that starts at another time can still overlap that one.
		delete(filters, query.ClockTime)
	case topic == query.Expenses && s.has(phone):
		filters.Add(query.Category, "phone")
	case topic == query.Expenses && s.hasWord("fee") && !filters.Has(query.Category, query.Vendor):
		filters.Add(query.Category, "fees")
	case topic == query.Invoices && s.asksForUnsentInvoices():
		filters.Add(query.InvoiceStatus, "draft")
	case topic == query.Invoices && s.has(paid, pay) && !filters.Has(query.InvoiceStatus):
		filters.Add(query.InvoiceStatus, query.StatusPaid)
	case topic == query.Signings && s.asksForUnpaid():
		filters.Add(query.OrderStatus, query.StatusUnpaid)
	case topic == query.Signings && s.has(paid) && s.countsSignings() && !s.hasSuperlative() && s.amount.IsZero():
		filters.Add(query.OrderStatus, query.StatusPaid)
	}
	return filters
}

func (s *sentence) findOperation(topic query.Topic) query.Operation {
	isBalance := topic == query.Owed || topic == query.Overdue
	// The invoice that is "most overdue" is the oldest. The company that is "most overdue" or "furthest behind" owes the most.
	mentionsAge := s.has(longest) || s.hasSequence(most, overdue) || (s.has(dayUnit) && s.has(highest, most))
	ranksByAge := (s.has(longest) && !s.hasWord("behind")) || (mentionsAge && !s.has(who, company))
	asksHowFast := s.hasWord("how") && s.has(slow, fast) && !s.has(who)
	switch {
	case asksHowFast, topic == query.DaysToPay && len(s.filters[query.Company]) == 1 && !s.has(invoice):
		return query.Total
	case isBalance && ranksByAge:
		return query.First
	case topic == query.DaysToPay && s.hasWord("best"):
		return query.Lowest
	case (topic == query.DaysToPay || isBalance) && s.has(slow, worst):
		return query.Highest
	case s.has(lowest, least, worst, shortest, slow, fast):
		return query.Lowest
	case s.has(highest, most, longest, busiest):
		return query.Highest
	case s.has(next):
		return query.Next
	case s.has(first):
		return query.First
	case s.has(last) && !s.filters.Has(query.DayPart):
		return query.Last
	case s.isComparison, s.averageUnit != "":
		return query.Total
	case s.has(which, who, when, where) || (s.hasWord("what") && s.has(invoice, signing, documents) && !s.has(howMuch, average)):
		return query.List
	default:
		return query.Total
	}
}

func (s *sentence) findGroup(partial query.Query) query.Attribute {
	isRanking := partial.Operation == query.Highest || partial.Operation == query.Lowest
	isChronological := !isRanking && partial.Operation != query.Total && partial.Operation != query.List
	if isChronological || partial.Filters.IdentifiesRecord() || partial.Topic == query.Companies || partial.Topic == query.Settings {
		return ""
	}
	if group := s.findNamedGroup(partial.Topic); group != "" {
		return group
	}
	for _, attribute := range []query.Attribute{query.Company, query.DocType, query.Category, query.Method, query.ActType} {
		if len(partial.Filters[attribute]) > 1 {
			return attribute
		}
	}
	isAboutSigners := slices.Contains(signerTopics, partial.Topic)
	switch {
	case partial.Topic == query.Expenses && (s.has(who) || (s.has(where) && !s.hasWord("go", "going", "went"))):
		return query.Vendor
	case partial.Topic == query.Expenses && s.has(most, least, where, each) && !s.asksForAverage() && !s.hasWord("one", "single"):
		return query.Category
	case partial.Topic == query.Journal && isRanking && s.hasWord("act") && !s.has(who):
		return query.ActType
	case partial.Filters.Has(query.Company):
		return ""
	case s.has(payer), partial.Topic == query.DaysToPay && isRanking && !s.hasSequence(which, invoice):
		return query.Company
	case s.filters.Has(query.CompanyKind) && (isRanking || s.has(which)):
		return query.Company
	case s.has(where) && (partial.Topic == query.Income || (isRanking && s.hasWord("from"))):
		return query.Company
	case s.has(where) && s.has(most):
		return query.City
	case s.has(who) && (!isAboutSigners || (isRanking && s.has(most, least, busiest, pay, average))):
		return query.Company
	default:
		return ""
	}
}

// findNamedGroup returns the attribute that the sentence names as a noun, as in "which month" or "by company".
func (s *sentence) findNamedGroup(topic query.Topic) query.Attribute {
	kindByTopic := map[query.Topic]query.Attribute{query.Expenses: query.Category, query.Journal: query.ActType, query.Payments: query.Method}
	switch {
	case s.has(company) && len(s.filters[query.Company]) != 1:
		return query.Company
	case s.has(identification) && !s.filters.Has(query.IDType):
		return query.IDType
	case s.has(documents) && topic == query.Journal && s.hasSuperlative():
		return query.DocTitle
	case s.has(kind, category) && kindByTopic[topic] != "":
		return kindByTopic[topic]
	case s.has(kind):
		return query.DocType
	case s.has(dayUnit) && slices.Contains([]query.Topic{query.DaysToPay, query.Overdue, query.Owed}, topic):
		return ""
	case s.has(dayUnit) && topic == query.Schedule && !s.hasSuperlative():
		return ""
	case s.hasSequence(howMany, signer), s.hasSequence(which, signer) && s.hasSuperlative():
		return query.Signer
	}
	for _, item := range s.concepts {
		if attribute, exists := groupByConcept[item]; exists {
			return attribute
		}
	}
	return ""
}

var groupByConcept = map[concept]query.Attribute{
	vendor: query.Vendor, city: query.City, method: query.Method, weekday: query.Weekday,
	dayUnit: query.Day, weekUnit: query.Week, monthUnit: query.Month, quarterUnit: query.Quarter, yearUnit: query.Year,
}

func (s *sentence) findMeasure(partial query.Query) query.Measure {
	countNouns := []concept{invoice, payment, trip}
	switch {
	case partial.Topic == query.DaysToPay, s.asksForAverage() && partial.Topic != query.Settings:
		return query.Average
	case partial.Topic == query.Signings && partial.GroupBy != "" && s.has(fee, pay):
		return query.Average
	case slices.Contains(signerTopics, partial.Topic) && !s.has(money, earn, fee, pay) && !s.hasWord("much", "worth", "value"):
		return query.Count
	case s.hasSequence(howMany, countNouns...), s.hasSequence(most, countNouns...), s.hasSequence(least, countNouns...), s.hasWord("often", "common", "frequent"):
		return query.Count
	default:
		return query.Sum
	}
}

func (s *sentence) findDetail() query.Detail {
	switch {
	case s.has(tracking):
		return query.TrackingNumber
	case s.asksForDueBack():
		return query.DueBack
	case s.has(idDigits):
		return query.IDDigits
	case s.has(phone, contact, number):
		return query.Phone
	case s.has(status):
		return query.PaidStatus
	case s.has(howLong):
		return query.Duration
	case s.has(where):
		return query.Address
	case s.has(fileNumber):
		return query.File
	case s.has(fee, howMuch) && s.filters.IdentifiesRecord():
		return query.Fee
	default:
		return ""
	}
}
