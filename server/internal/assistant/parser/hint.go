package parser

import (
	"slices"

	"inkroute.app/server/internal/assistant/query"
)

// Hint is the reading of a question by a language model. It holds no name, date or figure that reaches a query.
type Hint struct {
	Topic     query.Topic     `json:"topic"`
	Operation query.Operation `json:"operation"`
	Measure   query.Measure   `json:"measure"`
	GroupBy   query.Attribute `json:"groupBy"`
	// Conditions quotes the parts of the question that restrict the records.
	Conditions []string `json:"conditions"`
}

// ParseWithHint takes the form of the query from hint, and its period and filters from question alone.
// isUnderstood is false when an unknown word is part of a condition, by the hint or by its position.
func ParseWithHint(question string, context Context, hint Hint) (result query.Query, isUnderstood bool) {
	s := scanSentence(question, context)
	var conditionWords []string
	for _, condition := range hint.Conditions {
		conditionWords = append(conditionWords, splitWords(condition)...)
	}
	hasUnknownCondition := s.hasUnknownName() ||
		slices.ContainsFunc(s.unknownWords, func(word string) bool { return slices.Contains(conditionWords, word) })

	result = s.buildQuery(hint.Topic)
	result.Operation, result.Measure, result.GroupBy = hint.Operation, hint.Measure, hint.GroupBy
	return result, !hasUnknownCondition && s.isExpressedBy(result)
}
