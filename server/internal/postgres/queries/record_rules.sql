-- name: FindCompaniesByName :many
SELECT id FROM companies
WHERE owner_id = @owner_id AND lower(name) = lower(@name) AND id <> @excluded_id AND deleted_at IS NULL;

-- name: IsDeletedCompanyReferenced :one
SELECT EXISTS (
    SELECT FROM companies AS c
    WHERE c.owner_id = @owner_id AND c.id = @id AND c.deleted_at IS NOT NULL AND (
        EXISTS (SELECT FROM orders AS o WHERE o.owner_id = @owner_id AND o.company_id = @id AND o.deleted_at IS NULL)
        OR EXISTS (SELECT FROM invoices AS i WHERE i.owner_id = @owner_id AND i.company_id = @id)
    )
);

-- name: ClearJournalEntryOrder :exec
WITH unlinked AS (
    UPDATE journal_entries SET order_id = NULL, sync_version = @sync_version
    FROM orders
    WHERE journal_entries.owner_id = @owner_id AND journal_entries.order_id = @order_id::uuid
        AND orders.owner_id = @owner_id AND orders.id = @order_id::uuid AND orders.deleted_at IS NOT NULL
    RETURNING journal_entries.id
)
INSERT INTO unlinked_journal_entries (owner_id, order_id, entry_id)
SELECT @owner_id, @order_id::uuid, id FROM unlinked
ON CONFLICT DO NOTHING;

-- name: RestoreJournalEntryOrder :exec
WITH unlinked AS (
    DELETE FROM unlinked_journal_entries WHERE owner_id = @owner_id AND order_id = @order_id::uuid RETURNING entry_id
)
UPDATE journal_entries SET order_id = @order_id::uuid, sync_version = @sync_version
WHERE journal_entries.owner_id = @owner_id AND id IN (SELECT entry_id FROM unlinked);

-- name: AllocateInvoiceNumber :one
UPDATE accounts SET last_invoice_number = greatest(last_invoice_number + 1, profiles.minimum_invoice_number)
FROM profiles
WHERE accounts.id = @owner_id AND profiles.owner_id = @owner_id
RETURNING last_invoice_number;

-- name: GetInvoiceSummary :one
SELECT * FROM invoice_summaries WHERE owner_id = @owner_id AND id = @id;

-- name: FindInvoicesByCharge :many
-- MATERIALIZED makes the planner use the charge index instead of scanning all invoices of the owner.
WITH billed AS MATERIALIZED (
    SELECT owner_id, id, voided_at FROM invoices
    WHERE jsonb_path_query_array(lines, '$[*].chargeId') ?| @charge_ids::text[]
)
SELECT billed.id FROM billed
WHERE billed.owner_id = @owner_id::uuid AND billed.id <> @excluded_id::uuid AND billed.voided_at IS NULL;

-- name: CountOrdersAndFees :one
-- A subquery for each id keeps id in the index condition, which "id = ANY(...)" does not guarantee.
SELECT coalesce(sum(
    (SELECT count(*) FROM orders AS o WHERE o.owner_id = @owner_id AND o.id = requested.id)
    + (SELECT count(*) FROM order_fees AS f WHERE f.owner_id = @owner_id AND f.id = requested.id)
), 0)::bigint
FROM (SELECT unnest(@ids::uuid[]) AS id) AS requested;

-- name: GetAttachmentParent :one
SELECT
    EXISTS (SELECT FROM orders AS o WHERE o.owner_id = @owner_id AND o.id = @id) AS is_order,
    EXISTS (SELECT FROM expenses AS x WHERE x.owner_id = @owner_id AND x.id = @id) AS is_expense,
    EXISTS (SELECT FROM journal_entries AS e WHERE e.owner_id = @owner_id AND e.id = @id) AS is_journal_entry;

-- name: AllocateJournalSeq :one
UPDATE accounts SET last_journal_seq = last_journal_seq + 1 WHERE id = @owner_id RETURNING last_journal_seq;

-- name: GetJournalHead :one
SELECT version, hash FROM journal_versions
WHERE owner_id = @owner_id AND entry_id = @entry_id
ORDER BY version DESC LIMIT 1;

-- name: DeleteRecordedDraft :exec
UPDATE journal_drafts SET deleted_at = journal_entries.created_at, sync_version = @sync_version
FROM journal_entries
WHERE journal_drafts.owner_id = @owner_id AND journal_drafts.id = @id AND journal_drafts.deleted_at IS NULL
    AND journal_entries.owner_id = @owner_id AND journal_entries.id = @id;
