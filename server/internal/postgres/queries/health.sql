-- name: PingDatabase :exec
SELECT 1;
