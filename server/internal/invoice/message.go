package invoice

import (
	"fmt"
	"strings"
	"time"

	"inkroute.app/server/internal/mail"
	"inkroute.app/server/internal/money"
	"inkroute.app/server/internal/postgres/db"
)

func buildMessage(email db.GetInvoiceEmailRow, pdf []byte, now time.Time) mail.Message {
	senderName := strings.Join(strings.Fields(email.SenderName), " ")
	subject := fmt.Sprintf("Invoice %s from %s", email.Number, senderName)
	balance := money.Format(email.BalanceCents)
	dueDate := email.DueDate.Time.Format("January 2, 2006")

	paragraphs := []string{fmt.Sprintf("Hello %s,", email.RecipientName)}
	switch {
	case email.BalanceCents == 0:
		paragraphs = append(paragraphs, fmt.Sprintf("Invoice %s is attached for your records. Nothing is due.", email.Number))
	case email.EmailedAt != nil || isOverdue(email, now):
		subject = "Reminder: " + subject
		paragraphs = append(paragraphs, fmt.Sprintf("This is a reminder that invoice %s, due %s, has a balance of %s. A copy is attached.", email.Number, dueDate, balance))
	default:
		paragraphs = append(paragraphs, fmt.Sprintf("Invoice %s is attached. The balance of %s is due by %s.", email.Number, balance, dueDate))
	}
	if email.BalanceCents > 0 && email.PaymentInstructions != "" {
		paragraphs = append(paragraphs, email.PaymentInstructions)
	}
	paragraphs = append(paragraphs, "Thank you,\n"+senderName+"\n")

	return mail.Message{
		To:          email.RecipientEmail,
		FromName:    senderName,
		ReplyTo:     email.SenderEmail,
		Subject:     subject,
		Text:        strings.Join(paragraphs, "\n\n"),
		Attachments: []mail.Attachment{{FileName: email.Number + ".pdf", Content: pdf}},
	}
}

// isOverdue reports whether the invoice is issued and now is after its due date in the time zone of the owner.
func isOverdue(email db.GetInvoiceEmailRow, now time.Time) bool {
	location, err := time.LoadLocation(email.Timezone)
	if err != nil {
		// An unknown zone must not prevent the send.
		location = time.UTC
	}
	return email.Status != "draft" && now.In(location).Format(time.DateOnly) > email.DueDate.Time.Format(time.DateOnly)
}
