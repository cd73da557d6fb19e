package answer

import (
	"fmt"
	"math"

	"inkroute.app/server/internal/assistant/period"
	"inkroute.app/server/internal/assistant/records"
)

// describeAveragePerUnit divides the total by the length of the period up to today. A period without a start begins at
// the earliest record. The length is rounded to the hundredth that the answer states, so that the user can repeat the division.
func (c composer) describeAveragePerUnit(found []records.Record) Answer {
	elapsed := c.Period
	if elapsed.From.IsZero() {
		elapsed.From = period.ToDate(found[0].Time)
	}
	if today := c.account.GetToday(); !elapsed.EndsBefore(today) {
		elapsed.To = today
	}
	unitHundredths := int(math.Round(100 * elapsed.CountUnits(period.Unit(c.AverageUnit))))
	if unitHundredths < 100 {
		return newAnswer(fmt.Sprintf("%s That’s less than a full %s, so there’s no average yet.", c.stateFigure(found), c.AverageUnit), found)
	}
	amount, unit := c.measureTotal(found)
	return newAnswer(fmt.Sprintf("You average %s a %s, over the %s from %s to %s. %s",
		formatQuotient(100*amount, unitHundredths, unit), c.AverageUnit, formatCount(float64(unitHundredths)/100, string(c.AverageUnit)),
		elapsed.From.Format(period.DateLayout), elapsed.To.Format(period.DateLayout), c.stateFigure(found)), found)
}
