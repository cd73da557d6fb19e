package parser

import (
	"regexp"
	"slices"
	"strings"

	"inkroute.app/server/internal/assistant/query"
)

// These patterns match the forms of a question about rules or custom. Its words can all be those of a question about records.
var (
	thirdPartyModalPattern = regexp.MustCompile(` (?:(?:can|may|should|must) (?:he|she|they|someone|anyone|signer|borrower|people)|` +
		`(?:he|she|they|signer|borrower) (?:can|must)|i (?:can|may) (?:charge|notarize)|(?:her|his|their) right|` +
		`(?:signer|borrower|client) (?:want to know|asked|is asking) (?:if|whether)) `)
	genericSubjectPattern = regexp.MustCompile(` do (?:most )?(?:people|(?:loan )?signing agent|mobile notary|notary|signer|borrower) `)
	procedurePattern      = regexp.MustCompile(` do i (?:tell|say|put|keep|record|log|notarize|sign|enter|accept|handle|send (?:the|an?)) |^ do i (?:charge|get paid) | (?:what goes|what happens|who signs|what \w+ means) `)
	worldFactPattern      = regexp.MustCompile(`^ what (?:is )?(?:the date today|today date) $|^ how far (?:away )?is |^ what time does .* (?:open|close) `)
	judgmentPattern       = regexp.MustCompile(`^ (?:is|are|am) .*\b(?:(?:ok|okay|good|alright)(?: money| fee| rate)?|an?(?: business)? expense) $`)
)

var kindAttributes = []query.Attribute{query.DocType, query.ActType, query.IDType, query.DocTitle, query.OrderStatus, query.FeeKind}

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

// asksAboutPractice matches "can she sign with a passport?", "what do people charge?" and "what do I put in the journal?".
func (s *sentence) asksAboutPractice() bool {
	text := s.joinWords()
	if thirdPartyModalPattern.MatchString(text) || genericSubjectPattern.MatchString(text) {
		return true
	}
	isSpecific := s.periodCount > 0 || len(s.names) > 0 || s.has(howMany, average, next, profit) || s.hasWord("there") || s.hasSuperlative()
	return !isSpecific && (procedurePattern.MatchString(" "+joinTyped(s.tokens)+" ") || judgmentPattern.MatchString(text) || s.asksAboutKind())
}

// asksAboutKind matches "how much is a jurat?", in which the indefinite article stands for any jurat.
func (s *sentence) asksAboutKind() bool {
	if s.hasWord("i", "me", "my", "we", "there", "any", "anyone", "ever") || s.isPastTense() || s.has(who, which) || s.filters.IdentifiesRecord() {
		return false
	}
	for index, item := range s.tokens {
		if article := s.getWord(index - 1); (article == "a" || article == "an") && slices.Contains(kindAttributes, meanings[item.phrase].attribute) {
			return len(s.unknownWords) == 0 || s.findTopic() == query.Journal
		}
	}
	return false
}

// asksAboutWorld matches "what's the date today?" and "how far is Plano?", which name a period or a city but no record.
func (s *sentence) asksAboutWorld() bool {
	return worldFactPattern.MatchString(s.joinWords()) && !s.mentionsSigning() && !s.filters.IdentifiesRecord() && !s.has(overdue)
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
	isPersonal := s.isPersonal()
	if len(s.unknownWords) == 0 {
		return topic != "" || isPersonal || s.periodCount+len(s.filters) > 0
	}
	if s.isAboutThirdPartyMoney() {
		return false
	}
	asksForOpeningHours := s.getWord(len(s.tokens)-1) == "open" && !s.has(howMany, howMuch)
	usesTradeWord := (s.has(owed, overdue) && !asksForOpeningHours) || s.has(invoice, billed, uninvoiced, appointment, payment, payer, journal, fileNumber) ||
		s.hasWord("signing", "closing", "fee", "expense", "paying")
	namesRecord := s.filters.Has(query.Company, query.Signer, query.Vendor, query.InvoiceNumber, query.DocTitle)
	isFragment := len(s.unknownWords) == 1 && !s.hasWord("is", "are", "does", "do", "did", "was", "what", "who", "how", "a", "an")
	return usesTradeWord || namesRecord || (topic != "" && (isPersonal || isFragment) && !s.startsWith("why")) || (s.hasWord("address") && isFragment)
}

// isAboutThirdPartyMoney matches "how much did Taylor Swift earn?" and "what does the US owe China?".
func (s *sentence) isAboutThirdPartyMoney() bool {
	owesThirdParty := slices.ContainsFunc(s.unknownWords, func(word string) bool { return strings.Contains(s.joinWords(), " owe "+word+" ") })
	return (s.has(earn) || owesThirdParty) && s.hasWord("did", "does") && !s.hasWord("i", "me", "my", "we")
}
