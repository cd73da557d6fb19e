package parser

import (
	"regexp"
	"strings"
	"unicode/utf8"
)

// cell is one column of a line: a label, a value, or both.
type cell struct {
	label label
	value string
	// text is the whole cell as written.
	text                   string
	startColumn, endColumn int
	isConsumed             bool
}

type row struct {
	cells            []*cell
	followsBlankLine bool
}

const (
	// delimitedCellWidth is the width given to a cell between tabs or pipes, so that equal indexes line up.
	delimitedCellWidth   = 200
	maxUnknownLabelWords = 4
)

var (
	listMarkerPattern = regexp.MustCompile(`^ *(?:[-+o«»¢]|\d{1,2}[.)]|\([a-z\d]\)) `)
	boxNumberPattern  = regexp.MustCompile(`  (?:\d{1,2}[.)]|\([a-z\d]\)) `)
	columnGapPattern  = regexp.MustCompile(`  +`)
	// looseSpacingPattern matches extra spaces after punctuation, which do not separate columns.
	looseSpacingPattern = regexp.MustCompile(`([.,!?])  (\S)`)
	// partyPattern matches a word for a party, such as "Employer" or "Lessee", which a name of a chat sender is not.
	partyPattern       = regexp.MustCompile(`(?i)^\pL{4,}(?:er|or|ee)$`)
	apartmentWords     = newPhraseSet(`unit, suite, apt`)
	sentenceConnectors = newPhraseSet(`and, of, at, de, la, van, von, the, am, pm, a m, p m`)
)

func (c *cell) hasLabel() bool    { return c.label.text != "" }
func (c *cell) isBareLabel() bool { return c.hasLabel() && c.value == "" }

// convertToLabel makes the whole cell a label, when its position shows that it is one.
func (c *cell) convertToLabel() {
	if parsed, _ := parseLabel(c.text); parsed.text != "" {
		c.label, c.value = parsed, ""
	}
}

// splitRows returns the lines that have words, with each wrapped sentence joined into one cell.
func splitRows(lines []string) []row {
	var rows []row
	followsBlankLine, previousLine, wrapWidth := false, "", measureWrapWidth(lines)
	lineWidth := measureLineWidth(lines)
	for _, line := range lines {
		if isWordless(line) {
			followsBlankLine = true
			continue
		}
		line = removeListMarkers(line)
		current := row{cells: splitCells(line), followsBlankLine: followsBlankLine}
		if len(rows) > 0 && isWrapped(rows[len(rows)-1], previousLine, current, wrapWidth, lineWidth) {
			cells := rows[len(rows)-1].cells
			cells[len(cells)-1].appendWrappedText(current.cells[0].text)
		} else if len(current.cells) > 0 {
			rows = append(rows, current)
		}
		followsBlankLine, previousLine = false, strings.TrimSpace(line)
	}
	return rows
}

func splitCells(line string) []*cell {
	var cells []*cell
	addCells := func(text string, startColumn, endColumn int) {
		for _, part := range splitAtInlineLabels(strings.Join(strings.Fields(text), " ")) {
			if !isWordless(part) {
				label, value := splitLabel(part)
				cells = append(cells, &cell{label: label, value: value, text: part, startColumn: startColumn, endColumn: endColumn})
			}
		}
	}
	line = strings.TrimRight(line, " \t")
	if strings.ContainsAny(line, "\t|") {
		line = strings.ReplaceAll(strings.TrimPrefix(strings.TrimLeft(line, " "), "|"), "|", "\t")
		for index, text := range strings.Split(line, "\t") {
			addCells(text, index*delimitedCellWidth, (index+1)*delimitedCellWidth-columnTolerance)
		}
		return cells
	}
	if strings.Contains(line, "  ") {
		line = looseSpacingPattern.ReplaceAllString(line, "$1 $2")
	}
	line += "  "
	start, startColumn := 0, 0
	for _, gap := range columnGapPattern.FindAllStringIndex(line, -1) {
		endColumn := startColumn + utf8.RuneCountInString(line[start:gap[0]])
		addCells(line[start:gap[0]], startColumn, endColumn)
		start, startColumn = gap[1], endColumn+gap[1]-gap[0]
	}
	return cells
}

