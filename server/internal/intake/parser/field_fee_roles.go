package parser

import "strings"

// The roles of an amount.
const (
	unrelatedAmount   role = "unrelated"
	supersededAmount  role = "superseded"
	unitAmount        role = "unit price"
	includedAmount    role = "included"
	conditionalAmount role = "conditional"
	// extraAmount is added to the base fee.
	extraAmount   role = "extra"
	uncuedAmount  role = "uncued"
	baseAmount    role = "base"
	changedAmount role = "changed"
	totalAmount   role = "total"
)

var (
	feeCues = newPhraseSet(`fee, fees, pay, pays, paying, paid, payment, payout, compensation, earn, earnings, rate, offer, offering,
		invoice, bill, charge, quote, quoted, approved, okayed, agreed, budget, base, signing, closing, notary, notarization,
		you a check, can do, could do, do it for, give you, get you, go up to, go to, meet you at, best, venmo, zelle`)
	totalCues = newPhraseSet(`total, in total, totaling, all in, altogether, in all, all inclusive, comes to, brings it to,
		bringing it to, making it, makes it`)
	extraCues = newPhraseSet(`print, printing, prints, edoc, edocs, e doc, e docs, scan, scans, scanning, scanback, scanbacks, fax,
		faxback, faxbacks, travel, mileage, distance, drive, trip, gas, rush, after hours, evening, late night, weekend, saturday,
		sunday, holiday, witness, bonus, surcharge, premium, parking, tolls, courier, drop off, dropoff, copies, copy, bilingual,
		second, piggyback`)
	additionCues  = newPhraseSet(`plus, add, adding, added, extra, additional, addl, another, more, on top`)
	inclusionCues = newPhraseSet(`includes, including, included, incl, inclusive, of which, covers, with`)
	// otherMoneyCues name money that is not the notary's.
	otherMoneyCues = newPhraseSet(`loan amount, loan amt, loan of, loan is, principal, price, cash to close, funds, cashier's,
		personal check, certified, collect, wire, wired, deposit, earnest, proceeds, payoff, credit limit, line amount, credit line,
		balance, coverage, insurance, e and o, bond, recording, escrow fee, title fee, settlement fee, origination, appraisal,
		monthly, closing costs, platform fee, processing fee, technology fee, service charge, owe, owes, unpaid, outstanding,
		last month, last week, year to date, ytd, subtotal, lifetime, monthly payment, down payment, first payment`)
	closingFundsCues = newPhraseSet(`cashier's, cash to close, earnest, payoff`)
	// conditionCues mark a sentence about what is paid or withheld when the signing goes wrong.
	conditionCues = newPhraseSet(`cancel, cancels, cancelled, canceled, cancellation, no show, no shows, no sign, non sign, not sign,
		doesn't sign, refuse, refuses, refusal, adjourned, rescind, rescinds, incomplete, not close, not fund, falls through, error,
		errors, mistake, mistakes, missed, missing, penalty, chargeback, deduct, deducted, deduction, docked, reduce, reduces,
		reduction, reduced by, be reduced, forfeit, are charged, be charged, late fee, late scans, late arrival, print only,
		trip only, travel only, first trip, last time, refer, referral, failure, if needed, if required, if requested, if applicable`)
	unitPriceSuffixes = newPhraseSet(`per, each, ea, a page, a mile, a signature, a stamp, page, mile, mi, signature, hr, hour, month,
		mo, year, yr`)
	raisePhrases = newPhraseSet(`raise, raised, raising, increase, increased, increasing, bump, bumped, bumping, up, lowered,
		reduced, adjusted, approved, okayed, agreed`)
	differencePrefixes = newPhraseSet(`by`)
	targetPrefixes     = newPhraseSet(`to, now, at`)
	purposeOpeners     = newPhraseSet(`for`)
	amountFillers      = newPhraseSet(`a, an, the, you, fee, fees, charge, of, is, for, allowance, reimbursement, pay, sets, set, 1, 2,
		required, yes`)
	baseFeeNames = newPhraseSet(`base, signing, notary, closing, notarization`)
)

func classifyAmount(p *passage, index int) role {
	candidate := p.amounts[index]
	before, after := getAmountContext(p, index)
	isLabelledValue := index == 0 && p.label.text != "" && isWordless(p.getTextBefore(candidate.span))
	switch {
	case otherMoneyCues.occursAfter(feeCues, before), otherMoneyCues.matchesStart(after):
		return unrelatedAmount
	case p.isSuperseded(candidate.span), p.changesFee() && originPrefixes.matchesEnd(before):
		return supersededAmount
	case unitPriceSuffixes.matchesStart(after) && !feeCues.occursIn(after):
		return unitAmount
	case isPartOfFirstAmount(p, index):
		return includedAmount
	case isConditionalAmount(p, index):
		return conditionalAmount
	case totalCues.occursIn(before) || totalCues.matchesStart(after) || strings.HasSuffix(strings.TrimSpace(before), "="):
		return totalAmount
	case isExtraAmount(before, after, isLabelledValue, index) || p.changesFee() && differencePrefixes.matchesEnd(before):
		return extraAmount
	case p.changesFee() || p.isAccepted(candidate.span):
		return changedAmount
	case feeCues.occursIn(before) || feeCues.occursIn(after) || p.label.attribute == amountAttribute:
		return baseAmount
	default:
		return uncuedAmount
	}
}

func classifyBareAmount(p *passage, found amount) role {
	switch {
	case p.isSuperseded(found.span):
		return supersededAmount
	case p.changesFee() || p.isAccepted(found.span):
		return changedAmount
	default:
		return bareNumberRole
	}
}

func (p *passage) changesFee() bool {
	return changePhrases.occursIn(p.label.text+" "+p.masked) || raisePhrases.occursIn(p.masked)
}

// isPartOfFirstAmount reports whether the amount at index breaks down the first, as in "$150 (includes $25 travel)".
func isPartOfFirstAmount(p *passage, index int) bool {
	if index == 0 {
		return false
	}
	gap := p.masked[p.amounts[0].end:p.amounts[index].start]
	return inclusionCues.occursIn(gap) && !additionCues.matchesEnd(gap) || isInParentheses(gap) && !additionCues.matchesStart(gap)
}

func isConditionalAmount(p *passage, index int) bool {
	before, after := getAmountContext(p, index)
	if len(p.amounts) == 1 && isSentenceLike(before) && p.label.attribute != amountAttribute {
		after = p.getTextAfter(p.amounts[index].span)
	}
	return conditionCues.occursIn(p.getPrefix(p.amounts[index].span) + " " + after)
}

func isExtraAmount(before, after string, isLabelledValue bool, index int) bool {
	before = parenthesisPattern.ReplaceAllString(before, "")
	switch {
	case additionCues.matchesEndBefore(amountFillers, before) || additionCues.matchesStart(after):
		return true
	case inclusionCues.occursIn(before) || negatedReturns.occursIn(before) || targetPrefixes.matchesEnd(before):
		return false
	case isLabelledValue:
		return (extraCues.occursIn(before) || additionCues.occursIn(before)) && !baseFeeNames.occursIn(before)
	case extraCues.matchesEndBefore(amountFillers, before[strings.LastIndexAny(before, ",;")+1:]):
		return true
	case !extraCues.occursIn(after) || inclusionCues.occursIn(after) || negations.occursIn(after) || baseFeeNames.occursIn(after):
		return false
	case index > 0:
		return extraCues.matchesStart(after) || purposeOpeners.matchesStart(after)
	default:
		return purposeOpeners.matchesStart(after) && !feeCues.occursIn(before)
	}
}
