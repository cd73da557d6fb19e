package query

import (
	"maps"
	"slices"
)

// Attribute is a property by which records are filtered or grouped.
type Attribute string

// The attributes. Those of a journal entry equal its payload keys.
const (
	Company       Attribute = "company"
	CompanyKind   Attribute = "companyKind"
	Signer        Attribute = "signerName"
	FileNumber    Attribute = "fileNumber"
	DocType       Attribute = "docType"
	City          Attribute = "city"
	OrderStatus   Attribute = "orderStatus"
	FeeKind       Attribute = "feeKind"
	InvoiceNumber Attribute = "invoiceNumber"
	InvoiceStatus Attribute = "invoiceStatus"
	Method        Attribute = "method"
	Category      Attribute = "category"
	Vendor        Attribute = "vendor"
	EntryNumber   Attribute = "entryNumber"
	ActType       Attribute = "actType"
	IDType        Attribute = "idType"
	DocTitle      Attribute = "docTitle"
	ClockTime     Attribute = "clockTime"
	DayPart       Attribute = "dayPart"
	Day           Attribute = "day"
	Weekday       Attribute = "weekday"
	Week          Attribute = "week"
	Month         Attribute = "month"
	Quarter       Attribute = "quarter"
	Year          Attribute = "year"
)

// Values of OrderStatus and InvoiceStatus that are derived from other records.
const (
	StatusPaid   = "paid"
	StatusUnpaid = "unpaid"
)

// OrderAttributes are the attributes that a record takes from its order.
var OrderAttributes = []Attribute{Signer, FileNumber, DocType, City}

// ExcludableAttributes are the attributes that Query.Exclusions can hold.
var ExcludableAttributes = []Attribute{Company, CompanyKind, DocType, Category, Vendor, Method}

var (
	dateAttributes    = []Attribute{Day, Weekday, Week, Month, Quarter, Year}
	commonAttributes  = slices.Concat(dateAttributes, OrderAttributes, []Attribute{Company, CompanyKind})
	invoiceAttributes = extendCommonAttributes(InvoiceNumber, InvoiceStatus)
	signingAttributes = extendCommonAttributes(OrderStatus, ClockTime, DayPart)
)

var topicAttributes = map[Topic][]Attribute{
	Owed:         invoiceAttributes,
	Overdue:      invoiceAttributes,
	Due:          invoiceAttributes,
	Invoices:     invoiceAttributes,
	DaysToPay:    invoiceAttributes,
	Uninvoiced:   extendCommonAttributes(FeeKind, OrderStatus),
	Income:       extendCommonAttributes(FeeKind, OrderStatus),
	Profit:       dateAttributes,
	Payments:     extendCommonAttributes(InvoiceNumber, Method),
	Signings:     signingAttributes,
	Schedule:     signingAttributes,
	Documents:    extendCommonAttributes(DayPart),
	Miles:        extendCommonAttributes(OrderStatus),
	Deduction:    extendCommonAttributes(OrderStatus),
	Expenses:     extendCommonAttributes(Category, Vendor),
	Journal:      extendCommonAttributes(EntryNumber, ActType, IDType, DocTitle, DayPart),
	NotarialFees: commonAttributes,
	Companies:    {Company, CompanyKind},
	Settings:     {},
}

func extendCommonAttributes(attributes ...Attribute) []Attribute {
	return slices.Concat(commonAttributes, attributes)
}

// ListTopics returns every Topic, sorted.
func ListTopics() []Topic {
	return slices.Sorted(maps.Keys(topicAttributes))
}

// Supports reports whether the records of the topic have attribute.
func (t Topic) Supports(attribute Attribute) bool {
	return slices.Contains(topicAttributes[t], attribute)
}

// Filters keeps the records that have, for every attribute, one of its values.
type Filters map[Attribute][]string

// Has reports whether one of attributes is filtered.
func (f Filters) Has(attributes ...Attribute) bool {
	return slices.ContainsFunc(attributes, func(attribute Attribute) bool { return len(f[attribute]) > 0 })
}

// Add accepts further values for attribute.
func (f Filters) Add(attribute Attribute, values ...string) {
	isPresent := map[string]bool{}
	for _, value := range f[attribute] {
		isPresent[value] = true
	}
	for _, value := range values {
		if !isPresent[value] {
			f[attribute], isPresent[value] = append(f[attribute], value), true
		}
	}
}

// IdentifiesRecord reports whether the filters name particular records, as opposed to a class of them.
func (f Filters) IdentifiesRecord() bool {
	return f.Has(Signer, FileNumber, InvoiceNumber, EntryNumber)
}

// Name is text from the records of the owner by which a question can refer to a filter value.
type Name struct {
	Attribute Attribute
	Value     string
	// Text equals Value, except for an alias such as the contact person of a company.
	Text string
}

// IsCalendarUnit reports whether the values of the attribute are periods.
func (a Attribute) IsCalendarUnit() bool {
	return a != Weekday && slices.Contains(dateAttributes, a)
}
