package parser

import (
	"regexp"
	"slices"
	"strings"
)

// minStatementWordCount keeps a short fragment, such as "Acme only", from passing for a statement.
const minStatementWordCount = 3

const questionStart = `(?:how|what|which|who|when|where)(?:['’]?[sd])?|(?:tell|show|give) me|(?:can|could) you|(?:do|did|have|am) i|(?:is|are) there|` +
	`(?:do|did|have|are) they|(?:i|it|he|she|they) (?:want|need)s?`

// clauseBoundaries insert the comma that a sentence leaves out.
var clauseBoundaries = []struct {
	pattern     *regexp.Regexp
	replacement string
}{
	// "ugh long day"
	{regexp.MustCompile(`(?i)^((?:(?:ugh|ok|okay|so|hey|hi|um|well|oh|wow|whew|man) )+)`), "$1, "},
	// "I'm broke but what am I owed"
	{regexp.MustCompile(`(?i) (?:and|but|anyway) (` + questionStart + `)\b`), ", $1"},
	// "what am I owed because I'm broke"
	{regexp.MustCompile(`(?i) (?:because|cause|cuz|bc|so (i can|i know|that i))\b`), ", $1"},
	// "I'm broke so total owed", but not "so far", "so much" or "so many"
	{regexp.MustCompile(`(?i) so ([^fm]|f[^a]|fa[^r]|m[^ua])`), ", $1"},
	// "I'm broke what am I owed". A bare "who" or "which" can start a relative clause instead.
	{regexp.MustCompile(`(?i) ((?:can|could) you|how (?:much|many|long|far|fast)|` +
		`(?:what|who|when|where)(?:['’]?s| is| was| did| do| does| am| have| time| owes))\b`), ", $1"},
	// "who pays fastest I need money"
	{regexp.MustCompile(`(?i)(est|\bme|\bnow|\bmost|\d|day|week|month|year) (before i|i need|i want|i['’]?m)\b`), "$1, $2"},
	// "my lender needs my income"
	{regexp.MustCompile(`(?i)^((?:\S+ ){1,4}(?:needs|wants|(?:asks|asked|is asking) for)) (my|the|total|to know|mileage)\b`), "$1, $2"},
}

var (
	clauseSeparator    = regexp.MustCompile(`[,;.!?:…] | - |[—…]|\.\.+`)
	recentEventPattern = regexp.MustCompile(` just (?:\w+ed|did|sent|paid|gave|came|left) (?:an?|the|me|my|another|up|in) `)
	// contrastPattern matches an ending that says what the question is not about, as in "what was I paid, not just billed?".
	contrastPattern = regexp.MustCompile(`(?i),? (?:not (?:just|only|what)|as opposed to|rather than) [^,.?!]*[.?!]*$`)

	auxiliaryVerbs   = strings.Fields("is are am was were do does did has have can could should would will")
	questionWords    = strings.Fields("how what which who whose when where")
	questionOpeners  = append(strings.Fields("any anything tell show give list"), auxiliaryVerbs...)
	conditionOpeners = strings.Fields("for from in at with on by of to among out as if when not no or")
	narrowingWords   = strings.Fields("only count counting include including leave skip ignore mean meant specifically those")
	statementWords   = strings.Fields("i me my we is are was has have keep need want got to asked say said told think feel felt seem its been")
)

// splitClauses splits at punctuation, and where a sentence runs on without it.
func splitClauses(question string) []string {
	for _, boundary := range clauseBoundaries {
		question = boundary.pattern.ReplaceAllString(question, boundary.replacement)
	}
	return clauseSeparator.Split(question, -1)
}

// rejoinPeriods undoes each split that falls inside a period, as the commas of "Nov 30, 2026 to Jan 7, 2027" do.
func rejoinPeriods(clauseTexts []string, context Context) []string {
	joinedTexts := []string{clauseTexts[0]}
	for _, text := range clauseTexts[1:] {
		lastText := &joinedTexts[len(joinedTexts)-1]
		last, next, both := scanSentence(*lastText, context), scanSentence(text, context), scanSentence(*lastText+" "+text, context)
		if slices.Equal(both.listPeriods(), slices.Compact(append(last.listPeriods(), next.listPeriods()...))) {
			joinedTexts = append(joinedTexts, text)
		} else {
			*lastText += " " + text
		}
	}
	return joinedTexts
}

