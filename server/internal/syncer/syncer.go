// Package syncer applies changesets to synced rows and serves those rows in pages.
//
// The record types, their fields and their tables all follow from the RecordSet schema of the contract.
// Only rules that relate rows to each other are written by hand, in the rules_*.go files.
package syncer

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
	"inkroute.app/server/internal/postgres/db"
)

// RecordSet holds a JSON array for each record type. PostgreSQL encodes the rows, and they are passed on undecoded.
type RecordSet map[api.RecordType][]byte

// Syncer reads and writes the synced rows of all owners.
type Syncer struct {
	pool         *pgxpool.Pool
	now          func() time.Time
	tables       map[api.RecordType]*table
	pageIndexSQL string
}

// New returns a Syncer for the record types in spec.
func New(pool *pgxpool.Pool, spec *openapi3.T, now func() time.Time) *Syncer {
	tables := map[api.RecordType]*table{}
	for name, arraySchema := range spec.Components.Schemas["RecordSet"].Value.Properties {
		tables[api.RecordType(name)] = newTable(name, arraySchema.Value.Items.Value)
	}
	return &Syncer{pool: pool, now: now, tables: tables, pageIndexSQL: buildPageIndexSQL(tables)}
}

// Transaction is a write that holds the lock of one owner.
type Transaction struct {
	Queries *db.Queries
	OwnerID uuid.UUID
	// SyncVersion must be stored on every synced row that the transaction writes.
	SyncVersion int64
	clock       time.Time
	tx          pgx.Tx
}

// Write runs apply under the lock of ownerID with a new sync version, and notifies the owner's devices on commit.
// The lock makes sync versions commit in order, so a pull never skips a row that commits late.
func (s *Syncer) Write(ctx context.Context, ownerID uuid.UUID, apply func(*Transaction) error) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		queries := db.New(tx)
		account, err := queries.IncrementSyncVersion(ctx, db.IncrementSyncVersionParams{OwnerID: ownerID, Now: s.now()})
		if err != nil {
			return describeAccountError(ownerID, err)
		}
		err = apply(&Transaction{Queries: queries, OwnerID: ownerID, SyncVersion: account.SyncVersion, clock: account.Clock, tx: tx})
		if err != nil {
			return err
		}
		return queries.NotifyOwner(ctx, ownerID)
	})
}

// describeAccountError covers an account that is deleted between authentication and the query.
func describeAccountError(ownerID uuid.UUID, err error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return apperror.New(api.ErrorCodeAccountDeleted, "the account was deleted")
	}
	return fmt.Errorf("load account %s: %w", ownerID, err)
}

func (s *Syncer) newEmptyRecordSet() RecordSet {
	records := make(RecordSet, len(s.tables))
	for recordType := range s.tables {
		records[recordType] = []byte("[]")
	}
	return records
}

// queueRead adds a query to batch whose single value becomes the array of recordType.
func (r RecordSet) queueRead(batch *pgx.Batch, recordType api.RecordType, sql string, arguments ...any) {
	batch.Queue(sql, arguments...).QueryRow(func(result pgx.Row) error {
		var array []byte
		err := result.Scan(&array)
		r[recordType] = array
		return err
	})
}
