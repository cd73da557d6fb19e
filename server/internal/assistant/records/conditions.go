package records

import (
	"slices"

	"inkroute.app/server/internal/assistant/query"
)

// condition requires a record to have one of values for attribute or, for an exclusion, none of them.
type condition struct {
	attribute query.Attribute
	// values is sorted. A common first name stands for hundreds of signers.
	values      []string
	isExclusion bool
}

func listConditions(q query.Query) []condition {
	var conditions []condition
	for attribute, values := range q.Filters {
		conditions = append(conditions, condition{attribute: attribute, values: slices.Sorted(slices.Values(values))})
	}
	for attribute, values := range q.Exclusions {
		conditions = append(conditions, condition{attribute: attribute, values: slices.Sorted(slices.Values(values)), isExclusion: true})
	}
	return conditions
}

func (c condition) containsValue(value string) bool {
	_, isFound := slices.BinarySearch(c.values, value)
	return isFound
}

func (r Record) meetsConditions(conditions []condition) bool {
	for _, item := range conditions {
		hasValue := slices.ContainsFunc(r.GetValues(item.attribute), item.containsValue)
		if hasValue == item.isExclusion {
			return false
		}
	}
	return true
}
