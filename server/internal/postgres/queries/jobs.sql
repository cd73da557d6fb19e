-- name: AcquireAdvisoryLock :exec
SELECT pg_advisory_lock(@lock_id::bigint);

-- name: DeleteExpiredSignInCodes :exec
DELETE FROM sign_in_codes WHERE expires_at <= @now;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;

-- name: DeleteExpiredRateLimits :exec
DELETE FROM rate_limits WHERE expires_at <= @now;

-- name: FilterExistingAccountIDs :many
SELECT id FROM accounts WHERE id = ANY(@ids::uuid[]);

-- name: FilterDeletedAccountIDs :many
SELECT id FROM deleted_accounts WHERE id = ANY(@ids::uuid[]);

-- name: ListRetainedAttachmentIDs :many
-- An attachment is retained unless it, its order or its expense was deleted before the cutoff.
-- updated_at dates the deletion, because deleted_at comes from the uncorrected clock of a phone.
SELECT attachments.id
FROM attachments
LEFT JOIN orders ON orders.owner_id = attachments.owner_id AND orders.id = attachments.parent_id
LEFT JOIN expenses ON expenses.owner_id = attachments.owner_id AND expenses.id = attachments.parent_id
WHERE attachments.owner_id = @owner_id
    AND (attachments.deleted_at IS NULL OR attachments.updated_at >= @cutoff)
    AND (orders.deleted_at IS NULL OR orders.updated_at >= @cutoff)
    AND (expenses.deleted_at IS NULL OR expenses.updated_at >= @cutoff);
