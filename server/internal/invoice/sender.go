// Package invoice emails invoices.
package invoice

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	netmail "net/mail"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
	"inkroute.app/server/internal/mail"
	"inkroute.app/server/internal/postgres/db"
	"inkroute.app/server/internal/ratelimit"
	"inkroute.app/server/internal/syncer"
)

const (
	maxPDFBytes = 10 << 20
	// claimTimeout frees a send whose server stopped before it finished.
	claimTimeout = 2 * time.Minute
)

// SendLimit bounds the emails of one owner.
var SendLimit = ratelimit.Limit{Name: "invoice emails", MaxRequestCount: 60, Window: time.Hour}

// Sender emails the PDF that the app printed.
type Sender struct {
	Queries *db.Queries
	Syncer  *syncer.Syncer
	Limiter *ratelimit.Limiter
	Mailer  mail.Mailer
	Logger  *slog.Logger
	Now     func() time.Time
}

// Send emails an invoice and marks it sent. A sendID that was delivered before sends nothing and succeeds.
func (s *Sender) Send(ctx context.Context, ownerID, invoiceID, sendID uuid.UUID, pdfReader io.Reader) error {
	pdf, err := readPDF(pdfReader)
	if err != nil {
		return err
	}
	isDelivered, err := s.Queries.IsInvoiceSendDelivered(ctx, db.IsInvoiceSendDeliveredParams{OwnerID: ownerID, ID: sendID})
	if err != nil {
		return fmt.Errorf("load send %s: %w", sendID, err)
	}
	if isDelivered {
		return nil
	}
	email, err := s.loadEmail(ctx, ownerID, invoiceID)
	if err != nil {
		return err
	}
	if err := s.Limiter.CountRequest(ctx, SendLimit, ownerID.String()); err != nil {
		return err
	}

	// From here on, a client that disconnects must not leave a delivered email unrecorded.
	ctx = context.WithoutCancel(ctx)
	if err := s.claimSend(ctx, ownerID, sendID); err != nil {
		return err
	}
	if err := s.Mailer.Send(ctx, buildMessage(email, pdf, s.Now())); err != nil {
		releaseErr := s.Queries.ReleaseInvoiceSend(ctx, db.ReleaseInvoiceSendParams{OwnerID: ownerID, ID: sendID})
		return errors.Join(mail.ReportFailure(ctx, s.Logger, err), releaseErr)
	}
	return s.Syncer.Write(ctx, ownerID, func(tx *syncer.Transaction) error {
		return errors.Join(
			tx.Queries.CompleteInvoiceSend(ctx, db.CompleteInvoiceSendParams{OwnerID: ownerID, ID: sendID}),
			tx.Queries.MarkInvoiceEmailed(ctx, db.MarkInvoiceEmailedParams{OwnerID: ownerID, ID: invoiceID, Now: s.Now(), SyncVersion: tx.SyncVersion}),
		)
	})
}

func (s *Sender) loadEmail(ctx context.Context, ownerID, invoiceID uuid.UUID) (db.GetInvoiceEmailRow, error) {
	email, err := s.Queries.GetInvoiceEmail(ctx, db.GetInvoiceEmailParams{OwnerID: ownerID, ID: invoiceID})
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return email, apperror.New(api.ErrorCodeNotFound, "invoice %s does not exist", invoiceID)
	case err != nil:
		return email, fmt.Errorf("load invoice %s: %w", invoiceID, err)
	case email.Status == "void":
		return email, apperror.New(api.ErrorCodeInvoiceVoid, "invoice %s is void", email.Number)
	}
	if _, err := netmail.ParseAddress(email.RecipientEmail); err != nil {
		return email, apperror.New(api.ErrorCodeMissingRecipient, "invoice %s has no valid recipient address", email.Number)
	}
	return email, nil
}

func (s *Sender) claimSend(ctx context.Context, ownerID, sendID uuid.UUID) error {
	now := s.Now()
	claimedCount, err := s.Queries.ClaimInvoiceSend(ctx, db.ClaimInvoiceSendParams{OwnerID: ownerID, ID: sendID, Now: now, ExpiredBefore: now.Add(-claimTimeout)})
	if err != nil {
		return fmt.Errorf("claim send %s: %w", sendID, err)
	}
	if claimedCount == 0 {
		return apperror.New(api.ErrorCodeUnavailable, "send %s is in progress", sendID)
	}
	return nil
}

func readPDF(reader io.Reader) ([]byte, error) {
	pdf, err := io.ReadAll(io.LimitReader(reader, maxPDFBytes+1))
	switch {
	case err != nil:
		return nil, fmt.Errorf("receive PDF: %w", err)
	case len(pdf) > maxPDFBytes:
		return nil, apperror.New(api.ErrorCodeRequestTooLarge, "the PDF exceeds the limit of %d MB", maxPDFBytes>>20)
	case !bytes.HasPrefix(pdf, []byte("%PDF-")):
		return nil, apperror.NewForField(api.ErrorCodeFileUnsupported, "file", "is not a PDF")
	}
	return pdf, nil
}
