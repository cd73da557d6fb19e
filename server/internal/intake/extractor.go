// Package intake reads the fields of an order from a confirmation.
package intake

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/intake/document"
	"inkroute.app/server/internal/intake/parser"
	"inkroute.app/server/internal/intake/ranking"
	"inkroute.app/server/internal/llm"
	"inkroute.app/server/internal/postgres/db"
)

// Extractor reads confirmations.
type Extractor struct {
	queries       *db.Queries
	documents     *document.Reader
	languageModel *llm.Client
	logger        *slog.Logger
}

// NewExtractor returns an Extractor. languageModel can be nil.
func NewExtractor(queries *db.Queries, languageModel *llm.Client, logger *slog.Logger) *Extractor {
	return &Extractor{queries: queries, documents: document.NewReader(), languageModel: languageModel, logger: logger}
}

// ExtractFromFile is ExtractFromText for a text file, an email, a PDF or an image.
func (e *Extractor) ExtractFromFile(ctx context.Context, ownerID uuid.UUID, content io.Reader, referenceTime time.Time) (api.ExtractedFields, error) {
	text, err := e.documents.ReadText(ctx, content)
	if err != nil {
		return api.ExtractedFields{}, err
	}
	return e.ExtractFromText(ctx, ownerID, text, referenceTime)
}

// ExtractFromText returns the fields that text states. referenceTime is the instant of import, in the time zone of the owner.
func (e *Extractor) ExtractFromText(ctx context.Context, ownerID uuid.UUID, text string, referenceTime time.Time) (api.ExtractedFields, error) {
	owner, err := e.loadOwner(ctx, ownerID)
	if err != nil {
		return api.ExtractedFields{}, err
	}
	fields := parser.Parse(text, referenceTime, owner, ranking.TrainedModel)
	if e.languageModel != nil {
		if err := e.fillBlankFields(ctx, &fields, text, referenceTime); err != nil {
			e.logger.WarnContext(ctx, "fill blank fields with the language model", "error", err)
		}
	}
	return fields, nil
}

func (e *Extractor) loadOwner(ctx context.Context, ownerID uuid.UUID) (parser.Owner, error) {
	profile, err := e.queries.GetProfile(ctx, ownerID)
	if err != nil {
		return parser.Owner{}, fmt.Errorf("load profile of owner %s: %w", ownerID, err)
	}
	companies, err := e.queries.ListCompanies(ctx, ownerID)
	if err != nil {
		return parser.Owner{}, fmt.Errorf("list companies of owner %s: %w", ownerID, err)
	}
	owner := parser.Owner{
		Name:         profile.DisplayName,
		BusinessName: profile.BusinessName,
		Addresses:    []string{profile.HomeAddress, profile.BusinessAddress},
	}
	for _, company := range companies {
		owner.CompanyNames = append(owner.CompanyNames, company.Name)
	}
	return owner, nil
}
