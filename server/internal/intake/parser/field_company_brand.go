package parser

import (
	"regexp"
	"slices"
	"strings"
)

var (
	capitalizedRunPattern = regexp.MustCompile(`\p{Lu}[\pL\d']*(?: (?:& )?\p{Lu}[\pL\d']*){0,3}`)
	brandStemPattern      = regexp.MustCompile(`(?i)\bsign|[a-z]{3}signs?\b|signing|notar|clos(?:e|ing)|title|escrow|settle|docs?\b`)
	automatedTextPhrases  = newPhraseSet(`reply stop, text stop, txt stop, opt out, reply y, reply yes, reply 1, reply c, to accept`)
	employerPrefixes      = newPhraseSet(`with, at`)
)

// listBrandMentions finds the company names that do not end in a word such as "Title", which only their position reveals.
func listBrandMentions(p *passage) []companyMention {
	if p.label.text != "" {
		return nil
	}
	var mentions []companyMention
	for _, match := range findMatches(capitalizedRunPattern, p.masked) {
		name, before, after := p.text[match.start:match.end], getLastLine(p.getTextBefore(match.span)), p.getTextAfter(match.span)
		if isCommonWord(name) {
			continue
		}
		isTextPrefix := p.previous == nil && !p.isSubjectLine && match.start <= 1 && strings.IndexAny(after, ":]") == 0
		isBrand := isBrandName(name) || p.message.hasDomainOf(name) && !isSamePerson(name, p.message.getSenderName())
		switch {
		case platformPrefixes.matchesEnd(before):
			mentions = append(mentions, companyMention{name, excludedCompanyScore})
		case isBrand && (isTextPrefix || hiringSuffixes.matchesStart(after)),
			isTextPrefix && automatedTextPhrases.occursIn(strings.Join(p.message.lines, " ")):
			mentions = append(mentions, companyMention{name, senderCompanyScore - 1})
		case isBrand && (p.fillsLine(match.span) && !p.isSubjectLine || isSelfIntroduction(before, after)),
			isSelfIntroduction(before, after) && selfIntroductions.occursIn(before) && employerPrefixes.matchesEnd(before) && !venueWords.occursIn(name):
			mentions = append(mentions, companyMention{name, proseMentionScore})
		}
	}
	return mentions
}

// isBrandName reports whether name is a coined name of the trade, such as "SignRight" or "Notary Relay".
func isBrandName(name string) bool {
	return isCapitalized(name) && !isCommonWord(name) && brandStemPattern.MatchString(name) && !activityWords.matchesEnd(name) &&
		!slices.ContainsFunc(strings.Fields(name), func(word string) bool { return !isOrganizationPart(word) && word != "&" })
}

// hasDomainOf reports whether the sender's email domain is name, or its first words. A relayed message has the domain of the platform.
func (m *message) hasDomainOf(name string) bool {
	const minDomainLength = 5
	_, domain, _ := strings.Cut(m.sender, "@")
	domain, _, _ = strings.Cut(domain, ".")
	return len(domain) >= minDomainLength && !senderDivider.MatchString(m.getSenderName()) &&
		strings.HasPrefix(ToComparisonKey(name), ToComparisonKey(domain))
}
