// Package app wires the server together. Each entry point calls Run with its own dependencies.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"
	_ "time/tzdata" // Owners' time zones must resolve on a host without a zone database.

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/account"
	"inkroute.app/server/internal/assistant"
	"inkroute.app/server/internal/auth"
	"inkroute.app/server/internal/files"
	"inkroute.app/server/internal/httpapi"
	"inkroute.app/server/internal/intake"
	"inkroute.app/server/internal/invoice"
	"inkroute.app/server/internal/jobs"
	"inkroute.app/server/internal/live"
	"inkroute.app/server/internal/llm"
	"inkroute.app/server/internal/mail"
	"inkroute.app/server/internal/postgres/db"
	"inkroute.app/server/internal/ratelimit"
	"inkroute.app/server/internal/syncer"
)

const (
	readHeaderTimeout = 10 * time.Second
	// readTimeout lets a 50 MB file arrive over a slow mobile connection.
	readTimeout     = 15 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
)

// Dependencies is everything that differs between production, development and tests.
type Dependencies struct {
	Pool           *pgxpool.Pool
	Mailer         mail.Mailer
	FileStore      files.Store
	Logger         *slog.Logger
	Now            func() time.Time
	SignInPolicy   auth.Policy
	TokenSecret    []byte
	AllowedOrigins []string
	TrustedProxies []string
	// LanguageModel is nil when the operator runs none.
	LanguageModel *llm.Client
}

// Run answers requests on listener and runs the background jobs, until ctx ends or either fails.
func Run(ctx context.Context, listener net.Listener, dependencies Dependencies) error {
	cleaner := &jobs.Cleaner{Queries: db.New(dependencies.Pool), FileStore: dependencies.FileStore, Now: dependencies.Now}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return Serve(ctx, listener, dependencies) })
	group.Go(func() error { return jobs.Run(ctx, dependencies.Pool, cleaner, dependencies.Logger) })
	return group.Wait()
}

// Serve answers requests on listener until ctx ends, then lets the requests in progress finish.
func Serve(ctx context.Context, listener net.Listener, dependencies Dependencies) error {
	hub := live.NewHub()
	router, err := newRouter(dependencies, hub)
	if err != nil {
		return err
	}
	server := &http.Server{Handler: router, ReadHeaderTimeout: readHeaderTimeout, ReadTimeout: readTimeout, IdleTimeout: idleTimeout}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return hub.Listen(ctx, dependencies.Pool.Config().ConnConfig, dependencies.Logger) })
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve on %s: %w", listener.Addr(), err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	})
	dependencies.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return group.Wait()
}

func newRouter(dependencies Dependencies, hub *live.Hub) (http.Handler, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	queries := db.New(dependencies.Pool)
	limiter := &ratelimit.Limiter{Queries: queries, Now: dependencies.Now}
	recordSyncer := syncer.New(dependencies.Pool, spec, dependencies.Now)

	return httpapi.NewRouter(&httpapi.Handlers{
		Auth: &auth.Service{
			Pool: dependencies.Pool, Queries: queries, Limiter: limiter, Mailer: dependencies.Mailer, Logger: dependencies.Logger,
			Policy: dependencies.SignInPolicy, TokenSecret: dependencies.TokenSecret, Now: dependencies.Now,
		},
		InvoiceSender: &invoice.Sender{
			Queries: queries, Syncer: recordSyncer, Limiter: limiter, Mailer: dependencies.Mailer, Logger: dependencies.Logger, Now: dependencies.Now,
		},
		Accounts:       &account.Service{Pool: dependencies.Pool, FileStore: dependencies.FileStore, Logger: dependencies.Logger},
		Files:          &files.Service{Store: dependencies.FileStore, Queries: queries, Syncer: recordSyncer, Now: dependencies.Now},
		Assistant:      &assistant.Assistant{Queries: queries, LanguageModel: dependencies.LanguageModel, Logger: dependencies.Logger, Now: dependencies.Now},
		Extractor:      intake.NewExtractor(queries, dependencies.LanguageModel, dependencies.Logger),
		Hub:            hub,
		Queries:        queries,
		Syncer:         recordSyncer,
		Logger:         dependencies.Logger,
		Now:            dependencies.Now,
		AllowedOrigins: dependencies.AllowedOrigins,
	}, spec, dependencies.TrustedProxies)
}
