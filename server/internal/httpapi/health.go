package httpapi

import (
	"context"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
)

// GetHealth handles GET /healthz.
func (h *Handlers) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if err := h.Queries.PingDatabase(ctx); err != nil {
		return nil, apperror.New(api.ErrorCodeUnavailable, "the database is unreachable")
	}
	return api.GetHealth204Response{}, nil
}
