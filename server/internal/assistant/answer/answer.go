// Package answer computes the result of a query and puts it into words.
package answer

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"inkroute.app/server/internal/assistant/query"
	"inkroute.app/server/internal/assistant/records"
	"inkroute.app/server/internal/money"
)

// maxListedCount is the number of records or groups that an answer names. Its citations hold the rest.
const maxListedCount = 12

// Answer is the reply to a query.
type Answer struct {
	Text string
	// CitedIDs are the distinct rows that the figure is computed from, earliest first.
	CitedIDs []uuid.UUID
	// Company is the name of the company that all of those rows share, or "".
	Company string
	// Record identifies the only cited invoice or order, or is nil.
	Record query.Filters
}

// composer words the answer to one query.
type composer struct {
	query.Query

	account *records.Account
	wording topicWording
}

// Compose answers a valid query from the records of account.
func Compose(ctx context.Context, account *records.Account, q query.Query) (Answer, error) {
	if q.Topic == query.Settings {
		return describeSettings(ctx, account)
	}
	c := composer{q, account, topicWordings[q.Topic]}
	if !q.ComparedPeriod.IsZero() {
		return c.comparePeriods(ctx)
	}
	found, err := account.FindRecords(ctx, q)
	if err != nil {
		return Answer{}, err
	}
	switch {
	case len(found) == 0:
		return Answer{Text: c.stateFigure(found)}, nil
	case q.GroupBy != "":
		return c.describeGroups(found), nil
	}
	switch found = c.mergeByID(found); {
	case q.AverageUnit != "":
		return c.describeAveragePerUnit(found), nil
	case q.Operation != query.Total && q.Operation != query.List:
		return c.describeSelection(ctx, found)
	case q.Filters.IdentifiesRecord() && c.wording.isLookUp, q.Topic == query.Companies && q.Filters.Has(query.Company):
		return c.describeMatches(ctx, found)
	default:
		return c.describeTotal(ctx, found)
	}
}

// describeTotal states the figure, then describes a lone record or lists the records on request.
func (c composer) describeTotal(ctx context.Context, found []records.Record) (Answer, error) {
	var details string
	var err error
	switch {
	case len(found) == 1:
		details, err = c.describeRecords(ctx, found)
	case c.Operation == query.List || c.Topic.IsUpcoming():
		details, err = c.listRecords(ctx, found)
	}
	return newAnswer(joinPresent("\n\n", c.stateFigure(found), details), found), err
}

// describeMatches describes the latest of the records that a name or a number refers to.
func (c composer) describeMatches(ctx context.Context, found []records.Record) (Answer, error) {
	text, err := c.describeRecords(ctx, found)
	if len(found) > 1 {
		text = c.fillTemplate("I found {count}{scope}.\n\n", found) + text
	}
	return newAnswer(text, found), err
}

// describeSelection describes the record that the operation selects. Records that tie on their amount are all selected.
func (c composer) describeSelection(ctx context.Context, found []records.Record) (Answer, error) {
	selected := found[:1]
	switch c.Operation {
	case query.Last:
		selected = found[len(found)-1:]
	case query.Highest, query.Lowest:
		selected = selectExtremes(found, c.Operation, func(record records.Record) float64 { return float64(record.Amount) })
	}
	text, err := c.describeRecords(ctx, selected)
	heading := fmt.Sprintf("Your %s %s%s:", c.getOperationAdjective(), c.getNoun(1), c.describeScope())
	return newAnswer(heading+"\n"+text, selected), err
}

func describeSettings(ctx context.Context, account *records.Account) (Answer, error) {
	centTenths, err := account.GetMileageRate(ctx)
	rate := strings.TrimSuffix(fmt.Sprintf("$%.3f", float64(centTenths)/1000), "0")
	profile := account.Profile
	text := joinPresent(" ",
		fmt.Sprintf("Your mileage rate today is %s a mile, and your default fee is %s.", rate, money.Format(profile.DefaultFeeCents)),
		formatIfPresent("Your home base is %s.", profile.HomeAddress))
	return Answer{Text: text, CitedIDs: []uuid.UUID{profile.ID}}, err
}

// selectExtremes returns the items with the highest or the lowest value. items must not be empty.
func selectExtremes[Item any](items []Item, operation query.Operation, getValue func(Item) float64) []Item {
	extreme := getValue(items[0])
	for _, item := range items {
		if operation == query.Highest {
			extreme = max(extreme, getValue(item))
		} else {
			extreme = min(extreme, getValue(item))
		}
	}
	return slices.DeleteFunc(slices.Clone(items), func(item Item) bool { return getValue(item) != extreme })
}

// mergeByID adds up the records that cite the same row, which only the charges of an order do.
func (c composer) mergeByID(found []records.Record) []records.Record {
	if c.Topic != query.Income && c.Topic != query.Profit && c.Topic != query.Uninvoiced {
		return found
	}
	merged := make([]records.Record, 0, len(found))
	indexByID := make(map[uuid.UUID]int, len(found))
	for _, record := range found {
		if index, exists := indexByID[record.ID]; exists {
			merged[index].Amount += record.Amount
			continue
		}
		indexByID[record.ID] = len(merged)
		merged = append(merged, record)
	}
	return merged
}

func newAnswer(text string, cited []records.Record) Answer {
	result := Answer{Text: text, CitedIDs: make([]uuid.UUID, 0, len(cited))}
	sharesCompany := cited[0].Company != nil
	for _, record := range cited {
		result.CitedIDs = append(result.CitedIDs, record.ID)
		sharesCompany = sharesCompany && record.Company == cited[0].Company
	}
	if sharesCompany {
		result.Company = cited[0].Company.Name
	}
	if len(cited) == 1 {
		result.Record = cited[0].GetIdentity()
	}
	return result
}
