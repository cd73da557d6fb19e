package answer

import (
	"fmt"
	"math"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"golang.org/x/text/number"

	"inkroute.app/server/internal/assistant/records"
	"inkroute.app/server/internal/money"
)

// maxNameCount is the number of names in one phrase, after which it says "3 more".
const maxNameCount = 4

// formatQuotient formats amount / divisor, rounded half up to cents, or to one decimal of a mile or a day.
func formatQuotient(amount int64, divisor int, unit records.Unit) string {
	roundTo := func(fraction int64) float64 {
		return math.Round(float64(amount*fraction) / float64(unit.Scale*int64(divisor)))
	}
	if unit.IsMoney() {
		return money.Format(int64(roundTo(100)))
	}
	return formatCount(roundTo(10)/10, unit.Name)
}

func formatCount[Number int | float64](count Number, noun string) string {
	return message.NewPrinter(language.AmericanEnglish).Sprintf("%v %s", number.Decimal(count), inflect(noun, count))
}

func inflect[Number int | float64](noun string, count Number) string {
	switch {
	case count == 1:
		return noun
	case strings.HasSuffix(noun, "y") && !strings.HasSuffix(noun, "day"):
		return strings.TrimSuffix(noun, "y") + "ies"
	default:
		return noun + "s"
	}
}

// formatList returns one line for each of lines, and a last one for the rest of totalCount.
func formatList(lines []string, totalCount int) string {
	if totalCount > len(lines) {
		lines = append(lines, fmt.Sprintf("and %d more", totalCount-len(lines)))
	}
	return formatIfPresent("• %s", strings.Join(lines, "\n• "))
}

func formatIfPresent(format, value string) string {
	if value == "" {
		return ""
	}
	return fmt.Sprintf(format, value)
}

func joinPresent(separator string, parts ...string) string {
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), separator)
}

// JoinNames returns names as "A, B and C", with the given conjunction.
func JoinNames(names []string, conjunction string) string {
	if len(names) > maxNameCount {
		names = append(slices.Clone(names[:maxNameCount-1]), fmt.Sprintf("%d more", len(names)-maxNameCount+1))
	}
	if len(names) < 2 {
		return strings.Join(names, "")
	}
	return strings.Join(names[:len(names)-1], ", ") + " " + conjunction + " " + names[len(names)-1]
}

func capitalize(text string) string {
	initial, size := utf8.DecodeRuneInString(text)
	return string(unicode.ToUpper(initial)) + text[size:]
}
