// Command dev is the development server: test logins, an in-memory mailer and the origin of the browser preview.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"inkroute.app/server/dev/localdb"
	"inkroute.app/server/dev/standin"
	"inkroute.app/server/internal/app"
	"inkroute.app/server/internal/files"
	"inkroute.app/server/internal/postgres"
)

func main() {
	isTemporary := flag.Bool("temporary", false, "drop the database of DATABASE_URL and remove the stored files on exit")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	var err error
	if *isTemporary {
		err = runTemporaryServer(ctx)
	} else {
		err = runServer(ctx, localdb.GetURL(), cmp.Or(os.Getenv("FILES_DIRECTORY"), ".data/files"))
	}
	stop()
	if err != nil {
		slog.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func runTemporaryServer(ctx context.Context) error {
	databaseURL := localdb.GetURL()
	if !strings.Contains(databaseURL, localdb.TemporaryPathPrefix) {
		return fmt.Errorf("-temporary drops its database, so the path of DATABASE_URL must start with %s", localdb.TemporaryPathPrefix)
	}
	defer func() { _ = localdb.Drop(context.WithoutCancel(ctx), databaseURL) }()
	filesDirectory, err := os.MkdirTemp("", "inkroute-files-*")
	if err != nil {
		return err
	}
	defer os.RemoveAll(filesDirectory)
	return runServer(ctx, databaseURL, filesDirectory)
}

func runServer(ctx context.Context, databaseURL, filesDirectory string) error {
	if err := localdb.CreateIfMissing(ctx, databaseURL); err != nil {
		return err
	}
	pool, err := postgres.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	fileStore, err := files.NewDirectoryStore(filesDirectory)
	if err != nil {
		return err
	}
	// Anyone who reaches this server can use the test logins, so it listens on loopback unless HOST is set.
	listener, err := net.Listen("tcp", net.JoinHostPort(cmp.Or(os.Getenv("HOST"), "127.0.0.1"), cmp.Or(os.Getenv("PORT"), "8080")))
	if err != nil {
		return err
	}
	previewPort := cmp.Or(os.Getenv("PREVIEW_PORT"), "8081")
	return app.Run(ctx, listener, app.Dependencies{
		Pool:           pool,
		Mailer:         &standin.Mailer{Logger: slog.Default()},
		FileStore:      fileStore,
		Logger:         slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:            time.Now,
		SignInPolicy:   standin.NewSignInPolicy(),
		TokenSecret:    []byte("development-token-secret"),
		AllowedOrigins: []string{"http://localhost:" + previewPort, "http://127.0.0.1:" + previewPort},
	})
}
