package syncer

import (
	"maps"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
)

// row is a synced row in its API form, with the Unix milliseconds at which each field was last edited.
type row struct {
	values         map[string]any
	fieldUpdatedAt map[string]int64
}

// mergeChange returns stored with change applied, or nil when the change has no effect. stored is nil for a new row.
func mergeChange(schema *openapi3.Schema, stored *row, change api.Change, updatedAt time.Time) (*row, error) {
	if err := checkFieldsWritable(schema, change.Values); err != nil {
		return nil, err
	}
	isCreate := change.Operation == api.ChangeOperationCreate
	switch {
	case stored == nil && isCreate:
		return newRow(schema, change, updatedAt), nil
	case stored == nil:
		return nil, apperror.New(api.ErrorCodeMissingReference, "%s row %s does not exist", change.Type, change.ID)
	case !isCreate:
		return mergeFields(stored, change.Values, updatedAt), nil
	case stored.values["deletedAt"] == nil:
		return nil, nil
	default:
		values := map[string]any{"deletedAt": nil}
		maps.Copy(values, change.Values)
		return mergeFields(stored, values, updatedAt), nil
	}
}

// newRow leaves fieldUpdatedAt empty, so that an edit from another device always beats an initial value.
func newRow(schema *openapi3.Schema, change api.Change, updatedAt time.Time) *row {
	values := make(map[string]any, len(schema.Properties))
	for field, property := range schema.Properties {
		values[field] = property.Value.Default
	}
	maps.Copy(values, change.Values)
	values["id"] = change.ID.String()
	values["createdAt"] = formatInstant(updatedAt)
	values["updatedAt"] = formatInstant(updatedAt)
	return &row{values: values, fieldUpdatedAt: map[string]int64{}}
}

// mergeFields lets the last write win, field by field. A tie goes to the later arrival.
func mergeFields(stored *row, values map[string]any, updatedAt time.Time) *row {
	merged := &row{values: maps.Clone(stored.values), fieldUpdatedAt: maps.Clone(stored.fieldUpdatedAt)}
	for field, value := range values {
		if storedMillis, isEdited := stored.fieldUpdatedAt[field]; !isEdited || updatedAt.UnixMilli() >= storedMillis {
			merged.values[field] = value
			merged.fieldUpdatedAt[field] = updatedAt.UnixMilli()
		}
	}
	// Both strings have instantLayout, whose lexical order is chronological.
	storedUpdatedAt, _ := stored.values["updatedAt"].(string)
	merged.values["updatedAt"] = max(storedUpdatedAt, formatInstant(updatedAt))
	return merged
}

func checkFieldsWritable(schema *openapi3.Schema, values map[string]any) error {
	for field := range values {
		property, exists := schema.Properties[field]
		if !exists || field == "id" || property.Value.Extensions["x-server-assigned"] == true {
			return apperror.NewForField(api.ErrorCodeInvalidRecord, field, "is not a writable field")
		}
	}
	return nil
}

func formatInstant(instant time.Time) string {
	return instant.UTC().Format(instantLayout)
}
