package main

import (
	"maps"
	"regexp"
	"slices"
	"strconv"
	"sync"
	"time"

	"inkroute.app/server/dev/evaluate/intakeeval"
	"inkroute.app/server/internal/intake/parser"
	"inkroute.app/server/internal/intake/ranking"
)

// example is one decision that the parser made, with the candidates that the labels accept.
type example struct {
	decision   ranking.Decision
	candidates []ranking.Candidate
	isCorrect  []bool
}

var fieldNamesByDecision = map[ranking.Decision]string{
	ranking.Address:         "address",
	ranking.AppointmentTime: "startsAt",
	ranking.Company:         "companyName",
	ranking.DocumentType:    "docType",
	ranking.DueBack:         "dueBackAt",
	ranking.Fee:             "fee",
	ranking.FileNumber:      "fileNumber",
}

// exampleRecorder ranks with model, and records an example of each of decisions.
type exampleRecorder struct {
	model     ranking.Model
	decisions []ranking.Decision
	labelled  intakeeval.Case
	mutex     sync.Mutex
	examples  []example
}

// recordExamples returns the examples of decisions in labelled. A few lines copied out of an order are an order too.
func recordExamples(labelled intakeeval.Case, model ranking.Model, decisions []ranking.Decision) []example {
	recorder := exampleRecorder{model: model, decisions: decisions, labelled: labelled}
	labelled.Extract(&recorder)
	if excerpt := takeExcerpt(labelled.Text); excerpt != "" && isOrder(labelled) && slices.Contains(decisions, ranking.Relevance) {
		recorder.decisions, labelled.Text = []ranking.Decision{ranking.Relevance}, excerpt
		labelled.Extract(&recorder)
	}
	return recorder.examples
}

var labelledLinePattern = regexp.MustCompile(`(?m)^[\w #/]{3,24}: .+$`)

// takeExcerpt returns two labelled lines of text, or "" when it has few. The length of text picks the lines reproducibly.
func takeExcerpt(text string) string {
	const minLineCount = 5
	lines := labelledLinePattern.FindAllString(text, -1)
	lines = slices.DeleteFunc(lines, headerPattern.MatchString)
	if len(lines) < minLineCount {
		return ""
	}
	start := len(text) % (len(lines) - 1)
	return lines[start] + "\n" + lines[start+1]
}

var headerPattern = regexp.MustCompile(`^(?:From|To|Cc|Sent|Subject):`)

func isOrder(labelled intakeeval.Case) bool {
	return len(slices.Concat(slices.Collect(maps.Values(labelled.Expected))...)) > 0
}

// Rank implements ranking.Ranker.
func (r *exampleRecorder) Rank(decision ranking.Decision, candidates []ranking.Candidate) ranking.Choice {
	if keys, isLabelled := listAcceptedKeys(r.labelled, decision); isLabelled && slices.Contains(r.decisions, decision) {
		r.mutex.Lock()
		defer r.mutex.Unlock()
		r.examples = append(r.examples, example{decision, candidates, markCorrectCandidates(candidates, keys)})
	}
	return r.model.Rank(decision, candidates)
}

// listAcceptedKeys returns the keys of the right values. isLabelled is false when labelled does not say what is right.
func listAcceptedKeys(labelled intakeeval.Case, decision ranking.Decision) (keys []string, isLabelled bool) {
	switch decision {
	case ranking.Relevance:
		return []string{strconv.FormatBool(isOrder(labelled))}, true
	case ranking.AppointmentDay:
		// A day without a time has no label.
		if startsAt := labelled.Expected["startsAt"]; len(startsAt) > 0 {
			return []string{startsAt[0][:len(time.DateOnly)]}, true
		}
		return nil, false
	case ranking.FileNumber:
		// The alternative is the order number, which the parser should not prefer.
		return intakeeval.ListKeys("fileNumber", labelled.Expected["fileNumber"]), isOrder(labelled)
	case ranking.Signer:
		for _, names := range append(labelled.Alternatives["signerNames"], labelled.Expected["signerNames"]) {
			if len(names) > 0 {
				keys = append(keys, parser.ToNameListKey(names))
			}
		}
		return keys, isOrder(labelled)
	default:
		name := fieldNamesByDecision[decision]
		return intakeeval.ListKeys(name, slices.Concat(append(labelled.Alternatives[name], labelled.Expected[name])...)), isOrder(labelled)
	}
}

// markCorrectCandidates marks the blank candidate when no other has one of keys, so that a misread value is left out.
func markCorrectCandidates(candidates []ranking.Candidate, keys []string) []bool {
	if !slices.ContainsFunc(candidates, func(candidate ranking.Candidate) bool { return slices.Contains(keys, candidate.Key) }) {
		keys = []string{""}
	}
	isCorrect := make([]bool, len(candidates))
	for index, candidate := range candidates {
		isCorrect[index] = slices.Contains(keys, candidate.Key)
	}
	return isCorrect
}
