package intakeeval

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"time"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
	"inkroute.app/server/internal/intake/document"
	"inkroute.app/server/internal/intake/parser"
	"inkroute.app/server/internal/intake/ranking"
)

// Case is one labelled document.
type Case struct {
	File string
	// Text is the text of the document. A case that has it needs no file.
	Text          string
	ReferenceTime time.Time
	Timezone      string
	NotaryName    string
	Expected      map[string]FieldValue
	Alternatives  map[string][]FieldValue
}

// LoadCases reads the JSON array at path, and the files beside it that its cases name.
// A file that the reader refuses is reported to output and has no text.
func LoadCases(ctx context.Context, path string, output io.Writer) ([]Case, error) {
	encoded, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read cases: %w", err)
	}
	var cases []Case
	if err := json.Unmarshal(encoded, &cases); err != nil {
		return nil, fmt.Errorf("parse %s: %w", path, err)
	}
	reader := document.NewReader()
	for index := range cases {
		current := &cases[index]
		zone, err := time.LoadLocation(current.Timezone)
		if err != nil {
			return nil, fmt.Errorf("load the time zone of %s: %w", current.File, err)
		}
		current.ReferenceTime = current.ReferenceTime.In(zone)
		if current.Text != "" {
			continue
		}
		current.Text, err = readFileText(ctx, reader, filepath.Join(filepath.Dir(path), current.File))
		var refusal *apperror.Error
		if errors.As(err, &refusal) {
			fmt.Fprintf(output, "%s: refused: %v\n", current.File, refusal)
		} else if err != nil {
			return nil, fmt.Errorf("read %s: %w", current.File, err)
		}
	}
	return cases, nil
}

func readFileText(ctx context.Context, reader *document.Reader, path string) (string, error) {
	file, err := os.Open(path)
	if err != nil {
		return "", err
	}
	defer file.Close()
	return reader.ReadText(ctx, file)
}

// Extract parses the text of c for a notary who has no companies yet.
func (c Case) Extract(ranker ranking.Ranker) api.ExtractedFields {
	return parser.Parse(c.Text, c.ReferenceTime, parser.Owner{Name: c.NotaryName}, ranker)
}
