package parser

import (
	"time"

	"inkroute.app/server/api"
)

const openingByteCount = 300

var (
	signingVocabulary = newPhraseSet(`sign, signs, signed, signing, signings, signer, signers, notary, notaries, settlement,
		settlements, abstract, notarize, notarized, notarizing, notarization, closing, closings, closer, borrower, borrowers, escrow,
		title, scanbacks, docs`)
	fileWords       = newPhraseSet(`file, gf`)
	signerRoles     = newPhraseSet(signerRoleList)
	bulkMailPhrases = newPhraseSet(`unsubscribe, view in browser, email preferences`)
	// otherMailOpenings announce mail that a notary receives and that is not an order.
	otherMailOpenings = newPhraseSet(`upgrade, offer ends,
		remittance, payment sent, payment received, payment notification, payment confirmation,
		payment advice, payment has been, payment was, has been paid, was paid, you've been paid, sent you a payment, payout,
		past due, statement of account, monthly statement, receipt, check was mailed, mailed your check, 1099, w 9, as paid,
		newsletter, weekly, live class, online course, webinar, seminar, workshop, annual conference, training, register now, renew,
		renewal, expires soon, will expire, password, verification code, has shipped, was delivered, has been delivered,
		out for delivery, subscription, coupon, promo, join our, will be closed, holiday hours`)
	// receiptPhrases describe a payment for past work, or goods that the notary bought.
	receiptPhrases = newPhraseSet(`remittance, check mailed, check number, was mailed, was issued, was deposited, amount paid,
		paid on, paid in full, was paid, has been paid, sales tax, subtotal, card ending, estimated delivery,
		thank you for your order, thank you for your purchase`)
)

// isOrder reports whether fields are enough evidence that text offers or confirms a signing.
func isOrder(text string, fields api.ExtractedFields, referenceTime time.Time) bool {
	hasSigner := len(fields.SignerNames) > 0
	keyFactCount := countTrue(hasSigner, fields.Address != nil, fields.StartsAt != nil, fields.FileNumber != nil)
	factCount := keyFactCount + countTrue(fields.AppointmentDate != nil, fields.FeeCents != nil, fields.DocType != nil)
	hasUpcomingAppointment := fields.StartsAt != nil && fields.StartsAt.After(referenceTime) ||
		fields.AppointmentDate != nil && fields.AppointmentDate.Time.AddDate(0, 0, 1).After(referenceTime)
	switch {
	case !hasUpcomingAppointment && fields.Address == nil && receiptPhrases.occursIn(text):
		return false
	case fields.FileNumber == nil && bulkMailPhrases.occursIn(text) && !signerRoles.occursIn(text):
		return false
	case otherMailOpenings.occursIn(text[:min(len(text), openingByteCount)]):
		return fields.Address != nil && (hasSigner || fields.FileNumber != nil) && factCount >= 4
	case fields.DocType != nil || signingVocabulary.occursIn(text):
		return keyFactCount >= 2 || fields.FileNumber != nil || fields.DocType != nil && factCount >= 2 ||
			fields.StartsAt != nil && factCount >= 2
	default:
		return fields.FileNumber != nil && factCount >= 2 && fileWords.occursIn(text) ||
			(fields.FileNumber != nil || fields.FeeCents != nil) && keyFactCount >= 2 && factCount >= 3 ||
			keyFactCount >= 3 && !isSentenceLike(text)
	}
}

func countTrue(conditions ...bool) int {
	count := 0
	for _, condition := range conditions {
		if condition {
			count++
		}
	}
	return count
}
