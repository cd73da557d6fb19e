package records

import (
	"context"
	"encoding/json"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/assistant/query"
	"inkroute.app/server/internal/postgres/db"
)

// JournalEntry holds the values of an entry that a query uses. The others are empty.
type JournalEntry struct {
	db.ListAssistantJournalValuesRow

	Seq     int64
	OrderID *uuid.UUID
}

// listJournalEntries leaves out an entry whose latest payload was altered so that it holds no time.
func (a *Account) listJournalEntries(ctx context.Context, q query.Query) ([]Record, error) {
	entries, err := a.indexLatestVersions(ctx, q)
	if err != nil {
		return nil, err
	}
	if q.Uses(query.EntryNumber, query.Company, query.CompanyKind, query.FileNumber, query.DocType, query.City) {
		rows, err := a.queries.ListAssistantJournalEntries(ctx, db.ListAssistantJournalEntriesParams{OwnerID: a.Profile.ID, Seqs: q.Filters[query.EntryNumber]})
		if err != nil {
			return nil, err
		}
		for _, row := range rows {
			if entry, exists := entries[row.ID]; exists {
				entry.Seq, entry.OrderID = row.Seq, row.OrderID
			}
		}
	}
	found := make([]Record, 0, len(entries))
	for id, entry := range entries {
		if performedAt, err := time.Parse(time.RFC3339, entry.PerformedAt); err == nil {
			feeCents, _ := strconv.ParseInt(entry.FeeCents, 10, 64)
			found = append(found, a.linkOrder(Record{ID: id, Time: performedAt.In(a.Now.Location()), Amount: feeCents, Row: entry}, entry.OrderID))
		}
	}
	return found, nil
}

func (a *Account) indexLatestVersions(ctx context.Context, q query.Query) (map[uuid.UUID]*JournalEntry, error) {
	keys := []string{string(q.GroupBy)}
	for attribute := range q.Filters {
		keys = append(keys, string(attribute))
	}
	if q.Topic == query.ActFees {
		keys = append(keys, "feeCents")
	}
	params := db.ListAssistantJournalValuesParams{OwnerID: a.Profile.ID, Keys: keys, Seqs: q.Filters[query.EntryNumber], SignerNames: q.Filters[query.Signer]}
	if !q.Period.From.IsZero() && !q.Period.To.IsZero() {
		// The date in a payload is not local, so it can differ by one day.
		params.FirstDate, params.LastDate = q.Period.From.AddDate(0, 0, -1).Format(time.DateOnly), q.Period.To.AddDate(0, 0, 1).Format(time.DateOnly)
	}
	versions, err := a.queries.ListAssistantJournalValues(ctx, params)
	if err != nil {
		return nil, err
	}
	entries := make(map[uuid.UUID]*JournalEntry, len(versions))
	for _, version := range versions {
		if latest, exists := entries[version.EntryID]; !exists || version.Version > latest.Version {
			entries[version.EntryID] = &JournalEntry{ListAssistantJournalValuesRow: version}
		}
	}
	return entries, nil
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
