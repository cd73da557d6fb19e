package parser

import (
	"slices"
	"strings"
)

// mention is one occurrence of a possible value of a field.
type mention struct {
	span
	passage *passage
	// key is equal for mentions of the same value.
	key  string
	role role
}

// role is what the phrase tables take a value for, such as the property or the signing location for an address.
type role string

// unlikelyRoles rarely belong to the value that is sought.
var unlikelyRoles = []role{
	unrelatedRole, supersededRole, deadlineRole, bareNumberRole, propertyAddress, officeAddress, conditionalAmount, unitAmount,
	includedAmount, extraAmount, senderName, thirdPartyName, pastRole, subjectLineRole,
}

// maxMentionCount bounds the mentions of one field, because each is compared with all the others.
const maxMentionCount = 24

// mentionList holds the mentions of one field, and at the same index the value of each.
type mentionList[Value any] struct {
	mentions []mention
	values   []Value
}

func (l *mentionList[Value]) add(m mention, value Value) {
	if hasCapacityFor(m.role, len(l.mentions), maxMentionCount) {
		l.mentions, l.values = append(l.mentions, m), append(l.values, value)
	}
}

func (l *mentionList[Value]) isFull() bool {
	return len(l.mentions) == maxMentionCount
}

// hasCapacityFor keeps the last third of maxCount for likely roles, so that long terms cannot displace the order below them.
func hasCapacityFor(mentionRole role, count, maxCount int) bool {
	return count < maxCount && (count < 2*maxCount/3 || !slices.Contains(unlikelyRoles, mentionRole))
}

func (m mention) getText() string {
	return m.passage.text[m.start:m.end]
}

func (m mention) overlapsMention(other mention) bool {
	return m.passage == other.passage && m.overlaps(other.span)
}

// isTiedWith reports whether other has another value, but the same role under the same label in the same message.
func (m mention) isTiedWith(other mention) bool {
	return other.role == m.role && other.passage.label.text == m.passage.label.text && other.passage.message == m.passage.message &&
		!other.overlapsMention(m) && !isEitherPrefix(other.key, m.key)
}

// isPartOfOtherMention reports whether the value of m is the start or the end of a longer one elsewhere.
func isPartOfOtherMention(m mention, mentions []mention) bool {
	return slices.ContainsFunc(mentions, func(other mention) bool {
		return !other.overlapsMention(m) && other.key != m.key && (strings.HasPrefix(other.key, m.key) || strings.HasSuffix(other.key, m.key))
	})
}

func getRelativePosition(m, origin mention) string {
	switch {
	case m.passage.message.age < origin.passage.message.age:
		return "newer message"
	case m.passage.message.age > origin.passage.message.age:
		return "older message"
	case m.passage.index < origin.passage.index:
		return "above"
	case m.passage.index > origin.passage.index:
		return "below"
	case m.start < origin.start:
		return "before"
	default:
		return "after"
	}
}

func isEitherPrefix(a, b string) bool {
	return strings.HasPrefix(a, b) || strings.HasPrefix(b, a)
}
