package auth_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/api"
	"inkroute.app/server/dev/apitest"
	"inkroute.app/server/dev/standin"
	"inkroute.app/server/internal/app"
	"inkroute.app/server/internal/auth"
)

func withProductionPolicy(dependencies *app.Dependencies) {
	dependencies.SignInPolicy = auth.DefaultPolicy()
}

func postCodeRequest(t *testing.T, server *apitest.Server, email string) apitest.Response {
	t.Helper()
	return server.NewClient().SendJSON(t, http.MethodPost, "/auth/code", api.CodeRequest{Email: email})
}

func requestCode(t *testing.T, server *apitest.Server, email string) string {
	t.Helper()
	require.Equal(t, http.StatusNoContent, postCodeRequest(t, server, email).StatusCode)
	messages := server.Mailer.Messages()
	return regexp.MustCompile(`\d{6}`).FindString(messages[len(messages)-1].Text)
}

func submitCode(t *testing.T, server *apitest.Server, email, code string) apitest.Response {
	t.Helper()
	return server.NewClient().SendJSON(t, http.MethodPost, "/auth/session", api.SessionRequest{Email: email, Code: code})
}

func TestFirstSignInCreatesProfile(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, withProductionPolicy)
	client := server.NewClient()

	client.Session = apitest.DecodeOK[api.Session](t, submitCode(t, server, "dana@example.com", requestCode(t, server, "dana@example.com")))

	profiles := client.Pull(t, "").Records.Profiles
	require.Len(t, profiles, 1)
	assert.Equal(t, "dana@example.com", profiles[0].AuthSubject)
}

func TestEmailIgnoresCaseAndSurroundingSpace(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	code := requestCode(t, server, " Dana@Example.com ")

	session := apitest.DecodeOK[api.Session](t, submitCode(t, server, "dana@example.com", code))

	assert.Equal(t, "dana@example.com", session.Email)
}

func TestCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	code := requestCode(t, server, "dana@example.com")
	submitCode(t, server, "dana@example.com", code)

	apitest.RequireError(t, submitCode(t, server, "dana@example.com", code), http.StatusUnauthorized, api.ErrorCodeInvalidCode)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	code := requestCode(t, server, "dana@example.com")
	server.AdvanceClock(10 * time.Minute)

	apitest.RequireError(t, submitCode(t, server, "dana@example.com", code), http.StatusUnauthorized, api.ErrorCodeInvalidCode)
}

func TestCodeFailsAfterFiveWrongAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := "dana" + standin.TestEmailSuffix
	code := requestCode(t, server, email)
	for range 5 {
		submitCode(t, server, email, "111111")
	}

	apitest.RequireError(t, submitCode(t, server, email, code), http.StatusUnauthorized, api.ErrorCodeInvalidCode)
}

func TestCodeRequestsAreLimitedPerEmail(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, withProductionPolicy)
	for range auth.DefaultPolicy().EmailLimit.MaxRequestCount {
		requestCode(t, server, "dana@example.com")
	}

	apitest.RequireError(t, postCodeRequest(t, server, "dana@example.com"), http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestForwardedHeaderDoesNotResetLimitPerAddress(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, func(dependencies *app.Dependencies) { dependencies.SignInPolicy.AddressLimit.MaxRequestCount = 1 })
	requestCode(t, server, "dana@example.com")
	header := http.Header{"Content-Type": {"application/json"}, "X-Forwarded-For": {"203.0.113.9"}}

	response := server.NewClient().Send(t, http.MethodPost, "/auth/code", header, strings.NewReader(`{"email":"sam@example.com"}`))

	apitest.RequireError(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestSignOutRevokesOnlyThatSession(t *testing.T) {
	t.Parallel()
	phone := apitest.NewSignedInClient(t)
	tablet := phone.Server.SignIn(t, "dana")

	phone.Send(t, http.MethodDelete, "/auth/session", nil, nil)

	apitest.RequireError(t, phone.Get(t, "/sync"), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	assert.Equal(t, http.StatusOK, tablet.Get(t, "/sync").StatusCode)
}

func TestSessionExpires(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	client.Server.AdvanceClock(auth.SessionLifetime)

	apitest.RequireError(t, client.Get(t, "/sync"), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestUnknownAccountIsNotReportedAsDeleted(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	client.Server = apitest.StartServer(t)

	apitest.RequireError(t, client.Get(t, "/sync"), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}
