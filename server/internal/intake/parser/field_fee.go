package parser

import (
	"regexp"
	"slices"
	"strings"
)

type amount struct {
	span
	cents int
}

type amountRole int

const (
	unrelatedAmount amountRole = iota
	// extraAmount is added to the base fee.
	extraAmount
	uncuedAmount
	baseAmount
	totalAmount
)

const (
	// maxFeeCents is above any fee for one signing, and below most loan and closing amounts.
	maxFeeCents = 1000_00
	// maxFeeListGap is the number of passages from one part of a fee to the next.
	maxFeeListGap = 3
)

var (
	amountPattern = regexp.MustCompile(`(?i)(?P<prefix>\$ ?|\busd ?)?\b(?P<dollars>\d{1,3}(?:,\d{3}){1,2}|\d{1,9})(?:[.,](?P<cents>\d\d?))?(?P<scale>k| ?million)?\b(?P<suffix> ?(?:dollars|bucks|usd)\b|\$)?`)
	// bareAmountLeadIns identify an amount that has no currency sign.
	bareAmountLeadIns = newPhraseSet(`fee, fee is, fee of, fee to, pay, pays, paying, pay is, pay you, pay u, rate is, do it for, it's, usual, i need, i charge,
		bill me, bill us, invoice me, invoice us, invoice for, give you, get you, offering`)
	bareAmountEndings = newPhraseSet(`flat, all in, total, cash, ok, okay`)

	feeCues = newPhraseSet(`fee, fees, pay, pays, paying, paid, payment, payout, compensation, earn, earnings, rate, offer, offering, invoice,
		bill, charge, quote, quoted, approved, okayed, agreed, budget, base, signing, closing, notary, notarization, you a check,
		can do, could do, do it for, give you, get you, go up to, go to, meet you at, best, venmo, zelle`)
	totalCues = newPhraseSet(`total, in total, totaling, all in, altogether, in all, all inclusive, comes to, brings it to, bringing it to, making it, makes it`)
	extraCues = newPhraseSet(`print, printing, prints, edoc, edocs, e doc, e docs, scan, scans, scanning, scanback, scanbacks, fax, faxback,
		faxbacks, travel, mileage, distance, drive, trip, gas, rush, after hours, evening, late night, weekend, saturday, sunday, holiday, witness,
		bonus, surcharge, premium, parking, tolls, courier, drop off, dropoff, copies, copy, bilingual, second, piggyback`)
	additionCues  = newPhraseSet(`plus, add, adding, added, extra, additional, addl, another, more, on top`)
	inclusionCues = newPhraseSet(`includes, including, included, incl, inclusive, of which, covers, with`)
	// otherMoneyCues name money that is not the notary's.
	otherMoneyCues = newPhraseSet(`loan amount, loan amt, loan of, loan is, principal, price, cash to close, funds, cashier's, personal check, certified,
		collect, wire, wired, deposit, earnest, proceeds, payoff, credit limit, line amount, credit line, balance, coverage, insurance, e and o, bond,
		recording, escrow fee, title fee, settlement fee, origination, appraisal, monthly, closing costs, platform fee, processing fee,
		technology fee, service charge, owe, owes, unpaid, outstanding, last month, last week, year to date, ytd, subtotal, lifetime`)
	// conditionCues mark a sentence about what is paid or withheld when the signing goes wrong.
	conditionCues = newPhraseSet(`cancel, cancels, cancelled, canceled, cancellation, no show, no shows, no sign, non sign, not sign, doesn't sign,
		refuse, refuses, refusal, adjourned, rescind, rescinds, incomplete, not close, not fund, falls through, error, errors, mistake, mistakes,
		missed, missing, penalty, chargeback, deduct, deducted, deduction, docked, reduce, reduces, reduction, reduced by, be reduced, forfeit,
		are charged, be charged, late fee, late scans, late arrival, print only, trip only, travel only, first trip, last time, refer, referral, failure, if needed, if required, if requested, if applicable`)
	unitPriceEndings = newPhraseSet(`per, each, ea, a page, a mile, a signature, a stamp, page, mile, mi, signature, hr, hour, month, mo, year, yr`)
	raisePhrases     = newPhraseSet(`raise, raised, raising, increase, increased, increasing, bump, bumped, bumping, up, lowered, reduced, adjusted, approved, okayed, agreed`)
	differenceLeadIn = newPhraseSet(`by`)
)

