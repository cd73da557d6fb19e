package parser

import (
	"regexp"
	"strings"

	"inkroute.app/server/api"
)

// The roles of a name.
const (
	unrelatedName      role = "unrelated"
	representedName    role = "represented"
	otherSideName      role = "other side"
	thirdPartyName     role = "third party"
	lowercaseName      role = "lowercase"
	absentName         role = "absent"
	addedSignerName    role = "added"
	senderName         role = "sender"
	mentionedName      role = "mentioned"
	uncuedName         role = "uncued"
	probableSignerName role = "probable"
	cuedSignerName     role = "cued"
	labelledSignerName role = "labelled"
)

const jobTitleList = `officer, processor, scheduler, coordinator, realtor, broker, agent, attorney, lawyer, paralegal, assistant,
		manager, director, president, closer, specialist, notary, notary public, esq, lpo, department, team`

var (
	jobTitles       = newPhraseSet(jobTitleList)
	thirdPartyRoles = newPhraseSet(jobTitleList, `witness, witnesses, interpreter, translator, nurse, caregiver, social worker,
		ask for, attn, contact, cc, lo`)
	signerPrefixes = newPhraseSet(signerRoleList, `client, clients, customer, customers, patient, resident, member, members, owner,
		owners, signing for, signing with, closing for, refi for, refinance for, heloc for, purchase for, mod for, modification for,
		mortgage for, package for, docs for, documents for, appointment for, appointment with, appt with, notarization for,
		notary for, signature of, signatures of, legal name, full name, his name, her name, their names, signed by, signing will be,
		signing are, signing is`)
	relativePrefixes = newPhraseSet(spouseList, relativeList)
	nameFillers      = newPhraseSet(`is, are, will be, name, names, named, his, her, their, the, our, my, just, only, here,
		on this one`)
	weakNamePrefixes = newPhraseSet(`for, with, meet, meeting, see, visit, attend, sign, signing, have, got, it's, re, confirmed,
		refi, refinance, heloc, purchase, mod`)
	signerSuffixes = newPhraseSet(signerRoleList, `will sign, will be signing, is signing, are signing, signs, sign, to sign, needs,
		need, wants to, want to, would like to, can sign, has to sign, have to sign, must sign, is selling, are selling, is buying,
		are buying, is refinancing, are refinancing, is purchasing, are purchasing, is closing, are closing, is ready, are ready,
		is expecting, are expecting, will meet you, is the signer, are the signers, is the only, is the borrower, is the seller,
		is the buyer, is our seller, is our buyer, is our borrower, are our, both`)
	// nonPersonPrefixes precede a place, a product or a person to report to.
	nonPersonPrefixes = newPhraseSet(`in, at, near, to, from, on, of, off, outside, around, by, via, through, the, a, an, use,
		using, call, text, email, per, thanks, thank you`)
	employerSuffixes = newPhraseSet(`from, of, in our office, at our office, referred, recommended, gave me, said, says,
		will send, will email, will call`)
	attendanceSuffixes = newPhraseSet(`will be present, will be there, will attend, will sit in, will let you in, will meet you,
		will translate, will interpret`)
	pastSigningSuffixes = newPhraseSet(`signed, has signed, have signed`)
	additionSuffixes    = newPhraseSet(`will also sign, will also be signing, is also signing, also signs, also needs to sign,
		also has to sign, must also sign, will sign too, is signing too, needs to sign too, has to sign too, will be signing too,
		will sign as well, will be signing as well, needs to sign as well, has been added, was added, will also need to sign,
		is on title`)
	additionPrefixes = newPhraseSet(`add, adding, added, also signing, additional signer, second signer`)
	absencePhrases   = newPhraseSet(`not signing, not sign, not be signing, won't sign, won't be signing, doesn't sign, isn't signing,
		no longer signing, signs nothing, non signing, not a signer, not need to sign, doesn't need to sign, separately,
		separate appointment, already signed, signed already, signed yesterday, signed last, pre signed, elsewhere, another notary,
		different notary, not with you, not attending, not present, not on the loan, not on title, deceased, passed away, is deployed,
		has been removed, info only, reference only, not attend, won't attend, cannot attend, can't attend, unable to attend,
		not be present, not be there, won't be there`)
	selfIntroductions = newPhraseSet(`this is, my name is, i'm, i am, it's, my name's`)
	// representedPattern matches the words after which a name is an alias, or a person for whom the signer acts.
	representedPattern = regexp.MustCompile(`(?i)(?:\b(?:fact|poa|aif|attorney|agent|guardian|conservator) (?:for|of)|` +
		`behalf of|estate of|\b[afn]/?k/?a|known as|\bof the)[ .:]*$`)
	// jointSigningPattern matches the words after the name of a person who signs together with the writer.
	jointSigningPattern = regexp.MustCompile(`(?i)^,? and (?:I|me|myself)(?: \w+){0,4} sign(?:ing)?\b`)
	appositionPattern   = regexp.MustCompile(`^,[^,]*,|^ \([^)]*\)`)
)

