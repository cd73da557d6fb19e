package files_test

import (
	"io"
	"io/fs"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/internal/files"
	"inkroute.app/server/internal/files/s3store"
)

const s3PageObjectCount = 1000

// startS3Store returns a store on an in-memory S3 server that listens on loopback.
func startS3Store(t *testing.T) files.Store {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("inkroute"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	store, err := s3store.New(s3store.Config{
		Bucket: "inkroute", Endpoint: server.URL, Region: "us-east-1", AccessKeyID: "test-key", SecretAccessKey: "test-secret",
	})
	require.NoError(t, err)
	return store
}

func runWithEachStore(t *testing.T, runTest func(t *testing.T, store files.Store, ownerID uuid.UUID)) {
	t.Parallel()
	t.Run("directory", func(t *testing.T) {
		store, err := files.NewDirectoryStore(t.TempDir())
		require.NoError(t, err)
		runTest(t, store, uuid.New())
	})
	t.Run("S3", func(t *testing.T) { runTest(t, startS3Store(t), uuid.New()) })
}

func putFile(t *testing.T, store files.Store, ownerID uuid.UUID) uuid.UUID {
	t.Helper()
	id := uuid.New()
	require.NoError(t, store.Put(t.Context(), ownerID, id, strings.NewReader("original")))
	return id
}

func listFiles(t *testing.T, store files.Store, ownerID uuid.UUID) []files.FileInfo {
	t.Helper()
	fileInfos, err := store.ListFiles(t.Context(), ownerID)
	require.NoError(t, err)
	return fileInfos
}

func TestPutReplacesContent(t *testing.T) {
	runWithEachStore(t, func(t *testing.T, store files.Store, ownerID uuid.UUID) {
		id := putFile(t, store, ownerID)

		require.NoError(t, store.Put(t.Context(), ownerID, id, strings.NewReader("new")))

		file, err := store.Open(t.Context(), ownerID, id)
		require.NoError(t, err)
		defer file.Close()
		content, err := io.ReadAll(file)
		require.NoError(t, err)
		assert.Equal(t, "new", string(content))
	})
}

func TestOpenReportsDeletedFileAsMissing(t *testing.T) {
	runWithEachStore(t, func(t *testing.T, store files.Store, ownerID uuid.UUID) {
		id := putFile(t, store, ownerID)
		require.NoError(t, store.Delete(t.Context(), ownerID, id))

		_, err := store.Open(t.Context(), ownerID, id)

		assert.ErrorIs(t, err, fs.ErrNotExist)
	})
}

func TestDeletingNothingSucceeds(t *testing.T) {
	runWithEachStore(t, func(t *testing.T, store files.Store, ownerID uuid.UUID) {
		assert.NoError(t, store.Delete(t.Context(), ownerID, uuid.New()))
		assert.NoError(t, store.DeleteOwner(t.Context(), ownerID))
	})
}

func TestListFilesDescribesFilesOfOneOwner(t *testing.T) {
	runWithEachStore(t, func(t *testing.T, store files.Store, ownerID uuid.UUID) {
		id := putFile(t, store, ownerID)
		putFile(t, store, uuid.New())

		fileInfos := listFiles(t, store, ownerID)

		require.Len(t, fileInfos, 1)
		assert.Equal(t, id, fileInfos[0].ID)
		assert.WithinDuration(t, time.Now(), fileInfos[0].ModifiedAt, time.Hour)
	})
}

func TestDeleteOwnerKeepsOtherOwners(t *testing.T) {
	runWithEachStore(t, func(t *testing.T, store files.Store, ownerID uuid.UUID) {
		otherOwnerID := uuid.New()
		putFile(t, store, ownerID)
		putFile(t, store, otherOwnerID)

		require.NoError(t, store.DeleteOwner(t.Context(), ownerID))

		ownerIDs, err := store.ListOwnerIDs(t.Context())
		require.NoError(t, err)
		assert.Equal(t, []uuid.UUID{otherOwnerID}, ownerIDs)
	})
}

func TestDeleteOwnerCoversEveryPageOfS3Listing(t *testing.T) {
	t.Parallel()
	store, ownerID := startS3Store(t), uuid.New()
	for range s3PageObjectCount + 1 {
		putFile(t, store, ownerID)
	}

	require.NoError(t, store.DeleteOwner(t.Context(), ownerID))

	assert.Empty(t, listFiles(t, store, ownerID))
}
