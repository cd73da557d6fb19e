package document

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image/jpeg"
	"io"
	"os"
	"os/exec"
	"strconv"
	"strings"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
)

const (
	// A confirmation is at the front of a loan package, and the pages after it only add other names and amounts.
	maxPageCount        = 4
	maxScannedPageCount = 3
	// minTextLayerWordCount is more than the fax header or the stamp on a scanned page.
	minTextLayerWordCount = 25
	// renderedPageSide gives 200 dots per inch on US Letter, and bounds the bitmap of a page of any size.
	renderedPageSide = 2200
)

// readPDF returns the text of the first pages, and recognizes those that have no text layer.
func (r *Reader) readPDF(ctx context.Context, content io.Reader) (string, error) {
	// Poppler needs to seek, and from a file it reads only the pages that it is asked for.
	file, err := os.CreateTemp("", "inkroute-intake-*.pdf")
	if err != nil {
		return "", fmt.Errorf("create temporary file for PDF: %w", err)
	}
	defer os.Remove(file.Name())
	defer file.Close()
	if _, err := io.Copy(file, content); err != nil {
		return "", fmt.Errorf("receive PDF: %w", err)
	}
	if err := r.slots.Acquire(ctx, 1); err != nil {
		return "", fmt.Errorf("wait to read PDF: %w", err)
	}
	defer r.slots.Release(1)

	output, err := runCommand(ctx, nil, "pdftotext", "-layout", "-nodiag", "-enc", "UTF-8", "-l", strconv.Itoa(maxPageCount), file.Name(), "-")
	if err != nil {
		return "", describePopplerError(err)
	}
	pages := strings.Split(strings.TrimSuffix(string(output), "\f"), "\f")
	for index, page := range pages[:min(len(pages), maxScannedPageCount)] {
		wordCount := len(strings.Fields(page))
		if wordCount >= minTextLayerWordCount {
			continue
		}
		recognizedText, err := recognizePage(ctx, file.Name(), index+1)
		if err != nil {
			return "", err
		}
		if len(strings.Fields(recognizedText)) > 2*wordCount {
			pages[index] = recognizedText
		}
	}
	return strings.Join(pages, "\n\n"), nil
}

func recognizePage(ctx context.Context, path string, pageNumber int) (string, error) {
	output, err := runCommand(ctx, nil, "pdftoppm",
		"-f", strconv.Itoa(pageNumber), "-singlefile", "-scale-to", strconv.Itoa(renderedPageSide), "-gray", "-jpeg", "-jpegopt", "quality=95", path)
	if err != nil {
		return "", describePopplerError(err)
	}
	page, err := jpeg.Decode(bytes.NewReader(output))
	if err != nil {
		return "", apperror.New(api.ErrorCodeFileCorrupt, "page %d of the PDF cannot be rendered", pageNumber)
	}
	return recognizeText(ctx, page)
}

// describePopplerError blames the file when the program ran and refused it.
func describePopplerError(err error) error {
	var exitError *exec.ExitError
	switch {
	case !errors.As(err, &exitError):
		return err
	case bytes.Contains(exitError.Stderr, []byte("password")):
		return apperror.New(api.ErrorCodeFileEncrypted, "the PDF is protected by a password")
	default:
		return apperror.New(api.ErrorCodeFileCorrupt, "the PDF cannot be parsed")
	}
}
