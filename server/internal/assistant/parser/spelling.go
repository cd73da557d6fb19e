package parser

import (
	"slices"
	"strings"

	"github.com/hbollon/go-edlib"

	"inkroute.app/server/internal/assistant/period"
)

// The shortest words in which one or two arbitrary edits still leave little doubt about the intended word.
const (
	minLengthForOneEdit  = 6
	minLengthForTwoEdits = 9
)

// minStemLength keeps a name such as "Allied" from passing for an inflection.
const minStemLength = 4

var soundAlikeReplacer = strings.NewReplacer("e", "a", "i", "a", "o", "a", "u", "a", "y", "a", "c", "s", "k", "s", "z", "s", "j", "g")

// countEdits returns the edit distance from typed to expected, or 0 when typed is not a plausible misspelling.
// In a short word only a swapped, dropped, doubled or adjacent letter is plausible: other edits turn names into keywords.
func countEdits(typed, expected string) int {
	lengthDifference := len(expected) - len(typed)
	if len(typed) < 3 || len(expected) < 3 || lengthDifference > 2 || lengthDifference < -2 {
		return 0
	}
	if typed[0] != expected[0] && (typed[0] != expected[1] || typed[1] != expected[0]) {
		return 0
	}
	distance := edlib.OSADamerauLevenshteinDistance(typed, expected)
	if (distance == 1 && (len(typed) >= minLengthForOneEdit || isShortWordEdit(typed, expected))) ||
		(distance == 2 && max(len(typed), len(expected)) >= minLengthForTwoEdits) {
		return distance
	}
	return 0
}

func isShortWordEdit(typed, expected string) bool {
	return len(expected) == len(typed)+1 || slices.Equal(listLetters(typed), listLetters(expected)) ||
		(len(expected) == len(typed) && len(typed) > 3 && differsByAdjacentKey(typed, expected))
}

func differsByAdjacentKey(typed, expected string) bool {
	const keyboardRows = "qwertyuiop asdfghjkl zxcvbnm poiuytrewq lkjhgfdsa mnbvcxz"
	for index := range len(typed) {
		if typed[index] != expected[index] {
			return strings.Contains(keyboardRows, typed[index:index+1]+expected[index:index+1])
		}
	}
	return false
}

func listLetters(word string) []rune {
	return slices.Compact(slices.Sorted(slices.Values([]rune(word))))
}

// correctSpelling returns the word of the vocabulary that is nearest to typed. editCount is 0 when there is none.
func correctSpelling(typed string) (correction string, editCount int) {
	for _, word := range vocabularyByPriority {
		for _, form := range []string{word, toPlural(word)} {
			if count := countEdits(typed, form); count > 0 && (editCount == 0 || count < editCount) && !isOtherWord(typed, form) {
				correction, editCount = word, count
			}
		}
	}
	return correction, editCount
}

// isOtherWord reports whether one letter differs that is neither an adjacent key nor sounds alike, as in "wasting" and "waiting".
func isOtherWord(typed, expected string) bool {
	if distance, err := edlib.HammingDistance(typed, expected); err != nil || distance != 1 || len(typed) != len(expected) {
		return false
	}
	return !differsByAdjacentKey(typed, expected) && soundAlikeReplacer.Replace(typed) != soundAlikeReplacer.Replace(expected)
}

func toPlural(word string) string {
	if stem, endsInY := strings.CutSuffix(word, "y"); endsInY && len(stem) > 2 && !strings.HasSuffix(stem, "a") {
		return stem + "ies"
	}
	return word + "s"
}

// findStem returns the word of the lexicon that typed is an inflection of, such as "total" for "totaled", or "".
func findStem(typed string) string {
	for _, ending := range [][2]string{{"ed", ""}, {"ed", "e"}, {"ied", "y"}, {"ing", ""}, {"ing", "e"}, {"wise", ""}} {
		base, hasEnding := strings.CutSuffix(typed, ending[0])
		if found, exists := meanings[base+ending[1]]; hasEnding && exists && found.attribute == "" && len(base) >= minStemLength {
			return base + ending[1]
		}
	}
	return ""
}

// correctTokens respells unknown words. Where a name can stand, a correction could hide an unknown company,
// so only a long keyword or a word of a period is accepted there.
func (s *sentence) correctTokens() {
	for index, item := range s.tokens {
		if item.isKnown || item.isConsumed {
			continue
		}
		if stem := findStem(item.typed); stem != "" && !s.isNamePosition(index) {
			s.tokens[index].word, s.isApproximate = stem, true
			continue
		}
		correction, editCount := correctSpelling(item.typed)
		isSafeAnywhere := slices.Contains(period.Keywords, correction) || (len(correction) >= minLengthForOneEdit && !isFiller(correction))
		isSafeHere := editCount == 1 && correction[0] == item.typed[0] && !s.isNamePosition(index)
		isTransposed := wordRanks[correction] == frequentRank && slices.Equal(listLetters(item.typed), listLetters(correction))
		if isSafeAnywhere || isSafeHere || isTransposed {
			s.tokens[index].word, s.isApproximate = correction, true
		}
	}
}
