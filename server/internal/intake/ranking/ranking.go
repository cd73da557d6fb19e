// Package ranking picks one of the candidate values of a field with a multinomial logistic regression.
//
// A candidate's score is the sum of the weights of its features. The program in dev/train fits the weights.
package ranking

import (
	"math"
	"slices"
)

// Decision names a choice that has its own weights.
type Decision string

// The decisions.
const (
	Address         Decision = "address"
	AppointmentDay  Decision = "appointment-day"
	AppointmentTime Decision = "appointment-time"
	Company         Decision = "company"
	DocumentType    Decision = "document-type"
	DueBack         Decision = "due-back"
	Fee             Decision = "fee"
	FileNumber      Decision = "file-number"
	Relevance       Decision = "relevance"
	Signer          Decision = "signer"
)

// Candidate is one possible result of a decision.
type Candidate struct {
	// Key is equal for candidates with the same value, and empty for the candidate that leaves the field blank.
	Key      string
	Features []string
}

// Choice is the best candidate with the most probable key. Probability is the sum over the candidates with that key.
type Choice struct {
	Index       int
	Probability float64
}

// Ranker makes a decision between at least one candidate. Rank is called concurrently.
type Ranker interface {
	Rank(decision Decision, candidates []Candidate) Choice
}

// Model holds the weight of each feature in each decision. A missing weight is 0.
type Model map[Decision]map[string]float64

// Rank implements Ranker.
func (m Model) Rank(decision Decision, candidates []Candidate) Choice {
	weights := m[decision]
	probabilities := make([]float64, len(candidates))
	for index, candidate := range candidates {
		for _, feature := range candidate.Features {
			probabilities[index] += weights[feature]
		}
	}
	ApplySoftmax(probabilities)

	probabilityByKey := map[string]float64{}
	for index, candidate := range candidates {
		probabilityByKey[candidate.Key] += probabilities[index]
	}
	var best Choice
	for index, candidate := range candidates {
		probability := probabilityByKey[candidate.Key]
		if probability > best.Probability || probability == best.Probability && probabilities[index] > probabilities[best.Index] {
			best = Choice{Index: index, Probability: probability}
		}
	}
	return best
}

// ApplySoftmax replaces scores with probabilities that sum to 1.
func ApplySoftmax(scores []float64) {
	maxScore, sum := slices.Max(scores), 0.0
	for index, score := range scores {
		scores[index] = math.Exp(score - maxScore)
		sum += scores[index]
	}
	for index := range scores {
		scores[index] /= sum
	}
}
