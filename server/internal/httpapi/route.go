package httpapi

import (
	"context"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/route"
)

// EstimateRoute handles GET /route-estimate.
func (h *Handlers) EstimateRoute(_ context.Context, request api.EstimateRouteRequestObject) (api.EstimateRouteResponseObject, error) {
	estimate, err := route.EstimateDrive(request.Params.From, request.Params.To)
	return api.EstimateRoute200JSONResponse(estimate), err
}
