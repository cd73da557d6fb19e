package records

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"inkroute.app/server/internal/assistant/query"
	"inkroute.app/server/internal/postgres/db"
)

// Unit is what Record.Amount counts. Amounts are integers, so that a sum is exact and is rounded once.
type Unit struct {
	Name string
	// Scale is the Amount of one dollar, mile or day.
	Scale int64
}

// The units of the topics whose amounts are not money.
var (
	Miles = Unit{"mile", 10}
	Days  = Unit{"day", 1}
)

// IsMoney reports whether the unit is a fraction of a dollar.
func (u Unit) IsMoney() bool {
	return u.Name == "dollar"
}

// GetUnit returns the unit of the records of topic.
func GetUnit(topic query.Topic) Unit {
	switch topic {
	case query.Miles:
		return Miles
	case query.DaysToPay:
		return Days
	case query.Deduction:
		// Tenths of a mile times tenths of a cent.
		return Unit{"dollar", 10_000}
	default:
		return Unit{"dollar", 100}
	}
}

var listersByTopic = map[query.Topic]func(*Account, context.Context, query.Query) ([]Record, error){
	query.Owed:         (*Account).listInvoices,
	query.Overdue:      (*Account).listInvoices,
	query.Due:          (*Account).listInvoices,
	query.Invoices:     (*Account).listInvoices,
	query.DaysToPay:    (*Account).listInvoices,
	query.Payments:     (*Account).listPayments,
	query.Uninvoiced:   (*Account).listUninvoicedCharges,
	query.Income:       (*Account).listIncome,
	query.Profit:       (*Account).listIncomeLessExpenses,
	query.Signings:     (*Account).listOrders,
	query.Schedule:     (*Account).listOrders,
	query.Documents:    (*Account).listOrders,
	query.Miles:        (*Account).listTrips,
	query.Deduction:    (*Account).listTrips,
	query.Expenses:     (*Account).listExpenses,
	query.NotarialFees: (*Account).listNotarialFees,
	query.Companies:    (*Account).listCompanies,
}

// FindRecords returns the records that a valid query selects, earliest first. The topic must not be Settings.
func (a *Account) FindRecords(ctx context.Context, q query.Query) ([]Record, error) {
	if err := a.loadRows(ctx, q); err != nil {
		return nil, fmt.Errorf("load rows of topic %s: %w", q.Topic, err)
	}
	if q.Topic == query.Journal {
		return a.listJournalEntries(q), nil
	}
	if needsPaidOrders(q) {
		if err := a.markPaidOrders(ctx); err != nil {
			return nil, fmt.Errorf("mark paid orders: %w", err)
		}
	}
	found, err := listersByTopic[q.Topic](a, ctx, q)
	if err != nil {
		return nil, fmt.Errorf("list records of topic %s: %w", q.Topic, err)
	}
	scale, conditions := float64(GetUnit(q.Topic).Scale), listConditions(q)
	found = slices.DeleteFunc(found, func(record Record) bool {
		return !q.Period.Contains(record.Time) || !q.Amount.Contains(float64(record.Amount)/scale) || !record.meetsConditions(conditions)
	})
	slices.SortFunc(found, func(first, second Record) int {
		if order := getSortTime(first, q.Topic).Compare(getSortTime(second, q.Topic)); order != 0 {
			return order
		}
		return cmp.Or(cmp.Compare(getSortName(first), getSortName(second)), bytes.Compare(first.ID[:], second.ID[:]))
	})
	return found, nil
}

// getSortTime orders unpaid invoices by due date, although a period selects them by issue date.
func getSortTime(record Record, topic query.Topic) time.Time {
	if invoice, isInvoice := record.Row.(*db.InvoiceSummary); isInvoice && topic == query.Owed {
		return invoice.DueDate.Time
	}
	return record.Time
}

func getSortName(record Record) string {
	switch row := record.Row.(type) {
	case *db.InvoiceSummary:
		return row.Number
	case *db.Company:
		return row.Name
	default:
		return ""
	}
}

func (a *Account) listCompanies(context.Context, query.Query) ([]Record, error) {
	var found []Record
	for _, company := range a.companies {
		found = append(found, Record{ID: company.ID, Company: company, Row: company})
	}
	return found, nil
}
