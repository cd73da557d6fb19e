package period

import (
	"slices"
	"strings"
	"time"
)

// Parser reads periods from lowercase, singular words in which numbers are digits.
type Parser struct {
	Today time.Time
	// PrefersFuture resolves "friday" or "march" to the next one instead of the latest one.
	PrefersFuture bool
}

// Parse reads the period at the start of words. wordCount is 0 when there is none.
func (p Parser) Parse(words []string) (result Period, wordCount int) {
	if len(words) == 0 {
		return Period{}, 0
	}
	if result, wordCount = p.parseOpenRange(words); wordCount > 0 {
		return result, wordCount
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
	if !slices.Contains([]string{"since", "after", "before", "by", "until", "through"}, words[0]) {
		return Period{}, 0
	}
	p.PrefersFuture = p.PrefersFuture && words[0] != "since"
	bound, wordCount := p.parseExpression(words[1:])
	if wordCount == 0 {
		return Period{}, 0
	}
	result := Period{To: bound.To}
	switch words[0] {
	case "since":
		result = Period{bound.From, p.Today}
	case "after":
		result = Period{From: bound.To.AddDate(0, 0, 1)}
	case "before":
		result.To = bound.From.AddDate(0, 0, -1)
	}
	if p.PrefersFuture && result.From.IsZero() && !result.EndsBefore(p.Today) {
		result.From = p.Today
	}
	return result, wordCount + 1
}

// parseRange reads two bounds. Without "between", "and" joins only adjacent periods.
func (p Parser) parseRange(words []string, followsBetween bool) (Period, int) {
	start, startCount := p.parseExpression(words)
	if startCount == 0 || startCount == len(words) || !slices.Contains([]string{"to", "through", "until", "and"}, words[startCount]) {
		return Period{}, 0
	}
	endWords := words[startCount+1:]
	end, endCount := p.parseExpression(endWords)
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
