package records

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/assistant/query"
	"inkroute.app/server/internal/postgres/db"
)

const (
	statusCompleted = string(api.OrderStatusCompleted)
	statusScheduled = string(api.OrderStatusScheduled)
)

func (a *Account) listOrders(ctx context.Context, q query.Query) ([]Record, error) {
	statuses := q.Filters[query.OrderStatus]
	if q.Detail == query.PaidStatus || slices.Contains(statuses, query.StatusPaid) || slices.Contains(statuses, query.StatusUnpaid) {
		if err := a.markPaidOrders(ctx); err != nil {
			return nil, err
		}
	}
	var found []Record
	for _, order := range a.orders {
		record := a.newOrderRecord(order, order.FeeCents)
		if q.Topic == query.Documents && order.DueBackAt != nil {
			record.Time = order.DueBackAt.In(a.Now.Location())
		}
		if order.isSelectedBy(q) && (q.Operation != query.Next || record.Time.After(a.Now)) {
			found = append(found, record)
		}
	}
	return found, nil
}

func (o *Order) isSelectedBy(q query.Query) bool {
	switch q.Topic {
	case query.Schedule:
		return o.Status == statusScheduled
	case query.Documents:
		isOpen := slices.Contains([]api.OrderStatus{api.OrderStatusAccepted, api.OrderStatusScheduled, api.OrderStatusRescheduled}, api.OrderStatus(o.Status))
		status := api.DocumentsStatus(o.DocumentsStatus)
		return status == api.DocumentsStatusWithMe || (status == api.DocumentsStatusUnsigned && o.DueBackAt != nil && isOpen)
	default:
		return o.Status == statusCompleted || q.Filters.Has(query.OrderStatus) || q.Filters.IdentifiesRecord()
	}
}

func (a *Account) newOrderRecord(order *Order, amountCents int64) Record {
	return a.linkOrder(Record{ID: order.ID, Time: order.ServiceTime, Amount: amountCents, Row: order}, &order.ID)
}

// linkOrder gives record the order and the company of orderID, unless that is nil or deleted.
func (a *Account) linkOrder(record Record, orderID *uuid.UUID) Record {
	if orderID == nil {
		return record
	}
	if order, exists := a.orders[*orderID]; exists {
		record.Orders, record.Company = []*Order{order}, a.companies[order.CompanyID]
	}
	return record
}

// markPaidOrders sets IsPaid on the orders whose charges are all invoiced and whose invoices are all paid.
func (a *Account) markPaidOrders(ctx context.Context) error {
	invoices, err := a.queries.ListAssistantInvoices(ctx, db.ListAssistantInvoicesParams{OwnerID: a.Profile.ID})
	if err != nil {
		return err
	}
	charges, lines, err := a.listChargesAndLines(ctx)
	if err != nil {
		return err
	}
	isInvoicePaid := map[uuid.UUID]bool{}
	for _, invoice := range invoices {
		isInvoicePaid[invoice.ID] = invoice.Status == query.StatusPaid
	}
	isInvoiced, hasBalance := map[uuid.UUID]bool{}, map[uuid.UUID]bool{}
	for _, line := range lines {
		isInvoiced[line.OrderID] = true
		hasBalance[line.OrderID] = hasBalance[line.OrderID] || !isInvoicePaid[line.InvoiceID]
		delete(charges, line.ChargeID)
	}
	for _, charge := range charges {
		hasBalance[charge.ID] = true
	}
	for id, order := range a.orders {
		order.IsPaid = order.Status == statusCompleted && isInvoiced[id] && !hasBalance[id]
	}
	return nil
}
