package parser

import (
	"regexp"
	"slices"
	"strings"
)

const (
	// columnTolerance is how many characters apart two cells can be and still share a column.
	columnTolerance   = 2
	maxValueLineCount = 8
)

var (
	// rowKeyHeaders head a column whose cells label their own rows.
	rowKeyHeaders     = newPhraseSet(`role, party, item, field, description, service, services, charge, capacity, type, fee type`)
	longNumberPattern = regexp.MustCompile(`^\W*\d|\d{3}`)
	roleHeaders       = newPhraseSet(`role, capacity, relationship, type, party, signs, signing`)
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
	for index, current := range rows {
		if hasUnknownLabel(rows, index) {
			current.cells[0].convertToLabel()
		}
	}
	var entries []entry
	for rowIndex, current := range rows {
		rowsBelow := rows[rowIndex+1:]
		isHeader := isHeaderRow(current) && len(rowsBelow) > 0
		if isHeader && labelRowsByKey(current, rowsBelow) {
			continue
		}
		for cellIndex, cell := range current.cells {
			if cell.isConsumed {
				continue
			}
			if len(entries) > 0 && isJobTitleOf(entries[len(entries)-1], cell) {
				cell.label, cell.value = label{}, cell.text
			}
			value := cell.value
			if isHeader {
				cell.convertToLabel()
				value = consumeValueBelow(cell, "", rowsBelow)
			} else if cell.hasLabel() {
				value = consumeValueBelow(cell, consumeValueBeside(cell, current.cells[cellIndex+1:]), rowsBelow)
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

// hasUnknownLabel reports whether the row at index is a label and its value, as the row above or below it is.
func hasUnknownLabel(rows []row, index int) bool {
	cells := rows[index].cells
	if len(cells) < 2 || cells[0].hasLabel() || cells[1].hasLabel() || len(splitWords(cells[0].text)) > maxUnknownLabelWords {
		return false
	}
	return !longNumberPattern.MatchString(cells[0].text) && len(findOrganizations(cells[0].text)) == 0 &&
		slices.ContainsFunc(rows[max(0, index-1):min(len(rows), index+2)], func(other row) bool {
			return len(other.cells) == len(cells) && other.cells[0].isBareLabel() && !other.cells[1].hasLabel() &&
				getDistance(other.cells[0].startColumn, cells[0].startColumn) <= columnTolerance && !isHeaderRow(other)
		})
}

// isHeaderRow reports whether current is a row of column headers, with no value among them.
func isHeaderRow(current row) bool {
	hasAdjacentLabels := false
	for index, cell := range current.cells {
		if cell.isConsumed || cell.value != "" && (cell.hasLabel() || hasDigit(cell.value)) {
			return false
		}
		if index > 0 && current.cells[index-1].hasLabel() && cell.hasLabel() && !isValueOf(current.cells[index-1], cell) {
			hasAdjacentLabels = true
		}
	}
	return hasAdjacentLabels
}

// labelRowsByKey makes one column of a table the label of each row: the item of a price list, or the role of a person.
// It reports whether the table under header has such a column.
func labelRowsByKey(header row, rowsBelow []row) bool {
	keyIndex := -1
	for index, cell := range header.cells {
		switch cell.label.attribute {
		case timeAttribute, identifierAttribute:
			return false
		case amountAttribute:
			if index > 0 && rowKeyHeaders.matchesAll(header.cells[0].text) {
				keyIndex = 0
			}
		case nameAttribute:
			keyIndex = findCellIndex(header, roleHeaders)
		}
	}
	if keyIndex < 0 {
		return false
	}
	for _, current := range rowsBelow {
		if len(current.cells) < max(2, keyIndex+1) || len(current.cells) > len(header.cells) || strings.Contains(current.cells[0].text, ":") {
			break
		}
		key := current.cells[keyIndex]
		key.convertToLabel()
		if header.cells[len(header.cells)-1].label.attribute == amountAttribute {
			key.label.attribute = amountAttribute
		}
		copy(current.cells[1:], current.cells[:keyIndex])
		current.cells[0] = key
	}
	return true
}

func findCellIndex(current row, phrases phraseSet) int {
	return slices.IndexFunc(current.cells, func(c *cell) bool { return phrases.matchesAll(c.text) })
}

// isValueOf reports whether candidate can be the value of labelCell. Some values, such as "Seller", also read as labels.
func isValueOf(labelCell, candidate *cell) bool {
	if candidate.isConsumed || candidate.hasLabel() && colonPattern.MatchString(candidate.text) {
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
	for _, current := range rowsBelow[:min(len(rowsBelow), maxValueLineCount)] {
		below := findCellBelow(labelCell, current)
		if below == nil || !isValueOf(labelCell, below) {
			break
		}
		if value != "" && (below.hasLabel() || !continuesValue(labelCell, value, below, current, isStacked)) {
			break
		}
		below.isConsumed = true
		value = strings.TrimPrefix(value+"\n"+below.text, "\n")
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
		return isInColumn && !current.followsBlankLine
	case (isInColumn || isStacked) && !current.followsBlankLine:
		return true
	case labelCell.label.subject == signerSubject && isProperName(below.text):
		return isInColumn || !current.followsBlankLine
	default:
		canHoldAddress := labelCell.label.attribute == addressAttribute || labelCell.label.attribute == noAttribute
		return canHoldAddress && !hasCompleteAddress(value) && hasCompleteAddress(value+"\n"+below.text) ||
			labelCell.label.attribute == addressAttribute && !hasDigit(value) && hasDigit(below.text) && !current.followsBlankLine
	}
}

func getDistance(a, b int) int {
	return max(a-b, b-a)
}
