-- name: CountRequest :one
INSERT INTO rate_limits (key, request_count, expires_at) VALUES (@key, 1, @expires_at)
ON CONFLICT (key) DO UPDATE SET
    request_count = CASE WHEN rate_limits.expires_at > @now THEN rate_limits.request_count + 1 ELSE 1 END,
    expires_at = CASE WHEN rate_limits.expires_at > @now THEN rate_limits.expires_at ELSE excluded.expires_at END
RETURNING request_count;
