package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"inkroute.app/server/api"
)

// RequestCode handles POST /auth/code.
func (h *Handlers) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	clientIP := ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
	return api.RequestCode204Response{}, h.Auth.SendCode(ctx, request.Body.Email, clientIP)
}

// CreateSession handles POST /auth/session.
func (h *Handlers) CreateSession(ctx context.Context, request api.CreateSessionRequestObject) (api.CreateSessionResponseObject, error) {
	session, err := h.Auth.SignIn(ctx, request.Body.Email, request.Body.Code)
	return api.CreateSession200JSONResponse(session), err
}

// DeleteSession handles DELETE /auth/session.
func (h *Handlers) DeleteSession(ctx context.Context, _ api.DeleteSessionRequestObject) (api.DeleteSessionResponseObject, error) {
	return api.DeleteSession204Response{}, h.Auth.SignOut(ctx, getIdentity(ctx))
}
