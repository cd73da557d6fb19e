-- name: ReplaceSignInCode :exec
INSERT INTO sign_in_codes (email, code_hash, expires_at)
VALUES (@email, @code_hash, @expires_at)
ON CONFLICT (email) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0;

-- name: CountSignInAttempt :one
UPDATE sign_in_codes SET attempt_count = attempt_count + 1
WHERE email = @email AND expires_at > @now AND attempt_count < @max_attempt_count
RETURNING code_hash;

-- name: DeleteSignInCode :execrows
DELETE FROM sign_in_codes WHERE email = @email AND code_hash = @code_hash;

-- name: UpsertAccount :one
INSERT INTO accounts (email, clock) VALUES (@email, @now)
ON CONFLICT (email) DO UPDATE SET email = excluded.email
RETURNING id;

-- name: CreateProfileIfMissing :exec
INSERT INTO profiles (owner_id, id, auth_subject, created_at, updated_at, sync_version)
VALUES (@owner_id, @owner_id, @auth_subject, @now, @now, 1)
ON CONFLICT DO NOTHING;

-- name: CreateSession :one
INSERT INTO sessions (owner_id, expires_at) VALUES (@owner_id, @expires_at) RETURNING id;

-- name: GetSessionState :one
SELECT
    EXISTS (
        SELECT FROM sessions WHERE sessions.id = @session_id AND owner_id = @owner_id AND expires_at > @now
    ) AS is_active,
    EXISTS (SELECT FROM deleted_accounts WHERE deleted_accounts.id = @owner_id) AS is_account_deleted;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE owner_id = @owner_id AND id = @id;
