package parser

import (
	"regexp"
	"strings"
)

const (
	uncuedIdentifierScore = 1
	referenceNumberScore  = 2
	orderNumberScore      = 4
	fileNumberScore       = 6
	minIdentifierLength   = 3
)

var (
	identifierPattern = regexp.MustCompile(`[A-Za-z\d]+(?:[-./][A-Za-z\d]+)*`)
	// codePattern matches an identifier that needs no label, such as "GH-40792".
	codePattern = regexp.MustCompile(`^[A-Z]{2,5}(?:\d{0,4}-\d{3}|\d{0,4}-?\d{2,}-?\d{2,})(?:-?[A-Z]{1,3})?$`)
	// spacedPrefixPattern matches the start of a labelled value such as "TX 27-1149".
	spacedPrefixPattern = regexp.MustCompile(`^[A-Z]{2,4}[ -]+$`)
	identifierFillers   = newPhraseSet(`number, no, num, nbr, id, is, it's, will be, code, ref, reference, under, as, on this,
		on this one, for this`)
	countedNouns = newPhraseSet(`pages, page, pgs, pg, miles, mi, signers, minutes, sheets`)

	// identifierRules score the words before an identifier. The first match counts, so "loan file" is not a file number.
	identifierRules = []phraseRule[int]{
		{-1, newPhraseSet(`loan, ln, loan file, lender, lender file, lenders file, lender order, fha case, va case, mortgage, min,
			account, acct, tracking, trk, fedex, ups, label, invoice, check, policy, license, commission, nmls, vendor, notary, agent,
			apn, parcel, gate, door, access, lockbox, pin, ext, box, room, suite, unit, apt, form, member`)},
		{fileNumberScore, newPhraseSet(`file, escrow, esc, gf, title, title order, escrow order, matter, commitment, settlement`)},
		{orderNumberScore, newPhraseSet(`order, ord, wo, job, assignment, case, signing number, signing id, closing number,
			closing id`)},
		{referenceNumberScore, newPhraseSet(`ref, reference, confirmation, conf, confirmed number, request, booking, ticket, po,
			transaction, appointment number, appointment id, appt number, appt id, deal, engagement`)},
	}
)

// findFileNumber returns the escrow or title file number, otherwise the order number, and never the loan number.
func findFileNumber(passages []*passage) string {
	var best bestCandidate[string]
	for _, p := range passages {
		if !hasDigit(p.masked) {
			continue
		}
		for _, bounds := range identifierPattern.FindAllStringIndex(p.masked, -1) {
			candidate := span{bounds[0], bounds[1]}
			text := p.text[candidate.start:candidate.end]
			if !hasDigit(text) || len(text) < minIdentifierLength || ordinalPattern.MatchString(text) || countedNouns.matchesStart(p.getTextAfter(candidate)) {
				continue
			}
			prefix := p.text[:candidate.start]
			if p.label.attribute == identifierAttribute && spacedPrefixPattern.MatchString(prefix) && !isCommonWord(prefix) {
				candidate.start = 0
			}
			best.consider(p.text[candidate.start:candidate.end], scoreIdentifier(p, candidate))
		}
	}
	return best.getUnambiguousValue(isEitherPrefix)
}

func scoreIdentifier(p *passage, candidate span) int {
	prefix := parenthesisPattern.ReplaceAllString(p.getPrefix(candidate), "")
	for _, rule := range identifierRules {
		if rule.phrases.matchesEndBefore(identifierFillers, getLastLine(prefix)) {
			return rule.value + countTrue(p.label.text != "")
		}
	}
	text := p.text[candidate.start:candidate.end]
	hasNumberSign := strings.HasSuffix(strings.TrimSpace(prefix), "#") && len(text) > minIdentifierLength
	isCode := codePattern.MatchString(text) || p.isSubjectLine && len(text) > len("12345") && strings.Contains(text, "-")
	if (hasNumberSign || isCode) && p.getSubject() != lenderSubject && p.getSubject() != notarySubject && p.getSubject() != returnSubject {
		return uncuedIdentifierScore
	}
	if p.section == orderSubject && identifierFillers.matchesAll(prefix) {
		return orderNumberScore
	}
	return 0
}
