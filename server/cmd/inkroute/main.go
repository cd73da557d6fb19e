// Command inkroute is the production server.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"inkroute.app/server/internal/app"
	"inkroute.app/server/internal/auth"
	"inkroute.app/server/internal/config"
	"inkroute.app/server/internal/files"
	"inkroute.app/server/internal/files/s3store"
	"inkroute.app/server/internal/llm"
	"inkroute.app/server/internal/mail"
	"inkroute.app/server/internal/postgres"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	if err := runServer(logger); err != nil {
		logger.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	mailer, err := mail.NewSMTPMailer(settings.SMTP)
	if err != nil {
		return err
	}
	fileStore, err := newFileStore(settings)
	if err != nil {
		return err
	}
	languageModel, err := llm.NewClient(settings.LanguageModel)
	if err != nil {
		return err
	}
	pool, err := postgres.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	listener, err := net.Listen("tcp", fmt.Sprintf(":%d", settings.Port))
	if err != nil {
		return err
	}
	return app.Run(ctx, listener, app.Dependencies{
		Pool:           pool,
		Mailer:         mailer,
		FileStore:      fileStore,
		Logger:         logger,
		Now:            time.Now,
		SignInPolicy:   auth.DefaultPolicy(),
		TokenSecret:    []byte(settings.TokenSecret),
		TrustedProxies: settings.TrustedProxies,
		LanguageModel:  languageModel,
	})
}

func newFileStore(settings config.Config) (files.Store, error) {
	if settings.S3.Bucket != "" {
		return s3store.New(settings.S3)
	}
	return files.NewDirectoryStore(settings.FilesDirectory)
}
