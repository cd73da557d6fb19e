package httpapi

import (
	"context"

	"inkroute.app/server/api"
)

// SendInvoice handles POST /invoices/{id}/send.
func (h *Handlers) SendInvoice(ctx context.Context, request api.SendInvoiceRequestObject) (api.SendInvoiceResponseObject, error) {
	sendID, pdf, err := readIdentifiedFile(request.Body, "sendId")
	if err != nil {
		return nil, err
	}
	return api.SendInvoice204Response{}, h.InvoiceSender.Send(ctx, getIdentity(ctx).OwnerID, request.ID, sendID, pdf)
}
