package apitest

import (
	"crypto/sha256"
	"encoding/hex"
	"maps"

	"github.com/google/uuid"

	"inkroute.app/server/api"
)

// Values is the fields of a change.
type Values = map[string]any

// Instant is an arbitrary valid timestamp.
const Instant = "2027-01-05T15:00:00.000Z"

// BuildCreate returns a change that creates a row with a new id. Later valueSets override earlier ones.
func BuildCreate(recordType api.RecordType, valueSets ...Values) api.Change {
	values := Values{}
	for _, valueSet := range valueSets {
		maps.Copy(values, valueSet)
	}
	return api.Change{Type: recordType, ID: uuid.New(), Operation: api.ChangeOperationCreate, Values: values}
}

// BuildUpdate returns a change that sets values on the row of target.
func BuildUpdate(target api.Change, values Values) api.Change {
	return api.Change{Type: target.Type, ID: target.ID, Operation: api.ChangeOperationUpdate, Values: values}
}

// BuildDelete returns a change that deletes the row of target.
func BuildDelete(target api.Change) api.Change {
	return BuildUpdate(target, Values{"deletedAt": Instant})
}

// BuildRestore returns a change that undoes the deletion of the row of target.
func BuildRestore(target api.Change) api.Change {
	return BuildUpdate(target, Values{"deletedAt": nil})
}

// BuildCompany returns a change that creates a title company.
func BuildCompany(name string, overrides Values) api.Change {
	return BuildCreate(api.RecordTypeCompanies, Values{
		"name": name, "kind": "title", "contactName": "", "phone": "", "billingEmail": "billing@example.com",
		"billingMethod": "email", "termsDays": 15, "notes": "",
	}, overrides)
}

// BuildOrder returns a change that creates a scheduled order of 150 dollars.
func BuildOrder(companyID uuid.UUID, overrides Values) api.Change {
	return BuildCreate(api.RecordTypeOrders, Values{
		"companyId": companyID, "fileNumber": "LO-1", "signerNames": []string{"Ada Okafor"}, "signerPhone": "",
		"address": "418 Larkspur Dr, Round Rock, TX 78664", "status": "scheduled", "startsAt": Instant, "appointmentDate": nil,
		"appointmentNumber": 1, "durationMinutes": 60, "feeCents": 15000, "docType": "refinance", "documentsStatus": "unsigned",
		"trackingNumber": "", "checklist": []any{}, "source": "manual", "notes": "",
	}, overrides)
}

// BuildInvoiceLine returns a line of quantity 1 that bills no charge.
func BuildInvoiceLine(unitPriceCents int, overrides Values) Values {
	line := Values{
		"description": "Signing", "quantity": 1, "unitPriceCents": unitPriceCents,
		"orderId": nil, "chargeId": nil, "serviceDate": nil, "signerNames": []string{}, "fileNumber": "",
	}
	maps.Copy(line, overrides)
	return line
}

// BuildInvoice returns a change that creates a draft invoice of 150 dollars.
func BuildInvoice(companyID uuid.UUID, overrides Values) api.Change {
	return BuildCreate(api.RecordTypeInvoices, Values{
		"companyId": companyID, "issueDate": "2027-01-05", "termsDays": 15, "lines": []Values{BuildInvoiceLine(15000, nil)},
		"notes": "", "recipientName": "", "recipientEmail": "", "writeOffCents": 0, "writeOffReason": "",
	}, overrides)
}

// BuildPayment returns a change that creates a payment by check.
func BuildPayment(invoiceID uuid.UUID, amountCents int, overrides Values) api.Change {
	return BuildCreate(api.RecordTypePayments, Values{
		"invoiceId": invoiceID, "depositId": uuid.New(), "amountCents": amountCents, "receivedOn": "2027-01-08", "method": "check", "reference": "",
	}, overrides)
}

// BuildAttachment returns a change that creates the attachment row of content on an order.
func BuildAttachment(orderID uuid.UUID, content []byte, overrides Values) api.Change {
	digest := sha256.Sum256(content)
	return BuildCreate(api.RecordTypeAttachments, Values{
		"parentType": "order", "parentId": orderID, "fileName": "package.pdf", "mimeType": "application/pdf",
		"byteCount": len(content), "sha256": hex.EncodeToString(digest[:]),
	}, overrides)
}
