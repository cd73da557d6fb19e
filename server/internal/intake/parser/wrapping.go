package parser

import "strings"

const (
	minWrappedLineLength   = 26
	minFullWidthLineLength = 65
)

// measureWrapWidth returns the length at which lines were wrapped, or 0 when no line continues a sentence.
// The result allows for a proportional font, in which lines of one width differ in length.
func measureWrapWidth(lines []string) int {
	maxLength, hasContinuation := 0, false
	for _, line := range lines {
		line = strings.TrimSpace(line)
		hasContinuation = hasContinuation || startsInLowercase(line)
		if !strings.Contains(line, "   ") {
			maxLength = max(maxLength, len(line))
		}
	}
	if !hasContinuation || maxLength < minWrappedLineLength {
		return 0
	}
	return maxLength - maxLength/16
}

// isWrapped reports whether current continues previousLine, the last line of previous.
func isWrapped(previous row, previousLine string, current row, wrapWidth int) bool {
	last := previous.cells[len(previous.cells)-1]
	if len(current.cells) != 1 || last.isBareLabel() || previousLine == "" || strings.Contains(previousLine, "   ") {
		return false
	}
	next := current.cells[0]
	joinedLength := len(previousLine) + len(strings.Fields(next.text)[0])
	isLineFull := wrapWidth > 0 && joinedLength >= wrapWidth && !current.followsBlankLine && !strings.Contains(previousLine, "\t")
	endsSentence := strings.ContainsAny(previousLine[len(previousLine)-1:], ".!?:")
	switch {
	case next.hasLabel() && (endsSentence || colonPattern.MatchString(next.text) || strings.Contains(next.text, " - ")):
		return false
	case next.isBareLabel() && isCapitalized(next.text):
		return isLineFull && tradeWords.matchesAll(next.text) && next.text != strings.ToUpper(next.text)
	case isLineFull && (!last.hasLabel() || !next.hasLabel()):
		return true
	case endsSentence || len(previous.cells) > 1:
		return false
	case current.followsBlankLine:
		return len(previousLine) >= minFullWidthLineLength && isSentenceLike(previousLine) && !next.hasLabel() && !last.hasLabel()
	default:
		return joinedLength >= minWrappedLineLength && (isSentenceLike(last.text) && !last.hasLabel() || startsInLowercase(next.text))
	}
}

func (c *cell) appendWrappedText(text string) {
	if !strings.HasSuffix(c.value, "-") || strings.HasSuffix(c.value, " -") {
		text = " " + text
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
