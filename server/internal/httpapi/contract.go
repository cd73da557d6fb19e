package httpapi

import (
	"context"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"inkroute.app/server/internal/auth"
	"inkroute.app/server/internal/files"
)

const (
	identityKey           = "identity"
	maxJSONBodyBytes      = 8 << 20
	maxMultipartBodyBytes = files.MaxFileBytes + 64<<10
)

var ginPathReplacer = strings.NewReplacer("{", ":", "}", "")

// enforceContract authenticates a request, limits its size and validates it against spec, in that order.
func (h *Handlers) enforceContract(spec *openapi3.T) gin.HandlerFunc {
	pathItems := map[string]*openapi3.PathItem{}
	for path, pathItem := range spec.Paths.Map() {
		pathItems[ginPathReplacer.Replace(path)] = pathItem
	}
	return func(c *gin.Context) {
		c.Header("Cache-Control", "no-store")
		c.Header("X-Content-Type-Options", "nosniff")
		pathItem := pathItems[c.FullPath()]
		operation := pathItem.GetOperation(c.Request.Method)

		if isPublic := operation.Security != nil && len(*operation.Security) == 0; !isPublic {
			identity, err := h.Auth.Authenticate(c.Request.Context(), strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
			if err != nil {
				h.replyWithError(c, err)
				return
			}
			c.Set(identityKey, identity)
		}

		// The validator buffers the whole body, so multipart handlers stream and check their own parts.
		if body := operation.RequestBody; body != nil && body.Value.Content["multipart/form-data"] != nil {
			c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxMultipartBodyBytes)
			return
		}
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes)
		if err := validateRequest(c, &routers.Route{Spec: spec, PathItem: pathItem, Method: c.Request.Method, Operation: operation}); err != nil {
			h.replyWithInvalidRequest(c, err)
		}
	}
}

func validateRequest(c *gin.Context, route *routers.Route) error {
	pathParameters := map[string]string{}
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	return openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParameters,
		Route:      route,
		Options:    &openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc},
	})
}

// getIdentity returns the caller of an operation that requires a token.
func getIdentity(ctx context.Context) auth.Identity {
	return ctx.Value(identityKey).(auth.Identity)
}
