// Package intake reads the fields of an order from a confirmation.
package intake

import (
	"log/slog"

	"inkroute.app/server/internal/llm"
	"inkroute.app/server/internal/postgres/db"
)

// Extractor reads confirmations.
type Extractor struct {
	queries       *db.Queries
	languageModel *llm.Client
	logger        *slog.Logger
}

// NewExtractor returns an Extractor. languageModel can be nil.
func NewExtractor(queries *db.Queries, languageModel *llm.Client, logger *slog.Logger) *Extractor {
	return &Extractor{queries: queries, languageModel: languageModel, logger: logger}
}
