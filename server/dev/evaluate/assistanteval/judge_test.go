package assistanteval

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"inkroute.app/server/api"
)

func TestStatesValueComparesNumbersNumerically(t *testing.T) {
	assert.True(t, statesValue("You earned $1,375.00.", "1375"))
	assert.True(t, statesValue("You’re owed nothing.", "0.00"))
	assert.False(t, statesValue("You earned $1,375.00.", "375.00"))
}

func TestStatesValueIgnoresTheDigitsOfDatesTimesAndCodes(t *testing.T) {
	assert.False(t, statesValue("INV-0003 is due Jan 3 at 3:00 PM.", "3"))
}

func TestJudgeAnswer(t *testing.T) {
	figure := api.AssistantAnswer{Text: "$400.00", CitedIds: []uuid.UUID{toUUID("invoice-01")}, Query: &api.AssistantQuery{}}
	notSure := api.AssistantAnswer{Text: "I’m not sure."}

	assert.Equal(t, right, judgeAnswer(figure, expectation{Value: new("400"), CitedIDs: []string{"invoice-01"}}))
	assert.Equal(t, wrongCitations, judgeAnswer(figure, expectation{Value: new("400"), CitedIDs: []string{"invoice-02"}}))
	assert.Equal(t, wrongFigure, judgeAnswer(figure, expectation{Declined: true}))
	assert.Equal(t, unanswered, judgeAnswer(notSure, expectation{Declined: true}))
}
