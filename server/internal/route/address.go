package route

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var (
	zipExtensionPattern = regexp.MustCompile(`\b(\d{5})\p{Pd}?\d{4}\b`)
	// remarkPattern matches text in parentheses and a trailing country name.
	remarkPattern  = regexp.MustCompile(`(?i)\([^)]*\)|\b(u\.?s\.?a?|united states( of america)?)\W*$`)
	symbolReplacer = strings.NewReplacer("#", " unit ", "\n", ",")

	abbreviations = map[string]string{
		"saint": "st", "sainte": "ste", "fort": "ft", "mount": "mt", "heights": "hts",
		"north": "n", "south": "s", "east": "e", "west": "w",
	}
	streetSuffixes = strings.Fields(`st street ave avenue rd road dr drive ln lane ct court blvd boulevard
		way wy pl place cir circle trl trail pkwy parkway ter terrace cv cove loop hwy highway`)
	// numberLabels precede a number that is not a ZIP code.
	numberLabels = strings.Fields("apt apartment unit suite ste room lot box code gate fm cr route")
)

// address is the normalized words of a typed address.
type address struct {
	words []string
	// localityStart is the index of the first word after the street, so that "12 Windsor Ct" names no city.
	localityStart int
}

func parseAddress(text string) address {
	text = zipExtensionPattern.ReplaceAllString(remarkPattern.ReplaceAllString(text, ""), "$1")
	var parsed address
	for part := range strings.SplitSeq(symbolReplacer.Replace(text), ",") {
		words := splitWords(part)
		if streetWordCount := countStreetWords(words); streetWordCount > 0 && parsed.localityStart == 0 {
			parsed.localityStart = len(parsed.words) + streetWordCount
		}
		parsed.words = append(parsed.words, words...)
	}
	return parsed
}

// countStreetWords returns how many of the leading words are a house number, a street name and its suffix.
func countStreetWords(words []string) int {
	const minimumCount = 2
	if len(words) < minimumCount || !unicode.IsDigit(rune(words[0][0])) {
		return 0
	}
	suffixIndex := slices.IndexFunc(words[minimumCount:], func(word string) bool { return slices.Contains(streetSuffixes, word) })
	if suffixIndex < 0 {
		return minimumCount
	}
	return minimumCount + suffixIndex + 1
}

// splitWords returns the abbreviated lowercase words of text, without accents or punctuation.
func splitWords(text string) []string {
	words := strings.Fields(strings.Map(foldCharacter, norm.NFKD.String(text)))
	for wordIndex, word := range words {
		if abbreviation, exists := abbreviations[word]; exists {
			words[wordIndex] = abbreviation
		}
	}
	return words
}

func foldCharacter(character rune) rune {
	switch {
	case unicode.Is(unicode.Mn, character):
		return -1
	case unicode.IsLetter(character), unicode.IsDigit(character):
		return unicode.ToLower(character)
	default:
		return ' '
	}
}

// listNamesBefore returns the names that end just before the word at endIndex, longest first.
func (a address) listNamesBefore(endIndex int) []name {
	const maximumWordCount = 5
	var names []name
	for startIndex := max(a.localityStart, endIndex-maximumWordCount); startIndex < endIndex; startIndex++ {
		names = append(names, name{key: strings.Join(a.words[startIndex:endIndex], ""), startIndex: startIndex})
	}
	return names
}

// name is a run of words that may name a city or a state.
type name struct {
	key        string
	startIndex int
}
