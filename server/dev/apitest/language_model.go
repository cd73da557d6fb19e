package apitest

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/internal/app"
	"inkroute.app/server/internal/llm"
)

// WithLanguageModel connects the server to a fake of the chat completions protocol that always replies with content.
func WithLanguageModel(t testing.TB, statusCode int, content string) Option {
	t.Helper()
	router := http.NewServeMux()
	router.HandleFunc("POST /v1/chat/completions", func(w http.ResponseWriter, request *http.Request) {
		var body struct {
			Messages       []struct{ Role, Content string }
			ResponseFormat struct{ Type string } `json:"response_format"`
		}
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&body))
		assert.NotEmpty(t, body.Messages)
		assert.Equal(t, "json_schema", body.ResponseFormat.Type)

		w.WriteHeader(statusCode)
		assert.NoError(t, json.NewEncoder(w).Encode(Values{"choices": []Values{{"message": Values{"role": "assistant", "content": content}}}}))
	})
	server := httptest.NewServer(router)
	t.Cleanup(server.Close)
	client, err := llm.NewClient(llm.Config{BaseURL: server.URL + "/v1", Model: "fake"})
	require.NoError(t, err)
	return func(dependencies *app.Dependencies) { dependencies.LanguageModel = client }
}
