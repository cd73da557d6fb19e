package parser

import (
	"regexp"
	"slices"
	"strings"
)

var (
	// rowKeyHeaders head a column whose cells label their own rows.
	rowKeyHeaders        = newPhraseSet(`role, party, item, field, description, service, services, charge, capacity, type, fee type`)
	longNumberPattern    = regexp.MustCompile(`^\W*\d|\d\d|\d/\d`)
	unchangedValues      = newPhraseSet(`no change, unchanged, same`)
	eventHeaders         = newPhraseSet(`milestone, event, step, task, stage`)
	previousValueHeaders = newPhraseSet(`was, previous, previously, old, original, before, prior, from, value`)
	currentValueHeaders  = newPhraseSet(`now, new, current, revised, updated, after, amended, value`)
	roleHeaders          = newPhraseSet(`role, capacity, relationship, type, party, signs, signing`)
)

// hasUnknownLabel reports whether the row at index is a label and its value, as the row above or below it is.
func hasUnknownLabel(rows []row, index int) bool {
	cells := rows[index].cells
	if len(cells) < 2 || cells[0].hasLabel() || cells[1].hasLabel() || len(splitWords(cells[0].text)) > maxUnknownLabelWords ||
		longNumberPattern.MatchString(cells[0].text) || len(findOrganizations(cells[0].text)) > 0 {
		return false
	}
	return slices.ContainsFunc(rows[max(0, index-1):min(len(rows), index+2)], func(other row) bool {
		if len(other.cells) != len(cells) || other.cells[0] == cells[0] || other.cells[1].hasLabel() || isHeaderRow(other) {
			return false
		}
		isAligned := func(column int) bool {
			return getDistance(other.cells[column].startColumn, cells[column].startColumn) <= columnTolerance
		}
		return other.cells[0].isBareLabel() && isAligned(0) ||
			len(cells) == 2 && isAligned(1) && isPlausibleLabel(cells[0].text) && isPlausibleLabel(other.cells[0].text)
	})
}

// hasUnknownHeaders reports whether each cell of the row at index has a word of a label, above a row that has only values.
func hasUnknownHeaders(rows []row, index int) bool {
	cells := rows[index].cells
	if len(cells) < 2 || index+1 == len(rows) || len(rows[index+1].cells) < 2 || rows[index+1].cells[0].hasLabel() {
		return false
	}
	return !slices.ContainsFunc(cells, func(c *cell) bool { return !c.isBareLabel() && !hasLabelWord(c.text) }) &&
		!hasLabelWord(rows[index+1].cells[0].text) && slices.ContainsFunc(rows[index+1].cells, func(c *cell) bool { return hasDigit(c.text) })
}

func hasLabelWord(text string) bool {
	parsed, _ := parseLabel(text)
	return (parsed.subject != noSubject || parsed.attribute != noAttribute) && isPlausibleLabel(text) &&
		!strings.Contains(text, ":") && applyFirstRule(productRules, text) == ""
}

// dropPreviousValues removes the column of old values from a table of changes, such as one headed "Item, Was, Now".
func dropPreviousValues(rows []row) {
	for headerIndex, header := range rows {
		columnIndex := findCellIndex(header, previousValueHeaders)
		if columnIndex < 0 || columnIndex != len(header.cells)-2 || !currentValueHeaders.matchesAll(header.cells[columnIndex+1].text) {
			continue
		}
		for index := headerIndex + 1; index < len(rows) && len(rows[index].cells) > 1; index++ {
			if cells := rows[index].cells; unchangedValues.matchesAll(cells[len(cells)-1].text) {
				rows[index].cells = cells[:len(cells)-1]
			} else if len(cells) > 2 || !cells[0].hasLabel() {
				rows[index].cells = slices.Delete(cells, len(cells)-2, len(cells)-1)
			}
		}
	}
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
			if !eventHeaders.matchesAll(header.cells[0].text) {
				return false
			}
			keyIndex = 0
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
		if len(current.cells) < max(2, keyIndex+1) || len(current.cells) > len(header.cells) || strings.Contains(current.cells[0].text, ":") ||
			current.followsBlankLine && isHeaderRow(current) {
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

// mergeWrappedHeaders joins a header row with the row that holds the second word of its headers.
func mergeWrappedHeaders(rows []row) []row {
	for index := 0; index+1 < len(rows); index++ {
		next := rows[index+1]
		hasValue := slices.ContainsFunc(next.cells, func(c *cell) bool { return !c.isBareLabel() || strings.Contains(c.text, ":") })
		if hasValue || next.followsBlankLine || !isHeaderRow(rows[index]) {
			continue
		}
		for _, header := range rows[index].cells {
			if below := findCellBelow(header, next); below != nil {
				header.text, below.isConsumed = header.text+" "+below.text, true
				header.convertToLabel()
			}
		}
		// A one-word header can be on the second line alone.
		rows[index].cells = append(rows[index].cells, slices.DeleteFunc(next.cells, func(c *cell) bool { return c.isConsumed })...)
		rows = slices.Delete(rows, index+1, index+2)
	}
	return rows
}

// dropRowLabelsOfMatrix handles a table with one column for each party, whose first column has no header.
func dropRowLabelsOfMatrix(header row, rowsBelow []row) {
	for _, current := range rowsBelow {
		if len(current.cells) != len(header.cells)+1 || !isLabelledRow(header, current) {
			return
		}
		current.cells[0].isConsumed = true
	}
}

// isLabelledRow reports whether the first cell of current labels the others, as "Signing" does under "Event, Date, Time".
func isLabelledRow(header, current row) bool {
	first := current.cells[0]
	return len(current.cells) >= len(header.cells) && first.isBareLabel() && !first.isConsumed && !isValueOf(header.cells[0], first) &&
		!strings.Contains(first.text, ":") && !slices.ContainsFunc(current.cells[1:], (*cell).hasLabel)
}
