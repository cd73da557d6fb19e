-- One row for each attempt to email an invoice, so that a retried request does not email twice.
CREATE TABLE invoice_sends (
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    claimed_at timestamptz NOT NULL,
    is_delivered boolean NOT NULL DEFAULT false,
    PRIMARY KEY (owner_id, id)
);
