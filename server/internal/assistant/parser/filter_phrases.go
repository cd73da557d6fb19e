package parser

import "inkroute.app/server/internal/assistant/query"

// filterPhrases lists the phrases that name each value of an attribute.
var filterPhrases = map[query.Attribute]map[string]string{
	query.DocType: {
		"refinance":         "refinance, refi, re fi, refinancing, refinanced",
		"purchase":          "purchase, buyer, buyer package, purchase package, buy side",
		"seller":            "seller, seller package, seller side, seller document",
		"heloc":             "heloc, he lock, home equity, equity line, home equity line, line of credit, home equity line of credit",
		"reverse_mortgage":  "reverse, reverse mortgage, hecm",
		"loan_modification": "modification, mod, loan mod, loan modification",
		"general":           "general, general notary, general notary work, general notarization, gnw",
	},
	query.OrderStatus: {
		"no_show":     "no show, noshow, no showed, not show, not show up, never showed, never showed up, stood me up, stood up, ghosted, ghost me, flaked, not shown, not shown up, did not turn up, no one showed, nobody showed, no call no show",
		"cancelled":   "cancel, cancelled, canceled, cancellation, cancelation, called off, scrubbed, fell through, fall through, fell apart",
		"rescheduled": "rescheduled, reschedule, postponed",
		"accepted":    "accepted, unscheduled, not scheduled, not yet scheduled",
	},
	query.InvoiceStatus: {
		"draft":   "draft, drafted, unsent",
		"partial": "partial, partially, partly, partially paid, partly paid, part paid, half paid, short paid, underpaid, partial payment, paid in part",
		"void":    "void, voided",
	},
	query.FeeKind: {
		"trip":  "trip fee, travel fee, trip charge",
		"print": "print fee",
	},
	query.CompanyKind: {
		"title":           "title company, title agency, title office, title client, title work, escrow company, escrow office",
		"signing_service": "signing service, signing company, signing agency",
		"lender":          "lender, mortgage company",
	},
	query.Method: {
		"check":          "check, cheque, paper check",
		"direct_deposit": "direct deposit, ach, eft, bank transfer",
		"zelle":          "zelle",
		"cash":           "in cash, by cash, with cash, cash payment, paid cash",
		"card":           "card, credit card, debit card",
	},
	query.Category: {
		"supplies": "supply, office supply, stationery",
		"postage":  "postage, shipping, mailing, mail, courier",
		"printing": "printing, print, toner, ink",
		"phone":    "phone bill, cell phone, cellphone, cell bill, cell phone bill, phone service, phone plan, cell service",
		"fees":     "dues, fee category, membership, subscription, on fee",
		"other":    "miscellaneous, misc, other category, other expense",
	},
	query.ActType: {
		"acknowledgment": "acknowledgment, acknowledgement, ack",
		"jurat":          "jurat",
		"oath":           "oath, affirmation",
		"copy_cert":      "copy certification, copy cert, certified copy",
	},
	query.IDType: {
		"drivers_license":    "driver license, driver licence, driving license, license",
		"state_id":           "state id, id card",
		"passport":           "passport",
		"military_id":        "military id",
		"personal_knowledge": "personal knowledge, personally known",
		"credible_witness":   "credible witness",
	},
	query.DocTitle: {
		"deed":              "deed",
		"deed of trust":     "deed of trust",
		"warranty deed":     "warranty deed",
		"affidavit":         "affidavit",
		"power of attorney": "power of attorney, poa",
	},
	query.DayPart: {
		"morning":   "morning",
		"afternoon": "afternoon, after lunch",
		"evening":   "evening, night",
	},
}
