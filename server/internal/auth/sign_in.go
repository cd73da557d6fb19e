// Package auth signs users in with an emailed code and verifies their session tokens.
package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"math/big"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/crypto/bcrypt"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
	"inkroute.app/server/internal/mail"
	"inkroute.app/server/internal/postgres/db"
	"inkroute.app/server/internal/ratelimit"
)

const (
	codeLifetime        = 10 * time.Minute
	maxCodeAttemptCount = 5
)

// Policy decides how codes are made and how often they can be requested.
type Policy struct {
	GenerateCode func(email string) (string, error)
	EmailLimit   ratelimit.Limit
	AddressLimit ratelimit.Limit
}

// DefaultPolicy returns the policy of the production server.
func DefaultPolicy() Policy {
	return Policy{
		GenerateCode: generateRandomCode,
		EmailLimit:   ratelimit.Limit{Name: "codes per email", MaxRequestCount: 5, Window: time.Hour},
		AddressLimit: ratelimit.Limit{Name: "codes per IP address", MaxRequestCount: 30, Window: time.Hour},
	}
}

// Service issues codes and sessions.
type Service struct {
	Pool        *pgxpool.Pool
	Queries     *db.Queries
	Limiter     *ratelimit.Limiter
	Mailer      mail.Mailer
	Logger      *slog.Logger
	Policy      Policy
	TokenSecret []byte
	Now         func() time.Time
}

// SendCode emails a new code, which replaces any earlier one for that address.
func (s *Service) SendCode(ctx context.Context, rawEmail, clientIP string) error {
	email, err := normalizeEmail(rawEmail)
	if err != nil {
		return err
	}
	if err := s.Limiter.CountRequest(ctx, s.Policy.AddressLimit, clientIP); err != nil {
		return err
	}
	if err := s.Limiter.CountRequest(ctx, s.Policy.EmailLimit, email); err != nil {
		return err
	}
	code, err := s.Policy.GenerateCode(email)
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	codeHash, err := bcrypt.GenerateFromPassword([]byte(code), bcrypt.DefaultCost)
	if err != nil {
		return fmt.Errorf("hash code: %w", err)
	}
	err = s.Queries.ReplaceSignInCode(ctx, db.ReplaceSignInCodeParams{Email: email, CodeHash: codeHash, ExpiresAt: s.Now().Add(codeLifetime)})
	if err != nil {
		return fmt.Errorf("store code: %w", err)
	}
	if err := s.Mailer.Send(ctx, buildCodeMessage(email, code)); err != nil {
		return mail.ReportFailure(ctx, s.Logger, err)
	}
	return nil
}

// SignIn consumes a code and starts a session. The first sign-in creates the account and its profile.
func (s *Service) SignIn(ctx context.Context, rawEmail, code string) (api.Session, error) {
	email, err := normalizeEmail(rawEmail)
	if err != nil {
		return api.Session{}, err
	}
	if err := s.consumeCode(ctx, email, code); err != nil {
		return api.Session{}, err
	}
	return s.createSession(ctx, email)
}

func (s *Service) consumeCode(ctx context.Context, email, code string) error {
	invalidCodeError := apperror.New(api.ErrorCodeInvalidCode, "the code is wrong, expired or out of attempts")
	codeHash, err := s.Queries.CountSignInAttempt(ctx, db.CountSignInAttemptParams{Email: email, Now: s.Now(), MaxAttemptCount: maxCodeAttemptCount})
	if errors.Is(err, pgx.ErrNoRows) {
		return invalidCodeError
	}
	if err != nil {
		return fmt.Errorf("count sign-in attempt: %w", err)
	}
	if bcrypt.CompareHashAndPassword(codeHash, []byte(code)) != nil {
		return invalidCodeError
	}
	deletedCount, err := s.Queries.DeleteSignInCode(ctx, db.DeleteSignInCodeParams{Email: email, CodeHash: codeHash})
	if err != nil {
		return fmt.Errorf("delete code: %w", err)
	}
	if deletedCount == 0 {
		return invalidCodeError
	}
	return nil
}

func normalizeEmail(rawEmail string) (string, error) {
	address, err := netmail.ParseAddress(rawEmail)
	if err != nil {
		return "", apperror.NewForField(api.ErrorCodeInvalidRequest, "email", "is not an email address")
	}
	return strings.ToLower(address.Address), nil
}

func generateRandomCode(string) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", err
	}
	return fmt.Sprintf("%06d", number), nil
}

func buildCodeMessage(email, code string) mail.Message {
	return mail.Message{
		To:      email,
		Subject: code + " is your Inkroute code",
		Text: fmt.Sprintf("Your Inkroute sign-in code is %s.\n\nIt works for %.0f minutes. If you didn't ask for it, you can ignore this email.\n",
			code, codeLifetime.Minutes()),
	}
}
