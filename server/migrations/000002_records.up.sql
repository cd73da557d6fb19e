-- Each index on (owner_id, column) has the predicate "column IS NOT NULL", so only a query that filters on that column
-- can use it. Without it, whenever the statistics show few rows for each owner, the planner also picks such an index
-- for a lookup by id, and reads every row of the owner.

-- The columns that every synced table copies with LIKE. This table holds no rows.
CREATE TABLE record_columns (
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    deleted_at timestamptz,
    sync_version bigint NOT NULL,
    -- Maps a field name to the Unix milliseconds of its last edit. A field that was never edited is absent.
    field_updated_at jsonb NOT NULL DEFAULT '{}'
);

CREATE TABLE profiles (
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    auth_subject text NOT NULL,
    display_name text NOT NULL DEFAULT '',
    home_state text NOT NULL DEFAULT '',
    home_address text NOT NULL DEFAULT '',
    default_fee_cents bigint NOT NULL DEFAULT 0,
    theme text NOT NULL DEFAULT 'system',
    timezone text NOT NULL DEFAULT 'UTC',
    onboarded_at timestamptz,
    business_name text NOT NULL DEFAULT '',
    business_phone text NOT NULL DEFAULT '',
    business_address text NOT NULL DEFAULT '',
    payment_instructions text NOT NULL DEFAULT '',
    minimum_invoice_number bigint NOT NULL DEFAULT 1,
    appointment_reminders_enabled boolean NOT NULL DEFAULT true,
    deadline_alerts_enabled boolean NOT NULL DEFAULT true,
    check_in_prompts_enabled boolean NOT NULL DEFAULT true,
    LIKE record_columns INCLUDING DEFAULTS,
    PRIMARY KEY (owner_id, id),
    CONSTRAINT profile_id_is_owner_id CHECK (id = owner_id),
    CONSTRAINT profile_is_not_deleted CHECK (deleted_at IS NULL)
);
CREATE INDEX ON profiles (owner_id, sync_version) WHERE sync_version IS NOT NULL;

