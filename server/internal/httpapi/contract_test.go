package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"inkroute.app/server/api"
	"inkroute.app/server/dev/apitest"
)

func postOutboxText(t *testing.T, client *apitest.Client, body string) apitest.Response {
	t.Helper()
	return client.Send(t, http.MethodPost, "/sync/outbox", http.Header{"Content-Type": {"application/json"}}, strings.NewReader(body))
}

func TestMissingTokenIsReportedBeforeInvalidBody(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient()

	apitest.RequireError(t, postOutboxText(t, client, "{"), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestMalformedJSONIsBadRequest(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)

	apitest.RequireError(t, postOutboxText(t, client, "{"), http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestInvalidBodyNamesField(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)

	response := client.Push(t, apitest.BuildCreate("accounts"))

	assert.Contains(t, apitest.RequireError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest).Fields, "changes.0.type")
}

func TestInvalidParameterIsNamed(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)

	response := client.Get(t, "/files/not-a-uuid")

	assert.Contains(t, apitest.RequireError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest).Fields, "id")
}

func TestOversizedBodyNamesLimit(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)

	response := postOutboxText(t, client, strings.Repeat(" ", 8<<20+1))

	assert.Contains(t, apitest.RequireError(t, response, http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge).Message, "8 MB")
}

func TestHealthNeedsNoToken(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient()

	assert.Equal(t, http.StatusNoContent, client.Get(t, "/healthz").StatusCode)
}
