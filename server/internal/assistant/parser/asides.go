package parser

import (
	"slices"
	"strings"

	"inkroute.app/server/internal/assistant/query"
)

// topicConcepts each name what a question is about, so that it needs no aside to supply that.
var topicConcepts = []concept{
	owed, overdue, due, invoice, billed, uninvoiced, earn, profit, receive, paid, pay, payer, payment, spend, deduction,
	signing, appointment, schedule, company, dueBack, miles, journal, identification,
}

// splitAside separates a question from the clauses that only explain why the user asks, as in "my CPA is bugging me,
// what did I spend?". Both results are nil when there is no such clause.
func splitAside(text string, whole *sentence, context Context) (question, aside *sentence) {
	context.Names, context.FileNumbers = whole.names, whole.filters[query.FileNumber]
	clauseTexts := rejoinPeriods(splitClauses(text), context)
	if len(clauseTexts) == 1 {
		return nil, nil
	}
	clauses := make([]*sentence, len(clauseTexts))
	for index, clauseText := range clauseTexts {
		clauses[index] = scanSentence(clauseText, context)
	}
	mainIndex := findMainClause(clauses)
	separate := func(isAside func(*sentence) bool) (question, aside *sentence) {
		textsByIsAside := map[bool][]string{}
		for index, clause := range clauses {
			key := index != mainIndex && isAside(clause)
			textsByIsAside[key] = append(textsByIsAside[key], clauseTexts[index])
		}
		return scanSentence(strings.Join(textsByIsAside[false], ", "), context), scanSentence(strings.Join(textsByIsAside[true], ", "), context)
	}
	// No condition can narrow a look-up of one record.
	isLookUp := clauses[mainIndex].filters.IdentifiesRecord() && !whole.has(advice, permission)
	question, aside = separate(func(clause *sentence) bool {
		return clause.isStatement() || (isLookUp && len(clause.unknownWords) > 0 && !clause.hasUnknownName())
	})
	if !question.standsWithout(aside) {
		question, aside = separate(func(clause *sentence) bool { return clause.isStatement() && !clause.has(topicConcepts...) })
	}
	asksForNothing := question.hasOnly(pronoun, samePeriod) && len(question.filters)+question.periodCount == 0 && !question.hasWord("anything", "have")
	if len(aside.tokens) == 0 || asksForNothing {
		return nil, nil
	}
	question.isApproximate = true
	return question, aside
}

// standsWithout is false for "I have some late invoices, how many are there?", whose topic is in the aside.
func (s *sentence) standsWithout(aside *sentence) bool {
	asideHasTopic := aside.has(topicConcepts...) || (s.has(average) && aside.has(dayUnit, howLong, slow, fast, longest))
	if !asideHasTopic || s.filters.IdentifiesRecord() || aside.filters.IdentifiesRecord() {
		return true
	}
	namesTopic := s.has(topicConcepts...) || s.has(done, howLong, next) || s.hasSequence(average, fee) || s.hasSequence(howMany, dayUnit) ||
		s.filters.Has(query.ActType, query.Category, query.OrderStatus)
	// Without a verb, "how many invoices" can be the end of "I am owed on how many invoices".
	hasVerb := s.hasWord(auxiliaryVerbs...) || !s.startsWith("how") || s.has(owed, overdue, need, remaining, earn, receive, spend, miles)
	refersToRecords := s.has(pronoun) && len(aside.names) == 0
	return namesTopic && hasVerb && !refersToRecords
}

// takeScopeFrom copies the names and the period of aside that the question refers to.
// isClear is false when the aside holds a condition that may or may not apply.
func (s *sentence) takeScopeFrom(aside *sentence) (isClear bool) {
	topic := s.findTopic()
	if s.filters.IdentifiesRecord() {
		return true
	}
	return s.takeFiltersFrom(aside, topic) && s.takePeriodFrom(aside, topic) && !s.mayReferToUnknownName(aside)
}

func (s *sentence) takeFiltersFrom(aside *sentence, topic query.Topic) (isClear bool) {
	for attribute, values := range aside.filters {
		isAboutAll := s.asksForAllTime() || (attribute == query.Company && s.has(who, company)) || s.findNamedGroup(topic) == attribute
		switch {
		case s.filters.Has(attribute), attribute == query.DayPart, attribute == query.ClockTime, topic != "" && !topic.Supports(attribute):
		case attribute == query.CompanyKind && !s.refersBack():
		case s.refersBack(), !s.isPersonal() && !isAboutAll && (slices.Contains(nameAttributes, attribute) || aside.filters.IdentifiesRecord()):
			s.filters[attribute], s.ambiguousNames = values, append(s.ambiguousNames, aside.ambiguousNames...)
		case !isAboutAll && (len(s.filters) == 0 || attribute == query.Company):
			return false
		}
	}
	return true
}

func (s *sentence) takePeriodFrom(aside *sentence, topic query.Topic) (isClear bool) {
	isAsideAboutPast := aside.futurePeriod.EndsBefore(s.today) || aside.isPastTense()
	switch {
	case aside.periodCount == 0, s.periodCount > 0, s.has(next), s.asksForAllTime(), s.filters.IdentifiesRecord():
		return true
	case slices.Contains(currentStateTopics, topic):
		return !s.has(samePeriod)
	case s.has(samePeriod), s.hasWord("then"), topic == query.Schedule, topic == "", isAsideAboutPast && s.hasWord("did", "was", "were"):
		s.setPeriod(aside.pastPeriod, aside.futurePeriod)
		return aside.periodCount == 1
	default:
		// Nothing has been earned or driven "tomorrow" or "tonight".
		return aside.pastPeriod.From.After(s.today) || (aside.filters.Has(query.DayPart) && !isAsideAboutPast)
	}
}

// mayReferToUnknownName is true for "Acme keeps dodging me, what do they owe?" and "calling Acme, what's the balance?".
func (s *sentence) mayReferToUnknownName(aside *sentence) bool {
	if len(aside.unknownWords) == 0 || s.filters.Has(query.Company) || s.filters.IdentifiesRecord() || s.has(who, company) {
		return false
	}
	isAnchored := s.isPersonal() || s.periodCount > 0 || s.has(next) || s.hasWord("total") || s.asksForAllTime() || !s.hasWord("the")
	statesPurpose := strings.Contains(aside.joinWords(), " need it for ")
	return (aside.hasUnknownName() && !statesPurpose) || (s.has(pronoun) && len(s.filters) == 0) || !isAnchored
}
