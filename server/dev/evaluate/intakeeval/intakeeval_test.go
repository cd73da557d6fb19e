package intakeeval_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/dev/evaluate/intakeeval"
)

func TestEvaluateSeparatesWrongBlankAndInventedValues(t *testing.T) {
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "order.txt"), []byte("Refinance signing\nFile: LO-48213\nFee: $150"), 0o600))
	require.NoError(t, os.WriteFile(filepath.Join(directory, "cases.json"), []byte(`[{
		"file": "order.txt", "referenceTime": "2027-01-20T12:00:00Z", "timezone": "UTC",
		"expected": {"fileNumber": "1", "fee": "175.00", "address": "1 Elm St", "signerNames": ["Ada Okafor"], "docType": null},
		"alternatives": {"fileNumber": ["lo 48213"], "address": [null]}}]`), 0o600))
	var output strings.Builder

	accuracy, err := intakeeval.Evaluate(t.Context(), directory, &output)

	require.NoError(t, err)
	assert.InDelta(t, 0.5, accuracy, 0)
	assert.Regexp(t, `total +2 +1 +1 +1\n`, output.String())
}

const testdataDirectory = "../../../internal/intake/testdata/"

// The margin allows for another version of Tesseract.
func TestEveryFileTypeIsExtracted(t *testing.T) {
	for _, name := range []string{"base", "documents", "layouts"} {
		t.Run(name, func(t *testing.T) {
			var output strings.Builder

			accuracy, err := intakeeval.Evaluate(t.Context(), testdataDirectory+name, &output)

			require.NoError(t, err)
			assert.GreaterOrEqual(t, accuracy, 0.97, output.String())
		})
	}
}

func TestHeldOutSetMeetsTheAccuracyTargets(t *testing.T) {
	var output strings.Builder

	accuracy, err := intakeeval.Evaluate(t.Context(), testdataDirectory+"held-out", &output)

	require.NoError(t, err)
	assert.GreaterOrEqual(t, accuracy, 0.90)
	assert.Regexp(t, `wrong or invented: ([01]\.\d|2\.0)%`, output.String())
}
