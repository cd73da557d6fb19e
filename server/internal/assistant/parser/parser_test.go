package parser_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/internal/assistant/parser"
	"inkroute.app/server/internal/assistant/query"
)

func buildContext() parser.Context {
	context := parser.Context{Today: time.Date(2027, time.January, 20, 0, 0, 0, 0, time.UTC), FileNumbers: []string{"LO-26-4410", ""}}
	for attribute, values := range (query.Filters{
		query.Company: {"Lone Oak Title", "Brightline Closings, LLC", "Sign & Seal"},
		query.Signer:  {"José O’Brien", "Bill Young", "Austin Ford"},
		query.City:    {"Austin", ""},
	}) {
		for _, value := range values {
			context.Names = append(context.Names, query.Name{Attribute: attribute, Value: value, Text: value})
		}
	}
	return context
}

func TestConditionThatCannotBeExpressedGetsNoQuery(t *testing.T) {
	for _, question := range []string{
		"what does Acme owe me",
		"what does Best owe me",
		"what did I earn last spring",
		"what did I earn on February 30",
		"what did I earn around Christmas",
		"what did I earn this time last year",
		"what did I earn at the end of last year",
		"what had I earned as of December 15",
		"what did I earn in March and in June",
		"my income except Acme",
		"my income except in March",
		"my income in March vs June vs July",
		"what am I owed this month vs last month",
		"my signings that were not refinances",
		"how many hospital signings did I do",
		"my printing miles",
		"how many signings and how many miles in December",
		"how many invoices were paid late",
		"how much was overdue last month",
		"my average days late",
		"how many invoices got paid in December",
		"what does Lone Oak I mean Brightline owe",
		"how many invoices am I waiving",
		"which companies are all paid up",
		"what did I spend on lunch",
		"how much did I write off in December",
		"my average monthly balance",
		"for Acme, how much am I owed",
		"Acme keeps dodging me, how much do they owe",
	} {
		assert.Equal(t, parser.Unsure, parser.Parse(question, buildContext()).Outcome, question)
	}
}

func TestQuestionsOutsideTheRecordsAreClassified(t *testing.T) {
	for question, expected := range map[string]parser.Outcome{
		"Can I deduct my mileage?":             parser.AdviceRequest,
		"Should I drop Lone Oak?":              parser.AdviceRequest,
		"Can she sign with a passport?":        parser.AdviceRequest,
		"What do I put in the journal?":        parser.AdviceRequest,
		"How much do people charge for refis?": parser.AdviceRequest,
		"How much is a jurat?":                 parser.AdviceRequest,
		"How far is it to Austin?":             parser.OffTopic,
		"Should I stop working for Lone Oak?":  parser.AdviceRequest,
		"Is my phone bill a business expense?": parser.AdviceRequest,
		"Is a passport OK?":                    parser.AdviceRequest,
		"What have my expenses totaled?":       parser.Understood,
		"Delete invoice 12":                    parser.ActionRequest,
		"How many miles is a marathon?":        parser.OffTopic,
		"What's the weather in Austin?":        parser.OffTopic,
		"Which orders do I need to bill?":      parser.Understood,
	} {
		assert.Equal(t, expected, parser.Parse(question, buildContext()).Outcome, question)
	}
}

func TestWordSenseFollowsTheRestOfTheQuestion(t *testing.T) {
	for question, expected := range map[string]query.Topic{
		"is friday open":                                  query.Schedule,
		"how many invoices need to be paid":               query.Owed,
		"who pays in the least amount of time":            query.DaysToPay,
		"how much has not been paid":                      query.Owed,
		"what was paid toward my invoices last week":      query.Payments,
		"how much revenue did I collect":                  query.Payments,
		"did O'Brien show up":                             query.Signings,
		"where do I stand with Lone Oak":                  query.Owed,
		"has everyone paid me":                            query.Owed,
		"what has everyone paid me this year":             query.Payments,
		"how many jobs just need an invoice":              query.Uninvoiced,
		"what do I have every day next week":              query.Schedule,
		"how much do I keep after expenses":               query.Profit,
		"if everybody paid me today how much would I get": query.Owed,
		"how long before I see money from Lone Oak":       query.DaysToPay,
		"mils last week":                                  query.Miles,
		"what time des my next appointment start":         query.Schedule,
		"is Lone Oak paid in full":                        query.Owed,
		"when does Lone Oak usually pay":                  query.DaysToPay,
		"earnings for the week of January 10":             query.Income,
		"what is open":                                    query.Owed,
		"how many entries did I make":                     query.Journal,
		"what did I get from Lone Oak in May":             query.Payments,
		"how much do I have coming from Lone Oak":         query.Owed,
		"what did I purchase last month":                  query.Expenses,
	} {
		result := parser.Parse(question, buildContext())

		assert.Equal(t, parser.Understood, result.Outcome, question)
		assert.Equal(t, expected, result.Query.Topic, question)
	}
}

func TestStrandedPrepositionDoesNotOpenThePeriod(t *testing.T) {
	assert.Equal(t, "in December 2026", parser.Parse("what did I spend last month on", buildContext()).Query.Period.Describe())
}

// FuzzParse checks that any text parses, that a query survives the round trip through the app,
// and that adding an unknown company to a question never leaves it understood.
func FuzzParse(f *testing.F) {
	for _, question := range []string{
		"How much am I owed?", "refis for lone oak in twenty twenty six", "INV-0009", "invoices over $1,250.50 due by 2/14/27",
		"who's my 1:30 tmrw", "between nov 15 and the 3rd of dec", "my CPA is nosy, miles for José O’Brien?", "file LO-26-4410", "",
	} {
		f.Add(question, "and last month?")
	}
	f.Fuzz(func(t *testing.T, question, followUp string) {
		context := buildContext()
		result := parser.Parse(question, context)
		if result.Outcome != parser.Understood {
			return
		}
		encoded, err := json.Marshal(result.Query)
		require.NoError(t, err)
		require.NoError(t, json.Unmarshal(encoded, &context.Previous))
		require.True(t, context.Previous.IsValid())

		assert.NotEqual(t, parser.Understood, parser.Parse(question+" for Zyxwvut", context).Outcome)
		if next := parser.Parse(followUp, context); next.Outcome == parser.Understood {
			assert.True(t, next.Query.IsValid())
		}
	})
}
