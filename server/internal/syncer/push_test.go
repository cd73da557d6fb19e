package syncer_test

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
)

func createOrder(t *testing.T, client *apitest.Client) (company, order api.Change) {
	t.Helper()
	company = apitest.BuildCompany("Lone Oak Title", nil)
	order = apitest.BuildOrder(company.ID, nil)
	client.MustPush(t, company, order)
	return company, order
}

func getOrder(t *testing.T, client *apitest.Client) api.Order {
	t.Helper()
	orders := client.Pull(t, "").Records.Orders
	require.Len(t, orders, 1)
	return orders[0]
}

func buildNotesUpdate(order api.Change, notes string) api.Change {
	return apitest.BuildUpdate(order, apitest.Values{"notes": notes})
}

func TestReplayChangesNothingAndReturnsCurrentRows(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	_, order := createOrder(t, client)
	changeset := api.Changeset{ID: uuid.New(), UpdatedAt: time.Now().Add(time.Hour), Changes: []api.Change{buildNotesUpdate(order, "first")}}
	client.SendJSON(t, http.MethodPost, "/sync/outbox", changeset)
	client.MustPush(t, buildNotesUpdate(order, "second"))

	response := client.SendJSON(t, http.MethodPost, "/sync/outbox", changeset)

	assert.Equal(t, "second", apitest.DecodeOK[api.PushResult](t, response).Records.Orders[0].Notes)
}

func TestReplayDoesNotMoveCursor(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	changeset := api.Changeset{ID: uuid.New(), UpdatedAt: time.Now(), Changes: buildMessages(1)}
	client.SendJSON(t, http.MethodPost, "/sync/outbox", changeset)
	cursor := client.Pull(t, "").Cursor

	response := client.SendJSON(t, http.MethodPost, "/sync/outbox?since="+cursor, changeset)

	require.Equal(t, http.StatusOK, response.StatusCode)
	assert.Equal(t, cursor, client.Pull(t, cursor).Cursor)
}

func TestRejectedChangesetWritesNoRow(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	company := apitest.BuildCompany("Lone Oak Title", nil)

	response := client.Push(t, company, apitest.BuildOrder(company.ID, apitest.Values{"feeCents": -1}))

	apitest.RequireRejection(t, response, api.ErrorCodeInvalidRecord)
	assert.Empty(t, client.Pull(t, "").Records.Companies)
}

func TestChangesetMayListChildBeforeParent(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	company := apitest.BuildCompany("Lone Oak Title", nil)

	records := client.MustPush(t, apitest.BuildOrder(company.ID, nil), company)

	assert.Len(t, records.Orders, 1)
}

func TestEditsToDifferentFieldsBothSurvive(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	_, order := createOrder(t, client)
	client.MustPush(t, buildNotesUpdate(order, "gate code 4410"))

	client.PushAt(t, time.Now().Add(-time.Hour), apitest.BuildUpdate(order, apitest.Values{"feeCents": 20000}))

	merged := getOrder(t, client)
	assert.Equal(t, "gate code 4410", merged.Notes)
	assert.Equal(t, 20000, merged.FeeCents)
}

func TestOlderEditToSameFieldLoses(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	_, order := createOrder(t, client)
	client.MustPush(t, buildNotesUpdate(order, "newer"))

	client.PushAt(t, time.Now().Add(-time.Hour), buildNotesUpdate(order, "older"))

	assert.Equal(t, "newer", getOrder(t, client).Notes)
}

func TestTieGoesToLaterArrival(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	_, order := createOrder(t, client)
	updatedAt := time.Now()
	client.PushAt(t, updatedAt, buildNotesUpdate(order, "first"))

	client.PushAt(t, updatedAt, buildNotesUpdate(order, "second"))

	assert.Equal(t, "second", getOrder(t, client).Notes)
}

func TestFutureStampDoesNotBlockLaterEdits(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	_, order := createOrder(t, client)
	client.PushAt(t, time.Now().AddDate(1, 0, 0), buildNotesUpdate(order, "wrong clock"))

	client.MustPush(t, buildNotesUpdate(order, "correct clock"))

	assert.Equal(t, "correct clock", getOrder(t, client).Notes)
}

func TestClampTimeIgnoresServerClockMovingBackward(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	_, order := createOrder(t, client)
	client.MustPush(t, buildNotesUpdate(order, "first"))
	client.Server.AdvanceClock(-time.Hour)

	client.PushAt(t, time.Now(), buildNotesUpdate(order, "second"))

	assert.Equal(t, "second", getOrder(t, client).Notes)
}

func TestCreatingExistingRowChangesNothing(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	_, order := createOrder(t, client)
	order.Values["feeCents"] = 1

	client.MustPush(t, order)

	assert.Equal(t, 15000, getOrder(t, client).FeeCents)
}

func TestCreatingDeletedRowRestoresIt(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	_, order := createOrder(t, client)
	client.MustPush(t, apitest.BuildDelete(order))

	client.MustPush(t, order)

	assert.Nil(t, getOrder(t, client).DeletedAt)
}

func TestEditDoesNotRestoreDeletedRow(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	_, order := createOrder(t, client)
	client.MustPush(t, apitest.BuildDelete(order))

	client.MustPush(t, buildNotesUpdate(order, "late edit"))

	assert.NotNil(t, getOrder(t, client).DeletedAt)
}

func TestInvalidValueIsRejectedWithItsFieldName(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	_, order := createOrder(t, client)
	for expectedField, values := range map[string]apitest.Values{
		"feeCents":      {"feeCents": 1e12},
		"notes":         {"notes": strings.Repeat("x", 5001)},
		"signerNames.0": {"signerNames": []any{7}},
		"syncVersion":   {"syncVersion": 99},
		"ownerId":       {"ownerId": uuid.New()},
		"startsAt":      {"status": "completed"},
	} {
		t.Run(expectedField, func(t *testing.T) {
			rejection := apitest.RequireRejection(t, client.Push(t, apitest.BuildUpdate(order, values)), api.ErrorCodeInvalidRecord)

			assert.Contains(t, rejection.Fields, expectedField)
			assert.Equal(t, &order.ID, rejection.RecordID)
		})
	}
}

func TestValueThatPostgreSQLRefusesIsRejected(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	_, order := createOrder(t, client)
	for name, values := range map[string]apitest.Values{
		"U+0000 in text":             {"notes": "a\x00b"},
		"impossible date":            {"status": "accepted", "startsAt": nil, "appointmentDate": "2027-02-31"},
		"scheduled without startsAt": {"status": "scheduled", "startsAt": nil, "appointmentDate": nil},
	} {
		t.Run(name, func(t *testing.T) {
			apitest.RequireRejection(t, client.Push(t, apitest.BuildUpdate(order, values)), api.ErrorCodeInvalidRecord)
		})
	}
}
