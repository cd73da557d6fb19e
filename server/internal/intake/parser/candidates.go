package parser

import (
	"inkroute.app/server/internal/intake/ranking"
)

// minProbability is well above one half, because a blank field is better than a wrong value.
const minProbability = 0.72

// candidateList holds the possible values of one field. The first is the zero value, which leaves the field blank.
type candidateList[Value any] struct {
	values     []Value
	candidates []ranking.Candidate
}

func newCandidateList[Value any]() *candidateList[Value] {
	return &candidateList[Value]{values: make([]Value, 1), candidates: []ranking.Candidate{{Features: []string{"blank"}}}}
}

func (l *candidateList[Value]) add(value Value, key string, features featureList) {
	l.addSum(value, key, features.removeDuplicates())
}

// addSum counts a feature each time that it is in features.
func (l *candidateList[Value]) addSum(value Value, key string, features featureList) {
	l.values = append(l.values, value)
	l.candidates = append(l.candidates, ranking.Candidate{Key: key, Features: features})
}

// withholdLastIf leaves the field blank if the last candidate is chosen. Removing it instead would select the second best.
func (l *candidateList[Value]) withholdLastIf(condition bool) {
	if condition {
		l.values[len(l.values)-1] = l.values[0]
	}
}

// chooseValue returns the zero value unless one value reaches minProbability.
func (l *candidateList[Value]) chooseValue(ranker ranking.Ranker, decision ranking.Decision) Value {
	if choice := ranker.Rank(decision, l.candidates); choice.Probability >= minProbability {
		return l.values[choice.Index]
	}
	return l.values[0]
}
