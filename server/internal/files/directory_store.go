package files

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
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
	if err := os.MkdirAll(s.getOwnerDirectory(ownerID), 0o700); err != nil {
		return fmt.Errorf("create directory for file %s: %w", id, err)
	}
	// The temporary name is a random id, so ListFiles reports a file that a crash leaves behind.
	temporaryFile, err := os.OpenFile(s.getPath(ownerID, uuid.New()), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return fmt.Errorf("create file %s: %w", id, err)
	}
	defer os.Remove(temporaryFile.Name())

	_, copyErr := io.Copy(temporaryFile, content)
	if err := errors.Join(copyErr, temporaryFile.Sync(), temporaryFile.Close()); err != nil {
		return fmt.Errorf("write file %s: %w", id, err)
	}
	if err := os.Rename(temporaryFile.Name(), s.getPath(ownerID, id)); err != nil {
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

// Delete implements Store.
func (s *DirectoryStore) Delete(_ context.Context, ownerID, id uuid.UUID) error {
	if err := os.Remove(s.getPath(ownerID, id)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("delete file %s: %w", id, err)
	}
	return nil
}

// DeleteOwner implements Store.
func (s *DirectoryStore) DeleteOwner(_ context.Context, ownerID uuid.UUID) error {
	if err := os.RemoveAll(s.getOwnerDirectory(ownerID)); err != nil {
		return fmt.Errorf("delete files of owner %s: %w", ownerID, err)
	}
	return nil
}

// ListOwnerIDs implements Store.
func (s *DirectoryStore) ListOwnerIDs(context.Context) ([]uuid.UUID, error) {
	entries, err := os.ReadDir(s.directory)
	if err != nil {
		return nil, fmt.Errorf("list owners: %w", err)
	}
	var ownerIDs []uuid.UUID
	for _, entry := range entries {
		if ownerID, err := uuid.Parse(entry.Name()); err == nil {
			ownerIDs = append(ownerIDs, ownerID)
		}
	}
	return ownerIDs, nil
}

// ListFiles implements Store.
func (s *DirectoryStore) ListFiles(_ context.Context, ownerID uuid.UUID) ([]FileInfo, error) {
	entries, err := os.ReadDir(s.getOwnerDirectory(ownerID))
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("list files of owner %s: %w", ownerID, err)
	}
	var fileInfos []FileInfo
	for _, entry := range entries {
		id, err := uuid.Parse(entry.Name())
		if err != nil {
			continue
		}
		info, err := entry.Info()
		if errors.Is(err, fs.ErrNotExist) {
			continue // The file was renamed or deleted after ReadDir.
		}
		if err != nil {
			return nil, fmt.Errorf("stat file %s: %w", id, err)
		}
		fileInfos = append(fileInfos, FileInfo{ID: id, ModifiedAt: info.ModTime()})
	}
	return fileInfos, nil
}

func (s *DirectoryStore) getOwnerDirectory(ownerID uuid.UUID) string {
	return filepath.Join(s.directory, ownerID.String())
}

func (s *DirectoryStore) getPath(ownerID, id uuid.UUID) string {
	return filepath.Join(s.getOwnerDirectory(ownerID), id.String())
}
