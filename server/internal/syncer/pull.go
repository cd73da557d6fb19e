package syncer

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"inkroute.app/server/api"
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
	queries := db.New(tx)
	startVersion, latestVersion, err := resolveCursor(ctx, queries, ownerID, cursor)
	if err != nil {
		return Page{}, err
	}
	records := s.newEmptyRecordSet()
	if startVersion == latestVersion {
		return Page{Records: records, Cursor: cursor}, nil
	}

	var rowCount, endVersion int64
	var recordTypes []api.RecordType
	if err := tx.QueryRow(ctx, s.pageIndexSQL, ownerID, startVersion).Scan(&rowCount, &endVersion, &recordTypes); err != nil {
		return Page{}, err
	}
	if rowCount < PageRowCount {
		endVersion = latestVersion
	}
	batch := &pgx.Batch{}
	for _, recordType := range recordTypes {
		records.queueRead(batch, recordType, s.tables[recordType].byVersionSQL, ownerID, startVersion, endVersion)
	}
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return Page{}, err
	}
	endCursor, _, err := loadCursor(ctx, queries, ownerID, endVersion)
	return Page{Records: records, Cursor: endCursor, HasMore: endVersion < latestVersion}, err
}

// buildPageIndexSQL returns a query for the row count, the highest sync version and the record types of the next page.
func buildPageIndexSQL(tables map[api.RecordType]*table) string {
	const (
		tableFormat = `(SELECT sync_version, '%s' AS record_type FROM %s WHERE owner_id = $1 AND sync_version > $2
			ORDER BY sync_version LIMIT %d)`
		pageFormat = `SELECT count(*), coalesce(max(sync_version), 0), array_agg(DISTINCT record_type)
			FROM (%s ORDER BY sync_version FETCH FIRST %d ROWS WITH TIES) AS page`
	)
	var selects []string
	for recordType, table := range tables {
		selects = append(selects, fmt.Sprintf(tableFormat, recordType, table.name, PageRowCount))
	}
	return fmt.Sprintf(pageFormat, strings.Join(selects, " UNION ALL "), PageRowCount)
}
