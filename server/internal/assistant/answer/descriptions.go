package answer

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"inkroute.app/server/internal/assistant/period"
	"inkroute.app/server/internal/assistant/query"
	"inkroute.app/server/internal/assistant/records"
	"inkroute.app/server/internal/money"
	"inkroute.app/server/internal/postgres/db"
)

const (
	// maxDescribedCount is the number of records that an answer describes in full.
	maxDescribedCount = 3
	dateTimeLayout    = "Monday, " + period.DateLayout + " at 3:04 PM"
	notRecorded       = "not recorded"
)

// description is a record in words.
type description struct {
	// summary is one line for a list.
	summary string
	// In a look-up, lead states the requested field before the summary, and details follow it.
	lead, details string
}

// describeRecords describes the latest of found in full.
func (c composer) describeRecords(ctx context.Context, found []records.Record) (string, error) {
	var paragraphs []string
	for _, record := range found[max(0, len(found)-maxDescribedCount):] {
		text, err := c.describeRecord(ctx, record)
		if err != nil {
			return "", err
		}
		paragraphs = append(paragraphs, text.lead, joinPresent(" ", text.summary+".", text.details))
	}
	return joinPresent("\n\n", paragraphs...), nil
}

// listRecords lists the soonest of upcoming records, and the latest of any others.
func (c composer) listRecords(ctx context.Context, found []records.Record) (string, error) {
	listed := found[max(0, len(found)-maxListedCount):]
	if c.Topic.IsUpcoming() {
		listed = found[:len(listed)]
	}
	var lines []string
	for _, record := range listed {
		text, err := c.describeRecord(ctx, record)
		if err != nil {
			return "", err
		}
		lines = append(lines, text.summary)
	}
	return formatList(lines, len(found)), nil
}

func (c composer) describeRecord(ctx context.Context, record records.Record) (description, error) {
	date := record.Time.Format(period.DateLayout)
	switch row := record.Row.(type) {
	case *db.InvoiceSummary:
		return c.describeInvoice(record, row), nil
	case *db.ListAssistantPaymentsRow:
		summary := fmt.Sprintf("%s from %s on %s", money.Format(row.AmountCents), getCompanyName(record), date)
		return description{summary: summary, details: fmt.Sprintf("It paid %s by %s.", row.Number, getLabel(row.Method))}, nil
	case *db.ListAssistantTripsRow:
		summary := joinPresent(" ", formatQuotient(row.MileTenths, 1, records.Miles), formatIfPresent("to %s", row.Destination), "on "+date)
		return description{summary: summary, details: formatIfPresent("Purpose: %s.", joinPresent(", ", row.Purpose, getSignerNames(record)))}, nil
	case *db.ListAssistantExpensesRow:
		summary := joinPresent(" ", money.Format(row.AmountCents), formatIfPresent("at %s", row.Vendor), "on "+date)
		return description{summary: summary, details: "Category: " + getLabel(row.Category) + "."}, nil
	case *db.Company:
		return describeCompany(row), nil
	case *records.JournalEntry:
		return c.describeJournalEntry(ctx, record)
	}
	if len(record.Orders) == 0 {
		return description{summary: fmt.Sprintf("An adjustment of %s on %s", money.Format(record.Amount), date)}, nil
	}
	return c.describeOrder(record, record.Orders[0]), nil
}

func (c composer) describeOrder(record records.Record, order *records.Order) description {
	timing := "no time set"
	switch {
	case c.Topic == query.Documents:
		timing = "due back: " + c.formatInstant(order.DueBackAt)
	case order.StartsAt != nil:
		timing = c.formatInstant(order.StartsAt)
	case order.AppointmentDate.Valid:
		timing = order.ServiceTime.Format(period.DateLayout)
	}
	status := getLabel(order.Status)
	if order.IsPaid {
		status += " and paid"
	}
	address, fileNumber := formatIfPresent("It’s at %s.", order.Address), formatIfPresent("The file number is %s.", order.FileNumber)
	lead := map[query.Detail]string{
		query.Fee:            "The fee is " + money.Format(order.FeeCents) + ".",
		query.Address:        address,
		query.File:           fileNumber,
		query.Phone:          "The signer’s phone number is " + cmp.Or(order.SignerPhone, notRecorded) + ".",
		query.TrackingNumber: "The tracking number is " + cmp.Or(order.TrackingNumber, notRecorded) + ".",
		query.DueBack:        "The deadline for the documents is " + c.formatInstant(order.DueBackAt) + ".",
		query.Duration:       "It’s booked for " + formatCount(int(order.DurationMinutes), "minute") + ".",
	}[c.Detail]
	if c.Topic == query.Documents {
		lead = ""
	}
	overview := fmt.Sprintf("%s for %s, %s, %s.", capitalize(getLabel(order.DocType)), getCompanyName(record), money.Format(order.FeeCents), status)
	details := slices.DeleteFunc([]string{overview, address, fileNumber}, func(sentence string) bool { return sentence == lead })
	return description{lead: lead, summary: cmp.Or(getSignerNames(record), "Signing") + ", " + timing, details: joinPresent(" ", details...)}
}

