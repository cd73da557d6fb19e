package parser

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
)

// The scores of one mention of a company.
const (
	// excludedCompanyScore marks the lender or the scheduling platform.
	excludedCompanyScore = -1
	namedPartyScore      = 2
	proseMentionScore    = 3
	senderCompanyScore   = 6
	hiringCueScore       = 9
	hiringLabelScore     = 12
)

var (
	hiringPrefixes = newPhraseSet(`assignment from, order from, request from, offer from, signing from, message from,
		confirmation from, job from, closing from, hired by, assigned by, requested by, ordered by, booked by, paid by, you by,
		bill, invoice, invoice to, invoices to, billed to, working with, thank you for choosing`)
	hiringSuffixes = newPhraseSet(`has assigned, assigned you, has hired, hired you, has booked, booked you, picked you, has selected,
		selected you, has confirmed, confirmed you, has sent, sent you, has a signing, has a new, has an order, needs a notary,
		needs a signing, is requesting, requests, is offering, is looking for, would like, invites you, has invited, has scheduled,
		will pay, pays you, is paying, engages, thanks you, here`)
	introductionPrefixes = newPhraseSet(`with, at, from, of, this is, it's`)
	platformPrefixes     = newPhraseSet(`via, through, powered by, delivered by, using, lender, lender is, loan with, loan from,
		loan through, financed by, servicer, serviced by, underwritten by, agent for, insured by, branch of`)
	thirdPartyPrefixes = newPhraseSet(`my lawyer, our lawyer, my attorney, our attorney, his attorney, her attorney, their attorney,
		their agent, my agent, my realtor, copying, cc'ing`)
	clientPrefixes  = newPhraseSet(`behalf of, client, client is, title is, title company is, title co is, title by, for, to`)
	attentionLabels = newPhraseSet(`attn, attention, c o`)
	senderDivider   = regexp.MustCompile(`(?i) via | on behalf of |[(|]| - `)
)

type companyMention struct {
	name  string
	score int
}

// findCompanyName returns the company that hires the notary, in the owner's own spelling if the owner has it.
func findCompanyName(messages []*message, owner Owner) string {
	knownCompanies := indexCompanyNames(owner.CompanyNames)
	var mentions []companyMention
	for _, message := range messages {
		if message.isFromOwner {
			continue
		}
		sender := readSenderCompany(message)
		for _, p := range message.passages {
			for _, mention := range listCompanyMentions(p, knownCompanies) {
				if mention.score > 0 && sender.name == "" && message.hasDomainOf(mention.name) {
					mention.score = max(mention.score, senderCompanyScore+1)
				}
				mentions = append(mentions, mention)
			}
		}
		mentions = append(mentions, sender)
	}
	var best bestCandidate[string]
	mentions = mentions[:min(len(mentions), maxCompanyMentionCount)]
	mentions = slices.DeleteFunc(mentions, func(mention companyMention) bool {
		key := ToCompanyKey(mention.name)
		return key == "" || key == ToCompanyKey(owner.BusinessName) || containsPerson(mention.name, owner.Name)
	})
	for _, mention := range mentions {
		best.consider(rateCompany(mention, mentions))
	}
	if mayBeThirdParty(best, mentions) {
		return ""
	}
	return matchOwnerCompany(restoreCase(best.value), owner)
}

// mayBeThirdParty reports whether best has no evidence of being the sender, while another of mentions can be the hirer.
func mayBeThirdParty(best bestCandidate[string], mentions []companyMention) bool {
	if best.score > namedPartyScore {
		return best.score < senderCompanyScore && best.getUnambiguousValue(isEitherPrefix) == ""
	}
	return slices.ContainsFunc(mentions, func(other companyMention) bool {
		return other.score != excludedCompanyScore && !lenderWords.occursIn(other.name) && !activityWords.matchesEnd(other.name) &&
			!isEitherPrefix(best.value, other.name)
	})
}

const maxCompanyMentionCount = 40

// rateCompany returns the fullest spelling of the company in mention, and its score in the light of the other mentions.
func rateCompany(mention companyMention, mentions []companyMention) (name string, score int) {
	key := ToCompanyKey(mention.name)
	name, score = mention.name, mention.score
	senderMentionCount := 0
	for _, other := range mentions {
		otherKey := ToCompanyKey(other.name)
		if !strings.HasPrefix(otherKey, key) {
			continue
		}
		if other.score == excludedCompanyScore && mention.score < senderCompanyScore {
			return name, 0
		}
		if len(otherKey) > len(ToCompanyKey(name)) && other.score > 0 {
			name = other.name
		}
		senderMentionCount += countTrue(other.score >= senderCompanyScore)
	}
	if score <= 0 {
		return name, 0
	}
	return name, score + min(senderMentionCount, 2)
}

