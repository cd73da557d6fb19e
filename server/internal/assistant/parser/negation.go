package parser

import (
	"slices"

	"inkroute.app/server/internal/assistant/query"
)

var (
	paymentConcepts = []concept{paid, pay, payment, receive}
	billingConcepts = []concept{invoice, billed, sent}
	// transparentConcepts can stand between "not" or "need" and what it applies to.
	transparentConcepts = []concept{negation, need, remaining, pronoun, who, company, money, action}
)

// listTargets returns the concept that each of operators applies to, such as paid in "not yet paid".
// The target of an operator at the end of the sentence is filler.
func (s *sentence) listTargets(operators ...concept) []concept {
	var targets []concept
	for index, item := range s.concepts {
		if slices.Contains(operators, item) {
			following := append(slices.Clone(s.concepts[index+1:]), filler)
			targets = append(targets, following[slices.IndexFunc(following, func(next concept) bool { return !slices.Contains(transparentConcepts, next) })])
		}
	}
	return targets
}

// isPending reports whether the sentence says that one of concepts has not happened, or needs to.
func (s *sentence) isPending(concepts ...concept) bool {
	return slices.ContainsFunc(s.listTargets(negation, need), func(target concept) bool { return slices.Contains(concepts, target) })
}

// usesNegation reports whether the topic of result expresses every negation in the sentence.
func (s *sentence) usesNegation(result query.Query) bool {
	isAboutUnpaid := s.asksForUnpaid() || result.Topic == query.Overdue
	for _, target := range s.listTargets(negation) {
		var isExpressed bool
		switch {
		case result.Topic == query.Documents:
			isExpressed = true
		case slices.Contains(billingConcepts, target):
			isExpressed = result.Topic == query.Uninvoiced || (result.Topic == query.Invoices && s.asksForUnsentInvoices()) ||
				(isAboutUnpaid && s.hasSequence(sent, payment, money))
		case slices.Contains(paymentConcepts, target):
			isExpressed = isAboutUnpaid
		case target == owed, target == filler:
			// "Not caught up", and "should have been paid but was not".
			isExpressed = result.Topic == query.Uninvoiced || (isAboutUnpaid && (s.has(paymentConcepts...) || s.hasWord("paid", "settled", "caught")))
		}
		if !isExpressed {
			return false
		}
	}
	return true
}
