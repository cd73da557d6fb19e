package parser

import (
	"maps"
	"regexp"

	"inkroute.app/server/internal/assistant/period"
	"inkroute.app/server/internal/assistant/query"
)

var (
	referencePattern = regexp.MustCompile(` (?:its?|(?:what|is|was|does|did|has|on|for|of|from) that) | that $`)
	partPattern      = regexp.MustCompile(` of (?:that|it|those|them) `)
	// emptySubjectPattern matches an "it" that refers to nothing.
	emptySubjectPattern = regexp.MustCompile(` it (?:take|look|looking|going|all) `)
)

// refersBack reports whether the sentence has a word that stands for something named before.
func (s *sentence) refersBack() bool {
	text := s.joinWords()
	return s.has(pronoun) || (referencePattern.MatchString(text) && !emptySubjectPattern.MatchString(text))
}

// resolveReferences replaces "they", "it" and "the month before" with the company, the record and the period that they refer to.
func (s *sentence) resolveReferences(previous query.Query) {
	switch {
	case previous.NamedCompany != "" && s.hasWord("they", "them", "their") && !s.filters.Has(query.Company) && !s.has(who, company):
		s.filters.Add(query.Company, previous.NamedCompany)
	case len(s.filters) > 0, s.periodCount > 0:
	case s.refersBack(), s.asksOnlyForField() && findDescribedRecord(previous) != nil:
		if s.findTopic() != "" && !s.has(next, sequence) {
			maps.Copy(s.filters, findDescribedRecord(previous))
		}
		s.concepts = append(s.concepts, followUp)
	}
	s.resolvePeriodReference(previous)
}

// asksOnlyForField matches "what's the fee?" and "file number?".
func (s *sentence) asksOnlyForField() bool {
	fields := []concept{fee, fileNumber, status, phone, tracking, identification, dueBack}
	return s.has(fields...) && s.hasOnly(append(fields, howMuch, when, followUp)...) && !s.isPersonal() && !s.hasTyped("fees", "total")
}

// findDescribedRecord returns nil for a total, even one of a single record.
func findDescribedRecord(previous query.Query) query.Filters {
	isSelection := previous.Operation != query.Total && previous.GroupBy == ""
	switch {
	case previous.Filters.Has(query.Signer):
		return query.Filters{query.Signer: previous.Filters[query.Signer]}
	case previous.Filters.Has(query.EntryNumber):
		return query.Filters{query.EntryNumber: previous.Filters[query.EntryNumber]}
	case isSelection, previous.Filters.IdentifiesRecord(), previous.Topic == query.Schedule:
		return previous.NamedRecord
	default:
		return nil
	}
}

func (s *sentence) resolvePeriodReference(previous query.Query) {
	if s.has(comparison) && s.periodCount == 1 && !previous.Period.IsZero() {
		// "How does that compare to last month?" names only the second period.
		s.secondPastPeriod, s.secondFuturePeriod, s.isComparison = s.pastPeriod, s.futurePeriod, true
		s.removeConcepts(comparison)
		s.concepts = append(s.concepts, samePeriod)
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
