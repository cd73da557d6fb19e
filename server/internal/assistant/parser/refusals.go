package parser

import (
	"slices"
	"strings"

	"inkroute.app/server/internal/assistant/query"
)

// asksForAdvice matches legal and tax words, "what is a jurat?", "is parking a write-off?" and requests for permission.
func (s *sentence) asksForAdvice(topic query.Topic) bool {
	asksForDefinition := s.has(generalization) && topic != "" && len(s.unknownWords) == 0 &&
		!s.hasWord("i", "me", "my") && !s.filters.Has(query.Company) && !s.has(pay)
	asksWhatIsDeductible := s.has(deduction) && topic != query.Deduction && !s.isPastTense() && !s.hasWord("written")
	switch {
	case s.has(advice), asksForDefinition, asksWhatIsDeductible, s.asksAboutPractice():
		return true
	case s.has(permission):
		return !s.asksWhatIsPending(topic)
	default:
		return s.asksGeneralQuestion(topic)
	}
}

// asksWhatIsPending tells "who do I need to invoice?" and "where should I be at 3?" from "should I charge more?".
func (s *sentence) asksWhatIsPending(topic query.Topic) bool {
	asksForDecision := s.startsWith("should") && s.getWord(2) != "be" && s.getWord(2) != "expect"
	if len(s.unknownWords) > 0 || s.has(fee, journal, spend) || asksForDecision {
		return false
	}
	isOpenQuestion := s.has(who, which, howMany, howMuch) || s.hasWord("what", "anything", "any")
	isSpecific := s.periodCount > 0 || len(s.filters) > 0 || s.has(next)
	switch topic {
	case query.Uninvoiced, query.Overdue, query.Owed, query.Due, query.Deduction:
		return isOpenQuestion && !s.hasWord("about", "say", "tell")
	case query.Invoices:
		return isOpenQuestion && s.asksForUnsentInvoices()
	case query.Documents:
		return isOpenQuestion || isSpecific
	default:
		return isSpecific && (topic == query.Schedule || s.has(when, where) || s.asksForDueBack() || s.asksForContact())
	}
}

// asksGeneralQuestion matches a yes-or-no question about the trade that names no record, such as "does a jurat need a seal?".
func (s *sentence) asksGeneralQuestion(topic query.Topic) bool {
	isYesOrNo := s.startsWith("is", "are", "does", "should", "if") || (s.startsWith("do", "can", "would") && !s.hasWord("i", "you"))
	if len(s.unknownWords) == 0 || !isYesOrNo {
		return false
	}
	isAboutRecords := s.periodCount > 0 || s.has(howMany, howMuch, owed, overdue, paid, pay, schedule) || s.hasWord("any", "anything", "there")
	return topic != "" && (!isAboutRecords || s.startsWith("can")) && !s.filters.IdentifiesRecord()
}

func (s *sentence) asksForAction() bool {
	return len(s.concepts) > 0 && s.concepts[0] == action && !s.isPastTense() && !s.startsWith("what", "do")
}

// isAboutBusiness tells "how many miles did I drive to Waco?" from "how many miles is it to the moon?".
func (s *sentence) isAboutBusiness(topic query.Topic) bool {
	if len(s.unknownWords) == 0 {
		return topic != "" || s.isPersonal() || s.periodCount+len(s.filters) > 0
	}
	if s.isAboutThirdPartyMoney() {
		return false
	}
	asksForOpeningHours := s.getWord(len(s.tokens)-1) == "open" && !s.has(howMany, howMuch)
	usesTradeWord := (s.has(owed, overdue) && !asksForOpeningHours) ||
		s.has(invoice, billed, uninvoiced, appointment, payment, payer, journal, fileNumber) ||
		s.hasWord("signing", "closing", "fee", "expense", "paying")
	namesRecord := s.filters.Has(query.Company, query.Signer, query.Vendor, query.InvoiceNumber, query.DocTitle)
	isFragment := len(s.unknownWords) == 1 && !s.hasWord("is", "are", "does", "do", "did", "was", "what", "who", "how", "a", "an")
	hasOwnTopic := topic != "" && (s.isPersonal() || isFragment) && !s.startsWith("why")
	return usesTradeWord || namesRecord || hasOwnTopic || (s.hasWord("address") && isFragment)
}

// isAboutThirdPartyMoney matches "how much did Taylor Swift earn?" and "what does the US owe China?".
func (s *sentence) isAboutThirdPartyMoney() bool {
	owesThirdParty := slices.ContainsFunc(s.unknownWords, func(word string) bool { return strings.Contains(s.joinWords(), " owe "+word+" ") })
	return (s.has(earn) || owesThirdParty) && s.hasWord("did", "does") && !s.hasWord("i", "me", "my", "we")
}
