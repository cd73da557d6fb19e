package syncer

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
	"inkroute.app/server/internal/postgres/db"
)

// PageRowCount is the size of a page, which then extends to the end of its last sync version.
const PageRowCount = 2000

// Page is the rows written after a cursor.
type Page struct {
	Records RecordSet
	Cursor  string
	HasMore bool
}

// Pull returns the next page after cursor, read from one snapshot.
func (s *Syncer) Pull(ctx context.Context, ownerID uuid.UUID, cursor string) (Page, error) {
	var page Page
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err := pgx.BeginTxFunc(ctx, s.pool, options, func(tx pgx.Tx) (err error) {
		page, err = s.readPage(ctx, tx, ownerID, cursor)
		return err
	})
	if err != nil {
		return Page{}, fmt.Errorf("pull after cursor %q: %w", cursor, err)
	}
	return page, nil
}

func (s *Syncer) readPage(ctx context.Context, tx pgx.Tx, ownerID uuid.UUID, cursor string) (Page, error) {
	latestVersion, err := db.New(tx).GetSyncVersion(ctx, ownerID)
	if err != nil {
		return Page{}, describeAccountError(ownerID, err)
	}
	startVersion, err := parseCursor(cursor, latestVersion)
	if err != nil {
		return Page{}, err
	}
	records := s.newEmptyRecordSet()
	if startVersion == latestVersion {
		return Page{Records: records, Cursor: cursor}, nil
	}

	var rowCount, endVersion int64
	if err := tx.QueryRow(ctx, s.pageIndexSQL, ownerID, startVersion).Scan(&rowCount, &endVersion); err != nil {
		return Page{}, err
	}
	if rowCount < PageRowCount {
		endVersion = latestVersion
	}
	batch := &pgx.Batch{}
	for recordType, table := range s.tables {
		records.queueRead(batch, recordType, table.byVersionSQL, ownerID, startVersion, endVersion)
	}
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return Page{}, err
	}
	return Page{Records: records, Cursor: strconv.FormatInt(endVersion, 10), HasMore: endVersion < latestVersion}, nil
}

// buildPageIndexSQL returns a query for the row count and the highest sync version of the next PageRowCount rows.
func buildPageIndexSQL(tables map[api.RecordType]*table) string {
	var selects []string
	for _, table := range tables {
		selects = append(selects, fmt.Sprintf(
			"(SELECT sync_version FROM %s WHERE owner_id = $1 AND sync_version > $2 ORDER BY sync_version LIMIT %d)", table.name, PageRowCount))
	}
	return fmt.Sprintf("SELECT count(*), coalesce(max(sync_version), 0) FROM (%s ORDER BY sync_version LIMIT %d) AS page",
		strings.Join(selects, " UNION ALL "), PageRowCount)
}

// parseCursor refuses a cursor past latestVersion, which means that the database lost writes the device has seen.
func parseCursor(cursor string, latestVersion int64) (int64, error) {
	if cursor == "" {
		return 0, nil
	}
	version, err := strconv.ParseInt(cursor, 10, 64)
	if err != nil || version < 0 {
		return 0, apperror.NewForField(api.ErrorCodeInvalidRequest, "since", "is not a cursor from this server")
	}
	if version > latestVersion {
		return 0, apperror.New(api.ErrorCodeCursorAhead, "cursor %d is ahead of sync version %d", version, latestVersion)
	}
	return version, nil
}
