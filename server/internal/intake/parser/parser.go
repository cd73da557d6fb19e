// Package parser finds the fields of an order in the text of a confirmation.
//
// The text is split into messages, and each message into passages: labelled values and sentences.
// Each field scores its candidates by their label and the words around them, and stays blank when none qualifies.
package parser

import (
	"slices"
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
	wraps := findPossibleWraps(strings.Split(text, "\n"))
	if !slices.Contains(owner.CompanyNames, companyName) && mayBeTruncated(companyName, wraps) {
		companyName = ""
	}
	if slices.ContainsFunc(signerNames, func(name string) bool { return mayBeTruncated(name, wraps) }) {
		signerNames = []string{}
	}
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
	if !isOrder(text, fields, referenceTime) {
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
	// tiedValues are the later values with the same score.
	tiedValues []Value
}

func (b *bestCandidate[Value]) consider(value Value, score int) {
	if score > b.score {
		*b = bestCandidate[Value]{value: value, score: score}
	} else if score == b.score {
		b.tiedValues = append(b.tiedValues, value)
	}
}

// getUnambiguousValue returns the zero value when a value that is not equivalent to the best has the same score.
func (b *bestCandidate[Value]) getUnambiguousValue(isEquivalent func(a, b Value) bool) Value {
	if slices.ContainsFunc(b.tiedValues, func(tied Value) bool { return !isEquivalent(b.value, tied) }) {
		var zero Value
		return zero
	}
	return b.value
}

// isEitherPrefix reports whether a starts with b or b with a, ignoring case and punctuation.
func isEitherPrefix(a, b string) bool {
	a, b = ToComparisonKey(a), ToComparisonKey(b)
	return strings.HasPrefix(a, b) || strings.HasPrefix(b, a)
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
