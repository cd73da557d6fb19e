-- Maps the records.json of an evaluation set, held in the temporary table source, to the tables of one owner.
-- A record's UUID is the MD5 of its id. Statuses and totals that the server derives are not copied.
CREATE FUNCTION pg_temp.to_id(id text) RETURNS uuid LANGUAGE sql RETURN md5(id)::uuid;
CREATE FUNCTION pg_temp.to_cents(dollars text) RETURNS numeric LANGUAGE sql RETURN dollars::numeric * 100;
CREATE TEMPORARY TABLE items AS
SELECT (SELECT pg_temp.to_id(document #>> '{profile,id}') FROM source) AS owner_id, lists.key AS type, item
FROM source, jsonb_each(document) AS lists, jsonb_path_query(lists.value, '$[*]') AS item;

INSERT INTO accounts (id, email, clock)
SELECT owner_id, 'evaluation@inkroute.test', now() FROM items WHERE type = 'profile';

INSERT INTO profiles (owner_id, id, sync_version, auth_subject, display_name, home_state, home_address, default_fee_cents, timezone)
SELECT owner_id, owner_id, 1, item ->> 'authSubject', item ->> 'displayName', item ->> 'homeState', item ->> 'homeAddress',
    pg_temp.to_cents(item ->> 'defaultFee'), item ->> 'timezone'
FROM items WHERE type = 'profile';

INSERT INTO mileage_rates (owner_id, id, sync_version, effective_from, cents_per_mile)
SELECT owner_id, gen_random_uuid(), 1, '2000-01-01', pg_temp.to_cents(item ->> 'mileageRate') FROM items WHERE type = 'profile';

INSERT INTO companies (owner_id, id, sync_version, name, kind, contact_name, phone, billing_email, billing_method, terms_days, notes)
SELECT owner_id, pg_temp.to_id(item ->> 'id'), 1, item ->> 'name', item ->> 'kind', coalesce(item ->> 'contactName', ''),
    coalesce(item ->> 'phone', ''), coalesce(item ->> 'billingEmail', ''), 'email', 15, ''
FROM items WHERE type = 'companies';

INSERT INTO orders (
    owner_id, id, sync_version, company_id, file_number, signer_names, signer_phone, address, status, starts_at, appointment_number,
    duration_minutes, fee_cents, doc_type, due_back_at, documents_status, tracking_number, checklist, source, notes, created_at, deleted_at
)
SELECT owner_id, pg_temp.to_id(item ->> 'id'), 1, pg_temp.to_id(item ->> 'companyId'), item ->> 'fileNumber',
    ARRAY(SELECT jsonb_array_elements_text(item -> 'signerNames')), '', item ->> 'address', replace(item ->> 'status', 'paid', 'completed'),
    (item ->> 'startsAt')::timestamptz, 1, (item ->> 'durationMin')::integer, pg_temp.to_cents(item ->> 'fee'), item ->> 'docType',
    (item ->> 'dueBackAt')::timestamptz,
    CASE
        WHEN item ->> 'status' NOT IN ('completed', 'paid') THEN 'unsigned'
        WHEN item ->> 'dueBackAt' IS NOT NULL AND item ->> 'trackingNumber' IS NULL THEN 'with_me'
        ELSE 'shipped'
    END,
    coalesce(item ->> 'trackingNumber', ''), '[]', 'manual', '', (item ->> 'createdAt')::timestamptz, (item ->> 'deletedAt')::timestamptz
FROM items WHERE type = 'orders';
ANALYZE orders;

INSERT INTO invoices (
    owner_id, id, sync_version, company_id, number, issue_date, terms_days, lines, notes, recipient_name, recipient_email,
    sent_at, voided_at, write_off_cents, write_off_reason
)
SELECT owner_id, pg_temp.to_id(item ->> 'id'), 1, pg_temp.to_id(item ->> 'companyId'), item ->> 'number', (item ->> 'issueDate')::date,
    (item ->> 'termsDays')::integer,
    (
        SELECT jsonb_agg(jsonb_build_object(
            'description', line -> 'desc', 'quantity', line -> 'qty', 'unitPriceCents', pg_temp.to_cents(line ->> 'unitPrice')::bigint,
            'orderId', orders.id, 'chargeId', orders.id, 'serviceDate', (orders.starts_at AT TIME ZONE (SELECT timezone FROM profiles))::date
        ))
        FROM jsonb_array_elements(item -> 'lines') WITH ORDINALITY AS lines (line, line_number)
        LEFT JOIN LATERAL (
            SELECT * FROM orders WHERE owner_id = items.owner_id AND id = pg_temp.to_id(item -> 'orderIds' ->> (line_number::integer - 1)) LIMIT 1
        ) AS orders ON true
    ),
    '', '', '', (item ->> 'sentAt')::timestamptz, CASE WHEN item ->> 'status' = 'void' THEN now() END, 0, ''
FROM items WHERE type = 'invoices';

INSERT INTO payments (owner_id, id, sync_version, invoice_id, deposit_id, amount_cents, received_on, method, reference)
SELECT owner_id, pg_temp.to_id(item ->> 'id'), 1, pg_temp.to_id(item ->> 'invoiceId'), gen_random_uuid(), pg_temp.to_cents(item ->> 'amount'),
    (item ->> 'receivedOn')::date, replace(item ->> 'method', 'ach', 'direct_deposit'), ''
FROM items WHERE type = 'payments';

INSERT INTO trips (owner_id, id, sync_version, order_id, date, origin, destination, miles, round_trip, purpose)
SELECT owner_id, pg_temp.to_id(item ->> 'id'), 1, pg_temp.to_id(item ->> 'orderId'), (item ->> 'date')::date, item ->> 'from', item ->> 'to',
    (item ->> 'miles')::numeric, (item ->> 'roundTrip')::boolean, item ->> 'purpose'
FROM items WHERE type = 'trips';

INSERT INTO expenses (owner_id, id, sync_version, order_id, date, category, amount_cents, vendor, notes)
SELECT owner_id, pg_temp.to_id(item ->> 'id'), 1, pg_temp.to_id(item ->> 'orderId'), (item ->> 'date')::date, item ->> 'category',
    pg_temp.to_cents(item ->> 'amount'), item ->> 'vendor', ''
FROM items WHERE type = 'expenses';

INSERT INTO journal_entries (owner_id, id, sync_version, order_id, seq)
SELECT owner_id, pg_temp.to_id(item ->> 'id'), 1, pg_temp.to_id(item ->> 'orderId'), (item ->> 'seq')::bigint
FROM items WHERE type = 'journalEntries';

INSERT INTO journal_versions (owner_id, id, sync_version, entry_id, version, payload, prev_hash, hash)
SELECT owner_id, gen_random_uuid(), 1, pg_temp.to_id(item ->> 'id'), 1,
    (item || jsonb_build_object(
        'idType', regexp_replace(replace(lower(item ->> 'idType'), ' ', '_'), '^driver.*', 'drivers_license'),
        'idExpiresOn', item -> 'idExpiry', 'feeCents', pg_temp.to_cents(item ->> 'fee')::bigint
    ))::text,
    'GENESIS', ''
FROM items WHERE type = 'journalEntries';

-- The deferred foreign key checks need statistics to choose the primary key index.
ANALYZE invoices, journal_entries;
