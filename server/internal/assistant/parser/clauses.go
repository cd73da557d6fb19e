package parser

import (
	"regexp"
	"slices"
	"strings"
)

// minStatementWordCount keeps a short fragment, such as "Acme only", from passing for a statement.
const minStatementWordCount = 3

const questionStart = `(?:how|what|which|who|when|where)(?:['’]?[sd])?|(?:tell|show|give) me|(?:can|could) you|(?:do|did|have|am) i|(?:is|are) there|` +
	`(?:i|it|he|she|they) (?:want|need)s?`

var (
	clauseSeparator = regexp.MustCompile(`[,;.!?:…] | - |[—…]|\.\.+`)
	// conjunctionPattern matches where a question follows a remark, or a reason follows a question, without punctuation.
	conjunctionPattern = regexp.MustCompile(`(?i) (?:(?:so|and|but|anyway) (` + questionStart + `)|because|cause|cuz|bc|so (i can|i know|that i))\b`)
	// runOnPattern matches where a question follows other words directly. "Who" and "which" can start a relative clause instead.
	runOnPattern = regexp.MustCompile(`(?i) (how (?:much|many|long|far|fast)|(?:what|who|when|where)(?:['’]?s| is| was| did| do| does| am| have| time| owes))\b`)
	// contrastPattern matches an ending that says what the question is not about, as in "what was I paid, not just billed?".
	contrastPattern = regexp.MustCompile(`(?i),? (?:not (?:just|only|what)|as opposed to|rather than) [^,.?!]*[.?!]*$`)

	auxiliaryVerbs   = strings.Fields("is are am was were do does did has have can could should would will")
	questionWords    = strings.Fields("how what which who whose when where")
	questionOpeners  = append(strings.Fields("any anything tell show give list"), auxiliaryVerbs...)
	conditionOpeners = strings.Fields("for from in at with on by of to among out as if when not no or")
	narrowingWords   = strings.Fields("only count counting include including leave skip ignore mean meant specifically those")
	statementWords   = strings.Fields("i me my we is are was has have keep need want got to asked say said told think feel felt seem")
)

// splitClauses splits at punctuation, and where a sentence runs on without it.
func splitClauses(question string) []string {
	question = runOnPattern.ReplaceAllString(conjunctionPattern.ReplaceAllString(question, ", $1$2"), ", $1")
	return clauseSeparator.Split(question, -1)
}

func (s *sentence) isQuestion() bool {
	return s.hasWord(questionWords...) || s.startsWith(questionOpeners...) || s.has(permission)
}

// isStatement reports whether the clause is a remark of its own, as opposed to a part of the question beside it.
func (s *sentence) isStatement() bool {
	if len(s.tokens) < minStatementWordCount || s.isQuestion() {
		return false
	}
	isCondition := s.startsWith(conditionOpeners...) || (s.startsWith("the", "but") && !s.hasWord("is", "are", "was", "want", "need", "keep"))
	leadsIntoQuestion := slices.Contains([]string{"of", "for", "from", "with", "than"}, s.getWord(len(s.tokens)-1))
	shapesAnswer := s.has(howMany, average, each) || len(s.exclusions) > 0 || s.averageUnit != "" || s.hasWord(narrowingWords...) || s.hasTyped("ones") || !s.amount.IsZero() || !s.dayCount.IsZero()
	return (s.hasWord(statementWords...) || s.hasParticiple()) && !isCondition && !leadsIntoQuestion && !shapesAnswer
}

func (s *sentence) hasParticiple() bool {
	return slices.ContainsFunc(s.tokens, func(item token) bool {
		isNoun := item.name != nil || slices.Contains([]string{"signing", "closing", "lending", "printing", "morning", "evening"}, item.word)
		return !isNoun && (strings.HasSuffix(item.typed, "ing") || strings.HasSuffix(item.typed, "ed"))
	})
}
