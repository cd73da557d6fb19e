package document

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"io"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/disintegration/imaging"
)

// Confidence runs from 0 to 100.
const (
	uprightPageConfidence = 65
	legiblePageConfidence = 50
	legibleLineConfidence = 35
)

// recognizedWord is one word of Tesseract's TSV output, with its box in pixels.
type recognizedWord struct {
	text       string
	box        image.Rectangle
	confidence float64
}

type recognizedLine []recognizedWord

// recognizeText returns the text in sourceImage, trying each quarter turn until one reads well. Illegible text gives "".
func recognizeText(ctx context.Context, sourceImage image.Image) (string, error) {
	prepared := prepareImage(sourceImage)
	var bestLines []recognizedLine
	bestConfidence := float64(legiblePageConfidence)
	for _, degrees := range []float64{0, 90, 270, 180} {
		rotated := prepared
		if degrees != 0 {
			rotated = toGray(imaging.Rotate(prepared, degrees, color.White))
		}
		lines, err := runTesseract(ctx, eraseRules(correctSkew(rotated)))
		if err != nil {
			return "", err
		}
		if confidence := averageConfidence(slices.Concat(lines...)); confidence > bestConfidence {
			bestLines, bestConfidence = lines, confidence
		}
		if len(lines) == 0 || bestConfidence >= uprightPageConfidence {
			break
		}
	}
	return layOutLines(bestLines), nil
}

func runTesseract(ctx context.Context, gray *image.Gray) ([]recognizedLine, error) {
	pgmHeader := fmt.Sprintf("P5\n%d %d\n255\n", gray.Rect.Dx(), gray.Rect.Dy())
	// Page segmentation mode 6 reads across the whole page, so that a row of a table stays one line.
	output, err := runCommand(ctx, io.MultiReader(strings.NewReader(pgmHeader), bytes.NewReader(gray.Pix)),
		"tesseract", "stdin", "stdout", "--psm", "6", "--dpi", "200", "-c", "tessedit_do_invert=0", "-c", "tessedit_create_tsv=1")
	if err != nil {
		return nil, err
	}
	return parseTSV(string(output)), nil
}

func parseTSV(output string) []recognizedLine {
	const lineLevel, wordLevel = "4", "5"
	const levelColumn, leftColumn, topColumn, widthColumn, heightColumn, confidenceColumn, textColumn = 0, 6, 7, 8, 9, 10, 11
	var lines []recognizedLine
	for record := range strings.Lines(output) {
		columns := strings.Split(strings.TrimSpace(record), "\t")
		getNumber := func(index int) int {
			number, _ := strconv.ParseFloat(columns[index], 64)
			return int(number)
		}
		switch {
		case columns[levelColumn] == lineLevel:
			lines = append(lines, nil)
		case columns[levelColumn] == wordLevel && len(columns) > textColumn && len(lines) > 0:
			box := image.Rect(0, 0, getNumber(widthColumn), getNumber(heightColumn)).Add(image.Pt(getNumber(leftColumn), getNumber(topColumn)))
			lines[len(lines)-1] = append(lines[len(lines)-1], recognizedWord{columns[textColumn], box, float64(getNumber(confidenceColumn))})
		}
	}
	return lines
}

// averageConfidence weights each word by its length, so that specks count for little.
func averageConfidence(words []recognizedWord) float64 {
	sum, byteCount := 0.0, 0
	for _, word := range words {
		sum += word.confidence * float64(len(word.text))
		byteCount += len(word.text)
	}
	return sum / float64(max(1, byteCount))
}

// layOutLines writes lines as `pdftotext -layout` would: columns aligned with spaces, and a blank line at a vertical gap.
func layOutLines(lines []recognizedLine) string {
	lines = slices.DeleteFunc(lines, func(line recognizedLine) bool { return averageConfidence(line) < legibleLineConfidence })
	characterWidth := measureCharacterWidth(slices.Concat(lines...))
	var text strings.Builder
	var previousBox image.Rectangle
	for _, line := range lines {
		var box image.Rectangle
		for _, word := range line {
			box = box.Union(word.box)
		}
		if box.Min.Y-previousBox.Max.Y > max(box.Dy(), previousBox.Dy()) {
			text.WriteString("\n")
		}
		text.WriteString(layOutLine(line, characterWidth) + "\n")
		previousBox = box
	}
	return text.String()
}

func layOutLine(line recognizedLine, characterWidth int) string {
	minColumnGap := 2 * max(characterWidth, measureCharacterWidth(line))
	text := ""
	for index, word := range line {
		spaceCount := 1
		if index == 0 || word.box.Min.X-line[index-1].box.Max.X > minColumnGap {
			spaceCount = max(3, word.box.Min.X/characterWidth-utf8.RuneCountInString(text))
		}
		// In a sans-serif font, Tesseract reads the pronoun "I" as a vertical bar.
		if word.text == "|" && index+1 < len(line) && line[index+1].text[0] >= 'a' && line[index+1].text[0] <= 'z' {
			word.text = "I"
		}
		text += strings.Repeat(" ", spaceCount) + repairMisreadWord(word.text)
	}
	return text
}

// measureCharacterWidth returns the mean width of a character of words in pixels, at least 1.
func measureCharacterWidth(words []recognizedWord) int {
	width, characterCount := 0, 0
	for _, word := range words {
		width += word.box.Dx()
		characterCount += utf8.RuneCountInString(word.text)
	}
	return max(1, width/max(1, characterCount))
}
