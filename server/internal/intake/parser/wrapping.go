package parser

import (
	"regexp"
	"slices"
	"strings"
)

const (
	minWrappedLineLength   = 26
	minFullWidthLineLength = 65
	// minWrapCount is above 1 because the longest line of any text looks wrapped.
	minWrapCount = 3
	// wrapMarker is the space at which two lines were joined.
	wrapMarker = "\r"
)

// nameRemainderPattern matches a line whose first clause is one word, unless that is a city before its state code.
var nameRemainderPattern = regexp.MustCompile(`^[\pL'-]+(?:$|[.;]| \(|,$|, (?:\P{Lu}|.\P{Lu}))`)

// openEndedWords cannot end a sentence.
var openEndedWords = newPhraseSet(`a, an, the, and, or, at, in, on, of, to, for, from, with, by, is, are`)

// lineBreak is two adjacent lines, without their indentation.
type lineBreak struct{ line, nextLine string }

// measureLineWidth returns the length of the longest line without columns, or 0 when it is too short to have been wrapped.
func measureLineWidth(lines []string) int {
	maxLength := 0
	for _, line := range lines {
		if line = strings.TrimSpace(line); !strings.Contains(line, "   ") {
			maxLength = max(maxLength, len(line))
		}
	}
	if maxLength < minWrappedLineLength {
		return 0
	}
	return maxLength
}

// measureWrapWidth returns the length at which lines were wrapped, or 0 when no line continues a sentence or a name.
// The result allows for a proportional font, in which lines of one width differ in length.
func measureWrapWidth(lines []string) int {
	wraps := findPossibleWraps(lines)
	continuesSentence := slices.ContainsFunc(lines, func(line string) bool { return startsInLowercase(strings.TrimSpace(line)) })
	continuesName := len(wraps) >= minWrapCount &&
		slices.ContainsFunc(wraps, func(b lineBreak) bool { return nameRemainderPattern.MatchString(b.nextLine) && b.maySplitName() })
	if !continuesSentence && !continuesName {
		return 0
	}
	lineWidth := measureLineWidth(lines)
	return lineWidth - lineWidth/16
}

// findPossibleWraps returns the line breaks at which the next word would reach the last eighth of the line width.
func findPossibleWraps(lines []string) []lineBreak {
	var wraps []lineBreak
	lineWidth := measureLineWidth(lines)
	for index := 1; index < len(lines) && lineWidth > 0; index++ {
		line, nextLine := strings.TrimSpace(lines[index-1]), strings.TrimSpace(lines[index])
		nextWord, _, _ := strings.Cut(nextLine, " ")
		if nextWord != "" && len(line)+len(nextWord) >= lineWidth-lineWidth/8 && !hasColumns(line) && !hasColumns(nextLine) {
			wraps = append(wraps, lineBreak{line, nextLine})
		}
	}
	return wraps
}

// maySplitName reports whether the words on both sides of b can belong to one name of a person or a company.
func (b lineBreak) maySplitName() bool {
	lastWord := getLastWord(b.line)
	nextWord, _, _ := strings.Cut(b.nextLine, " ")
	if strings.ContainsAny(lastWord, ".,;:!?)") && !isInitial(lastWord) || !isOrganizationPart(lastWord) || !isOrganizationPart(nextWord) {
		return false
	}
	// The end of a company name, such as "Signing Services", also reads as a label.
	nextLabel, _ := splitLabel(b.nextLine)
	return nextLabel.text == "" || organizationWords.matchesAll(nextLabel.text) && !organizationWords.matchesAll(lastWord)
}

// findNameWraps returns the line breaks of text that can be inside a name, with each line as a comparison key.
func findNameWraps(text string) []lineBreak {
	var wraps []lineBreak
	for _, b := range findPossibleWraps(strings.Split(text, "\n")) {
		if b.maySplitName() {
			wraps = append(wraps, lineBreak{ToComparisonKey(b.line), ToComparisonKey(b.nextLine)})
		}
	}
	return wraps
}

// mayBeTruncated reports whether name starts or ends at one of nameWraps.
func mayBeTruncated(name string, nameWraps []lineBreak) bool {
	key := ToComparisonKey(name)
	return slices.ContainsFunc(nameWraps, func(b lineBreak) bool { return strings.HasSuffix(b.line, key) || strings.HasPrefix(b.nextLine, key) })
}

func hasColumns(line string) bool {
	return strings.Contains(line, "   ") || strings.ContainsAny(line, "\t|")
}

// isWrapped reports whether current continues previousLine, the last line of previous.
func isWrapped(previous row, previousLine string, current row, wrapWidth, lineWidth int) bool {
	last := previous.cells[len(previous.cells)-1]
	if len(current.cells) != 1 || last.isBareLabel() || previousLine == "" || strings.Contains(previousLine, "   ") {
		return false
	}
	next := current.cells[0]
	joinedLength := len(previousLine) + len(strings.Fields(next.text)[0])
	isLineFull := wrapWidth > 0 && joinedLength >= wrapWidth && !current.followsBlankLine && !strings.Contains(previousLine, "\t")
	endsSentence := strings.ContainsAny(previousLine[len(previousLine)-1:], ".!?:")
	switch {
	case strings.HasSuffix(next.text, ":") && isProperName(next.text), next.hasLabel() && (endsSentence || findLabelColon(next.text) >= 0 || strings.Contains(next.text, " - ")):
		return false
	case next.isBareLabel() && isCapitalized(next.text):
		return isLineFull && tradeWords.matchesAll(next.text) && next.text != strings.ToUpper(next.text)
	case isLineFull && (!last.hasLabel() || !next.hasLabel()):
		return true
	case endsSentence || len(previous.cells) > 1, 2*joinedLength < lineWidth && !openEndedWords.matchesEnd(previousLine):
		return false
	case current.followsBlankLine:
		return len(previousLine) >= minFullWidthLineLength && isSentenceLike(previousLine) && !next.hasLabel() && !last.hasLabel()
	default:
		return joinedLength >= minWrappedLineLength && (isSentenceLike(last.text) && !last.hasLabel() || startsInLowercase(next.text))
	}
}

func (c *cell) appendWrappedText(text string) {
	if !strings.HasSuffix(c.value, "-") || strings.HasSuffix(c.value, " -") {
		text = wrapMarker + text
	}
	c.value += text
	c.text += text
}

// isSentenceLike reports whether text has several lowercase words, which a name, an address or a date does not.
func isSentenceLike(text string) bool {
	lowercaseCount := 0
	for word := range strings.FieldsSeq(text) {
		if startsInLowercase(word) && !sentenceConnectors.matchesAll(word) && !strings.Contains(word, "@") {
			lowercaseCount++
		}
		if lowercaseCount >= 2 {
			return true
		}
	}
	return lowercaseCount == 1 && strings.Count(text, " ") >= 4
}
