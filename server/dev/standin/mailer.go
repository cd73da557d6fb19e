// Package standin holds the replacements for real services that the development server and the tests use.
package standin

import (
	"context"
	"log/slog"
	"slices"
	"sync"

	"inkroute.app/server/internal/mail"
)

// Mailer keeps messages in memory and logs their recipient and subject.
type Mailer struct {
	Logger   *slog.Logger
	mutex    sync.Mutex
	messages []mail.Message
}

// Send implements mail.Mailer.
func (m *Mailer) Send(ctx context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	m.Logger.InfoContext(ctx, "email kept in memory", "to", message.To, "subject", message.Subject)
	return nil
}

// Messages returns the messages sent so far, oldest first.
func (m *Mailer) Messages() []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.Clone(m.messages)
}
