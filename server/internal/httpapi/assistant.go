package httpapi

import (
	"context"

	"inkroute.app/server/api"
)

// AskAssistant handles POST /ai/assistant.
func (h *Handlers) AskAssistant(ctx context.Context, request api.AskAssistantRequestObject) (api.AskAssistantResponseObject, error) {
	answer, err := h.Assistant.AnswerQuestion(ctx, getIdentity(ctx).OwnerID, *request.Body)
	return api.AskAssistant200JSONResponse(answer), err
}
