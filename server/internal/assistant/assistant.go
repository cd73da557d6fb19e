// Package assistant answers questions from the records of one owner.
package assistant

import (
	"log/slog"
	"time"

	"inkroute.app/server/internal/llm"
	"inkroute.app/server/internal/postgres/db"
)

// Assistant answers questions. LanguageModel can be nil.
type Assistant struct {
	Queries       *db.Queries
	LanguageModel *llm.Client
	Logger        *slog.Logger
	Now           func() time.Time
}
