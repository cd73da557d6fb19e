package records

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"inkroute.app/server/internal/assistant/query"
	"inkroute.app/server/internal/postgres/db"
)

// loadInvoiceLines reads the lines of every invoice when numbers is nil.
func (a *Account) loadInvoiceLines(ctx context.Context, numbers []string) (err error) {
	a.invoiceLines, err = a.queries.ListAssistantInvoiceLines(ctx, db.ListAssistantInvoiceLinesParams{OwnerID: a.Profile.ID, Numbers: numbers})
	return err
}

// listCharges returns the earned charges by charge id, each citing its order.
func (a *Account) listCharges(ctx context.Context) (map[uuid.UUID]Record, error) {
	fees, err := a.queries.ListAssistantOrderFees(ctx, a.Profile.ID)
	if err != nil {
		return nil, err
	}
	charges := make(map[uuid.UUID]Record, len(a.orders)+len(fees))
	for id, order := range a.orders {
		if order.Status == statusCompleted && order.FeeCents > 0 {
			charges[id] = a.newOrderRecord(order, order.FeeCents)
		}
	}
	for _, fee := range fees {
		if a.orders[fee.OrderID] != nil && fee.AmountCents > 0 {
			charges[fee.ID] = a.linkOrder(Record{ID: fee.OrderID, Time: fee.ServiceDate.Time, Amount: fee.AmountCents, Row: &fee}, &fee.OrderID)
		}
	}
	return charges, nil
}

func (a *Account) listUninvoicedCharges(ctx context.Context, _ query.Query) ([]Record, error) {
	charges, err := a.listCharges(ctx)
	if err != nil {
		return nil, err
	}
	for _, line := range a.invoiceLines {
		delete(charges, line.ChargeID)
	}
	return slices.Collect(maps.Values(charges)), nil
}

// listIncome mirrors listIncomeEntries in the app: the lines of issued invoices, less their write-offs,
// plus the earned charges on no issued invoice. A line cites its order, or its invoice when it has none.
func (a *Account) listIncome(ctx context.Context, _ query.Query) ([]Record, error) {
	charges, err := a.listCharges(ctx)
	if err != nil {
		return nil, err
	}
	writeOffs, err := a.queries.ListAssistantWriteOffs(ctx, a.Profile.ID)
	if err != nil {
		return nil, err
	}
	found := make([]Record, 0, len(charges))
	for _, line := range a.invoiceLines {
		if !line.IsIssued {
			continue
		}
		record := Record{ID: line.InvoiceID, Time: line.Date.Time, Amount: line.AmountCents, Company: a.companies[line.CompanyID], Row: charges[line.ChargeID].Row}
		if order, exists := a.orders[line.OrderID]; exists {
			record.ID, record.Orders = order.ID, []*Order{order}
		}
		found = append(found, record)
		delete(charges, line.ChargeID)
	}
	for _, writeOff := range writeOffs {
		found = append(found, Record{ID: writeOff.ID, Time: writeOff.IssueDate.Time, Amount: -writeOff.WriteOffCents, Company: a.companies[writeOff.CompanyID]})
	}
	return slices.AppendSeq(found, maps.Values(charges)), nil
}

func (a *Account) listIncomeLessExpenses(ctx context.Context, q query.Query) ([]Record, error) {
	found, err := a.listIncome(ctx, q)
	if err != nil {
		return nil, err
	}
	expenses, err := a.listExpenses(ctx, q)
	for _, expense := range expenses {
		expense.Amount = -expense.Amount
		found = append(found, expense)
	}
	return found, err
}
