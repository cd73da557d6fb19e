// Package intakeeval scores order extraction against a directory of labelled documents.
package intakeeval

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"slices"
	"text/tabwriter"
	"time"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
	"inkroute.app/server/internal/intake/document"
	"inkroute.app/server/internal/intake/parser"
)

// labelledCase is one element of cases.json.
type labelledCase struct {
	File          string
	ReferenceTime time.Time
	Timezone      string
	NotaryName    string
	Expected      map[string]fieldValue
	Alternatives  map[string][]fieldValue
}

// tally counts the outcomes of one field. An invented value fills a field that the document does not state.
type tally struct {
	right, wrong, blank, invented int
}

// Evaluate extracts each case in directory/cases.json, and prints every miss and the counts for each field to output.
// accuracy is the fraction of stated fields that are right.
func Evaluate(ctx context.Context, directory string, output io.Writer) (accuracy float64, err error) {
	cases, err := loadCases(directory)
	if err != nil {
		return 0, err
	}
	reader := document.NewReader()
	tallies := make([]tally, len(scoredFields))
	var total tally
	for _, labelled := range cases {
		extracted, err := extractCase(ctx, reader, directory, labelled)
		var refusal *apperror.Error
		if errors.As(err, &refusal) {
			fmt.Fprintf(output, "%s: refused: %v\n", labelled.File, refusal)
		} else if err != nil {
			return 0, fmt.Errorf("extract %s: %w", labelled.File, err)
		}
		for index, field := range scoredFields {
			actual, expected := field.getValue(extracted), labelled.Expected[field.name]
			isAccepted := slices.ContainsFunc(append(labelled.Alternatives[field.name], expected), func(accepted fieldValue) bool {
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

func loadCases(directory string) ([]labelledCase, error) {
	path := filepath.Join(directory, "cases.json")
	encoded, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read cases: %w", err)
	}
	var cases []labelledCase
	if err := json.Unmarshal(encoded, &cases); err != nil {
		return nil, fmt.Errorf("parse %s: %w", path, err)
	}
	return cases, nil
}

func extractCase(ctx context.Context, reader *document.Reader, directory string, labelled labelledCase) (api.ExtractedFields, error) {
	zone, err := time.LoadLocation(labelled.Timezone)
	if err != nil {
		return api.ExtractedFields{}, err
	}
	file, err := os.Open(filepath.Join(directory, labelled.File))
	if err != nil {
		return api.ExtractedFields{}, err
	}
	defer file.Close()
	text, err := reader.ReadText(ctx, file)
	if err != nil {
		return api.ExtractedFields{}, err
	}
	return parser.Parse(text, labelled.ReferenceTime.In(zone), parser.Owner{Name: labelled.NotaryName}), nil
}

func (t *tally) count(actual, expected fieldValue, isAccepted bool) {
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
