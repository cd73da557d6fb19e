package ranking_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"

	"inkroute.app/server/internal/intake/ranking"
)

var model = ranking.Model{ranking.Fee: {"double": math.Log(2), "triple": math.Log(3)}}

func TestRankAddsTheWeightsOfACandidate(t *testing.T) {
	choice := model.Rank(ranking.Fee, []ranking.Candidate{{}, {Key: "100", Features: []string{"double", "triple", "unknown"}}})

	assert.Equal(t, 1, choice.Index)
	assert.InDelta(t, 6.0/7, choice.Probability, 1e-9)
}

func TestRankPoolsCandidatesWithOneKey(t *testing.T) {
	choice := model.Rank(ranking.Fee, []ranking.Candidate{
		{Key: "100", Features: []string{"double", "double"}},
		{Key: "125", Features: []string{"double"}},
		{Key: "125", Features: []string{"triple"}},
	})

	assert.Equal(t, 2, choice.Index)
	assert.InDelta(t, 5.0/9, choice.Probability, 1e-9)
}
