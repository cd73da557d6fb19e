package httpapi

import (
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"slices"

	"github.com/google/uuid"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
)

const maxFormFieldBytes = 400_000

// streamedForm is a multipart body read up to its "file" part.
type streamedForm struct {
	fields map[string]string
	// file is the unread "file" part, or nil when the body has none.
	file *multipart.Part
}

// readStreamedForm reads the text parts named in fieldNames and stops at the file, which the caller streams.
func readStreamedForm(reader *multipart.Reader, fieldNames ...string) (streamedForm, error) {
	form := streamedForm{fields: map[string]string{}}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return form, nil
		}
		if err != nil {
			return form, describeInvalidRequest(err)
		}
		name := part.FormName()
		if name == "file" {
			form.file = part
			return form, nil
		}
		if !slices.Contains(fieldNames, name) {
			return form, apperror.NewForField(api.ErrorCodeInvalidRequest, name, "is not a part of this request")
		}
		value, err := io.ReadAll(io.LimitReader(part, maxFormFieldBytes+1))
		if err != nil {
			return form, describeInvalidRequest(err)
		}
		if len(value) > maxFormFieldBytes {
			return form, apperror.NewForField(api.ErrorCodeRequestTooLarge, name, fmt.Sprintf("exceeds the limit of %d bytes", maxFormFieldBytes))
		}
		form.fields[name] = string(value)
	}
}

// readIdentifiedFile reads a body that consists of one UUID part followed by the file.
func readIdentifiedFile(reader *multipart.Reader, idFieldName string) (uuid.UUID, io.Reader, error) {
	form, err := readStreamedForm(reader, idFieldName)
	if err != nil {
		return uuid.Nil, nil, err
	}
	id, err := uuid.Parse(form.fields[idFieldName])
	if err != nil {
		return uuid.Nil, nil, apperror.NewForField(api.ErrorCodeInvalidRequest, idFieldName, "must be a UUID and precede the file")
	}
	if form.file == nil {
		return uuid.Nil, nil, apperror.NewForField(api.ErrorCodeInvalidRequest, "file", "is required")
	}
	return id, form.file, nil
}
