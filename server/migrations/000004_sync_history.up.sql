-- A cursor carries the nonce of its sync version. A database restored from a backup assigns the lost versions
-- again with other nonces, so it still refuses an old cursor after its counter has caught up.
CREATE TABLE sync_history (
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    sync_version bigint NOT NULL,
    nonce integer NOT NULL DEFAULT 1 + floor(random() * 2147483647),
    PRIMARY KEY (owner_id, sync_version)
);
