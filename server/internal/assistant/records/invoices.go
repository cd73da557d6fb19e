package records

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"inkroute.app/server/internal/assistant/period"
	"inkroute.app/server/internal/assistant/query"
	"inkroute.app/server/internal/postgres/db"
)

var openStatuses = []string{"sent", "partial"}

// IsInvoiceOpen reports whether invoice is issued and has a balance.
func IsInvoiceOpen(invoice *db.InvoiceSummary) bool {
	return slices.Contains(openStatuses, invoice.Status)
}

// loadInvoices reads invoices of any status when statuses is nil.
func (a *Account) loadInvoices(ctx context.Context, statuses []string) (err error) {
	params := db.ListAssistantInvoicesParams{OwnerID: a.Profile.ID, Numbers: a.invoiceNumbers, Statuses: statuses}
	a.invoices, err = a.queries.ListAssistantInvoices(ctx, params)
	return err
}

// loadOpenInvoices also reads their lines when q needs them.
func (a *Account) loadOpenInvoices(ctx context.Context, q query.Query) error {
	if err := a.loadInvoices(ctx, openStatuses); err != nil || !needsInvoiceLines(q) {
		return err
	}
	numbers := make([]string, len(a.invoices))
	for index, invoice := range a.invoices {
		numbers[index] = invoice.Number
	}
	return a.loadInvoiceLines(ctx, numbers)
}

func (a *Account) listInvoices(_ context.Context, q query.Query) ([]Record, error) {
	ordersByInvoice := a.indexInvoiceOrders()
	found := make([]Record, 0, len(a.invoices))
	for index := range a.invoices {
		invoice := &a.invoices[index]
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

// indexInvoiceOrders returns the orders on each invoice. It is empty when the query does not need them.
func (a *Account) indexInvoiceOrders() map[uuid.UUID][]*Order {
	ordersByInvoice := map[uuid.UUID][]*Order{}
	for _, line := range a.invoiceLines {
		if order, exists := a.orders[line.OrderID]; exists && !slices.Contains(ordersByInvoice[line.InvoiceID], order) {
			ordersByInvoice[line.InvoiceID] = append(ordersByInvoice[line.InvoiceID], order)
		}
	}
	return ordersByInvoice
}

func (a *Account) listPayments(ctx context.Context, _ query.Query) ([]Record, error) {
	payments, err := a.queries.ListAssistantPayments(ctx, db.ListAssistantPaymentsParams{OwnerID: a.Profile.ID, Numbers: a.invoiceNumbers})
	if err != nil {
		return nil, err
	}
	ordersByInvoice := a.indexInvoiceOrders()
	found := make([]Record, len(payments))
	for index, payment := range payments {
		found[index] = Record{
			ID: payment.ID, Time: payment.ReceivedOn.Time, Amount: payment.AmountCents,
			Company: a.companies[payment.CompanyID], Orders: ordersByInvoice[payment.InvoiceID], Row: &payments[index],
		}
	}
	return found, nil
}
