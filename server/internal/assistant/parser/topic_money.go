package parser

import (
	"regexp"

	"inkroute.app/server/internal/assistant/query"
)

var sentInvoiceForPattern = regexp.MustCompile(` sen[dt] .*(?:invoice|bill) for `)

// asksForPaymentSpeed matches "slowest payer" and "how many days does Acme take?".
func (s *sentence) asksForPaymentSpeed() bool {
	isAboutOpenInvoice := s.has(owed, overdue, negation) && !s.hasSequence(howLong, average)
	if isAboutOpenInvoice || s.has(miles, trip) || s.hasWord("since", "ago") {
		return false
	}
	mentionsDuration := s.has(howLong, longest, shortest) || s.hasSequence(howMany, dayUnit) || s.hasSequence(average, dayUnit) ||
		(s.hasWord("time") && s.has(average)) || (s.has(who, company) && s.has(dayUnit) && s.has(most, least))
	mentionsPaying := s.has(pay, payer, receive, money, invoice) || s.filters.Has(query.Method) ||
		s.hasWord("pay", "paying", "paid", "payment", "wait", "waiting")
	if mentionsPaying {
		judgesPayer := (s.has(worst) && !s.has(money, signing, monthUnit)) || (s.has(payer) && s.hasWord("best"))
		return mentionsDuration || s.has(slow, fast) || judgesPayer
	}
	isAboutCompany := (s.has(who) || s.mentionsCompanies() || s.filters.Has(query.Company)) && !s.has(signing, appointment, monthUnit)
	return isAboutCompany && (s.has(slow, fast) || (mentionsDuration && s.hasWord("take", "turnaround")))
}

// asksForPaymentOfRecord matches "when was invoice 14 paid?".
func (s *sentence) asksForPaymentOfRecord() bool {
	asksWhenOrHow := s.has(when) || (s.hasWord("how") && !s.has(howMuch))
	mentionsPayment := s.has(payment, method) || (asksWhenOrHow && s.has(paid, pay, receive))
	return s.filters.IdentifiesRecord() && mentionsPayment && !s.has(owed, due, negation)
}

// asksForInvoiceOfRecord matches "INV-0009" and "has the Ortega signing been paid?".
func (s *sentence) asksForInvoiceOfRecord() bool {
	asksWhetherPaid := s.has(paid) && !s.has(howMuch, fee) && !s.hasWord("what")
	mentionsBilling := s.has(invoice, billed, owed, overdue, due) || asksWhetherPaid
	return s.filters.Has(query.InvoiceNumber) || (s.filters.IdentifiesRecord() && mentionsBilling && !s.asksForDueBack())
}

// asksForUninvoiced matches "what haven't I billed?", "anything to invoice?" and "is everything invoiced?".
func (s *sentence) asksForUninvoiced() bool {
	if s.has(uninvoiced) {
		return true
	}
	if s.has(paid, pay, payment, receive, overdue, due) || s.isPending(owed) || s.filters.Has(query.InvoiceStatus) || s.asksForUnsentInvoices() {
		return false
	}
	asksWhetherAll := s.hasWord("all", "everything", "everyone", "everybody") && s.startsWith("have", "has", "is", "are", "did")
	isInfinitive := s.hasWord("to") && !s.hasWord("billed", "invoiced", "did")
	return (s.has(invoice, billed) && s.has(negation, need, permission)) || (s.has(billed) && (isInfinitive || asksWhetherAll))
}

// asksForUnsentInvoices matches "invoices I haven't sent", but not "signings I haven't sent an invoice for".
func (s *sentence) asksForUnsentInvoices() bool {
	return s.has(invoice) && s.has(sent) && s.has(negation, need, permission) && !s.has(signing, appointment, who, paid, pay) &&
		!sentInvoiceForPattern.MatchString(s.joinWords())
}

func (s *sentence) asksForOverdue() bool {
	return s.has(overdue) && !s.asksForDueBack()
}

func (s *sentence) asksForComingDue() bool {
	namesTime := s.periodCount > 0 || s.has(next, future) || s.hasWord("coming")
	return s.has(notDue) || (s.has(due) && namesTime && !s.asksForDueBack())
}

// asksForUnpaid matches "what am I owed?", "who hasn't paid?" and "what's left on my invoices?".
func (s *sentence) asksForUnpaid() bool {
	negatesPayment := s.isPending(paymentConcepts...) || (s.has(payment) && (s.hasWord("missing") || s.isPending(sent)))
	asksForRemainder := s.has(remaining) && s.hasWord("left", "remaining", "remain") && !s.has(sent) &&
		(s.has(invoice, pay) || (s.hasOnly(remaining, howMuch) && s.filters.Has(query.Company) && s.periodCount == 0) || s.filters.Has(query.InvoiceStatus))
	return s.has(owed) || s.hasWord("stalest") || (s.has(due) && !s.asksForDueBack()) || negatesPayment || asksForRemainder
}

func (s *sentence) asksForInvoices() bool {
	// "What was paid on my invoices?" includes partial payments.
	asksForAmountPaid := (s.hasSequence(paid, invoice, pronoun) || s.hasSequence(pay, invoice, pronoun)) && s.hasWord("on", "toward", "towards")
	return (s.has(invoice, billed) && !s.has(receive, payment) && !asksForAmountPaid) || s.filters.Has(query.InvoiceStatus)
}

// asksWhatWorkPaid matches "what did my refis pay?" and "my best-paying client", which are about fees and not payments.
func (s *sentence) asksWhatWorkPaid() bool {
	isWorkTheSubject := !s.has(who, company) && !s.filters.Has(query.Company) && (s.mentionsSigning() || s.hasWord("that", "those"))
	return (s.has(pay) && isWorkTheSubject && !s.has(signer)) || s.hasSequence(highest, pay)
}

func (s *sentence) asksForPayments() bool {
	mentionsMoney := s.has(money, cash) || (s.has(howMuch) && (s.hasWord("from", "me") || s.periodCount > 0))
	mentionsWork := s.has(earn, fee) || s.mentionsSigning() || s.hasWord("business")
	asksForMoneyIn := mentionsMoney && !mentionsWork && s.hasWord("get", "got", "gotten", "sent", "send", "seen")
	return s.has(receive, paid, pay, payer, payment, method) || s.filters.Has(query.Method) || asksForMoneyIn
}

// asksForIncome also matches a bare amount, but only with a period or a kind of work: it could be owed or spent too.
func (s *sentence) asksForIncome() bool {
	if s.has(earn, fee) || s.filters.Has(query.FeeKind) {
		return true
	}
	isAmountOfWork := s.has(howMuch) && s.hasWord("much", "worth") && s.mentionsSigning() && !s.filters.Has(query.OrderStatus)
	isMoneyOfWork := s.has(money, cash) &&
		(s.periodCount > 0 || s.mentionsSigning() || s.hasWord("business", "give", "gave", "bring", "brought"))
	return (isAmountOfWork || isMoneyOfWork) && !s.hasLightVerb()
}

func (s *sentence) asksForDeduction() bool {
	if s.has(miles, trip) {
		return s.has(deduction, money) || s.hasWord("worth", "value")
	}
	return s.hasWord("deduction") && !s.has(spend)
}

func (s *sentence) asksForExpenses() bool {
	return s.has(spend, category, vendor) || s.filters.Has(query.Category, query.Vendor) || (s.has(phone) && s.has(howMuch))
}

func (s *sentence) asksForNotarialFees() bool {
	return s.has(journal) && s.has(fee, earn, money) && !s.filters.IdentifiesRecord()
}
