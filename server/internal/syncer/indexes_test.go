package syncer_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/dev/apitest"
)

func TestSyncedTablesUseMatchingIndexWithoutStatistics(t *testing.T) {
	t.Parallel()
	pool := apitest.OpenDatabase(t)
	rows, _ := pool.Query(t.Context(), "SELECT table_name FROM information_schema.columns WHERE column_name = 'field_updated_at' AND table_name <> 'record_columns'")
	tableNames, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	require.NotEmpty(t, tableNames)

	for _, tableName := range tableNames {
		for indexSuffix, condition := range map[string]string{
			"_pkey":                      fmt.Sprintf("id = '%s'", uuid.New()),
			"_owner_id_sync_version_idx": "sync_version > 1 AND sync_version <= 2",
		} {
			var plan string
			query := fmt.Sprintf("EXPLAIN (FORMAT YAML) SELECT * FROM %s WHERE owner_id = '%s' AND %s", tableName, uuid.New(), condition)
			require.NoError(t, pool.QueryRow(t.Context(), query).Scan(&plan))

			assert.Contains(t, plan, tableName+indexSuffix)
		}
	}
}
