-- name: ListAssistantOrders :many
SELECT id, company_id, file_number, signer_names, signer_phone, address, status, starts_at, appointment_date, created_at,
    duration_minutes, fee_cents, doc_type, due_back_at, documents_status, tracking_number
FROM orders
WHERE orders.owner_id = @owner_id AND deleted_at IS NULL
    AND (@file_numbers::text[] IS NULL OR file_number IN (SELECT unnest(@file_numbers::text[])))
    AND (@signers::text[] IS NULL OR orders.id IN (
        SELECT signers.id FROM (SELECT named.id, unnest(named.signer_names) AS name FROM orders AS named WHERE named.owner_id = @owner_id) AS signers
        WHERE signers.name IN (SELECT unnest(@signers::text[]))
    ));

-- name: ListAssistantOrderNames :many
SELECT file_number, signer_names, address FROM orders WHERE owner_id = @owner_id AND deleted_at IS NULL;

-- name: ListAssistantOrderFees :many
SELECT id, order_id, kind, amount_cents, service_date FROM order_fees WHERE owner_id = @owner_id AND deleted_at IS NULL;

-- name: ListAssistantInvoiceNumbers :many
-- Returns the invoices that have a line for one of order_ids.
SELECT DISTINCT invoices.number
FROM invoices, jsonb_array_elements(invoices.lines) AS line
WHERE invoices.owner_id = @owner_id AND line ->> 'orderId' IN (SELECT unnest(@order_ids::uuid[])::text);

-- name: ListAssistantInvoices :many
SELECT * FROM invoice_summaries
WHERE owner_id = @owner_id AND (@numbers::text[] IS NULL OR number IN (SELECT unnest(@numbers::text[])))
    AND (@statuses::text[] IS NULL OR status = ANY (@statuses::text[]));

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
WHERE invoices.owner_id = @owner_id AND invoices.voided_at IS NULL
    AND (@numbers::text[] IS NULL OR invoices.number IN (SELECT unnest(@numbers::text[])));

-- name: ListAssistantWriteOffs :many
SELECT invoices.id, invoices.company_id, invoices.issue_date, invoices.write_off_cents
FROM invoices
JOIN invoice_summaries AS summaries ON summaries.owner_id = invoices.owner_id AND summaries.id = invoices.id
WHERE invoices.owner_id = @owner_id AND invoices.write_off_cents > 0 AND summaries.status NOT IN ('draft', 'void');

-- name: ListAssistantPayments :many
SELECT payments.id, payments.invoice_id, payments.amount_cents, payments.received_on, payments.method, invoices.company_id, invoices.number
FROM payments
JOIN invoices ON invoices.owner_id = payments.owner_id AND invoices.id = payments.invoice_id
WHERE payments.owner_id = @owner_id AND payments.deleted_at IS NULL
    AND (@numbers::text[] IS NULL OR invoices.number IN (SELECT unnest(@numbers::text[])));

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

-- name: ListAssistantJournalEntries :many
-- Returns the entries that match every filter that is not NULL. A journal has tens of thousands, so order_id is NULL
-- without includes_order_id, and the ids are bytes: pgx decodes a uuid.UUID through text.
SELECT uuid_send(entry_id) AS entry_id, performed_at,
    (CASE WHEN @includes_order_id::boolean THEN uuid_send(order_id) END)::bytea AS order_id,
    (CASE @group_by::text
        WHEN 'actType' THEN act_type WHEN 'idType' THEN id_type WHEN 'docTitle' THEN doc_title WHEN 'signerName' THEN signer_name ELSE ''
    END)::text AS group_value
FROM journal_summaries
WHERE owner_id = @owner_id
    AND performed_at >= coalesce(sqlc.narg(start_time)::timestamptz, '-infinity')
    AND performed_at < coalesce(sqlc.narg(end_time)::timestamptz, 'infinity')
    AND (@seqs::text[] IS NULL OR seq::text = ANY (@seqs::text[]))
    AND (@signer_names::text[] IS NULL OR signer_name IN (SELECT unnest(@signer_names::text[])))
    AND (@act_types::text[] IS NULL OR act_type = ANY (@act_types::text[]))
    AND (@id_types::text[] IS NULL OR id_type = ANY (@id_types::text[]))
    AND (@doc_title_patterns::text[] IS NULL OR lower(doc_title COLLATE "C") LIKE ANY (@doc_title_patterns::text[]))
ORDER BY performed_at, seq;

-- name: ListAssistantJournalFeesByOrder :many
SELECT order_id::uuid AS order_id, sum(fee_cents)::bigint AS fee_cents
FROM journal_summaries
WHERE owner_id = @owner_id AND order_id IS NOT NULL
GROUP BY order_id;

-- name: ListAssistantJournalFeesWithoutOrder :many
SELECT entry_id, performed_at, fee_cents FROM journal_summaries WHERE owner_id = @owner_id AND order_id IS NULL;

-- name: GetAssistantJournalEntry :one
SELECT entries.seq, versions.payload
FROM journal_entries AS entries
JOIN journal_versions AS versions ON versions.owner_id = entries.owner_id AND versions.entry_id = entries.id
WHERE entries.owner_id = @owner_id AND entries.id = @id
ORDER BY versions.version DESC
LIMIT 1;

-- name: ListAssistantJournalSigners :many
-- Returns the signers of the entries that belong to no order.
SELECT DISTINCT signer_name FROM journal_summaries WHERE owner_id = @owner_id AND order_id IS NULL;
