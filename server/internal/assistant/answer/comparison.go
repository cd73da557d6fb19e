package answer

import (
	"context"
	"fmt"
	"slices"

	"inkroute.app/server/internal/assistant/query"
	"inkroute.app/server/internal/assistant/records"
)

// comparePeriods states the figure of each period, and then their difference.
func (c composer) comparePeriods(ctx context.Context) (Answer, error) {
	spanning := c.Query
	spanning.Period = c.Period.GetSpan(c.ComparedPeriod)
	found, err := c.account.FindRecords(ctx, spanning)
	if err != nil {
		return Answer{}, err
	}
	compared := c
	compared.Period = c.ComparedPeriod
	firstRecords, secondRecords := c.selectInPeriod(found), compared.selectInPeriod(found)
	text := c.stateFigure(firstRecords) + "\n" + compared.stateFigure(secondRecords)
	cited := slices.DeleteFunc(found, func(record records.Record) bool {
		return !c.Period.Contains(record.Time) && !c.ComparedPeriod.Contains(record.Time)
	})
	if len(cited) == 0 {
		return Answer{Text: text}, nil
	}
	return newAnswer(joinPresent("\n\n", text, c.describeDifference(firstRecords, secondRecords)), removeRepeatedIDs(cited)), nil
}

func (c composer) selectInPeriod(found []records.Record) []records.Record {
	return c.mergeByID(slices.DeleteFunc(slices.Clone(found), func(record records.Record) bool { return !c.Period.Contains(record.Time) }))
}

// describeDifference returns "" for averages, whose rounded figures would not add up to it.
func (c composer) describeDifference(first, second []records.Record) string {
	difference, unit := c.measureTotal(first)
	secondAmount, _ := c.measureTotal(second)
	difference -= secondAmount
	direction := "more"
	switch {
	case c.Measure == query.Average:
		return ""
	case difference == 0:
		return "That’s the same in both."
	case difference < 0 && unit.IsMoney():
		difference, direction = -difference, "less"
	case difference < 0:
		difference, direction = -difference, "fewer"
	}
	text := fmt.Sprintf("That’s %s %s %s", formatQuotient(difference, 1, unit), direction, c.Period.Describe())
	if c.Topic.IsActivity() && c.Period.To.After(c.account.GetToday()) {
		text += " so far"
	}
	return text + "."
}

// measureTotal returns the sum or the count of found, as the measure of the query selects, and its unit.
func (c composer) measureTotal(found []records.Record) (amount int64, unit records.Unit) {
	if c.Measure == query.Count {
		return int64(len(found)), records.Unit{Name: c.wording.noun, Scale: 1}
	}
	return sumAmounts(found), records.GetUnit(c.Topic)
}
