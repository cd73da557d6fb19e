// Package files stores the content of attachments.
package files

import (
	"context"
	"io"

	"github.com/google/uuid"
)

// Store keeps file content by owner and attachment id.
type Store interface {
	// Put replaces the content atomically.
	Put(ctx context.Context, ownerID, id uuid.UUID, content io.ReadSeeker) error
	// Open returns an error that wraps fs.ErrNotExist when there is no such file.
	Open(ctx context.Context, ownerID, id uuid.UUID) (io.ReadCloser, error)
}

// Config selects and configures a Store.
type Config struct {
	Directory string `env:"FILES_DIRECTORY,notEmpty"`
}

// NewStore returns the Store that config describes.
func NewStore(config Config) (Store, error) {
	return NewDirectoryStore(config.Directory)
}