func classifyNameList(p *passage, list nameList, documentType api.DocumentType) role {
	before, after := getLastLine(p.getTextBefore(list.span)), getFirstLine(p.getTextAfter(list.span))
	remark := getRemark(after)
	prefix := p.label.text + " " + before
	isLabelled := hasSignerLabel(p)
	isThirdParty := thirdPartyRoles.matchesEndBefore(nameFillers, before) || thirdPartyRoles.matchesStart(remark) ||
		isLabelled && thirdPartyRoles.occursIn(remark)
	switch {
	case p == p.message.senderLine:
		return senderName
	case absencePhrases.occursIn(p.label.text+" "+remark) || pastSigningSuffixes.matchesStart(remark):
		return absentName
	case representedPattern.MatchString(before) && (isLabelled || len(findNameLists(before)) > 0):
		return representedName
	case isOtherSide(prefix, remark, documentType):
		return otherSideName
	case isThirdParty && !capacities.occursIn(remark):
		return thirdPartyName
	case attendanceSuffixes.matchesStart(remark) && relativePrefixes.matchesEnd(before) && !signingVocabulary.occursIn(remark):
		return thirdPartyName
	case isLabelled && p.getSubject() == signerSubject, representativeLabels.matchesEnd(p.label.text) && list.start == 0:
		return labelledSignerName
	case isLabelled:
		return cuedSignerName
	default:
		return classifyProseNameList(p, list, before, remark)
	}
}

var (
	capacities           = newPhraseSet(`attorney in fact, as agent, as manager, manager of, managing member, power of attorney`)
	representativeLabels = newPhraseSet(`as attorney in fact, as poa, as aif, as guardian, as conservator, as executor`)
)

func classifyProseNameList(p *passage, list nameList, before, remark string) role {
	hasWeakCue := weakNamePrefixes.matchesEnd(before) || relativePrefixes.matchesEndBefore(nameFillers, before)
	isTypedInLowercase := startsInLowercase(p.text[list.start:])
	switch {
	case signerPrefixes.matchesEndBefore(nameFillers, before) && !additionPrefixes.occursIn(before):
		return cuedSignerName
	case isTypedInLowercase:
		return lowercaseName
	case additionSuffixes.occursIn(remark) || additionPrefixes.occursIn(before) && !thirdPartyRoles.occursIn(remark),
		jointSigningPattern.MatchString(remark):
		return addedSignerName
	case thirdPartyRoles.occursIn(remark) && !signerSuffixes.matchesStart(remark) && !hasWeakCue:
		return thirdPartyName
	case selfIntroductions.matchesEnd(before) || strings.HasPrefix(remark, " here") || p.isInSignature ||
		containsPerson(p.message.sender, p.text[list.start:list.end]):
		return senderName
	case signerSuffixes.matchesStart(remark) || signerSuffixes.matchesStart(appositionPattern.ReplaceAllString(remark, "")):
		return cuedSignerName
	case list.isFamily, hasWeakCue && !strings.HasPrefix(remark, "'s"):
		return probableSignerName
	case isValueOfOtherLabel(p, list) || startsWithEmployer(getFirstClause(p.getTextAfter(list.span))):
		return unrelatedName
	case isListItem(before, remark) && isNextToOrderFact(p, list):
		return uncuedName
	case isListItem(before, remark) && (p.isSubjectLine || hasDigit(before) || classifyDocumentType(before+remark) != ""):
		return mentionedName
	case isWordless(remark) && (isWordless(before) || strings.HasSuffix(strings.TrimSpace(before), "-")):
		return senderName
	case isSentenceLike(p.text) && list.runs[len(list.runs)-1].isFullName() &&
		!nonPersonPrefixes.matchesEnd(before) && !employerSuffixes.matchesStart(remark):
		return mentionedName
	default:
		return unrelatedName
	}
}

