package parser

import (
	"slices"

	"inkroute.app/server/internal/assistant/period"
	"inkroute.app/server/internal/assistant/query"
)

// currentStateTopics take no period from an earlier question or clause.
var currentStateTopics = []query.Topic{query.Owed, query.Overdue, query.Uninvoiced, query.DaysToPay}

// resolveReferences replaces "they" and "the month before" with the company and the period that they refer to.
func (s *sentence) resolveReferences(previous query.Query) {
	if previous.NamedCompany != "" && s.hasWord("they", "them", "their") && !s.filters.Has(query.Company) && !s.has(who, company) {
		s.filters.Add(query.Company, previous.NamedCompany)
	}
	unit := previous.Period.GetUnit()
	var referenced period.Period
	switch {
	case s.has(samePeriod):
		referenced = previous.Period
	case s.has(earlierPeriod) && s.hasWord(string(unit)):
		referenced = period.GetEnclosing(unit, previous.Period.From.AddDate(0, 0, -1))
	case s.has(laterPeriod) && s.hasWord(string(unit)):
		referenced = period.GetEnclosing(unit, previous.Period.To.AddDate(0, 0, 1))
	}
	if !referenced.IsZero() {
		s.setPeriod(referenced, referenced)
		s.concepts = append(s.concepts, followUp)
	}
}

// setPeriod replaces a reference such as "that month" with the two readings of its period.
func (s *sentence) setPeriod(pastPeriod, futurePeriod period.Period) {
	s.pastPeriod, s.futurePeriod = pastPeriod, futurePeriod
	s.periodCount++
	s.removeConcepts(earlierPeriod, laterPeriod, samePeriod)
}

func (s *sentence) isFollowUp() bool {
	return s.has(followUp, pronoun) || s.startsWith("and")
}

// resolveQuery builds the query, taking what a follow-up leaves out from previous.
func (s *sentence) resolveQuery(topic query.Topic, previous *query.Query) query.Query {
	if previous != nil && s.continuesTopic(topic, previous.Topic) {
		return s.continueQuery(*previous)
	}
	if topic == "" {
		topic = s.inferTopic()
	}
	result := s.buildQuery(topic)
	if previous != nil && s.isFollowUp() {
		inheritScope(&result, *previous)
	}
	return result
}

// continuesTopic reports whether the sentence only changes the scope or the form of a question about previousTopic.
func (s *sentence) continuesTopic(topic, previousTopic query.Topic) bool {
	for attribute := range s.filters {
		if !previousTopic.Supports(attribute) {
			return false
		}
	}
	hasScope := s.periodCount > 0 || len(s.filters) > 0 || !s.amount.IsZero()
	if !hasScope {
		return topic == "" && (len(s.concepts) > 0 || s.asksForAllTime()) && !s.has(next, future)
	}
	isOnlyScope := !slices.ContainsFunc(s.concepts, func(item concept) bool { return item != followUp && item != each })
	if s.isFollowUp() {
		return topic == "" || isOnlyScope
	}
	return isOnlyScope && !s.filters.IdentifiesRecord() && !s.hasWord("i", "anything", "any", "what")
}

func (s *sentence) asksForAllTime() bool {
	return s.hasWord("overall", "ever", "altogether", "lifetime") || (s.hasWord("all") && s.hasWord("time"))
}

func (s *sentence) continueQuery(previous query.Query) query.Query {
	if previous.Topic == query.Schedule && s.futurePeriod.EndsBefore(s.today) {
		previous.Topic = query.Signings
	} else if previous.Topic == query.Signings && s.pastPeriod.From.After(s.today) {
		previous.Topic = query.Schedule
	}
	result := s.buildQuery(previous.Topic)
	changesForm := result.GroupBy != "" || s.has(howMany, howMuch, which, average, first, last) || s.hasSuperlative()
	if !changesForm {
		result.Operation, result.Measure, result.GroupBy = previous.Operation, previous.Measure, previous.GroupBy
	}
	// "What about Redfern?" after a ranking of companies asks for the figure of that company.
	if result.Filters.Has(result.GroupBy) && !changesForm {
		result.Operation, result.GroupBy = query.Total, ""
	}
	if result.Amount.IsZero() && result.DaysLate.IsZero() {
		result.Amount, result.DaysLate = previous.Amount, previous.DaysLate
	}
	if s.asksForAllTime() {
		previous.Period = result.Period
	}
	inheritScope(&result, previous)
	return result
}

// inheritScope copies the period and the filters of previous that result lacks and can use.
func inheritScope(result *query.Query, previous query.Query) {
	if result.Filters.IdentifiesRecord() {
		return
	}
	isCurrentState := slices.Contains(currentStateTopics, result.Topic)
	sharesPeriod := result.Topic == previous.Topic || (!isCurrentState && result.Topic.IsUpcoming() == previous.Topic.IsUpcoming())
	if result.Period.IsZero() && sharesPeriod && result.Topic.Supports(query.Day) {
		result.Period = previous.Period
	}
	for attribute, values := range previous.Filters {
		if !result.Filters.Has(attribute) && result.Topic.Supports(attribute) {
			result.Filters[attribute] = values
		}
	}
}
