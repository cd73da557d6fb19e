package parser

import (
	"slices"
	"strings"
	"time"

	"inkroute.app/server/internal/assistant/period"
	"inkroute.app/server/internal/assistant/query"
)

// sentence is what the words of a question mean, before any rule combines them.
type sentence struct {
	tokens     []token
	today      time.Time
	concepts   []concept
	filters    query.Filters
	exclusions query.Filters
	// names are the names of the context that the sentence mentions.
	names []query.Name
	// pastPeriod and futurePeriod are the two readings of the period. They differ for "friday" or "march".
	pastPeriod, futurePeriod period.Period
	periodCount              int
	// secondPastPeriod and secondFuturePeriod are the readings of a second period, which only a comparison can use.
	secondPastPeriod, secondFuturePeriod period.Period
	isComparison                         bool
	averageUnit                          query.Attribute
	amount, dayCount                     query.Bounds
	isAmountInMiles                      bool
	ambiguousNames                       []string
	// isApproximate is true when a word was respelled or dropped, or could also be another kind of name.
	isApproximate bool
	// unknownWords are outside the vocabulary. unsupportedWords are conditions that no query can express.
	unknownWords, unsupportedWords []string
}

// scanSentence assigns every word of text to a name, a number, a period or a concept, or else reports it.
func scanSentence(text string, context Context) *sentence {
	s := &sentence{tokens: tokenize(text), today: context.Today, filters: query.Filters{}, exclusions: query.Filters{}}
	s.scanNames(context.Names)
	s.correctTokens()
	s.scanExclusions()
	s.scanWith(readIdiom)
	s.skipRequestVerbs()
	s.scanWith(s.readRecordNumber)
	s.scanWith(s.readBounds)
	s.scanWith(s.readPeriod)
	s.scanWith(s.readComparison)
	s.scanWith(s.readAverageUnit)
	s.scanWith(s.readClockTime)
	s.scanWith(func(words []string) int { return s.readFileNumber(words, context.FileNumbers) })
	s.reportCapitalizedNames(text)
	s.scanPhrases()
	s.reportNamesOfKnownWords()
	s.resolveWordSenses()
	for _, item := range s.tokens {
		switch {
		case item.isConsumed:
		case hasDigit(item.word):
			s.unsupportedWords = append(s.unsupportedWords, item.word)
		default:
			s.unknownWords = append(s.unknownWords, item.typed)
		}
	}
	return s
}

// scanWith calls read at each unconsumed token, with the words up to the next consumed one.
// It consumes as many tokens as read returns.
func (s *sentence) scanWith(read func(words []string) (wordCount int)) {
	for start := range s.tokens {
		if words := s.listUnconsumedWords(start); len(words) > 0 {
			s.consumeTokens(start, read(words))
		}
	}
}

// listUnconsumedWords returns the words from index start up to the next consumed token.
func (s *sentence) listUnconsumedWords(start int) []string {
	var words []string
	for _, item := range s.tokens[start:] {
		if item.isConsumed {
			break
		}
		words = append(words, item.word)
	}
	return words
}

func (s *sentence) consumeTokens(start, count int) {
	for index := range count {
		s.tokens[start+index].isConsumed = true
	}
}

// scanPhrases reads the longest phrase of the lexicon at each unconsumed token.
func (s *sentence) scanPhrases() {
	for start := range s.tokens {
		phrase, wordCount := findPhrase(s.listUnconsumedWords(start))
		switch found := meanings[phrase]; {
		case found.attribute != "":
			s.filters.Add(found.attribute, found.value)
		case found.concept == unsupported:
			s.unsupportedWords = append(s.unsupportedWords, phrase)
		case found.concept != filler:
			s.concepts = append(s.concepts, found.concept)
		}
		for index := start; index < start+wordCount; index++ {
			s.tokens[index].isConsumed, s.tokens[index].phrase = true, phrase
		}
	}
}

// getWord returns "" when index is outside the sentence.
func (s *sentence) getWord(index int) string {
	if index < 0 || index >= len(s.tokens) {
		return ""
	}
	return s.tokens[index].word
}

// joinWords returns the words of the sentence, each between spaces.
func (s *sentence) joinWords() string {
	var text strings.Builder
	for _, item := range s.tokens {
		text.WriteString(" " + item.word)
	}
	return text.String() + " "
}

// has reports whether the sentence contains one of concepts.
func (s *sentence) has(concepts ...concept) bool {
	return slices.ContainsFunc(s.concepts, func(item concept) bool { return slices.Contains(concepts, item) })
}

// hasOnly reports whether every concept of the sentence is one of concepts.
func (s *sentence) hasOnly(concepts ...concept) bool {
	return !slices.ContainsFunc(s.concepts, func(item concept) bool { return !slices.Contains(concepts, item) })
}

func (s *sentence) removeConcepts(concepts ...concept) {
	s.concepts = slices.DeleteFunc(s.concepts, func(item concept) bool { return slices.Contains(concepts, item) })
}

// hasSequence reports whether one of followers is the next concept after leader.
func (s *sentence) hasSequence(leader concept, followers ...concept) bool {
	for index := 1; index < len(s.concepts); index++ {
		if s.concepts[index-1] == leader && slices.Contains(followers, s.concepts[index]) {
			return true
		}
	}
	return false
}

// hasWord reports whether the sentence contains one of words, also inside a phrase.
func (s *sentence) hasWord(words ...string) bool {
	return slices.ContainsFunc(s.tokens, func(item token) bool { return slices.Contains(words, item.word) })
}

func (s *sentence) startsWith(words ...string) bool {
	return len(s.tokens) > 0 && slices.Contains(words, s.tokens[0].word)
}

func (s *sentence) isPersonal() bool {
	return s.hasWord("i", "my", "we", "our") || (s.hasWord("me", "us") && s.has(pay, paid, spend, owed))
}

// hasLightVerb reports a verb or particle that forms idioms, such as "go through". It is filler beside a named topic,
// but it makes a topic unsafe to infer.
func (s *sentence) hasLightVerb() bool {
	return s.hasWord("get", "got", "gotten", "go", "went", "gone", "take", "took", "put", "keep", "kept", "run", "ran", "into", "out", "down", "back", "sent", "send")
}

func (s *sentence) hasSuperlative() bool {
	return s.has(highest, lowest, most, least, worst, longest, shortest, slow, fast, busiest)
}
