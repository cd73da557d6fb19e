package syncer

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// Instants have the form of JavaScript's toISOString, so that equal instants are equal strings on both sides.
const (
	instantLayout    = "2006-01-02T15:04:05.000Z"
	instantSQLFormat = `to_char(%s AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
)

var uppercasePattern = regexp.MustCompile(`[A-Z]`)

// table holds the generic SQL of one record type. All identifiers come from the contract, none from a request.
type table struct {
	name         string
	schema       *openapi3.Schema
	columnNames  map[string]string
	rowSQL       string
	upsertSQL    string
	byIDsSQL     string
	byVersionSQL string
}

func newTable(recordType string, schema *openapi3.Schema) *table {
	t := &table{name: toSnakeCase(recordType), schema: schema, columnNames: map[string]string{}}
	var selections []string
	assignments := []string{"field_updated_at = excluded.field_updated_at"}
	for _, field := range slices.Sorted(maps.Keys(schema.Properties)) {
		t.columnNames[field] = toSnakeCase(field)
		column := pgx.Identifier{t.columnNames[field]}.Sanitize()
		assignments = append(assignments, fmt.Sprintf("%s = excluded.%[1]s", column))
		if schema.Properties[field].Value.Format == "date-time" {
			column = fmt.Sprintf(instantSQLFormat, column)
		}
		selections = append(selections, column+" AS "+pgx.Identifier{field}.Sanitize())
	}
	source := fmt.Sprintf("FROM %s AS stored, LATERAL (SELECT %s) AS record WHERE stored.owner_id = $1", t.name, strings.Join(selections, ", "))
	const selectArray = "SELECT concat('[', string_agg(%s::text, ','), ']') "

	t.rowSQL = "SELECT row_to_json(record), stored.field_updated_at " + source + " AND stored.id = $2"
	// A subquery for each id keeps id in the index condition. With "id = ANY($2)", the planner can scan all of the owner's rows.
	t.byIDsSQL = fmt.Sprintf(selectArray, "(SELECT row_to_json(record) "+source+" AND stored.id = requested.id)") +
		"FROM (SELECT DISTINCT unnest($2::uuid[]) AS id) AS requested"
	t.byVersionSQL = fmt.Sprintf(selectArray, "row_to_json(record)") + source + " AND stored.sync_version > $2 AND stored.sync_version <= $3"
	t.upsertSQL = fmt.Sprintf("INSERT INTO %s SELECT * FROM jsonb_populate_record(NULL::%[1]s, $1) ON CONFLICT (owner_id, id) DO UPDATE SET %s",
		t.name, strings.Join(assignments, ", "))
	return t
}

// readRow returns nil when the owner has no row with that id.
func (t *table) readRow(ctx context.Context, tx *Transaction, id uuid.UUID) (*row, error) {
	var stored row
	err := tx.tx.QueryRow(ctx, t.rowSQL, tx.OwnerID, id).Scan(&stored.values, &stored.fieldUpdatedAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("read %s row %s: %w", t.name, id, err)
	}
	return &stored, nil
}

func (t *table) writeRow(ctx context.Context, tx *Transaction, merged *row) error {
	columns := map[string]any{"owner_id": tx.OwnerID, "field_updated_at": merged.fieldUpdatedAt}
	for field, value := range merged.values {
		columns[t.columnNames[field]] = value
	}
	if _, err := tx.tx.Exec(ctx, t.upsertSQL, columns); err != nil {
		return fmt.Errorf("write %s row %s: %w", t.name, merged.values["id"], err)
	}
	return nil
}

func toSnakeCase(name string) string {
	return strings.ToLower(uppercasePattern.ReplaceAllString(name, "_$0"))
}
