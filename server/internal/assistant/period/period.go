// Package period parses and describes ranges of calendar dates. Weeks start on Sunday.
package period

import (
	"fmt"
	"time"
)

// DateLayout formats a date as "Jan 20, 2027".
const DateLayout = "Jan 2, 2006"

// Period is an inclusive range of dates, each at midnight UTC. A zero end is open.
type Period struct {
	From time.Time `json:"from,omitzero"`
	To   time.Time `json:"to,omitzero"`
}

// Unit is a calendar unit. Its value is its English name.
type Unit string

const (
	day     Unit = "day"
	week    Unit = "week"
	month   Unit = "month"
	quarter Unit = "quarter"
	year    Unit = "year"
)

// ToDate returns the date of instant in its own location, at midnight UTC.
func ToDate(instant time.Time) time.Time {
	return newDate(instant.Date())
}

// CountDays returns the number of days from start to end.
func CountDays(start, end time.Time) int {
	return int(ToDate(end).Sub(ToDate(start)) / (24 * time.Hour))
}

// GetEnclosing returns the calendar unit that contains date.
func GetEnclosing(unit Unit, date time.Time) Period {
	start := ToDate(date)
	switch unit {
	case week:
		start = start.AddDate(0, 0, -int(date.Weekday()))
	case month:
		start = newDate(date.Year(), date.Month(), 1)
	case quarter:
		start = newDate(date.Year(), date.Month()-(date.Month()-1)%3, 1)
	case year:
		start = newDate(date.Year(), time.January, 1)
	}
	return Period{start, addUnits(start, unit, 1).AddDate(0, 0, -1)}
}

// IsZero reports whether both ends are open.
func (p Period) IsZero() bool {
	return p.From.IsZero() && p.To.IsZero()
}

// Contains reports whether the local date of instant is in the period.
func (p Period) Contains(instant time.Time) bool {
	if p.IsZero() {
		return true
	}
	date := ToDate(instant)
	return !date.Before(p.From) && !p.EndsBefore(date)
}

// GetInstants returns the first instant of the period in location, and the first instant after it. An open end is nil.
func (p Period) GetInstants(location *time.Location) (start, end *time.Time) {
	if !p.From.IsZero() {
		start = new(time.Date(p.From.Year(), p.From.Month(), p.From.Day(), 0, 0, 0, 0, location))
	}
	if !p.To.IsZero() {
		end = new(time.Date(p.To.Year(), p.To.Month(), p.To.Day()+1, 0, 0, 0, 0, location))
	}
	return start, end
}

// EndsBefore reports whether the whole period precedes date.
func (p Period) EndsBefore(date time.Time) bool {
	return !p.To.IsZero() && p.To.Before(date)
}

// CountUnits returns the length of a closed period in calendar units. A unit that it covers in part counts by its share of days.
func (p Period) CountUnits(unit Unit) (count float64) {
	for start := p.From; !start.After(p.To); {
		enclosing := GetEnclosing(unit, start)
		coveredDayCount := 1 + min(CountDays(start, enclosing.To), CountDays(start, p.To))
		count += float64(coveredDayCount) / float64(1+CountDays(enclosing.From, enclosing.To))
		start = enclosing.To.AddDate(0, 0, 1)
	}
	return count
}

// GetSpan returns the shortest period that contains both p and other.
func (p Period) GetSpan(other Period) Period {
	if other.From.Before(p.From) {
		p.From = other.From
	}
	if other.To.IsZero() || p.EndsBefore(other.To) {
		p.To = other.To
	}
	return p
}

// GetName returns a closed period as "December 2026", "Q4 2026" or "Jan 17 to Jan 23, 2027".
func (p Period) GetName() string {
	switch unit := p.GetUnit(); {
	case unit == day:
		return p.From.Format("Monday, " + DateLayout)
	case unit == month:
		return p.From.Format("January 2006")
	case unit == quarter:
		return fmt.Sprintf("Q%d %d", (p.From.Month()+2)/3, p.From.Year())
	case unit == year:
		return p.From.Format("2006")
	case p.From.Year() == p.To.Year():
		return p.From.Format("Jan 2") + " to " + p.To.Format(DateLayout)
	default:
		return p.From.Format(DateLayout) + " to " + p.To.Format(DateLayout)
	}
}

// Describe returns a period that is not zero as a phrase, such as "in December 2026".
func (p Period) Describe() string {
	switch unit := p.GetUnit(); {
	case p.To.IsZero():
		return "from " + p.From.Format(DateLayout) + " on"
	case p.From.IsZero():
		return "through " + p.To.Format(DateLayout)
	case unit == day:
		return "on " + p.GetName()
	case unit == month, unit == quarter, unit == year:
		return "in " + p.GetName()
	default:
		return "from " + p.GetName()
	}
}

// GetUnit returns the calendar unit that the period covers exactly, or "" when there is none.
func (p Period) GetUnit() Unit {
	for _, unit := range []Unit{day, week, month, quarter, year} {
		if enclosing := GetEnclosing(unit, p.From); p.From.Equal(enclosing.From) && p.To.Equal(enclosing.To) {
			return unit
		}
	}
	return ""
}

func newDate(yearNumber int, monthNumber time.Month, dayNumber int) time.Time {
	return time.Date(yearNumber, monthNumber, dayNumber, 0, 0, 0, 0, time.UTC)
}

// addUnits moves date by count units. A day that the target month lacks becomes its last day.
func addUnits(date time.Time, unit Unit, count int) time.Time {
	switch unit {
	case day:
		return date.AddDate(0, 0, count)
	case week:
		return date.AddDate(0, 0, 7*count)
	case quarter:
		count *= 3
	case year:
		count *= 12
	}
	monthEnd := newDate(date.Year(), date.Month()+time.Month(count)+1, 0)
	return newDate(monthEnd.Year(), monthEnd.Month(), min(date.Day(), monthEnd.Day()))
}
