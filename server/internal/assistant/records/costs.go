package records

import (
	"context"
	"fmt"
	"time"

	"inkroute.app/server/internal/assistant/query"
	"inkroute.app/server/internal/postgres/db"
)

func (a *Account) listExpenses(ctx context.Context, _ query.Query) ([]Record, error) {
	expenses, err := a.queries.ListAssistantExpenses(ctx, a.Profile.ID)
	if err != nil {
		return nil, err
	}
	found := make([]Record, len(expenses))
	for index, expense := range expenses {
		found[index] = a.linkOrder(Record{ID: expense.ID, Time: expense.Date.Time, Amount: expense.AmountCents, Row: &expenses[index]}, expense.OrderID)
	}
	return found, nil
}

func (a *Account) listTrips(ctx context.Context, q query.Query) ([]Record, error) {
	trips, err := a.queries.ListAssistantTrips(ctx, a.Profile.ID)
	if err != nil {
		return nil, err
	}
	rates, err := a.queries.ListAssistantMileageRates(ctx, a.Profile.ID)
	if err != nil {
		return nil, err
	}
	found := make([]Record, len(trips))
	for index, trip := range trips {
		amount := trip.MileTenths
		if q.Topic == query.Deduction {
			amount *= findRate(rates, trip.Date.Time)
		}
		found[index] = a.linkOrder(Record{ID: trip.ID, Time: trip.Date.Time, Amount: amount, Row: &trips[index]}, trip.OrderID)
	}
	return found, nil
}

// GetMileageRate returns today's rate in tenths of a cent a mile.
func (a *Account) GetMileageRate(ctx context.Context) (int64, error) {
	rates, err := a.queries.ListAssistantMileageRates(ctx, a.Profile.ID)
	if err != nil {
		return 0, fmt.Errorf("list mileage rates: %w", err)
	}
	return findRate(rates, a.GetToday()), nil
}

// findRate returns the rate in force on date. rates are sorted latest first, and the earliest also covers earlier dates.
func findRate(rates []db.ListAssistantMileageRatesRow, date time.Time) int64 {
	for index, rate := range rates {
		if !rate.EffectiveFrom.Time.After(date) || index == len(rates)-1 {
			return rate.CentTenthsPerMile
		}
	}
	return 0
}
