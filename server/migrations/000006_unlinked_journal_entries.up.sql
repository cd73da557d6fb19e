-- The order that each entry had before that order was deleted, so that restoring the order can link the entry again.
CREATE TABLE unlinked_journal_entries (
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    order_id uuid NOT NULL,
    entry_id uuid NOT NULL,
    PRIMARY KEY (owner_id, order_id, entry_id)
);
