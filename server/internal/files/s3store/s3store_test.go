package s3store_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"inkroute.app/server/internal/files/s3store"
)

func TestNewRequiresEndpointURL(t *testing.T) {
	for _, endpoint := range []string{"", "localhost", "127.0.0.1:9000"} {
		_, err := s3store.New(s3store.Config{Bucket: "inkroute", Endpoint: endpoint, AccessKeyID: "key", SecretAccessKey: "secret"})

		assert.ErrorContains(t, err, "S3_ENDPOINT", "endpoint %q", endpoint)
	}
}

func TestNewRequiresCredentials(t *testing.T) {
	_, err := s3store.New(s3store.Config{Bucket: "inkroute", Endpoint: "http://127.0.0.1", AccessKeyID: "key"})

	assert.ErrorContains(t, err, "S3_SECRET_ACCESS_KEY")
}