// matchOwnerCompany returns the owner's company with the same name apart from case, punctuation and legal suffix.
func matchOwnerCompany(name string, owner Owner) string {
	key := ToCompanyKey(name)
	if index := slices.IndexFunc(owner.CompanyNames, func(known string) bool { return ToCompanyKey(known) == key }); index >= 0 && key != "" {
		return owner.CompanyNames[index]
	}
	return name
}

func readSenderCompany(m *message) companyMention {
	name := m.getSenderName()
	if organizations := findOrganizations(name); len(organizations) > 0 && !platformPrefixes.matchesEnd(name[:organizations[0].start]) {
		organization := organizations[0]
		if rest := senderDivider.Split(name[organization.end:], 2)[0]; isUnfinishedName(name[:organization.end], rest) {
			organization.end += len(strings.TrimRight(getFirstClause(rest), " "))
		}
		return companyMention{name[organization.start:organization.end], senderCompanyScore}
	}
	if name = strings.TrimSpace(senderDivider.Split(name, 2)[0]); isBrandName(name) || m.hasDomainOf(name) && !isProperName(name) {
		return companyMention{name, proseMentionScore}
	}
	return companyMention{}
}

func listCompanyMentions(p *passage, knownCompanies phraseSet) []companyMention {
	organizations := findOrganizations(p.getCapitalizedText())
	var mentions []companyMention
	if score := scoreCompanyLabel(p); score >= hiringCueScore {
		// Under a label, a name needs no word such as "Title".
		name := readLabelledCompanyName(p.masked)
		isWholeName := len(organizations) == 0 && (!isProperName(name) || !strings.HasSuffix(p.label.text, "by") || !strings.Contains(name, " ")) ||
			len(organizations) > 0 && organizations[0].end <= len(name) && !introductionPrefixes.occursIn(name[:organizations[0].start])
		if isWholeName && !isSentenceLike(name) && !placeholders.matchesAll(name) {
			return []companyMention{{strings.TrimSuffix(name, "."), score}}
		}
	}
	for _, organization := range organizations {
		mentions = append(mentions, companyMention{p.text[organization.start:organization.end], scoreOrganization(p, organization)})
	}
	if len(organizations) > 0 {
		return mentions
	}
	if name := knownCompanies.findFirst(p.masked); name != "" {
		return []companyMention{{name, cmp.Or(scoreCompanyLabel(p), senderCompanyScore)}}
	}
	return listBrandMentions(p)
}

// readLabelledCompanyName returns the name that value starts with, which can wrap onto a second line.
func readLabelledCompanyName(value string) string {
	value, _, _ = strings.Cut(value, string(maskCharacter))
	if firstLine, rest, _ := strings.Cut(value, "\n"); organizationWords.matchesAll(getFirstLine(rest)) {
		value = firstLine + " " + rest
	}
	return strings.Trim(senderDivider.Split(getFirstClause(value), 2)[0], " -")
}

var placeholders = newPhraseSet(`none, n a, na, tbd, unknown, private, private client, self, individual`)

// indexCompanyNames leaves out a name that is an everyday phrase, which any text could contain.
func indexCompanyNames(names []string) phraseSet {
	index := phraseSet{}
	for _, name := range names {
		if words := splitCompanyWords(name); !isCommonWord(strings.Join(words, " ")) && !placeholders.matchesAll(name) {
			index[words[0]] = append(index[words[0]], words)
		}
	}
	return index
}

