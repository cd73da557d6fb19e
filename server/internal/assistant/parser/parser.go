// Package parser turns a question in English into a query.
// Every word must be accounted for: a question with a condition that the parser cannot express gets no query.
package parser

import (
	"slices"
	"strings"
	"time"

	"inkroute.app/server/internal/assistant/query"
)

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
	// UnknownText and AmbiguousNames give the cause of Unsure, when there is a specific one.
	UnknownText    string
	AmbiguousNames []string
}

// Parse interprets question.
func Parse(question string, context Context) Result {
	s := scanWithoutAsides(question, context)
	if context.Previous != nil {
		s.resolveReferences(*context.Previous)
	}
	topic := s.findTopic()
	switch {
	case s.has(offTopic) && !s.hasWord("spend", "spent"):
		return Result{Outcome: OffTopic}
	case s.asksForAdvice(topic):
		return Result{Outcome: AdviceRequest}
	case s.has(action) && s.concepts[0] == action && !s.isPastTense():
		return Result{Outcome: ActionRequest}
	case !s.isAboutBusiness(topic) && (context.Previous == nil || !s.isFollowUp()):
		return Result{Outcome: OffTopic}
	}
	result := s.resolveQuery(topic, context.Previous)
	if len(s.unknownWords) > 0 || !s.isExpressedBy(result) {
		unknownText := strings.Join(slices.Concat(s.unknownWords, s.unsupportedWords), " ")
		return Result{Outcome: Unsure, Query: query.Query{Topic: result.Topic}, UnknownText: unknownText, AmbiguousNames: s.ambiguousNames}
	}
	return Result{Outcome: Understood, Query: result}
}

// UsesOnlyVocabulary reports whether every word of question is a number or a word that the parser knows.
func UsesOnlyVocabulary(question string) bool {
	return !slices.ContainsFunc(tokenize(question), func(item token) bool { return !item.isKnown })
}
