package records

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"inkroute.app/server/internal/assistant/period"
	"inkroute.app/server/internal/assistant/query"
	"inkroute.app/server/internal/postgres/db"
)

// IsInvoiceOpen reports whether invoice is issued and has a balance.
func IsInvoiceOpen(invoice *db.InvoiceSummary) bool {
	return invoice.Status == "sent" || invoice.Status == "partial"
}

func (a *Account) listInvoices(ctx context.Context, q query.Query) ([]Record, error) {
	invoices, err := a.queries.ListAssistantInvoices(ctx, db.ListAssistantInvoicesParams{OwnerID: a.Profile.ID, Numbers: q.Filters[query.InvoiceNumber]})
	if err != nil {
		return nil, err
	}
	ordersByInvoice, err := a.indexInvoiceOrders(ctx, q)
	if err != nil {
		return nil, err
	}
	var found []Record
	for index := range invoices {
		invoice := &invoices[index]
		if record, isSelected := a.measureInvoice(invoice, q); isSelected {
			record.ID, record.Company, record.Orders, record.Row = invoice.ID, a.companies[invoice.CompanyID], ordersByInvoice[invoice.ID], invoice
			found = append(found, record)
		}
	}
	return found, nil
}

// measureInvoice returns the time and the amount that invoice has under the topic of q.
func (a *Account) measureInvoice(invoice *db.InvoiceSummary, q query.Query) (record Record, isSelected bool) {
	issueDate, dueDate := invoice.IssueDate.Time, invoice.DueDate.Time
	balanceCents := invoice.TotalCents - invoice.PaidCents
	lateDayCount := period.CountDays(dueDate, a.Now)
	switch q.Topic {
	case query.Owed:
		return Record{Time: issueDate, Amount: balanceCents}, IsInvoiceOpen(invoice)
	case query.Due:
		return Record{Time: dueDate, Amount: balanceCents}, IsInvoiceOpen(invoice) && (lateDayCount <= 0 || !q.Period.IsZero())
	case query.Overdue:
		return Record{Time: dueDate, Amount: balanceCents}, IsInvoiceOpen(invoice) && lateDayCount > 0 && q.DaysLate.Contains(float64(lateDayCount))
	case query.DaysToPay:
		dayCount := max(0, period.CountDays(issueDate, invoice.LastPaidOn.Time))
		return Record{Time: issueDate, Amount: int64(dayCount)}, invoice.Status == query.StatusPaid && invoice.LastPaidOn.Valid
	default:
		isRequested := q.Filters.Has(query.InvoiceStatus, query.InvoiceNumber) || (q.Filters.IdentifiesRecord() && invoice.Status == "draft")
		return Record{Time: issueDate, Amount: invoice.TotalCents}, isRequested || IsInvoiceOpen(invoice) || invoice.Status == query.StatusPaid
	}
}

// indexInvoiceOrders returns the orders on each invoice. It reads nothing when q does not need them.
func (a *Account) indexInvoiceOrders(ctx context.Context, q query.Query) (map[uuid.UUID][]*Order, error) {
	ordersByInvoice := map[uuid.UUID][]*Order{}
	if !needsOrders(q) {
		return ordersByInvoice, nil
	}
	lines, err := a.queries.ListAssistantInvoiceLines(ctx, a.Profile.ID)
	if err != nil {
		return nil, err
	}
	for _, line := range lines {
		if order, exists := a.orders[line.OrderID]; exists && !slices.Contains(ordersByInvoice[line.InvoiceID], order) {
			ordersByInvoice[line.InvoiceID] = append(ordersByInvoice[line.InvoiceID], order)
		}
	}
	return ordersByInvoice, nil
}

func (a *Account) listPayments(ctx context.Context, q query.Query) ([]Record, error) {
	payments, err := a.queries.ListAssistantPayments(ctx, a.Profile.ID)
	if err != nil {
		return nil, err
	}
	ordersByInvoice, err := a.indexInvoiceOrders(ctx, q)
	if err != nil {
		return nil, err
	}
	found := make([]Record, len(payments))
	for index, payment := range payments {
		found[index] = Record{
			ID: payment.ID, Time: payment.ReceivedOn.Time, Amount: payment.AmountCents,
			Company: a.companies[payment.CompanyID], Orders: ordersByInvoice[payment.InvoiceID], Row: &payments[index],
		}
	}
	return found, nil
}
