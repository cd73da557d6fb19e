package document

import (
	"regexp"
	"slices"
	"strings"

	"golang.org/x/net/html"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
)

var (
	invisibleElements = []string{"head", "style", "script", "template"}
	lineElements      = []string{
		"div", "li", "dt", "dd", "tr", "td", "th", "section", "header", "footer", "center", "address",
		"article", "aside", "main", "nav", "form", "fieldset", "legend", "caption", "figure", "figcaption", "details", "summary",
	}
	paragraphElements = []string{"p", "table", "ul", "ol", "dl", "blockquote", "pre", "hr", "h1", "h2", "h3", "h4", "h5", "h6"}

	whitespacePattern  = regexp.MustCompile(`[\s\x{a0}]+`)
	hiddenStylePattern = regexp.MustCompile(`(?i)display:\s*none|line-through`)
)

// convertHTML returns the visible text of source. The cells of a table row are separated by tabs, which
// the HTML-to-text libraries do not offer, and without which a header cannot be matched with its value.
func convertHTML(source string) (string, error) {
	root, err := html.Parse(strings.NewReader(source[:min(len(source), maxTextFileBytes)]))
	if err != nil {
		return "", apperror.New(api.ErrorCodeFileCorrupt, "the HTML cannot be parsed")
	}
	return renderChildren(root), nil
}

func renderChildren(parent *html.Node) string {
	var text strings.Builder
	for child := range parent.ChildNodes() {
		renderNode(&text, child)
	}
	return strings.TrimSpace(text.String())
}

func renderNode(text *strings.Builder, node *html.Node) {
	switch {
	case node.Type == html.TextNode && node.Parent.Data == "pre":
		text.WriteString(node.Data)
	case node.Type == html.TextNode:
		words := whitespacePattern.ReplaceAllString(node.Data, " ")
		if strings.HasSuffix(text.String(), " ") || strings.HasSuffix(text.String(), "\n") {
			words = strings.TrimPrefix(words, " ")
		}
		text.WriteString(words)
	case node.Type != html.ElementNode || isOmitted(node):
	case node.Data == "br":
		text.WriteString("\n")
	case node.Data == "tr" && !hasNestedTable(node):
		writeLineBreaks(text, node)
		renderTableRow(text, node)
	default:
		writeLineBreaks(text, node)
		for child := range node.ChildNodes() {
			renderNode(text, child)
		}
		writeLineBreaks(text, node)
	}
}

// writeLineBreaks ends the current line at the edge of a block element, and leaves a blank line at that of a paragraph.
func writeLineBreaks(text *strings.Builder, element *html.Node) {
	ending := ""
	if slices.Contains(paragraphElements, element.Data) {
		ending = "\n\n"
	} else if slices.Contains(lineElements, element.Data) {
		ending = "\n"
	}
	for !strings.HasSuffix(text.String(), ending) {
		text.WriteString("\n")
	}
}

// renderTableRow writes the first lines of all cells on one line, then their second lines, and so on.
func renderTableRow(text *strings.Builder, row *html.Node) {
	const maxColumnCount = 16
	var lines [][maxColumnCount]string
	columnIndex := 0
	for cell := range row.ChildNodes() {
		if cell.Type != html.ElementNode || isOmitted(cell) || columnIndex == maxColumnCount {
			continue
		}
		for lineIndex, line := range strings.FieldsFunc(renderChildren(cell), func(r rune) bool { return r == '\n' }) {
			if lineIndex == len(lines) {
				lines = append(lines, [maxColumnCount]string{})
			}
			lines[lineIndex][columnIndex] = line
		}
		columnIndex++
	}
	for _, cells := range lines {
		text.WriteString(strings.TrimRight(strings.Join(cells[:], "\t"), "\t") + "\n")
	}
}

// isOmitted reports whether element is invisible, or struck out as a value that no longer applies.
func isOmitted(element *html.Node) bool {
	return slices.Contains(invisibleElements, element.Data) || slices.Contains([]string{"s", "strike", "del"}, element.Data) ||
		slices.ContainsFunc(element.Attr, func(a html.Attribute) bool { return a.Key == "style" && hiddenStylePattern.MatchString(a.Val) })
}

func hasNestedTable(row *html.Node) bool {
	for descendant := range row.Descendants() {
		if descendant.Type == html.ElementNode && descendant.Data == "table" {
			return true
		}
	}
	return false
}
