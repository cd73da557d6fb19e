package parser

import (
	"slices"
	"strings"
)

const (
	// columnTolerance is how many characters apart two cells can be and still share a column.
	columnTolerance   = 2
	maxValueLineCount = 8
)

// entry is a label with its whole value, a heading (no value), or a line without a label.
type entry struct {
	label            label
	value            string
	column           int
	followsBlankLine bool
}

// pairLabels gives each label the value beside it or below it, and returns the entries in reading order.
func pairLabels(rows []row) []entry {
	dropPreviousValues(rows)
	for index, current := range rows {
		if hasUnknownHeaders(rows, index) {
			for _, header := range current.cells {
				header.convertToLabel()
			}
		}
	}
	rows = mergeWrappedHeaders(rows)
	for index, current := range rows {
		if hasUnknownLabel(rows, index) {
			current.cells[0].convertToLabel()
		}
	}
	var entries []entry
	for rowIndex, current := range rows {
		rowsBelow := rows[rowIndex+1:]
		isHeader := isHeaderRow(current) && len(rowsBelow) > 0
		if isHeader {
			dropRowLabelsOfMatrix(current, rowsBelow)
			if labelRowsByKey(current, rowsBelow) || isLabelledRow(current, rowsBelow[0]) {
				continue
			}
		}
		for cellIndex, cell := range current.cells {
			if cell.isConsumed {
				continue
			}
			if len(entries) > 0 && isJobTitleOf(entries[len(entries)-1], cell) {
				cell.label, cell.value = label{}, cell.text
			}
			var value string
			if isHeader {
				cell.convertToLabel()
				value = consumeValueBelow(cell, "", rowsBelow)
			} else if cell.hasLabel() {
				value = consumeValueBelow(cell, consumeValueBeside(cell, current.cells[cellIndex+1:]), rowsBelow)
			} else {
				value = consumeContinuation(cell, len(current.cells) > 1, rowsBelow)
			}
			entries = append(entries, entry{cell.label, value, cell.startColumn, current.followsBlankLine && cellIndex == 0})
		}
	}
	return entries
}

// isJobTitleOf reports whether candidate is the job title under the name in a signature, which looks like a label.
func isJobTitleOf(previous entry, candidate *cell) bool {
	return previous.label.text == "" && jobTitles.occursIn(candidate.label.text) && !strings.Contains(candidate.text, ":") &&
		isProperName(getFirstClause(getLastLine(previous.value)))
}

// isValueOf reports whether candidate can be the value of labelCell. Some values, such as "Seller", also read as labels.
func isValueOf(labelCell, candidate *cell) bool {
	if candidate.isConsumed || candidate.hasLabel() && findLabelColon(candidate.text) >= 0 {
		return false
	}
	switch {
	case !candidate.hasLabel():
		return true
	case labelCell.label.attribute == typeAttribute:
		return classifyDocumentType(candidate.text) != "" && candidate.label.attribute != nameAttribute
	case labelCell.label.attribute == addressAttribute && labelCell.label.subject == signingSubject:
		return signerHomePhrases.occursIn(candidate.text)
	default:
		return yesOrNo.matchesAll(candidate.text) || candidate.value != "" && candidate.label.subject == labelCell.label.subject &&
			candidate.label.attribute == noAttribute
	}
}

var yesOrNo = newPhraseSet(`yes, no`)

// consumeValueBeside returns the value in labelCell, or else the cells to its right up to the next label.
func consumeValueBeside(labelCell *cell, cellsToRight []*cell) string {
	if labelCell.value != "" {
		return labelCell.value
	}
	var texts []string
	for _, cell := range cellsToRight {
		if !isValueOf(labelCell, cell) || len(texts) > 0 && cell.hasLabel() {
			break
		}
		cell.isConsumed = true
		texts = append(texts, cell.text)
		labelCell.endColumn = cell.endColumn
	}
	return strings.Join(texts, "\n")
}

