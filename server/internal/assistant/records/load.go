package records

import (
	"context"
	"maps"
	"slices"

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
func (a *Account) loadRows(ctx context.Context, q query.Query) error {
	a.invoiceNumbers = q.Filters[query.InvoiceNumber]
	narrowsByOrder := a.invoiceNumbers == nil && q.Filters.Has(query.Signer, query.FileNumber) && needsInvoiceLines(q)
	if narrowsByOrder {
		if err := a.loadOrdersAndInvoiceNumbers(ctx, q); err != nil {
			return err
		}
	}
	group, ctx := errgroup.WithContext(ctx)
	if needsOrders(q) && !narrowsByOrder {
		group.Go(func() error { return a.loadOrders(ctx, q) })
	}
	isBalance := slices.Contains(balanceTopics, q.Topic)
	if isBalance {
		group.Go(func() error { return a.loadOpenInvoices(ctx, q) })
	}
	if needsAllInvoices(q) {
		group.Go(func() error { return a.loadInvoices(ctx, nil) })
	}
	if needsInvoiceLines(q) && !isBalance {
		group.Go(func() error { return a.loadInvoiceLines(ctx, a.invoiceNumbers) })
	}
	if q.Topic == query.Journal {
		group.Go(func() error { return a.loadJournalEntries(ctx, q) })
	}
	if q.Topic == query.NotarialFees {
		group.Go(func() error { return a.loadJournalFees(ctx) })
	}
	return group.Wait()
}

// loadOrdersAndInvoiceNumbers restricts the invoices to those of the orders that q names.
func (a *Account) loadOrdersAndInvoiceNumbers(ctx context.Context, q query.Query) error {
	if err := a.loadOrders(ctx, q); err != nil {
		return err
	}
	params := db.ListAssistantInvoiceNumbersParams{OwnerID: a.Profile.ID, OrderIds: slices.Collect(maps.Keys(a.orders))}
	numbers, err := a.queries.ListAssistantInvoiceNumbers(ctx, params)
	// An empty slice selects no invoice, whereas nil would select all.
	a.invoiceNumbers = append([]string{}, numbers...)
	return err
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

func needsAllInvoices(q query.Query) bool {
	return q.Topic == query.Invoices || q.Topic == query.DaysToPay || needsPaidOrders(q)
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
