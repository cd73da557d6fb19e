// Command train fits the weights of order import to the labelled documents. It runs in the server directory.
package main

import (
	"bytes"
	"context"
	"encoding/json"
	"flag"
	"fmt"
	"log"
	"os"
	"path/filepath"

	"inkroute.app/server/dev/evaluate/intakeeval"
)

const (
	corpusPattern = "internal/intake/testdata/training/*.json"
	weightsPath   = "internal/intake/ranking/weights.json"
)

func main() {
	validates := flag.Bool("validate", false, "print the misses and the score of a cross-validation, and write nothing")
	flag.Parse()
	cases, err := loadCorpus(context.Background(), corpusPattern)
	if err != nil {
		log.Fatal(err)
	}
	if *validates {
		err = printValidation(cases)
	} else {
		err = writeWeights(cases)
	}
	if err != nil {
		log.Fatal(err)
	}
}

func loadCorpus(ctx context.Context, pattern string) ([]intakeeval.Case, error) {
	paths, err := filepath.Glob(pattern)
	if err != nil || len(paths) == 0 {
		return nil, fmt.Errorf("no file matches %s", pattern)
	}
	var corpus []intakeeval.Case
	for _, path := range paths {
		cases, err := intakeeval.LoadCases(ctx, path, os.Stderr)
		if err != nil {
			return nil, err
		}
		corpus = append(corpus, cases...)
	}
	return corpus, nil
}

func printValidation(cases []intakeeval.Case) error {
	results, err := crossValidate(cases)
	if err != nil {
		return err
	}
	accuracy, err := intakeeval.Score(cases, results, os.Stdout)
	fmt.Printf("accuracy: %.1f%%\n", 100*accuracy)
	return err
}

func writeWeights(cases []intakeeval.Case) error {
	model, err := trainModel(cases)
	if err != nil {
		return err
	}
	var encoded bytes.Buffer
	encoder := json.NewEncoder(&encoded)
	encoder.SetEscapeHTML(false)
	encoder.SetIndent("", " ")
	if err := encoder.Encode(model); err != nil {
		return fmt.Errorf("encode the model: %w", err)
	}
	return os.WriteFile(weightsPath, encoded.Bytes(), 0o600)
}
