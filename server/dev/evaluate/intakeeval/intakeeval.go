// Package intakeeval scores order extraction against a directory of labelled documents.
package intakeeval

import (
	"context"
	"fmt"
	"io"
	"path/filepath"
	"slices"
	"text/tabwriter"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/intake/ranking"
)

// tally counts the outcomes of one field. An invented value fills a field that the document does not state.
type tally struct {
	right, wrong, blank, invented int
}

// Evaluate scores the trained model on directory/cases.json, as Score does.
func Evaluate(ctx context.Context, directory string, output io.Writer) (accuracy float64, err error) {
	cases, err := LoadCases(ctx, filepath.Join(directory, "cases.json"), output)
	if err != nil {
		return 0, err
	}
	results := make([]api.ExtractedFields, len(cases))
	for index, labelled := range cases {
		results[index] = labelled.Extract(ranking.TrainedModel)
	}
	return Score(cases, results, output)
}

// Score compares each case with its element of results, and prints every miss and the counts for each field to output.
// accuracy is the fraction of stated fields that are right.
func Score(cases []Case, results []api.ExtractedFields, output io.Writer) (accuracy float64, err error) {
	tallies := make([]tally, len(scoredFields))
	var total tally
	for caseIndex, labelled := range cases {
		for index, field := range scoredFields {
			actual, expected := field.getValue(results[caseIndex]), labelled.Expected[field.name]
			isAccepted := slices.ContainsFunc(append(labelled.Alternatives[field.name], expected), func(accepted FieldValue) bool {
				return field.isEqual(actual, accepted)
			})
			tallies[index].count(actual, expected, isAccepted)
			total.count(actual, expected, isAccepted)
			if !isAccepted {
				fmt.Fprintf(output, "%s: %s is %q, expected %q\n", labelled.File, field.name, actual, expected)
			}
		}
	}
	return total.getFraction(total.right), printTallies(output, tallies, total)
}

func (t *tally) count(actual, expected FieldValue, isAccepted bool) {
	switch {
	case len(expected) == 0 && isAccepted:
	case len(expected) == 0:
		t.invented++
	case isAccepted:
		t.right++
	case len(actual) == 0:
		t.blank++
	default:
		t.wrong++
	}
}

// getFraction returns count as a fraction of the stated fields.
func (t *tally) getFraction(count int) float64 {
	return float64(count) / float64(max(1, t.right+t.wrong+t.blank))
}

func printTallies(output io.Writer, tallies []tally, total tally) error {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	printRow := func(name string, t tally) {
		fmt.Fprintf(table, "%s\t%d\t%d\t%d\t%d\n", name, t.right, t.wrong, t.blank, t.invented)
	}
	fmt.Fprintln(table, "field\tright\twrong\tblank\tinvented")
	for index, field := range scoredFields {
		printRow(field.name, tallies[index])
	}
	printRow("total", total)
	fmt.Fprintf(table, "wrong or invented: %.1f%% of stated fields\n", 100*total.getFraction(total.wrong+total.invented))
	return table.Flush()
}
