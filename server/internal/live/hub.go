// Package live tells the connected devices of an owner that there is something to pull.
// Signals travel through PostgreSQL LISTEN/NOTIFY, so they reach every server instance.
package live

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
)

const (
	notificationChannel = "owner_changed"
	reconnectDelay      = 500 * time.Millisecond
)

// Hub routes database notifications to subscribers.
type Hub struct {
	mutex       sync.Mutex
	subscribers map[uuid.UUID]map[chan struct{}]bool
}

// NewHub returns a Hub without subscribers.
func NewHub() *Hub {
	return &Hub{subscribers: map[uuid.UUID]map[chan struct{}]bool{}}
}

// Listen receives notifications until ctx ends, and reconnects when the connection drops.
func (h *Hub) Listen(ctx context.Context, config *pgx.ConnConfig, logger *slog.Logger) error {
	listener := &pgxlisten.Listener{
		Connect:        func(ctx context.Context) (*pgx.Conn, error) { return pgx.ConnectConfig(ctx, config) },
		ReconnectDelay: reconnectDelay,
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				logger.WarnContext(ctx, "listen for changes", "error", err)
			}
		},
	}
	listener.Handle(notificationChannel, h)
	if err := listener.Listen(ctx); ctx.Err() == nil {
		return fmt.Errorf("listen on channel %s: %w", notificationChannel, err)
	}
	return nil
}

// Subscribe returns a channel that signals once at the start and then after writes of ownerID. Signals coalesce.
func (h *Hub) Subscribe(ownerID uuid.UUID) (signals <-chan struct{}, unsubscribe func()) {
	subscriber := make(chan struct{}, 1)
	subscriber <- struct{}{}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribers[ownerID] == nil {
		h.subscribers[ownerID] = map[chan struct{}]bool{}
	}
	h.subscribers[ownerID][subscriber] = true

	return subscriber, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		delete(h.subscribers[ownerID], subscriber)
		if len(h.subscribers[ownerID]) == 0 {
			delete(h.subscribers, ownerID)
		}
	}
}

// HandleNotification implements pgxlisten.Handler.
func (h *Hub) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	ownerID, err := uuid.Parse(notification.Payload)
	if err != nil {
		return fmt.Errorf("parse notification payload: %w", err)
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	signalSubscribers(h.subscribers[ownerID])
	return nil
}

// HandleBacklog implements pgxlisten.BacklogHandler. It signals every subscriber after each connect,
// because notifications sent during an outage are lost.
func (h *Hub) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscribers {
		signalSubscribers(subscribers)
	}
	return nil
}

func signalSubscribers(subscribers map[chan struct{}]bool) {
	for subscriber := range subscribers {
		select {
		case subscriber <- struct{}{}:
		default:
		}
	}
}
