// Package s3store keeps files in a bucket of an S3-compatible server, under the key `<owner id>/<attachment id>`.
package s3store

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/url"
	"path"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"inkroute.app/server/internal/files"
)

const (
	keyDelimiter             = "/"
	maxConcurrentDeleteCount = 10
)

// Config describes the bucket. An empty Bucket means that there is none.
type Config struct {
	Bucket          string `env:"S3_BUCKET"`
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY"`
}

// Store implements files.Store.
type Store struct {
	client *s3.Client
	bucket *string
}

// New checks config without connecting. The client uses config alone, never an AWS profile or instance metadata.
func New(config Config) (*Store, error) {
	if endpoint, err := url.Parse(config.Endpoint); err != nil || endpoint.Host == "" {
		return nil, errors.New("S3_ENDPOINT is not a URL such as https://s3.example.com")
	}
	if config.AccessKeyID == "" || config.SecretAccessKey == "" {
		return nil, errors.New("S3_BUCKET requires S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY")
	}
	client := s3.New(s3.Options{
		BaseEndpoint: &config.Endpoint,
		Region:       config.Region,
		Credentials:  credentials.NewStaticCredentialsProvider(config.AccessKeyID, config.SecretAccessKey, ""),
		UsePathStyle: true,
		// Not every S3-compatible server supports the optional checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &Store{client: client, bucket: &config.Bucket}, nil
}

// Put implements files.Store.
func (s *Store) Put(ctx context.Context, ownerID, id uuid.UUID, content io.ReadSeeker) error {
	if _, err := s.client.PutObject(ctx, &s3.PutObjectInput{Bucket: s.bucket, Key: buildKey(ownerID, id), Body: content}); err != nil {
		return fmt.Errorf("put object %s: %w", id, err)
	}
	return nil
}

// Open implements files.Store.
func (s *Store) Open(ctx context.Context, ownerID, id uuid.UUID) (io.ReadCloser, error) {
	object, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: s.bucket, Key: buildKey(ownerID, id)})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		err = fs.ErrNotExist
	}
	if err != nil {
		return nil, fmt.Errorf("get object %s: %w", id, err)
	}
	return object.Body, nil
}

// Delete implements files.Store.
func (s *Store) Delete(ctx context.Context, ownerID, id uuid.UUID) error {
	if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: s.bucket, Key: buildKey(ownerID, id)}); err != nil {
		return fmt.Errorf("delete object %s: %w", id, err)
	}
	return nil
}

// DeleteOwner implements files.Store. It avoids DeleteObjects, whose checksum header differs between servers.
func (s *Store) DeleteOwner(ctx context.Context, ownerID uuid.UUID) error {
	fileInfos, err := s.ListFiles(ctx, ownerID)
	if err != nil {
		return err
	}
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentDeleteCount)
	for _, file := range fileInfos {
		group.Go(func() error { return s.Delete(ctx, ownerID, file.ID) })
	}
	return group.Wait()
}

// ListOwnerIDs implements files.Store.
func (s *Store) ListOwnerIDs(ctx context.Context) ([]uuid.UUID, error) {
	_, prefixes, err := s.listChildren(ctx, "")
	if err != nil {
		return nil, err
	}
	var ownerIDs []uuid.UUID
	for _, prefix := range prefixes {
		if ownerID, err := uuid.Parse(path.Base(aws.ToString(prefix.Prefix))); err == nil {
			ownerIDs = append(ownerIDs, ownerID)
		}
	}
	return ownerIDs, nil
}

// ListFiles implements files.Store.
func (s *Store) ListFiles(ctx context.Context, ownerID uuid.UUID) ([]files.FileInfo, error) {
	objects, _, err := s.listChildren(ctx, ownerID.String()+keyDelimiter)
	if err != nil {
		return nil, err
	}
	var fileInfos []files.FileInfo
	for _, object := range objects {
		if id, err := uuid.Parse(path.Base(aws.ToString(object.Key))); err == nil {
			fileInfos = append(fileInfos, files.FileInfo{ID: id, ModifiedAt: aws.ToTime(object.LastModified)})
		}
	}
	return fileInfos, nil
}

// listChildren returns the objects and the prefixes one level below prefix, from every page.
func (s *Store) listChildren(ctx context.Context, prefix string) (objects []types.Object, prefixes []types.CommonPrefix, err error) {
	paginator := s3.NewListObjectsV2Paginator(s.client, &s3.ListObjectsV2Input{Bucket: s.bucket, Prefix: &prefix, Delimiter: aws.String(keyDelimiter)})
	for paginator.HasMorePages() {
		page, err := paginator.NextPage(ctx)
		if err != nil {
			return nil, nil, fmt.Errorf("list objects with prefix %q: %w", prefix, err)
		}
		objects = append(objects, page.Contents...)
		prefixes = append(prefixes, page.CommonPrefixes...)
	}
	return objects, prefixes, nil
}

func buildKey(ownerID, id uuid.UUID) *string {
	return aws.String(ownerID.String() + keyDelimiter + id.String())
}
