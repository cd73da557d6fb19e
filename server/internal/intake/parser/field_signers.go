package parser

import (
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"inkroute.app/server/api"
)

var (
	firstPersonNeeds = newPhraseSet(`i need, i have, i would like, i'd like, i want, i've got, we need, we have, i'm signing,
		i am signing, i'll be signing, i'm selling, and i, for me, i'm the`)
	signingVerbs = newPhraseSet(`signs, will sign, will be signing, is signing, are signing, must sign, has to sign, have to sign,
		needs to sign, need to sign, will need to sign`)
	spouseAndIPattern = regexp.MustCompile(`\b[Mm]y (?:wife|husband|spouse|partner),? (\p{Lu}\pL+(?: \p{Lu}[\pL'-]+)*),? and I\b`)
)

// findSignerNames returns the people with the best evidence of signing at this appointment. The result is never nil.
func findSignerNames(passages []*passage, documentType api.DocumentType, companyName string, owner Owner) []string {
	listsByRole := groupNameLists(passages, documentType, companyName, owner)
	absentNames, senderNames := slices.Concat(listsByRole[absentName]...), slices.Concat(listsByRole[senderName]...)
	candidates := selectSignerCandidates(listsByRole, absentNames, senderNames)
	if companyName == "" && len(listsByRole[labelledSignerName]) == 0 {
		candidates = addPrivateClient(candidates, passages, senderNames)
	}

	signerNames := []string{}
	for _, name := range slices.Concat(candidates, slices.Concat(listsByRole[addedSignerName]...)) {
		// A given name alone does not establish who is absent, so the whole list is in doubt.
		if slices.Contains(absentNames, strings.Fields(name)[0]) {
			return []string{}
		}
		isListed := slices.ContainsFunc(signerNames, func(listed string) bool { return isRepeatedName(listed, name) })
		if !isListed && utf8.RuneCountInString(name) <= maxNameLength {
			signerNames = append(signerNames, name)
		}
		if len(signerNames) == maxSignerCount {
			break
		}
	}
	if mayOmitSigner(signerNames, passages, documentType, owner) {
		return []string{}
	}
	return signerNames
}

// mayOmitSigner reports whether passages say that a person who is not in signerNames signs.
func mayOmitSigner(signerNames []string, passages []*passage, documentType api.DocumentType, owner Owner) bool {
	isOmitted := func(name string) bool {
		return !containsPerson(name, owner.Name) &&
			!slices.ContainsFunc(signerNames, func(listed string) bool { return containsPerson(listed, name) || containsPerson(name, listed) })
	}
	for _, p := range passages {
		if p.message.age > 0 || !signingVerbs.occursIn(p.masked) {
			continue
		}
		for _, list := range findNameLists(prepareNameText(p, owner)) {
			remark := appositionPattern.ReplaceAllString(getRemark(getFirstLine(p.getTextAfter(list.span))), "")
			if signingVerbs.matchesStart(remark) && slices.ContainsFunc(list.listFullNames(), isOmitted) &&
				classifyNameList(p, list, documentType) > senderName {
				return true
			}
		}
	}
	return false
}

// groupNameLists returns the names of each list in passages by role. Only absentName has given names without a surname.
func groupNameLists(passages []*passage, documentType api.DocumentType, companyName string, owner Owner) map[nameRole][][]string {
	listsByRole := map[nameRole][][]string{}
	for _, p := range passages {
		hasAbsence := absencePhrases.occursIn(p.masked)
		for _, list := range findNameLists(prepareNameText(p, owner)) {
			if names := list.listFullNames(); len(names) > 0 {
				role := classifyNameList(p, list, documentType)
				names = slices.DeleteFunc(names, func(name string) bool {
					return containsPerson(name, owner.Name) || role < cuedSignerName && containsPerson(companyName, name)
				})
				if len(names) > 0 {
					listsByRole[role] = append(listsByRole[role], names)
				}
			} else if hasAbsence && classifyNameList(p, list, documentType) == absentName {
				listsByRole[absentName] = append(listsByRole[absentName], list.runs[0].words)
			}
		}
	}
	return listsByRole
}

// selectSignerCandidates returns the names of the highest role. Below cuedSignerName the evidence is too weak to choose
// between people, so the result is nil when the same role or the next lower one has a list of other names.
func selectSignerCandidates(listsByRole map[nameRole][][]string, absentNames, senderNames []string) []string {
	var candidates []string
	lowestRole := mentionedName
	for role := labelledSignerName; role >= lowestRole; role-- {
		for _, names := range listsByRole[role] {
			names = slices.DeleteFunc(names, func(name string) bool {
				return slices.Contains(candidates, name) || slices.Contains(absentNames, name) ||
					role < cuedSignerName && slices.Contains(senderNames, name)
			})
			switch {
			case len(names) == 0:
			case role >= cuedSignerName:
				candidates, lowestRole = append(candidates, names...), role
			case len(candidates) > 0:
				return nil
			default:
				candidates, lowestRole = names, max(role-1, mentionedName)
			}
		}
	}
	return candidates
}

// isRepeatedName reports whether two names differ at most by a middle name. "Jr." makes another person.
func isRepeatedName(a, b string) bool {
	return containsPerson(a, b) && containsPerson(b, a) && (strings.EqualFold(a, b) || len(splitWords(a)) != len(splitWords(b)))
}

// prepareNameText masks the companies in p and the greeting of the owner.
func prepareNameText(p *passage, owner Owner) string {
	maskedCopy := passage{masked: p.getCapitalizedText()}
	for _, organization := range findOrganizations(maskedCopy.masked) {
		if !activityWords.matchesEnd(p.masked[organization.start:organization.end]) {
			maskedCopy.maskSpan(organization)
		}
	}
	greeting := getFirstClause(p.masked)
	if len(splitWords(greeting)) <= 3 && isSamePerson(greeting[strings.LastIndexByte(greeting, ' ')+1:], owner.Name) {
		maskedCopy.maskSpan(span{0, len(greeting)})
	}
	return maskedCopy.masked
}

// addPrivateClient adds the writer of a message without a company, when the writer is the one who needs the notary.
func addPrivateClient(signerNames []string, passages []*passage, senderNames []string) []string {
	for _, p := range passages {
		if sender := p.message.getSenderName(); !p.message.isFromOwner && isProperName(sender) {
			senderNames = append(senderNames, findNameLists(sender)[0].listFullNames()...)
		}
		if len(senderNames) == 0 || p.message.isFromOwner {
			continue
		}
		if match := spouseAndIPattern.FindStringSubmatch(p.text); match != nil {
			if lists := findNameLists(senderNames[0] + " and " + match[1]); len(lists) > 0 {
				return lists[0].listFullNames()
			}
		}
		if len(signerNames) == 0 && firstPersonNeeds.occursIn(p.masked) && !relativePrefixes.occursIn(strings.ReplaceAll(p.masked, "'s", "")) {
			return senderNames[:1]
		}
	}
	return signerNames
}
