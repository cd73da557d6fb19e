package parser

import (
	"regexp"
	"slices"
	"strings"
)

// minAsideWordCount keeps a short fragment, such as "Acme only", from passing for an aside.
const minAsideWordCount = 3

var clauseSeparator = regexp.MustCompile(`[,;.!?:—] | - `)

// scanWithoutAsides leaves out the clauses that only explain why the user asks, as in "my CPA is bugging me, what did I spend?".
func scanWithoutAsides(question string, context Context) *sentence {
	whole := scanSentence(question, context)
	clauses := clauseSeparator.Split(question, -1)
	if len(whole.unknownWords) == 0 || len(clauses) == 1 {
		return whole
	}
	clauses = slices.DeleteFunc(clauses, func(clause string) bool {
		return scanSentence(clause, Context{Today: context.Today}).isAsideOf(whole)
	})
	context.Names = whole.names
	remainder := scanSentence(strings.Join(clauses, ", "), context)
	if remainder.findTopic() == "" || remainder.has(pronoun) || remainder.hasWord("that", "then", "there") {
		return whole
	}
	remainder.isApproximate = true
	return remainder
}

// isAsideOf reports whether s, a clause scanned without names, is a remark about the user that states no condition.
func (s *sentence) isAsideOf(whole *sentence) bool {
	holdsName := slices.ContainsFunc(s.unknownWords, func(word string) bool { return !slices.Contains(whole.unknownWords, word) })
	holdsCondition := holdsName || s.periodCount > 0 || len(s.filters) > 0 || len(s.unsupportedWords) > 0 || s.hasUnknownName()
	isQuestion := s.has(howMany, howMuch, who, which, when, where, permission, advice) || s.hasWord("what")
	narrowsScope := s.hasWord("only", "just", "count", "include", "including", "leave", "skip", "ignore")
	return len(s.tokens) >= minAsideWordCount && len(s.unknownWords) > 0 && !holdsCondition && !isQuestion && !narrowsScope
}
