package records

import (
	"slices"

	"inkroute.app/server/internal/assistant/query"
)

// condition requires a record to have one of values for attribute or, for an exclusion, none of them.
type condition struct {
	attribute   query.Attribute
	values      []string
	isExclusion bool
}

func listConditions(q query.Query) []condition {
	var conditions []condition
	for attribute, values := range q.Filters {
		conditions = append(conditions, condition{attribute: attribute, values: values})
	}
	for attribute, values := range q.Exclusions {
		conditions = append(conditions, condition{attribute: attribute, values: values, isExclusion: true})
	}
	return conditions
}

func (r Record) meetsConditions(conditions []condition) bool {
	for _, item := range conditions {
		hasValue := slices.ContainsFunc(r.GetValues(item.attribute), func(value string) bool { return slices.Contains(item.values, value) })
		if hasValue == item.isExclusion {
			return false
		}
	}
	return true
}
