package parser

import (
	"cmp"
	"fmt"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"inkroute.app/server/internal/assistant/query"
)

// minFileNumberLength is the shortest ending by which a question can name a file.
const minFileNumberLength = 4

const (
	numberPattern = `(?:\$ )?(\d[\d,]{0,11}(?:\.\d\d?)?) `
	unitPattern   = `(?:(dollar|buck|mile|day|week|month) )?`
)

var (
	idiomPattern         = regexp.MustCompile(`^(?:(?:run|walk|talk|take) me|get|got) through `)
	ordinalPattern       = regexp.MustCompile(`^(?:the )?\d+(?:st|nd|rd|th)$`)
	invoiceNumberPattern = regexp.MustCompile(`^(?:invoice (?:number |no )?|inv-?)(?:0 )*(\d{1,9}) `)
	entryNumberPattern   = regexp.MustCompile(`^(?:entry|journal) (?:number |no )?(\d{1,9}) `)
	quantityPattern      = regexp.MustCompile(`^\w+ (?:20\d\d|\d+ (?:day|week|month|dollar|or|\+)) `)
	clockTimePattern     = regexp.MustCompile(`^(?:(\d\d?):(\d\d)(?: ?[ap] ?m)?|(\d\d?) ?(?:[ap] ?m|oclock)|at ([1-9]\d?)(?: [ap] ?m| oclock)?) `)
	comparisonPattern    = regexp.MustCompile(`^(over|above|(?:more|greater|bigger|higher|longer) than|>|at least|under|below|(?:less|fewer|smaller|lower|shorter) than|<|at most) (?:a |` + numberPattern + `)` + unitPattern)
	openEndedPattern     = regexp.MustCompile(`^` + numberPattern + unitPattern + `(or more|and up|\+|plus|or less) ` + unitPattern)
	upperBoundPattern    = regexp.MustCompile(`under|below|less|fewer|smaller|lower|shorter|<|at most`)
	inclusivePattern     = regexp.MustCompile(`^(?:at |or |and |\+|plus)`)
)

var daysPerUnit = map[string]float64{"day": 1, "week": 7, "month": 30}

// matchStart returns the groups of pattern at the start of words, and the number of words that it covers.
func matchStart(pattern *regexp.Regexp, words []string) (groups []string, wordCount int) {
	match := pattern.FindStringSubmatch(strings.Join(words, " ") + " ")
	if match == nil {
		return nil, 0
	}
	return match[1:], strings.Count(match[0], " ")
}

// readRecordNumber reads "INV-0009", "invoice 9" or "entry 12", but not "invoices 2026" or "invoices 30 days late".
func (s *sentence) readRecordNumber(words []string) int {
	if _, wordCount := matchStart(quantityPattern, words); wordCount > 0 && !s.hasTyped("invoice", "inv", "entry") {
		return 0
	}
	if groups, wordCount := matchStart(invoiceNumberPattern, words); wordCount > 0 {
		s.filters.Add(query.InvoiceNumber, fmt.Sprintf("INV-%04s", strings.TrimLeft(groups[0], "0")))
		return wordCount
	}
	groups, wordCount := matchStart(entryNumberPattern, words)
	if wordCount > 0 {
		s.filters.Add(query.EntryNumber, cmp.Or(strings.TrimLeft(groups[0], "0"), "0"))
	}
	return wordCount
}

func (s *sentence) hasTyped(words ...string) bool {
	return slices.ContainsFunc(s.tokens, func(item token) bool { return slices.Contains(words, item.typed) })
}

// readClockTime reads "1:30" or "6 pm" as a time on the 12-hour clock.
func (s *sentence) readClockTime(words []string) int {
	groups, wordCount := matchStart(clockTimePattern, words)
	if wordCount > 0 {
		hour, _ := strconv.Atoi(cmp.Or(groups[0], groups[2], groups[3]))
		s.filters.Add(query.ClockTime, fmt.Sprintf("%d:%s", (hour+11)%12+1, cmp.Or(groups[1], "00")))
	}
	return wordCount
}

// readFileNumber reads a file number or its ending, with or without its punctuation.
func (s *sentence) readFileNumber(words, fileNumbers []string) int {
	for wordCount := min(len(words), 3); wordCount > 0; wordCount-- {
		ending := strings.Join(splitWords(strings.Join(words[:wordCount], "")), "")
		if len(ending) < minFileNumberLength || !hasDigit(words[wordCount-1]) || isInVocabulary(words[0]) {
			continue
		}
		isFound := false
		for _, fileNumber := range fileNumbers {
			if strings.HasSuffix(strings.Join(splitWords(fileNumber), ""), ending) {
				s.filters.Add(query.FileNumber, fileNumber)
				isFound = true
			}
		}
		if isFound {
			return wordCount
		}
	}
	return 0
}

// readBounds reads "over $150", "more than a month" or "50 miles or more".
func (s *sentence) readBounds(words []string) int {
	var comparison, digits, unit string
	groups, wordCount := matchStart(comparisonPattern, words)
	if wordCount > 0 {
		comparison, digits, unit = groups[0], groups[1], groups[2]
	} else if groups, wordCount = matchStart(openEndedPattern, words); wordCount > 0 {
		comparison, digits, unit = groups[2], groups[0], cmp.Or(groups[1], groups[3])
	}
	limit, err := strconv.ParseFloat(cmp.Or(strings.ReplaceAll(digits, ",", ""), "1"), 64)
	if err != nil || digits+unit == "" {
		return 0
	}
	bounds, step := &s.amount, 0.01
	if dayCount, isDuration := daysPerUnit[unit]; isDuration {
		bounds, step, limit = &s.dayCount, 1, limit*dayCount
	}
	if inclusivePattern.MatchString(comparison) {
		step = 0
	}
	if upperBoundPattern.MatchString(comparison) {
		bounds.Max = new(math.Round(100*(limit-step)) / 100)
	} else {
		bounds.Min = new(math.Round(100*(limit+step)) / 100)
	}
	s.isAmountInMiles = s.isAmountInMiles || unit == "mile"
	return wordCount
}
