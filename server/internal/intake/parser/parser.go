// Package parser finds the fields of an order in the text of a confirmation.
//
// The text is split into messages, and each message into passages: labelled values and sentences.
// Each field lists its candidates with their evidence, a ranking.Ranker weighs them, and the field stays blank in doubt.
package parser

import (
	"strings"
	"time"
	"unicode/utf8"

	"github.com/jackc/pgx/v5/pgtype"
	"github.com/sourcegraph/conc"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/intake/ranking"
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

// confirmation is a text that has been split up, with what is needed to choose its fields.
type confirmation struct {
	text          string
	words         []string
	messages      []*message
	passages      []*passage
	identifiers   []mention
	nameWraps     []lineBreak
	referenceTime time.Time
	owner         Owner
	ranker        ranking.Ranker
}

// Parse returns the fields that text states. referenceTime is the instant of import, in the time zone of owner.
// A form feed in text starts an attachment, which the text before it overrides.
func Parse(text string, referenceTime time.Time, owner Owner, ranker ranking.Ranker) api.ExtractedFields {
	text = normalizeText(text[:min(len(text), MaxTextBytes)])
	messages := splitThread(text, referenceTime, owner)
	passages := listPassages(messages)
	c := &confirmation{
		text: text, words: splitWords(text), messages: messages, passages: passages, identifiers: listIdentifierMentions(passages),
		nameWraps: findNameWraps(text), referenceTime: referenceTime, owner: owner, ranker: ranker,
	}

	var fields api.ExtractedFields
	var tasks conc.WaitGroup
	documentType := c.findDocumentType()
	tasks.Go(func() { c.setParties(&fields, documentType) })
	tasks.Go(func() { c.setTimes(&fields) })
	tasks.Go(func() {
		fields.DocType = toOptional(documentType)
		fields.Address = toOptionalText(c.findSigningAddress(documentType), maxAddressLength)
	})
	tasks.Go(func() {
		fields.FileNumber = toOptionalText(c.findFileNumber(), maxFileNumberLength)
		fields.FeeCents = c.findFeeCents()
	})
	tasks.Wait()
	if !c.isOrder(fields) {
		return api.ExtractedFields{SignerNames: []string{}}
	}
	return fields
}

func (c *confirmation) setParties(fields *api.ExtractedFields, documentType api.DocumentType) {
	companyName := c.findCompanyName()
	fields.CompanyName = toOptionalText(companyName, maxNameLength)
	fields.SignerNames = c.findSignerNames(documentType, companyName)
	fields.SignerPhone = toOptional(findSignerPhone(c.passages, fields.SignerNames))
}

func (c *confirmation) setTimes(fields *api.ExtractedFields) {
	day := c.findAppointmentDay()
	startTime := c.findStartTime(day)
	fields.StartsAt, fields.DueBackAt = toOptional(startTime), toOptional(c.findDueBackTime(day, startTime))
	if startTime.IsZero() && !day.IsZero() {
		fields.AppointmentDate = &pgtype.Date{Time: time.Date(day.Year(), day.Month(), day.Day(), 0, 0, 0, 0, time.UTC), Valid: true}
	}
}

// listNamePassages returns the passages that can name a person or a company.
func (c *confirmation) listNamePassages() []*passage {
	var passages []*passage
	for _, m := range c.messages {
		passages = append(append(passages, m.senderLine), m.passages...)
	}
	return passages
}

func listPassages(messages []*message) []*passage {
	var passages []*passage
	for _, message := range messages {
		passages = append(passages, message.passages...)
	}
	return passages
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
