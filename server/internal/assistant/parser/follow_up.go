package parser

import (
	"slices"

	"inkroute.app/server/internal/assistant/query"
)

// currentStateTopics take no period from an earlier question or clause.
var currentStateTopics = []query.Topic{query.Owed, query.Overdue, query.Uninvoiced, query.DaysToPay}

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
	if previous != nil && s.asksForPartOf(*previous, topic) {
		s.unsupportedWords = append(s.unsupportedWords, "that")
	}
	result := s.buildQuery(topic)
	if previous != nil && s.isFollowUp() {
		s.inheritAcrossTopics(&result, *previous)
	}
	return result
}

// inheritAcrossTopics completes a follow-up that names its own topic, such as "and miles?".
func (s *sentence) inheritAcrossTopics(result *query.Query, previous query.Query) {
	inheritScope(result, previous)
	namesOnlyTopic := s.startsWith("and") && !s.has(howMany, howMuch, average) && result.Operation == query.Total
	if result.AverageUnit == "" && namesOnlyTopic && result.Topic.IsActivity() {
		result.AverageUnit = previous.AverageUnit
	}
	if result.Period.IsZero() && result.Topic == query.Uninvoiced && partPattern.MatchString(s.joinWords()) {
		result.Period = previous.Period
	}
}

// asksForPartOf matches "how much of that was paid?" after a question about the work of a period.
// Payments and invoices have their own dates, so no query selects that part.
func (s *sentence) asksForPartOf(previous query.Query, topic query.Topic) bool {
	isAboutWork := (previous.Topic == query.Income || previous.Topic == query.Signings) && !previous.Period.IsZero()
	return isAboutWork && partPattern.MatchString(s.joinWords()) && (topic == query.Payments || slices.Contains(balanceTopics, topic))
}

// continuesTopic reports whether the sentence only changes the scope or the form of a question about previousTopic.
func (s *sentence) continuesTopic(topic, previousTopic query.Topic) bool {
	for attribute := range s.filters {
		if !previousTopic.Supports(attribute) {
			return false
		}
	}
	hasScope := s.periodCount > 0 || len(s.filters)+len(s.exclusions) > 0 || !s.amount.IsZero() || s.averageUnit != ""
	if !hasScope {
		return (topic == "" || s.namesOnlyRecordsOf(previousTopic)) && (len(s.concepts) > 0 || s.asksForAllTime()) && !s.has(next, future)
	}
	isOnlyScope := s.hasOnly(followUp, each)
	if s.isFollowUp() {
		return topic == "" || isOnlyScope
	}
	return isOnlyScope && !s.filters.IdentifiesRecord() && !s.hasWord("i", "anything", "any", "what")
}

// namesOnlyRecordsOf matches "how many invoices is that?" after a question about the invoices of topic.
func (s *sentence) namesOnlyRecordsOf(topic query.Topic) bool {
	neutralConcepts := []concept{followUp, pronoun, howMany, howMuch, which, first, last, highest, lowest}
	switch topic {
	case query.Owed, query.Overdue, query.Due, query.DaysToPay:
		neutralConcepts = append(neutralConcepts, invoice)
		if s.hasWord("it", "that", "those") && topic != query.DaysToPay {
			neutralConcepts = append(neutralConcepts, who, owed)
		}
	case query.Uninvoiced, query.Schedule:
		neutralConcepts = append(neutralConcepts, signing, appointment)
	}
	return s.isFollowUp() && s.hasOnly(neutralConcepts...)
}

func (s *sentence) asksForAllTime() bool {
	return s.hasWord("overall", "ever", "altogether", "lifetime") || (s.hasWord("all") && s.hasWord("time"))
}

func (s *sentence) continueQuery(previous query.Query) query.Query {
	switch {
	case previous.Topic == query.Schedule && s.futurePeriod.EndsBefore(s.today):
		previous.Topic = query.Signings
	case previous.Topic == query.Signings && s.pastPeriod.From.After(s.today):
		previous.Topic = query.Schedule
	case previous.Topic == query.Miles && (s.has(money) || s.hasWord("worth")):
		previous.Topic = query.Deduction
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
	if !changesForm && result.AverageUnit == "" && !s.isComparison {
		result.AverageUnit = previous.AverageUnit
	}
	if s.asksForAllTime() {
		previous.Period, previous.ComparedPeriod = result.Period, result.ComparedPeriod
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
		result.Period, result.ComparedPeriod = previous.Period, previous.ComparedPeriod
	}
	for attribute, values := range previous.Filters {
		if canInherit(*result, attribute) {
			result.Filters[attribute] = values
		}
	}
	for attribute, values := range previous.Exclusions {
		if canInherit(*result, attribute) {
			result.Exclusions[attribute] = values
		}
	}
}

func canInherit(result query.Query, attribute query.Attribute) bool {
	return result.Topic.Supports(attribute) && !result.Filters.Has(attribute) && !result.Exclusions.Has(attribute)
}
