-- name: IncrementSyncVersion :one
UPDATE accounts SET sync_version = sync_version + 1, clock = greatest(clock, @now)
WHERE id = @owner_id
RETURNING sync_version, clock;

-- name: GetSyncVersion :one
SELECT sync_version FROM accounts WHERE id = @owner_id;

-- name: AcceptChangeset :execrows
INSERT INTO accepted_changesets (owner_id, id) VALUES (@owner_id, @id) ON CONFLICT DO NOTHING;

-- name: NotifyOwner :exec
SELECT pg_notify('owner_changed', sqlc.arg(owner_id)::uuid::text);
