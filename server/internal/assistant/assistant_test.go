package assistant_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/api"
	"inkroute.app/server/dev/apitest"
	"inkroute.app/server/internal/app"
)

var completed = apitest.Values{"status": "completed"}

func askQuestion(t *testing.T, client *apitest.Client, question string) api.AssistantAnswer {
	t.Helper()
	return sendRequest(t, client, api.AssistantRequest{Question: question})
}

func sendRequest(t *testing.T, client *apitest.Client, request api.AssistantRequest) api.AssistantAnswer {
	t.Helper()
	return apitest.DecodeOK[api.AssistantAnswer](t, client.SendJSON(t, http.MethodPost, "/ai/assistant", request))
}

// addSentInvoice adds a company with an unpaid invoice of 150 dollars, and returns the id of that invoice.
func addSentInvoice(t *testing.T, client *apitest.Client, companyName string) uuid.UUID {
	t.Helper()
	company := apitest.BuildCompany(companyName, nil)
	invoice := apitest.BuildInvoice(company.ID, apitest.Values{"sentAt": apitest.Instant})
	client.MustPush(t, company, invoice)
	return invoice.ID
}

func TestAnswerStatesTheBalanceAndCitesItsInvoices(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	invoiceIDs := []uuid.UUID{addSentInvoice(t, client, "Lone Oak Title"), addSentInvoice(t, client, "Summit Signing")}

	answer := askQuestion(t, client, "How much am I owed?")

	assert.Equal(t, "You’re owed $300.00 on 2 unpaid invoices as of today.", answer.Text)
	assert.Equal(t, invoiceIDs, answer.CitedIds)
}

func TestAnswerUsesNoRecordsOfAnotherOwner(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	owner, otherOwner := server.SignIn(t, "dana"), server.SignIn(t, "lee")
	company := apitest.BuildCompany("Summit Signing", nil)
	owner.MustPush(t, company, apitest.BuildOrder(company.ID, completed), apitest.BuildPayment(addSentInvoice(t, owner, "Lone Oak Title"), 5000, nil))
	addJournalEntry(t, owner, nil, "Mei Lin")

	for _, question := range []string{"amount owed", "income", "payments", "unbilled work", "journal entry 1", "address for Okafor", "Lone Oak balance"} {
		require.NotEmpty(t, askQuestion(t, owner, question).CitedIds, question)
		assert.Empty(t, askQuestion(t, otherOwner, question).CitedIds, question)
	}
}

func TestDeletedRowsCountNowhere(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	company := apitest.BuildCompany("Summit Signing", nil)
	noShow := apitest.BuildOrder(company.ID, apitest.Values{"status": "no_show"})
	client.MustPush(t, company, noShow)
	rowsByQuestion := map[string]api.Change{
		"signings done": apitest.BuildOrder(company.ID, completed),
		"payments":      apitest.BuildPayment(addSentInvoice(t, client, "Lone Oak Title"), 5000, nil),
		"trip fees": apitest.BuildCreate(api.RecordTypeOrderFees, apitest.Values{
			"orderId": noShow.ID, "kind": "trip", "amountCents": 5000, "serviceDate": "2027-01-05",
		}),
		"miles": apitest.BuildCreate(api.RecordTypeTrips, apitest.Values{
			"date": "2027-01-05", "origin": "Home", "destination": "Round Rock", "miles": 24, "roundTrip": true, "purpose": "Signing",
		}),
		"expenses": apitest.BuildCreate(api.RecordTypeExpenses, apitest.Values{
			"date": "2027-01-05", "category": "printing", "amountCents": 4000, "vendor": "Northside Print", "notes": "",
		}),
	}

	for question, row := range rowsByQuestion {
		client.MustPush(t, row)
		require.Len(t, askQuestion(t, client, question).CitedIds, 1, question)
		client.MustPush(t, apitest.BuildDelete(row))
		assert.Empty(t, askQuestion(t, client, question).CitedIds, question)
	}
}

