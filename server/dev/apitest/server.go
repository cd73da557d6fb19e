// Package apitest runs the real server on a temporary database, for tests that go through HTTP.
package apitest

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/api"
	"inkroute.app/server/dev/localdb"
	"inkroute.app/server/dev/standin"
	"inkroute.app/server/internal/app"
	"inkroute.app/server/internal/files"
	"inkroute.app/server/internal/postgres"
)

// Server is a running server with the stand-ins that a test inspects.
type Server struct {
	URL            string
	Pool           *pgxpool.Pool
	Mailer         *standin.Mailer
	FilesDirectory string
	httpClient     *http.Client
	clockOffset    atomic.Int64
}

// Option replaces a dependency of the server.
type Option func(*app.Dependencies)

// OpenDatabase returns a migrated database that is dropped when the test ends.
func OpenDatabase(t testing.TB) *pgxpool.Pool {
	t.Helper()
	databaseURL, err := localdb.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, localdb.Drop(context.Background(), databaseURL)) })
	pool, err := postgres.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

// StartServer starts a server on a new database.
func StartServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	return StartServerOnDatabase(t, OpenDatabase(t), options...)
}

// StartServerOnDatabase starts a server that stops when the test ends.
func StartServerOnDatabase(t testing.TB, pool *pgxpool.Pool, options ...Option) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{
		URL:            "http://" + listener.Addr().String(),
		Pool:           pool,
		Mailer:         &standin.Mailer{Logger: slog.New(slog.DiscardHandler)},
		FilesDirectory: t.TempDir(),
		httpClient:     &http.Client{Transport: &http.Transport{}},
	}
	fileStore, err := files.NewDirectoryStore(server.FilesDirectory)
	require.NoError(t, err)
	dependencies := app.Dependencies{
		Pool:         pool,
		Mailer:       server.Mailer,
		FileStore:    fileStore,
		Logger:       slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:          server.Now,
		SignInPolicy: standin.NewSignInPolicy(),
		TokenSecret:  []byte("test-token-secret"),
	}
	for _, option := range options {
		option(&dependencies)
	}
	result := make(chan error, 1)
	go func() { result <- app.Serve(t.Context(), listener, dependencies) }()
	t.Cleanup(func() {
		server.httpClient.CloseIdleConnections()
		require.NoError(t, <-result)
	})
	return server
}

// Now returns the time on the clock of the server.
func (s *Server) Now() time.Time {
	return time.Now().Add(time.Duration(s.clockOffset.Load()))
}

// AdvanceClock moves the clock of the server by duration, which can be negative.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.clockOffset.Add(int64(duration))
}

// NewClient returns a client that is not signed in.
func (s *Server) NewClient() *Client {
	return &Client{Server: s}
}

// SignIn returns a client with a new session of the test login userName.
func (s *Server) SignIn(t testing.TB, userName string) *Client {
	t.Helper()
	client := s.NewClient()
	email := userName + standin.TestEmailSuffix
	require.Equal(t, http.StatusNoContent, client.SendJSON(t, http.MethodPost, "/auth/code", api.CodeRequest{Email: email}).StatusCode)
	client.Session = DecodeOK[api.Session](t, client.SendJSON(t, http.MethodPost, "/auth/session", api.SessionRequest{Email: email, Code: standin.TestCode}))
	return client
}

// NewSignedInClient starts a server and signs one owner in.
func NewSignedInClient(t testing.TB, options ...Option) *Client {
	t.Helper()
	return StartServer(t, options...).SignIn(t, "dana")
}
