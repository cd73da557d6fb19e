package account_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/api"
	"inkroute.app/server/dev/apitest"
	"inkroute.app/server/internal/files"
)

func deleteAccount(t *testing.T, client *apitest.Client) {
	t.Helper()
	require.Equal(t, http.StatusNoContent, client.Send(t, http.MethodDelete, "/account", nil, nil).StatusCode)
}

// countRowsByTable counts, in every table of the database, the rows that mention the id or the email of the owner.
func countRowsByTable(t *testing.T, client *apitest.Client) (rowCounts map[string]int, tablesWithoutRows []string) {
	t.Helper()
	pool := client.Server.Pool
	rows, err := pool.Query(t.Context(), "SELECT tablename FROM pg_tables WHERE schemaname = current_schema()")
	require.NoError(t, err)
	tableNames, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	patterns := []string{"%" + client.Session.OwnerID.String() + "%", "%" + client.Session.Email + "%"}
	rowCounts = map[string]int{}
	for _, tableName := range tableNames {
		var rowCount int
		query := fmt.Sprintf("SELECT count(*) FROM %s AS stored WHERE stored::text LIKE ANY($1)", pgx.Identifier{tableName}.Sanitize())
		require.NoError(t, pool.QueryRow(t.Context(), query, patterns).Scan(&rowCount))
		if rowCount == 0 {
			tablesWithoutRows = append(tablesWithoutRows, tableName)
		} else {
			rowCounts[tableName] = rowCount
		}
	}
	return rowCounts, tablesWithoutRows
}

func TestDeleteAccountLeavesOnlyBareID(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	fillEveryTable(t, client)
	_, tablesWithoutRows := countRowsByTable(t, client)
	require.ElementsMatch(t, []string{"deleted_accounts", "rate_limits", "record_columns", "schema_migrations"}, tablesWithoutRows,
		"fillEveryTable must write to every table that can name an owner")

	deleteAccount(t, client)

	rowCounts, _ := countRowsByTable(t, client)
	assert.Equal(t, map[string]int{"deleted_accounts": 1}, rowCounts)
	directoryEntries, err := os.ReadDir(client.Server.FilesDirectory)
	require.NoError(t, err)
	assert.Empty(t, directoryEntries)
}

func TestDeleteAccountKeepsOtherOwners(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	otherClient := client.Server.SignIn(t, "sam")
	otherFile := fillEveryTable(t, otherClient)
	expectedRowCounts, _ := countRowsByTable(t, otherClient)

	deleteAccount(t, client)

	rowCounts, _ := countRowsByTable(t, otherClient)
	assert.Equal(t, expectedRowCounts, rowCounts)
	assert.FileExists(t, otherFile.Path)
}

func TestDeleteAccountTellsOtherDevices(t *testing.T) {
	t.Parallel()
	phone := apitest.NewSignedInClient(t)
	tablet := phone.Server.SignIn(t, "dana")
	socket := tablet.OpenEvents(t)
	apitest.RequireSignal(t, socket)

	deleteAccount(t, phone)

	apitest.RequireSignal(t, socket)
	apitest.RequireError(t, tablet.Get(t, "/sync"), http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
}

func TestSignInAfterDeletionCreatesEmptyAccount(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	client.UploadOrderDocument(t)
	deleteAccount(t, client)

	newClient := client.Server.SignIn(t, "dana")

	assert.NotEqual(t, client.Session.OwnerID, newClient.Session.OwnerID)
	assert.Empty(t, newClient.Pull(t, "").Records.Orders)
}

type unavailableStore struct{ files.Store }

func (unavailableStore) DeleteOwner(context.Context, uuid.UUID) error {
	return errors.New("the file store is unavailable")
}

func TestDeleteAccountSucceedsWhileFileStoreIsUnavailable(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t, apitest.WithFileStore(unavailableStore{}))

	deleteAccount(t, client)

	apitest.RequireError(t, client.Get(t, "/sync"), http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
}