// scoreCompanyLabel returns 0 when the label of p says nothing about a company.
func scoreCompanyLabel(p *passage) int {
	isNameValue := p.label.attribute == noAttribute || p.label.attribute == companyAttribute ||
		p.label.attribute == nameAttribute && !strings.Contains(p.label.text, "contact")
	switch subject := p.getSubject(); {
	case subject == hirerSubject && (isNameValue || p.label.subject == hirerSubject && p.label.attribute == typeAttribute):
		return hiringLabelScore
	case subject == lenderSubject && isNameValue:
		return excludedCompanyScore
	case subject == titleCompanySubject || subject == clientSubject:
		return namedPartyScore
	case subject == returnSubject || subject == thirdPartySubject || p.label.attribute == addressAttribute || attentionLabels.matchesAll(p.label.text):
		return namedPartyScore - 1
	case (subject == notarySubject || subject == signerSubject) && isNameValue && applyFirstRule(productRules, p.label.text) == "":
		return excludedCompanyScore
	case p.label.attribute == companyAttribute && !labelVocabulary.matchesAll(p.label.text):
		// A qualified label, such as "Law firm", can name the sender's client.
		return proseMentionScore
	case p.label.attribute == companyAttribute && (p.label.text != "from" || !isProperName(p.masked)):
		return hiringCueScore
	case p.label.text != "" && !isCommonWord(p.label.text) && !isSentenceLike(p.text):
		return namedPartyScore - 1
	default:
		return 0
	}
}

func scoreOrganization(p *passage, organization span) int {
	name := p.text[organization.start:organization.end]
	before, after := getLastLine(p.getTextBefore(organization)), getFirstLine(p.getTextAfter(organization))
	labelScore := scoreCompanyLabel(p)
	canBeHeading := activityWords.matchesEnd(name) && !legalSuffixes.matchesEnd(name)
	isSetApart := !isSentenceLike(before+after) || isWordless(before) && strings.IndexAny(strings.TrimSpace(after), ":-]") == 0 ||
		isWordless(after) && strings.ContainsAny(before[max(0, len(before)-2):], ",-")
	switch {
	case platformPrefixes.matchesEnd(before):
		return excludedCompanyScore
	case isUnfinishedName(name, after):
		return 0
	case hiringPrefixes.matchesEnd(p.label.text+" "+before) || hiringSuffixes.matchesStart(after):
		return hiringCueScore
	case startsInLowercase(name) && !isSelfIntroduction(before, after) && !isWordless(before):
		return 0
	case lenderWords.occursIn(name) && !tradeWords.occursIn(name) && labelScore >= 0 && labelScore < hiringCueScore:
		// A lender hires the notary only when the message is its own.
		return (senderCompanyScore - 1) * countTrue(p.label.text == "" && (p.fillsLine(organization) || isSelfIntroduction(before, after)))
	case thirdPartyPrefixes.occursIn(before) || generalPhrases.matchesAll(name):
		return 0
	case labelScore != 0:
		return labelScore
	case canBeHeading && !p.fillsLine(organization) && !introductionPrefixes.matchesEnd(before) && !strings.HasPrefix(after, ":"):
		return namedPartyScore * countTrue(!p.isSubjectLine && isSetApart)
	case clientPrefixes.matchesEnd(before):
		return namedPartyScore
	case isSetApart || isSelfIntroduction(before, after):
		return senderCompanyScore - countTrue(!tradeWords.occursIn(name))
	default:
		return proseMentionScore * countTrue(tradeWords.occursIn(name) && !endsWithEmployee(before))
	}
}

// isUnfinishedName reports whether name continues in after, as in "Oak Closing Connection" or "Initial Closing Disclosure".
func isUnfinishedName(name, after string) bool {
	nextWord := properWordPattern.FindString(after)
	return activityWords.matchesEnd(name) && !legalSuffixes.matchesEnd(name) && strings.HasPrefix(after, " "+nextWord) &&
		isTitleCaseNoun(nextWord) && !isCommonWord(nextWord)
}

// isSelfIntroduction reports whether the text around a company name reads like "this is Bree at" or "Bree at <name>.".
// Any other sentence that names a person at a company can be about a third party.
func isSelfIntroduction(before, after string) bool {
	isWholeClause := !isSentenceLike(before[strings.LastIndexAny(before, ",-")+1:]) && !startsInLowercase(strings.TrimSpace(after))
	return introductionPrefixes.matchesEnd(before) && selfIntroductions.matchesEnd(before) ||
		endsWithEmployee(before) && (isWholeClause || selfIntroductions.occursIn(before) || strings.Contains(before, " here "))
}

// endsWithEmployee reports whether the text before a company name ends like "Bree at".
func endsWithEmployee(before string) bool {
	words := strings.Fields(strings.NewReplacer(" here ", " ", " over ", " ").Replace(before))
	return len(words) >= 2 && introductionPrefixes.matchesEnd(before) && isProperName(restoreCase(words[len(words)-2]))
}