CREATE TABLE companies (
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    name text NOT NULL,
    kind text NOT NULL,
    contact_name text NOT NULL,
    phone text NOT NULL,
    billing_email text NOT NULL,
    billing_method text NOT NULL,
    terms_days integer NOT NULL,
    notes text NOT NULL,
    LIKE record_columns INCLUDING DEFAULTS,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON companies (owner_id, sync_version) WHERE sync_version IS NOT NULL;
CREATE INDEX ON companies (owner_id, lower(name)) WHERE lower(name) IS NOT NULL;

CREATE TABLE orders (
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    file_number text NOT NULL,
    signer_names text[] NOT NULL,
    signer_phone text NOT NULL,
    address text NOT NULL,
    latitude double precision,
    longitude double precision,
    estimated_miles double precision,
    status text NOT NULL,
    starts_at timestamptz,
    appointment_date date,
    appointment_number integer NOT NULL,
    duration_minutes integer NOT NULL,
    fee_cents bigint NOT NULL,
    doc_type text NOT NULL,
    due_back_at timestamptz,
    documents_status text NOT NULL,
    tracking_number text NOT NULL,
    checklist jsonb NOT NULL,
    source text NOT NULL,
    notes text NOT NULL,
    LIKE record_columns INCLUDING DEFAULTS,
    PRIMARY KEY (owner_id, id),
    FOREIGN KEY (owner_id, company_id) REFERENCES companies DEFERRABLE INITIALLY DEFERRED,
    CONSTRAINT scheduled_order_has_starts_at CHECK (status <> 'scheduled' OR starts_at IS NOT NULL)
);
CREATE INDEX ON orders (owner_id, sync_version) WHERE sync_version IS NOT NULL;
CREATE INDEX ON orders (owner_id, company_id) WHERE company_id IS NOT NULL;

CREATE TABLE order_events (
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    order_id uuid NOT NULL,
    kind text NOT NULL,
    occurred_at timestamptz NOT NULL,
    status text NOT NULL,
    appointment_number integer NOT NULL,
    previous_starts_at timestamptz,
    act_count integer,
    detail text NOT NULL,
    LIKE record_columns INCLUDING DEFAULTS,
    PRIMARY KEY (owner_id, id),
    FOREIGN KEY (owner_id, order_id) REFERENCES orders DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON order_events (owner_id, sync_version) WHERE sync_version IS NOT NULL;
CREATE INDEX ON order_events (owner_id, order_id) WHERE order_id IS NOT NULL;

CREATE TABLE order_fees (
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    order_id uuid NOT NULL,
    kind text NOT NULL,
    amount_cents bigint NOT NULL,
    service_date date NOT NULL,
    LIKE record_columns INCLUDING DEFAULTS,
    PRIMARY KEY (owner_id, id),
    FOREIGN KEY (owner_id, order_id) REFERENCES orders DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON order_fees (owner_id, sync_version) WHERE sync_version IS NOT NULL;
CREATE INDEX ON order_fees (owner_id, order_id) WHERE order_id IS NOT NULL;

CREATE TABLE attachments (
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    parent_type text NOT NULL,
    parent_id uuid NOT NULL,
    file_name text NOT NULL,
    mime_type text NOT NULL,
    byte_count bigint NOT NULL,
    sha256 text NOT NULL,
    uploaded_at timestamptz,
    LIKE record_columns INCLUDING DEFAULTS,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON attachments (owner_id, sync_version) WHERE sync_version IS NOT NULL;

CREATE TABLE invoices (
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    number text NOT NULL,
    issue_date date NOT NULL,
    terms_days integer NOT NULL,
    lines jsonb NOT NULL,
    notes text NOT NULL,
    recipient_name text NOT NULL,
    recipient_email text NOT NULL,
    sent_at timestamptz,
    emailed_at timestamptz,
    voided_at timestamptz,
    write_off_cents bigint NOT NULL,
    write_off_reason text NOT NULL,
    LIKE record_columns INCLUDING DEFAULTS,
    PRIMARY KEY (owner_id, id),
    FOREIGN KEY (owner_id, company_id) REFERENCES companies DEFERRABLE INITIALLY DEFERRED,
    CONSTRAINT invoice_is_not_deleted CHECK (deleted_at IS NULL)
);
CREATE INDEX ON invoices (owner_id, sync_version) WHERE sync_version IS NOT NULL;
CREATE INDEX ON invoices (owner_id, company_id) WHERE company_id IS NOT NULL;
CREATE UNIQUE INDEX ON invoices (owner_id, number) WHERE number IS NOT NULL;
CREATE INDEX ON invoices USING gin (jsonb_path_query_array(lines, '$[*].chargeId')) WITH (fastupdate = off);

CREATE TABLE payments (
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    invoice_id uuid NOT NULL,
    deposit_id uuid NOT NULL,
    amount_cents bigint NOT NULL,
    received_on date NOT NULL,
    method text NOT NULL,
    reference text NOT NULL,
    LIKE record_columns INCLUDING DEFAULTS,
    PRIMARY KEY (owner_id, id),
    FOREIGN KEY (owner_id, invoice_id) REFERENCES invoices DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON payments (owner_id, sync_version) WHERE sync_version IS NOT NULL;
CREATE INDEX ON payments (owner_id, invoice_id) WHERE invoice_id IS NOT NULL;

CREATE TABLE trips (
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    order_id uuid,
    date date NOT NULL,
    origin text NOT NULL,
    destination text NOT NULL,
    miles numeric(6, 1) NOT NULL,
    round_trip boolean NOT NULL,
    purpose text NOT NULL,
    LIKE record_columns INCLUDING DEFAULTS,
    PRIMARY KEY (owner_id, id),
    FOREIGN KEY (owner_id, order_id) REFERENCES orders DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON trips (owner_id, sync_version) WHERE sync_version IS NOT NULL;
CREATE INDEX ON trips (owner_id, order_id) WHERE order_id IS NOT NULL;

CREATE TABLE expenses (
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    order_id uuid,
    date date NOT NULL,
    category text NOT NULL,
    amount_cents bigint NOT NULL,
    vendor text NOT NULL,
    notes text NOT NULL,
    LIKE record_columns INCLUDING DEFAULTS,
    PRIMARY KEY (owner_id, id),
    FOREIGN KEY (owner_id, order_id) REFERENCES orders DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON expenses (owner_id, sync_version) WHERE sync_version IS NOT NULL;
CREATE INDEX ON expenses (owner_id, order_id) WHERE order_id IS NOT NULL;

CREATE TABLE mileage_rates (
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    effective_from date NOT NULL,
    cents_per_mile numeric(5, 1) NOT NULL,
    LIKE record_columns INCLUDING DEFAULTS,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON mileage_rates (owner_id, sync_version) WHERE sync_version IS NOT NULL;

CREATE TABLE checklist_templates (
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    doc_type text NOT NULL,
    labels text[] NOT NULL,
    LIKE record_columns INCLUDING DEFAULTS,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON checklist_templates (owner_id, sync_version) WHERE sync_version IS NOT NULL;

CREATE TABLE journal_requirements (
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    state_code text NOT NULL,
    journal_required text NOT NULL,
    electronic_only_allowed text NOT NULL,
    id_digits_allowed text NOT NULL,
    signature_required text NOT NULL,
    thumbprint_required text NOT NULL,
    maximum_fee_cents bigint,
    retention_years integer,
    notes text NOT NULL,
    commission_number text NOT NULL,
    commission_expires_on date,
    confirmed_on date,
    LIKE record_columns INCLUDING DEFAULTS,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON journal_requirements (owner_id, sync_version) WHERE sync_version IS NOT NULL;

CREATE TABLE journal_drafts (
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    order_id uuid,
    performed_at timestamptz NOT NULL,
    act_type text NOT NULL,
    signer_name text NOT NULL,
    signer_address text NOT NULL,
    id_type text NOT NULL,
    id_last4 text,
    id_issued_on date,
    id_expires_on date,
    doc_title text NOT NULL,
    fee_cents bigint NOT NULL,
    address text NOT NULL,
    notes text NOT NULL,
    LIKE record_columns INCLUDING DEFAULTS,
    PRIMARY KEY (owner_id, id),
    FOREIGN KEY (owner_id, order_id) REFERENCES orders DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON journal_drafts (owner_id, sync_version) WHERE sync_version IS NOT NULL;
CREATE INDEX ON journal_drafts (owner_id, order_id) WHERE order_id IS NOT NULL;

CREATE TABLE journal_entries (
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    order_id uuid,
    seq bigint NOT NULL,
    LIKE record_columns INCLUDING DEFAULTS,
    PRIMARY KEY (owner_id, id),
    FOREIGN KEY (owner_id, order_id) REFERENCES orders DEFERRABLE INITIALLY DEFERRED,
    CONSTRAINT journal_entry_is_not_deleted CHECK (deleted_at IS NULL)
);
CREATE INDEX ON journal_entries (owner_id, sync_version) WHERE sync_version IS NOT NULL;
CREATE INDEX ON journal_entries (owner_id, order_id) WHERE order_id IS NOT NULL;
CREATE UNIQUE INDEX ON journal_entries (owner_id, seq) WHERE seq IS NOT NULL;

CREATE TABLE journal_versions (
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    entry_id uuid NOT NULL,
    version integer NOT NULL,
    payload text NOT NULL,
    reason text,
    prev_hash text NOT NULL,
    hash text NOT NULL,
    LIKE record_columns INCLUDING DEFAULTS,
    PRIMARY KEY (owner_id, id),
    FOREIGN KEY (owner_id, entry_id) REFERENCES journal_entries DEFERRABLE INITIALLY DEFERRED,
    CONSTRAINT journal_version_is_not_deleted CHECK (deleted_at IS NULL)
);
CREATE INDEX ON journal_versions (owner_id, sync_version) WHERE sync_version IS NOT NULL;
CREATE UNIQUE INDEX ON journal_versions (owner_id, entry_id, version) WHERE entry_id IS NOT NULL;

CREATE TABLE assistant_messages (
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    role text NOT NULL,
    text text NOT NULL,
    cited_ids uuid[] NOT NULL,
    LIKE record_columns INCLUDING DEFAULTS,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON assistant_messages (owner_id, sync_version) WHERE sync_version IS NOT NULL;

-- The derived values of an invoice. api/testdata/invoice_totals.json holds the cases shared with the app.
CREATE VIEW invoice_summaries AS
SELECT
    invoices.owner_id,
    invoices.id,
    invoices.company_id,
    invoices.number,
    invoices.issue_date,
    (invoices.issue_date + invoices.terms_days)::date AS due_date,
    billed.total_cents::bigint AS total_cents,
    received.paid_cents::bigint AS paid_cents,
    received.last_paid_on::date AS last_paid_on,
    (CASE
        WHEN invoices.voided_at IS NOT NULL THEN 'void'
        WHEN invoices.sent_at IS NULL AND received.paid_cents = 0 THEN 'draft'
        WHEN received.paid_cents >= billed.total_cents THEN 'paid'
        WHEN received.paid_cents > 0 THEN 'partial'
        ELSE 'sent'
    END)::text AS status
FROM invoices
CROSS JOIN LATERAL (
    SELECT sum(round(round((line ->> 'quantity')::numeric, 2) * (line ->> 'unitPriceCents')::numeric))
        - invoices.write_off_cents AS total_cents
    FROM jsonb_array_elements(invoices.lines) AS line
) AS billed
CROSS JOIN LATERAL (
    SELECT coalesce(sum(payments.amount_cents), 0) AS paid_cents, max(payments.received_on) AS last_paid_on
    FROM payments
    WHERE payments.owner_id = invoices.owner_id AND payments.invoice_id = invoices.id AND payments.deleted_at IS NULL
) AS received;
