package parser_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"inkroute.app/server/internal/assistant/parser"
	"inkroute.app/server/internal/assistant/query"
)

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
