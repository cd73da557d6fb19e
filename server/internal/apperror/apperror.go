// Package apperror defines the errors whose message is safe to send to a client.
package apperror

import (
	"fmt"

	"github.com/google/uuid"

	"inkroute.app/server/api"
)

// Error is a failure that the client can act on. Any other error becomes a 500 without detail.
type Error struct {
	Body api.ErrorBody
}

// New returns an Error with a formatted message.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Body: api.ErrorBody{Code: code, Message: fmt.Sprintf(format, args...)}}
}

// NewForField returns an Error that names one invalid field. An empty fieldPath names none.
func NewForField(code api.ErrorCode, fieldPath, reason string) *Error {
	if fieldPath == "" {
		return New(code, "%s", reason)
	}
	err := New(code, "%s: %s", fieldPath, reason)
	err.Body.Fields = map[string]string{fieldPath: reason}
	return err
}

// WithExistingID names the row that the rejected row conflicts with.
func (e *Error) WithExistingID(id uuid.UUID) *Error {
	e.Body.ExistingID = &id
	return e
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Body.Code, e.Body.Message)
}
