package parser_test

import (
	"encoding/json"
	"fmt"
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

func TestNamesResolveToFilters(t *testing.T) {
	loneOak, brightline := query.Filters{query.Company: {"Lone Oak Title"}}, query.Filters{query.Company: {"Brightline Closings, LLC"}}
	for name, expected := range map[string]query.Filters{
		"loneoak":                 loneOak,
		"Oak Title":               loneOak,
		"bright line":             brightline,
		"bright lien":             brightline,
		"brigthline":              brightline,
		"Brightline Closings LLC": brightline,
		"sign and seal":           {query.Company: {"Sign & Seal"}},
		"the OBriens":             {query.Signer: {"José O’Brien"}},
		"bill young":              {query.Signer: {"Bill Young"}},
		"austin":                  {query.Signer: {"Austin Ford"}},
		"people in austin":        {query.City: {"Austin"}},
		"file 4410":               {query.FileNumber: {"LO-26-4410"}},
	} {
		result := parser.Parse("miles driven for "+name, buildContext())

		assert.Equal(t, expected, result.Query.Filters, name)
	}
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

func TestUnknownCompanyOfKnownWordsGetsNoQuery(t *testing.T) {
	for _, name := range []string{"first choice", "best signing", "quick sign", "great land", "top title company", "ready sign", "lone point"} {
		for _, format := range []string{
			"what does %s owe me", "has %s paid me", "is %s late", "%s balance", "what did I earn from %s last month", "average fee with %s",
		} {
			question := fmt.Sprintf(format, name)

			assert.Equal(t, parser.Unsure, parser.Parse(question, buildContext()).Outcome, question)
		}
	}
}

func TestUnknownSignerOfKnownWordsGetsNoQuery(t *testing.T) {
	for _, question := range []string{
		"what time is the price signing", "how much was the miles closing", "where is the bill cash signing",
		"what did I charge mr best", "what ID did mark price show me for my journal",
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

func TestAsideThatMayBeAConditionGetsNoQuery(t *testing.T) {
	for _, question := range []string{
		"Lone Oak just paid me, how much am I owed now",
		"Just finished a refi, how much have I made today",
		"About to call Acme, what's the balance?",
		"what did I earn last month, just the hospital ones",
	} {
		assert.Equal(t, parser.Unsure, parser.Parse(question, buildContext()).Outcome, question)
	}
}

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
