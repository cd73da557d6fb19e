package files

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"

	"github.com/google/uuid"
)

// DirectoryStore keeps each owner's files in a subdirectory of a local directory.
type DirectoryStore struct {
	directory string
}

// NewDirectoryStore creates directory if it is missing.
func NewDirectoryStore(directory string) (*DirectoryStore, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create files directory: %w", err)
	}
	return &DirectoryStore{directory: directory}, nil
}

// Put implements Store.
func (s *DirectoryStore) Put(_ context.Context, ownerID, id uuid.UUID, content io.ReadSeeker) error {
	path := s.getPath(ownerID, id)
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return fmt.Errorf("create directory for file %s: %w", id, err)
	}
	temporaryFile, err := os.CreateTemp(filepath.Dir(path), "partial-*")
	if err != nil {
		return fmt.Errorf("create file %s: %w", id, err)
	}
	defer os.Remove(temporaryFile.Name())

	_, copyErr := io.Copy(temporaryFile, content)
	if err := errors.Join(copyErr, temporaryFile.Sync(), temporaryFile.Close()); err != nil {
		return fmt.Errorf("write file %s: %w", id, err)
	}
	if err := os.Rename(temporaryFile.Name(), path); err != nil {
		return fmt.Errorf("rename file %s: %w", id, err)
	}
	return nil
}

// Open implements Store.
func (s *DirectoryStore) Open(_ context.Context, ownerID, id uuid.UUID) (io.ReadCloser, error) {
	file, err := os.Open(s.getPath(ownerID, id))
	if err != nil {
		return nil, fmt.Errorf("open file %s: %w", id, err)
	}
	return file, nil
}

func (s *DirectoryStore) getPath(ownerID, id uuid.UUID) string {
	return filepath.Join(s.directory, ownerID.String(), id.String())
}
