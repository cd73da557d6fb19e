package files

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"time"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
	"inkroute.app/server/internal/postgres/db"
	"inkroute.app/server/internal/syncer"
)

// MaxFileBytes is the size limit of one file.
const MaxFileBytes = 50 << 20

// Service moves attachment content between clients and a Store.
type Service struct {
	Store   Store
	Queries *db.Queries
	Syncer  *syncer.Syncer
	Now     func() time.Time
}

// Upload stores content if it matches the checksum of the attachment row, and sets uploadedAt on that row.
func (s *Service) Upload(ctx context.Context, ownerID, id uuid.UUID, content io.Reader) error {
	attachment, err := s.getAttachment(ctx, ownerID, id)
	if err != nil {
		return err
	}
	temporaryFile, err := os.CreateTemp("", "inkroute-upload-*")
	if err != nil {
		return fmt.Errorf("create temporary file for upload %s: %w", id, err)
	}
	defer os.Remove(temporaryFile.Name())
	defer temporaryFile.Close()

	digest := sha256.New()
	byteCount, err := io.Copy(io.MultiWriter(temporaryFile, digest), content)
	if err != nil {
		return fmt.Errorf("receive upload %s: %w", id, err)
	}
	if hex.EncodeToString(digest.Sum(nil)) != attachment.Sha256 {
		return apperror.New(api.ErrorCodeFileCorrupt, "the content does not match the sha256 of attachment %s", id)
	}
	if err := checkContentType(io.NewSectionReader(temporaryFile, 0, byteCount)); err != nil {
		return err
	}
	if err := s.Store.Put(ctx, ownerID, id, io.NewSectionReader(temporaryFile, 0, byteCount)); err != nil {
		return err
	}
	return s.Syncer.Write(ctx, ownerID, func(tx *syncer.Transaction) error {
		return tx.Queries.MarkAttachmentUploaded(ctx, db.MarkAttachmentUploadedParams{
			OwnerID: ownerID, ID: id, Now: s.Now(), SyncVersion: tx.SyncVersion,
		})
	})
}

// Download opens the content of an attachment that is not deleted.
func (s *Service) Download(ctx context.Context, ownerID, id uuid.UUID) (io.ReadCloser, error) {
	if _, err := s.getAttachment(ctx, ownerID, id); err != nil {
		return nil, err
	}
	content, err := s.Store.Open(ctx, ownerID, id)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.New(api.ErrorCodeNotFound, "attachment %s has no content yet", id)
	}
	return content, err
}

func (s *Service) getAttachment(ctx context.Context, ownerID, id uuid.UUID) (db.GetAttachmentRow, error) {
	attachment, err := s.Queries.GetAttachment(ctx, db.GetAttachmentParams{OwnerID: ownerID, ID: id})
	if errors.Is(err, pgx.ErrNoRows) {
		return attachment, apperror.New(api.ErrorCodeNotFound, "attachment %s does not exist", id)
	}
	if err != nil {
		return attachment, fmt.Errorf("load attachment %s: %w", id, err)
	}
	return attachment, nil
}

// checkContentType accepts a PDF, a JPEG, a PNG or any kind of text, which covers saved emails.
func checkContentType(content io.Reader) error {
	detectedType, err := mimetype.DetectReader(content)
	if err != nil {
		return fmt.Errorf("detect content type: %w", err)
	}
	for ancestor := detectedType; ancestor != nil; ancestor = ancestor.Parent() {
		if mimetype.EqualsAny(ancestor.String(), "application/pdf", "image/jpeg", "image/png", "text/plain") {
			return nil
		}
	}
	return apperror.New(api.ErrorCodeFileUnsupported, "the content is %s, expected a PDF, JPEG, PNG or text", detectedType)
}
