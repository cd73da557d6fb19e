package parser

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"inkroute.app/server/internal/assistant/query"
)

// The subject of a verb.
var (
	// subjectPatterns capture the subject of a verb that only a company or a signer is the subject of.
	subjectPatterns = []*regexp.Regexp{
		regexp.MustCompile(` (?:does|did) (.+?) (?:owe|pay|send me|give me|hire|take to|show|use|present) `),
		regexp.MustCompile(`(?:^| much| what| many \w+) has (.+?) (?:paid|sent|given|owed) `),
		regexp.MustCompile(`^ is (.+?) (?:late|behind|overdue|past due|paid up|caught up|squared) `),
	}
	// commonSubjectPattern matches a subject with a pronoun or a determiner, a bare noun, and the words of a passive verb.
	commonSubjectPattern = regexp.MustCompile(`^(?:all (?:of )?)?(?:not|i|we|you|he|she|it|they|there|the|an?|my|our|their|` +
		`this|that|these|those|each|(?:any|every|some|no)(?:one|body|thing)?|last|next|much|more|most|people|client|company|customer)\b|` +
		`^\w+$| (?:been|gotten)$`)
)

// The name of a company.
var (
	// brandWords begin the name of a business when no determiner precedes them.
	brandWords = append(strings.Fields(`first best better top main primary leading quick fast prompt speedy ready clear complete final
		great good nice real sure right simply happy deep cool`), brandNouns...)
	// brandNouns can also continue one.
	brandNouns = strings.Fields("family land door road point side shape spot source")
	// commonNouns end no name of a business, so "top client" is a description.
	commonNouns = strings.Fields("client customer payer paying invoice payment fee expense trip appointment entry day week month quarter year now")

	wordsBeforeCompany       = strings.Fields("for from with at about bill billed invoice invoiced")
	nameBeforeBalancePattern = regexp.MustCompile(`^(?: \w+){2,4} (?:owe|balance) `)
)

// The X of "the X signing".
var (
	// surnameConcepts do not describe a signing, so their words are a surname there, except for signingModifiers.
	surnameConcepts  = []concept{filler, fee, invoice, cash, money, miles, dayUnit, weekUnit, where, action}
	signingModifiers = strings.Fields("a an the my one of for on at to that this any single current only notary")
)

// reportNamesOfKnownWords finds, by their position, the unknown companies and signers whose words are all in the vocabulary.
func (s *sentence) reportNamesOfKnownWords() {
	if name := cmp.Or(s.findUnknownSubject(), s.findUnknownBrand(), s.findUnknownSigner()); name != "" {
		s.unknownWords = append(s.unknownWords, strings.Fields(name)...)
	}
}

// findUnknownSubject returns "closing source" for "what does closing source owe?", or "" when the subject is no name.
func (s *sentence) findUnknownSubject() string {
	text := s.joinWords()
	for _, pattern := range subjectPatterns {
		bounds := pattern.FindStringSubmatchIndex(text)
		if bounds == nil {
			continue
		}
		subject := s.tokens[strings.Count(text[:bounds[2]], " ")-1 : strings.Count(text[:bounds[3]], " ")]
		isCommon := commonSubjectPattern.MatchString(text[bounds[2]:bounds[3]]) || meanings[subject[0].phrase].attribute != ""
		hasOnlyPhrases := !slices.ContainsFunc(subject, func(item token) bool { return item.phrase == "" })
		if hasOnlyPhrases && (!isCommon || subject[0].isBrandWord()) {
			return joinTyped(subject)
		}
	}
	return ""
}

// findUnknownBrand returns "quick sign" for "income from quick sign" and "trinity point" when only Trinity Gate exists.
func (s *sentence) findUnknownBrand() string {
	for index, item := range s.tokens {
		switch {
		case !item.isBrandWord(), slices.Contains(commonNouns, s.getWord(index+1)):
		case s.startsCompanyPosition(index):
			return joinTyped(s.tokens[index:min(index+2, len(s.tokens))])
		case index == 0 || !slices.Contains(brandNouns, item.word):
		case s.tokens[index-1].name != nil && s.filters.Has(query.Company),
			s.startsCompanyPosition(index-1) && s.tokens[index-1].phrase != "" && !isFiller(s.tokens[index-1].phrase):
			return joinTyped(s.tokens[index-1 : index+1])
		}
	}
	return ""
}

// findUnknownSigner returns "price" for "the price signing" and "Mr Price".
func (s *sentence) findUnknownSigner() string {
	for index, item := range s.tokens {
		found := meanings[item.word]
		if item.phrase != item.word || found.attribute != "" {
			continue
		}
		followsTitle := slices.Contains([]string{"mr", "mrs", "ms"}, s.getWord(index-1)) && !slices.Contains([]string{"and", "mrs"}, item.word)
		followsArticle := (s.getWord(index-1) == "the" || s.getWord(index-2) == "the") && !slices.Contains(signingModifiers, item.typed)
		if followsTitle || (followsArticle && slices.Contains(surnameConcepts, found.concept) && s.isLoneSigningNoun(index+1)) {
			return item.typed
		}
	}
	return ""
}

// isLoneSigningNoun reports whether the token at index is a singular such as "signing", outside a compound such as "signing count".
func (s *sentence) isLoneSigningNoun(index int) bool {
	if index >= len(s.tokens) || !slices.Contains([]string{"signing", "closing", "appointment", "appt", "job", "order"}, s.tokens[index].typed) {
		return false
	}
	return s.tokens[index].phrase == s.tokens[index].word &&
		!slices.Contains([]concept{howMany, howMuch, fee, earn, average, signing, schedule, kind, miles}, meanings[s.getWord(index+1)].concept)
}

// startsCompanyPosition reports whether the token at index begins X in "from X", "I billed X" or "X balance".
func (s *sentence) startsCompanyPosition(index int) bool {
	if index > 0 {
		return slices.Contains(wordsBeforeCompany, s.tokens[index-1].typed)
	}
	return nameBeforeBalancePattern.MatchString(s.joinWords()) && !s.filters.Has(query.Company) && !s.has(who, howMuch) && !s.hasWord("my", "the")
}

// isBrandWord is false inside a longer phrase or a period, such as "right now" and "first quarter".
func (t *token) isBrandWord() bool {
	return t.phrase == t.word && slices.Contains(brandWords, t.word)
}

func joinTyped(tokens []token) string {
	words := make([]string, len(tokens))
	for index, item := range tokens {
		words[index] = item.typed
	}
	return strings.Join(words, " ")
}
