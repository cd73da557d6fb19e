-- The values by which the Assistant searches the journal, from the latest version of each entry. A payload holds a
-- signature of up to 20 kB, so parsing every payload for each question is too slow. Only the triggers below write here.
CREATE TABLE journal_summaries (
    owner_id uuid NOT NULL,
    entry_id uuid NOT NULL,
    order_id uuid,
    seq bigint NOT NULL,
    performed_at timestamptz NOT NULL,
    fee_cents bigint NOT NULL,
    act_type text NOT NULL,
    id_type text NOT NULL,
    doc_title text NOT NULL,
    signer_name text NOT NULL,
    PRIMARY KEY (owner_id, entry_id),
    FOREIGN KEY (owner_id, entry_id) REFERENCES journal_entries ON DELETE CASCADE
);
CREATE INDEX ON journal_summaries (owner_id, performed_at, seq) WHERE performed_at IS NOT NULL;
CREATE INDEX ON journal_summaries (owner_id) WHERE order_id IS NULL;

-- Every output is NULL for a payload that was altered so that it cannot be parsed.
CREATE FUNCTION parse_journal_payload(payload text, OUT content jsonb, OUT performed_at timestamptz, OUT fee_cents bigint)
LANGUAGE plpgsql STABLE AS $$
BEGIN
    -- jsonb refuses U+0000 and a lone surrogate, which are valid in JSON. RFC 8785 escapes no surrogate pair.
    content := regexp_replace(payload, '\\u(0000|d[89a-f][0-9a-f]{2})', '\\ufffd', 'g');
    performed_at := content ->> 'performedAt';
    fee_cents := content ->> 'feeCents';
EXCEPTION WHEN data_exception THEN
    SELECT NULL, NULL, NULL INTO content, performed_at, fee_cents;
END $$;

-- An entry has no summary when it has no version, or when its latest payload holds no time.
CREATE FUNCTION refresh_journal_summary(target_owner_id uuid, target_entry_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM journal_summaries WHERE owner_id = target_owner_id AND entry_id = target_entry_id;
    INSERT INTO journal_summaries (owner_id, entry_id, order_id, seq, performed_at, fee_cents, act_type, id_type, doc_title, signer_name)
    SELECT entries.owner_id, entries.id, entries.order_id, entries.seq, parsed.performed_at, coalesce(parsed.fee_cents, 0),
        coalesce(parsed.content ->> 'actType', ''), coalesce(parsed.content ->> 'idType', ''),
        coalesce(parsed.content ->> 'docTitle', ''), coalesce(parsed.content ->> 'signerName', '')
    FROM journal_entries AS entries, parse_journal_payload((
        SELECT payload FROM journal_versions WHERE owner_id = target_owner_id AND entry_id = target_entry_id ORDER BY version DESC LIMIT 1
    )) AS parsed
    WHERE entries.owner_id = target_owner_id AND entries.id = target_entry_id AND isfinite(parsed.performed_at);
END $$;

CREATE FUNCTION summarize_journal_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM refresh_journal_summary(NEW.owner_id, NEW.id);
    RETURN NULL;
END $$;

CREATE FUNCTION summarize_journal_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM refresh_journal_summary(coalesce(NEW.owner_id, OLD.owner_id), coalesce(NEW.entry_id, OLD.entry_id));
    RETURN NULL;
END $$;

-- The foreign key of a version is deferred, so either row can be inserted first.
CREATE TRIGGER summarize AFTER INSERT OR UPDATE ON journal_entries FOR EACH ROW EXECUTE FUNCTION summarize_journal_entry();
CREATE TRIGGER summarize AFTER INSERT OR UPDATE OR DELETE ON journal_versions FOR EACH ROW EXECUTE FUNCTION summarize_journal_version();

SELECT refresh_journal_summary(owner_id, id) FROM journal_entries;
