package jobs_test

import (
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"inkroute.app/server/internal/jobs"
)

func TestInstancesThatStartTogetherCompleteEveryJob(t *testing.T) {
	t.Parallel()
	const instanceCount = 3
	client, cleaner := startServerWithCleaner(t)
	pool := client.Server.Pool
	var instances errgroup.Group
	t.Cleanup(func() { assert.NoError(t, instances.Wait()) })

	for range instanceCount {
		instances.Go(func() error { return jobs.Run(t.Context(), pool, cleaner, slog.New(slog.DiscardHandler)) })
	}

	assert.EventuallyWithT(t, func(collector *assert.CollectT) {
		var completedKinds []string
		query := "SELECT array(SELECT DISTINCT kind FROM river_job WHERE state = 'completed')"
		require.NoError(collector, pool.QueryRow(t.Context(), query).Scan(&completedKinds))
		assert.ElementsMatch(collector, []string{"delete_expired_rows", "delete_files_of_deleted_accounts", "delete_unreferenced_files"}, completedKinds)
	}, time.Minute, 100*time.Millisecond)
}
