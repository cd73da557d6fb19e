// Package jobs runs periodic cleanup on River, which elects one server instance to schedule it.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"
	"inkroute.app/server/internal/postgres/db"
)

const (
	jobTimeout = 30 * time.Minute
	// maxAttemptCount is low because the next period repeats the job anyway.
	maxAttemptCount = 3
	// migrationLockID is an arbitrary advisory lock key, above the 32-bit keys of golang-migrate.
	migrationLockID int64 = 7_300_000_001
)

type expiredRowsArgs struct{}

func (expiredRowsArgs) Kind() string { return "delete_expired_rows" }

type deletedAccountFilesArgs struct{}

func (deletedAccountFilesArgs) Kind() string { return "delete_files_of_deleted_accounts" }

type unreferencedFilesArgs struct{}

func (unreferencedFilesArgs) Kind() string { return "delete_unreferenced_files" }

// Run migrates the tables of River, and then runs the jobs of cleaner until ctx ends.
func Run(ctx context.Context, pool *pgxpool.Pool, cleaner *Cleaner, logger *slog.Logger) error {
	// An error after ctx has ended comes from a shutdown during start-up.
	if err := runClient(ctx, pool, buildConfig(cleaner, logger)); ctx.Err() == nil {
		return err
	}
	return nil
}

func buildConfig(cleaner *Cleaner, logger *slog.Logger) *river.Config {
	config := &river.Config{
		JobTimeout:  jobTimeout,
		Logger:      logger,
		MaxAttempts: maxAttemptCount,
		Queues:      map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: 1}},
		Workers:     river.NewWorkers(),
	}
	addPeriodicJob(config, expiredRowsArgs{}, time.Hour, cleaner.DeleteExpiredRows)
	addPeriodicJob(config, deletedAccountFilesArgs{}, time.Hour, cleaner.DeleteFilesOfDeletedAccounts)
	addPeriodicJob(config, unreferencedFilesArgs{}, 24*time.Hour, cleaner.DeleteUnreferencedFiles)
	return config
}

// addPeriodicJob also runs the job at start, because River restarts each interval when it elects a leader.
func addPeriodicJob[Args river.JobArgs](config *river.Config, args Args, interval time.Duration, runJob func(context.Context) error) {
	river.AddWorker(config.Workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[Args]) error { return runJob(ctx) }))
	config.PeriodicJobs = append(config.PeriodicJobs, river.NewPeriodicJob(
		river.PeriodicInterval(interval),
		func() (river.JobArgs, *river.InsertOpts) { return args, nil },
		&river.PeriodicJobOpts{RunOnStart: true},
	))
}

func runClient(ctx context.Context, pool *pgxpool.Pool, config *river.Config) error {
	if err := applyMigrations(ctx, pool, config.Logger); err != nil {
		return fmt.Errorf("migrate job tables: %w", err)
	}
	client, err := river.NewClient(riverpgxv5.New(pool), config)
	if err != nil {
		return fmt.Errorf("configure job client: %w", err)
	}
	if err := client.Start(ctx); err != nil {
		return fmt.Errorf("start job client: %w", err)
	}
	<-client.Stopped()
	return nil
}

// applyMigrations holds an advisory lock, because the migrator of River fails when two instances run it at once.
// Closing the connection releases the lock.
func applyMigrations(ctx context.Context, pool *pgxpool.Pool, logger *slog.Logger) error {
	connection, err := pgx.ConnectConfig(ctx, pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if err := db.New(connection).AcquireAdvisoryLock(ctx, migrationLockID); err != nil {
		return err
	}
	migrator, err := rivermigrate.New(riverpgxv5.New(pool), &rivermigrate.Config{Logger: logger})
	if err != nil {
		return err
	}
	_, err = migrator.Migrate(ctx, rivermigrate.DirectionUp, nil)
	return err
}
