// Package parser turns a question in English into a query.
// Every word must be accounted for: a question with a condition that the parser cannot express gets no query.
package parser

import (
	"slices"
	"strings"
	"time"

	"inkroute.app/server/internal/assistant/query"
)

// maxWordCount bounds the work of matching each word against each name in the account.
const maxWordCount = 60

// Context is what the parser knows besides the question.
type Context struct {
	// Today is the local date of the owner, at midnight UTC.
	Today       time.Time
	Names       []query.Name
	FileNumbers []string
	// Previous is the valid query of the last answer, or nil.
	Previous *query.Query
}

// Outcome classifies a question.
type Outcome int

// The outcomes.
const (
	Unsure Outcome = iota
	Understood
	OffTopic
	AdviceRequest
	ActionRequest
)

// Result is a parsed question.
type Result struct {
	Outcome Outcome
	// Query holds at most a topic unless the question was understood.
	Query query.Query
	// IsExact is true when the question was understood without a guess that further Names could overrule.
	IsExact bool
	// UnknownText and AmbiguousNames give the cause of Unsure, when there is a specific one.
	UnknownText    string
	AmbiguousNames []string
}

// Parse interprets question.
func Parse(question string, context Context) Result {
	if len(tokenize(question)) > maxWordCount {
		return Result{Outcome: Unsure}
	}
	question = contrastPattern.ReplaceAllString(monthRangePattern.ReplaceAllString(question, "$1 to $2"), "")
	whole := scanSentence(question, context)
	core, aside := splitAside(question, whole, context)
	if core == nil {
		return whole.interpret(context)
	}
	isScopeClear := core.takeScopeFrom(aside)
	coreResult, wholeResult := core.interpret(context), whole.interpret(context)
	switch {
	case coreResult.Outcome == Understood && isScopeClear:
		return coreResult
	case coreResult.Outcome != Understood && wholeResult.Outcome != Understood && wholeResult.Outcome != Unsure:
		// The aside can show that a vague question asks for advice.
		return wholeResult
	case coreResult.Outcome != Understood:
		return coreResult
	default:
		return Result{Outcome: Unsure, Query: query.Query{Topic: coreResult.Query.Topic}, UnknownText: wholeResult.UnknownText}
	}
}

func (s *sentence) interpret(context Context) Result {
	if context.Previous != nil {
		s.resolveReferences(*context.Previous)
	}
	namedTopic := s.findTopic()
	result := s.resolveQuery(namedTopic, context.Previous)
	switch {
	case s.has(offTopic) && !s.hasWord("spend", "spent"), s.asksAboutWorld():
		return Result{Outcome: OffTopic}
	case s.asksForAdvice(namedTopic):
		return Result{Outcome: AdviceRequest}
	case s.asksForAction():
		return Result{Outcome: ActionRequest}
	case (len(s.unknownWords) == 0 || s.asksForFieldOfNumberedRecord(result)) && s.isExpressedBy(result):
		return Result{Outcome: Understood, Query: result, IsExact: !s.isApproximate && len(s.unknownWords) == 0}
	case s.isAboutBusiness(namedTopic), context.Previous != nil && s.isFollowUp():
		unknownText := strings.Join(slices.Concat(s.unknownWords, s.unsupportedWords), " ")
		return Result{Outcome: Unsure, Query: query.Query{Topic: result.Topic}, UnknownText: unknownText, AmbiguousNames: s.ambiguousNames}
	default:
		return Result{Outcome: OffTopic}
	}
}
