package period

import (
	"regexp"
	"slices"
	"strings"
	"time"
)

// Parser reads periods from lowercase, singular words in which numbers are digits.
type Parser struct {
	Today time.Time
	// PrefersFuture resolves "friday" or "march" to the next one instead of the latest one.
	PrefersFuture bool
	// SkipsRanges reads "may to june" as two periods, as "compare" requires.
	SkipsRanges bool
}

var (
	// openRangePrefixes maps the words before a bound to the preposition that they mean.
	openRangePrefixes = map[string]string{
		"since": "since", "starting": "since", "starting in": "since", "starting on": "since", "starting from": "since", "beginning in": "since",
		"after": "after", "before": "before", "prior to": "before",
		"by": "through", "until": "through", "through": "through", "up to": "through",
	}
	edgePattern        = regexp.MustCompile(`^(?:the )?(?:start|beginning|end) of `)
	sinceSuffixPattern = regexp.MustCompile(`^(?:(?:to|until|through|and|up to|up until) (?:now|date|present)|onward|forward)\b`)
)

// Parse reads the period at the start of words. wordCount is 0 when there is none.
func (p Parser) Parse(words []string) (result Period, wordCount int) {
	if len(words) == 0 {
		return Period{}, 0
	}
	if result, wordCount = p.parseOpenRange(words); wordCount > 0 {
		return result, wordCount
	}
	if p.SkipsRanges {
		return p.parseExpression(words)
	}
	if words[0] == "between" {
		if result, wordCount = p.parseRange(words[1:], true); wordCount > 0 {
			return result, wordCount + 1
		}
	}
	if result, wordCount = p.parseRange(words, false); wordCount > 0 {
		return result, wordCount
	}
	return p.parseExpression(words)
}

// parseOpenRange reads a preposition and one bound, such as "since november".
func (p Parser) parseOpenRange(words []string) (Period, int) {
	prefixCount := min(2, len(words))
	preposition, exists := openRangePrefixes[strings.Join(words[:prefixCount], " ")]
	if !exists {
		prefixCount, preposition = 1, openRangePrefixes[words[0]]
	}
	if preposition == "" {
		return p.parseFromOn(words)
	}
	p.PrefersFuture = p.PrefersFuture && words[0] != "since"
	bound, wordCount := p.parseBound(words[prefixCount:])
	// "What am I up to this month?" is an idiom.
	if wordCount == 0 || (words[0] == "up" && !bound.EndsBefore(p.Today)) {
		return Period{}, 0
	}
	result := Period{To: bound.To}
	switch preposition {
	case "since":
		result = p.getRangeFrom(bound.From)
	case "after":
		result = Period{From: bound.To.AddDate(0, 0, 1)}
	case "before":
		result.To = bound.From.AddDate(0, 0, -1)
	}
	if p.PrefersFuture && result.From.IsZero() && !result.EndsBefore(p.Today) {
		result.From = p.Today
	}
	return result, prefixCount + wordCount
}

// parseFromOn reads "from november on".
func (p Parser) parseFromOn(words []string) (Period, int) {
	if words[0] != "from" {
		return Period{}, 0
	}
	bound, wordCount := p.parseBound(words[1:])
	if wordCount == 0 || !slices.Equal(words[1+wordCount:], []string{"on"}) {
		return Period{}, 0
	}
	return p.getRangeFrom(bound.From), len(words)
}

// getRangeFrom returns the period from start to today, or one without an end when start is after today.
func (p Parser) getRangeFrom(start time.Time) Period {
	if start.After(p.Today) {
		return Period{From: start}
	}
	return Period{start, p.Today}
}

// parseRange reads two bounds. Without "between", "and" joins only adjacent periods.
func (p Parser) parseRange(words []string, followsBetween bool) (Period, int) {
	start, startCount := p.parseBound(words)
	if startCount == 0 || startCount == len(words) {
		return Period{}, 0
	}
	if suffix := sinceSuffixPattern.FindString(strings.Join(words[startCount:], " ")); suffix != "" {
		return p.getRangeFrom(start.From), startCount + len(strings.Fields(suffix))
	}
	if !slices.Contains([]string{"to", "through", "until", "and"}, words[startCount]) {
		return Period{}, 0
	}
	endWords := words[startCount+1:]
	end, endCount := p.parseBound(endWords)
	if endCount == 0 {
		return Period{}, 0
	}
	// A bound without a year takes it from the other bound, as in "october to december 2025".
	if slices.Contains(monthNames, words[0]) {
		start, _ = Parser{Today: end.To}.parseExpression(words)
	} else if end.To.Before(start.From) && slices.Contains(weekdayNames, endWords[0]) {
		end, _ = Parser{Today: start.From, PrefersFuture: true}.parseExpression(endWords)
	}
	isList := words[startCount] == "and" && !followsBetween
	if start.IsZero() || end.To.Before(start.From) || (isList && CountDays(start.To, end.From) != 1) {
		return Period{}, 0
	}
	return Period{start.From, end.To}, startCount + 1 + endCount
}

// parseBound also reads "the start of may" and "the end of may", which are exact only as a bound of a range.
func (p Parser) parseBound(words []string) (Period, int) {
	edge := edgePattern.FindString(strings.Join(words, " "))
	edgeWordCount := strings.Count(edge, " ")
	bound, wordCount := p.parseExpression(words[edgeWordCount:])
	switch {
	case edge == "":
		return bound, wordCount
	case wordCount == 0:
		return p.parseExpression(words)
	case strings.Contains(edge, "end"):
		return Period{bound.To, bound.To}, edgeWordCount + wordCount
	default:
		return Period{bound.From, bound.From}, edgeWordCount + wordCount
	}
}

// parseExpression applies the first expression that matches the start of words.
func (p Parser) parseExpression(words []string) (Period, int) {
	text := strings.Join(words[:min(len(words), maxExpressionWordCount)], " ") + " "
	for _, candidate := range expressions {
		if match := candidate.pattern.FindStringSubmatch(text); match != nil {
			result := candidate.resolve(p, match[1:])
			if result.From.IsZero() || result.To.Before(result.From) {
				return Period{}, 0
			}
			return result, strings.Count(match[0], " ")
		}
	}
	return Period{}, 0
}
