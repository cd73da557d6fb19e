package main

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/dev/evaluate/intakeeval"
	"inkroute.app/server/internal/intake/ranking"
)

// buildFeeCase returns an order whose two amounts have labels that no phrase table knows, in an order that dollars decides.
func buildFeeCase(dollars int) intakeeval.Case {
	lines := []string{fmt.Sprintf("Our stipend: $%d", dollars), fmt.Sprintf("Our levy: $%d", 300-dollars)}
	return intakeeval.Case{
		Text:          lines[dollars%2] + "\n" + lines[1-dollars%2],
		ReferenceTime: time.Date(2027, 1, 20, 12, 0, 0, 0, time.UTC),
		Expected:      map[string]intakeeval.FieldValue{"fee": {fmt.Sprint(dollars)}},
	}
}

func TestTrainModelLearnsALabelFromExamples(t *testing.T) {
	var cases []intakeeval.Case
	for dollars := 130; dollars < 170; dollars++ {
		cases = append(cases, buildFeeCase(dollars))
	}

	model, err := trainModel(cases)

	require.NoError(t, err)
	assert.Equal(t, new(111_00), buildFeeCase(111).Extract(model).FeeCents)
}

func TestBlankIsCorrectWhenNoCandidateHasTheLabelledValue(t *testing.T) {
	isCorrect := markCorrectCandidates([]ranking.Candidate{{}, {Key: "10000"}}, []string{"12500"})

	assert.Equal(t, []bool{true, false}, isCorrect)
}
