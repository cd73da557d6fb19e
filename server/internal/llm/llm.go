// Package llm calls an optional OpenAI-compatible server that the operator runs.
package llm

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
)

const (
	// requestTimeout leaves time to answer with the built-in result before the app gives up at 30 seconds.
	requestTimeout   = 12 * time.Second
	maxResponseBytes = 1 << 20
)

// Config describes the model server. An empty BaseURL means that there is none.
type Config struct {
	BaseURL string `env:"LLM_BASE_URL"`
	Model   string `env:"LLM_MODEL"`
	APIKey  string `env:"LLM_API_KEY"`
}

// Client requests chat completions with a JSON schema.
type Client struct {
	config      Config
	endpointURL string
}

// NewClient returns nil when config names no server.
func NewClient(config Config) (*Client, error) {
	if config.BaseURL == "" {
		return nil, nil
	}
	baseURL, err := url.Parse(config.BaseURL)
	if err != nil || baseURL.Host == "" {
		return nil, errors.New("LLM_BASE_URL is not a URL such as http://localhost:11434/v1")
	}
	return &Client{config: config, endpointURL: baseURL.JoinPath("chat/completions").String()}, nil
}

// CompleteJSON decodes the reply of the model into result, and fails unless that reply matches schema.
// Its error holds no text from the input or the reply, so it can be logged.
func (c *Client) CompleteJSON(ctx context.Context, instructions, input string, schema *openapi3.Schema, result any) error {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	content, err := c.requestCompletion(ctx, map[string]any{
		"model":           c.config.Model,
		"temperature":     0,
		"messages":        []map[string]string{{"role": "system", "content": instructions}, {"role": "user", "content": input}},
		"response_format": map[string]any{"type": "json_schema", "json_schema": map[string]any{"name": "result", "schema": schema}},
	})
	if err != nil {
		return fmt.Errorf("request completion: %w", err)
	}
	var value any
	if json.Unmarshal(content, &value) != nil || schema.VisitJSON(value) != nil || json.Unmarshal(content, result) != nil {
		return errors.New("the completion does not match the schema")
	}
	return nil
}

func (c *Client) requestCompletion(ctx context.Context, body any) ([]byte, error) {
	encodedBody, err := json.Marshal(body)
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.endpointURL, bytes.NewReader(encodedBody))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.config.APIKey != "" {
		request.Header.Set("Authorization", "Bearer "+c.config.APIKey)
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("status is %d, expected 200", response.StatusCode)
	}
	var completion struct {
		Choices []struct {
			Message struct{ Content string }
		}
	}
	if json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&completion) != nil || len(completion.Choices) == 0 {
		return nil, errors.New("the response is not a chat completion")
	}
	return []byte(completion.Choices[0].Message.Content), nil
}
