package parser

import "strings"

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
	clientPrefixes = newPhraseSet(`behalf of, client, client is, title is, title company is, title co is, title by, for, to`)
)

func classifyCompany(p *passage, name span) role {
	before, after := getLastLine(p.getTextBefore(name)), getFirstLine(p.getTextAfter(name))
	switch {
	case platformPrefixes.matchesEnd(before):
		return "platform"
	case p == p.message.senderLine:
		return "sender"
	case hiringPrefixes.matchesEnd(p.label.text+" "+before) || hiringSuffixes.matchesStart(after):
		return "hiring cue"
	case thirdPartyPrefixes.occursIn(before):
		return role(thirdPartySubject)
	case p.getSubject() != noSubject:
		return role(p.getSubject())
	case p.label.attribute == companyAttribute:
		return "company label"
	case p.label.text != "":
		return "other label"
	case clientPrefixes.matchesEnd(before):
		return role(clientSubject)
	case isSelfIntroduction(before, after):
		return "introduction"
	case !isSentenceLike(before + after):
		return "set apart"
	default:
		return "in prose"
	}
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
