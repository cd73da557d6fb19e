package parser_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/internal/assistant/parser"
	"inkroute.app/server/internal/assistant/query"
)

func TestFollowUpEqualsTheWholeQuestion(t *testing.T) {
	context := buildContext()
	context.Previous = new(parser.Parse("what did I earn from Lone Oak this month", context).Query)

	for followUp, wholeQuestion := range map[string]string{
		"and last month?":         "what did I earn from Lone Oak last month",
		"what about brightline":   "what did I earn from Brightline this month",
		"and miles?":              "miles for Lone Oak this month",
		"how many miles was that": "miles for Lone Oak this month",
		"all time":                "what did I earn from Lone Oak",
		"what do they owe me":     "what does Lone Oak owe me",
		"what am I owed":          "what am I owed",
		"anything on friday?":     "my schedule for friday",
	} {
		expected := parser.Parse(wholeQuestion, buildContext())

		require.Equal(t, parser.Understood, expected.Outcome, wholeQuestion)
		assert.Equal(t, expected, parser.Parse(followUp, context), followUp)
	}
}

func TestFollowUpAboutTheRecordsOfABalanceKeepsItsTopic(t *testing.T) {
	context := buildContext()
	context.Previous = new(parser.Parse("what does Lone Oak owe", context).Query)

	assert.Equal(t, query.Owed, parser.Parse("how many invoices is that", context).Query.Topic)
}

func TestFollowUpAboutAFieldKeepsTheSigner(t *testing.T) {
	context := buildContext()
	context.Previous = new(parser.Parse("address for O'Brien", context).Query)

	assert.Equal(t, context.Previous.Filters, parser.Parse("what's the fee", context).Query.Filters)
}

func TestFollowUpAboutThePaidPartOfIncomeGetsNoQuery(t *testing.T) {
	context := buildContext()
	context.Previous = new(parser.Parse("what did I earn in December", context).Query)

	assert.Equal(t, parser.Unsure, parser.Parse("how much of that has been paid", context).Outcome)
}
