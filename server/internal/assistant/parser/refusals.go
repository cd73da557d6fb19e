package parser

import (
	"slices"

	"inkroute.app/server/internal/assistant/query"
)

// asksForAdvice tells "can I deduct my printer?" from "who do I need to invoice?", which the records answer.
func (s *sentence) asksForAdvice(topic query.Topic) bool {
	isImpersonal := s.has(generalization) && !s.hasWord("i", "me", "my") && !s.filters.Has(query.Company) && !(s.has(average) && s.has(pay))
	if s.has(advice) || (isImpersonal && topic != "" && len(s.unknownWords) == 0) ||
		(s.has(deduction) && topic != query.Deduction && !s.isPastTense() && !s.hasWord("written")) {
		return true
	}
	if !s.has(permission) {
		return s.asksGeneralQuestion(topic)
	}
	isOpenQuestion := s.has(who, which, howMany, howMuch) || s.hasWord("what", "anything", "any")
	switch topic {
	case query.Uninvoiced, query.Overdue, query.Owed, query.Due, query.Deduction:
		return !isOpenQuestion || len(s.unknownWords) > 0 || s.has(fee) || s.hasWord("about", "say", "tell")
	case query.Invoices:
		return !isOpenQuestion || !s.asksForUnsentInvoices()
	default:
		isAboutLogistics := s.has(when, where) || (topic == query.Schedule && len(s.unknownWords) == 0 && !s.has(fee)) || s.asksForDueBack() || s.asksForContact()
		isSpecific := s.periodCount > 0 || len(s.filters) > 0 || s.has(next) || (topic == query.Documents && isOpenQuestion)
		return !isAboutLogistics || !isSpecific || s.has(journal, spend)
	}
}

// asksGeneralQuestion matches a yes-or-no question about the trade that names no record, such as "does a jurat need a seal?".
func (s *sentence) asksGeneralQuestion(topic query.Topic) bool {
	if len(s.unknownWords) == 0 || !slices.Contains([]string{"is", "are", "does", "can", "should", "would", "if"}, s.tokens[0].word) {
		return false
	}
	isAboutRecords := s.periodCount > 0 || s.has(howMany, howMuch, owed, overdue, paid, pay, schedule) || s.hasWord("any", "anything", "there")
	return topic != "" && !isAboutRecords && !s.filters.IdentifiesRecord()
}

// isAboutBusiness tells "how many miles did I drive to Waco?" from "how many miles is it to the moon?".
func (s *sentence) isAboutBusiness(topic query.Topic) bool {
	if len(s.unknownWords) == 0 && (topic != "" || len(s.unsupportedWords) == 0) {
		return len(s.concepts)+len(s.filters)+s.periodCount > 0 || s.asksForAllTime()
	}
	isPersonal := s.hasWord("i", "my", "we", "our") || (s.hasWord("me") && s.has(pay, paid, spend))
	isFragment := len(s.unknownWords) < 2 && !s.hasWord("is", "are", "does", "do", "did", "was", "what", "who", "how")
	return s.has(owed, overdue, invoice, billed, uninvoiced, appointment, payment, journal, fileNumber) || s.hasWord("signing", "closing", "fee", "expense", "paying", "payer") ||
		s.filters.Has(query.Company, query.Signer, query.Vendor, query.InvoiceNumber) ||
		(topic != "" && (isPersonal || isFragment)) || (s.hasWord("address") && isFragment)
}
