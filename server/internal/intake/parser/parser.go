// Package parser finds the fields of an order in the text of a confirmation.
//
// The text is split into messages, and each message into passages: labelled values and sentences.
// Each field scores its candidates by their label and the words around them, and stays blank when none qualifies.
package parser

import (
	"strings"
	"time"
	"unicode/utf8"

	"github.com/jackc/pgx/v5/pgtype"

	"inkroute.app/server/api"
)

// MaxTextBytes is the length of text that Parse reads. A confirmation states its order well before that.
const MaxTextBytes = 16_000

// The limits of api.ExtractedFields.
const (
	maxNameLength       = 120
	maxFileNumberLength = 60
	maxAddressLength    = 300
	maxSignerCount      = 12
)

// Owner is what the account says about the notary who imports the confirmation.
type Owner struct {
	Name         string
	BusinessName string
	Addresses    []string
	CompanyNames []string
}

// Parse returns the fields that text states. referenceTime is the instant of import, in the time zone of owner.
// A form feed in text starts an attachment, which the text before it overrides.
func Parse(text string, referenceTime time.Time, owner Owner) api.ExtractedFields {
	text = normalizeText(text[:min(len(text), MaxTextBytes)])
	messages := splitThread(text, referenceTime, owner)
	passages := listPassages(messages)

	documentType := findDocumentType(passages)
	companyName := findCompanyName(messages, owner)
	signerNames := findSignerNames(passages, documentType, companyName, owner)
	appointment := findAppointment(messages)
	fields := api.ExtractedFields{
		CompanyName: toOptionalText(companyName, maxNameLength),
		FileNumber:  toOptionalText(findFileNumber(passages), maxFileNumberLength),
		SignerNames: signerNames,
		SignerPhone: toOptional(findSignerPhone(passages, signerNames)),
		Address:     toOptionalText(findSigningAddress(passages, documentType, owner), maxAddressLength),
		StartsAt:    toOptional(appointment.getStartTime()),
		FeeCents:    findFeeCents(messages),
		DocType:     toOptional(documentType),
		DueBackAt:   toOptional(findDueBackTime(passages, appointment)),
	}
	if fields.StartsAt == nil && !appointment.day.IsZero() {
		year, month, day := appointment.day.Date()
		fields.AppointmentDate = &pgtype.Date{Time: time.Date(year, month, day, 0, 0, 0, 0, time.UTC), Valid: true}
	}
	if !isOrder(text, fields) {
		return api.ExtractedFields{SignerNames: []string{}}
	}
	return fields
}

func listPassages(messages []*message) []*passage {
	var passages []*passage
	for _, message := range messages {
		passages = append(passages, message.passages...)
	}
	return passages
}

// bestCandidate keeps the first value with the highest positive score.
type bestCandidate[Value any] struct {
	value Value
	score int
}

func (b *bestCandidate[Value]) consider(value Value, score int) {
	if score > b.score {
		b.value, b.score = value, score
	}
}

func toOptional[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}

func toOptionalText(text string, maxLength int) *string {
	if utf8.RuneCountInString(text) > maxLength {
		return nil
	}
	return toOptional(strings.TrimSpace(text))
}
