package parser

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// token is one word of a question.
type token struct {
	// typed is the word as typed, in lowercase and without accents or apostrophes.
	typed string
	// word is its form in the vocabulary: singular, expanded and correctly spelled.
	word string
	// isKnown is true for a number and for a word of the vocabulary.
	isKnown    bool
	isConsumed bool
	// name is the name in the account that the word belongs to, or nil.
	name *mention
	// phrase is the phrase of the lexicon that the word belongs to, or "".
	phrase string
}

// wordPattern keeps a code, an amount, a date or a time whole, and splits other text at every non-letter.
var wordPattern = regexp.MustCompile(`(?:\pL+-?)?\d+(?:[-/:.,]\d+|-?\pL+\d*)*|\pL+|[$%&+<>#]`)

var (
	shortYearPattern    = regexp.MustCompile(` ['’‘](\d\d)\b`)
	dateRangePattern    = regexp.MustCompile(`( \d\d?(?:/\d+)*) ?[-–] ?(\d\d?(?:[/ ,?]|$))`)
	couplePattern       = regexp.MustCompile(`(?i)\b(last|past|next) couple (?:of )?`)
	firstOfMonthPattern = regexp.MustCompile(`(?i)\b(?:on|since) the first[ .?!]*$`)
	// omittedUnitPattern matches "this month than last", which stands for "this month than last month".
	omittedUnitPattern = regexp.MustCompile(`(?i)\b(this (week|month|quarter|year),? (?:than|or|vs\.?|versus|compared? (?:to|with)) last)\W*$`)

	cardinalWords = strings.Fields("zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen")
	ordinalWords  = strings.Fields("zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth")
	tensWords     = strings.Fields("twenty thirty forty fifty sixty seventy eighty ninety")
)

// foldText returns text in lowercase, without accents or apostrophes.
func foldText(text string) string {
	return strings.Map(func(character rune) rune {
		if character == '\'' || (character > unicode.MaxASCII && (character == '’' || character == '‘' || unicode.Is(unicode.Mn, character))) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text))
}

func splitWords(text string) []string {
	return strings.FieldsFunc(foldText(text), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
}

func tokenize(text string) []token {
	text = dateRangePattern.ReplaceAllString(shortYearPattern.ReplaceAllString(text, " 20$1"), "$1 to $2")
	text = couplePattern.ReplaceAllString(text, "$1 2 ")
	text = omittedUnitPattern.ReplaceAllString(text, "$1 $2")
	var tokens []token
	for words := wordPattern.FindAllString(foldText(text), -1); len(words) > 0; {
		digits, wordCount := readSpelledNumber(words)
		switch expansion, isAbbreviation := abbreviations[words[0]]; {
		case wordCount > 0:
			tokens = append(tokens, token{typed: strings.Join(words[:wordCount], ""), word: digits})
		case isAbbreviation && strings.Contains(expansion, " "):
			for word := range strings.FieldsSeq(expansion) {
				tokens = append(tokens, token{typed: word, word: word})
			}
		case isAbbreviation:
			tokens = append(tokens, token{typed: words[0], word: expansion})
		default:
			tokens = append(tokens, token{typed: words[0], word: toSingular(words[0])})
		}
		words = words[max(1, wordCount):]
	}
	for index, item := range tokens {
		if item.word == "may" && index > 0 && tokens[index-1].word == "how" {
			tokens[index].word = "many"
		}
		if index == len(tokens)-1 && firstOfMonthPattern.MatchString(text) {
			tokens[index].word = "1st"
		}
		tokens[index].isKnown = isInVocabulary(item.word) || hasDigit(item.word)
	}
	return tokens
}

func hasDigit(word string) bool {
	return strings.ContainsFunc(word, unicode.IsDigit)
}

// toSingular removes a plural or possessive ending when that yields a word of the vocabulary.
func toSingular(word string) string {
	for _, ending := range [][2]string{{"", ""}, {"s", ""}, {"ies", "y"}, {"xes", "x"}} {
		if stem, hasEnding := strings.CutSuffix(word, ending[0]); hasEnding && isInVocabulary(stem+ending[1]) {
			return stem + ending[1]
		}
	}
	return word
}

// readSpelledNumber converts the dictated number at the start of words, such as "twenty twenty six", to digits.
// "one" and "first" on their own stay words, because they are rarely numbers in a question.
func readSpelledNumber(words []string) (digits string, wordCount int) {
	number, wordCount, isOrdinal := readBelowHundred(words)
	if wordCount == 0 {
		return "", 0
	}
	remainingWords := words[wordCount:]
	if len(remainingWords) > 0 && (remainingWords[0] == "hundred" || remainingWords[0] == "thousand") {
		number *= map[string]int{"hundred": 100, "thousand": 1000}[remainingWords[0]]
		remainder, remainderCount, _ := readBelowHundred(remainingWords[1:])
		return strconv.Itoa(number + remainder), wordCount + 1 + remainderCount
	}
	if yearOfCentury, yearCount, _ := readBelowHundred(remainingWords); number == 20 && yearOfCentury >= 10 {
		return strconv.Itoa(2000 + yearOfCentury), wordCount + yearCount
	}
	switch {
	case number == 1:
		return "", 0
	case isOrdinal && number <= 3:
		return []string{"0th", "1st", "2nd", "3rd"}[number], wordCount
	case isOrdinal:
		return strconv.Itoa(number) + "th", wordCount
	default:
		return strconv.Itoa(number), wordCount
	}
}

func readBelowHundred(words []string) (number, wordCount int, isOrdinal bool) {
	if len(words) == 0 {
		return 0, 0, false
	}
	if index := slices.Index(cardinalWords, words[0]); index >= 0 {
		return index, 1, false
	}
	if index := slices.Index(ordinalWords, words[0]); index >= 0 {
		return index, 1, true
	}
	index := slices.Index(tensWords, words[0])
	if index < 0 {
		return 0, 0, false
	}
	tens := 20 + 10*index
	if units, _, isOrdinal := readBelowHundred(words[1:min(2, len(words))]); units >= 1 && units <= 9 {
		return tens + units, 2, isOrdinal
	}
	return tens, 1, false
}
