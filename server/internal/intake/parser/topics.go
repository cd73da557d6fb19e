package parser

// topicRules group phrases, so that a rare one shares a weight with the frequent ones of its topic.
var topicRules = []phraseRule[string]{
	{"signer", signerRoles},
	{"third party", thirdPartyRoles},
	{"spouse", spouses},
	{"relative", relatives},
	{"absence", absencePhrases},
	{"negation", negations},
	{"lender", lenderWords},
	{"trade", tradeWords},
	{"venue", venueWords},
	{"meeting", meetingCues},
	{"property", propertyCues},
	{"shipping", shippingCues},
	{"footer", footerPhrases},
	{"appointment", appointmentCues},
	{"return", returnCues},
	{"other event", unrelatedCues},
	{"deadline", deadlinePrefixes},
	{"change", changePhrases},
	{"unset", unsetTimePhrases},
	{"fee", feeCues},
	{"extra", extraCues},
	{"other money", otherMoneyCues},
	{"condition", conditionCues},
	{"document", generalPhrases},
	{"receipt", receiptPhrases},
	{"other mail", otherMailOpenings},
	{"sign-off", signOffs},
	{"introduction", selfIntroductions},
	{"signing", newPhraseSet(`sign, signs, signing, signature, signatures, execute, executes, execution, notarize, notarized, swear`)},
	{"product", newPhraseSet(`refi, refinance, refinancing, heloc, equity, purchase, sale, reverse, hecm, mod, modification`)},
	{"hiring", newPhraseSet(`hired, hiring, hires, assigned, booked, engaged, engages, retained, selected, chose, picked, ordered,
		requested, contracted, contracting, pays, paying, paid, payable, payer, invoice, bill, billing`)},
	{"death", newPhraseSet(`late, deceased, decedent, died, death, passed, estate of, succession of`)},
	{"proxy", newPhraseSet(`poa, aif, attorney in fact, power of attorney, executor, executrix, administrator, administratrix,
		guardian, conservator, personal representative, on behalf of`)},
	{"past", newPhraseSet(`was, were, had, did, signed, completed, closed, funded, already, last, yesterday, ago, earlier, previous`)},
	{"doubt", newPhraseSet(`either, or, whichever, maybe, might, possibly, probably, tentative, tentatively, not sure, haven't,
		hasn't, yet, undecided, depending, depends, waiting, will confirm, let you know, finding out`)},
	{"correction", newPhraseSet(`sorry, apologize, apologies, mistake, wrong, typo, correction, corrected, meant, oops, disregard`)},
	{"pronoun", newPhraseSet(`he, she, they, he's, she's, they're, he'll, she'll, they'll, him, her, them, his, their`)},
}

var topicRulesByFirstWord = indexTopicRules()

func indexTopicRules() map[string][]phraseRule[string] {
	index := map[string][]phraseRule[string]{}
	for _, rule := range topicRules {
		for firstWord := range rule.phrases {
			index[firstWord] = append(index[firstWord], rule)
		}
	}
	return index
}

func assignTopics(tokens []token) {
	words := listTokenWords(tokens)
	for start, word := range words {
		for _, rule := range topicRulesByFirstWord[word] {
			for offset := range rule.phrases.measurePrefix(words[start:]) {
				tokens[start+offset].topics = append(tokens[start+offset].topics, rule.value)
			}
		}
	}
}
