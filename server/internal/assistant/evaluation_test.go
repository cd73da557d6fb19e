package assistant_test

import (
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/dev/evaluate/assistanteval"
)

// The parser was tuned on these sets, so they guard against regressions and do not estimate accuracy.
func TestEvaluationSetsAreAnsweredRight(t *testing.T) {
	t.Parallel()
	paths, err := filepath.Glob("testdata/*/questions.json")
	require.NoError(t, err)
	require.NotEmpty(t, paths)

	for _, path := range paths {
		var report strings.Builder
		accuracy, err := assistanteval.Evaluate(t.Context(), filepath.Dir(path), &report)

		require.NoError(t, err)
		assert.InDelta(t, 1, accuracy, 0, "%s\n%s", path, &report)
	}
}

func TestHeldOutSetsMeetTheAccuracyTargets(t *testing.T) {
	t.Parallel()
	directories, err := filepath.Glob("testdata/held-out/*")
	require.NoError(t, err)
	require.NotEmpty(t, directories)

	for _, directory := range directories {
		var report strings.Builder
		accuracy, err := assistanteval.Evaluate(t.Context(), directory, &report)

		require.NoError(t, err)
		assert.GreaterOrEqual(t, accuracy, 0.90, directory)
		assert.Regexp(t, `wrong figure: [01] of 150`, report.String(), directory)
	}
}
