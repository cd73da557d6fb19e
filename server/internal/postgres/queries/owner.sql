-- name: GetProfile :one
SELECT * FROM profiles WHERE owner_id = @owner_id;

-- name: ListCompanies :many
SELECT * FROM companies WHERE owner_id = @owner_id AND deleted_at IS NULL ORDER BY name;
