package parser

import (
	"slices"
	"strconv"
	"strings"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/intake/ranking"
)

var (
	singleSignerLabels = newPhraseSet(`signer, borrower, buyer, seller, name`)
	relatives          = newPhraseSet(relativeList)
	spouses            = newPhraseSet(spouseList)
	firstPersonNeeds   = newPhraseSet(`i need, i have, i would like, i'd like, i want, i've got, we need, we have, i'm signing,
		i am signing, i'll be signing, i'm selling, and i, for me, i'm the`)
)

// findSignerNames chooses the group of people who sign at this appointment. The result is never nil.
func (c *confirmation) findSignerNames(documentType api.DocumentType, companyName string) []string {
	people := c.listPeople(documentType)
	writerNeedsNotary := companyName == "" && firstPersonNeeds.occursInWords(c.words)
	mentionsRelative := relatives.occursInWords(c.words)
	for _, current := range people {
		features := append(current.features, describePerson(current, people)...)
		features.addIf(containsPerson(companyName, current.name), "in company name")
		features.addIf(mayBeTruncated(current.name, c.nameWraps), "at line wrap")
		for _, m := range current.mentions {
			features.addIf(companyName == "", "no company, "+string(m.role))
			features.addIf(writerNeedsNotary, "writer needs a notary, "+string(m.role))
			features.addIf(writerNeedsNotary && !mentionsRelative, "writer alone needs a notary, "+string(m.role))
			features.add("role and type", string(m.role)+", "+string(documentType))
		}
		current.features = features.removeDuplicates()
	}
	candidates := newCandidateList[[]*person]()
	for _, group := range listGroups(people) {
		parts := []featureList{describeGroup(group, people)}
		for _, member := range group {
			parts = append(parts, member.features)
		}
		candidates.addSum(group, ToNameListKey(listNames(group)), slices.Concat(parts...))
	}
	signers := candidates.chooseValue(c.ranker, ranking.Signer)
	if slices.ContainsFunc(signers, func(signer *person) bool { return signer.mayBeAbsent }) ||
		len(listOmittedSigners(signers, people)) > 0 || c.mayBeOneWrappedName(signers) {
		return []string{}
	}
	return listNames(takeFirst(signers, maxSignerCount))
}

// mayBeOneWrappedName reports whether group is the two sides of a wrapped line, under a label for one person.
func (c *confirmation) mayBeOneWrappedName(group []*person) bool {
	if len(group) != 2 {
		return false
	}
	p := group[0].mentions[0].passage
	return p == group[1].mentions[0].passage && singleSignerLabels.matchesEnd(p.label.text) &&
		mayBeTruncated(group[0].name, c.nameWraps) && mayBeTruncated(group[1].name, c.nameWraps)
}

func listNames(people []*person) []string {
	names := make([]string, len(people))
	for index, current := range people {
		names[index] = current.name
	}
	return names
}

// ToNameListKey returns the form in which two lists of the same names are equal.
func ToNameListKey(names []string) string {
	keys := make([]string, len(names))
	for index, name := range names {
		keys[index] = ToComparisonKey(name)
	}
	slices.Sort(keys)
	return strings.Join(keys, " ")
}

func describePerson(current *person, people []*person) featureList {
	words := strings.Fields(current.name)
	features := describeSpelling(words)
	features.addCount("words", len(words), 5)
	features.addCount("people", len(people), 5)
	for _, word := range words {
		features.add("word", strings.ToLower(word))
		features.addIf(isInitial(word), "has initial")
		features.addIf(isCommonWord(word) && isOnlyOrdinaryWord(word), "has common word")
	}
	for _, other := range people {
		if other == current {
			continue
		}
		features.addIf(strings.Contains(other.name, current.name), "part of another")
		for _, m := range other.mentions {
			features.addIf(current.overlapsName(m), "has another reading, words="+strconv.Itoa(len(words)))
			features.addIf(other.surname == current.surname, "surname of "+string(m.role))
		}
	}
	return features
}
