// Package lexicon tells names from ordinary English words. README.md credits the lists.
package lexicon

import (
	"bytes"
	"compress/gzip"
	_ "embed"
	"fmt"
	"io"
	"slices"
	"strings"
)

var (
	//go:embed cities.txt.gz
	compressedCities []byte
	//go:embed given_names.txt.gz
	compressedGivenNames []byte
	//go:embed surnames.txt.gz
	compressedSurnames []byte
	//go:embed words.txt.gz
	compressedWords []byte
)

// The lists. One word can be in several.
var (
	Cities        = mustDecompressList(compressedCities)
	GivenNames    = mustDecompressList(compressedGivenNames)
	Surnames      = mustDecompressList(compressedSurnames)
	OrdinaryWords = mustDecompressList(compressedWords)
)

// List is a sorted list of lowercase words without accents, spaces or punctuation.
type List []string

// Contains reports whether l has word.
func (l List) Contains(word string) bool {
	_, exists := slices.BinarySearch(l, word)
	return exists
}

func mustDecompressList(compressed []byte) List {
	reader, err := gzip.NewReader(bytes.NewReader(compressed))
	if err != nil {
		panic(fmt.Errorf("open an embedded list: %w", err))
	}
	text, err := io.ReadAll(reader)
	if err != nil {
		panic(fmt.Errorf("decompress an embedded list: %w", err))
	}
	return strings.Fields(string(text))
}
