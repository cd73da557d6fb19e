package records

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/assistant/query"
	"inkroute.app/server/internal/postgres/db"
)

// entryAttributes are the attributes of a journal entry that ListAssistantJournalEntries filters and groups by.
var entryAttributes = []query.Attribute{query.EntryNumber, query.Signer, query.ActType, query.IDType, query.DocTitle}

// JournalEntry is the Row of a record that cites a journal entry. GetJournalContent reads the rest of it.
type JournalEntry struct {
	// groupValue is the value of the GroupBy attribute, when that is one of entryAttributes.
	groupValue string
}

func (a *Account) loadJournalEntries(ctx context.Context, q query.Query) (err error) {
	params := db.ListAssistantJournalEntriesParams{
		OwnerID: a.Profile.ID, IncludesOrderID: needsOrders(q), GroupBy: string(q.GroupBy), Seqs: q.Filters[query.EntryNumber],
		SignerNames: q.Filters[query.Signer], ActTypes: q.Filters[query.ActType], IDTypes: q.Filters[query.IDType],
	}
	params.StartTime, params.EndTime = q.Period.GetInstants(a.Now.Location())
	for _, titlePart := range q.Filters[query.DocTitle] {
		params.DocTitlePatterns = append(params.DocTitlePatterns, "%"+titlePart+"%")
	}
	a.journalEntries, err = a.queries.ListAssistantJournalEntries(ctx, params)
	return err
}

// listJournalEntries applies the filters that the database has not. The entries are already sorted and in the period.
func (a *Account) listJournalEntries(q query.Query) []Record {
	conditions := slices.DeleteFunc(listConditions(q), func(item condition) bool { return slices.Contains(entryAttributes, item.attribute) })
	found := make([]Record, 0, len(a.journalEntries))
	var record Record
	var isSelected bool
	for index, row := range a.journalEntries {
		if index == 0 || !differsOnlyInID(a.journalEntries[index-1], row) {
			record = Record{Time: row.PerformedAt.In(a.Now.Location()), Row: &JournalEntry{row.GroupValue}}
			if row.OrderID != nil {
				record = a.linkOrder(record, (*uuid.UUID)(row.OrderID))
			}
			isSelected = record.meetsConditions(conditions)
		}
		if isSelected {
			record.ID = uuid.UUID(row.EntryID)
			found = append(found, record)
		}
	}
	return found
}

// differsOnlyInID is true for the entries of one check-in, which can then share the work of building a record.
func differsOnlyInID(first, second db.ListAssistantJournalEntriesRow) bool {
	return first.PerformedAt.Equal(second.PerformedAt) && first.GroupValue == second.GroupValue && slices.Equal(first.OrderID, second.OrderID)
}

func (a *Account) loadJournalFees(ctx context.Context) (err error) {
	a.journalFees, err = a.queries.ListAssistantJournalFeesByOrder(ctx, a.Profile.ID)
	return err
}

// listNotarialFees mirrors computeNotarialFees in the app: the journal fees of an order are capped at its fee and count on its date.
func (a *Account) listNotarialFees(ctx context.Context, _ query.Query) ([]Record, error) {
	entries, err := a.queries.ListAssistantJournalFeesWithoutOrder(ctx, a.Profile.ID)
	if err != nil {
		return nil, err
	}
	found := make([]Record, 0, len(a.journalFees)+len(entries))
	for _, sum := range a.journalFees {
		if order, exists := a.orders[sum.OrderID]; exists {
			found = append(found, a.newOrderRecord(order, min(sum.FeeCents, order.FeeCents)))
		}
	}
	for _, entry := range entries {
		found = append(found, Record{ID: entry.EntryID, Time: entry.PerformedAt.In(a.Now.Location()), Amount: entry.FeeCents, Row: &JournalEntry{}})
	}
	return found, nil
}

// GetJournalContent returns the number of an entry and its latest content, which is nil when the payload is unreadable.
func (a *Account) GetJournalContent(ctx context.Context, entryID uuid.UUID) (seq int64, content *api.JournalPayload, err error) {
	row, err := a.queries.GetAssistantJournalEntry(ctx, db.GetAssistantJournalEntryParams{OwnerID: a.Profile.ID, ID: entryID})
	if err != nil {
		return 0, nil, fmt.Errorf("load journal entry %s: %w", entryID, err)
	}
	if json.Unmarshal([]byte(row.Payload), &content) != nil {
		content = nil
	}
	return row.Seq, content, nil
}
