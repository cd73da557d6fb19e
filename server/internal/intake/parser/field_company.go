package parser

import (
	"slices"
	"strings"

	"inkroute.app/server/internal/intake/ranking"
)

// maxCompanyMentionCount is above maxMentionCount because any capitalized words can be a company.
const maxCompanyMentionCount = 48

// findCompanyName returns the company that hires the notary, in the owner's own spelling if the owner has it.
func (c *confirmation) findCompanyName() string {
	evidence := c.collectCompanyEvidence()
	candidates := newCandidateList[string]()
	for _, m := range evidence.mentions {
		name := strings.Join(strings.Fields(m.getText()), " ")
		features := slices.Concat(describeMention(m, evidence.organizations), describeCompanyName(name), describeCompanyBounds(m), evidence.describeCompany(m))
		features.addIf(mayBeTruncated(name, c.nameWraps), "at line wrap")
		candidates.add(name, m.key, features)
	}
	name := candidates.chooseValue(c.ranker, ranking.Company)
	if name == "" {
		name = c.findOnlyOwnerCompany(evidence.organizations)
	}
	return matchOwnerCompany(restoreCase(name), c.owner)
}

// findOnlyOwnerCompany returns a company of the owner that the text names, when it names no other that could be the hirer.
func (c *confirmation) findOnlyOwnerCompany(organizations []mention) string {
	var names []string
	for _, name := range c.owner.CompanyNames {
		// Any text could contain a name that is an everyday phrase.
		words := splitCompanyWords(name)
		if isCommonWord(strings.Join(words, " ")) || placeholders.matchesAll(name) || !slices.Contains(c.words, words[0]) {
			continue
		}
		if slices.ContainsFunc(c.passages, func(p *passage) bool {
			return p.getSubject() != lenderSubject && p.getSubject() != returnSubject && p.getSubject() != signerSubject &&
				phraseSet{words[0]: {words}}.occursInWords(p.words)
		}) {
			names = append(names, name)
		}
	}
	if len(names) != 1 || slices.ContainsFunc(organizations, func(other mention) bool {
		key := ToCompanyKey(names[0])
		return slices.Contains(other.passage.getOrganizations(), other.span) && getCompanyKind(other.getText()) != "lender" && !isEitherPrefix(other.key, key)
	}) {
		return ""
	}
	return names[0]
}

var placeholders = newPhraseSet(`none, n a, na, tbd, unknown, private, private client, self, individual`)

func (c *confirmation) listCompanyMentions() []mention {
	var mentions []mention
	addMention := func(p *passage, found span) {
		name := p.text[found.start:found.end]
		// Past half of the limit, only a name with a word such as "Title" is kept.
		if len(mentions) >= maxCompanyMentionCount/2 && getCompanyKind(name) == "" {
			return
		}
		if key := ToCompanyKey(name); key != "" && key != ToCompanyKey(c.owner.BusinessName) && !containsPerson(name, c.owner.Name) {
			mentions = append(mentions, mention{found, p, key, classifyCompany(p, found)})
		}
	}
	for _, p := range c.listNamePassages() {
		if len(mentions) >= maxCompanyMentionCount {
			break
		}
		for _, found := range p.listCompanySpans() {
			addMention(p, found)
		}
		// "Old Line Title Company" consists of label words.
		line := strings.TrimSpace(p.label.source + " " + p.wrappedText)
		if p.label.source != "" && (organizationWords.occursIn(line) || !isCommonWord(p.label.source)) {
			unlabelled := newPassage(label{}, line)
			unlabelled.message, unlabelled.index, unlabelled.previous, unlabelled.next = p.message, p.index, p.previous, p.next
			for _, found := range unlabelled.listCompanySpans() {
				if found.start < len(p.label.source) {
					addMention(unlabelled, found)
				}
			}
		}
	}
	return takeFirst(mentions, maxCompanyMentionCount)
}

// matchOwnerCompany returns the owner's company with the same name apart from case, punctuation and legal suffix.
func matchOwnerCompany(name string, owner Owner) string {
	key := ToCompanyKey(name)
	if index := slices.IndexFunc(owner.CompanyNames, func(known string) bool { return ToCompanyKey(known) == key }); index >= 0 && key != "" {
		return owner.CompanyNames[index]
	}
	return name
}
