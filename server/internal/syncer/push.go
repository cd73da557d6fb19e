package syncer

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
	"inkroute.app/server/internal/postgres/db"
)

// errReplay rolls back the transaction of a replay, so that it uses no sync version and wakes no device.
var errReplay = errors.New("the changeset was already accepted")

// Push applies a changeset in one transaction and returns the current state of the rows that it names.
// A changeset id that was already accepted changes nothing. cursor is the last one that the device pulled.
func (s *Syncer) Push(ctx context.Context, ownerID uuid.UUID, cursor string, changeset api.Changeset) (RecordSet, error) {
	var records RecordSet
	err := s.Write(ctx, ownerID, func(tx *Transaction) error {
		if _, _, err := resolveCursor(ctx, tx.Queries, ownerID, cursor); err != nil {
			return err
		}
		insertedCount, err := tx.Queries.AcceptChangeset(ctx, db.AcceptChangesetParams{OwnerID: ownerID, ID: changeset.ID})
		if err != nil {
			return err
		}
		if insertedCount > 0 {
			if err := s.applyChangeset(ctx, tx, changeset); err != nil {
				return err
			}
		}
		records, err = s.readChangedRows(ctx, tx, changeset.Changes)
		if err == nil && insertedCount == 0 {
			return errReplay
		}
		return err
	})
	if err != nil && !errors.Is(err, errReplay) {
		return nil, fmt.Errorf("push changeset %s: %w", changeset.ID, translateDatabaseError(err))
	}
	return records, nil
}

func (s *Syncer) applyChangeset(ctx context.Context, tx *Transaction, changeset api.Changeset) error {
	updatedAt := changeset.UpdatedAt
	if updatedAt.After(tx.clock) {
		updatedAt = tx.clock
	}
	var writes []*rowWrite
	for _, change := range changeset.Changes {
		write, err := s.applyChange(ctx, tx, change, updatedAt)
		if err != nil {
			return attributeToRow(err, change.ID)
		}
		if write != nil {
			writes = append(writes, write)
		}
	}
	for _, write := range writes {
		if afterChangeset := rulesByType[write.change.Type].afterChangeset; afterChangeset != nil {
			if err := afterChangeset(ctx, write); err != nil {
				return attributeToRow(err, write.change.ID)
			}
		}
	}
	return nil
}

// applyChange returns nil when the change wrote nothing.
func (s *Syncer) applyChange(ctx context.Context, tx *Transaction, change api.Change, updatedAt time.Time) (*rowWrite, error) {
	table := s.tables[change.Type]
	stored, err := table.readRow(ctx, tx, change.ID)
	if err != nil {
		return nil, err
	}
	merged, err := mergeChange(table.schema, stored, change, updatedAt)
	if merged == nil {
		return nil, err
	}
	merged.values["syncVersion"] = tx.SyncVersion
	if err := table.schema.VisitJSON(merged.values); err != nil {
		fieldPath, reason := api.DescribeSchemaError(err)
		return nil, apperror.NewForField(api.ErrorCodeInvalidRecord, fieldPath, reason)
	}
	write := &rowWrite{Transaction: tx, change: change, stored: stored, merged: merged}
	if beforeWrite := rulesByType[change.Type].beforeWrite; beforeWrite != nil {
		if err := beforeWrite(ctx, write); err != nil {
			return nil, err
		}
	}
	return write, table.writeRow(ctx, tx, merged)
}

func (s *Syncer) readChangedRows(ctx context.Context, tx *Transaction, changes []api.Change) (RecordSet, error) {
	idsByType := map[api.RecordType][]uuid.UUID{}
	for _, change := range changes {
		idsByType[change.Type] = append(idsByType[change.Type], change.ID)
	}
	records := s.newEmptyRecordSet()
	batch := &pgx.Batch{}
	for recordType, ids := range idsByType {
		records.queueRead(batch, recordType, s.tables[recordType].byIDsSQL, tx.OwnerID, ids)
	}
	return records, tx.tx.SendBatch(ctx, batch).Close()
}

// translateDatabaseError turns a failure caused by the content of a changeset into a rejection.
// A 500 would make the device retry that changeset forever.
func translateDatabaseError(err error) error {
	var databaseError *pgconn.PgError
	switch {
	case !errors.As(err, &databaseError):
		return err
	case databaseError.Code == pgerrcode.ForeignKeyViolation:
		return apperror.New(api.ErrorCodeMissingReference, "a row references a missing row: %s", databaseError.ConstraintName)
	case pgerrcode.IsDataException(databaseError.Code), pgerrcode.IsIntegrityConstraintViolation(databaseError.Code):
		return apperror.New(api.ErrorCodeInvalidRecord, "%s", databaseError.Message)
	default:
		return err
	}
}

func attributeToRow(err error, id uuid.UUID) error {
	err = translateDatabaseError(err)
	var rejection *apperror.Error
	if errors.As(err, &rejection) {
		rejection.Body.RecordID = &id
	}
	return err
}
