package live_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/dev/apitest"
	"inkroute.app/server/internal/live"
	"inkroute.app/server/internal/postgres"
)

// connectToSecondInstance returns a socket of the same owner on another server, with its initial signal consumed.
func connectToSecondInstance(t *testing.T, client *apitest.Client) *websocket.Conn {
	t.Helper()
	pool, err := postgres.Open(t.Context(), client.Server.Pool.Config().ConnString())
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	socket := apitest.StartServerOnDatabase(t, pool).SignIn(t, "dana").OpenEvents(t)
	apitest.RequireSignal(t, socket)
	return socket
}

func TestWriteSignalsDeviceOnAnotherInstance(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	socket := connectToSecondInstance(t, client)

	client.MustPush(t, apitest.BuildCompany("Lone Oak Title", nil))

	apitest.RequireSignal(t, socket)
}

func TestWriteDuringListenerOutageIsSignalledAfterReconnect(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	socket := connectToSecondInstance(t, client)
	result, err := client.Server.Pool.Exec(t.Context(),
		`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = current_database() AND query ILIKE 'listen%owner_changed%'`)
	require.NoError(t, err)
	require.EqualValues(t, 2, result.RowsAffected())

	client.MustPush(t, apitest.BuildCompany("Lone Oak Title", nil))

	apitest.RequireSignal(t, socket)
}

func TestSocketWithInvalidTokenIsClosed(t *testing.T) {
	t.Parallel()
	socket := apitest.StartServer(t).NewClient().OpenEvents(t)

	_, _, err := socket.ReadMessage()

	assert.Error(t, err)
}

func TestNotificationDoesNotSignalAnotherOwner(t *testing.T) {
	t.Parallel()
	hub := live.NewHub()
	signals, unsubscribe := hub.Subscribe(uuid.New())
	defer unsubscribe()
	<-signals

	require.NoError(t, hub.HandleNotification(t.Context(), &pgconn.Notification{Payload: uuid.NewString()}, nil))

	assert.Empty(t, signals)
}