// findMainClause returns the index of the first question or, when there is none, of the last clause that reads most like a request.
func findMainClause(clauses []*sentence) int {
	if index := slices.IndexFunc(clauses, (*sentence).isQuestion); index >= 0 {
		return index
	}
	mainIndex := 0
	for index, clause := range clauses {
		if clause.countRequestFeatures() >= clauses[mainIndex].countRequestFeatures() {
			mainIndex = index
		}
	}
	return mainIndex
}

func (s *sentence) countRequestFeatures() (count int) {
	hasScope := s.periodCount+len(s.names) > 0
	if s.findTopic() == "" && !hasScope {
		return 0
	}
	for _, isPresent := range []bool{!s.isStatement(), len(s.unknownWords) == 0, s.has(topicConcepts...), s.has(howMuch, howMany, average), hasScope} {
		if isPresent {
			count++
		}
	}
	return count
}

func (s *sentence) isQuestion() bool {
	return s.hasWord(questionWords...) || (s.startsWith(questionOpeners...) && s.getWord(1) != "not") || s.has(permission) || s.isCommand()
}

// isCommand matches "write a text", but not "writing a text" or "I want to write a text".
func (s *sentence) isCommand() bool {
	return len(s.tokens) > 0 && meanings[s.tokens[0].phrase].concept == action && !s.tokens[0].isParticiple()
}

// isStatement reports whether the clause is a remark of its own, as opposed to a part of the question beside it.
func (s *sentence) isStatement() bool {
	if (len(s.tokens) < minStatementWordCount && !s.isShortRemark()) || s.isQuestion() {
		return false
	}
	leadsIntoQuestion := slices.Contains([]string{"of", "for", "from", "with", "than"}, s.getWord(len(s.tokens)-1))
	return (s.hasStatementVerb() || s.isShortRemark()) && !s.isCondition() && !leadsIntoQuestion && !s.shapesAnswer()
}

// hasStatementVerb is false for a terse request such as "payments received in May", whose participle is no verb of a statement.
func (s *sentence) hasStatementVerb() bool {
	startsWithGerund := s.tokens[0].isParticiple() && strings.HasSuffix(s.tokens[0].typed, "ing")
	hasParticiple := slices.ContainsFunc(s.tokens, func(item token) bool { return item.isParticiple() })
	return s.hasWord(statementWords...) || recentEventPattern.MatchString(s.joinWords()) || startsWithGerund ||
		(hasParticiple && len(s.unknownWords)+len(s.unsupportedWords) > 0)
}

// isCondition matches "for refis", "up to Dec 1", "the ones I sent" and "looking at December".
func (s *sentence) isCondition() bool {
	hasScope := s.periodCount+len(s.filters) > 0 && len(s.unknownWords) == 0
	isFraming := s.tokens[0].isParticiple() && hasScope && len(s.concepts) == 0 && !s.futurePeriod.From.Equal(s.today)
	isOnlyScope := hasScope && len(s.concepts) == 0 && !s.isPersonal() && !s.hasWord(auxiliaryVerbs...) && !s.tokens[0].isParticiple()
	isNounPhrase := s.startsWith("the", "but") && !s.hasWord("is", "are", "was", "want", "need", "keep")
	return (s.startsWith(conditionOpeners...) && s.getWord(1) != "sure") || isFraming || isOnlyScope || isNounPhrase
}

// isShortRemark matches "grabbing lunch", "slow month" and "lender needs".
func (s *sentence) isShortRemark() bool {
	if len(s.tokens) != 2 || s.periodCount > 0 || s.has(topicConcepts...) || s.has(highest, lowest, worst, busiest, first, last, samePeriod) {
		return false
	}
	return s.tokens[0].isParticiple() || slices.Contains([]string{"day", "week", "month", "need", "want"}, s.tokens[1].word) ||
		s.startsWith("feel", "seem")
}

// shapesAnswer reports whether the clause has a word that narrows the question or chooses its figure.
func (s *sentence) shapesAnswer() bool {
	isNarrowing := len(s.exclusions) > 0 || s.hasWord(narrowingWords...) || s.hasTyped("ones") || !s.amount.IsZero() || !s.dayCount.IsZero()
	return isNarrowing || s.has(howMany, average, each) || s.averageUnit != ""
}

func (t *token) isParticiple() bool {
	isNoun := t.name != nil || slices.Contains([]string{"signing", "closing", "lending", "printing", "morning", "evening"}, t.word)
	return !isNoun && (strings.HasSuffix(t.typed, "ing") || strings.HasSuffix(t.typed, "ed"))
}
