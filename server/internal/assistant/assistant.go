// Package assistant answers questions from the records of one owner.
package assistant

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/assistant/answer"
	"inkroute.app/server/internal/assistant/parser"
	"inkroute.app/server/internal/assistant/query"
	"inkroute.app/server/internal/assistant/records"
	"inkroute.app/server/internal/llm"
	"inkroute.app/server/internal/postgres/db"
)

// The limits of an answer in the contract.
const (
	maxCitedCount = 500
	maxTextLength = 5000
)

// Assistant answers questions. LanguageModel can be nil.
type Assistant struct {
	Queries       *db.Queries
	LanguageModel *llm.Client
	Logger        *slog.Logger
	Now           func() time.Time
}

// AnswerQuestion answers from the records of ownerID. The answer has a query only when the question was understood.
func (a *Assistant) AnswerQuestion(ctx context.Context, ownerID uuid.UUID, request api.AssistantRequest) (api.AssistantAnswer, error) {
	account, err := records.LoadAccount(ctx, a.Queries, ownerID, a.Now())
	if err != nil {
		return api.AssistantAnswer{}, err
	}
	parsed, err := a.parseQuestion(ctx, account, request)
	if err != nil {
		return api.AssistantAnswer{}, err
	}
	if parsed.Outcome != parser.Understood {
		return explainMissingAnswer(parsed), nil
	}
	result, err := answer.Compose(ctx, account, parsed.Query)
	if err != nil {
		return api.AssistantAnswer{}, err
	}
	if excessCount := len(result.CitedIDs) - maxCitedCount; excessCount > 0 {
		result.CitedIDs = result.CitedIDs[excessCount:]
	}
	parsed.Query.NamedCompany, parsed.Query.NamedRecord = result.Company, result.Record
	encodedQuery, err := convertThroughJSON[api.AssistantQuery](parsed.Query)
	if err != nil {
		return api.AssistantAnswer{}, fmt.Errorf("encode query: %w", err)
	}
	return api.AssistantAnswer{
		Text: fmt.Sprintf("%.*s", maxTextLength, result.Text), CitedIds: append([]uuid.UUID{}, result.CitedIDs...), Query: &encodedQuery,
		Suggestions: suggestFollowUps(parsed.Query.Topic),
	}, nil
}

// parseQuestion reads the names in all orders only when the vocabulary and the companies do not explain the question.
func (a *Assistant) parseQuestion(ctx context.Context, account *records.Account, request api.AssistantRequest) (parsed parser.Result, err error) {
	parserContext := parser.Context{Today: account.GetToday(), Names: account.ListCompanyNames(), Previous: decodeQuery(request.PreviousQuery)}
	parsed = parser.Parse(request.Question, parserContext)
	if parsed.IsExact {
		return parsed, nil
	}
	if parserContext.Names, parserContext.FileNumbers, err = account.ListAllNames(ctx); err != nil {
		return parsed, err
	}
	parsed = parser.Parse(request.Question, parserContext)
	if a.LanguageModel != nil && (parsed.Outcome == parser.Unsure || parsed.Outcome == parser.OffTopic) {
		if result, isUnderstood := a.parseWithLanguageModel(ctx, request.Question, parserContext); isUnderstood {
			return parser.Result{Outcome: parser.Understood, Query: result}, nil
		}
	}
	return parsed, nil
}

// decodeQuery returns nil for a query that this server would not have produced, so the question stands alone.
func decodeQuery(encoded *api.AssistantQuery) *query.Query {
	decoded, err := convertThroughJSON[query.Query](encoded)
	if err != nil || !decoded.IsValid() {
		return nil
	}
	return &decoded
}

func convertThroughJSON[Target any](source any) (target Target, err error) {
	encoded, err := json.Marshal(source)
	if err == nil {
		err = json.Unmarshal(encoded, &target)
	}
	return target, err
}
