package httpapi

import (
	"context"
	"strings"
	"time"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
)

// ExtractOrder handles POST /ai/extract.
func (h *Handlers) ExtractOrder(ctx context.Context, request api.ExtractOrderRequestObject) (api.ExtractOrderResponseObject, error) {
	form, err := readStreamedForm(request.Body, "timezone", "referenceTime", "text")
	if err != nil {
		return nil, err
	}
	referenceTime, err := parseReferenceTime(form)
	if err != nil {
		return nil, err
	}
	ownerID, text := getIdentity(ctx).OwnerID, form.fields["text"]
	var fields api.ExtractedFields
	switch hasText := strings.TrimSpace(text) != ""; {
	case hasText == (form.file != nil):
		err = apperror.NewForField(api.ErrorCodeInvalidRequest, "text", "exactly one of text and file is required")
	case hasText:
		fields, err = h.Extractor.ExtractFromText(ctx, ownerID, text, referenceTime)
	default:
		fields, err = h.Extractor.ExtractFromFile(ctx, ownerID, form.file, referenceTime)
	}
	return api.ExtractOrder200JSONResponse{Fields: fields}, err
}

// parseReferenceTime returns the referenceTime part in the zone that the timezone part names.
func parseReferenceTime(form streamedForm) (time.Time, error) {
	zone, err := time.LoadLocation(form.fields["timezone"])
	if err != nil || form.fields["timezone"] == "" {
		return time.Time{}, apperror.NewForField(api.ErrorCodeInvalidRequest, "timezone", "must be an IANA time zone and precede the file")
	}
	referenceTime, err := time.Parse(time.RFC3339, form.fields["referenceTime"])
	if err != nil {
		return time.Time{}, apperror.NewForField(api.ErrorCodeInvalidRequest, "referenceTime", "must be an RFC 3339 instant and precede the file")
	}
	return referenceTime.In(zone), nil
}
