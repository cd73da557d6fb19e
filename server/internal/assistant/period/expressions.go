package period

import (
	"cmp"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"
)

const maxExpressionWordCount = 9

var (
	monthNames   = strings.Fields("january february march april may june july august september october november december")
	weekdayNames = strings.Fields("sunday monday tuesday wednesday thursday friday saturday")
	offsets      = map[string]int{"yesterday": -1, "last": -1, "previous": -1, "prior": -1, "tomorrow": 1, "next": 1, "coming": 1}
	ordinals     = map[string]int{"first": 1, "1st": 1, "2nd": 2, "3rd": 3, "4th": 4}
)

// Keywords are the words that can be part of a period, for spelling correction.
var Keywords = slices.Concat(monthNames, weekdayNames, strings.Fields(
	`this last next week month year today tomorrow yesterday weekend since after before between until through ago previous prior past
	beginning christmas thanksgiving eve remainder onward forward`))

// expression is one way to name a period. resolve returns the zero Period for a date that does not exist.
type expression struct {
	pattern *regexp.Regexp
	resolve func(parser Parser, groups []string) Period
}

var placeholders = strings.NewReplacer(
	"{month}", "("+strings.Join(monthNames, "|")+")",
	"{weekday}", "("+strings.Join(weekdayNames, "|")+")",
	"{weekday?}", "(?:(?:"+strings.Join(weekdayNames, "|")+") (?:the )?)?",
	"{unit}", "(day|week|month|quarter|year)",
	"{day}", `(\d\d?)(?:st|nd|rd|th)?`,
	"{year?}", `(?: (?:of )?((?:19|20)\d\d|this year|last year|next year))?`,
)

func newExpression(pattern string, resolve func(Parser, []string) Period) expression {
	return expression{regexp.MustCompile("^(?:the )?(?:" + placeholders.Replace(pattern) + ") "), resolve}
}

