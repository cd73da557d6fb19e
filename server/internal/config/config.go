// Package config reads and checks the environment of the production server.
package config

import (
	"errors"
	"fmt"

	"github.com/caarlos0/env/v11"

	"inkroute.app/server/internal/files/s3store"
	"inkroute.app/server/internal/llm"
	"inkroute.app/server/internal/mail"
)

const minTokenSecretBytes = 32

// Config holds every setting of the production server.
type Config struct {
	DatabaseURL    string   `env:"DATABASE_URL,notEmpty"`
	Port           uint16   `env:"PORT" envDefault:"8080"`
	TokenSecret    string   `env:"TOKEN_SECRET,notEmpty"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	FilesDirectory string   `env:"FILES_DIRECTORY"`
	S3             s3store.Config
	SMTP           mail.SMTPConfig
	LanguageModel  llm.Config
}

// Parse reads a Config from environment variables and reports each missing or invalid one.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read configuration: %w", err)
	}
	if len(config.TokenSecret) < minTokenSecretBytes {
		return Config{}, fmt.Errorf("TOKEN_SECRET has %d bytes, expected at least %d", len(config.TokenSecret), minTokenSecretBytes)
	}
	if (config.FilesDirectory == "") == (config.S3.Bucket == "") {
		return Config{}, errors.New("exactly one of FILES_DIRECTORY and S3_BUCKET must be set")
	}
	return config, nil
}
