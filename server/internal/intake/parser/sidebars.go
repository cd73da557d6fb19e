package parser

import (
	"slices"
	"strings"
)

const (
	minSidebarColumn, maxSidebarColumn = 12, 120
	// minUnpairedLineCount is how many lines each side must have alone. In a table, most lines have text on both.
	minUnpairedLineCount = 3
)

// gutter is a column that lines from startLine up to endLine leave blank.
type gutter struct{ column, startLine, endLine int }

// separateSidebar puts the left of two independent columns of text above the right, so that their lines do not interleave.
func separateSidebar(lines []string) []string {
	grid := make([][]rune, len(lines))
	for index, line := range lines {
		grid[index] = []rune(line)
	}
	var best gutter
	for _, indent := range listCommonIndents(lines) {
		found := findLongestGutter(grid, indent-1)
		if found.endLine-found.startLine > best.endLine-best.startLine && areIndependentColumns(found.splitLines(grid)) {
			best = found
		}
	}
	left, right := best.splitLines(grid)
	return slices.Concat(lines[:best.startLine], removeFillerLines(left, right), removeFillerLines(right, left), lines[best.endLine:])
}

// listCommonIndents returns the columns at which the right side can start.
func listCommonIndents(lines []string) []int {
	var indents []int
	lineCounts := map[int]int{}
	for _, line := range lines {
		indent := strings.IndexFunc(line, func(r rune) bool { return r != ' ' })
		if lineCounts[indent]++; indent >= minSidebarColumn && indent <= maxSidebarColumn && lineCounts[indent] == 2 {
			indents = append(indents, indent)
		}
	}
	return indents
}

func findLongestGutter(grid [][]rune, column int) gutter {
	var longest gutter
	startLine := 0
	for index, line := range grid {
		if len(line) > column && line[column] != ' ' || len(line) >= column && line[column-1] != ' ' {
			startLine = index + 1
		} else if index+1-startLine > longest.endLine-longest.startLine {
			longest = gutter{column, startLine, index + 1}
		}
	}
	return longest
}

func (g gutter) splitLines(grid [][]rune) (left, right []string) {
	for _, line := range grid[g.startLine:g.endLine] {
		column := min(g.column, len(line))
		left, right = append(left, strings.TrimRight(string(line[:column]), " ")), append(right, strings.TrimRight(string(line[column:]), " "))
	}
	return left, right
}

// areIndependentColumns is false for a table of labels and values, whose left side has no numbers.
func areIndependentColumns(left, right []string) bool {
	leftOnlyCount, rightOnlyCount, leftNumberCount := 0, 0, 0
	for index := range left {
		leftOnlyCount += countTrue(left[index] != "" && right[index] == "")
		rightOnlyCount += countTrue(left[index] == "" && right[index] != "")
		leftNumberCount += countTrue(countDigits(left[index]) > 1)
	}
	return min(leftOnlyCount, rightOnlyCount, leftNumberCount) >= minUnpairedLineCount
}

// removeFillerLines drops the lines of side that are blank only because otherSide has text there, and ends it with a blank line.
func removeFillerLines(side, otherSide []string) []string {
	var lines []string
	for index, line := range side {
		if line != "" || otherSide[index] == "" {
			lines = append(lines, line)
		}
	}
	return append(lines, "")
}
