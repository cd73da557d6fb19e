package parser_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/internal/assistant/parser"
)

func TestAsideLeavesOnlyWhatTheQuestionRefersTo(t *testing.T) {
	for question, plainQuestion := range map[string]string{
		"I got behind on paperwork, how many jobs still need an invoice":   "how many jobs still need an invoice",
		"my husband thinks this is a hobby so tell me how much I made":     "how much I made",
		"I'm checking a 1099, what did Lone Oak pay me in 2026?":           "what did Lone Oak pay me in 2026",
		"Lone Oak keeps lowballing me. what's my average fee with them":    "my average fee with Lone Oak",
		"My daughter has a game Saturday, do I have anything booked then?": "do I have anything booked Saturday",
		"Running late to O'Brien, what's the address?":                     "address for O'Brien",
		"How much was I paid this year, not just billed?":                  "how much was I paid this year",
		"reconciling my statement, need total payments for March":          "total payments for March",
		"regarding Lone Oak, how much am I owed":                           "how much does Lone Oak owe",
		"need to pay my bills, 2026 total earned":                          "2026 total earned",
		"I have a meeting tomorrow, open balance Lone Oak":                 "open balance Lone Oak",
		"lender needs my 2026 income":                                      "my 2026 income",
		"slow month. what did I earn Dec 20 - Jan 5":                       "what did I earn from Dec 20 to Jan 5",
		"I need my mileage for 2026 because my CPA is bugging me":          "my mileage for 2026",
	} {
		expected := parser.Parse(plainQuestion, buildContext())

		require.Equal(t, parser.Understood, expected.Outcome, plainQuestion)
		assert.Equal(t, expected.Query, parser.Parse(question, buildContext()).Query, question)
	}
}

func TestPunctuationInsideAPeriodStartsNoAside(t *testing.T) {
	expected := parser.Parse("what did I earn from Nov 30 2025 to Jan 7 2027", buildContext())
	require.Equal(t, parser.Understood, expected.Outcome)

	for _, question := range []string{
		"What did I earn from Nov 30, 2025 to Jan 7, 2027?",
		"What did I earn from Nov. 30, 2025 to Jan. 7, 2027?",
		"Nov 30, 2025 - Jan 7, 2027, what did I earn?",
		"My CPA is asking, what did I earn from Nov 30, 2025 to Jan 7, 2027?",
	} {
		assert.Equal(t, expected.Query, parser.Parse(question, buildContext()).Query, question)
	}
}

func TestAsideThatMayBeAConditionGetsNoQuery(t *testing.T) {
	for _, question := range []string{
		"Lone Oak just paid me, how much am I owed now",
		"Just finished a refi, how much have I made today",
		"what did I earn in 2026, up to Dec 1?",
		"About to call Acme, what's the balance?",
		"what did I earn last month, just the hospital ones",
	} {
		assert.Equal(t, parser.Unsure, parser.Parse(question, buildContext()).Outcome, question)
	}
}
