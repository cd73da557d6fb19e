// Package query defines the typed form of a question.
package query

import (
	"slices"
	"strings"

	"inkroute.app/server/internal/assistant/period"
)

// Topic selects a set of records and the amount that each contributes.
type Topic string

// The topics. docs/assistant.md defines each.
const (
	Owed         Topic = "owed"
	Overdue      Topic = "overdue"
	Due          Topic = "due"
	Invoices     Topic = "invoices"
	Uninvoiced   Topic = "uninvoiced"
	Income       Topic = "income"
	Profit       Topic = "profit"
	Payments     Topic = "payments"
	DaysToPay    Topic = "daysToPay"
	Signings     Topic = "signings"
	Schedule     Topic = "schedule"
	Documents    Topic = "documents"
	Miles        Topic = "miles"
	Deduction    Topic = "deduction"
	Expenses     Topic = "expenses"
	Journal      Topic = "journal"
	NotarialFees Topic = "notarialFees"
	Companies    Topic = "companies"
	Settings     Topic = "settings"
)

// Operation is what the answer reports about the records, or about their groups.
type Operation string

// The operations.
const (
	Total   Operation = "total"
	List    Operation = "list"
	Highest Operation = "highest"
	Lowest  Operation = "lowest"
	First   Operation = "first"
	Last    Operation = "last"
	Next    Operation = "next"
)

// Operations lists every Operation.
var Operations = []Operation{Total, List, Highest, Lowest, First, Last, Next}

// Measure is how records combine into one figure.
type Measure string

// The measures.
const (
	Sum     Measure = "sum"
	Count   Measure = "count"
	Average Measure = "average"
)

// Measures lists every Measure.
var Measures = []Measure{Sum, Count, Average}

// Detail is the field that a question about one record asks for.
type Detail string

// The details.
const (
	Fee            Detail = "fee"
	Address        Detail = "address"
	File           Detail = "file"
	PaidStatus     Detail = "paidStatus"
	Phone          Detail = "phone"
	TrackingNumber Detail = "trackingNumber"
	DueBack        Detail = "dueBack"
	Duration       Detail = "duration"
	IDDigits       Detail = "idDigits"
)

// Bounds is an inclusive range. A nil end is open.
type Bounds struct {
	Min *float64 `json:"min,omitempty"`
	Max *float64 `json:"max,omitempty"`
}

// IsZero reports whether both ends are open.
func (b Bounds) IsZero() bool {
	return b.Min == nil && b.Max == nil
}

// Contains reports whether value is in the range.
func (b Bounds) Contains(value float64) bool {
	return (b.Min == nil || value >= *b.Min) && (b.Max == nil || value <= *b.Max)
}

// Query is a parsed question. The app sends it back as JSON with a follow-up.
type Query struct {
	Topic     Topic         `json:"topic"`
	Operation Operation     `json:"operation"`
	Measure   Measure       `json:"measure"`
	GroupBy   Attribute     `json:"groupBy,omitempty"`
	Detail    Detail        `json:"detail,omitempty"`
	Period    period.Period `json:"period,omitzero"`
	Filters   Filters       `json:"filters,omitempty"`
	// Exclusions drops the records that have one of its values.
	Exclusions Filters `json:"exclusions,omitempty"`
	// ComparedPeriod is a second period, whose figure is stated beside that of Period.
	ComparedPeriod period.Period `json:"comparedPeriod,omitzero"`
	// AverageUnit is the calendar unit by which the total is divided, as in "per month".
	AverageUnit Attribute `json:"averageUnit,omitempty"`
	// Amount bounds the amount of each record, in dollars or miles.
	Amount   Bounds `json:"amount,omitzero"`
	DaysLate Bounds `json:"daysLate,omitzero"`
	// NamedCompany is the one company that the answer was about, to which "they" in a follow-up refers.
	NamedCompany string `json:"namedCompany,omitempty"`
	// NamedRecord identifies the one record that the answer described, to which "it" in a follow-up refers.
	NamedRecord Filters `json:"namedRecord,omitempty"`
}

// IsValid reports whether the topic exists and supports every other part of the query.
func (q Query) IsValid() bool {
	if _, exists := topicAttributes[q.Topic]; !exists {
		return false
	}
	hasAmount := !slices.Contains([]Topic{Journal, Companies, Settings, Documents}, q.Topic)
	isExtreme := q.Operation == Highest || q.Operation == Lowest
	usesRecordAmounts := !q.Amount.IsZero() || q.Measure == Average || (isExtreme && q.GroupBy == "")
	usesDates := !q.Period.IsZero() || q.Operation == First || q.Operation == Last || q.Operation == Next
	return q.hasValidFilters() && q.hasValidDerivedFigure() && slices.Contains(Operations, q.Operation) && slices.Contains(Measures, q.Measure) &&
		(q.GroupBy == "" || q.Topic.Supports(q.GroupBy)) &&
		(!usesDates || q.Topic.Supports(Day)) &&
		(!usesRecordAmounts || (hasAmount && q.Topic != Profit)) &&
		(q.Operation != Next || q.Topic.IsUpcoming()) &&
		(q.DaysLate.IsZero() || q.Topic == Overdue)
}

func (q Query) hasValidFilters() bool {
	for attribute, values := range q.Filters {
		// PostgreSQL refuses U+0000 in a parameter.
		if !q.Topic.Supports(attribute) || len(values) == 0 || strings.ContainsRune(strings.Join(values, ""), 0) {
			return false
		}
	}
	for attribute := range q.Exclusions {
		if !q.Topic.Supports(attribute) || !slices.Contains(ExcludableAttributes, attribute) {
			return false
		}
	}
	return true
}

// hasValidDerivedFigure reports whether a comparison or an average per unit, if there is one, is taken of a single total.
func (q Query) hasValidDerivedFigure() bool {
	isTotal := q.Operation == Total && q.GroupBy == "" && !q.Filters.IdentifiesRecord()
	switch {
	case q.AverageUnit != "":
		return isTotal && q.Topic.IsActivity() && q.AverageUnit.IsCalendarUnit() && q.Measure != Average && q.ComparedPeriod.IsZero()
	case !q.ComparedPeriod.IsZero():
		return isTotal && !q.Period.IsZero() && (q.Topic.IsActivity() || q.Topic == Schedule || q.Topic == DaysToPay)
	default:
		return true
	}
}

// Uses reports whether the query filters, excludes or groups by one of attributes.
func (q Query) Uses(attributes ...Attribute) bool {
	return q.Filters.Has(attributes...) || q.Exclusions.Has(attributes...) || slices.Contains(attributes, q.GroupBy)
}

// IsUpcoming reports whether the dates of the topic normally lie ahead.
func (t Topic) IsUpcoming() bool {
	return t == Schedule || t == Due || t == Documents
}

// IsActivity reports whether the topic adds up what happened in a period, as opposed to a balance or a plan.
func (t Topic) IsActivity() bool {
	return slices.Contains([]Topic{Invoices, Income, Profit, Payments, Signings, Miles, Deduction, Expenses, Journal, NotarialFees}, t)
}