// expressions is ordered so that a longer expression precedes any that matches its start.
var expressions = []expression{
	newExpression(`{unit} (?:before|after) (last|next|yesterday|tomorrow)`, func(p Parser, groups []string) Period {
		return p.getRelative(Unit(groups[0]), 2*offsets[groups[1]])
	}),
	newExpression(`(today|yesterday|tomorrow)`, func(p Parser, groups []string) Period {
		return p.getRelative(day, offsets[groups[0]])
	}),
	newExpression(`{unit} to date|(?:start|beginning|first) of (?:the|this) {unit}`, func(p Parser, groups []string) Period {
		return Period{p.getRelative(Unit(cmp.Or(groups...)), 0).From, p.Today}
	}),
	newExpression(`(?:rest|remainder|end) of (?:the |this |my )?{unit}`, func(p Parser, groups []string) Period {
		return Period{p.Today, p.getRelative(Unit(groups[0]), 0).To}
	}),
	newExpression(`(?:rest|remainder) of (?:today|{month})`, func(p Parser, groups []string) Period {
		if groups[0] == "" {
			return Period{p.Today, p.Today}
		}
		return Period{p.Today, p.findMonths(parseMonth(groups[0]), 1, "").To}
	}),
	newExpression(`(?:q|quarter )([1-4]){year?}`, func(p Parser, groups []string) Period {
		return p.findMonths(3*parseNumber(groups[0])-2, 3, groups[1])
	}),
	newExpression(`(first|1st|2nd|3rd|4th) quarter{year?}`, func(p Parser, groups []string) Period {
		return p.findMonths(3*ordinals[groups[0]]-2, 3, groups[1])
	}),
	newExpression(`last quarter of (20\d\d|last year)`, func(p Parser, groups []string) Period {
		return p.findMonths(10, 3, groups[0])
	}),
	newExpression(`(first|1st|2nd) half of (20\d\d|this year|last year)`, func(p Parser, groups []string) Period {
		return p.findMonths(6*ordinals[groups[0]]-5, 6, groups[1])
	}),
	newExpression(`last week of {month}{year?}`, func(p Parser, groups []string) Period {
		end := p.findMonths(parseMonth(groups[0]), 1, groups[1]).To
		return Period{end.AddDate(0, 0, -6), end}
	}),
	newExpression(`{weekday} (?:of )?(this|last|next) week|(this|last|next) week (?:on )?{weekday}`, func(p Parser, groups []string) Period {
		weekStart := p.getRelative(week, offsets[cmp.Or(groups[1], groups[2])]).From
		return GetEnclosing(day, weekStart.AddDate(0, 0, slices.Index(weekdayNames, cmp.Or(groups[0], groups[3]))))
	}),
	newExpression(`(?:last|past|previous|prior) (\d{1,3}) {unit}|(?:this )?past {unit}`, func(p Parser, groups []string) Period {
		start := addUnits(p.Today, Unit(cmp.Or(groups[1:]...)), -parseNumber(cmp.Or(groups[0], "1")))
		return Period{start.AddDate(0, 0, 1), p.Today}
	}),
	newExpression(`(a|\d{1,3}) {unit} from (?:today|now)|in (\d{1,3}) (day)`, func(p Parser, groups []string) Period {
		count := max(1, parseNumber(cmp.Or(groups[0], groups[2])))
		return GetEnclosing(day, addUnits(p.Today, Unit(cmp.Or(groups[1], groups[3])), count))
	}),
	newExpression(`(?:next|coming) (\d{1,3}) {unit}`, func(p Parser, groups []string) Period {
		return Period{p.Today, addUnits(p.Today, Unit(groups[1]), parseNumber(groups[0])).AddDate(0, 0, -1)}
	}),
	newExpression(`(a|\d{1,3}) {unit} (?:ago|back)`, func(p Parser, groups []string) Period {
		return p.getRelative(Unit(groups[1]), -max(1, parseNumber(groups[0])))
	}),
	newExpression(`(?:this )?(this|current|last|previous|prior|next|coming) (?:calendar |tax )?{unit}`, func(p Parser, groups []string) Period {
		return p.getRelative(Unit(groups[1]), offsets[groups[0]])
	}),
	newExpression(`(this past|this|last|next|over the|for the) weekend`, func(p Parser, groups []string) Period {
		weekOffset := offsets[groups[0]]
		if groups[0] == "this past" || (groups[0] == "over the" && !p.PrefersFuture) {
			weekOffset = -1
		}
		// A Sunday belongs to the weekend that began the day before.
		saturday := GetEnclosing(week, p.Today.AddDate(0, 0, 7*weekOffset-1)).To
		return Period{saturday, saturday.AddDate(0, 0, 1)}
	}),
	newExpression(`{month} {day} (?:to|through|until|and) (?:the )?{day}{year?}`, func(p Parser, groups []string) Period {
		start := p.findDay(parseMonth(groups[0]), groups[1], groups[3]).From
		return Period{start, getDay(start.Year(), start.Month(), parseNumber(groups[2])).To}
	}),
	newExpression(`first week (?:of|in) {month}{year?}`, func(p Parser, groups []string) Period {
		start := p.findMonths(parseMonth(groups[0]), 1, groups[1]).From
		return Period{start, start.AddDate(0, 0, 6)}
	}),
	newExpression(`(first|1st|2nd|last) half of {month}{year?}`, func(p Parser, groups []string) Period {
		whole := p.findMonths(parseMonth(groups[1]), 1, groups[2])
		if ordinals[groups[0]] == 1 {
			return Period{whole.From, whole.From.AddDate(0, 0, 14)}
		}
		return Period{whole.From.AddDate(0, 0, 15), whole.To}
	}),
	newExpression(`week of {month} {day}{year?}`, func(p Parser, groups []string) Period {
		if date := p.findDay(parseMonth(groups[0]), groups[1], groups[2]); !date.IsZero() {
			return GetEnclosing(week, date.From)
		}
		return Period{}
	}),
	newExpression(`{weekday?}{month} (?:the )?(?:{day}|first){year?}`, func(p Parser, groups []string) Period {
		return p.findDay(parseMonth(groups[0]), cmp.Or(groups[1], "1"), groups[2])
	}),
	newExpression(`{weekday?}(?:{day} (?:of )?|first of ){month}{year?}`, func(p Parser, groups []string) Period {
		return p.findDay(parseMonth(groups[1]), cmp.Or(groups[0], "1"), groups[2])
	}),
	newExpression(`{weekday?}(\d\d?)/(\d\d?)(?:/(\d\d|\d{4}))?`, func(p Parser, groups []string) Period {
		return p.findDay(parseNumber(groups[0]), groups[1], groups[2])
	}),
	newExpression(`(0?[1-9]|1[0-2])/(\d{4})`, func(p Parser, groups []string) Period {
		return p.findMonths(parseNumber(groups[0]), 1, groups[1])
	}),
	newExpression(`(\d{4})-(\d\d)-(\d\d)`, func(p Parser, groups []string) Period {
		return p.findDay(parseNumber(groups[1]), groups[2], groups[0])
	}),
	newExpression(`{weekday?}(\d\d?)(?:st|nd|rd|th)`, func(p Parser, groups []string) Period {
		return p.findNearest(func(offset int) Period {
			monthStart := p.getRelative(month, offset).From
			return getDay(monthStart.Year(), monthStart.Month(), parseNumber(groups[0]))
		})
	}),
	newExpression(`new year eve`, func(p Parser, _ []string) Period { return p.findDay(12, "31", "") }),
	newExpression(`new year(?: day)?`, func(p Parser, _ []string) Period { return p.findDay(1, "1", "") }),
	newExpression(`christmas eve`, func(p Parser, _ []string) Period { return p.findDay(12, "24", "") }),
	newExpression(`christmas(?: day)?`, func(p Parser, _ []string) Period { return p.findDay(12, "25", "") }),
	newExpression(`thanksgiving`, func(p Parser, _ []string) Period {
		return p.findInYear("", func(yearNumber int) Period {
			return Parser{Today: newDate(yearNumber, time.November, 28)}.findWeekday("thursday")
		})
	}),
	newExpression(`(?:this )?(?:(last|past|next|coming) )?{weekday}`, func(p Parser, groups []string) Period {
		return p.skipCurrent(day, groups[0]).findWeekday(groups[1])
	}),
	newExpression(`(?:this |month of )?(?:(last|past|next|coming) )?{month}{year?}`, func(p Parser, groups []string) Period {
		return p.skipCurrent(month, groups[0]).findMonths(parseMonth(groups[1]), 1, groups[2])
	}),
	newExpression(`(?:(?:tax |calendar )?year (?:of |ending )?)?((?:19|20)\d\d)(?: tax year)?`, func(p Parser, groups []string) Period {
		return p.findMonths(1, 12, groups[0])
	}),
	newExpression(`(?:for the|on the|my) {unit}`, func(p Parser, groups []string) Period {
		return p.getRelative(Unit(groups[0]), 0)
	}),
}

