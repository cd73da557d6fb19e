package main

import (
	"fmt"
	"maps"
	"math"
	"slices"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/optimize"

	"inkroute.app/server/internal/intake/ranking"
)

const (
	// minExampleCount keeps out a feature that could only describe particular documents.
	minExampleCount = 4
	// regularization is the coefficient of the L2 penalty.
	regularization = 2.0
	iterationCount = 60
)

// regression is the examples of one decision, with each feature replaced by its index in features.
type regression struct {
	features []string
	examples []example
	// featureIndexes has the features of each candidate of each example.
	featureIndexes [][][]int32
}

// fitWeights returns the weights that maximize the likelihood of the correct candidates, rounded to hundredths.
func fitWeights(examples []example) (map[string]float64, error) {
	r := newRegression(examples)
	if len(r.features) == 0 {
		return map[string]float64{}, nil
	}
	result, err := optimize.Minimize(optimize.Problem{Func: r.computeLoss, Grad: r.computeGradient},
		make([]float64, len(r.features)), &optimize.Settings{MajorIterations: iterationCount, GradientThreshold: 0.01}, &optimize.LBFGS{})
	if err != nil {
		return nil, fmt.Errorf("minimize the loss of %d examples: %w", len(examples), err)
	}
	weights := map[string]float64{}
	for index, weight := range result.X {
		if rounded := math.Round(100*weight) / 100; rounded != 0 {
			weights[r.features[index]] = rounded
		}
	}
	return weights, nil
}

func newRegression(examples []example) *regression {
	r := &regression{features: listFrequentFeatures(examples), examples: examples}
	indexByFeature := map[string]int32{}
	for index, feature := range r.features {
		indexByFeature[feature] = int32(index)
	}
	for _, current := range examples {
		indexes := make([][]int32, len(current.candidates))
		for candidateIndex, candidate := range current.candidates {
			for _, feature := range candidate.Features {
				if index, isFrequent := indexByFeature[feature]; isFrequent {
					indexes[candidateIndex] = append(indexes[candidateIndex], index)
				}
			}
		}
		r.featureIndexes = append(r.featureIndexes, indexes)
	}
	return r
}

func listFrequentFeatures(examples []example) []string {
	exampleCounts := map[string]int{}
	for _, current := range examples {
		isCounted := map[string]bool{}
		for _, candidate := range current.candidates {
			for _, feature := range candidate.Features {
				if !isCounted[feature] {
					isCounted[feature] = true
					exampleCounts[feature]++
				}
			}
		}
	}
	maps.DeleteFunc(exampleCounts, func(_ string, count int) bool { return count < minExampleCount })
	return slices.Sorted(maps.Keys(exampleCounts))
}

// computeProbabilities returns the probability of each candidate of one example, and the sum over the correct ones.
func (r *regression) computeProbabilities(exampleIndex int, weights []float64) (probabilities []float64, correctProbability float64) {
	probabilities = make([]float64, len(r.featureIndexes[exampleIndex]))
	for candidateIndex, indexes := range r.featureIndexes[exampleIndex] {
		score := 0.0
		for _, index := range indexes {
			score += weights[index]
		}
		probabilities[candidateIndex] = score
	}
	ranking.ApplySoftmax(probabilities)
	for candidateIndex, isCorrect := range r.examples[exampleIndex].isCorrect {
		if isCorrect {
			correctProbability += probabilities[candidateIndex]
		}
	}
	return probabilities, correctProbability
}

func (r *regression) computeLoss(weights []float64) float64 {
	loss := regularization * floats.Dot(weights, weights) / 2
	for exampleIndex := range r.examples {
		_, correctProbability := r.computeProbabilities(exampleIndex, weights)
		loss -= math.Log(correctProbability)
	}
	return loss
}

func (r *regression) computeGradient(gradient, weights []float64) {
	floats.ScaleTo(gradient, regularization, weights)
	for exampleIndex, current := range r.examples {
		probabilities, correctProbability := r.computeProbabilities(exampleIndex, weights)
		for candidateIndex, derivative := range probabilities {
			if current.isCorrect[candidateIndex] {
				derivative -= derivative / correctProbability
			}
			for _, index := range r.featureIndexes[exampleIndex][candidateIndex] {
				gradient[index] += derivative
			}
		}
	}
}
