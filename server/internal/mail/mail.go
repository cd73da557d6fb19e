// Package mail sends plain-text email.
package mail

import "context"

// Message is one email to one recipient.
type Message struct {
	To string
	// FromName replaces the display name of the configured sender when it is not empty.
	FromName    string
	ReplyTo     string
	Subject     string
	Text        string
	Attachments []Attachment
}

// Attachment is a file in a Message. Its content type follows from the extension of FileName.
type Attachment struct {
	FileName string
	Content  []byte
}

// Mailer delivers messages.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}
