package records

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/assistant/query"
)

const (
	statusCompleted = string(api.OrderStatusCompleted)
	statusScheduled = string(api.OrderStatusScheduled)
)

func (a *Account) listOrders(_ context.Context, q query.Query) ([]Record, error) {
	found := make([]Record, 0, len(a.orders))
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
	charges, err := a.listCharges(ctx)
	if err != nil {
		return err
	}
	isInvoicePaid := map[uuid.UUID]bool{}
	for _, invoice := range a.invoices {
		isInvoicePaid[invoice.ID] = invoice.Status == query.StatusPaid
	}
	isInvoiced, hasBalance := map[uuid.UUID]bool{}, map[uuid.UUID]bool{}
	for _, line := range a.invoiceLines {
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
