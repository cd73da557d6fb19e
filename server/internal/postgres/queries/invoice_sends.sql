-- name: GetInvoiceEmail :one
SELECT
    summary.number,
    summary.status,
    summary.due_date,
    (summary.total_cents - summary.paid_cents)::bigint AS balance_cents,
    invoices.emailed_at,
    coalesce(nullif(invoices.recipient_name, ''), companies.name)::text AS recipient_name,
    coalesce(nullif(invoices.recipient_email, ''), companies.billing_email)::text AS recipient_email,
    coalesce(nullif(profiles.business_name, ''), profiles.display_name)::text AS sender_name,
    profiles.auth_subject AS sender_email,
    profiles.payment_instructions,
    profiles.timezone
FROM invoices
JOIN invoice_summaries AS summary ON summary.owner_id = invoices.owner_id AND summary.id = invoices.id
JOIN companies ON companies.owner_id = invoices.owner_id AND companies.id = invoices.company_id
JOIN profiles ON profiles.owner_id = invoices.owner_id
WHERE invoices.owner_id = @owner_id AND invoices.id = @id;

-- name: ClaimInvoiceSend :execrows
INSERT INTO invoice_sends (owner_id, id, claimed_at) VALUES (@owner_id, @id, @now)
ON CONFLICT (owner_id, id) DO UPDATE SET claimed_at = excluded.claimed_at
WHERE NOT invoice_sends.is_delivered AND invoice_sends.claimed_at < @expired_before;

-- name: IsInvoiceSendDelivered :one
SELECT EXISTS (SELECT FROM invoice_sends WHERE owner_id = @owner_id AND id = @id AND is_delivered);

-- name: ReleaseInvoiceSend :exec
DELETE FROM invoice_sends WHERE owner_id = @owner_id AND id = @id;

-- name: CompleteInvoiceSend :exec
UPDATE invoice_sends SET is_delivered = true WHERE owner_id = @owner_id AND id = @id;

-- name: MarkInvoiceEmailed :exec
UPDATE invoices SET sent_at = coalesce(sent_at, @now::timestamptz), emailed_at = @now::timestamptz, sync_version = @sync_version
WHERE owner_id = @owner_id AND id = @id;
