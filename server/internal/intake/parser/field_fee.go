package parser

import (
	"slices"
	"strconv"

	"inkroute.app/server/internal/intake/ranking"
)

const (
	// maxFeeCents is above any fee for one signing, and below most loan and closing amounts.
	maxFeeCents = 1000_00
	// maxFeeListLength is the number of passages from the first part of a fee to the last.
	maxFeeListLength = 6
	// maxAmountCount and maxExtraCount bound the sums that are tried.
	maxAmountCount = 16
	maxExtraCount  = 4
)

// amountMention is an amount that is small enough to be a fee.
type amountMention struct {
	mention
	cents int
	// parts are the other amounts that add up to this one.
	parts    []*amountMention
	features featureList
}

// findFeeCents chooses among each amount alone, and each amount with a combination of extras.
func (c *confirmation) findFeeCents() *int {
	amounts := listAmountMentions(c.passages)
	mentions := make([]mention, len(amounts))
	for index, current := range amounts {
		mentions[index], current.parts = current.mention, findParts(current, amounts)
	}
	for _, current := range amounts {
		features := describeMention(current.mention, mentions)
		features.addCount("size", current.cents/25_00, 12)
		features.addIf(current.cents%5_00 != 0, "not a multiple of 5")
		features.addIf(current.cents < 10_00, "under 10")
		features.addIf(len(current.parts) > 0, "sum of others")
		features.addIf(slices.ContainsFunc(amounts, func(other *amountMention) bool { return slices.Contains(other.parts, current) }), "part of a sum")
		features.addIf(!slices.ContainsFunc(amounts, func(other *amountMention) bool {
			return other.cents > current.cents && !slices.Contains(unlikelyRoles, other.role)
		}), "largest")
		current.features = features.removeDuplicates()
	}
	candidates := newCandidateList[*int]()
	for _, base := range amounts {
		for _, extras := range listSubsets(listPossibleExtras(base, amounts)) {
			totalCents := base.cents + sumCents(extras)
			candidates.addSum(&totalCents, strconv.Itoa(totalCents), describeFee(base, extras, amounts))
			isTied := len(extras) == 0 && len(base.parts) == 0 && base.role == baseAmount && slices.ContainsFunc(mentions, base.isTiedWith)
			candidates.withholdLastIf(isTied || base.role == unrelatedAmount && closingFundsCues.occursIn(base.passage.getPrefix(base.span)))
		}
	}
	return candidates.chooseValue(c.ranker, ranking.Fee)
}

func describeFee(base *amountMention, extras, amounts []*amountMention) featureList {
	features := slices.Clone(base.features)
	features.addCount("extras", len(extras), maxExtraCount)
	for _, extra := range extras {
		features.addPrefixed("extra", extra.features)
		features.add("extra position", getRelativePosition(extra.mention, base.mention))
		features.add("base and extra", string(base.role+", "+extra.role))
	}
	for _, other := range amounts {
		isCounted := other.cents == base.cents || slices.Contains(base.parts, other) ||
			slices.ContainsFunc(extras, func(extra *amountMention) bool { return extra.cents == other.cents })
		if !isCounted {
			features.add("omitted", string(other.role)+", "+getRelativePosition(other.mention, base.mention))
			features.add("base and omitted", string(base.role+", "+other.role))
		}
	}
	return features
}

func listAmountMentions(passages []*passage) []*amountMention {
	var amounts []*amountMention
	for _, p := range passages {
		if len(amounts) == maxAmountCount {
			break
		}
		addAmount := func(found amount, amountRole role) {
			if found.cents <= maxFeeCents && hasCapacityFor(amountRole, len(amounts), maxAmountCount) {
				amounts = append(amounts, &amountMention{mention: mention{found.span, p, strconv.Itoa(found.cents), amountRole}, cents: found.cents})
			}
		}
		for index, found := range p.amounts {
			addAmount(found, classifyAmount(p, index))
		}
		for _, found := range p.listBareAmounts() {
			addAmount(found, classifyBareAmount(p, found))
		}
	}
	return amounts
}

// findParts returns the consecutive smaller amounts that add up to total, or nil.
func findParts(total *amountMention, amounts []*amountMention) []*amountMention {
	smaller := slices.DeleteFunc(slices.Clone(amounts), func(other *amountMention) bool {
		return other.cents >= total.cents || other.role == unitAmount || other.role == conditionalAmount
	})
	for start := range smaller {
		for end := start + 2; end <= len(smaller); end++ {
			if sumCents(smaller[start:end]) == total.cents {
				return smaller[start:end]
			}
		}
	}
	return nil
}

func sumCents(amounts []*amountMention) int {
	cents := 0
	for _, current := range amounts {
		cents += current.cents
	}
	return cents
}

// listPossibleExtras returns the amounts that can be added to base: those with a cue first, then smaller ones that follow it.
func listPossibleExtras(base *amountMention, amounts []*amountMention) []*amountMention {
	if base.role == extraAmount || base.role == conditionalAmount || base.role == includedAmount {
		return nil
	}
	var cued, following []*amountMention
	for _, other := range amounts {
		position := getRelativePosition(other.mention, base.mention)
		isNear := other.passage.index-base.passage.index <= maxFeeListLength
		switch {
		case other.cents == 0 || slices.Contains(other.parts, base) || slices.Contains(base.parts, other):
		case base.role == totalAmount && position != "newer message":
		case other.role == extraAmount:
			cued = append(cued, other)
		case other.cents == base.cents || other.role == totalAmount || other.role == conditionalAmount || other.role == supersededAmount:
		case position == "after" || other.cents < base.cents && (position == "newer message" || position == "below" && isNear):
			following = append(following, other)
		}
	}
	return takeFirst(append(cued, following...), maxExtraCount)
}
