package document

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/mail"
	"slices"
	"strings"

	"github.com/gabriel-vasile/mimetype"
	"github.com/jhillyerd/enmime/v2"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
)

const (
	maxAttachmentCount = 3
	maxEmailDepth      = 2
	// minBodyWordCount is more than a body such as "Please see the attached order" and its signature.
	minBodyWordCount = 25
)

// isEmail tells a saved email from text that was copied out of one, which has no transport headers.
func isEmail(head []byte) bool {
	message, err := mail.ReadMessage(bytes.NewReader(head))
	if err != nil || message.Header.Get("From") == "" {
		return false
	}
	return slices.ContainsFunc([]string{"MIME-Version", "Content-Type", "Message-ID", "Received"}, func(name string) bool {
		return message.Header.Get(name) != ""
	})
}

// readEmail returns the main headers, the body, and the text of the attached PDFs, invitations and emails.
func (r *Reader) readEmail(ctx context.Context, content io.Reader, depth int) (string, error) {
	envelope, err := enmime.NewParser(enmime.DisableTextConversion(true)).ReadEnvelope(content)
	if err != nil {
		return "", errors.Join(apperror.New(api.ErrorCodeFileCorrupt, "the email cannot be parsed"), err)
	}
	body := envelope.Text
	if envelope.HTML != "" {
		if body, err = convertHTML(envelope.HTML); err != nil {
			return "", err
		}
	}
	var text strings.Builder
	for _, name := range []string{"From", "To", "Date", "Subject"} {
		fmt.Fprintf(&text, "%s: %s\n", name, envelope.GetHeader(name))
	}
	text.WriteString("\n" + body)
	if depth == maxEmailDepth {
		return text.String(), nil
	}

	for _, attachment := range listReadableAttachments(envelope) {
		attachmentText, err := r.readContent(ctx, bytes.NewReader(attachment.Content), depth+1)
		// A locked loan package must not hide an order that the body states.
		var fileError *apperror.Error
		if errors.As(err, &fileError) && len(strings.Fields(body)) >= minBodyWordCount {
			continue
		}
		if err != nil {
			return "", err
		}
		text.WriteString("\f" + attachmentText)
		body += attachmentText
	}
	return text.String(), nil
}

// listReadableAttachments returns the smallest ones, because a confirmation is smaller than a loan package.
func listReadableAttachments(envelope *enmime.Envelope) []*enmime.Part {
	attachments := slices.DeleteFunc(slices.Concat(envelope.Attachments, envelope.Inlines, envelope.OtherParts), func(part *enmime.Part) bool {
		return !mimetype.EqualsAny(mimetype.Detect(part.Content).String(), "application/pdf", "text/calendar") && !isEmail(part.Content)
	})
	slices.SortStableFunc(attachments, func(a, b *enmime.Part) int { return len(a.Content) - len(b.Content) })
	return attachments[:min(len(attachments), maxAttachmentCount)]
}
