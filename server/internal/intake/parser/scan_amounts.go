package parser

import (
	"regexp"
	"strings"
)

type amount struct {
	span
	cents int
}

// minBareDollars keeps a count or an hour from being read as an amount without a currency sign.
const minBareDollars = 20

var (
	amountPattern = regexp.MustCompile(`(?i)(?P<prefix>\$ ?|\busd ?)?` +
		`\b(?P<dollars>\d{1,3}(?:,\d{3}){1,2}|\d{1,9})(?:[.,](?P<cents>\d\d?))?(?P<scale>k| ?million)?\b` +
		`(?P<suffix> ?(?:dollars|bucks|usd)\b|\$)?`)
	// bareAmountPrefixes identify an amount that has no currency sign.
	bareAmountPrefixes = newPhraseSet(`fee, fee is, fee of, fee to, pay, pays, paying, pay is, pay you, pay u, rate is, do it for,
		it's, usual, i need, i charge, bill me, bill us, invoice me, invoice us, invoice for, give you, get you, offering`)
	bareAmountSuffixes = newPhraseSet(`flat, all in, total, cash, ok, okay`)
	periodNouns        = newPhraseSet(`days, business days, weeks`)
)

func (p *passage) scanAmounts() []amount {
	var amounts []amount
	for _, match := range findNumberMatches(amountPattern, p.masked) {
		if !p.isAmount(match) {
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

func (p *passage) isAmount(match patternMatch) bool {
	after := p.getTextAfter(match.span)
	switch {
	case match.groups["prefix"] != "" || match.groups["suffix"] != "":
		return true
	case p.label.attribute == amountAttribute && (match.groups["cents"] != "" || match.start == 0 && isWordless(after)):
		return true
	case match.getNumber("dollars") < minBareDollars || 100*match.getNumber("dollars") > maxFeeCents,
		countedNouns.matchesStart(after), periodNouns.matchesStart(after), strings.IndexAny(after, "%-") == 0,
		isCapitalized(strings.TrimPrefix(after, " ")) && !isCommonWord(tokenPattern.FindString(after)):
		return false
	default:
		prefix, suffix := p.getPrefix(match.span), getFirstClause(after)
		return bareAmountPrefixes.matchesEnd(prefix) || bareAmountSuffixes.matchesStart(suffix) && !streetSuffixes.occursIn(suffix) ||
			acceptancePrefixes.matchesEnd(prefix) && acceptanceSuffixes.matchesStart(suffix)
	}
}

// getAmountContext returns the words that belong to the amount at index and not to its neighbours.
func getAmountContext(p *passage, index int) (before, after string) {
	candidate := p.amounts[index]
	before, after = p.getPrefix(candidate.span), p.getTextAfter(candidate.span)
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
func splitBetweenAmounts(gap string) (suffix, prefix string) {
	if bounds := amountBoundaryPattern.FindStringIndex(gap); bounds != nil {
		return gap[:bounds[0]], gap[bounds[0]:]
	}
	return "", gap
}
