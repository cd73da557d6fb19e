// Package api holds the HTTP contract and the code generated from it.
package api

import (
	_ "embed"
	"errors"
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var specSource []byte

const uuidPattern = `^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$`

// LoadSpec parses the embedded OpenAPI file once.
var LoadSpec = sync.OnceValues(func() (*openapi3.T, error) {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewRegexpFormatValidator(uuidPattern))
	spec, err := openapi3.NewLoader().LoadFromData(specSource)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return spec, nil
})

// DescribeSchemaError returns the dotted field path and the reason of a validation error.
// The path is empty when the reason itself names the field, or when err concerns no field.
func DescribeSchemaError(err error) (fieldPath, reason string) {
	var schemaError *openapi3.SchemaError
	if !errors.As(err, &schemaError) {
		return "", err.Error()
	}
	return strings.Join(schemaError.JSONPointer(), "."), schemaError.Reason
}
