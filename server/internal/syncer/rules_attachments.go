package syncer

import (
	"context"
	"fmt"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
	"inkroute.app/server/internal/postgres/db"
)

func checkAttachmentEdit(_ context.Context, write *rowWrite) error {
	if field := write.findChangedField("parentType", "parentId", "sha256", "byteCount"); field != "" {
		return apperror.NewForField(api.ErrorCodeInvalidRecord, field, "cannot change")
	}
	if write.merged.values["parentType"] == string(api.AttachmentParentTypeJournal) {
		return checkAppendOnly(write)
	}
	return nil
}

func checkAttachmentParent(ctx context.Context, write *rowWrite, attachment api.Attachment) error {
	parent, err := write.Queries.GetAttachmentParent(ctx, db.GetAttachmentParentParams{OwnerID: write.OwnerID, ID: attachment.ParentID})
	if err != nil {
		return fmt.Errorf("load parent of attachment %s: %w", attachment.ID, err)
	}
	existsByType := map[api.AttachmentParentType]bool{
		api.AttachmentParentTypeOrder:   parent.IsOrder,
		api.AttachmentParentTypeExpense: parent.IsExpense,
		api.AttachmentParentTypeJournal: parent.IsJournalEntry,
	}
	if !existsByType[attachment.ParentType] {
		return apperror.NewForField(api.ErrorCodeMissingReference, "parentId", "references a missing row")
	}
	return nil
}
