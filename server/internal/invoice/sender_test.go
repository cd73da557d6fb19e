package invoice_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/api"
	"inkroute.app/server/dev/apitest"
	"inkroute.app/server/internal/app"
	"inkroute.app/server/internal/invoice"
)

var pdfContent = []byte("%PDF-1.7\ninvoice")

type fixture struct {
	client  *apitest.Client
	inbox   *inbox
	company api.Change
	invoice api.Change
}

// newFixture signs in through a real SMTP server and creates a draft invoice.
func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	inbox, mailer := startSMTPServer(t)
	client := apitest.NewSignedInClient(t, func(dependencies *app.Dependencies) { dependencies.Mailer = mailer })
	require.Contains(t, (<-inbox.envelopes).Text, "sign-in code")
	company := apitest.BuildCompany("Smith & Sons <b>", nil)
	f := fixture{client: client, inbox: inbox, company: company, invoice: apitest.BuildInvoice(company.ID, nil)}
	client.MustPush(t, f.company, f.invoice)
	f.setBusinessName(t, "Reyes Notary")
	return f
}

func (f fixture) setBusinessName(t *testing.T, name string) {
	t.Helper()
	profile := api.Change{Type: api.RecordTypeProfiles, ID: f.client.Session.OwnerID}
	f.client.MustPush(t, apitest.BuildUpdate(profile, apitest.Values{"businessName": name}))
}

func (f fixture) sendInvoice(t *testing.T, sendID uuid.UUID) apitest.Response {
	t.Helper()
	return f.client.PostForm(t, "/invoices/"+f.invoice.ID.String()+"/send", map[string]string{"sendId": sendID.String()}, pdfContent)
}

func TestSendEmailsPDFWithAgentAsReplyTo(t *testing.T) {
	f := newFixture(t)

	require.Equal(t, http.StatusNoContent, f.sendInvoice(t, uuid.New()).StatusCode)

	envelope := <-f.inbox.envelopes
	assert.Equal(t, "<billing@example.com>", envelope.GetHeader("To"))
	assert.Equal(t, "<"+f.client.Session.Email+">", envelope.GetHeader("Reply-To"))
	assert.Equal(t, "Invoice INV-0001 from Reyes Notary", envelope.GetHeader("Subject"))
	assert.Contains(t, envelope.Text, "$150.00 is due by January 20, 2027")
	assert.Equal(t, pdfContent, envelope.Attachments[0].Content)
}

func TestSendMarksInvoiceSent(t *testing.T) {
	f := newFixture(t)
	cursor := f.client.Pull(t, "").Cursor

	f.sendInvoice(t, uuid.New())

	assert.NotNil(t, f.client.Pull(t, cursor).Records.Invoices[0].SentAt)
}

func TestCompanyNameStaysText(t *testing.T) {
	f := newFixture(t)

	require.Equal(t, http.StatusNoContent, f.sendInvoice(t, uuid.New()).StatusCode)

	envelope := <-f.inbox.envelopes
	assert.Contains(t, envelope.Text, "Hello Smith & Sons <b>,")
	assert.Empty(t, envelope.HTML)
}

func TestLineBreakInBusinessNameAddsNoHeader(t *testing.T) {
	f := newFixture(t)
	f.setBusinessName(t, "Reyes\r\nBcc: other@example.com")

	require.Equal(t, http.StatusNoContent, f.sendInvoice(t, uuid.New()).StatusCode)

	assert.Empty(t, (<-f.inbox.envelopes).GetHeader("Bcc"))
}

func TestFailedSendKeepsDraft(t *testing.T) {
	f := newFixture(t)
	f.inbox.isRefusing.Store(true)

	response := f.sendInvoice(t, uuid.New())

	apitest.RequireError(t, response, http.StatusBadGateway, api.ErrorCodeMailFailed)
	assert.Nil(t, f.client.Pull(t, "").Records.Invoices[0].SentAt)
}

func TestFailedSendCanBeRetried(t *testing.T) {
	f := newFixture(t)
	sendID := uuid.New()
	f.inbox.isRefusing.Store(true)
	f.sendInvoice(t, sendID)
	f.inbox.isRefusing.Store(false)

	f.sendInvoice(t, sendID)

	assert.Len(t, f.inbox.envelopes, 1)
}

func TestRetriedSendDoesNotEmailTwice(t *testing.T) {
	f := newFixture(t)
	sendID := uuid.New()
	f.sendInvoice(t, sendID)

	response := f.sendInvoice(t, sendID)

	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.Len(t, f.inbox.envelopes, 1)
}

func TestSecondSendIsReminder(t *testing.T) {
	f := newFixture(t)
	f.sendInvoice(t, uuid.New())

	f.sendInvoice(t, uuid.New())

	require.Len(t, f.inbox.envelopes, 2)
	<-f.inbox.envelopes
	assert.Equal(t, "Reminder: Invoice INV-0001 from Reyes Notary", (<-f.inbox.envelopes).GetHeader("Subject"))
}

func TestFirstEmailIsReminderAfterDueDateInTimezoneOfOwner(t *testing.T) {
	// At 09:00 UTC it is 11 PM on the previous date in Honolulu, and 7 PM on the same date in Guam.
	for timezone, expectedSubject := range map[string]string{
		"Pacific/Honolulu": "Invoice INV-0001 from Reyes Notary",
		"Pacific/Guam":     "Reminder: Invoice INV-0001 from Reyes Notary",
	} {
		t.Run(timezone, func(t *testing.T) {
			f := newFixture(t)
			dueDate := time.Now().UTC().Truncate(24 * time.Hour)
			profile := api.Change{Type: api.RecordTypeProfiles, ID: f.client.Session.OwnerID}
			f.client.MustPush(t,
				apitest.BuildUpdate(profile, apitest.Values{"timezone": timezone}),
				apitest.BuildUpdate(f.invoice, apitest.Values{"issueDate": dueDate.Format(time.DateOnly), "termsDays": 0, "sentAt": dueDate}),
			)
			f.client.Server.AdvanceClock(time.Until(dueDate.AddDate(0, 0, 1).Add(9 * time.Hour)))

			require.Equal(t, http.StatusNoContent, f.sendInvoice(t, uuid.New()).StatusCode)

			assert.Equal(t, expectedSubject, (<-f.inbox.envelopes).GetHeader("Subject"))
		})
	}
}

func TestSendNeedsRecipient(t *testing.T) {
	f := newFixture(t)
	f.client.MustPush(t, apitest.BuildUpdate(f.company, apitest.Values{"billingEmail": ""}))

	apitest.RequireRejection(t, f.sendInvoice(t, uuid.New()), api.ErrorCodeMissingRecipient)
}

func TestOwnerCannotSendInvoiceOfAnotherOwner(t *testing.T) {
	f := newFixture(t)
	f.client = f.client.Server.SignIn(t, "sam")

	apitest.RequireError(t, f.sendInvoice(t, uuid.New()), http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestSendingIsLimitedPerOwner(t *testing.T) {
	f := newFixture(t)
	for range invoice.SendLimit.MaxRequestCount {
		f.sendInvoice(t, uuid.New())
	}

	apitest.RequireError(t, f.sendInvoice(t, uuid.New()), http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}
