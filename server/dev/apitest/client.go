package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/api"
)

const signalTimeout = 20 * time.Second

// Client is one device.
type Client struct {
	Server  *Server
	Session api.Session
}

// Response is a reply that was read in full.
type Response struct {
	StatusCode int
	Body       []byte
}

// Send makes one request with the token of the client.
func (c *Client) Send(t testing.TB, method, path string, header http.Header, body io.Reader) Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.Server.URL+path, body)
	require.NoError(t, err)
	if header != nil {
		request.Header = header
	}
	request.Header.Set("Authorization", "Bearer "+c.Session.Token)
	response, err := c.Server.httpClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{StatusCode: response.StatusCode, Body: responseBody}
}

// Get makes a GET request.
func (c *Client) Get(t testing.TB, path string) Response {
	t.Helper()
	return c.Send(t, http.MethodGet, path, nil, nil)
}

// SendJSON makes a request with a JSON body.
func (c *Client) SendJSON(t testing.TB, method, path string, body any) Response {
	t.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	return c.Send(t, method, path, http.Header{"Content-Type": {"application/json"}}, bytes.NewReader(encoded))
}

// PostForm posts text parts followed by a "file" part. A nil file leaves that part out.
func (c *Client) PostForm(t testing.TB, path string, fields map[string]string, file []byte) Response {
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(t, writer.WriteField(name, value))
	}
	if file != nil {
		part, err := writer.CreateFormFile("file", "upload")
		require.NoError(t, err)
		_, err = part.Write(file)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return c.Send(t, http.MethodPost, path, http.Header{"Content-Type": {writer.FormDataContentType()}}, &body)
}

// PushAt pushes changes as a new changeset with the given stamp.
func (c *Client) PushAt(t testing.TB, updatedAt time.Time, changes ...api.Change) Response {
	t.Helper()
	return c.SendJSON(t, http.MethodPost, "/sync/outbox", api.Changeset{ID: uuid.New(), UpdatedAt: updatedAt, Changes: changes})
}

// Push pushes changes as a new changeset stamped with the server time.
func (c *Client) Push(t testing.TB, changes ...api.Change) Response {
	t.Helper()
	return c.PushAt(t, c.Server.Now(), changes...)
}

// MustPush is Push for a changeset that must be accepted.
func (c *Client) MustPush(t testing.TB, changes ...api.Change) api.RecordSet {
	t.Helper()
	return DecodeOK[api.PushResult](t, c.Push(t, changes...)).Records
}

// Pull returns the page after cursor.
func (c *Client) Pull(t testing.TB, cursor string) api.SyncPage {
	t.Helper()
	return DecodeOK[api.SyncPage](t, c.Get(t, "/sync?since="+cursor))
}

// OpenEvents connects to /sync/events and sends the token.
func (c *Client) OpenEvents(t testing.TB) *websocket.Conn {
	t.Helper()
	socket, response, err := websocket.DefaultDialer.DialContext(t.Context(), strings.Replace(c.Server.URL, "http", "ws", 1)+"/sync/events", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { socket.Close() })
	require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(c.Session.Token)))
	return socket
}

// RequireSignal waits for the next "changed" frame.
func RequireSignal(t testing.TB, socket *websocket.Conn) {
	t.Helper()
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(signalTimeout)))
	_, frame, err := socket.ReadMessage()
	require.NoError(t, err)
	require.Equal(t, "changed", string(frame))
}

// DecodeOK requires status 200 and decodes the body.
func DecodeOK[Body any](t testing.TB, response Response) Body {
	t.Helper()
	return decodeResponse[Body](t, response, http.StatusOK)
}

// RequireError requires an error reply with the given status and code.
func RequireError(t testing.TB, response Response, statusCode int, errorCode api.ErrorCode) api.ErrorBody {
	t.Helper()
	body := decodeResponse[api.ErrorBody](t, response, statusCode)
	require.Equal(t, errorCode, body.Code, body.Message)
	return body
}

// RequireRejection requires a 422 reply with the given code.
func RequireRejection(t testing.TB, response Response, errorCode api.ErrorCode) api.ErrorBody {
	t.Helper()
	return RequireError(t, response, http.StatusUnprocessableEntity, errorCode)
}

func decodeResponse[Body any](t testing.TB, response Response, statusCode int) Body {
	t.Helper()
	require.Equal(t, statusCode, response.StatusCode, "%.500s", response.Body)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}
