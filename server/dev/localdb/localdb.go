// Package localdb creates databases on the PostgreSQL server used for development and tests.
package localdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const defaultURL = "postgres://localhost:5432/inkroute_dev"

// TemporaryPathPrefix starts the URL path of every database that is meant to be dropped.
const TemporaryPathPrefix = "/inkroute_test_"

// GetURL returns DATABASE_URL, or the development database on the local server, as the current user.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// CreateIfMissing creates the database that databaseURL names.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	err := executeForDatabase(ctx, databaseURL, "CREATE DATABASE %s")
	var databaseError *pgconn.PgError
	if errors.As(err, &databaseError) && databaseError.Code == pgerrcode.DuplicateDatabase {
		return nil
	}
	return err
}

// CreateTemporary creates an empty database with a random name on the server of GetURL. Drop removes it.
func CreateTemporary(ctx context.Context) (databaseURL string, err error) {
	parsedURL, err := url.Parse(GetURL())
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	parsedURL.Path = TemporaryPathPrefix + strings.ToLower(rand.Text())
	return parsedURL.String(), CreateIfMissing(ctx, parsedURL.String())
}

// Drop removes the database that databaseURL names.
func Drop(ctx context.Context, databaseURL string) error {
	return executeForDatabase(ctx, databaseURL, "DROP DATABASE %s WITH (FORCE)")
}

// executeForDatabase runs statementFormat, with the database name filled in, on the maintenance database.
func executeForDatabase(ctx context.Context, databaseURL, statementFormat string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{config.Database}.Sanitize())
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL (start it, or set DATABASE_URL): %w", err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, statement); err != nil {
		return fmt.Errorf("run %s: %w", statement, err)
	}
	return nil
}
