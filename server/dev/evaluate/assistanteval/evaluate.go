// Package assistanteval scores the Assistant on a directory that holds records.json and questions.json.
package assistanteval

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"

	"inkroute.app/server/dev/localdb"
	"inkroute.app/server/internal/postgres"
)

// labelledQuestion is one entry of a questions file.
type labelledQuestion struct {
	// After holds the earlier questions of the conversation, for a follow-up.
	After    []string
	Question string
	Expected expectation
}

func readCases(path string) ([]labelledQuestion, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var cases []labelledQuestion
	if err := json.Unmarshal(content, &cases); err != nil {
		return nil, fmt.Errorf("decode %s: %w", path, err)
	}
	if len(cases) == 0 {
		return nil, fmt.Errorf("%s holds no questions", path)
	}
	return cases, nil
}

// Evaluate asks every question in directory on a temporary database, and writes each miss and the counts to output.
// accuracy is the fraction of questions that were answered right.
func Evaluate(ctx context.Context, directory string, output io.Writer) (accuracy float64, err error) {
	cases, err := readCases(filepath.Join(directory, "questions.json"))
	if err != nil {
		return 0, err
	}
	recordsJSON, err := os.ReadFile(filepath.Join(directory, "records.json"))
	if err != nil {
		return 0, err
	}
	databaseURL, err := localdb.CreateTemporary(ctx)
	if err != nil {
		return 0, err
	}
	defer func() { err = errors.Join(err, localdb.Drop(context.WithoutCancel(ctx), databaseURL)) }()
	pool, err := postgres.Open(ctx, databaseURL)
	if err != nil {
		return 0, err
	}
	defer pool.Close()
	account, err := LoadAccount(ctx, pool, recordsJSON)
	if err != nil {
		return 0, err
	}
	return account.scoreCases(ctx, cases, output)
}

func (a *Account) scoreCases(ctx context.Context, cases []labelledQuestion, output io.Writer) (accuracy float64, err error) {
	counts := map[verdict]int{}
	for _, item := range cases {
		answer, err := a.Ask(ctx, append(item.After, item.Question)...)
		if err != nil {
			return 0, err
		}
		result := judgeAnswer(answer, item.Expected)
		counts[result]++
		if result != right {
			fmt.Fprintf(output, "%s: %q\n  expected: %s\n  answer: %q, citing %d\n", result, item.Question, item.Expected, answer.Text, len(answer.CitedIds))
		}
	}
	for _, result := range []verdict{right, wrongFigure, wrongCitations, unanswered} {
		fmt.Fprintf(output, "%s: %d of %d\n", result, counts[result], len(cases))
	}
	return float64(counts[right]) / float64(len(cases)), nil
}
