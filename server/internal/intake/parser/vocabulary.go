package parser

import (
	"cmp"
	"strings"

	"inkroute.app/server/internal/intake/lexicon"
)

const sentenceOpenerList = `the, this, that, these, there, they, they're, their, he, he's, his, she, she's, her, we, we'll, we're,
		our, you, you'll, you're, your, it, it's, i'll, i'm, my, please, pls, thanks, thank, can, could, would, if, let, call, ask,
		bring, docs, documents, fee, pay, pays, scans, scanbacks, return, ship, drop, signer, signers, signing, borrower, borrowers,
		file, order, reply`

var (
	sentenceOpeners = newPhraseSet(sentenceOpenerList)

	// commonWords are not part of a name, even when they are capitalized at the start of a sentence or in a heading.
	commonWords = newPhraseSet(sentenceOpenerList, `about, above, accept, access, account, action, actually, add, added, adding,
		after, afternoon, again, alert, all, already, also, am, an, and, another, any, anyone, apologies, appreciate, are, around,
		arrive, arrives, as, asap, ask, attached, attention, attn, avail, away, awesome, bad, because, been, before, being, below,
		between, black ink, blue ink, book, booked, booking, both, but, calendar, called, cancel, canceled, cancelled, cannot, can't,
		change, changed, check, click, come, complete, completed, confirm, confirming, congratulations, copies, copy, correction,
		cover, dashboard, dear, decline, delivered, department, dept, desk, did, directions, dispatch, does, done, don't, download,
		during, each, either, engagement, evening, every, everyone, everything, fine, following, form, forwarded, forwarding,
		friendly, fw, fwd, fyi, get, give, glad, go, going, good, got, great, greetings, had, happy, has, have, heads, hello, help,
		here, here's, hey, hi, him, hope, hours, how, however, hybrid, i'd, i've, in, inbox, incl, included, includes, individually,
		instead, interested, into, just, keep, know, later, leave, like, log, login, look, looking, looks, make, map, married, me,
		might, more, morning, moved, much, near, need, needs, never, next, night, none, noon, not, note, nothing, notice,
		notification, now, off, ok, okay, once, one, only, open, opportunity, opt, orders, out, over, paid, paying, payments,
		pending, per, perfect, pgs, plan, plus, plz, pm, portal, profile, provided, public, put, quick, reach, read, regarding,
		regards, remember, req, review, rush, said, same, says, scheduling, see, sending, senior, shall, should, signed, signs,
		since, sincerely, single, some, sorry, sounds, still, stop, sure, take, tba, tbd, team, tell, text, than, that's, them, then,
		they'll, those, three, through, thx, today, tomorrow, tonight, too, two, txt, unfortunately, unknown, unmarried, until, up,
		update, upon, urgent, us, use, very, via, view, want, wants, was, welcome, were, which, while, why, with, within, without,
		won't, works, yeah, yep, yes, yesterday, yet, husband, wife, man, woman, mother, father, mom, dad, daughter, sister, brother,
		aunt, uncle, grandma, grandpa, president, member, managing, successor, executor, executrix, guardian, director, specialist,
		esq, lpo, ceo, phd, dds, md, refi, refinance, heloc, purchase, sale, reverse, modification, mod, equity, hecm, fha, va, usda,
		conventional, poa, aif, affidavit, deed, power, durable, directive, apostille, notarize, notarized, application, general,
		spanish, usps, imessage, sms, lte, monday, tuesday, wednesday, thursday, friday, saturday, sunday`)

	// nameHomographs are label words that are also given names or surnames.
	nameHomographs = newPhraseSet(`price, street, case, place, day, best, field, lock, bill, post`)
)

// isCommonWord reports whether word is everyday or form vocabulary.
func isCommonWord(word string) bool {
	words := splitWords(word)
	return commonWords.coversWords(words) || labelVocabulary.coversWords(words)
}

// classifySpelling returns the lists that have word, such as "given+ordinary" for "Rose", or "unlisted".
func classifySpelling(word string) string {
	firstPart, _, _ := strings.Cut(word, "-")
	key := ToComparisonKey(firstPart)
	var lists featureList
	lists.addIf(len(key) <= 1, "initial")
	lists.addIf(lexicon.GivenNames.Contains(key), "given")
	lists.addIf(lexicon.Surnames.Contains(key), "surname")
	lists.addIf(lexicon.OrdinaryWords.Contains(key), "ordinary")
	return cmp.Or(strings.Join(lists, "+"), "unlisted")
}

// describeSpelling returns the features that tell the name of a person from that of a company or a place.
func describeSpelling(words []string) featureList {
	first, last := classifySpelling(words[0]), classifySpelling(words[len(words)-1])
	features := featureList{"first spelling=" + first, "last spelling=" + last, "spellings=" + first + " " + last}
	features.addIf(lexicon.Cities.Contains(ToComparisonKey(strings.Join(words, ""))), "city")
	for _, word := range words {
		features.add("any spelling", classifySpelling(word))
	}
	return features
}

// isOnlyOrdinaryWord reports whether word is an English word that is not also a name.
func isOnlyOrdinaryWord(word string) bool {
	return classifySpelling(word) == "ordinary"
}
