package answer

import (
	"cmp"
	"fmt"
	"strconv"
	"strings"

	"inkroute.app/server/internal/assistant/query"
	"inkroute.app/server/internal/assistant/records"
	"inkroute.app/server/internal/postgres/db"
)

// adjectiveAttributes are worded before the noun, as in "cancelled refinance signing".
var adjectiveAttributes = []query.Attribute{
	query.OrderStatus, query.InvoiceStatus, query.DayPart, query.DocType, query.Method, query.ActType,
}

// phraseFormats word the other filters after the noun, in this order.
var phraseFormats = []struct {
	attribute query.Attribute
	format    string
}{
	{query.InvoiceNumber, "for %s"}, {query.EntryNumber, "numbered %s"}, {query.FileNumber, "for file %s"},
	{query.Signer, "for %s"}, {query.Company, "{preposition} %s"}, {query.CompanyKind, "among %s"}, {query.Vendor, "at %s"},
	{query.FeeKind, "in %s fees"}, {query.IDType, "with %s as ID"}, {query.DocTitle, "with “%s” in the title"},
	{query.Category, "for %s"}, {query.City, "in %s"}, {query.ClockTime, "at %s"},
}

// labels words the enum values and attributes that do not read well once their underscores are spaces.
var labels = map[string]string{
	"heloc": "HELOC", "no_show": "no-show", "partial": "partially paid", "zelle": "Zelle", "copy_cert": "copy certification",
	"drivers_license": "driver license", "state_id": "state ID", "military_id": "military ID", "direct_deposit": "direct deposit (ACH)",
	"title": "title companies", "signing_service": "signing services", "lender": "lenders",
	string(query.Signer): "signer", string(query.DocType): "document type", string(query.ActType): "act type",
	string(query.IDType): "ID type", string(query.DocTitle): "document",
}

func getLabel(value string) string {
	return cmp.Or(labels[value], strings.ReplaceAll(value, "_", " "))
}

func (c composer) stateFigure(found []records.Record) string {
	switch {
	case len(found) == 0:
		return c.fillTemplate(c.wording.none, found)
	case c.Measure == query.Average && c.Topic != query.DaysToPay:
		return c.fillTemplate("Your average is {average}, over {count}{scope}.", found)
	default:
		return c.fillTemplate(c.wording.total, found)
	}
}

// fillTemplate expects at most one record for each cited row.
func (c composer) fillTemplate(template string, found []records.Record) string {
	unit, sum := records.GetUnit(c.Topic), sumAmounts(found)
	return strings.NewReplacer(
		"{sum}", formatQuotient(sum, 1, unit),
		"{average}", formatQuotient(sum, max(1, len(found)), unit),
		"{miles}", formatQuotient(sumMileTenths(found), 1, records.Miles),
		"{count}", c.describeCount(found),
		"{number}", strconv.Itoa(len(found)),
		"{nouns}", c.getNoun(0),
		"{scope}", c.describeScope(),
	).Replace(template)
}

func sumMileTenths(found []records.Record) (sum int64) {
	for _, record := range found {
		if trip, isTrip := record.Row.(*db.ListAssistantTripsRow); isTrip {
			sum += trip.MileTenths
		}
	}
	return sum
}

func (c composer) describeCount(found []records.Record) string {
	// Income that belongs to no order, such as a write-off, cites its invoice.
	adjustmentCount := 0
	for _, record := range found {
		if c.Topic == query.Income && len(record.Orders) == 0 {
			adjustmentCount++
		}
	}
	text := formatCount(len(found)-adjustmentCount, c.getNoun(1))
	if adjustmentCount > 0 {
		text += " and " + formatCount(adjustmentCount, "invoice adjustment")
	}
	return text
}

func (c composer) getNoun(count int) string {
	var words []string
	for _, attribute := range adjectiveAttributes {
		words = append(words, c.describeFilter(attribute))
	}
	if c.Topic == query.Signings && !c.Filters.Has(query.OrderStatus) && !c.Filters.IdentifiesRecord() {
		words[0] = "completed"
	}
	if c.Topic == query.Invoices && !c.Filters.Has(query.InvoiceStatus) && !c.Filters.IdentifiesRecord() {
		words[0] = "issued"
	}
	return inflect(joinPresent(" ", append(words, c.wording.noun)...), count)
}

// describeScope returns the filters and the period, with a leading space.
func (c composer) describeScope() string {
	var phrases []string
	for _, phrase := range phraseFormats {
		format := strings.Replace(phrase.format, "{preposition}", cmp.Or(c.wording.companyPreposition, "for"), 1)
		phrases = append(phrases, formatIfPresent(format, c.describeFilter(phrase.attribute)))
	}
	phrases = append(phrases,
		formatIfPresent("of %s", describeBounds(c.Amount, records.GetUnit(c.Topic))),
		formatIfPresent("%s late", describeBounds(c.DaysLate, records.Days)))
	return " " + joinPresent(" ", append(phrases, c.describePeriod(), c.describeExclusions())...)
}

func (c composer) describeExclusions() string {
	var valueLabels []string
	for _, attribute := range query.ExcludableAttributes {
		for _, value := range c.Exclusions[attribute] {
			valueLabels = append(valueLabels, getLabel(value))
		}
	}
	return formatIfPresent("(not counting %s)", JoinNames(valueLabels, "or"))
}

func (c composer) describePeriod() string {
	switch {
	case c.Period.IsZero():
		return cmp.Or(c.wording.defaultPeriod, "to date")
	case c.Topic == query.Owed, c.Topic == query.DaysToPay:
		return "(invoiced " + c.Period.Describe() + ")"
	case c.Topic == query.Overdue:
		return "(due " + c.Period.Describe() + ")"
	default:
		return c.Period.Describe()
	}
}

func (c composer) describeFilter(attribute query.Attribute) string {
	var valueLabels []string
	for _, value := range c.Filters[attribute] {
		valueLabels = append(valueLabels, getLabel(value))
	}
	return JoinNames(valueLabels, "or")
}

func describeBounds(bounds query.Bounds, unit records.Unit) string {
	describeLimit := func(prefix string, limit *float64) string {
		switch {
		case limit == nil:
			return ""
		case unit.IsMoney():
			return fmt.Sprintf("%s $%.2f", prefix, *limit)
		default:
			return fmt.Sprintf("%s %g %ss", prefix, *limit, unit.Name)
		}
	}
	return joinPresent(" and ", describeLimit("at least", bounds.Min), describeLimit("at most", bounds.Max))
}

func (c composer) getOperationAdjective() string {
	adjectives := map[query.Operation]string{
		query.Highest: "largest", query.Lowest: "smallest", query.First: "earliest", query.Last: "latest", query.Next: "next",
	}
	switch c.Topic {
	case query.Miles:
		adjectives[query.Highest], adjectives[query.Lowest] = "longest", "shortest"
	case query.DaysToPay:
		adjectives[query.Highest], adjectives[query.Lowest] = "slowest", "fastest"
	case query.Signings, query.Schedule, query.Income:
		adjectives[query.Highest], adjectives[query.Lowest] = "highest-paying", "lowest-paying"
	case query.Owed, query.Overdue:
		adjectives[query.First] = "oldest"
	}
	return adjectives[c.Operation]
}
