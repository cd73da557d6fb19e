// Package postgres connects to the database and migrates it.
package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"

	"inkroute.app/server/migrations"
)

// Open connects to databaseURL and applies the pending migrations.
func Open(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	// Every query reads the rows of one owner, so JIT compilation costs more than it saves.
	config.ConnConfig.RuntimeParams["jit"] = "off"
	// Without a codec, pgx converts each uuid.UUID through its text form.
	config.AfterConnect = func(_ context.Context, connection *pgx.Conn) error {
		pgxuuid.Register(connection.TypeMap())
		return nil
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := applyMigrations(pool); err != nil {
		pool.Close()
		return nil, fmt.Errorf("migrate database %s: %w", config.ConnConfig.Database, err)
	}
	return pool, nil
}

func applyMigrations(pool *pgxpool.Pool) error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(pool), &migratepgx.Config{})
	if err != nil {
		return err
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return err
	}
	defer migrator.Close()
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}
