package assistanteval

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/assistant/period"
)

// expectation is the label of a question. With no value and no refusal, any answer that gives no figure is right.
type expectation struct {
	Declined bool
	Value    *string
	CitedIDs []string
}

type verdict string

const (
	right verdict = "right"
	// wrongFigure is an answer without the expected value, or any answer to a question that must get none.
	wrongFigure    verdict = "wrong figure"
	wrongCitations verdict = "right figure with wrong citations"
	// unanswered is a refusal or "not sure" that the label does not expect.
	unanswered verdict = "unanswered"
)

var (
	numberPattern = regexp.MustCompile(`\d[\d,]*(?:\.\d+)?`)
	// incidentalPattern matches the digits of dates, times and codes, which must not pass for a figure.
	incidentalPattern = regexp.MustCompile(`\b(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]* \d+|\d+:\d\d|[A-Z]+-?\d[\d-]*`)
	zeroPattern       = regexp.MustCompile(`(?i)\b(?:no|none|nothing)(?: |\.)`)
)

func (e expectation) String() string {
	switch {
	case e.Declined:
		return "a refusal"
	case e.Value == nil:
		return "no figure"
	default:
		return fmt.Sprintf("%q, citing %d", *e.Value, len(e.CitedIDs))
	}
}

func judgeAnswer(answer api.AssistantAnswer, expected expectation) verdict {
	switch {
	case answer.Query == nil && expected.Value == nil && (answer.Declined || !expected.Declined):
		return right
	case answer.Query == nil:
		return unanswered
	case expected.Value == nil || !statesValue(answer.Text, *expected.Value):
		return wrongFigure
	case len(answer.CitedIds) != len(expected.CitedIDs),
		slices.ContainsFunc(expected.CitedIDs, func(id string) bool { return !slices.Contains(answer.CitedIds, toUUID(id)) }):
		return wrongCitations
	default:
		return right
	}
}

// statesValue compares a number numerically, an ISO date as a date, and other text ignoring case.
func statesValue(text, value string) bool {
	if date, err := time.Parse(time.DateOnly, value); err == nil {
		value = date.Format(period.DateLayout)
	}
	expectedNumber, err := strconv.ParseFloat(value, 64)
	if err != nil {
		return strings.Contains(strings.ToLower(text), strings.ToLower(value))
	}
	if expectedNumber == 0 && zeroPattern.MatchString(text) {
		return true
	}
	return slices.ContainsFunc(numberPattern.FindAllString(incidentalPattern.ReplaceAllString(text, ""), -1), func(digits string) bool {
		number, err := strconv.ParseFloat(strings.ReplaceAll(digits, ",", ""), 64)
		return err == nil && number == expectedNumber
	})
}
