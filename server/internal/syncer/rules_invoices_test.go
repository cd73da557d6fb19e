package syncer_test

import (
	"encoding/json"
	"net/http"
	"os"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/api"
	"inkroute.app/server/dev/apitest"
)

func buildInvoiceForOrder(company, order api.Change) api.Change {
	line := apitest.BuildInvoiceLine(15000, apitest.Values{"orderId": order.ID, "chargeId": order.ID})
	return apitest.BuildInvoice(company.ID, apitest.Values{"lines": []apitest.Values{line}})
}

func createInvoice(t *testing.T, client *apitest.Client, values apitest.Values) api.Change {
	t.Helper()
	company := apitest.BuildCompany(uuid.NewString(), nil)
	invoice := apitest.BuildInvoice(company.ID, values)
	client.MustPush(t, company, invoice)
	return invoice
}

func listInvoiceNumbers(t *testing.T, client *apitest.Client) []string {
	t.Helper()
	var numbers []string
	for _, invoice := range client.Pull(t, "").Records.Invoices {
		numbers = append(numbers, *invoice.Number)
	}
	return numbers
}

func TestConcurrentInvoicesGetSequentialNumbers(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	company, _ := createOrder(t, client)

	var pushes sync.WaitGroup
	for range 3 {
		pushes.Go(func() { client.Push(t, apitest.BuildInvoice(company.ID, nil)) })
	}
	pushes.Wait()

	assert.ElementsMatch(t, []string{"INV-0001", "INV-0002", "INV-0003"}, listInvoiceNumbers(t, client))
}

func TestRejectedInvoiceLeavesNoGapInNumbers(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	client.Push(t, apitest.BuildInvoice(uuid.New(), nil))

	createInvoice(t, client, nil)

	assert.Equal(t, []string{"INV-0001"}, listInvoiceNumbers(t, client))
}

func TestProfileRaisesNextInvoiceNumber(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	profile := api.Change{Type: api.RecordTypeProfiles, ID: client.Session.OwnerID}
	client.MustPush(t, apitest.BuildUpdate(profile, apitest.Values{"minimumInvoiceNumber": 500}))

	createInvoice(t, client, nil)
	createInvoice(t, client, nil)

	assert.ElementsMatch(t, []string{"INV-0500", "INV-0501"}, listInvoiceNumbers(t, client))
}

func TestSentInvoiceCannotBeEdited(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	invoice := createInvoice(t, client, apitest.Values{"sentAt": apitest.Instant})

	response := client.Push(t, apitest.BuildUpdate(invoice, apitest.Values{"termsDays": 30}))

	apitest.RequireRejection(t, response, api.ErrorCodeInvoiceLocked)
}

func TestVoidInvoiceTakesNoPayment(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	invoice := createInvoice(t, client, apitest.Values{"voidedAt": apitest.Instant})

	apitest.RequireRejection(t, client.Push(t, apitest.BuildPayment(invoice.ID, 100, nil)), api.ErrorCodeInvoiceVoid)
}

func TestInvoiceWithPaymentsCannotBeVoided(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	invoice := createInvoice(t, client, nil)
	client.MustPush(t, apitest.BuildPayment(invoice.ID, 100, nil))

	response := client.Push(t, apitest.BuildUpdate(invoice, apitest.Values{"voidedAt": apitest.Instant}))

	apitest.RequireRejection(t, response, api.ErrorCodeInvoiceHasPayments)
}

func TestPaymentsCannotExceedTotal(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	invoice := createInvoice(t, client, nil)
	client.MustPush(t, apitest.BuildPayment(invoice.ID, 10000, nil))

	apitest.RequireRejection(t, client.Push(t, apitest.BuildPayment(invoice.ID, 6000, nil)), api.ErrorCodePaymentExceedsBalance)
}

func TestChargeCannotBeOnTwoInvoices(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	company, order := createOrder(t, client)
	invoice := buildInvoiceForOrder(company, order)
	client.MustPush(t, invoice)

	response := client.Push(t, buildInvoiceForOrder(company, order))

	assert.Equal(t, &invoice.ID, apitest.RequireRejection(t, response, api.ErrorCodeChargeAlreadyInvoiced).ExistingID)
}

func TestChargeOfVoidInvoiceCanBeBilledAgain(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	company, order := createOrder(t, client)
	invoice := buildInvoiceForOrder(company, order)
	client.MustPush(t, invoice, apitest.BuildUpdate(invoice, apitest.Values{"voidedAt": apitest.Instant}))

	response := client.Push(t, buildInvoiceForOrder(company, order))

	assert.Equal(t, http.StatusOK, response.StatusCode)
}

func TestInvoiceSummariesMatchSharedVectors(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	content, err := os.ReadFile("../../api/testdata/invoice_totals.json")
	require.NoError(t, err)
	var vectors []struct {
		Name, Status              string
		Lines                     [][2]float64
		IsSent, IsVoid            bool
		PaymentCents              []int
		WriteOffCents, TotalCents int
	}
	require.NoError(t, json.Unmarshal(content, &vectors))

	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) {
			var lines []apitest.Values
			for _, line := range vector.Lines {
				lines = append(lines, apitest.BuildInvoiceLine(int(line[1]), apitest.Values{"quantity": line[0]}))
			}
			values := apitest.Values{"lines": lines, "writeOffCents": vector.WriteOffCents}
			if vector.IsSent {
				values["sentAt"] = apitest.Instant
			}
			if vector.IsVoid {
				values["voidedAt"] = apitest.Instant
			}
			invoice := createInvoice(t, client, values)
			for _, amountCents := range vector.PaymentCents {
				client.MustPush(t, apitest.BuildPayment(invoice.ID, amountCents, nil))
			}

			var totalCents int
			var status string
			row := client.Server.Pool.QueryRow(t.Context(), "SELECT total_cents, status FROM invoice_summaries WHERE id = $1", invoice.ID)

			require.NoError(t, row.Scan(&totalCents, &status))
			assert.Equal(t, vector.TotalCents, totalCents)
			assert.Equal(t, vector.Status, status)
		})
	}
}
