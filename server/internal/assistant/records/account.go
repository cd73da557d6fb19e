// Package records reads the rows of one owner that a query is about.
package records

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"inkroute.app/server/internal/assistant/period"
	"inkroute.app/server/internal/assistant/query"
	"inkroute.app/server/internal/postgres/db"
)

// Account holds the rows that every question needs, and reads the others on demand.
type Account struct {
	Profile db.Profile
	// Now is in the time zone of the profile.
	Now time.Time

	queries   *db.Queries
	companies map[uuid.UUID]*db.Company

	// loadRows sets these to the rows that one query needs. invoiceNumbers is nil when it needs every invoice.
	invoiceNumbers []string
	orders         map[uuid.UUID]*Order
	invoices       []db.InvoiceSummary
	invoiceLines   []db.ListAssistantInvoiceLinesRow
	journalEntries []db.ListAssistantJournalEntriesRow
	journalFees    []db.ListAssistantJournalFeesByOrderRow
}

// Order is an order that is not deleted.
type Order struct {
	*db.ListAssistantOrdersRow

	// ServiceTime is the local start time, else the agreed date, else the creation time.
	ServiceTime time.Time
	// IsPaid is set only for a query that asks about it.
	IsPaid bool

	city string
}

// LoadAccount reads the account of ownerID as of now.
func LoadAccount(ctx context.Context, queries *db.Queries, ownerID uuid.UUID, now time.Time) (*Account, error) {
	profile, err := queries.GetProfile(ctx, ownerID)
	if err != nil {
		return nil, fmt.Errorf("load profile %s: %w", ownerID, err)
	}
	location, err := time.LoadLocation(profile.Timezone)
	if err != nil {
		// A phone can report a zone that is newer than the zone database of this build.
		location = time.UTC
	}
	account := &Account{Profile: profile, Now: now.In(location), queries: queries, companies: map[uuid.UUID]*db.Company{}}

	companies, err := queries.ListCompanies(ctx, ownerID)
	if err != nil {
		return nil, fmt.Errorf("list companies: %w", err)
	}
	for _, company := range companies {
		account.companies[company.ID] = &company
	}
	return account, nil
}

// GetToday returns the local date, at midnight UTC.
func (a *Account) GetToday() time.Time {
	return period.ToDate(a.Now)
}

// ListCompanyNames returns the name of each company.
func (a *Account) ListCompanyNames() []query.Name {
	var names []query.Name
	for _, company := range a.companies {
		names = append(names, query.Name{Attribute: query.Company, Value: company.Name, Text: company.Name})
	}
	return names
}

// ListAllNames returns every name by which a question can refer to records, with repeats, and the file numbers.
func (a *Account) ListAllNames(ctx context.Context) (names []query.Name, fileNumbers []string, err error) {
	var orders []db.ListAssistantOrderNamesRow
	var vendors, journalSigners []string
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		orders, err = a.queries.ListAssistantOrderNames(ctx, a.Profile.ID)
		return err
	})
	group.Go(func() (err error) {
		vendors, err = a.queries.ListAssistantVendors(ctx, a.Profile.ID)
		return err
	})
	group.Go(func() (err error) {
		journalSigners, err = a.queries.ListAssistantJournalSigners(ctx, a.Profile.ID)
		return err
	})
	if err := group.Wait(); err != nil {
		return nil, nil, fmt.Errorf("list names in the records of owner %s: %w", a.Profile.ID, err)
	}
	names = slices.Grow(a.ListCompanyNames(), 3*len(orders))
	addNames := func(attribute query.Attribute, values []string) {
		for _, value := range values {
			names = append(names, query.Name{Attribute: attribute, Value: value, Text: value})
		}
	}
	for _, company := range a.companies {
		names = append(names, query.Name{Attribute: query.Company, Value: company.Name, Text: company.ContactName})
	}
	cities := map[string]bool{}
	for _, order := range orders {
		addNames(query.Signer, order.SignerNames)
		cities[findCity(order.Address)] = true
		fileNumbers = append(fileNumbers, order.FileNumber)
	}
	addNames(query.City, slices.Collect(maps.Keys(cities)))
	addNames(query.Vendor, vendors)
	addNames(query.Signer, journalSigners)
	return names, fileNumbers, nil
}

// loadOrders reads only the orders of the signers and the files that q names, if it names any.
func (a *Account) loadOrders(ctx context.Context, q query.Query) error {
	params := db.ListAssistantOrdersParams{OwnerID: a.Profile.ID, FileNumbers: q.Filters[query.FileNumber]}
	// The signer of a journal entry need not be a signer of its order.
	if q.Topic != query.Journal {
		params.Signers = q.Filters[query.Signer]
	}
	rows, err := a.queries.ListAssistantOrders(ctx, params)
	if err != nil {
		return fmt.Errorf("list orders: %w", err)
	}
	a.orders = make(map[uuid.UUID]*Order, len(rows))
	for index := range rows {
		row := &rows[index]
		a.orders[row.ID] = &Order{ListAssistantOrdersRow: row, ServiceTime: getServiceTime(row, a.Now.Location()), city: findCity(row.Address)}
	}
	return nil
}

func getServiceTime(order *db.ListAssistantOrdersRow, location *time.Location) time.Time {
	switch {
	case order.StartsAt != nil:
		return order.StartsAt.In(location)
	case order.AppointmentDate.Valid:
		return order.AppointmentDate.Time
	default:
		return order.CreatedAt.In(location)
	}
}

// findCity returns the first part of address after the street that holds no digit, or "" when there is none.
func findCity(address string) string {
	_, locality, _ := strings.Cut(address, ",")
	for part := range strings.SplitSeq(locality, ",") {
		if city := strings.TrimSpace(part); len(city) > len("TX") && !strings.ContainsFunc(city, unicode.IsDigit) {
			return city
		}
	}
	return ""
}
