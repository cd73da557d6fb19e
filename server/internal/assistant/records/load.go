package records

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"inkroute.app/server/internal/assistant/query"
	"inkroute.app/server/internal/postgres/db"
)

var (
	balanceTopics = []query.Topic{query.Owed, query.Overdue, query.Due}
	invoiceTopics = append([]query.Topic{query.Invoices, query.DaysToPay}, balanceTopics...)
	chargeTopics  = []query.Topic{query.Income, query.Profit, query.Uninvoiced}
)

// loadRows concurrently reads the large sets of rows that the records of q are joined from.
func (a *Account) loadRows(ctx context.Context, q query.Query) (err error) {
	if a.invoiceNumbers, err = a.findInvoiceNumbers(ctx, q); err != nil {
		return err
	}
	group, ctx := errgroup.WithContext(ctx)
	if needsOrders(q) {
		group.Go(func() error { return a.loadOrders(ctx) })
	}
	if needsInvoices(q) {
		group.Go(func() error { return a.loadInvoices(ctx, q) })
	}
	if needsInvoiceLines(q) {
		group.Go(func() error { return a.loadInvoiceLines(ctx) })
	}
	if q.Topic == query.Journal {
		group.Go(func() error { return a.loadJournalEntries(ctx, q) })
	}
	if q.Topic == query.NotarialFees {
		group.Go(func() error { return a.loadJournalFees(ctx) })
	}
	return group.Wait()
}

// findInvoiceNumbers returns the only invoices that can matter to q, or nil when any can.
func (a *Account) findInvoiceNumbers(ctx context.Context, q query.Query) ([]string, error) {
	if q.Filters.Has(query.InvoiceNumber) || !q.Filters.Has(query.Signer, query.FileNumber) || !needsInvoiceLines(q) {
		return q.Filters[query.InvoiceNumber], nil
	}
	if err := a.loadOrders(ctx); err != nil {
		return nil, err
	}
	conditions := slices.DeleteFunc(listConditions(q), func(item condition) bool { return !slices.Contains(query.OrderAttributes, item.attribute) })
	var orderIDs []uuid.UUID
	for id, order := range a.orders {
		if a.newOrderRecord(order, 0).meetsConditions(conditions) {
			orderIDs = append(orderIDs, id)
		}
	}
	numbers, err := a.queries.ListAssistantInvoiceNumbers(ctx, db.ListAssistantInvoiceNumbersParams{OwnerID: a.Profile.ID, OrderIds: orderIDs})
	return append([]string{}, numbers...), err
}

// needsOrders reports whether the records of q are orders, or take an attribute that q uses from their order.
func needsOrders(q query.Query) bool {
	switch q.Topic {
	case query.Signings, query.Schedule, query.Documents, query.Income, query.Profit, query.Uninvoiced, query.NotarialFees:
		return true
	case query.Miles, query.Deduction, query.Expenses:
		return q.Uses(query.OrderAttributes...) || q.Uses(query.Company, query.CompanyKind, query.OrderStatus)
	case query.Journal:
		return q.Uses(query.FileNumber, query.DocType, query.City, query.Company, query.CompanyKind)
	default:
		return q.Uses(query.OrderAttributes...) || q.Filters.Has(query.InvoiceNumber)
	}
}

func needsInvoices(q query.Query) bool {
	return slices.Contains(invoiceTopics, q.Topic) || needsPaidOrders(q)
}

func needsInvoiceLines(q query.Query) bool {
	linksInvoicesToOrders := (slices.Contains(invoiceTopics, q.Topic) || q.Topic == query.Payments) && needsOrders(q)
	return linksInvoicesToOrders || slices.Contains(chargeTopics, q.Topic) || needsPaidOrders(q)
}

// needsPaidOrders reports whether q reads Order.IsPaid.
func needsPaidOrders(q query.Query) bool {
	statuses := q.Filters[query.OrderStatus]
	return (q.Topic == query.Signings && q.Detail == query.PaidStatus) ||
		slices.Contains(statuses, query.StatusPaid) || slices.Contains(statuses, query.StatusUnpaid)
}
