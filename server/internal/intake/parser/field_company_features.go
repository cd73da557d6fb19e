package parser

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strings"
)

var (
	camelCasePattern = regexp.MustCompile(`\p{Ll}{2}\p{Lu}`)
	domainPattern    = regexp.MustCompile(`@[\w-]{5,}\.`)
)

// companyKindRules are in order of priority: "Oak Title & Signing" is a title company.
var companyKindRules = []phraseRule[string]{
	{"title", newPhraseSet(`title, escrow, abstract`)},
	{"law", newPhraseSet(`law, legal, attorneys, llp, pllc, pc, p c, apc`)},
	{"signing", tradeWords},
	{"lender", lenderWords},
	{"business", organizationWords},
}

// companyEvidence is what a mention of a company is compared with.
type companyEvidence struct {
	mentions []mention
	// organizations are the mentions that have a kind, which kinds holds at the same index.
	organizations []mention
	kinds         []string
	identifiers   []mention
	domainKeys    []string
	ownerWords    []string
}

func (c *confirmation) collectCompanyEvidence() companyEvidence {
	evidence := companyEvidence{mentions: c.listCompanyMentions(), identifiers: c.identifiers, ownerWords: splitWords(c.owner.Name)}
	for _, m := range evidence.mentions {
		if kind := getCompanyKind(m.getText()); kind != "" {
			evidence.organizations, evidence.kinds = append(evidence.organizations, m), append(evidence.kinds, kind)
		}
	}
	for _, domain := range domainPattern.FindAllString(c.text, maxMentionCount) {
		evidence.domainKeys = append(evidence.domainKeys, ToComparisonKey(domain))
	}
	return evidence
}

func (e companyEvidence) describeCompany(m mention) featureList {
	kind, initials := getCompanyKind(m.getText()), getInitials(m.getText())
	features := featureList{"kind and role=" + kind + ", " + string(m.role)}
	features.addIf(isPartOfOtherMention(m, e.organizations), "part of another")
	features.addIf(m.passage.isInSignature, "in signature, "+kind)
	features.addIf(m.passage.index == 0 && m.start == 0, "opens message, "+kind)
	for _, word := range e.ownerWords {
		features.addIf(len(word) > 2 && strings.Contains(m.key, word), "has owner's name")
	}
	for index, other := range e.organizations {
		if !other.overlapsMention(m) && !isEitherPrefix(other.key, m.key) {
			features.add("kind and competitor", kind+", "+e.kinds[index])
		}
	}
	for _, other := range e.mentions {
		features.addIf(!other.overlapsMention(m) && other.key == m.key, "repeated")
		features.addIf(!other.overlapsMention(m) && other.key != m.key && strings.HasPrefix(m.key, other.key), "abbreviated elsewhere")
	}
	if slices.ContainsFunc(e.domainKeys, func(key string) bool { return isEitherPrefix(m.key, key) }) {
		features = append(features, "matches a domain", "matches a domain, "+kind)
	}
	for _, identifier := range e.identifiers {
		if initials != "" && strings.HasPrefix(identifier.key, initials) {
			features = append(features, "initials of an identifier", "initials of "+string(identifier.role))
		}
	}
	return features
}

func getCompanyKind(name string) string {
	return applyFirstRule(companyKindRules, name)
}

func describeCompanyName(name string) featureList {
	words := splitWords(name)
	features := featureList{"kind=" + getCompanyKind(name), "first word=" + words[0], "last word=" + words[len(words)-1]}
	features = append(features, describeSpelling(words)...)
	for _, word := range words {
		features.add("word", word)
	}
	features.addCount("words", len(words), 7)
	features.addIf(isCommonWord(words[0]), "starts with common word")
	features.addIf(isCommonWord(words[len(words)-1]), "ends with common word")
	features.addIf(organizationWords.matchesEnd(name), "ends with organization word")
	features.addIf(organizationWords.matchesStart(name), "starts with organization word")
	features.addIf(hasDigit(words[len(words)-1]), "ends with number")
	features.addIf(legalSuffixes.matchesEnd(name), "has legal suffix")
	features.addIf(brandStemPattern.MatchString(name), "has brand stem")
	features.addIf(camelCasePattern.MatchString(name), "camel case")
	features.addIf(name == strings.ToUpper(name), "uppercase")
	features.addIf(name == strings.ToLower(name), "lowercase")
	return features
}

// describeCompanyBounds compares the ends of m with those of the name that findOrganizations reads there.
func describeCompanyBounds(m mention) featureList {
	index := slices.IndexFunc(m.passage.getOrganizations(), m.overlaps)
	if index < 0 {
		return featureList{"no organization"}
	}
	organization := m.passage.getOrganizations()[index]
	features := featureList{fmt.Sprintf("bounds=%+d %+d", cmp.Compare(m.start, organization.start), cmp.Compare(m.end, organization.end))}
	if m.start < organization.start {
		features.add("added before", strings.Join(splitWords(m.passage.text[m.start:organization.start]), " "))
	}
	if m.end > organization.end {
		addedText := m.passage.text[organization.end:m.end]
		features.add("added after", strings.Join(splitWords(addedText), " "))
		features.addIf(isCommonWord(addedText), "added common words")
	}
	return features
}

// getInitials returns "lo" for "Lone Oak Title", whose file numbers are likely to start that way, and "" for one word.
func getInitials(name string) string {
	words := slices.DeleteFunc(splitWords(name), func(word string) bool { return word == "and" })
	if len(words) < 2 {
		return ""
	}
	return words[0][:1] + words[1][:1]
}
