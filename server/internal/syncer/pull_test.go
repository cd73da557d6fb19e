package syncer_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/api"
	"inkroute.app/server/dev/apitest"
	"inkroute.app/server/internal/syncer"
)

func buildMessages(count int) []api.Change {
	changes := make([]api.Change, count)
	for index := range changes {
		changes[index] = apitest.BuildCreate(api.RecordTypeAssistantMessages, apitest.Values{"role": "user", "text": "hello", "citedIds": []string{}})
	}
	return changes
}

func TestPullReturnsOnlyRowsAfterCursor(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	_, order := createOrder(t, client)
	cursor := client.Pull(t, "").Cursor
	client.MustPush(t, buildNotesUpdate(order, "edited"))

	page := client.Pull(t, cursor)

	assert.Len(t, page.Records.Orders, 1)
	assert.Empty(t, page.Records.Companies)
}

func TestPageMatchesContract(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	company, _ := createOrder(t, client)
	invoice := apitest.BuildInvoice(company.ID, nil)
	client.MustPush(t, invoice, apitest.BuildPayment(invoice.ID, 100, nil))
	spec, err := api.LoadSpec()
	require.NoError(t, err)

	page := apitest.DecodeOK[any](t, client.Get(t, "/sync"))

	assert.NoError(t, spec.Components.Schemas["SyncPage"].Value.VisitJSON(page))
}

func TestPageNeverEndsInsideOneSyncVersion(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	const changeCount = syncer.PageRowCount/3 + 10
	for range 3 {
		client.MustPush(t, buildMessages(changeCount)...)
	}
	client.MustPush(t, buildMessages(1)...)

	firstPage := client.Pull(t, "")
	secondPage := client.Pull(t, firstPage.Cursor)

	assert.Len(t, firstPage.Records.AssistantMessages, 3*changeCount)
	assert.True(t, firstPage.HasMore)
	assert.Len(t, secondPage.Records.AssistantMessages, 1)
	assert.False(t, secondPage.HasMore)
}

func TestPageHasEveryRecordTypeOfItsLastSyncVersion(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	for range 2 {
		client.MustPush(t, buildMessages(syncer.PageRowCount/2-1)...)
	}
	createOrder(t, client)

	records := client.Pull(t, "").Records

	assert.Len(t, records.Companies, 1)
	assert.Len(t, records.Orders, 1)
}

func TestPullDoesNotSkipTransactionThatCommitsLate(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	_, order := createOrder(t, client)
	rowLock, err := client.Server.Pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = rowLock.Exec(t.Context(), "SELECT FROM orders FOR UPDATE")
	require.NoError(t, err)
	var pushes sync.WaitGroup
	pushes.Go(func() { client.Push(t, buildNotesUpdate(order, "late")) })
	waitForBlockedQueries(t, client, 1)
	pushes.Go(func() { client.Push(t, apitest.BuildCompany("Summit Signing", nil)) })
	waitForBlockedQueries(t, client, 2)

	cursor := client.Pull(t, "").Cursor
	require.NoError(t, rowLock.Rollback(t.Context()))
	pushes.Wait()

	page := client.Pull(t, cursor)
	assert.Len(t, page.Records.Orders, 1)
	assert.Len(t, page.Records.Companies, 1)
}

func waitForBlockedQueries(t *testing.T, client *apitest.Client, expectedCount int) {
	t.Helper()
	const query = "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
	require.Eventually(t, func() bool {
		var count int
		return client.Server.Pool.QueryRow(t.Context(), query).Scan(&count) == nil && count == expectedCount
	}, 20*time.Second, 10*time.Millisecond)
}

func TestPullRefusesCursorAheadOfServer(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)

	apitest.RequireError(t, client.Get(t, "/sync?since=99"), http.StatusConflict, api.ErrorCodeCursorAhead)
}

func TestPullRefusesLostCursorAfterRestoredDatabaseCatchesUp(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	client.MustPush(t, buildMessages(1)...)
	lostCursor := client.Pull(t, "").Cursor
	_, err := client.Server.Pool.Exec(t.Context(), "DELETE FROM assistant_messages; DELETE FROM sync_history; UPDATE accounts SET sync_version = 1")
	require.NoError(t, err)
	client.MustPush(t, buildMessages(1)...)
	client.MustPush(t, buildMessages(1)...)

	apitest.RequireError(t, client.Get(t, "/sync?since="+lostCursor), http.StatusConflict, api.ErrorCodeCursorAhead)
}

func TestPushRefusesCursorAheadOfServer(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	changeset := api.Changeset{ID: uuid.New(), UpdatedAt: time.Now(), Changes: buildMessages(1)}

	response := client.SendJSON(t, http.MethodPost, "/sync/outbox?since=2", changeset)

	apitest.RequireError(t, response, http.StatusConflict, api.ErrorCodeCursorAhead)
}
