package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
	"inkroute.app/server/internal/postgres/db"
)

// SessionLifetime is how long a token is valid after sign-in.
const SessionLifetime = 180 * 24 * time.Hour

// Identity is the owner and the session that a token names.
type Identity struct {
	OwnerID   uuid.UUID `json:"oid"`
	SessionID uuid.UUID `json:"sid"`
}

// tokenClaims has no expiry: the session row decides it, so that an old token still learns of an account deletion.
type tokenClaims struct {
	Identity
	jwt.RegisteredClaims
}

// Authenticate returns the identity of a token whose session is active.
func (s *Service) Authenticate(ctx context.Context, token string) (Identity, error) {
	var claims tokenClaims
	getKey := func(*jwt.Token) (any, error) { return s.TokenSecret, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name})); err != nil {
		return Identity{}, apperror.New(api.ErrorCodeUnauthorized, "the bearer token is missing or invalid")
	}
	state, err := s.Queries.GetSessionState(ctx, db.GetSessionStateParams{OwnerID: claims.OwnerID, SessionID: claims.SessionID, Now: s.Now()})
	switch {
	case err != nil:
		return Identity{}, fmt.Errorf("load session %s: %w", claims.SessionID, err)
	case state.IsAccountDeleted:
		return Identity{}, apperror.New(api.ErrorCodeAccountDeleted, "the account was deleted")
	case !state.IsActive:
		return Identity{}, apperror.New(api.ErrorCodeUnauthorized, "the session expired or was revoked")
	}
	return claims.Identity, nil
}

// SignOut revokes a session.
func (s *Service) SignOut(ctx context.Context, identity Identity) error {
	if err := s.Queries.DeleteSession(ctx, db.DeleteSessionParams{OwnerID: identity.OwnerID, ID: identity.SessionID}); err != nil {
		return fmt.Errorf("delete session %s: %w", identity.SessionID, err)
	}
	return nil
}

func (s *Service) createSession(ctx context.Context, email string) (api.Session, error) {
	now := s.Now()
	var identity Identity
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) (err error) {
		queries := s.Queries.WithTx(tx)
		identity.OwnerID, err = queries.UpsertAccount(ctx, db.UpsertAccountParams{Email: email, Now: now})
		if err != nil {
			return err
		}
		err = queries.CreateProfileIfMissing(ctx, db.CreateProfileIfMissingParams{OwnerID: identity.OwnerID, AuthSubject: email, Now: now})
		if err != nil {
			return err
		}
		identity.SessionID, err = queries.CreateSession(ctx, db.CreateSessionParams{OwnerID: identity.OwnerID, ExpiresAt: now.Add(SessionLifetime)})
		return err
	})
	if err != nil {
		return api.Session{}, fmt.Errorf("create session: %w", err)
	}
	claims := tokenClaims{Identity: identity, RegisteredClaims: jwt.RegisteredClaims{IssuedAt: jwt.NewNumericDate(now)}}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.TokenSecret)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign token: %w", err)
	}
	return api.Session{Token: token, OwnerID: identity.OwnerID, Email: email}, nil
}
