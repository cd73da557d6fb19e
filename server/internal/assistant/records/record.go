package records

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"inkroute.app/server/internal/assistant/period"
	"inkroute.app/server/internal/assistant/query"
	"inkroute.app/server/internal/postgres/db"
)

// The local hours at which the parts of a day begin.
const (
	afternoonStartHour = 12
	eveningStartHour   = 17
)

// Record is one contribution to an answer.
type Record struct {
	// ID is the row to cite. Several records can cite one row, as the charges of an order do.
	ID uuid.UUID
	// Time is a local instant, or a date at midnight UTC.
	Time time.Time
	// Amount is in the Unit of the topic.
	Amount int64
	// Company is nil for a record that has none.
	Company *db.Company
	Orders  []*Order
	// Row points to the source row, whose type depends on the topic.
	Row any
}

// GetValues returns the values of attribute. An invoice has the signers of all of its orders, for example.
func (r Record) GetValues(attribute query.Attribute) []string {
	if value, exists := r.getRowValue(attribute); exists {
		return []string{value}
	}
	switch attribute {
	case query.Company, query.CompanyKind:
		return r.getCompanyValues(attribute)
	case query.Day, query.Week, query.Month, query.Quarter, query.Year:
		return []string{period.GetEnclosing(period.Unit(attribute), r.Time).GetName()}
	case query.Weekday:
		return []string{r.Time.Weekday().String()}
	case query.ClockTime:
		return []string{r.Time.Format("3:04")}
	case query.DayPart:
		return []string{getDayPart(r.Time)}
	}
	if len(r.Orders) == 1 && attribute != query.Signer {
		return r.Orders[0].getValues(attribute)
	}
	var values []string
	for _, order := range r.Orders {
		values = append(values, order.getValues(attribute)...)
	}
	slices.Sort(values)
	return slices.Compact(values)
}

// GetIdentity returns the filter that best singles out the invoice or the order of the record, or nil when it has neither.
func (r Record) GetIdentity() query.Filters {
	for _, attribute := range []query.Attribute{query.InvoiceNumber, query.FileNumber, query.Signer} {
		if values := r.GetValues(attribute); len(values) > 0 && values[0] != "" {
			return query.Filters{attribute: values}
		}
	}
	return nil
}

func (r Record) getCompanyValues(attribute query.Attribute) []string {
	switch {
	case r.Company == nil:
		return nil
	case attribute == query.CompanyKind:
		return []string{r.Company.Kind}
	default:
		return []string{r.Company.Name}
	}
}

// getRowValue returns the value of an attribute that only one type of row has.
func (r Record) getRowValue(attribute query.Attribute) (value string, exists bool) {
	var values map[query.Attribute]string
	switch row := r.Row.(type) {
	case *db.InvoiceSummary:
		values = map[query.Attribute]string{query.InvoiceNumber: row.Number, query.InvoiceStatus: row.Status}
	case *db.ListAssistantPaymentsRow:
		values = map[query.Attribute]string{query.InvoiceNumber: row.Number, query.Method: row.Method}
	case *db.ListAssistantOrderFeesRow:
		values = map[query.Attribute]string{query.FeeKind: row.Kind}
	case *db.ListAssistantExpensesRow:
		values = map[query.Attribute]string{query.Category: row.Category, query.Vendor: row.Vendor}
	case *db.ListAssistantTripsRow:
		values = map[query.Attribute]string{query.City: findCity(row.Destination)}
	case *JournalEntry:
		return row.groupValue, slices.Contains(entryAttributes, attribute)
	}
	value, exists = values[attribute]
	return value, exists
}

func (o *Order) getValues(attribute query.Attribute) []string {
	switch {
	case attribute == query.Signer:
		return o.SignerNames
	case attribute == query.FileNumber:
		return []string{o.FileNumber}
	case attribute == query.DocType:
		return []string{o.DocType}
	case attribute == query.City:
		return []string{o.city}
	case attribute != query.OrderStatus:
		return nil
	case o.Status != statusCompleted:
		return []string{o.Status}
	case o.IsPaid:
		return []string{o.Status, query.StatusPaid}
	default:
		return []string{o.Status, query.StatusUnpaid}
	}
}

func getDayPart(instant time.Time) string {
	switch {
	case instant.Hour() < afternoonStartHour:
		return "morning"
	case instant.Hour() < eveningStartHour:
		return "afternoon"
	default:
		return "evening"
	}
}
