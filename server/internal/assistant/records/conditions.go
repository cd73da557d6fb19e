package records

import (
	"slices"

	"inkroute.app/server/internal/assistant/query"
)

// condition requires a record to have one of values for attribute.
type condition struct {
	attribute query.Attribute
	values    []string
}

func listConditions(q query.Query) []condition {
	var conditions []condition
	for attribute, values := range q.Filters {
		conditions = append(conditions, condition{attribute: attribute, values: values})
	}
	return conditions
}

func (r Record) meetsConditions(conditions []condition) bool {
	for _, item := range conditions {
		if !slices.ContainsFunc(r.GetValues(item.attribute), func(value string) bool { return slices.Contains(item.values, value) }) {
			return false
		}
	}
	return true
}
