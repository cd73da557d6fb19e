package parser

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"strings"

	"inkroute.app/server/internal/assistant/period"
	"inkroute.app/server/internal/assistant/query"
)

const (
	maxPhraseWordCount = 5
	frequentRank       = -1
)

// meaning is what a phrase stands for: a concept, or a value of an attribute.
type meaning struct {
	concept   concept
	attribute query.Attribute
	value     string
}

var (
	meanings = indexPhrases()
	// wordRanks holds every word of the vocabulary. A misspelling resolves to the word of lowest rank.
	wordRanks            = rankWords()
	vocabularyByPriority = slices.SortedFunc(maps.Keys(wordRanks), func(a, b string) int {
		return cmp.Or(wordRanks[a]-wordRanks[b], strings.Compare(a, b))
	})
)

func indexPhrases() map[string]meaning {
	index := map[string]meaning{}
	addPhrases := func(phrases []string, found meaning) {
		for _, phrase := range phrases {
			phrase = strings.Join(strings.Fields(phrase), " ")
			if existing, exists := index[phrase]; exists && existing != found {
				panic(fmt.Sprintf("phrase %q has two meanings", phrase))
			}
			index[phrase] = found
		}
	}
	addPhrases(strings.Fields(fillerWords), meaning{concept: filler})
	for item, phrases := range conceptPhrases {
		addPhrases(strings.Split(phrases, ","), meaning{concept: item})
	}
	for attribute, values := range filterPhrases {
		for value, phrases := range values {
			addPhrases(strings.Split(phrases, ","), meaning{attribute: attribute, value: value})
		}
	}
	return index
}

// rankWords ranks frequent words first, then other meaningful words, then filler, then the words that prevent an answer.
func rankWords() map[string]int {
	ranks := map[string]int{}
	for phrase := range meanings {
		for word := range strings.FieldsSeq(phrase) {
			switch found, isPhrase := meanings[word]; {
			case !isPhrase || slices.Contains([]concept{offTopic, advice, action, unsupported}, found.concept):
				ranks[word] = 2
			case isFiller(word):
				ranks[word] = 1
			default:
				ranks[word] = 0
			}
		}
	}
	for _, word := range period.Keywords {
		ranks[word] = 0
	}
	for word := range strings.FieldsSeq(frequentWords) {
		ranks[word] = frequentRank
	}
	return ranks
}

// findPhrase returns the longest phrase of the lexicon at the start of words. wordCount is 0 when there is none.
func findPhrase(words []string) (phrase string, wordCount int) {
	for wordCount = min(len(words), maxPhraseWordCount); wordCount > 0; wordCount-- {
		phrase = strings.Join(words[:wordCount], " ")
		if _, exists := meanings[phrase]; exists {
			return phrase, wordCount
		}
	}
	return "", 0
}

func isInVocabulary(word string) bool {
	_, exists := wordRanks[word]
	return exists
}

func isFiller(word string) bool {
	found, exists := meanings[word]
	return exists && found == meaning{concept: filler}
}

func isInFilterPhrase(word string) bool {
	for phrase, found := range meanings {
		if found.attribute != "" && slices.Contains(strings.Fields(phrase), word) {
			return true
		}
	}
	return false
}
