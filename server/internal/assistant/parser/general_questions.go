package parser

import (
	"regexp"
	"slices"

	"inkroute.app/server/internal/assistant/query"
)

// These patterns match the forms of a question about rules, custom or the world. Its words can all be those of a question about records.
var (
	thirdPartyModalPattern = regexp.MustCompile(` (?:(?:can|may|should|must) (?:he|she|they|someone|anyone|signer|borrower|people)|` +
		`(?:he|she|they|signer|borrower) (?:can|must)|i (?:can|may) (?:charge|notarize)|(?:her|his|their) right|` +
		`(?:signer|borrower|client) (?:want to know|asked|is asking) (?:if|whether)) `)
	genericSubjectPattern = regexp.MustCompile(` do (?:most )?(?:people|(?:loan )?signing agent|mobile notary|notary|signer|borrower) `)
	procedurePattern      = regexp.MustCompile(` do i (?:tell|say|put|keep|record|log|notarize|sign|enter|accept|handle|send (?:the|an?)) |` +
		`^ do i (?:charge|get paid) | (?:what goes|what happens|who signs|what \w+ means) `)
	worldFactPattern = regexp.MustCompile(`^ what (?:is )?(?:the date today|today date) $|^ how far (?:away )?is |^ what time does .* (?:open|close) `)
	judgmentPattern  = regexp.MustCompile(`^ (?:is|are|am) .*\b(?:(?:ok|okay|good|alright)(?: money| fee| rate)?|an?(?: business)? expense) $`)
)

var kindAttributes = []query.Attribute{query.DocType, query.ActType, query.IDType, query.DocTitle, query.OrderStatus, query.FeeKind}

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