// startsWithEmployer reports whether the text after a name reads like "at Oak Title".
func startsWithEmployer(after string) bool {
	organizations := findOrganizations(after)
	return len(organizations) > 0 && introductionPrefixes.matchesAll(after[:organizations[0].start])
}

func isValueOfOtherLabel(p *passage, list nameList) bool {
	switch {
	case p.label.attribute == addressAttribute || p.label.attribute == companyAttribute:
		return true
	case p.label.subject == noSubject:
		return p.label.text != "" && list.start == 0
	default:
		return p.label.subject != signingSubject && p.label.subject != orderSubject && p.label.attribute != identifierAttribute
	}
}

func hasSignerLabel(p *passage) bool {
	switch subject := p.getSubject(); p.label.attribute {
	case noAttribute:
		return p.label.subject == signerSubject || p.label.subject == clientSubject || subject == signerSubject && labelVocabulary.matchesAll(p.label.text)
	case nameAttribute:
		return subject == signerSubject || subject == clientSubject && !strings.Contains(p.label.text, "contact") ||
			(subject == noSubject || subject == signingSubject || p.section == orderSubject) && plainNameLabels.matchesAll(p.label.text)
	default:
		return false
	}
}

var plainNameLabels = newPhraseSet(`name, names, your, full, first, legal, 1, 2`)

// getRemark returns the words after a name, up to the next full name.
func getRemark(after string) string {
	after, _, _ = strings.Cut(after, ";")
	for _, run := range findNameRuns(after) {
		if run.isFullName() {
			return after[:run.start]
		}
	}
	return after
}

// isOtherSide reports whether a name is given as the buyer at a seller's signing, or as the seller at a buyer's.
func isOtherSide(prefix, remark string, documentType api.DocumentType) bool {
	otherSide := map[api.DocumentType]phraseSet{api.DocumentTypeSeller: buyerPhrases, api.DocumentTypePurchase: sellerPhrases}[documentType]
	isBothSides := buyerPhrases.occursIn(prefix) && sellerPhrases.occursIn(prefix) && !isSentenceLike(prefix[strings.IndexByte(prefix, ' ')+1:])
	return !isBothSides && otherSide.matchesEndBefore(plainNameFillers, prefix) || strings.HasPrefix(remark, " (") && otherSide.matchesStart(remark)
}

var plainNameFillers = newPhraseSet(`is, are, name, names, 1, 2`)

// isListItem reports whether punctuation or other values set a name apart from the words around it.
func isListItem(before, after string) bool {
	before, after = strings.TrimSpace(before), strings.TrimSpace(after)
	return (before == "" || strings.ContainsAny(before[len(before)-1:], ",;:-/_.0123456789")) &&
		(after == "" || strings.ContainsAny(after[:1], ",;-/_.(@") || locationPrefixes.matchesStart(after) || classifyDocumentType(getFirstClause(after)) != "")
}

// isNextToOrderFact reports whether an address follows list, or list stands between the other facts of a terse order.
func isNextToOrderFact(p *passage, list nameList) bool {
	hasFactAfter := strings.ContainsRune(p.masked[list.end:], maskCharacter) && len(p.addresses)+len(p.dateTimes)+len(p.amounts) > 0
	nextLine := getFirstLine(strings.TrimLeft(p.getTextAfter(list.span), "\n, "))
	isSignature := len(findOrganizations(getFirstClause(nextLine))) > 0 || jobTitles.occursIn(getFirstClause(nextLine))
	isAfterFacts := len(p.addresses) > 0 && len(p.dateTimes) > 0 && !strings.HasSuffix(strings.TrimSpace(p.getTextBefore(list.span)), "-")
	return (hasFactAfter || isAfterFacts) && !isSignature
}
