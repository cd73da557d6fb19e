package answer

import (
	"cmp"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"inkroute.app/server/internal/assistant/period"
	"inkroute.app/server/internal/assistant/query"
	"inkroute.app/server/internal/assistant/records"
)

// group is the records that share one value of the GroupBy attribute.
type group struct {
	label   string
	members []records.Record
}

var figureTemplates = map[query.Measure]struct{ short, long string }{
	query.Sum:     {"{sum}", "{sum} ({count})"},
	query.Count:   {"{number}", "{number}"},
	query.Average: {"{average}", "{average} on average ({count})"},
}

// describeGroups names the leading group of a ranking, or else lists the groups after their total.
func (c composer) describeGroups(found []records.Record) Answer {
	groups := c.groupRecords(found)
	found = c.mergeByID(found)
	switch {
	case len(groups) == 0:
		return newAnswer(c.stateFigure(found), found)
	case c.Operation == query.Highest || c.Operation == query.Lowest:
		return c.describeLeaders(selectExtremes(groups, c.Operation, c.measureGroup))
	case c.GroupBy == query.Company && len(groups[0].members) == len(found):
		filters := query.Filters{}
		maps.Copy(filters, c.Filters)
		filters[query.Company], c.Filters = []string{groups[0].label}, filters
		return newAnswer(c.stateFigure(found), found)
	case c.GroupBy.IsCalendarUnit():
		slices.Reverse(groups)
	default:
		slices.SortStableFunc(groups, func(a, b group) int { return cmp.Compare(c.measureGroup(b), c.measureGroup(a)) })
	}
	var lines []string
	for _, item := range groups[:min(len(groups), maxListedCount)] {
		lines = append(lines, capitalize(item.label)+": "+c.fillTemplate(figureTemplates[c.Measure].long, item.members))
	}
	groupCount := formatCount(len(groups), getLabel(string(c.GroupBy)))
	return newAnswer(fmt.Sprintf("%s That covers %s:\n%s", c.stateFigure(found), groupCount, formatList(lines, len(groups))), found)
}

func (c composer) describeLeaders(leaders []group) Answer {
	var names []string
	var memberLists [][]records.Record
	for _, leader := range leaders {
		names, memberLists = append(names, leader.label), append(memberLists, leader.members)
	}
	verb, template := "has", figureTemplates[c.Measure].long
	if len(leaders) > 1 {
		verb, template = "tie for", figureTemplates[c.Measure].short+" each"
	}
	figure := c.fillTemplate(template, leaders[0].members)
	text := fmt.Sprintf("%s %s the %s%s: %s.", capitalize(JoinNames(names, "and")), verb, c.describeRanking(), c.describeScope(), figure)
	// A record can be in several of the tied groups, as an order is under each of its signers.
	return newAnswer(text, removeRepeatedIDs(slices.Concat(memberLists...)))
}

func removeRepeatedIDs(found []records.Record) []records.Record {
	isSeen := make(map[uuid.UUID]bool, len(found))
	return slices.DeleteFunc(found, func(record records.Record) bool {
		isRepeat := isSeen[record.ID]
		isSeen[record.ID] = true
		return isRepeat
	})
}

// describeRanking returns what the leader has, such as "highest income" or "most signings".
func (c composer) describeRanking() string {
	extent, quantity := "highest", "most"
	if c.Operation == query.Lowest {
		extent, quantity = "lowest", "fewest"
	}
	switch {
	case c.Topic == query.DaysToPay:
		return c.getOperationAdjective() + " payments"
	case c.Measure == query.Count:
		return quantity + " " + c.getNoun(2)
	case c.Measure == query.Average:
		return extent + " amount per " + c.wording.noun
	default:
		return extent + " " + cmp.Or(c.wording.figureName, "total")
	}
}

// groupRecords returns the groups in the order of their earliest record. A record without a value is in none.
func (c composer) groupRecords(found []records.Record) []group {
	var values []string
	indexesByValue := map[string][]int{}
	var recordValues []string
	for index, record := range found {
		// The name of a period is slow to format, and the records of one date are adjacent.
		if index == 0 || !c.GroupBy.IsCalendarUnit() || period.CountDays(found[index-1].Time, record.Time) != 0 {
			recordValues = record.GetValues(c.GroupBy)
		}
		for _, value := range recordValues {
			indexes, exists := indexesByValue[value]
			if !exists && value != "" {
				values = append(values, value)
			}
			indexesByValue[value] = append(indexes, index)
		}
	}
	groups := make([]group, len(values))
	for groupIndex, value := range values {
		members := make([]records.Record, 0, len(indexesByValue[value]))
		for _, index := range indexesByValue[value] {
			members = append(members, found[index])
		}
		groups[groupIndex] = group{label: getLabel(value), members: c.mergeByID(members)}
	}
	return groups
}

func (c composer) measureGroup(item group) float64 {
	switch c.Measure {
	case query.Count:
		return float64(len(item.members))
	case query.Average:
		return float64(sumAmounts(item.members)) / float64(len(item.members))
	default:
		return float64(sumAmounts(item.members))
	}
}

func sumAmounts(found []records.Record) (sum int64) {
	for _, record := range found {
		sum += record.Amount
	}
	return sum
}
