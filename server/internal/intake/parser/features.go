package parser

import (
	"slices"
	"strings"
)

const (
	// nearTokenCount and farTokenCount are the sizes of the two windows on each side of a mention.
	nearTokenCount = 4
	farTokenCount  = 14
)

// describeMention returns the features that every field has: the words around m, its position, and the other mentions.
func describeMention(m mention, mentions []mention) featureList {
	around := getNeighborhood(m.passage, m.span)
	return slices.Concat(describeLabel(m.passage), describeAdjacentWords(around), describeDistantWords(around),
		describeOwnWords(around, m, mentions), describePosition(m.passage, m.span), describeRole(m, mentions))
}

// neighborhood is the tokens around a span: before and after it in its passage, and in the passages above and below.
type neighborhood struct{ above, before, after, below []token }

func getNeighborhood(p *passage, s span) neighborhood {
	tokens := p.getTokens()
	result := neighborhood{before: tokens[:countTokensBefore(tokens, s.start)], after: tokens[countTokensBefore(tokens, s.end):]}
	if p.previous != nil {
		result.above = p.previous.getTokens()
	}
	if p.next != nil {
		result.below = p.next.getTokens()
	}
	return result
}

func describeLabel(p *passage) featureList {
	var features featureList
	features.addWords("label", p.getTokens()[1:countTokensBefore(p.getTokens(), 0)])
	features.add("label kind", string(p.label.subject)+"/"+string(p.label.attribute))
	features.add("subject", string(p.getSubject()))
	features.add("preceding subject", string(p.precedingSubject))
	return features
}

func describeDistantWords(around neighborhood) featureList {
	var features featureList
	features.addTopics("before", takeLast(around.before, farTokenCount))
	features.addTopics("after", takeFirst(around.after, farTokenCount))
	features.addTopics("above", takeLast(around.above, farTokenCount))
	features.addTopics("below", takeFirst(around.below, farTokenCount))
	return features
}

// describeOwnWords describes the words on the line of m, as far as the mentions on either side of it.
func describeOwnWords(around neighborhood, m mention, mentions []mention) featureList {
	var neighbors []span
	for _, other := range mentions {
		if other.passage == m.passage && !other.overlaps(m.span) {
			neighbors = append(neighbors, other.span)
		}
	}
	takeOwnTokens := func(tokens []token) []token {
		if end := slices.IndexFunc(tokens, func(t token) bool { return t.word == "<line>" || slices.ContainsFunc(neighbors, t.overlaps) }); end >= 0 {
			return tokens[:end]
		}
		return tokens
	}
	before := slices.Clone(takeLast(around.before, farTokenCount))
	slices.Reverse(before)
	features := make(featureList, 0, 3*farTokenCount)
	for side, tokens := range map[string][]token{"own before": takeOwnTokens(before), "own after": takeOwnTokens(takeFirst(around.after, farTokenCount))} {
		features.addWords(side, tokens)
		if index := slices.IndexFunc(tokens, func(t token) bool { return len(t.topics) > 0 }); index >= 0 {
			features.addTopics("nearest "+side, tokens[index:index+1])
		}
	}
	return features
}

var padding = slices.Repeat([]token{newMarkerToken("<none>")}, nearTokenCount)

func describeAdjacentWords(around neighborhood) featureList {
	left := takeLast(slices.Concat(padding, takeLast(around.above, nearTokenCount), takeLast(around.before, nearTokenCount)), nearTokenCount)
	right := takeFirst(slices.Concat(takeFirst(around.after, nearTokenCount), takeFirst(around.below, nearTokenCount), padding), nearTokenCount)
	features := make(featureList, 0, 8*nearTokenCount)
	features.addWords("just before", takeLast(around.before, nearTokenCount))
	features.addWords("just after", takeFirst(around.after, nearTokenCount))
	features.add("prefix", left[3].shape)
	features.add("prefix", left[2].shape+" "+left[3].shape)
	features.add("prefix", left[1].shape+" "+left[2].shape+" "+left[3].shape)
	features.add("suffix", right[0].shape)
	features.add("suffix", right[0].shape+" "+right[1].shape)
	features.addTopics("prefix", left[2:])
	features.addTopics("suffix", takeFirst(around.after, 2))
	features.add("between", left[3].shape+" "+right[0].shape)
	return features
}

// countTokensBefore counts the tokens of the label, and those of the text that start before offset.
func countTokensBefore(tokens []token, offset int) int {
	if index := slices.IndexFunc(tokens, func(t token) bool { return t.end > 0 && t.start >= offset }); index >= 0 {
		return index
	}
	return len(tokens)
}

func describePosition(p *passage, s span) featureList {
	var features featureList
	features.addCount("passages above", p.index, 4)
	features.addCount("passages below", len(p.message.passages)-1-p.index, 4)
	features.addCount("message age", p.message.age, 2)
	features.addIf(p.message.isReply, "in reply")
	features.addIf(p.isSubjectLine && p.message.isReply, "in subject of reply")
	features.addIf(p.message.isFromOwner, "from owner")
	features.addIf(p.isSubjectLine, "in subject line")
	features.addIf(p.isInSignature, "in signature")
	features.addIf(isSentenceLike(p.text), "in sentence")
	features.addIf(isInParentheses(p.getTextBefore(s)), "in parentheses")
	features.addIf(p.fillsLine(s), "fills line")
	features.addIf(strings.HasSuffix(p.wrappedText[:s.start], wrapMarker), "starts at wrap")
	features.addIf(strings.HasPrefix(p.wrappedText[s.end:], wrapMarker), "ends at wrap")
	features.addIf(strings.Contains(p.wrappedText[s.start:s.end], wrapMarker), "crosses wrap")
	return features
}

// describeRole compares the role of m with those of the mentions that repeat its value, and of those that have another.
func describeRole(m mention, mentions []mention) featureList {
	type competitor struct {
		role     role
		position string
	}
	features := featureList{"role=" + string(m.role)}
	competitors, otherKeys := map[competitor]bool{}, map[string]bool{}
	for _, other := range mentions {
		switch {
		case other.overlapsMention(m):
			features.addIf(other.start < m.start, "can start earlier")
			features.addIf(other.end > m.end, "can end later")
		case other.key == m.key:
			features.add("repeated as", string(other.role))
		default:
			competitors[competitor{other.role, getRelativePosition(other, m)}], otherKeys[other.key] = true, true
		}
	}
	for other := range competitors {
		features.add("competitor", string(other.role)+", "+other.position)
		features.add("role and competitor", string(m.role+", "+other.role))
		if !slices.Contains(unlikelyRoles, other.role) {
			features.add("likely competitor", other.position)
		}
	}
	features.addCount("competitors", len(otherKeys), 3)
	features.addIf(len(otherKeys) == 0, "only value as "+string(m.role))
	features.addIf(slices.ContainsFunc(mentions, m.isTiedWith), "tied")
	return features
}
