-- name: ListJournalVersions :many
SELECT * FROM journal_versions WHERE owner_id = @owner_id AND entry_id = @entry_id ORDER BY version;
