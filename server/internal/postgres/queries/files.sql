-- name: GetAttachment :one
SELECT sha256, byte_count FROM attachments WHERE owner_id = @owner_id AND id = @id AND deleted_at IS NULL;

-- name: MarkAttachmentUploaded :exec
UPDATE attachments SET uploaded_at = @now::timestamptz, sync_version = @sync_version
WHERE owner_id = @owner_id AND id = @id AND uploaded_at IS NULL;
