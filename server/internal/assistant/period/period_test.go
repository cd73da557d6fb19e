package period_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"inkroute.app/server/internal/assistant/period"
)

var wednesday = time.Date(2027, time.January, 20, 0, 0, 0, 0, time.UTC)

func assertPeriods(t *testing.T, parser period.Parser, expectedByText map[string]string) {
	t.Helper()
	for text, expected := range expectedByText {
		words := strings.Fields(text)
		result, wordCount := parser.Parse(words)

		assert.Equal(t, expected, result.Describe(), text)
		assert.Len(t, words, wordCount, text)
	}
}

func TestPeriodWithoutYearIsTheLatestThatHasBegun(t *testing.T) {
	assertPeriods(t, period.Parser{Today: wednesday}, map[string]string{
		"january":      "in January 2027",
		"last january": "in January 2026",
		"february":     "in February 2026",
		"q4":           "in Q4 2026",
		"friday":       "on Friday, Jan 15, 2027",
		"the 25th":     "on Friday, Dec 25, 2026",
		"12/4":         "on Friday, Dec 4, 2026",
		"thanksgiving": "on Thursday, Nov 26, 2026",
	})
}

func TestUpcomingPeriodIsTheEarliestThatHasNotEnded(t *testing.T) {
	assertPeriods(t, period.Parser{Today: wednesday, PrefersFuture: true}, map[string]string{
		"february":       "in February 2027",
		"monday":         "on Monday, Jan 25, 2027",
		"wednesday":      "on Wednesday, Jan 20, 2027",
		"next wednesday": "on Wednesday, Jan 27, 2027",
		"by friday":      "from Jan 20 to Jan 22, 2027",
	})
}

func TestRelativePeriods(t *testing.T) {
	assertPeriods(t, period.Parser{Today: wednesday}, map[string]string{
		"this week":        "from Jan 17 to Jan 23, 2027",
		"week before last": "from Jan 3 to Jan 9, 2027",
		"last 30 day":      "from Dec 22, 2026 to Jan 20, 2027",
		"2 month ago":      "in November 2026",
		"year to date":     "from Jan 1 to Jan 20, 2027",
		"last weekend":     "from Jan 16 to Jan 17, 2027",
	})
}

func TestRanges(t *testing.T) {
	assertPeriods(t, period.Parser{Today: wednesday}, map[string]string{
		"since november":               "from Nov 1, 2026 to Jan 20, 2027",
		"before december":              "through Nov 30, 2026",
		"october to december 2025":     "in Q4 2025",
		"between november and january": "from Nov 1, 2026 to Jan 31, 2027",
		"from november on":             "from Nov 1, 2026 to Jan 20, 2027",
		"starting in november":         "from Nov 1, 2026 to Jan 20, 2027",
		"between december 1 and now":   "from Dec 1, 2026 to Jan 20, 2027",
		"up to december 15":            "through Dec 15, 2026",
		"since the start of december":  "from Dec 1, 2026 to Jan 20, 2027",
		"through the end of november":  "through Nov 30, 2026",
		"the last week of december":    "from Dec 25 to Dec 31, 2026",
		"2nd half of december":         "from Dec 16 to Dec 31, 2026",
		"december 1 through 15":        "from Dec 1 to Dec 15, 2026",
	})
}

func TestLastMonthOnTheLastDayOfALongMonth(t *testing.T) {
	assertPeriods(t, period.Parser{Today: time.Date(2027, time.March, 31, 0, 0, 0, 0, time.UTC)}, map[string]string{"last month": "in February 2027"})
}

func TestDateThatDoesNotExistIsNoPeriod(t *testing.T) {
	for _, text := range []string{"february 30", "13/1", "2027-02-29", "last 0 day"} {
		_, wordCount := period.Parser{Today: wednesday}.Parse(strings.Fields(text))

		assert.Zero(t, wordCount, text)
	}
}

func TestCountUnitsCountsAPartialMonthByItsDays(t *testing.T) {
	sinceNovember := period.Period{From: time.Date(2026, time.November, 1, 0, 0, 0, 0, time.UTC), To: wednesday}

	assert.InDelta(t, 2+20.0/31, sinceNovember.CountUnits("month"), 1e-9)
}