// consumeValueBelow returns value followed by the lines under labelCell that belong to it.
func consumeValueBelow(labelCell *cell, value string, rowsBelow []row) string {
	isStacked := value == ""
	for _, current := range takeFirst(rowsBelow, maxValueLineCount) {
		below := findCellBelow(labelCell, current)
		if below == nil || !isValueOf(labelCell, below) {
			break
		}
		if value != "" && (below.hasLabel() || !continuesValue(labelCell, value, below, current, isStacked)) {
			break
		}
		below.isConsumed = true
		separator := "\n"
		if labelCell.label.subject == signerSubject && !strings.Contains(below.text, " ") && isProperName(below.text) {
			separator = wrapMarker // The surname has wrapped.
		}
		value = strings.TrimPrefix(value+separator+below.text, separator)
	}
	return value
}

// consumeContinuation returns the text of an unlabelled cell, with the rest of its address, time or company name from below.
func consumeContinuation(first *cell, hasNeighbors bool, rowsBelow []row) string {
	value := first.value
	for _, current := range takeFirst(rowsBelow, maxValueLineCount) {
		below := findCellBelow(first, current)
		if below == nil || !hasNeighbors && len(current.cells) == 1 {
			break
		}
		if !organizationWords.matchesAll(below.text) && (below.hasLabel() || !hasValueAcrossLines(value, below.text)) {
			break
		}
		below.isConsumed = true
		value += "\n" + below.text
	}
	return value
}

// findCellBelow returns the cell of current that overlaps the columns of above and starts nearest to it.
func findCellBelow(above *cell, current row) *cell {
	var nearest *cell
	for index, cell := range current.cells {
		if index > 0 && current.cells[index-1].isBareLabel() && !current.cells[index-1].isConsumed {
			continue // The cell is the value of the label beside it.
		}
		isOverlapping := cell.startColumn < above.endColumn+columnTolerance && above.startColumn < cell.endColumn+columnTolerance
		isIndentedLine := len(current.cells) == 1 && above.startColumn == 0 && cell.startColumn <= 4*columnTolerance
		if (isOverlapping || isIndentedLine) && !cell.isConsumed &&
			(nearest == nil || getDistance(cell.startColumn, above.startColumn) < getDistance(nearest.startColumn, above.startColumn)) {
			nearest = cell
		}
	}
	return nearest
}

func continuesValue(labelCell *cell, value string, below *cell, current row, isStacked bool) bool {
	isInColumn := len(current.cells) > 1 || below.startColumn > labelCell.startColumn+columnTolerance
	switch {
	case isSentenceLike(below.text):
		return (isInColumn || hasValueAcrossLines(value, below.text)) && !current.followsBlankLine
	case (isInColumn || isStacked) && !current.followsBlankLine:
		return true
	case labelCell.label.subject == signerSubject && (isProperName(below.text) || isContactLine(below.text)):
		return isInColumn || !current.followsBlankLine
	default:
		return hasValueAcrossLines(value, below.text) ||
			labelCell.label.attribute == addressAttribute && !hasDigit(value) && hasDigit(below.text) && !current.followsBlankLine
	}
}

// hasValueAcrossLines reports whether an address or a dateTime starts in text and ends in nextLine.
func hasValueAcrossLines(text, nextLine string) bool {
	const maxValueBytes = 80
	text, nextLine = text[max(0, len(text)-maxValueBytes):], nextLine[:min(len(nextLine), maxValueBytes/2)]
	if !hasDigit(text+nextLine) || strings.HasSuffix(text, ".") && startsInLowercase(getLastWord(text)) && !strings.HasSuffix(text, ".m.") {
		return false
	}
	joined := newPassage(label{}, text+"\n"+nextLine)
	boundary := strings.LastIndexByte(joined.text, '\n')
	return slices.ContainsFunc(joined.addresses, func(a address) bool { return a.start < boundary && boundary < a.end }) ||
		slices.ContainsFunc(joined.dateTimes, func(m dateTime) bool { return m.start < boundary && boundary < m.end })
}

func getDistance(a, b int) int {
	return max(a-b, b-a)
}
