package syncer

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"reflect"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
	"inkroute.app/server/internal/journal"
	"inkroute.app/server/internal/postgres/db"
)

func checkAppendOnly(write *rowWrite) error {
	if write.stored != nil {
		return apperror.New(api.ErrorCodeJournalImmutable, "%s row %s cannot be changed or deleted", write.change.Type, write.change.ID)
	}
	return nil
}

func prepareJournalEntry(ctx context.Context, write *rowWrite) error {
	if err := checkAppendOnly(write); err != nil {
		return err
	}
	seq, err := write.Queries.AllocateJournalSeq(ctx, write.OwnerID)
	if err != nil {
		return fmt.Errorf("allocate journal seq: %w", err)
	}
	write.merged.values["seq"] = seq
	return nil
}

func reconcileJournalEntry(ctx context.Context, write *rowWrite, entry api.JournalEntry) error {
	head, err := getJournalHead(ctx, write, entry.ID)
	if err != nil {
		return err
	}
	if head.Version == 0 {
		return apperror.New(api.ErrorCodeJournalChainBroken, "journal entry %s has no version 1", entry.ID)
	}
	if entry.OrderID != nil {
		if err := unlinkJournalEntries(ctx, write, *entry.OrderID); err != nil {
			return err
		}
	}
	return deleteRecordedDraft(ctx, write)
}

// unlinkJournalEntries clears orderId on the entries of an order, if that order is deleted.
func unlinkJournalEntries(ctx context.Context, write *rowWrite, orderID uuid.UUID) error {
	err := write.Queries.ClearJournalEntryOrder(ctx, db.ClearJournalEntryOrderParams{OwnerID: write.OwnerID, OrderID: orderID, SyncVersion: write.SyncVersion})
	if err != nil {
		return fmt.Errorf("unlink journal entries of order %s: %w", orderID, err)
	}
	return nil
}

// relinkJournalEntries sets orderId again on the entries that unlinkJournalEntries unlinked from an order.
func relinkJournalEntries(ctx context.Context, write *rowWrite, orderID uuid.UUID) error {
	err := write.Queries.RestoreJournalEntryOrder(ctx, db.RestoreJournalEntryOrderParams{OwnerID: write.OwnerID, OrderID: orderID, SyncVersion: write.SyncVersion})
	if err != nil {
		return fmt.Errorf("relink journal entries of order %s: %w", orderID, err)
	}
	return nil
}

// deleteRecordedDraft deletes the draft with the id of the write, if an entry has that id.
func deleteRecordedDraft(ctx context.Context, write *rowWrite) error {
	err := write.Queries.DeleteRecordedDraft(ctx, db.DeleteRecordedDraftParams{OwnerID: write.OwnerID, ID: write.change.ID, SyncVersion: write.SyncVersion})
	if err != nil {
		return fmt.Errorf("delete recorded draft %s: %w", write.change.ID, err)
	}
	return nil
}

func checkJournalVersion(ctx context.Context, write *rowWrite, version api.JournalVersion) error {
	if err := checkAppendOnly(write); err != nil {
		return err
	}
	head, err := getJournalHead(ctx, write, version.EntryID)
	switch {
	case err != nil:
		return err
	case version.Version <= int(head.Version):
		return apperror.New(api.ErrorCodeJournalVersionConflict, "entry %s already has version %d", version.EntryID, version.Version).WithExistingID(version.EntryID)
	case version.Version != int(head.Version)+1 || version.PrevHash != head.Hash:
		return apperror.NewForField(api.ErrorCodeJournalChainBroken, "prevHash", "does not continue the latest version")
	case version.Hash != journal.ComputeHash(version.PrevHash, version.Payload):
		return apperror.NewForField(api.ErrorCodeJournalChainBroken, "hash", "is not the SHA-256 of prevHash and payload")
	case version.Version > 1 && version.Reason == nil:
		return apperror.NewForField(api.ErrorCodeInvalidRecord, "reason", "is required after version 1")
	}
	return checkJournalPayload(version)
}

func checkJournalPayload(version api.JournalVersion) error {
	spec, err := api.LoadSpec()
	if err != nil {
		return err
	}
	var untypedPayload any
	var payload api.JournalPayload
	if err := errors.Join(json.Unmarshal([]byte(version.Payload), &untypedPayload), json.Unmarshal([]byte(version.Payload), &payload)); err != nil {
		return apperror.NewForField(api.ErrorCodeInvalidRecord, "payload", "is not a JournalPayload in JSON")
	}
	if err := spec.Components.Schemas["JournalPayload"].Value.VisitJSON(untypedPayload); err != nil {
		fieldPath, reason := api.DescribeSchemaError(err)
		return apperror.NewForField(api.ErrorCodeInvalidRecord, "payload."+fieldPath, reason)
	}
	if payload.EntryID != version.EntryID || payload.Version != version.Version || !reflect.DeepEqual(payload.Reason, version.Reason) {
		return apperror.NewForField(api.ErrorCodeJournalChainBroken, "payload", "has another entryId, version or reason than its row")
	}
	return nil
}

// getJournalHead returns version 0 with the genesis hash for an entry without versions.
func getJournalHead(ctx context.Context, write *rowWrite, entryID uuid.UUID) (db.GetJournalHeadRow, error) {
	head, err := write.Queries.GetJournalHead(ctx, db.GetJournalHeadParams{OwnerID: write.OwnerID, EntryID: entryID})
	if errors.Is(err, pgx.ErrNoRows) {
		return db.GetJournalHeadRow{Hash: journal.GenesisHash}, nil
	}
	if err != nil {
		return head, fmt.Errorf("load latest version of entry %s: %w", entryID, err)
	}
	return head, nil
}