func (p *passage) scanAmounts() []amount {
	var amounts []amount
	for _, match := range findMatches(amountPattern, p.masked) {
		after := p.getTextAfter(match.span)
		hasCurrency := match.groups["prefix"] != "" || match.groups["suffix"] != ""
		isLabelled := p.label.attribute == amountAttribute && (match.groups["cents"] != "" || match.start == 0 && isWordless(after))
		isCued := match.getNumber("dollars") >= 20 && !countedNouns.matchesStart(after) && !strings.HasPrefix(after, "%") && !periodNouns.matchesStart(after) &&
			(bareAmountLeadIns.matchesEnd(p.getLeadIn(match.span)) || bareAmountEndings.matchesStart(getFirstClause(after)))
		if !hasCurrency && !isLabelled && !isCued {
			continue
		}
		match.groups["cents"] = (match.groups["cents"] + "00")[:2]
		if match.groups["scale"] == "" {
			amounts = append(amounts, amount{match.span, 100*match.getNumber("dollars") + match.getNumber("cents")})
		}
		p.maskSpan(match.span)
	}
	return amounts
}

var periodNouns = newPhraseSet(`days, business days, weeks`)

// findFeeCents applies the messages from the oldest to the newest, so that a reply can replace the fee or add to it.
func findFeeCents(messages []*message) *int {
	var feeCents *int
	pendingExtraCents := 0
	for _, message := range slices.Backward(messages) {
		isUnansweredCounteroffer := message.age == 0 && message.isFromOwner && feeCents != nil
		base, extraCents := sumMessageFee(message, feeCents != nil)
		switch {
		case isUnansweredCounteroffer:
		case base.score > 0:
			feeCents = new(base.value + extraCents)
		// A reply that repeats the extra of the message before it approves that extra.
		case feeCents != nil && extraCents != pendingExtraCents:
			feeCents = new(*feeCents + extraCents)
		}
		pendingExtraCents = extraCents
	}
	return feeCents
}

// sumMessageFee returns the base fee of m and the extras to add to it. A stated total is a base fee without extras.
func sumMessageFee(m *message, isReply bool) (base bestCandidate[int], extraCents int) {
	hasTotal, lastFeeIndex := false, 0
	for passageIndex, p := range m.passages {
		if p.isSubjectLine && (base.score > 0 || isReply) {
			continue
		}
		for index, candidate := range p.amounts {
			role := classifyAmount(p, index)
			isChange := changePhrases.occursIn(p.label.text+" "+p.masked) || raisePhrases.occursIn(p.masked)
			score := int(role) + 2*countTrue(p.label.attribute == amountAttribute)
			// A loan package has other price lists, far from the fee of the notary.
			isInAnotherList := base.score > 0 && passageIndex-lastFeeIndex > maxFeeListGap && !isSentenceLike(p.text) && !notaryFeeLabels.occursIn(p.label.text+" "+p.masked)
			if role == unrelatedAmount || isInAnotherList && !isChange {
				continue
			}
			if base.score == 0 && passageIndex-lastFeeIndex > maxFeeListGap {
				extraCents = 0
			}
			lastFeeIndex = passageIndex
			switch {
			case role == extraAmount:
				extraCents += candidate.cents
			// In a negotiation the last word counts, whereas a form states its fee before its fine print.
			case score > base.score || isChange || role == totalAmount && !hasTotal || p.label.attribute != amountAttribute && base.score <= int(baseAmount):
				base, hasTotal = bestCandidate[int]{candidate.cents, score}, role == totalAmount
			}
		}
	}
	if hasTotal {
		return base, 0
	}
	return base, extraCents
}

