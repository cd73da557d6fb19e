package invoice_test

import (
	"io"
	"net"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/jhillyerd/enmime/v2"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/internal/mail"
)

// inbox is an SMTP session that parses and keeps what it receives.
type inbox struct {
	envelopes  chan *enmime.Envelope
	isRefusing atomic.Bool
}

func (i *inbox) Mail(string, *smtp.MailOptions) error { return nil }
func (i *inbox) Reset()                               {}
func (i *inbox) Logout() error                        { return nil }

func (i *inbox) Rcpt(string, *smtp.RcptOptions) error {
	if i.isRefusing.Load() {
		return &smtp.SMTPError{Code: 550, Message: "no such mailbox"}
	}
	return nil
}

func (i *inbox) Data(reader io.Reader) error {
	envelope, err := enmime.ReadEnvelope(reader)
	i.envelopes <- envelope
	return err
}

func startSMTPServer(t *testing.T) (*inbox, mail.Mailer) {
	t.Helper()
	session := &inbox{envelopes: make(chan *enmime.Envelope, 100)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })

	mailer, err := mail.NewSMTPMailer(mail.SMTPConfig{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: "none", From: "Inkroute <mail@example.com>",
	})
	require.NoError(t, err)
	return session, mailer
}
