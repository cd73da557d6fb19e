-- name: ListAssistantOrders :many
SELECT id, company_id, file_number, signer_names, signer_phone, address, status, starts_at, appointment_date, created_at,
    duration_minutes, fee_cents, doc_type, due_back_at, documents_status, tracking_number
FROM orders
WHERE owner_id = @owner_id AND deleted_at IS NULL;

-- name: ListAssistantOrderFees :many
SELECT id, order_id, kind, amount_cents, service_date FROM order_fees WHERE owner_id = @owner_id AND deleted_at IS NULL;

-- name: ListAssistantInvoices :many
SELECT * FROM invoice_summaries WHERE owner_id = @owner_id AND (@numbers::text[] IS NULL OR number = ANY (@numbers::text[]));

-- name: ListAssistantInvoiceLines :many
-- Returns the lines of the invoices that are not void. A line without an order or a charge has the nil UUID.
-- is_issued repeats the status rule of invoice_summaries, which would compute every total to apply it.
SELECT invoices.id AS invoice_id, invoices.company_id,
    coalesce(line ->> 'orderId', '00000000-0000-0000-0000-000000000000')::uuid AS order_id,
    coalesce(line ->> 'chargeId', '00000000-0000-0000-0000-000000000000')::uuid AS charge_id,
    coalesce((line ->> 'serviceDate')::date, invoices.issue_date)::date AS date,
    round(round((line ->> 'quantity')::numeric, 2) * (line ->> 'unitPriceCents')::numeric)::bigint AS amount_cents,
    (invoices.sent_at IS NOT NULL OR EXISTS (
        SELECT FROM payments
        WHERE payments.owner_id = invoices.owner_id AND payments.invoice_id = invoices.id AND payments.deleted_at IS NULL
    ))::boolean AS is_issued
FROM invoices, jsonb_array_elements(invoices.lines) AS line
WHERE invoices.owner_id = @owner_id AND invoices.voided_at IS NULL;

-- name: ListAssistantWriteOffs :many
SELECT invoices.id, invoices.company_id, invoices.issue_date, invoices.write_off_cents
FROM invoices
JOIN invoice_summaries AS summaries ON summaries.owner_id = invoices.owner_id AND summaries.id = invoices.id
WHERE invoices.owner_id = @owner_id AND invoices.write_off_cents > 0 AND summaries.status NOT IN ('draft', 'void');

-- name: ListAssistantPayments :many
SELECT payments.id, payments.invoice_id, payments.amount_cents, payments.received_on, payments.method, invoices.company_id, invoices.number
FROM payments
JOIN invoices ON invoices.owner_id = payments.owner_id AND invoices.id = payments.invoice_id
WHERE payments.owner_id = @owner_id AND payments.deleted_at IS NULL;

-- name: ListAssistantTrips :many
SELECT id, order_id, date, destination, purpose, (miles * 10)::bigint AS mile_tenths
FROM trips
WHERE owner_id = @owner_id AND deleted_at IS NULL;

-- name: ListAssistantMileageRates :many
SELECT effective_from, (cents_per_mile * 10)::bigint AS cent_tenths_per_mile
FROM mileage_rates
WHERE owner_id = @owner_id AND deleted_at IS NULL
ORDER BY effective_from DESC;

-- name: ListAssistantExpenses :many
SELECT id, order_id, date, category, amount_cents, vendor FROM expenses WHERE owner_id = @owner_id AND deleted_at IS NULL;

-- name: ListAssistantVendors :many
SELECT DISTINCT vendor FROM expenses WHERE owner_id = @owner_id AND deleted_at IS NULL;

-- name: ListAssistantJournalValues :many
-- Returns performedAt, and the other values whose key is in keys, of the first versions that can match a query.
-- Every amendment is returned too, so that it replaces its first version.
-- The payload is read as text, because a cast to json is slower and fails on an altered payload.
-- A quote inside a JSON string is escaped, so a quoted name before a colon is always a key.
SELECT entry_id, version,
    split_part(split_part(payload, '"performedAt":', 2), '"', 2)::text AS performed_at,
    (CASE WHEN 'actType' = ANY (@keys::text[]) THEN split_part(split_part(payload, '"actType":', 2), '"', 2) ELSE '' END)::text AS act_type,
    (CASE WHEN 'idType' = ANY (@keys::text[]) THEN split_part(split_part(payload, '"idType":', 2), '"', 2) ELSE '' END)::text AS id_type,
    (CASE WHEN 'docTitle' = ANY (@keys::text[]) THEN split_part(split_part(payload, '"docTitle":', 2), '"', 2) ELSE '' END)::text AS doc_title,
    (CASE WHEN 'signerName' = ANY (@keys::text[]) THEN split_part(split_part(payload, '"signerName":', 2), '"', 2) ELSE '' END)::text AS signer_name,
    (CASE WHEN 'feeCents' = ANY (@keys::text[]) THEN split_part(split_part(payload, '"feeCents":', 2), ',', 1) ELSE '' END)::text AS fee_cents
FROM journal_versions
WHERE journal_versions.owner_id = @owner_id AND (version > 1 OR (
    (@seqs::text[] IS NULL OR entry_id IN (
        SELECT entries.id FROM journal_entries AS entries WHERE entries.owner_id = @owner_id AND entries.seq::text = ANY (@seqs::text[])
    ))
    AND (@order_ids::uuid[] IS NULL OR entry_id IN (
        SELECT entries.id FROM journal_entries AS entries
        WHERE entries.owner_id = @owner_id AND (entries.order_id IS NULL OR entries.order_id IN (SELECT unnest(@order_ids::uuid[])))
    ))
    AND (@signer_names::text[] IS NULL OR split_part(split_part(payload, '"signerName":', 2), '"', 2) = ANY (@signer_names::text[]))
    AND (@last_date::text = '' OR left(split_part(split_part(payload, '"performedAt":', 2), '"', 2), 10) COLLATE "C" BETWEEN @first_date::text AND @last_date::text)
));

-- name: ListAssistantJournalEntries :many
SELECT id, seq, order_id FROM journal_entries WHERE owner_id = @owner_id AND (@seqs::text[] IS NULL OR seq::text = ANY (@seqs::text[]));

-- name: GetAssistantJournalEntry :one
SELECT entries.seq, versions.payload
FROM journal_entries AS entries
JOIN journal_versions AS versions ON versions.owner_id = entries.owner_id AND versions.entry_id = entries.id
WHERE entries.owner_id = @owner_id AND entries.id = @id
ORDER BY versions.version DESC
LIMIT 1;

-- name: ListAssistantJournalSigners :many
-- Returns the signers of the entries that belong to no order.
SELECT DISTINCT split_part(split_part(versions.payload, '"signerName":', 2), '"', 2)::text AS signer_name
FROM journal_entries AS entries
JOIN journal_versions AS versions ON versions.owner_id = entries.owner_id AND versions.entry_id = entries.id
WHERE entries.owner_id = @owner_id AND entries.order_id IS NULL;
