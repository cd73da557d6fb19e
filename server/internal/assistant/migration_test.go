package assistant_test

import (
	"context"
	"os"
	"testing"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/dev/evaluate/assistanteval"
	"inkroute.app/server/dev/localdb"
	"inkroute.app/server/internal/postgres"
	"inkroute.app/server/migrations"
)

const versionBeforeJournalSummaries = 4

func TestMigrationSummarizesTheStoredJournal(t *testing.T) {
	t.Parallel()
	pool := openDatabaseAtVersion(t, versionBeforeJournalSummaries)
	recordsJSON, err := os.ReadFile("testdata/reference/records.json")
	require.NoError(t, err)
	account, err := assistanteval.LoadAccount(t.Context(), pool, recordsJSON)
	require.NoError(t, err)
	amendFirstEntryAndCorruptSecond(t, pool)
	expectedVersions := dumpJournalVersions(t, pool)

	migratedPool, err := postgres.Open(t.Context(), pool.Config().ConnString())

	require.NoError(t, err)
	migratedPool.Close()
	assert.Equal(t, expectedVersions, dumpJournalVersions(t, pool))
	for question, expectedCount := range map[string]int{"journal entries": 6, "journal entries for Zelda Quill": 1} {
		answer, err := account.Ask(t.Context(), question)
		require.NoError(t, err)
		assert.Len(t, answer.CitedIds, expectedCount, question)
	}
}

func amendFirstEntryAndCorruptSecond(t *testing.T, pool *pgxpool.Pool) {
	t.Helper()
	_, err := pool.Exec(t.Context(), `
		UPDATE journal_entries SET order_id = NULL WHERE seq = 1;
		INSERT INTO journal_versions (owner_id, id, sync_version, entry_id, version, payload, prev_hash, hash)
		SELECT owner_id, gen_random_uuid(), 2, entry_id, 2, payload::jsonb || '{"signerName":"Zelda Quill"}', hash, ''
		FROM journal_versions WHERE entry_id = (SELECT id FROM journal_entries WHERE seq = 1);
		UPDATE journal_versions SET payload = 'not json' WHERE entry_id = (SELECT id FROM journal_entries WHERE seq = 2)`)
	require.NoError(t, err)
}

func dumpJournalVersions(t *testing.T, pool *pgxpool.Pool) (dump string) {
	t.Helper()
	require.NoError(t, pool.QueryRow(t.Context(), "SELECT string_agg(stored::text, '' ORDER BY id) FROM journal_versions AS stored").Scan(&dump))
	return dump
}

func openDatabaseAtVersion(t *testing.T, version uint) *pgxpool.Pool {
	t.Helper()
	databaseURL, err := localdb.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, localdb.Drop(context.Background(), databaseURL)) })
	pool, err := pgxpool.New(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	source, err := iofs.New(migrations.Files, ".")
	require.NoError(t, err)
	driver, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(pool), &migratepgx.Config{})
	require.NoError(t, err)
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	require.NoError(t, err)
	defer migrator.Close()
	require.NoError(t, migrator.Migrate(version))
	return pool
}
