-- name: DeleteAccount :exec
-- Every table with an owner_id cascades from accounts. Sign-in codes are keyed by email instead.
WITH deleted_account AS (
    DELETE FROM accounts WHERE accounts.id = @owner_id RETURNING accounts.id, accounts.email
), deleted_code AS (
    DELETE FROM sign_in_codes WHERE sign_in_codes.email IN (SELECT deleted_account.email FROM deleted_account)
)
INSERT INTO deleted_accounts (id) SELECT deleted_account.id FROM deleted_account;
