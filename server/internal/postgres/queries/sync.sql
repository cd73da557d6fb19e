-- name: IncrementSyncVersion :one
WITH account AS (
    UPDATE accounts SET sync_version = sync_version + 1, clock = greatest(clock, @now)
    WHERE id = @owner_id
    RETURNING id, sync_version, clock
), history AS (
    INSERT INTO sync_history (owner_id, sync_version) SELECT id, sync_version FROM account
)
SELECT sync_version, clock FROM account;

-- name: GetSyncState :one
-- The version at which an account is created has no history row, and gets nonce 0.
SELECT accounts.sync_version AS latest_version, coalesce(sync_history.nonce, 0)::integer AS nonce
FROM accounts
LEFT JOIN sync_history ON sync_history.owner_id = accounts.id AND sync_history.sync_version = @sync_version
WHERE accounts.id = @owner_id;

-- name: AcceptChangeset :execrows
INSERT INTO accepted_changesets (owner_id, id) VALUES (@owner_id, @id) ON CONFLICT DO NOTHING;

-- name: NotifyOwner :exec
SELECT pg_notify('owner_changed', sqlc.arg(owner_id)::uuid::text);
