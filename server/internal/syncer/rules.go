package syncer

import (
	"context"
	"encoding/json"
	"reflect"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
)

// rowWrite is one change being applied. stored is nil for a new row.
type rowWrite struct {
	*Transaction
	change api.Change
	stored *row
	merged *row
}

type rule func(ctx context.Context, write *rowWrite) error

// recordRules relate a row to other rows. Either rule can be nil.
type recordRules struct {
	// beforeWrite can reject the merged row or set its server-assigned fields.
	beforeWrite rule
	// afterChangeset sees every write of the changeset, so the order of its changes does not matter.
	afterChangeset rule
}

var rulesByType = map[api.RecordType]recordRules{
	api.RecordTypeCompanies:       {beforeWrite: withRecord(checkCompanyName), afterChangeset: withRecord(checkCompanyUsage)},
	api.RecordTypeOrders:          {beforeWrite: checkScheduleFields, afterChangeset: withRecord(reconcileOrder)},
	api.RecordTypeAttachments:     {beforeWrite: checkAttachmentEdit, afterChangeset: withRecord(checkAttachmentParent)},
	api.RecordTypeInvoices:        {beforeWrite: prepareInvoice, afterChangeset: withRecord(checkInvoiceRelations)},
	api.RecordTypePayments:        {afterChangeset: withRecord(checkPayment)},
	api.RecordTypeJournalDrafts:   {afterChangeset: deleteRecordedDraft},
	api.RecordTypeJournalEntries:  {beforeWrite: prepareJournalEntry, afterChangeset: withRecord(reconcileJournalEntry)},
	api.RecordTypeJournalVersions: {beforeWrite: withRecord(checkJournalVersion)},
}

// withRecord adapts a rule that reads the merged row as its generated type.
func withRecord[Record any](typedRule func(context.Context, *rowWrite, Record) error) rule {
	return func(ctx context.Context, write *rowWrite) error {
		encoded, err := json.Marshal(write.merged.values)
		if err != nil {
			return err
		}
		var record Record
		if err := json.Unmarshal(encoded, &record); err != nil {
			return apperror.New(api.ErrorCodeInvalidRecord, "%s", err)
		}
		return typedRule(ctx, write, record)
	}
}

// findChangedField returns the first of fields whose value the write changes, or "" for none or for a new row.
func (w *rowWrite) findChangedField(fields ...string) string {
	if w.stored == nil {
		return ""
	}
	for _, field := range fields {
		if !reflect.DeepEqual(w.stored.values[field], w.merged.values[field]) {
			return field
		}
	}
	return ""
}
