package assistant_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"inkroute.app/server/dev/apitest"
)

func TestLanguageModel(t *testing.T) {
	t.Parallel()
	const (
		slangQuestion = "how much moolah am I owed"
		figure        = "You’re owed $150.00 on 1 unpaid invoice as of today."
		notSure       = "I’m not sure"
	)
	buildReply := func(conditions string) string {
		return `{"topic":"owed","operation":"total","measure":"sum","groupBy":"","conditions":[` + conditions + `]}`
	}
	cases := map[string]struct {
		question     string
		statusCode   int
		reply        string
		expectedText string
	}{
		"parses a question that the built-in parser cannot": {slangQuestion, http.StatusOK, buildReply(""), figure},
		"cannot add a name or period that was not asked":    {slangQuestion, http.StatusOK, buildReply(`"Acme Title","in 2019"`), figure},
		"cannot drop an unknown company":                    {"how much am I owed from Acme", http.StatusOK, buildReply(""), notSure},
		"cannot apply an unknown condition":                 {"commercial balance owed to me", http.StatusOK, buildReply(`"commercial"`), notSure},
		"cannot answer a request for advice":                {"can I sue for what I am owed", http.StatusOK, buildReply(""), "I can’t give legal"},
		"cannot supply a figure":                            {slangQuestion, http.StatusOK, `{"text":"You are owed $9.00"}`, notSure},
		"leaves the built-in result when it fails":          {slangQuestion, http.StatusInternalServerError, "", notSure},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			client := apitest.NewSignedInClient(t, apitest.WithLanguageModel(t, testCase.statusCode, testCase.reply))
			addSentInvoice(t, client, "Lone Oak Title")

			assert.Contains(t, askQuestion(t, client, testCase.question).Text, testCase.expectedText)
		})
	}
}
