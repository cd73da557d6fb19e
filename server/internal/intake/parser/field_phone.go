package parser

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
)

var (
	phonePattern = regexp.MustCompile(`(?:\+?\b1[ .-]?)?(?:\(\d{3}\)[ -]?|\b\d{3}[ .-])\d{3}[ .-]\d{4}\b|(?P<bare>(?:\+1|\b)[2-9]\d{9}\b)`)
	phoneCues    = newPhraseSet(`phone, ph, cell, mobile, tel, call, text, reach, reached, contact`)
	// signerPhoneCues and senderPhoneCues say whose number follows.
	signerPhoneCues = newPhraseSet(signerRoleList, `client, customer, his, her, their, him, them, he, she, they`)
	senderPhoneCues = newPhraseSet(`us, me, my, our, office, questions, problems, issues, scheduler, support, fax, lender, officer,
		agent, realtor, after hours, direct, son, daughter`)
	otherLineLabels = newPhraseSet(`fax, work, office`)
	mobileLabels    = newPhraseSet(`cell, mobile`)
)

// findSignerPhone returns the phone number of a signer as "(469) 555-0134", or "".
func findSignerPhone(passages []*passage, signerNames []string) string {
	bestText, bestScore := "", 0
	for _, p := range passages {
		for _, candidate := range p.phones {
			if score := scorePhone(p, candidate, signerNames); score > bestScore {
				bestText, bestScore = p.text[candidate.start:candidate.end], score
			}
		}
	}
	if bestScore == 0 {
		return ""
	}
	digits := ToComparisonKey(bestText)
	digits = digits[len(digits)-10:]
	return fmt.Sprintf("(%s) %s-%s", digits[:3], digits[3:6], digits[6:])
}

func (p *passage) scanPhones() []span {
	const phoneDigitCount = 10
	if countDigits(p.masked) < phoneDigitCount {
		return nil
	}
	var phones []span
	for _, match := range findNumberMatches(phonePattern, p.masked) {
		isCued := p.label.attribute == phoneAttribute || phoneCues.matchesEndBefore(phoneFillers, p.getTextBefore(match.span))
		if isCued || match.groups["bare"] == "" && (p.label.attribute != identifierAttribute || match.start > 0) {
			phones = append(phones, match.span)
			p.maskSpan(match.span)
		}
	}
	return phones
}

var phoneFillers = newPhraseSet(`is, at, number, him, her, them`)

func scorePhone(p *passage, candidate span, signerNames []string) int {
	before := p.getTextBefore(candidate)
	owner := p.getSubject()
	if owner == noSubject && p.label.text != "" {
		owner = p.precedingSubject
	}
	followsSigner := mentionsSigner(getLineAbove(p, candidate), signerNames) ||
		p.label.subject == noSubject && p.label.text != "" && p.previous != nil && mentionsSigner(p.previous.text, signerNames)
	switch {
	case senderPhoneCues.matchesEndBefore(phoneFillers, before),
		senderPhoneCues.occursAfter(signerPhoneCues, getLastLine(before)) && !followsSigner,
		strings.Contains(p.label.text, "fax"):
		return 0
	case owner == signerSubject || followsSigner:
		return 3 + countTrue(mobileLabels.occursIn(p.label.text)) - countTrue(otherLineLabels.occursIn(p.label.text))
	case signerPhoneCues.occursIn(getLastLine(before)) && !p.isInSignature:
		return 1
	default:
		return 0
	}
}

func mentionsSigner(text string, signerNames []string) bool {
	words := splitWords(strings.ReplaceAll(text, "'s", ""))
	return slices.ContainsFunc(signerNames, func(name string) bool { return slices.Contains(words, splitWords(name)[0]) })
}

// isContactLine reports whether text has nothing but phone numbers and email addresses.
func isContactLine(text string) bool {
	return isWordless(emailPattern.ReplaceAllString(phonePattern.ReplaceAllString(text, ""), ""))
}
