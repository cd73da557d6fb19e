package assistanteval

import (
	"context"
	"crypto/md5"
	_ "embed" // load_records.sql
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/assistant"
	"inkroute.app/server/internal/postgres/db"
)

//go:embed load_records.sql
var loadRecordsSQL string

// Account is the owner of an evaluation set, at the reference time of that set.
type Account struct {
	ownerID   uuid.UUID
	assistant *assistant.Assistant
}

// LoadAccount writes the content of a records.json into an empty, migrated database.
func LoadAccount(ctx context.Context, pool *pgxpool.Pool, recordsJSON []byte) (*Account, error) {
	var header struct {
		ReferenceTime time.Time
		Profile       struct{ ID string }
	}
	if err := json.Unmarshal(recordsJSON, &header); err != nil {
		return nil, fmt.Errorf("decode records.json: %w", err)
	}
	err := pgx.BeginFunc(ctx, pool, func(transaction pgx.Tx) error {
		if _, err := transaction.Exec(ctx, "CREATE TEMPORARY TABLE source AS SELECT $1::jsonb AS document", recordsJSON); err != nil {
			return err
		}
		_, err := transaction.Exec(ctx, loadRecordsSQL)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("load records.json: %w", err)
	}
	return &Account{toUUID(header.Profile.ID), &assistant.Assistant{
		Queries: db.New(pool), Logger: slog.Default(), Now: func() time.Time { return header.ReferenceTime },
	}}, nil
}

// Ask asks questions as one conversation, and returns the answer to the last.
func (a *Account) Ask(ctx context.Context, questions ...string) (answer api.AssistantAnswer, err error) {
	for _, question := range questions {
		answer, err = a.assistant.AnswerQuestion(ctx, a.ownerID, api.AssistantRequest{Question: question, PreviousQuery: answer.Query})
		if err != nil {
			return answer, fmt.Errorf("answer %q: %w", question, err)
		}
	}
	return answer, nil
}

// toUUID equals pg_temp.to_id in load_records.sql.
func toUUID(recordID string) uuid.UUID {
	return md5.Sum([]byte(recordID))
}
