// Package document turns a text file, an email, an invitation, a PDF or an image into plain text that keeps its columns apart.
package document

import (
	"bufio"
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/exec"
	"runtime"
	"time"

	"github.com/gabriel-vasile/mimetype"
	"golang.org/x/net/html/charset"
	"golang.org/x/sync/semaphore"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
)

const (
	// readTimeout covers the wait for a free slot too. The app gives up after 30 seconds.
	readTimeout      = 25 * time.Second
	sniffByteCount   = 32 << 10
	maxTextFileBytes = 1 << 20
)

// Reader reads documents with Poppler and Tesseract, which must be on PATH.
type Reader struct {
	// slots limits the number of PDFs and images that are processed at one time.
	slots *semaphore.Weighted
}

// NewReader returns a Reader that uses at most half of the processors.
func NewReader() *Reader {
	return &Reader{slots: semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/2)))}
}

// ReadText detects the type of content from its bytes, and returns its text. A form feed precedes each attachment.
func (r *Reader) ReadText(ctx context.Context, content io.Reader) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, readTimeout)
	defer cancel()
	text, err := r.readContent(ctx, content, 0)
	if err != nil && errors.Is(ctx.Err(), context.DeadlineExceeded) {
		return "", apperror.New(api.ErrorCodeUnavailable, "reading the file exceeded the timeout of %s", readTimeout)
	}
	return text, err
}

// readContent reads content that is attached depth emails deep.
func (r *Reader) readContent(ctx context.Context, content io.Reader, depth int) (string, error) {
	buffered := bufio.NewReaderSize(content, sniffByteCount)
	head, err := buffered.Peek(sniffByteCount)
	if err != nil && !errors.Is(err, io.EOF) {
		return "", fmt.Errorf("receive file: %w", err)
	}
	switch detectedType := mimetype.Detect(head); {
	case len(bytes.TrimSpace(head)) == 0:
		return "", apperror.New(api.ErrorCodeFileEmpty, "the file is empty")
	case isEmail(head):
		return r.readEmail(ctx, buffered, depth)
	case detectedType.Is("application/pdf"):
		return r.readPDF(ctx, buffered)
	case mimetype.EqualsAny(detectedType.String(), "image/jpeg", "image/png"):
		return r.readImage(ctx, buffered)
	case detectedType.Is("text/calendar"):
		return readCalendar(buffered)
	case isText(detectedType):
		return readTextFile(buffered, detectedType)
	default:
		return "", apperror.New(api.ErrorCodeFileUnsupported, "the content is %s, expected a PDF, JPEG, PNG, email or text", detectedType)
	}
}

func isText(detectedType *mimetype.MIME) bool {
	return detectedType != nil && (detectedType.Is("text/plain") || isText(detectedType.Parent()))
}

func readTextFile(content io.Reader, detectedType *mimetype.MIME) (string, error) {
	decoded, err := charset.NewReader(io.LimitReader(content, maxTextFileBytes), detectedType.String())
	if err != nil {
		return "", fmt.Errorf("decode %s: %w", detectedType, err)
	}
	text, err := io.ReadAll(decoded)
	if err != nil {
		return "", fmt.Errorf("receive text file: %w", err)
	}
	if detectedType.Is("text/html") {
		return convertHTML(string(text))
	}
	return string(text), nil
}

// runCommand returns the standard output of a program. Its standard error is in the *exec.ExitError of a failure.
func runCommand(ctx context.Context, input io.Reader, name string, arguments ...string) ([]byte, error) {
	command := exec.CommandContext(ctx, name, arguments...)
	command.Stdin = input
	// Tesseract's OpenMP threads busy-wait, which makes it many times slower on a loaded host.
	command.Env = append(os.Environ(), "OMP_THREAD_LIMIT=1")
	output, err := command.Output()
	if err != nil {
		return nil, fmt.Errorf("run %s: %w", name, err)
	}
	return output, nil
}
