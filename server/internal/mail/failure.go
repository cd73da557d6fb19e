package mail

import (
	"context"
	"log/slog"
	"regexp"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
)

var addressPattern = regexp.MustCompile(`\S+@\S+`)

// ReportFailure logs the error of Mailer.Send without its email addresses, and returns the error for the client.
func ReportFailure(ctx context.Context, logger *slog.Logger, err error) error {
	logger.ErrorContext(ctx, "send email", "error", addressPattern.ReplaceAllString(err.Error(), "[address]"))
	return apperror.New(api.ErrorCodeMailFailed, "the mail server did not accept the message")
}
