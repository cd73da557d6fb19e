package account_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/api"
	"inkroute.app/server/dev/apitest"
	"inkroute.app/server/internal/journal"
)

// fillEveryTable writes a row of the owner to each table through the API, and returns one of its files.
func fillEveryTable(t *testing.T, client *apitest.Client) apitest.UploadedFile {
	t.Helper()
	document := client.UploadOrderDocument(t)
	client.UploadReceipt(t)
	company := apitest.BuildCompany("Brightline Closings", nil)
	invoice := apitest.BuildInvoice(company.ID, nil)
	client.MustPush(t, company, invoice, apitest.BuildPayment(invoice.ID, 5000, nil))
	deletedOrder := apitest.BuildOrder(company.ID, nil)
	client.MustPush(t, deletedOrder)
	client.MustPush(t, buildJournalChanges(t, deletedOrder.ID)...)
	client.MustPush(t, apitest.BuildDelete(deletedOrder))
	for recordType, values := range buildRemainingValues(document.Parent.ID) {
		client.MustPush(t, apitest.BuildCreate(recordType, values))
	}
	client.PostForm(t, "/invoices/"+invoice.ID.String()+"/send", map[string]string{"sendId": uuid.NewString()}, []byte("%PDF-1.7\n"))
	client.SendJSON(t, http.MethodPost, "/auth/code", api.CodeRequest{Email: client.Session.Email})
	return document
}

// buildJournalChanges returns a draft, and an entry with its first version.
func buildJournalChanges(t *testing.T, orderID uuid.UUID) []api.Change {
	t.Helper()
	draft := apitest.BuildCreate(api.RecordTypeJournalDrafts, apitest.Values{
		"performedAt": apitest.Instant, "actType": "jurat", "signerName": "Ada Okafor", "signerAddress": "", "idType": "passport",
		"idLast4": nil, "idIssuedOn": nil, "idExpiresOn": nil, "docTitle": "Affidavit", "feeCents": 1000, "address": "", "notes": "",
	})
	entry := apitest.BuildCreate(api.RecordTypeJournalEntries, apitest.Values{"orderId": orderID})
	content := apitest.Values{
		"entryId": entry.ID, "version": 1, "recordedAt": apitest.Instant, "reason": nil, "paperReference": "", "signature": nil, "photos": []any{},
	}
	maps.Copy(content, draft.Values)
	payload, err := json.Marshal(content)
	require.NoError(t, err)
	return []api.Change{draft, entry, apitest.BuildCreate(api.RecordTypeJournalVersions, apitest.Values{
		"entryId": entry.ID, "version": 1, "payload": string(payload), "reason": nil,
		"prevHash": journal.GenesisHash, "hash": journal.ComputeHash(journal.GenesisHash, string(payload)),
	})}
}

func buildRemainingValues(orderID uuid.UUID) map[api.RecordType]apitest.Values {
	return map[api.RecordType]apitest.Values{
		api.RecordTypeOrderEvents: {
			"orderId": orderID, "kind": "created", "occurredAt": apitest.Instant, "status": "scheduled", "appointmentNumber": 1, "detail": "",
		},
		api.RecordTypeJournalRequirements: {
			"stateCode": "TX", "journalRequired": "yes", "electronicOnlyAllowed": "yes", "idDigitsAllowed": "no",
			"signatureRequired": "no", "thumbprintRequired": "no", "notes": "", "commissionNumber": "",
		},
		api.RecordTypeOrderFees:          {"orderId": orderID, "kind": "trip", "amountCents": 5000, "serviceDate": "2027-01-05"},
		api.RecordTypeTrips:              {"date": "2027-01-05", "origin": "Home", "destination": "Round Rock", "miles": 24, "roundTrip": true, "purpose": ""},
		api.RecordTypeMileageRates:       {"effectiveFrom": "2027-01-01", "centsPerMile": 76},
		api.RecordTypeChecklistTemplates: {"docType": "refinance", "labels": []string{"Check the ID"}},
		api.RecordTypeAssistantMessages:  {"role": "user", "text": "What am I owed?", "citedIds": []string{}},
	}
}
