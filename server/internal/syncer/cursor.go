package syncer

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
	"inkroute.app/server/internal/postgres/db"
)

// resolveCursor returns the sync version of cursor and the latest sync version of the owner.
// It refuses a cursor that this database did not issue, which means that it lost writes the device has seen.
func resolveCursor(ctx context.Context, queries *db.Queries, ownerID uuid.UUID, cursor string) (version, latestVersion int64, err error) {
	if cursor != "" {
		versionText, _, _ := strings.Cut(cursor, ".")
		if version, err = strconv.ParseInt(versionText, 10, 64); err != nil || version < 0 {
			return 0, 0, apperror.NewForField(api.ErrorCodeInvalidRequest, "since", "is not a cursor from this server")
		}
	}
	expectedCursor, latestVersion, err := loadCursor(ctx, queries, ownerID, version)
	if err != nil {
		return 0, 0, err
	}
	if cursor != "" && (cursor != expectedCursor || version > latestVersion) {
		return 0, 0, apperror.New(api.ErrorCodeCursorAhead, "cursor %s names a write that this database does not have", cursor)
	}
	return version, latestVersion, nil
}

// loadCursor returns the cursor of version, as "version.nonce", and the latest sync version of the owner.
func loadCursor(ctx context.Context, queries *db.Queries, ownerID uuid.UUID, version int64) (cursor string, latestVersion int64, err error) {
	state, err := queries.GetSyncState(ctx, db.GetSyncStateParams{OwnerID: ownerID, SyncVersion: version})
	if err != nil {
		return "", 0, describeAccountError(ownerID, err)
	}
	return fmt.Sprintf("%d.%d", version, state.Nonce), state.LatestVersion, nil
}
