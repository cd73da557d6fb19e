package syncer_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"inkroute.app/server/api"
	"inkroute.app/server/dev/apitest"
)

func TestDuplicateCompanyNameReportsExistingID(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	company, _ := createOrder(t, client)

	response := client.Push(t, apitest.BuildCompany("LONE OAK title", nil))

	assert.Equal(t, &company.ID, apitest.RequireRejection(t, response, api.ErrorCodeDuplicateCompany).ExistingID)
}

func TestNameOfDeletedCompanyIsAvailable(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	company := apitest.BuildCompany("Lone Oak Title", nil)
	client.MustPush(t, company, apitest.BuildDelete(company))

	response := client.Push(t, apitest.BuildCompany("Lone Oak Title", nil))

	assert.Equal(t, http.StatusOK, response.StatusCode)
}

func TestCompanyWithOrdersCannotBeDeleted(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	company, _ := createOrder(t, client)

	apitest.RequireRejection(t, client.Push(t, apitest.BuildDelete(company)), api.ErrorCodeCompanyInUse)
}

func TestOrderCannotReferenceDeletedCompany(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	company := apitest.BuildCompany("Lone Oak Title", nil)
	client.MustPush(t, company, apitest.BuildDelete(company))

	apitest.RequireRejection(t, client.Push(t, apitest.BuildOrder(company.ID, nil)), api.ErrorCodeMissingReference)
}
