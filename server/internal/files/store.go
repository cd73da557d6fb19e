// Package files stores the content of attachments.
package files

import (
	"context"
	"io"
	"time"

	"github.com/google/uuid"
)

// Store keeps file content by owner and attachment id. Its lists leave out any name that is not a UUID.
type Store interface {
	// Put replaces the content atomically.
	Put(ctx context.Context, ownerID, id uuid.UUID, content io.ReadSeeker) error
	// Open returns an error that wraps fs.ErrNotExist when there is no such file.
	Open(ctx context.Context, ownerID, id uuid.UUID) (io.ReadCloser, error)
	// Delete succeeds when there is no such file.
	Delete(ctx context.Context, ownerID, id uuid.UUID) error
	// DeleteOwner deletes every file of ownerID, and succeeds when there is none.
	DeleteOwner(ctx context.Context, ownerID uuid.UUID) error
	// ListOwnerIDs includes every owner that has a file.
	ListOwnerIDs(ctx context.Context) ([]uuid.UUID, error)
	// ListFiles returns the files of ownerID, in no particular order.
	ListFiles(ctx context.Context, ownerID uuid.UUID) ([]FileInfo, error)
}

// FileInfo describes a stored file.
type FileInfo struct {
	ID         uuid.UUID
	ModifiedAt time.Time
}
