package document

import (
	"image"
	"image/color"
	"math"
	"slices"

	"github.com/disintegration/imaging"
)

const (
	// Tesseract misreads small glyphs, and only gets slower with more pixels than a page at 200 dots per inch has.
	minWorkingPixelCount = 2_000_000
	maxWorkingPixelCount = 5_000_000
	maxEnlargement       = 3
	// backgroundStep is the distance between the samples of the background, and backgroundRadius counts samples.
	backgroundStep   = 6
	backgroundRadius = 6
	// noiseLevel is the difference from the background, out of 255, that paper grain and JPEG artifacts reach.
	noiseLevel      = 12
	maxSkewDegrees  = 12.0
	skewStepDegrees = 0.25
	// minRuleLength is the length of a table border in pixels, and ruleMargin the width of its blurred edge.
	minRuleLength = 100
	ruleMargin    = 2
)

// prepareImage returns sourceImage at a size that suits OCR, as dark text on white.
func prepareImage(sourceImage image.Image) *image.Gray {
	size := sourceImage.Bounds().Size()
	pixelCount := float64(size.X * size.Y)
	if scale := math.Sqrt(min(max(pixelCount, minWorkingPixelCount), maxWorkingPixelCount) / pixelCount); scale != 1 {
		scale = min(scale, maxEnlargement, maxImageSide/float64(max(size.X, size.Y)))
		sourceImage = imaging.Resize(sourceImage, max(1, int(float64(size.X)*scale)), 0, imaging.CatmullRom)
	}
	return removeBackground(toGray(sourceImage))
}

// toGray shows white through transparent pixels.
func toGray(sourceImage image.Image) *image.Gray {
	source := imaging.Grayscale(sourceImage)
	gray := image.NewGray(source.Bounds())
	for index := range gray.Pix {
		luminance, alpha := int(source.Pix[4*index]), int(source.Pix[4*index+3])
		gray.Pix[index] = uint8(255 - (255-luminance)*alpha/255)
	}
	return gray
}

// removeBackground draws each pixel as dark as it differs from its surroundings. One threshold then separates
// the text in a shadow, in dark mode and in a chat bubble, where Tesseract's own global threshold loses it.
func removeBackground(gray *image.Gray) *image.Gray {
	background := estimateBackground(gray)
	result := image.NewGray(gray.Rect)
	for sampleY := range background.Rect.Dy() {
		for sampleX := range background.Rect.Dx() {
			// At the edge of a bubble, every level between the two backgrounds is background too.
			darkest, lightest := 255, 0
			visitPixels(background, image.Rect(sampleX-1, sampleY-1, sampleX+3, sampleY+3), func(offset int) {
				darkest, lightest = min(darkest, int(background.Pix[offset])), max(lightest, int(background.Pix[offset]))
			})
			block := image.Rect(sampleX*backgroundStep, sampleY*backgroundStep, (sampleX+1)*backgroundStep, (sampleY+1)*backgroundStep)
			visitPixels(gray, block, func(offset int) {
				level := int(gray.Pix[offset])
				darkContrast := 255 * (darkest - level - noiseLevel) / max(darkest, 96)
				lightContrast := 255 * (level - lightest - noiseLevel) / max(255-lightest, 96)
				result.Pix[offset] = uint8(255 - min(255, max(0, darkContrast, lightContrast)*5/4))
			})
		}
	}
	return result
}

// estimateBackground returns the local median of gray, with one pixel for every backgroundStep.
func estimateBackground(gray *image.Gray) *image.Gray {
	width, height := (gray.Rect.Dx()-1)/backgroundStep+1, (gray.Rect.Dy()-1)/backgroundStep+1
	samples, background := image.NewGray(image.Rect(0, 0, width, height)), image.NewGray(image.Rect(0, 0, width, height))
	for index := range samples.Pix {
		samples.Pix[index] = gray.GrayAt(index%width*backgroundStep, index/width*backgroundStep).Y
	}
	for y := range height {
		var histogram [256]int
		sampleCount := 0
		countColumn := func(x, increment int) {
			visitPixels(samples, image.Rect(x, y-backgroundRadius, x+1, y+backgroundRadius+1), func(offset int) {
				histogram[samples.Pix[offset]] += increment
				sampleCount += increment
			})
		}
		for x := -backgroundRadius; x < width; x++ {
			countColumn(x+backgroundRadius, 1)
			countColumn(x-backgroundRadius-1, -1)
			median := 255
			for count := histogram[median]; 2*count < sampleCount; count += histogram[median] {
				median--
			}
			background.SetGray(x, y, color.Gray{Y: uint8(median)})
		}
	}
	return background
}

