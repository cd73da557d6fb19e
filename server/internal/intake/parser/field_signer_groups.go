package parser

import (
	"slices"
	"strings"
)

// maxCombinedPersonCount bounds the people of whom every combination is tried.
const maxCombinedPersonCount = 6

// signerRolePriority decides who those people are.
var signerRolePriority = []role{senderName, mentionedName, uncuedName, probableSignerName, addedSignerName, cuedSignerName, labelledSignerName}

// listGroups returns each combination of the likeliest people, each of the others alone, and everyone who has a signer's label.
func listGroups(people []*person) [][]*person {
	people = slices.DeleteFunc(slices.Clone(people), func(p *person) bool { return len(p.mentions) == 1 && p.hasRole(otherSideName) })
	byPriority := slices.SortedStableFunc(slices.Values(people), func(a, b *person) int { return b.getPriority() - a.getPriority() })
	likeliest := takeFirst(byPriority, maxCombinedPersonCount)
	groups := listSubsets(slices.DeleteFunc(slices.Clone(people), func(p *person) bool { return !slices.Contains(likeliest, p) }))[1:]
	for _, other := range byPriority[len(likeliest):] {
		groups = append(groups, []*person{other})
	}
	if labelled := slices.DeleteFunc(slices.Clone(people), func(p *person) bool { return !p.hasRole(labelledSignerName) }); len(labelled) > len(likeliest) {
		groups = append(groups, labelled)
	}
	return slices.DeleteFunc(groups, func(group []*person) bool { return hasConflictingReadings(group) || splitsLabelledList(group, people) })
}

func (p *person) getPriority() int {
	priority := -1
	for _, m := range p.mentions {
		priority = max(priority, slices.Index(signerRolePriority, m.role))
	}
	return priority
}

// hasConflictingReadings reports whether two members of group were read from the same words.
func hasConflictingReadings(group []*person) bool {
	for index, member := range group {
		if slices.ContainsFunc(group[:index], func(other *person) bool { return slices.ContainsFunc(other.mentions, member.overlapsName) }) {
			return true
		}
	}
	return false
}

// listOmittedSigners returns those outside group who have a signer's label, and of whom nothing else is said.
func listOmittedSigners(group, people []*person) []*person {
	return slices.DeleteFunc(slices.Clone(people), func(other *person) bool {
		return len(other.mentions) > 1 || !other.hasRole(labelledSignerName) || other.isMentionedInPart || slices.Contains(group, other) ||
			slices.ContainsFunc(strings.Fields(other.name), isOnlyOrdinaryWord) || hasConflictingReadings(append(slices.Clone(group), other))
	})
}

// splitsLabelledList reports whether group has only some of the people who are under one signer's label.
func splitsLabelledList(group, people []*person) bool {
	return slices.ContainsFunc(listOmittedSigners(group, people), func(omitted *person) bool {
		return slices.ContainsFunc(group, func(member *person) bool { return member.mentions[0].passage == omitted.mentions[0].passage })
	})
}

// describeGroup describes how the members of group relate to each other, and to the people who are left out.
func describeGroup(group, people []*person) featureList {
	var features featureList
	features.addCount("signers", len(group), 4)
	for _, member := range group {
		for _, other := range people {
			relation := "left out"
			if slices.Contains(group, other) {
				relation = "together"
			}
			if other != member {
				own, others := member.mentions[0], other.mentions[0]
				features.addIf(own.passage == others.passage && own.span == others.span, relation+"=same list")
				features.addIf(own.passage == others.passage, relation+"=same passage")
				features.addIf(own.passage.message != others.passage.message, relation+"=other message")
				features.addIf(own.role == others.role, relation+"=same role")
				features.addIf(member.surname == other.surname, relation+"=same surname")
			}
		}
	}
	return features
}
