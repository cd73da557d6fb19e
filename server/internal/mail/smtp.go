package mail

import (
	"bytes"
	"context"
	"fmt"
	netmail "net/mail"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 12 * time.Second

// SMTPConfig describes the SMTP server. Security is starttls, tls or none.
type SMTPConfig struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// SMTPMailer sends each message over its own SMTP connection.
type SMTPMailer struct {
	client *gomail.Client
	from   netmail.Address
}

// NewSMTPMailer checks config without connecting.
func NewSMTPMailer(config SMTPConfig) (*SMTPMailer, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM %q: %w", config.From, err)
	}
	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTimeout(smtpTimeout)}
	switch config.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", config.Security)
	}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password),
		)
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &SMTPMailer{client: client, from: *from}, nil
}

// Send implements Mailer. Its error can contain the recipient address, so log it with ReportFailure.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	mimeMessage, err := m.buildMIMEMessage(message)
	if err != nil {
		return fmt.Errorf("build message: %w", err)
	}
	// A failure to close the connection after the server accepted the message is not a failed send.
	if err := m.client.DialAndSendWithContext(ctx, mimeMessage); err != nil && !mimeMessage.IsDelivered() {
		return fmt.Errorf("send message: %w", err)
	}
	return nil
}

func (m *SMTPMailer) buildMIMEMessage(message Message) (*gomail.Msg, error) {
	from := m.from
	if message.FromName != "" {
		from.Name = message.FromName
	}
	mimeMessage := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	mimeMessage.FromMailAddress(&from)
	if err := mimeMessage.To(message.To); err != nil {
		return nil, err
	}
	if message.ReplyTo != "" {
		if err := mimeMessage.ReplyTo(message.ReplyTo); err != nil {
			return nil, err
		}
	}
	mimeMessage.Subject(message.Subject)
	mimeMessage.SetBodyString(gomail.TypeTextPlain, message.Text)
	for _, attachment := range message.Attachments {
		if err := mimeMessage.AttachReader(attachment.FileName, bytes.NewReader(attachment.Content)); err != nil {
			return nil, err
		}
	}
	return mimeMessage, nil
}