// splitAtInlineLabels splits text such as "Date: 1/9 Time: 2 PM" before each label that follows other text.
func splitAtInlineLabels(text string) []string {
	const maxInlineLabelWords = 3
	var parts []string
	words := strings.Fields(text)
	partStart, valueStart := 0, 0
	for index, word := range words {
		if !strings.HasSuffix(word, ":") {
			continue
		}
		for start := max(valueStart+1, index+1-maxInlineLabelWords); start <= index; start++ {
			previousWord := words[start-1]
			followsPunctuation := strings.ContainsAny(previousWord[len(previousWord)-1:], ".,;!?-/") &&
				!labelVocabulary.matchesAll(strings.Join(words[partStart:start], " "))
			isBoundary := followsPunctuation || valueStart > 0 && isCapitalized(words[start]) && !streetSuffixes.matchesAll(words[start])
			labelText := strings.Join(words[start:index+1], " ")
			if _, isKnown := parseLabel(labelText); isKnown && isBoundary && !strings.ContainsAny(labelText, ",;") {
				parts = append(parts, strings.TrimRight(strings.Join(words[partStart:start], " "), ",;/- "))
				partStart = start
				break
			}
		}
		valueStart = index + 1
	}
	return append(parts, strings.Join(words[partStart:], " "))
}

// splitLabel separates the label that text starts with, if any, from its value.
func splitLabel(text string) (label, string) {
	if colonIndex := findLabelColon(text); colonIndex >= 0 {
		labelText := text[:colonIndex]
		if parsed, isKnown := parseLabel(labelText); isKnown || isPlausibleLabel(labelText) {
			if !isKnown {
				parsed.source = text[:colonIndex+1]
			}
			return parsed, strings.TrimSpace(text[colonIndex+1:])
		}
	}
	if hasDigit(text) && apartmentWords.matchesStart(text) {
		return label{}, text
	}
	if parsed, isKnown := parseLabel(text); isKnown {
		parsed.source = text
		return parsed, ""
	}
	if labelText, value, hasDash := strings.Cut(text, " - "); hasDash {
		if parsed, isKnown := parseLabel(labelText); isKnown {
			return parsed, value
		}
	}
	return splitUnpunctuatedLabel(text)
}

// findLabelColon returns the index of the first "=" or ":" that is not inside a time, or -1.
func findLabelColon(text string) int {
	for index := range len(text) {
		if text[index] == '=' || text[index] == ':' && countDigits(text[max(0, index-1):min(len(text), index+2)]) < 2 {
			return index
		}
	}
	return -1
}

// isPlausibleLabel reports whether text before a colon is a label although some of its words are unknown.
func isPlausibleLabel(text string) bool {
	text = parenthesisPattern.ReplaceAllString(text, "")
	wordCount := len(splitWords(text))
	return wordCount > 0 && wordCount <= maxUnknownLabelWords && !hasDigit(text) && !strings.ContainsAny(text, ",!?") && !tomorrowWords.occursIn(text) &&
		len(findOrganizations(text)) == 0 && !isBrandName(text) && (!isProperName(text) || partyPattern.MatchString(text))
}

// splitUnpunctuatedLabel reads text such as "Property Address 12 Elm St", which copying from a table produces.
func splitUnpunctuatedLabel(text string) (label, string) {
	words := strings.SplitN(text, " ", maxUnknownLabelWords+1)
	if !isCapitalized(text) || labelVocabulary[repairLabelWord(splitWords(words[0])[0])] == nil {
		return label{}, text
	}
	for wordCount := len(words) - 1; wordCount > 0; wordCount-- {
		labelText, value := strings.Join(words[:wordCount], " "), strings.Join(words[wordCount:], " ")
		parsed, isKnown := parseLabel(labelText)
		startsCompanyName := wordCount == 1 && organizationWords.matchesAll(labelText) && parsed.attribute != companyAttribute ||
			wordCount > 1 && isFirstWordOfCompany(words[wordCount-1], value)
		if isKnown && !startsInLowercase(value) && !isSentenceLike(value) && !startsCompanyName && (!strings.Contains(labelText, ",") || parsed.attribute == addressPartAttribute) {
			parsed.source = labelText
			return parsed, value
		}
	}
	return label{}, text
}

// isFirstWordOfCompany reports whether word, such as "Old" or "First", starts a company name that continues in rest.
func isFirstWordOfCompany(word, rest string) bool {
	if !isCapitalized(word) || !descriptiveWords.matchesAll(word) || officeWords.matchesAll(word) || partyPattern.MatchString(word) {
		return false
	}
	organizations := findOrganizations(rest)
	return len(organizations) > 0 && organizations[0].start == 0
}

// removeListMarkers blanks out the bullet of line, and the number of each box of a form.
func removeListMarkers(line string) string {
	line = listMarkerPattern.ReplaceAllStringFunc(line, toSpaces)
	return boxNumberPattern.ReplaceAllStringFunc(line, toSpaces)
}

func toSpaces(text string) string {
	return strings.Repeat(" ", utf8.RuneCountInString(text))
}
