package parser

import (
	"regexp"
	"slices"
	"strings"

	"inkroute.app/server/internal/intake/ranking"
)

// The roles of an identifier.
const (
	unrelatedIdentifier role = "unrelated"
	loanIdentifier      role = "loan"
	uncuedIdentifier    role = "uncued"
	codeIdentifier      role = "code"
	referenceIdentifier role = "reference"
	orderIdentifier     role = "order"
	fileIdentifier      role = "file"
)

const minIdentifierLength = 3

var (
	identifierPattern = regexp.MustCompile(`[A-Za-z\d]+(?:[-./][A-Za-z\d]+)*`)
	// codePattern matches an identifier that needs no label, such as "GH-40792".
	codePattern = regexp.MustCompile(`^[A-Z]{2,5}(?:\d{0,4}-\d{3}|\d{0,4}-?\d{2,}-?\d{2,})(?:-?[A-Z]{1,3})?$`)
	// spacedPrefixPattern matches the start of a labelled value such as "TX 27-1149".
	spacedPrefixPattern = regexp.MustCompile(`^[A-Z]{2,4}[ -]+$`)
	identifierFillers   = newPhraseSet(`number, no, num, nbr, id, is, it's, will be, code, ref, reference, under, as, on this,
		on this one, for this`)
	countedNouns = newPhraseSet(`pages, page, pgs, pg, miles, mi, signers, minutes, sheets`)

	// identifierRules classify the words before an identifier. The first match counts, so "loan file" is not a file number.
	identifierRules = []phraseRule[role]{
		{loanIdentifier, newPhraseSet(`loan, ln, loan file, lender file, lenders file, lender order, fha case, va case`)},
		{unrelatedIdentifier, newPhraseSet(`lender, mortgage, min,
			account, acct, tracking, trk, fedex, ups, label, invoice, check, policy, license, commission, nmls, vendor, notary, agent,
			apn, parcel, gate, door, access, lockbox, pin, ext, box, room, suite, unit, apt, form, member`)},
		{fileIdentifier, newPhraseSet(`file, escrow, esc, gf, title, title order, escrow order, matter, commitment, settlement`)},
		{orderIdentifier, newPhraseSet(`order, ord, wo, job, assignment, case, signing number, signing id, closing number,
			closing id`)},
		{referenceIdentifier, newPhraseSet(`ref, reference, confirmation, conf, confirmed number, request, booking, ticket, po,
			transaction, appointment number, appointment id, appt number, appt id, deal, engagement`)},
	}
)

// findFileNumber returns the escrow or title file number, otherwise the order number, and never the loan number.
func (c *confirmation) findFileNumber() string {
	candidates := newCandidateList[string]()
	hasCuedNumber := slices.ContainsFunc(c.identifiers, func(m mention) bool { return m.role == fileIdentifier || m.role == orderIdentifier })
	mentions := slices.DeleteFunc(slices.Clone(c.identifiers), func(m mention) bool {
		return m.role == loanIdentifier || m.role == referenceIdentifier && hasCuedNumber
	})
	for _, m := range mentions {
		features := describeMention(m, mentions)
		features.addCount("digits", countDigits(m.key), 11)
		features.addCount("letters", len(m.key)-countDigits(m.key), 6)
		features.addCount("hyphens", strings.Count(m.getText(), "-"), 2)
		features.addIf(m.getText() != strings.ToUpper(m.getText()), "has lowercase")
		features.addIf(isPartOfOtherMention(m, mentions), "part of another")
		candidates.add(m.getText(), m.key, features)
		candidates.withholdLastIf(m.role == fileIdentifier && m.passage.label.text != "" && slices.ContainsFunc(mentions, m.isTiedWith))
	}
	return candidates.chooseValue(c.ranker, ranking.FileNumber)
}

func listIdentifierMentions(passages []*passage) []mention {
	var mentions []mention
	for _, p := range passages {
		if !hasDigit(p.masked) || len(mentions) >= maxMentionCount {
			continue
		}
		for _, bounds := range identifierPattern.FindAllStringIndex(p.masked, -1) {
			found := trimLabelWords(p.text, span{bounds[0], bounds[1]})
			text := p.text[found.start:found.end]
			isCutAtLineEnd := getFirstLine(p.getTextAfter(found)) == "-"
			if !hasDigit(text) || isCutAtLineEnd ||
				len(text) < minIdentifierLength || ordinalPattern.MatchString(text) || countedNouns.matchesStart(p.getTextAfter(found)) {
				continue
			}
			prefix := p.text[:found.start]
			if p.label.attribute == identifierAttribute && spacedPrefixPattern.MatchString(prefix) && !isCommonWord(prefix) {
				found.start = 0
			}
			mentions = append(mentions, mention{found, p, ToComparisonKey(p.text[found.start:found.end]), classifyIdentifier(p, found)})
		}
	}
	return takeFirst(mentions, maxMentionCount)
}

// trimLabelWords removes a label that no space separates from identifier, as in "FILE/WV2709" and "CV-30442.Type".
func trimLabelWords(text string, identifier span) span {
	if head, _, hasSlash := strings.Cut(text[identifier.start:identifier.end], "/"); hasSlash && !hasDigit(head) && labelVocabulary.matchesAll(head) {
		identifier.start += len(head) + len("/")
	}
	if _, tail, hasPeriod := strings.Cut(text[identifier.start:identifier.end], "."); hasPeriod && !hasDigit(tail) && isCommonWord(tail) {
		identifier.end -= len(tail) + len(".")
	}
	return identifier
}

func classifyIdentifier(p *passage, identifier span) role {
	prefix := parenthesisPattern.ReplaceAllString(p.getPrefix(identifier), "")
	for _, rule := range identifierRules {
		if rule.phrases.matchesEndBefore(identifierFillers, getLastLine(prefix)) {
			return rule.value
		}
	}
	text := p.text[identifier.start:identifier.end]
	hasNumberSign := strings.HasSuffix(strings.TrimSpace(prefix), "#") && len(text) > minIdentifierLength
	if hasNumberSign || codePattern.MatchString(text) {
		return codeIdentifier
	}
	return uncuedIdentifier
}