func TestPeriodsFollowTheTimezoneOfTheProfile(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t, func(dependencies *app.Dependencies) {
		dependencies.Now = func() time.Time { return time.Date(2027, time.January, 1, 7, 0, 0, 0, time.UTC) }
	})
	company := apitest.BuildCompany("Lone Oak Title", nil)
	client.MustPush(t, company,
		apitest.BuildUpdate(api.Change{Type: api.RecordTypeProfiles, ID: client.Session.OwnerID}, apitest.Values{"timezone": "America/Los_Angeles"}),
		apitest.BuildOrder(company.ID, apitest.Values{"status": "completed", "startsAt": "2027-01-01T05:00:00.000Z"}))

	answer := askQuestion(t, client, "What did I earn this year?")

	assert.Contains(t, answer.Text, "You earned $150.00 from 1 order in 2026.")
}

func TestFigureCountsMoreRecordsThanAnAnswerCanCite(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	changes := []api.Change{apitest.BuildCompany("Lone Oak Title", nil)}
	for range 501 {
		changes = append(changes, apitest.BuildOrder(changes[0].ID, completed))
	}
	client.MustPush(t, changes...)

	answer := askQuestion(t, client, "What have I earned?")

	assert.Contains(t, answer.Text, "$75,150.00 from 501 orders")
	assert.Len(t, answer.CitedIds, 500)
}

func TestListOfLongNamesStaysWithinTheTextLimit(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	name := strings.Repeat("é", 120)
	changes := []api.Change{apitest.BuildCompany("Lone Oak Title", nil)}
	for range 12 {
		changes = append(changes, apitest.BuildOrder(changes[0].ID, apitest.Values{"status": "completed", "signerNames": []string{name, name, name, name}}))
	}
	client.MustPush(t, changes...)

	assert.Len(t, []rune(askQuestion(t, client, "List the signings I did").Text), 5000)
}

func TestPronounInFollowUpRefersToTheDescribedRecord(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	oldestID := addSentInvoice(t, client, "Lone Oak Title")
	addSentInvoice(t, client, "Summit Signing")
	previous := askQuestion(t, client, "What’s my oldest unpaid invoice?")

	answer := sendRequest(t, client, api.AssistantRequest{Question: "When is it due?", PreviousQuery: previous.Query})

	assert.Equal(t, []uuid.UUID{oldestID}, answer.CitedIds)
}

func TestInvalidPreviousQueryIsIgnored(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)

	for _, previous := range []api.AssistantQuery{{}, {"topic": "salaries"}, {"topic": "owed", "period": 7}, {
		"topic": "owed", "operation": "total", "measure": "sum", "filters": apitest.Values{"invoiceNumber": []string{"\x00"}},
	}} {
		answer := sendRequest(t, client, api.AssistantRequest{Question: "and last month?", PreviousQuery: &previous})

		assert.Contains(t, answer.Text, "I’m not sure")
	}
}

func TestAmbiguousCompanyIsNamedInsteadOfGuessed(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	addSentInvoice(t, client, "Lone Oak Title")
	addSentInvoice(t, client, "Lone Star Escrow")

	answer := askQuestion(t, client, "What does Lone owe?")

	assert.Contains(t, answer.Text, "I’m not sure whether you mean Lone Oak Title or Lone Star Escrow.")
	assert.Empty(t, answer.CitedIds)
}

func TestEverySuggestionIsAnswered(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	isAsked := map[string]bool{}

	for questions := []string{"Miles this year", "Journal entries"}; len(questions) > 0; questions = questions[1:] {
		if !isAsked[questions[0]] {
			isAsked[questions[0]] = true
			answer := askQuestion(t, client, questions[0])
			assert.NotNil(t, answer.Query, questions[0])
			questions = append(questions, answer.Suggestions...)
		}
	}
}
