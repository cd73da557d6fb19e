// Package ratelimit counts requests in PostgreSQL, so that a limit holds across server instances.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
	"inkroute.app/server/internal/postgres/db"
)

// Limit allows MaxRequestCount requests for one subject in each Window.
type Limit struct {
	Name            string
	MaxRequestCount int32
	Window          time.Duration
}

// Limiter enforces limits.
type Limiter struct {
	Queries *db.Queries
	Now     func() time.Time
}

// CountRequest records one request of subject, and returns a rate_limited error when it exceeds limit.
func (l *Limiter) CountRequest(ctx context.Context, limit Limit, subject string) error {
	key := sha256.Sum256([]byte(limit.Name + ":" + subject))
	now := l.Now()
	requestCount, err := l.Queries.CountRequest(ctx, db.CountRequestParams{Key: key[:], Now: now, ExpiresAt: now.Add(limit.Window)})
	if err != nil {
		return fmt.Errorf("count request for limit %q: %w", limit.Name, err)
	}
	if requestCount > limit.MaxRequestCount {
		return apperror.New(api.ErrorCodeRateLimited, "exceeded the limit of %d %s in %s", limit.MaxRequestCount, limit.Name, limit.Window)
	}
	return nil
}
