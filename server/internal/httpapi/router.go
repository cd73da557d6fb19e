// Package httpapi serves the contract in api/openapi.yaml. A handler decodes, calls a service and replies.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/account"
	"inkroute.app/server/internal/apperror"
	"inkroute.app/server/internal/assistant"
	"inkroute.app/server/internal/auth"
	"inkroute.app/server/internal/files"
	"inkroute.app/server/internal/intake"
	"inkroute.app/server/internal/invoice"
	"inkroute.app/server/internal/live"
	"inkroute.app/server/internal/postgres/db"
	"inkroute.app/server/internal/syncer"
)

// Handlers implements api.StrictServerInterface on top of the services.
type Handlers struct {
	Accounts       *account.Service
	Assistant      *assistant.Assistant
	Auth           *auth.Service
	Extractor      *intake.Extractor
	Files          *files.Service
	Hub            *live.Hub
	InvoiceSender  *invoice.Sender
	Queries        *db.Queries
	Syncer         *syncer.Syncer
	Logger         *slog.Logger
	Now            func() time.Time
	AllowedOrigins []string
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the HTTP handler of the API. X-Forwarded-For counts only from trustedProxies.
func NewRouter(handlers *Handlers, spec *openapi3.T, trustedProxies []string) (http.Handler, error) {
	engine := gin.New()
	engine.ContextWithFallback = true
	if err := engine.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(handlers.logRequest, gin.CustomRecoveryWithWriter(nil, handlers.replyToPanic))
	if len(handlers.AllowedOrigins) > 0 {
		corsConfig := cors.DefaultConfig()
		corsConfig.AllowOrigins = handlers.AllowedOrigins
		corsConfig.AddAllowHeaders("Authorization")
		engine.Use(cors.New(corsConfig))
	}
	engine.NoRoute(func(c *gin.Context) {
		handlers.replyWithError(c, apperror.New(api.ErrorCodeNotFound, "no route matches the method and path"))
	})
	engine.GET("/sync/events", handlers.streamEvents)

	strictHandler := api.NewStrictHandlerWithOptions(handlers, nil, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  handlers.replyWithInvalidRequest,
		HandlerErrorFunc:         handlers.replyWithError,
		ResponseErrorHandlerFunc: handlers.replyWithError,
	})
	api.RegisterHandlersWithOptions(engine.Group("", handlers.enforceContract(spec)), strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { handlers.replyWithInvalidRequest(c, err) },
	})
	return gzhttp.GzipHandler(engine), nil
}

// logRequest logs the route pattern, never the URL, because a query string can hold an address.
func (h *Handlers) logRequest(c *gin.Context) {
	startTime := time.Now()
	c.Next()
	h.Logger.InfoContext(c, "request",
		"method", c.Request.Method, "route", c.FullPath(), "status", c.Writer.Status(), "duration_ms", time.Since(startTime).Milliseconds())
}
