package records

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/assistant/period"
	"inkroute.app/server/internal/assistant/query"
	"inkroute.app/server/internal/postgres/db"
)

// JournalEntry holds the values of an entry that a query uses. The others are empty.
type JournalEntry struct {
	*db.ListAssistantJournalValuesRow

	Seq int64
}

func (e JournalEntry) getValue(attribute query.Attribute) (value string, exists bool) {
	switch attribute {
	case query.EntryNumber:
		return strconv.FormatInt(e.Seq, 10), true
	case query.Signer:
		return e.SignerName, true
	case query.ActType:
		return e.ActType, true
	case query.IDType:
		return e.IDType, true
	case query.DocTitle:
		return e.DocTitle, true
	default:
		return "", false
	}
}

// listJournalEntries leaves out an entry whose latest payload was altered so that it holds no time.
func (a *Account) listJournalEntries(ctx context.Context, q query.Query) ([]Record, error) {
	versions, err := a.listLatestVersions(ctx, q)
	if err != nil {
		return nil, err
	}
	var entries []db.ListAssistantJournalEntriesRow
	if q.Topic == query.NotarialFees || q.Uses(query.EntryNumber, query.Company, query.CompanyKind, query.FileNumber, query.DocType, query.City) {
		entries, err = a.queries.ListAssistantJournalEntries(ctx, db.ListAssistantJournalEntriesParams{OwnerID: a.Profile.ID, Seqs: q.Filters[query.EntryNumber]})
		if err != nil {
			return nil, err
		}
	}
	entriesByID := make(map[uuid.UUID]db.ListAssistantJournalEntriesRow, len(entries))
	for _, entry := range entries {
		entriesByID[entry.ID] = entry
	}
	found := make([]Record, 0, len(versions))
	for index, version := range versions {
		if performedAt, err := time.Parse(time.RFC3339, version.PerformedAt); err == nil {
			entry := entriesByID[version.EntryID]
			feeCents, _ := strconv.ParseInt(strings.TrimSpace(version.FeeCents), 10, 64)
			record := Record{ID: version.EntryID, Time: performedAt.In(a.Now.Location()), Amount: feeCents, Row: &JournalEntry{&versions[index], entry.Seq}}
			found = append(found, a.linkOrder(record, entry.OrderID))
		}
	}
	return found, nil
}

// listNotarialFees mirrors computeNotarialFees in the app: the journal fees of an order are capped at its fee and count on its date.
func (a *Account) listNotarialFees(ctx context.Context, q query.Query) ([]Record, error) {
	entries, err := a.listJournalEntries(ctx, query.Query{Topic: q.Topic, Period: q.Period})
	var found []Record
	centsByOrder := map[*Order]int64{}
	for _, entry := range entries {
		if len(entry.Orders) == 0 {
			found = append(found, entry)
		} else {
			centsByOrder[entry.Orders[0]] += entry.Amount
		}
	}
	for order, cents := range centsByOrder {
		found = append(found, a.newOrderRecord(order, min(cents, order.FeeCents)))
	}
	return found, err
}

func (a *Account) listLatestVersions(ctx context.Context, q query.Query) ([]db.ListAssistantJournalValuesRow, error) {
	keys := []string{string(q.GroupBy)}
	for attribute := range q.Filters {
		keys = append(keys, string(attribute))
	}
	params := db.ListAssistantJournalValuesParams{OwnerID: a.Profile.ID, Keys: keys, Seqs: q.Filters[query.EntryNumber], SignerNames: q.Filters[query.Signer]}
	if q.Topic == query.NotarialFees {
		// These fees count on the date of their order, whenever the act was performed.
		params.Keys, params.OrderIds = append(keys, "feeCents"), a.listOrderIDs(q.Period)
	} else if !q.Period.From.IsZero() && !q.Period.To.IsZero() {
		// The date in a payload is not local, so it can differ by one day.
		params.FirstDate, params.LastDate = q.Period.From.AddDate(0, 0, -1).Format(time.DateOnly), q.Period.To.AddDate(0, 0, 1).Format(time.DateOnly)
	}
	versions, err := a.queries.ListAssistantJournalValues(ctx, params)
	if err != nil {
		return nil, err
	}
	latestAmendments := map[uuid.UUID]int32{}
	for _, row := range versions {
		if row.Version > 1 {
			latestAmendments[row.EntryID] = max(latestAmendments[row.EntryID], row.Version)
		}
	}
	return slices.DeleteFunc(versions, func(row db.ListAssistantJournalValuesRow) bool { return row.Version < latestAmendments[row.EntryID] }), nil
}

// listOrderIDs returns the orders whose service time is in dates. The slice is never nil.
func (a *Account) listOrderIDs(dates period.Period) []uuid.UUID {
	ids := []uuid.UUID{}
	for id, order := range a.orders {
		if dates.Contains(order.ServiceTime) {
			ids = append(ids, id)
		}
	}
	return ids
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
