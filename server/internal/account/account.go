// Package account deletes accounts.
package account

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"inkroute.app/server/internal/files"
	"inkroute.app/server/internal/postgres/db"
)

const deletionTimeout = 5 * time.Minute

// Service deletes the rows and the files of an owner.
type Service struct {
	Pool      *pgxpool.Pool
	FileStore files.Store
	Logger    *slog.Logger
}

// Delete removes everything of ownerID except its bare id, and signals its devices, whose next pull gets
// account_deleted. It continues when the client disconnects.
//
// The rows go first, so that a failure never leaves an account without its files. Once they are gone the deletion
// has succeeded: a background job removes any file that remains.
func (s *Service) Delete(ctx context.Context, ownerID uuid.UUID) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), deletionTimeout)
	defer cancel()
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		queries := db.New(tx)
		if err := queries.DeleteAccount(ctx, ownerID); err != nil {
			return err
		}
		return queries.NotifyOwner(ctx, ownerID)
	})
	if err != nil {
		return fmt.Errorf("delete account %s: %w", ownerID, err)
	}
	if err := s.FileStore.DeleteOwner(ctx, ownerID); err != nil {
		s.Logger.ErrorContext(ctx, "delete files of deleted account", "owner_id", ownerID, "error", err)
	}
	return nil
}
