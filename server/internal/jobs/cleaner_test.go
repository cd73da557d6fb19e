package jobs_test

import (
	"net/http"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/api"
	"inkroute.app/server/dev/apitest"
	"inkroute.app/server/internal/auth"
	"inkroute.app/server/internal/files"
	"inkroute.app/server/internal/jobs"
	"inkroute.app/server/internal/postgres/db"
)

const (
	withinGracePeriod = jobs.FileGracePeriod - time.Hour
	pastGracePeriod   = jobs.FileGracePeriod + time.Hour
)

// startServerWithCleaner returns a signed-in client, and a Cleaner on the database, files and clock of its server.
func startServerWithCleaner(t *testing.T) (*apitest.Client, *jobs.Cleaner) {
	t.Helper()
	client := apitest.NewSignedInClient(t)
	fileStore, err := files.NewDirectoryStore(client.Server.FilesDirectory)
	require.NoError(t, err)
	return client, &jobs.Cleaner{Queries: db.New(client.Server.Pool), FileStore: fileStore, Now: client.Server.Now}
}

// putFileWithoutAttachment returns the path of the new file.
func putFileWithoutAttachment(t *testing.T, server *apitest.Server, fileStore files.Store, ownerID uuid.UUID) string {
	t.Helper()
	id := uuid.New()
	require.NoError(t, fileStore.Put(t.Context(), ownerID, id, strings.NewReader("content")))
	return filepath.Join(server.FilesDirectory, ownerID.String(), id.String())
}

func TestDeleteExpiredRows(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		elapsed        time.Duration
		expectedTables []string
	}{
		"keeps valid rows":     {time.Minute, []string{"rate_limits", "sessions", "sign_in_codes"}},
		"deletes expired rows": {auth.SessionLifetime + time.Minute, nil},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			client, cleaner := startServerWithCleaner(t)
			client.SendJSON(t, http.MethodPost, "/auth/code", api.CodeRequest{Email: client.Session.Email})
			client.Server.AdvanceClock(testCase.elapsed)

			require.NoError(t, cleaner.DeleteExpiredRows(t.Context()))

			var tablesWithRows []string
			require.NoError(t, client.Server.Pool.QueryRow(t.Context(), `SELECT array(
				SELECT 'rate_limits' FROM rate_limits UNION SELECT 'sessions' FROM sessions UNION SELECT 'sign_in_codes' FROM sign_in_codes
			)`).Scan(&tablesWithRows))
			assert.ElementsMatch(t, testCase.expectedTables, tablesWithRows)
		})
	}
}

func TestFilesOfLiveAttachmentsAreKept(t *testing.T) {
	t.Parallel()
	client, cleaner := startServerWithCleaner(t)
	document, receipt := client.UploadOrderDocument(t), client.UploadReceipt(t)
	client.Server.AdvanceClock(pastGracePeriod)

	require.NoError(t, cleaner.DeleteUnreferencedFiles(t.Context()))

	assert.FileExists(t, document.Path)
	assert.FileExists(t, receipt.Path)
}

func TestFileOfDeletedAttachmentIsDeletedAfterGracePeriod(t *testing.T) {
	t.Parallel()
	client, cleaner := startServerWithCleaner(t)
	document := client.UploadOrderDocument(t)
	client.MustPush(t, apitest.BuildDelete(document.Attachment))
	client.Server.AdvanceClock(pastGracePeriod)

	require.NoError(t, cleaner.DeleteUnreferencedFiles(t.Context()))

	assert.NoFileExists(t, document.Path)
}

func TestFilesOfDeletedParentsAreDeletedAfterGracePeriod(t *testing.T) {
	t.Parallel()
	client, cleaner := startServerWithCleaner(t)
	document, receipt := client.UploadOrderDocument(t), client.UploadReceipt(t)
	client.MustPush(t, apitest.BuildDelete(document.Parent), apitest.BuildDelete(receipt.Parent))
	client.Server.AdvanceClock(pastGracePeriod)

	require.NoError(t, cleaner.DeleteUnreferencedFiles(t.Context()))

	assert.NoFileExists(t, document.Path)
	assert.NoFileExists(t, receipt.Path)
}

func TestGracePeriodStartsAtDeletion(t *testing.T) {
	t.Parallel()
	client, cleaner := startServerWithCleaner(t)
	document, receipt := client.UploadOrderDocument(t), client.UploadReceipt(t)
	client.Server.AdvanceClock(pastGracePeriod)
	client.MustPush(t, apitest.BuildDelete(document.Attachment), apitest.BuildDelete(document.Parent), apitest.BuildDelete(receipt.Parent))
	client.Server.AdvanceClock(withinGracePeriod)

	require.NoError(t, cleaner.DeleteUnreferencedFiles(t.Context()))

	assert.FileExists(t, document.Path)
	assert.FileExists(t, receipt.Path)
}

func TestFileWithoutAttachmentIsDeletedOnlyAfterGracePeriod(t *testing.T) {
	t.Parallel()
	client, cleaner := startServerWithCleaner(t)
	path := putFileWithoutAttachment(t, client.Server, cleaner.FileStore, client.Session.OwnerID)
	require.NoError(t, cleaner.DeleteUnreferencedFiles(t.Context()))
	require.FileExists(t, path)
	client.Server.AdvanceClock(pastGracePeriod)

	require.NoError(t, cleaner.DeleteUnreferencedFiles(t.Context()))

	assert.NoFileExists(t, path)
}

func TestFilesOfUnknownOwnerAreKept(t *testing.T) {
	t.Parallel()
	client, cleaner := startServerWithCleaner(t)
	path := putFileWithoutAttachment(t, client.Server, cleaner.FileStore, uuid.New())
	client.Server.AdvanceClock(pastGracePeriod)

	require.NoError(t, cleaner.DeleteUnreferencedFiles(t.Context()))
	require.NoError(t, cleaner.DeleteFilesOfDeletedAccounts(t.Context()))

	assert.FileExists(t, path)
}

func TestFileLeftByAccountDeletionIsDeletedAtOnce(t *testing.T) {
	t.Parallel()
	client, cleaner := startServerWithCleaner(t)
	otherDocument := client.Server.SignIn(t, "sam").UploadOrderDocument(t)
	client.Send(t, http.MethodDelete, "/account", nil, nil)
	path := putFileWithoutAttachment(t, client.Server, cleaner.FileStore, client.Session.OwnerID)

	require.NoError(t, cleaner.DeleteFilesOfDeletedAccounts(t.Context()))

	assert.NoFileExists(t, path)
	assert.FileExists(t, otherDocument.Path)
}
