package parser

import (
	"slices"
	"strings"
)

// The roles of an address.
const (
	unrelatedAddress role = "unrelated"
	propertyAddress  role = "property"
	officeAddress    role = "office"
	uncuedAddress    role = "uncued"
	signerAddress    role = "signer"
	probableAddress  role = "probable"
	meetingAddress   role = "meeting"
	signingAddress   role = "signing"
	changedAddress   role = "changed"
)

var (
	addressRolesBySubject = map[subject]role{
		signingSubject: signingAddress, signerSubject: signerAddress, clientSubject: uncuedAddress, propertySubject: propertyAddress,
		hirerSubject: officeAddress, titleCompanySubject: officeAddress,
		lenderSubject: unrelatedAddress, notarySubject: unrelatedAddress, thirdPartySubject: unrelatedAddress, returnSubject: unrelatedAddress,
	}
	meetingCues = newPhraseSet(`meet, meeting, sign at, signing at, signs at, signing is at, signing will be, sign in, signing in,
		go to, come to, come by, head to, be at, held at, take place, takes place, location, signing address, new address,
		correct address, staying, lives, live at, living at, resides, residence, their home, his home, her home, my home, our home,
		their house, his house, her house, my house, their apartment, his apartment, her apartment, their place, his place,
		her place, his office, her office, their office, at work, he's at, she's at, they're at, we're at, i'm at, is at, are at,
		appointment, appt, attend`)
	propertyCues = newPhraseSet(`property, property is at, prop, subject, buying, purchasing, selling, sold, refinancing, sale of,
		purchase of, refinance of, refi of, refi on, heloc on, loan on, closing on, house on, condo on, moved out, rental,
		collateral, secured by, vacant`)
	shippingCues = newPhraseSet(`return, returned, ship, shipped, send, sent, mail, mailed, drop, dropped, deliver, delivered,
		overnight, fedex, ups, back to, due back, originals, remit, invoice, invoices, bill, pick up, pickup, docs go to, package goes to`)
	companyAddressLabels = newPhraseSet(`company, firm, business, office, our`)
	footerPhrases        = newPhraseSet(`unsubscribe, privacy, copyright, all rights reserved, powered by, sent through, sent via,
		sent by, headquarters`)
	locationPrefixes = newPhraseSet(`at, in, to, address, address is, addr, near`)

	atPropertyPhrases = newPhraseSet(`same as property, same as the property, same as subject, at the property, at property,
		at subject, at the subject, sign there, signing there, meet there, meet them there, meet her there, meet him there`)
	sameAddressPhrases = newPhraseSet(`same, property, above, subject, on site`)
	signerHomePhrases  = newPhraseSet(`home, residence, house, mailing, borrower address, borrowers address, signers address`)
	atOfficePhrases    = newPhraseSet(`our office, our offices, my office, in office, our conference room, title office,
		escrow office`)
)

func classifyAddress(p *passage, candidate address, owner Owner) role {
	before := p.getTextBefore(candidate.span)
	prefix := p.getPrefix(candidate.span)
	labelRole, hasLabelRole := addressRolesBySubject[p.getSubject()]
	hasLabelRole = p.label.subject == returnSubject ||
		hasLabelRole && !slices.Contains([]attribute{typeAttribute, identifierAttribute, amountAttribute}, p.label.attribute)
	switch {
	case p.isSuperseded(candidate.span) || isShippingDestination(before):
		return unrelatedAddress
	case propertyCues.occursAfter(meetingCues, getLastStatement(before)) && !atPropertyPhrases.occursIn(before) && labelRole != signingAddress:
		return propertyAddress
	case hasLabelRole && !meetingCues.occursIn(before) || labelRole == signingAddress:
		return labelRole
	case !p.isSubjectLine && changePhrases.occursIn(getLastLine(prefix)+getFirstClause(p.getTextAfter(candidate.span))):
		return changedAddress
	case meetingCues.occursIn(before) && !p.isSubjectLine:
		return meetingAddress
	case isOwnerAddress(candidate, owner) || containsPerson(getFirstClause(getLineAbove(p, candidate.span)), owner.Name):
		return unrelatedAddress
	case p.isSubjectLine && candidate.hasStreet:
		return propertyAddress
	case p.isInSignature || companyAddressLabels.occursIn(p.label.text) ||
		footerPhrases.occursIn(before) || footerPhrases.matchesStart(p.getTextAfter(candidate.span)):
		return officeAddress
	case p.label.attribute == addressAttribute || p.label.attribute == addressPartAttribute:
		if slices.Contains([]role{unrelatedAddress, propertyAddress, officeAddress}, addressRolesBySubject[p.precedingSubject]) {
			return uncuedAddress
		}
		return probableAddress
	case locationPrefixes.matchesEnd(before) || len(p.dateTimes) > 0 && isSentenceLike(getLastLine(before)):
		return probableAddress
	case isInLetterhead(p, candidate):
		return officeAddress
	default:
		return uncuedAddress
	}
}

func isShippingDestination(before string) bool {
	hasPreposition := locationPrefixes.occursAfter(shippingCues, before) || strings.Contains(before, ":") || shippingCues.matchesEnd(before)
	return hasPreposition && shippingCues.occursAfter(meetingCues, before) && shippingCues.occursAfter(appointmentCues, before)
}

func isOwnerAddress(candidate address, owner Owner) bool {
	street := ToComparisonKey(getFirstClause(candidate.text))
	return slices.ContainsFunc(owner.Addresses, func(text string) bool { return strings.HasPrefix(ToComparisonKey(text), street) })
}

// isInLetterhead reports whether candidate directly follows the name of a company or a job title.
func isInLetterhead(p *passage, candidate address) bool {
	line := getLineAbove(p, candidate.span)
	organizations := findOrganizations(line)
	return !isSentenceLike(line) && len(organizations) > 0 && isWordless(line[organizations[len(organizations)-1].end:]) || jobTitles.matchesEnd(line)
}

// getLineAbove returns the words before s on its line, or else the nearest line above that has words.
func getLineAbove(p *passage, s span) string {
	text := p.getTextBefore(s)
	if p.previous != nil && p.label.text == "" {
		text = p.previous.masked + "\n" + text
	}
	return getLastLine(strings.TrimRight(text, " \n,-"))
}
