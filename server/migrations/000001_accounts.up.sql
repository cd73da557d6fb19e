-- Every writing transaction locks the row of its owner, which serializes the counters below.
CREATE TABLE accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    sync_version bigint NOT NULL DEFAULT 1,
    -- The latest server time seen by a write. It never decreases, even when a server clock does.
    clock timestamptz NOT NULL,
    last_invoice_number bigint NOT NULL DEFAULT 0,
    last_journal_seq bigint NOT NULL DEFAULT 0
);

-- A device wipes itself only for an id in this table, so an empty database never wipes a phone.
CREATE TABLE deleted_accounts (
    id uuid PRIMARY KEY
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (owner_id);

CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

-- Fixed-window counters. The key is a SHA-256 digest of the limit name and its subject.
CREATE TABLE rate_limits (
    key bytea PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE accepted_changesets (
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    PRIMARY KEY (owner_id, id)
);
