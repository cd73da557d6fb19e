package parser

import "inkroute.app/server/internal/assistant/query"

// topicRules is ordered from the most specific topic to the most general. The first rule that applies decides.
var topicRules = []struct {
	topic   query.Topic
	applies func(*sentence) bool
}{
	{query.Settings, func(s *sentence) bool { return s.has(setting) && !s.has(deduction, miles) }},
	{query.Companies, (*sentence).asksForContact},
	{query.DaysToPay, (*sentence).asksForPaymentSpeed},
	{query.Payments, (*sentence).asksForPaymentOfRecord},
	{query.Invoices, (*sentence).asksForInvoiceOfRecord},
	{query.Uninvoiced, (*sentence).asksForUninvoiced},
	{query.Documents, func(s *sentence) bool {
		return s.asksForDueBack() && !s.filters.IdentifiesRecord() && !s.has(signing, appointment)
	}},
	{query.Overdue, func(s *sentence) bool { return s.has(overdue) && !s.asksForDueBack() }},
	{query.Due, func(s *sentence) bool {
		return s.has(notDue) || (s.has(due) && !s.asksForDueBack() && (s.periodCount > 0 || s.has(next, future) || s.hasWord("coming")))
	}},
	{query.Signings, func(s *sentence) bool { return s.asksForUnpaid() && s.countsSignings() }},
	{query.Owed, (*sentence).asksForUnpaid},
	{query.Deduction, (*sentence).asksForDeduction},
	{query.Miles, (*sentence).asksForMiles},
	{query.Profit, func(s *sentence) bool { return s.has(profit) }},
	{query.Expenses, (*sentence).asksForExpenses},
	{query.ActFees, func(s *sentence) bool {
		return s.asksForJournal() && s.has(fee, earn, money) && !s.filters.IdentifiesRecord()
	}},
	{query.Journal, (*sentence).asksForJournal},
	{query.Invoices, func(s *sentence) bool {
		return (s.has(invoice, billed) && !s.has(receive, payment)) || s.filters.Has(query.InvoiceStatus)
	}},
	{query.Schedule, (*sentence).asksForSchedule},
	{query.Signings, (*sentence).asksForSigningFee},
	{query.Signings, func(s *sentence) bool { return s.countsSignings() && !s.has(earn, money, payment) }},
	{query.Payments, (*sentence).asksForPayments},
	{query.Income, (*sentence).asksForIncome},
	{query.Signings, (*sentence).mentionsSigning},
	{query.Signings, func(s *sentence) bool {
		return s.has(most, least) && s.hasWord("business", "hire", "hired", "use", "work", "send", "book", "call")
	}},
	{query.Income, func(s *sentence) bool {
		return (s.hasSuperlative() || s.has(each)) && (s.findNamedGroup(query.Income) != "" || s.filters.Has(query.CompanyKind) || (s.has(who) && s.hasWord("my")))
	}},
	{query.Signings, func(s *sentence) bool { return s.has(company) && (s.periodCount > 0 || s.has(first, last)) }},
	{query.Companies, func(s *sentence) bool { return s.has(company) || s.filters.Has(query.CompanyKind) }},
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
	switch {
	case s.filters.IdentifiesRecord(), s.has(average):
		return query.Signings
	case hasScope && s.has(howMuch, money, number):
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

func (s *sentence) asksForContact() bool {
	asksWhereToBill := s.has(where) && s.has(invoice, billed) && s.has(sent)
	asksForNumber := s.has(phone, number) && !s.has(spend, invoice, signing, howMuch) && s.periodCount == 0
	return s.filters.Has(query.Company) && !s.filters.IdentifiesRecord() && (s.has(contact) || asksForNumber || asksWhereToBill)
}

func (s *sentence) asksForPaymentSpeed() bool {
	if s.has(owed, overdue, negation, miles, trip) || s.hasWord("since", "ago") {
		return false
	}
	mentionsPaying := s.has(pay, payer, receive, money, invoice) || s.hasWord("pay", "paying", "paid", "payment", "wait", "waiting") || s.filters.Has(query.Method)
	mentionsDuration := s.has(howLong, longest, shortest, worst) || s.hasSequence(howMany, dayUnit) || s.hasSequence(average, dayUnit) ||
		(s.hasWord("time") && s.has(average)) || s.hasSequence(highest, payer) && s.hasWord("best")
	isAboutCompany := s.has(who, company) || s.filters.Has(query.Company, query.CompanyKind)
	return (mentionsPaying && (mentionsDuration || s.has(slow, fast))) || (isAboutCompany && (s.has(slow, fast) || (mentionsDuration && s.hasWord("take", "turnaround"))) && !s.has(signing, appointment, monthUnit))
}

// asksForPaymentOfRecord matches "when was invoice 14 paid?".
func (s *sentence) asksForPaymentOfRecord() bool {
	return s.filters.IdentifiesRecord() && !s.has(owed, due, negation) &&
		(s.has(payment, method) || ((s.has(when) || (s.hasWord("how") && !s.has(howMuch))) && s.has(paid, pay, receive)))
}

// asksForInvoiceOfRecord matches "INV-0009" and "has the Ortega signing been paid?".
func (s *sentence) asksForInvoiceOfRecord() bool {
	asksWhetherPaid := s.has(paid) && !s.has(howMuch, fee) && !s.hasWord("what")
	mentionsBilling := s.has(invoice, billed, owed, overdue, due) || asksWhetherPaid
	return s.filters.Has(query.InvoiceNumber) || (s.filters.IdentifiesRecord() && mentionsBilling && !s.asksForDueBack())
}

func (s *sentence) asksForUninvoiced() bool {
	if s.has(uninvoiced) {
		return true
	}
	if s.has(paid, pay, payment, receive, overdue, due) || s.filters.Has(query.InvoiceStatus) || s.asksForUnsentInvoices() {
		return false
	}
	isInfinitive := s.has(billed) && s.hasWord("to") && !s.hasWord("billed", "invoiced", "did")
	return s.has(invoice, billed) && (s.has(negation, need, permission) || isInfinitive || s.hasSequence(owed, billed))
}

// asksForUnsentInvoices matches "invoices I haven't sent", but not "signings I haven't sent an invoice for".
func (s *sentence) asksForUnsentInvoices() bool {
	return s.has(invoice) && s.has(sent) && s.has(negation, need, permission) && !s.has(signing, appointment, who, paid, pay)
}

func (s *sentence) asksForDueBack() bool {
	return s.has(dueBack) || (s.has(documents) && (s.has(due, overdue, need, permission, remaining) || s.hasWord("back")))
}

func (s *sentence) asksForUnpaid() bool {
	return s.has(owed) || s.hasWord("stalest") || (s.has(due) && !s.asksForDueBack()) ||
		(s.has(negation, need) && s.has(paid, pay, payment, receive)) ||
		(s.has(remaining) && s.hasWord("left", "remaining") && (s.has(invoice, pay) || s.filters.Has(query.InvoiceStatus)) && !s.has(sent))
}

// countsSignings matches "how many signings" and "which refis", whatever follows.
func (s *sentence) countsSignings() bool {
	return !s.has(invoice) && (s.hasSequence(howMany, signing, appointment) || s.hasSequence(which, signing, appointment) ||
		(s.has(howMany) && (s.hasSequence(paid, signing) || s.hasSequence(owed, signing))))
}

func (s *sentence) asksForDeduction() bool {
	if s.has(miles, trip) {
		return s.has(deduction, money) || s.hasWord("worth", "value")
	}
	return s.hasWord("deduction") && !s.has(spend)
}

func (s *sentence) asksForMiles() bool {
	asksForDestination := s.has(where) && s.isUpcoming()
	return (s.has(miles, trip) || s.isAmountInMiles || s.hasWord("farthest", "furthest")) && !asksForDestination
}

func (s *sentence) asksForPayments() bool {
	asksForMoneyIn := s.has(money, cash) && s.hasWord("in", "get", "got", "sent") && !s.has(earn, fee) && !s.mentionsSigning() && !s.hasWord("business")
	return s.has(receive, paid, pay, payer, payment, method) || s.filters.Has(query.Method) || asksForMoneyIn
}

func (s *sentence) asksForExpenses() bool {
	isCostOfSigning := s.hasWord("cost") && s.filters.Has(query.OrderStatus)
	return (s.has(spend, category, vendor) && !isCostOfSigning) || s.filters.Has(query.Category, query.Vendor) ||
		(s.has(phone) && s.has(howMuch))
}

func (s *sentence) asksForJournal() bool {
	asksForDocumentTitle := s.has(documents) && s.filters.Has(query.Signer) && s.hasWord("sign", "signed") && !s.has(kind) && !s.asksForDueBack()
	return s.has(journal, identification, idDigits) || asksForDocumentTitle || s.filters.Has(query.EntryNumber, query.ActType, query.IDType, query.DocTitle)
}

func (s *sentence) asksForSchedule() bool {
	if s.filters.IdentifiesRecord() || s.filters.Has(query.OrderStatus) || s.has(receive, payment, paid) || !s.isUpcoming() {
		return false
	}
	if s.has(earn) {
		return s.has(future, schedule) || s.pastPeriod.From.After(s.today)
	}
	return s.mentionsSigning() || (s.has(company, fee) && (s.periodCount > 0 || s.has(next)))
}

// isUpcoming reports whether the tense and the period point to signings that are still to come.
func (s *sentence) isUpcoming() bool {
	if s.isPastTense() || s.futurePeriod.EndsBefore(s.today) {
		return false
	}
	if s.has(schedule, next, future, remaining) || (s.has(howMany) && s.hasWord("more") && s.amount.IsZero()) || s.filters.Has(query.ClockTime) {
		return true
	}
	if s.has(average) || s.hasWord("far", "gotten", "been", "ever", "given", "sent", "gave", "logged", "taken") {
		return false
	}
	isPresentTense := s.hasWord("have", "got", "am", "anything", "any", "look", "looking") || s.has(appointment)
	if s.periodCount == 0 {
		return (isPresentTense || s.has(when, where) || s.hasWord("this")) && !s.hasSuperlative() && !s.has(first, last, howMuch)
	}
	isSingleDay := s.futurePeriod.From.Equal(s.futurePeriod.To)
	isNearerAhead := s.futurePeriod.From.Sub(s.today) <= s.today.Sub(s.pastPeriod.To)
	return !s.pastPeriod.From.Before(s.today) || (isSingleDay && (isNearerAhead || s.futurePeriod.From.Before(s.today.AddDate(0, 0, 7)))) ||
		(isPresentTense && (isNearerAhead || s.pastPeriod.Contains(s.today) || s.hasWord("have", "got", "am")))
}

// asksForSigningFee matches questions about the fee of one signing or of a typical one.
func (s *sentence) asksForSigningFee() bool {
	if s.has(payment, receive) || s.filters.Has(query.Method, query.FeeKind) {
		return false
	}
	mentionsFee := s.has(fee, pay, paid, earn, howMuch)
	isExtreme := s.has(highest, lowest, worst) && (s.has(fee) || s.hasSequence(pay, highest, lowest, worst, signing))
	isSigningRanked := s.hasSequence(signing, pay, paid) && s.hasSuperlative() && !s.has(kind)
	return (mentionsFee && (s.asksForAverage() || s.filters.IdentifiesRecord())) || isExtreme || isSigningRanked ||
		(mentionsFee && (s.hasSequence(last, signing) || s.hasSequence(first, signing)))
}

func (s *sentence) asksForAverage() bool {
	return s.has(average) || (s.hasSequence(each, signing, appointment, trip) && !s.has(kind) && !s.hasWord("by"))
}

func (s *sentence) asksForIncome() bool {
	isAmountOfWork := s.hasWord("much", "worth") && s.has(howMuch) && !s.hasSequence(howMuch, signing) && s.mentionsSigning() && !s.filters.Has(query.OrderStatus)
	// "Money" alone could be money owed or spent. With a period or a kind of work, it is money earned.
	isMoneyOfWork := s.has(money, cash) && (s.periodCount > 0 || s.mentionsSigning() || s.hasWord("business", "give", "gave", "bring", "brought"))
	return s.has(earn, fee) || isMoneyOfWork || s.filters.Has(query.FeeKind) || isAmountOfWork
}

func (s *sentence) mentionsSigning() bool {
	return s.has(signing, appointment, schedule, done, signer, busiest, fileNumber, tracking, dueBack) ||
		s.filters.Has(query.DocType, query.OrderStatus)
}
