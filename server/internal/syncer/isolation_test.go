package syncer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/api"
	"inkroute.app/server/dev/apitest"
)

func TestOwnerCannotReadRowsOfAnotherOwner(t *testing.T) {
	t.Parallel()
	owner := apitest.NewSignedInClient(t)
	createOrder(t, owner)
	otherOwner := owner.Server.SignIn(t, "sam")

	records := otherOwner.Pull(t, "").Records

	assert.Empty(t, records.Orders)
	require.Len(t, records.Profiles, 1)
	assert.Equal(t, otherOwner.Session.OwnerID, records.Profiles[0].ID)
}

func TestOwnerCannotUpdateRowOfAnotherOwner(t *testing.T) {
	t.Parallel()
	owner := apitest.NewSignedInClient(t)
	_, order := createOrder(t, owner)

	response := owner.Server.SignIn(t, "sam").Push(t, buildNotesUpdate(order, "overwritten"))

	apitest.RequireRejection(t, response, api.ErrorCodeMissingReference)
	assert.Empty(t, getOrder(t, owner).Notes)
}

func TestCreateWithIDOfAnotherOwnerMakesSeparateRow(t *testing.T) {
	t.Parallel()
	owner := apitest.NewSignedInClient(t)
	company, _ := createOrder(t, owner)
	company.Values["name"] = "Overwritten"

	records := owner.Server.SignIn(t, "sam").MustPush(t, company)

	assert.Equal(t, "Overwritten", records.Companies[0].Name)
	assert.Equal(t, "Lone Oak Title", owner.Pull(t, "").Records.Companies[0].Name)
}

func TestOwnerCannotReferenceRowsOfAnotherOwner(t *testing.T) {
	t.Parallel()
	owner := apitest.NewSignedInClient(t)
	company, order := createOrder(t, owner)
	invoice := apitest.BuildInvoice(company.ID, nil)
	owner.MustPush(t, invoice)
	otherOwner := owner.Server.SignIn(t, "sam")
	otherCompany, _ := createOrder(t, otherOwner)

	for name, change := range map[string]api.Change{
		"company of an order":     apitest.BuildOrder(company.ID, nil),
		"invoice of a payment":    apitest.BuildPayment(invoice.ID, 100, nil),
		"charge of a line":        buildInvoiceForOrder(otherCompany, order),
		"parent of an attachment": apitest.BuildAttachment(order.ID, []byte("%PDF-"), nil),
	} {
		t.Run(name, func(t *testing.T) {
			apitest.RequireRejection(t, otherOwner.Push(t, change), api.ErrorCodeMissingReference)
		})
	}
}