func (p Parser) getRelative(unit Unit, offset int) Period {
	return GetEnclosing(unit, addUnits(p.Today, unit, offset))
}

// skipCurrent returns a parser that searches in direction from the adjacent unit, so that "last friday" is never today.
func (p Parser) skipCurrent(unit Unit, direction string) Parser {
	switch direction {
	case "last", "past":
		return Parser{Today: addUnits(p.Today, unit, -1)}
	case "next", "coming":
		return Parser{Today: addUnits(p.Today, unit, 1), PrefersFuture: true}
	default:
		return p
	}
}

// findNearest returns the latest occurrence that has begun or, with PrefersFuture, the earliest that has not ended.
func (p Parser) findNearest(getOccurrence func(offset int) Period) Period {
	current := getOccurrence(0)
	switch {
	case p.PrefersFuture && current.To.Before(p.Today):
		return getOccurrence(1)
	case !p.PrefersFuture && (current.IsZero() || current.From.After(p.Today)):
		return getOccurrence(-1)
	default:
		return current
	}
}

func (p Parser) findInYear(yearText string, getOccurrence func(yearNumber int) Period) Period {
	if direction, isRelative := strings.CutSuffix(yearText, " year"); isRelative {
		return getOccurrence(p.Today.Year() + offsets[direction])
	}
	switch len(yearText) {
	case 0:
		return p.findNearest(func(offset int) Period { return getOccurrence(p.Today.Year() + offset) })
	case 2:
		return getOccurrence(2000 + parseNumber(yearText))
	default:
		return getOccurrence(parseNumber(yearText))
	}
}

func (p Parser) findWeekday(name string) Period {
	return p.findNearest(func(offset int) Period {
		return GetEnclosing(day, p.getRelative(week, offset).From.AddDate(0, 0, slices.Index(weekdayNames, name)))
	})
}

func (p Parser) findMonths(firstMonth, monthCount int, yearText string) Period {
	return p.findInYear(yearText, func(yearNumber int) Period {
		return Period{newDate(yearNumber, time.Month(firstMonth), 1), newDate(yearNumber, time.Month(firstMonth+monthCount), 0)}
	})
}

func (p Parser) findDay(monthNumber int, dayText, yearText string) Period {
	return p.findInYear(yearText, func(yearNumber int) Period {
		return getDay(yearNumber, time.Month(monthNumber), parseNumber(dayText))
	})
}

// getDay returns the zero Period when the date does not exist.
func getDay(yearNumber int, monthNumber time.Month, dayNumber int) Period {
	date := newDate(yearNumber, monthNumber, dayNumber)
	if date.Month() != monthNumber {
		return Period{}
	}
	return Period{date, date}
}

func parseMonth(name string) int {
	return slices.Index(monthNames, name) + 1
}

// parseNumber returns 0 when text is not a number.
func parseNumber(text string) int {
	number, _ := strconv.Atoi(text)
	return number
}
