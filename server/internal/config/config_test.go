package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/internal/config"
)

func buildEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":    "postgres://localhost/inkroute",
		"TOKEN_SECRET":    strings.Repeat("s", 32),
		"SMTP_HOST":       "localhost",
		"MAIL_FROM":       "mail@example.com",
		"FILES_DIRECTORY": "files",
	}
}

func TestParseRequiresSMTPEncryptionByDefault(t *testing.T) {
	settings, err := config.Parse(buildEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "starttls", settings.SMTP.Security)
}

func TestParseNamesMissingVariable(t *testing.T) {
	environment := buildEnvironment()
	delete(environment, "DATABASE_URL")

	_, err := config.Parse(environment)

	assert.ErrorContains(t, err, "DATABASE_URL")
}

func TestParseRejectsShortTokenSecret(t *testing.T) {
	environment := buildEnvironment()
	environment["TOKEN_SECRET"] = "short"

	_, err := config.Parse(environment)

	assert.ErrorContains(t, err, "TOKEN_SECRET has 5 bytes")
}

func TestParseRequiresFileStore(t *testing.T) {
	environment := buildEnvironment()
	delete(environment, "FILES_DIRECTORY")

	_, err := config.Parse(environment)

	assert.ErrorContains(t, err, "exactly one of FILES_DIRECTORY and S3_BUCKET")
}

func TestParseRejectsTwoFileStores(t *testing.T) {
	environment := buildEnvironment()
	environment["S3_BUCKET"] = "inkroute"

	_, err := config.Parse(environment)

	assert.ErrorContains(t, err, "exactly one of FILES_DIRECTORY and S3_BUCKET")
}