func visitPixels(gray *image.Gray, area image.Rectangle, visit func(offset int)) {
	area = area.Intersect(gray.Rect)
	for y := area.Min.Y; y < area.Max.Y; y++ {
		for x := area.Min.X; x < area.Max.X; x++ {
			visit(y*gray.Stride + x)
		}
	}
}

// correctSkew rotates gray so that its lines are level, which keeps a label on the same line as a distant value.
func correctSkew(gray *image.Gray) *image.Gray {
	const sampleStep = 7
	var inkPoints []image.Point
	for offset := 0; offset < len(gray.Pix); offset += sampleStep {
		if gray.Pix[offset] < 128 {
			inkPoints = append(inkPoints, image.Pt(offset%gray.Stride, offset/gray.Stride))
		}
	}
	bestDegrees, bestScore := 0.0, scoreAlignment(inkPoints, gray.Rect.Size(), 0)
	for degrees := -maxSkewDegrees; degrees <= maxSkewDegrees; degrees += skewStepDegrees {
		if score := scoreAlignment(inkPoints, gray.Rect.Size(), degrees); score > bestScore {
			bestDegrees, bestScore = degrees, score
		}
	}
	if math.Abs(bestDegrees) <= 2*skewStepDegrees {
		return gray
	}
	return toGray(imaging.Rotate(gray, bestDegrees, color.White))
}

// scoreAlignment is highest at the slope at which inkPoints fall into the fewest rows.
func scoreAlignment(inkPoints []image.Point, size image.Point, degrees float64) int {
	slope := math.Tan(degrees * math.Pi / 180)
	rowCounts := make([]int, size.Y+2*size.X)
	for _, point := range inkPoints {
		rowCounts[size.X+point.Y-int(float64(point.X)*slope)]++
	}
	score := 0
	for _, count := range rowCounts {
		score += count * count
	}
	return score
}

// eraseRules returns gray without the borders of its tables, which make Tesseract misread the rows that they enclose.
func eraseRules(gray *image.Gray) *image.Gray {
	result := &image.Gray{Pix: slices.Clone(gray.Pix), Stride: gray.Stride, Rect: gray.Rect}
	for y := ruleMargin; y < gray.Rect.Dy()-ruleMargin; y++ {
		eraseLongRuns(gray, result, y*gray.Stride, gray.Rect.Dx(), 1, gray.Stride)
	}
	for x := ruleMargin; x < gray.Rect.Dx()-ruleMargin; x++ {
		eraseLongRuns(gray, result, x, gray.Rect.Dy(), gray.Stride, 1)
	}
	return result
}

// eraseLongRuns scans one row or column of source, and whitens in result each run of ink that is longer than any glyph.
// step is the offset to the next pixel of the scan, and crossStep the offset to the adjacent row or column.
func eraseLongRuns(source, result *image.Gray, startOffset, pixelCount, step, crossStep int) {
	const maxInkLevel = 215
	runLength := 0
	for index := 0; index <= pixelCount; index++ {
		offset := startOffset + index*step
		if index < pixelCount && min(source.Pix[offset], source.Pix[offset+crossStep]) <= maxInkLevel {
			runLength++
			continue
		}
		for distance := 1; runLength >= minRuleLength && distance <= runLength; distance++ {
			for shift := -ruleMargin; shift <= ruleMargin; shift++ {
				result.Pix[offset-distance*step+shift*crossStep] = 255
			}
		}
		runLength = 0
	}
}
