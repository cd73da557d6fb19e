package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
)

// statusByErrorCode lists the codes whose status is not 422.
var statusByErrorCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:  http.StatusBadRequest,
	api.ErrorCodeUnauthorized:    http.StatusUnauthorized,
	api.ErrorCodeAccountDeleted:  http.StatusUnauthorized,
	api.ErrorCodeInvalidCode:     http.StatusUnauthorized,
	api.ErrorCodeNotFound:        http.StatusNotFound,
	api.ErrorCodeCursorAhead:     http.StatusConflict,
	api.ErrorCodeRequestTooLarge: http.StatusRequestEntityTooLarge,
	api.ErrorCodeRateLimited:     http.StatusTooManyRequests,
	api.ErrorCodeInternal:        http.StatusInternalServerError,
	api.ErrorCodeMailFailed:      http.StatusBadGateway,
	api.ErrorCodeUnavailable:     http.StatusServiceUnavailable,
}

// replyWithError sends an apperror.Error as it is. Any other error is logged and its text stays on the server.
func (h *Handlers) replyWithError(c *gin.Context, err error) {
	var clientError *apperror.Error
	var sizeError *http.MaxBytesError
	switch {
	case errors.As(err, &sizeError):
		clientError = apperror.New(api.ErrorCodeRequestTooLarge, "the request body exceeds the limit of %d MB", sizeError.Limit>>20)
	case errors.As(err, &clientError):
	case c.Request.Context().Err() != nil:
		clientError = apperror.New(api.ErrorCodeUnavailable, "the request was cancelled")
	default:
		h.Logger.ErrorContext(c, "handle request", "route", c.FullPath(), "error", err)
		clientError = apperror.New(api.ErrorCodeInternal, "internal server error")
	}
	if c.Writer.Written() {
		c.Abort()
		return
	}
	status, exists := statusByErrorCode[clientError.Body.Code]
	if !exists {
		status = http.StatusUnprocessableEntity
	}
	c.AbortWithStatusJSON(status, clientError.Body)
}

func (h *Handlers) replyWithInvalidRequest(c *gin.Context, err error) {
	h.replyWithError(c, describeInvalidRequest(err))
}

// describeInvalidRequest blames the client for err, and keeps err in the chain so that a size limit is still recognized.
func describeInvalidRequest(err error) error {
	fieldPath, reason := api.DescribeSchemaError(err)
	var requestError *openapi3filter.RequestError
	if errors.As(err, &requestError) && requestError.Parameter != nil {
		fieldPath = requestError.Parameter.Name
	}
	return errors.Join(apperror.NewForField(api.ErrorCodeInvalidRequest, fieldPath, reason), err)
}

func (h *Handlers) replyToPanic(c *gin.Context, recovered any) {
	h.replyWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
