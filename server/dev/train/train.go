package main

import (
	"fmt"
	"slices"

	"github.com/sourcegraph/conc/iter"

	"inkroute.app/server/api"
	"inkroute.app/server/dev/evaluate/intakeeval"
	"inkroute.app/server/internal/intake/ranking"
)

// stages are in the order of training: the features of a decision can depend on the results of an earlier stage.
var stages = [][]ranking.Decision{
	{ranking.Company, ranking.DocumentType, ranking.Fee, ranking.FileNumber, ranking.AppointmentDay},
	{ranking.AppointmentTime, ranking.Signer, ranking.Address},
	{ranking.DueBack, ranking.Relevance},
}

const foldCount = 4

func trainModel(cases []intakeeval.Case) (ranking.Model, error) {
	model := ranking.Model{}
	for _, decisions := range stages {
		examples := slices.Concat(iter.Map(cases, func(labelled *intakeeval.Case) []example {
			return recordExamples(*labelled, model, decisions)
		})...)
		weights, err := iter.MapErr(decisions, func(decision *ranking.Decision) (map[string]float64, error) {
			return fitWeights(slices.DeleteFunc(slices.Clone(examples), func(e example) bool { return e.decision != *decision }))
		})
		if err != nil {
			return nil, fmt.Errorf("fit the weights of %v: %w", decisions, err)
		}
		for index, decision := range decisions {
			model[decision] = weights[index]
		}
	}
	return model, nil
}

// crossValidate extracts each case with a model that was trained without it.
// A fold is a contiguous range, because neighbouring cases have one author and resemble each other.
func crossValidate(cases []intakeeval.Case) ([]api.ExtractedFields, error) {
	var results []api.ExtractedFields
	for fold := range foldCount {
		start, end := fold*len(cases)/foldCount, (fold+1)*len(cases)/foldCount
		model, err := trainModel(slices.Concat(cases[:start], cases[end:]))
		if err != nil {
			return nil, fmt.Errorf("train fold %d: %w", fold, err)
		}
		results = append(results, iter.Map(cases[start:end], func(labelled *intakeeval.Case) api.ExtractedFields { return labelled.Extract(model) })...)
	}
	return results, nil
}
