package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"inkroute.app/server/internal/files"
	"inkroute.app/server/internal/postgres/db"
)

// FileGracePeriod is how long a file outlives its attachment, so that Undo and a restored database still find it.
const FileGracePeriod = 30 * 24 * time.Hour

// Cleaner deletes the rows and files that nothing needs. Each method is idempotent.
//
// It never touches the files of an owner that the database does not know, so a server that starts on an empty or
// wrong database cannot empty the file store.
type Cleaner struct {
	Queries   *db.Queries
	FileStore files.Store
	Now       func() time.Time
}

// DeleteExpiredRows deletes expired sign-in codes, sessions and rate limit counters.
func (c *Cleaner) DeleteExpiredRows(ctx context.Context) error {
	now := c.Now()
	err := errors.Join(
		c.Queries.DeleteExpiredSignInCodes(ctx, now),
		c.Queries.DeleteExpiredSessions(ctx, now),
		c.Queries.DeleteExpiredRateLimits(ctx, now),
	)
	if err != nil {
		return fmt.Errorf("delete expired rows: %w", err)
	}
	return nil
}

// DeleteFilesOfDeletedAccounts completes a deletion that was interrupted, or that overlapped an upload.
func (c *Cleaner) DeleteFilesOfDeletedAccounts(ctx context.Context) error {
	return c.cleanOwners(ctx, c.Queries.FilterDeletedAccountIDs, c.FileStore.DeleteOwner)
}

// DeleteUnreferencedFiles deletes each file older than FileGracePeriod that had no live attachment in that period.
func (c *Cleaner) DeleteUnreferencedFiles(ctx context.Context) error {
	return c.cleanOwners(ctx, c.Queries.FilterExistingAccountIDs, c.deleteUnreferencedFilesOfOwner)
}

// cleanOwners calls cleanOwner for each owner in the file store that filterOwnerIDs returns, even after one call fails.
func (c *Cleaner) cleanOwners(
	ctx context.Context,
	filterOwnerIDs func(context.Context, []uuid.UUID) ([]uuid.UUID, error),
	cleanOwner func(context.Context, uuid.UUID) error,
) error {
	storedOwnerIDs, err := c.FileStore.ListOwnerIDs(ctx)
	if err != nil {
		return err
	}
	ownerIDs, err := filterOwnerIDs(ctx, storedOwnerIDs)
	if err != nil {
		return fmt.Errorf("look up %d owners: %w", len(storedOwnerIDs), err)
	}
	var failures []error
	for _, ownerID := range ownerIDs {
		if err := ctx.Err(); err != nil {
			return err
		}
		failures = append(failures, cleanOwner(ctx, ownerID))
	}
	return errors.Join(failures...)
}

func (c *Cleaner) deleteUnreferencedFilesOfOwner(ctx context.Context, ownerID uuid.UUID) error {
	cutoff := c.Now().Add(-FileGracePeriod)
	storedFiles, err := c.FileStore.ListFiles(ctx, ownerID)
	if err != nil {
		return err
	}
	retainedIDs, err := c.Queries.ListRetainedAttachmentIDs(ctx, db.ListRetainedAttachmentIDsParams{OwnerID: ownerID, Cutoff: cutoff})
	if err != nil {
		return fmt.Errorf("list attachments of owner %s: %w", ownerID, err)
	}
	isRetained := make(map[uuid.UUID]bool, len(retainedIDs))
	for _, id := range retainedIDs {
		isRetained[id] = true
	}
	for _, file := range storedFiles {
		if isRetained[file.ID] || file.ModifiedAt.After(cutoff) {
			continue
		}
		if err := c.FileStore.Delete(ctx, ownerID, file.ID); err != nil {
			return err
		}
	}
	return nil
}