func (c composer) describeInvoice(record records.Record, invoice *db.InvoiceSummary) description {
	dueDate := invoice.DueDate.Time.Format(period.DateLayout)
	total := money.Format(invoice.TotalCents)
	state := total + ", " + getLabel(invoice.Status)
	var progress string
	switch {
	case records.IsInvoiceOpen(invoice):
		state = fmt.Sprintf("%s due %s", money.Format(invoice.TotalCents-invoice.PaidCents), dueDate)
		if lateDayCount := period.CountDays(invoice.DueDate.Time, c.account.Now); lateDayCount > 0 {
			state += ", " + formatCount(lateDayCount, "day") + " overdue"
		}
		progress = fmt.Sprintf("It’s %s, with %s of %s received.", getLabel(invoice.Status), money.Format(invoice.PaidCents), total)
	case invoice.LastPaidOn.Valid:
		progress = fmt.Sprintf("It was due %s and paid %s, so nothing is left.", dueDate, invoice.LastPaidOn.Time.Format(period.DateLayout))
	}
	termsDays := period.CountDays(invoice.IssueDate.Time, invoice.DueDate.Time)
	return description{
		summary: fmt.Sprintf("%s to %s: %s", invoice.Number, getCompanyName(record), state),
		details: joinPresent(" ", progress,
			fmt.Sprintf("Dated %s, net %d.", invoice.IssueDate.Time.Format(period.DateLayout), termsDays),
			formatIfPresent("It covers %s.", getSignerNames(record))),
	}
}

func describeCompany(company *db.Company) description {
	return description{summary: company.Name, details: fmt.Sprintf("Contact: %s. Phone: %s. Billing email: %s. Terms: net %d.",
		cmp.Or(company.ContactName, notRecorded), cmp.Or(company.Phone, notRecorded), cmp.Or(company.BillingEmail, notRecorded), company.TermsDays)}
}

// describeJournalEntry states the ID digits only on request, because the answer is saved in the chat history.
func (c composer) describeJournalEntry(ctx context.Context, record records.Record) (description, error) {
	seq, content, err := c.account.GetJournalContent(ctx, record.ID)
	if content == nil {
		return description{summary: fmt.Sprintf("Entry %d can’t be read", seq)}, err
	}
	identification := getLabel(string(content.IDType))
	if c.Detail == query.IDDigits && content.IDLast4 != nil {
		identification += " ending in " + *content.IDLast4
	}
	if content.IDExpiresOn != nil {
		identification += ", expires " + content.IDExpiresOn.Time.Format(period.DateLayout)
	}
	return description{
		summary: fmt.Sprintf("Entry %d: %s, %s (%s)", seq, content.SignerName, content.DocTitle, getLabel(string(content.ActType))),
		details: fmt.Sprintf("%s. ID: %s. Fee: %s.", c.formatInstant(&content.PerformedAt), identification, money.Format(int64(content.FeeCents))),
	}, nil
}

func (c composer) formatInstant(instant *time.Time) string {
	if instant == nil {
		return notRecorded
	}
	return instant.In(c.account.Now.Location()).Format(dateTimeLayout)
}

func getCompanyName(record records.Record) string {
	if record.Company == nil {
		return "a deleted company"
	}
	return record.Company.Name
}

func getSignerNames(record records.Record) string {
	var names []string
	for _, order := range record.Orders {
		names = append(names, order.SignerNames...)
	}
	return JoinNames(names, "and")
}