func classifyAmount(p *passage, index int) amountRole {
	candidate := p.amounts[index]
	before, after := getAmountContext(p, index)
	wholeText := p.label.text + " " + p.masked
	isBreakdown := index > 0 && (inclusionCues.occursIn(p.masked[p.amounts[0].end:candidate.start]) && !additionCues.matchesEnd(before) ||
		isInParentheses(p.masked[p.amounts[0].end:candidate.start]) && !additionCues.matchesStart(p.masked[p.amounts[0].end:]))
	isPrimaryValue := index == 0 && p.label.attribute == amountAttribute && isWordless(p.getTextBefore(candidate.span))
	isRaised := raisePhrases.occursIn(wholeText) || changePhrases.occursIn(wholeText)
	switch {
	case candidate.cents > maxFeeCents, isBreakdown, p.isSuperseded(candidate.span), isRaised && originLeadIns.matchesEnd(before),
		otherMoneyCues.occursAfter(feeCues, before), otherMoneyCues.matchesStart(after), unitPriceEndings.matchesStart(after) && !feeCues.occursIn(after),
		conditionCues.occursIn(p.getLeadIn(candidate.span) + " " + after), !isPrimaryValue && len(p.amounts) == 1 && conditionCues.occursIn(wholeText) && isSentenceLike(before):
		return unrelatedAmount
	case totalCues.occursIn(before) || totalCues.matchesStart(after) || strings.HasSuffix(strings.TrimSpace(before), "="):
		return totalAmount
	case isExtraAmount(before, after, isPrimaryValue, index) || isRaised && differenceLeadIn.matchesEnd(before):
		return extraAmount
	case feeCues.occursIn(before) || feeCues.occursIn(after) || p.label.attribute == amountAttribute:
		return baseAmount
	default:
		return uncuedAmount
	}
}

var (
	amountFillers = newPhraseSet(`a, an, the, you, fee, fees, charge, of, is, for, allowance, reimbursement, pay, sets, set, 1, 2, required, yes`)
	targetLeadIns = newPhraseSet(`to, now, at`)
)

func isExtraAmount(before, after string, isPrimaryValue bool, index int) bool {
	before = parenthesisPattern.ReplaceAllString(before, "")
	switch {
	case additionCues.matchesEndBefore(amountFillers, before) || additionCues.matchesStart(after) && !strings.Contains(after, "plus"):
		return true
	case inclusionCues.occursIn(before) || negatedReturns.occursIn(before) || targetLeadIns.matchesEnd(before):
		return false
	case isPrimaryValue:
		return (extraCues.occursIn(before) || additionCues.occursIn(before)) && !baseFeeNames.occursIn(before)
	default:
		lastClause := before[strings.LastIndexAny(before, ",;")+1:]
		return extraCues.matchesEndBefore(amountFillers, lastClause) ||
			extraCues.occursIn(after) && (extraCues.matchesStart(after) || purposeLeadIns.matchesStart(after)) && !inclusionCues.occursIn(after) && !negations.occursIn(after) && !baseFeeNames.occursIn(after) && (index > 0 || !feeCues.occursIn(before) && purposeLeadIns.matchesStart(after))
	}
}

var (
	baseFeeNames    = newPhraseSet(`base, signing, notary, closing, notarization`)
	notaryFeeLabels = newPhraseSet(`notary, your, you, total fee, total pay, print, printing, edocs, travel, mileage, scanback, scanbacks, ok, okay`)
	purposeLeadIns  = newPhraseSet(`for`)
)

// getAmountContext returns the words that belong to the amount at index and not to its neighbours.
func getAmountContext(p *passage, index int) (before, after string) {
	candidate := p.amounts[index]
	before, after = p.getLeadIn(candidate.span), p.getTextAfter(candidate.span)
	if index > 0 {
		_, before = splitBetweenAmounts(p.masked[p.amounts[index-1].end:candidate.start])
	} else if p.label.text == "" {
		before = getLastLine(before)
	}
	if index+1 < len(p.amounts) {
		after, _ = splitBetweenAmounts(p.masked[candidate.end:p.amounts[index+1].start])
		return before, after
	}
	after, _ = splitBetweenAmounts(after + "\n")
	return before, after
}

var amountBoundaryPattern = regexp.MustCompile(`(?i)[,;(+=\n]| - | / |\b(?:plus|and|but)\b`)

// splitBetweenAmounts divides gap into the words of the amount before it and those of the amount after it.
func splitBetweenAmounts(gap string) (ending, leadIn string) {
	if bounds := amountBoundaryPattern.FindStringIndex(gap); bounds != nil {
		return gap[:bounds[0]], gap[bounds[0]:]
	}
	return "", gap
}

func isInParentheses(textBefore string) bool {
	return strings.LastIndexByte(textBefore, '(') > strings.LastIndexByte(textBefore, ')')
}
