package parser

import (
	"slices"
	"strings"
	"unicode/utf8"

	"inkroute.app/server/api"
)

// person holds the evidence from every mention of one name.
type person struct {
	name, surname string
	// mayBeAbsent is true when the text says that someone with the given name of this person does not sign here.
	mayBeAbsent       bool
	isMentionedInPart bool
	mentions          []nameMention
	features          featureList
}

// nameMention is a mention whose span is a whole list of names, of which name is one.
type nameMention struct {
	mention
	name fullName
}

// listPeople returns everyone who is named apart from the owner, under the longest spelling of the name.
func (c *confirmation) listPeople(documentType api.DocumentType) []*person {
	fullMentions, partialMentions := c.listNameMentions(documentType)
	fullMentions = append(fullMentions, completeSpouseNames(partialMentions, fullMentions)...)
	mentions := make([]mention, len(fullMentions))
	for index, m := range fullMentions {
		mentions[index] = m.mention
	}
	var people []*person
	for _, m := range fullMentions {
		personIndex := slices.IndexFunc(people, func(listed *person) bool {
			return isRepeatedName(listed.name, m.name.text) && (listed.name == m.name.text || !listed.overlapsName(m))
		})
		if personIndex < 0 {
			personIndex, people = len(people), append(people, &person{})
		}
		people[personIndex].addMention(m, mentions)
	}
	for _, current := range people {
		current.addPartialMentions(partialMentions)
	}
	return people
}

// listNameMentions returns the full names, and the given names and surnames that stand alone.
func (c *confirmation) listNameMentions(documentType api.DocumentType) (fullMentions, partialMentions []nameMention) {
	for _, p := range c.listNamePassages() {
		if len(fullMentions) >= maxMentionCount {
			break
		}
		var listedNames []fullName
		for _, reading := range p.listReadings() {
			for _, list := range findNameLists(prepareNameText(reading, c.owner)) {
				names, mentions := list.listFullNames(), &fullMentions
				if len(names) == 0 {
					names, mentions = []fullName{{list.runs[0].span, restoreCase(list.runs[0].words[0])}}, &partialMentions
				}
				for _, name := range names {
					if len(*mentions) < maxMentionCount && !slices.Contains(listedNames, name) &&
						!containsPerson(name.text, c.owner.Name) && utf8.RuneCountInString(name.text) <= maxNameLength/2 {
						*mentions = append(*mentions, nameMention{mention{list.span, p, ToComparisonKey(name.text), classifyNameList(p, list, documentType)}, name})
						listedNames = append(listedNames, name)
					}
				}
			}
		}
	}
	return fullMentions, partialMentions
}

// completeSpouseNames gives a spouse who has only a given name the surname of the person before, or for "my wife" the last one.
func completeSpouseNames(partialMentions, fullMentions []nameMention) []nameMention {
	var completed []nameMention
	for _, spouse := range partialMentions {
		prefix := spouse.passage.getPrefix(spouse.span)
		isNamedInFull := slices.ContainsFunc(fullMentions, func(m nameMention) bool { return strings.HasPrefix(m.key, spouse.key) })
		if isNamedInFull || !spouses.matchesEnd(prefix) {
			continue
		}
		for _, other := range slices.Backward(fullMentions) {
			isBefore := other.passage.index < spouse.passage.index || other.passage == spouse.passage && other.start < spouse.start
			if other.passage.message == spouse.passage.message && (isBefore || writerPossessives.matchesEndBefore(spouses, prefix)) {
				spouse.name.text += " " + getSurname(other.name.text)
				spouse.key, spouse.role = ToComparisonKey(spouse.name.text), "spouse of "+other.role
				completed = append(completed, spouse)
				break
			}
		}
	}
	return completed
}

var writerPossessives = newPhraseSet(`my`)

func (p *person) addMention(m nameMention, mentions []mention) {
	if len(m.name.text) > len(p.name) {
		p.name, p.surname = m.name.text, getSurname(m.name.text)
	}
	p.mentions = append(p.mentions, m)
	p.features = append(p.features, describeMention(m.mention, mentions)...)
	if m.name.span != m.span {
		p.features.addPrefixed("list item", append(describeAdjacentWords(getNeighborhood(m.passage, m.name.span)), "of several"))
	}
}

func (p *person) addPartialMentions(mentions []nameMention) {
	givenName, surname := ToComparisonKey(strings.Fields(p.name)[0]), ToComparisonKey(p.surname)
	for _, m := range mentions {
		switch m.key {
		case givenName:
			p.isMentionedInPart = true
			p.mayBeAbsent = p.mayBeAbsent || m.role == absentName
			p.features.addPrefixed("given name", append(describeAdjacentWords(getNeighborhood(m.passage, m.span)), "alone", string(m.role)))
		case surname, surname + "s", surname + "es":
			p.features.addPrefixed("surname", append(describeAdjacentWords(getNeighborhood(m.passage, m.span)), "alone", string(m.role)))
		}
	}
}

// overlapsName reports whether m is another reading of words that name p.
func (p *person) overlapsName(m nameMention) bool {
	return slices.ContainsFunc(p.mentions, func(own nameMention) bool { return own.passage == m.passage && own.name.overlaps(m.name.span) })
}

func getSurname(name string) string {
	words := strings.Fields(name)
	if nameSuffixes.matchesAll(words[len(words)-1]) {
		return words[max(0, len(words)-2)]
	}
	return words[len(words)-1]
}

// isRepeatedName reports whether two names differ at most by a middle name. "Jr." makes another person.
func isRepeatedName(a, b string) bool {
	return containsPerson(a, b) && containsPerson(b, a) && (strings.EqualFold(a, b) || len(splitWords(a)) != len(splitWords(b)))
}

// prepareNameText masks the companies in p and the greeting of the owner.
func prepareNameText(p *passage, owner Owner) string {
	maskedCopy := passage{masked: p.getCapitalizedText()}
	for _, organization := range p.getOrganizations() {
		if !activityWords.matchesEnd(p.masked[organization.start:organization.end]) {
			maskedCopy.maskSpan(organization)
		}
	}
	greeting := getFirstClause(p.masked)
	if len(splitWords(greeting)) <= 3 && isNicknameOf(getLastWord(greeting), owner.Name) && isCommonWord(strings.TrimSuffix(greeting, getLastWord(greeting))) {
		maskedCopy.maskSpan(span{0, len(greeting)})
	}
	return maskedCopy.masked
}

// isNicknameOf reports whether word starts as name does, like "Reggie" and "Reginald Oyama".
func isNicknameOf(word, name string) bool {
	const sharedLetterCount = 3
	word, name = ToComparisonKey(word), ToComparisonKey(name)
	return word != "" && strings.HasPrefix(name, word[:min(len(word), sharedLetterCount)])
}

func (p *person) hasRole(expected role) bool {
	return slices.ContainsFunc(p.mentions, func(m nameMention) bool { return m.role == expected })
}
