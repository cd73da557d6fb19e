import type { Change, Changeset, ErrorBody } from '../types/api';

/** One user action that the server has not accepted yet. */
export interface OutboxEntry {
  sequence: number;
  /** What the user did, in their words, such as "Added order for Okafor". */
  label: string;
  changeset: Changeset;
  rejection: ErrorBody | null;
}

/** A file whose attachment row is accepted and whose content is not on the server yet. */
export interface PendingUpload {
  attachmentId: string;
  /** "retrying" follows a transient failure. "refused" waits for the user. */
  status: 'waiting' | 'retrying' | 'refused';
}

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Returns the entries that are not rejected and do not write or reference the rows of a held entry. */
export function listSendableEntries(outbox: readonly OutboxEntry[]): OutboxEntry[] {
  return outbox.filter(createSendablePredicate());
}

/** Returns the first of listSendableEntries, without reading the entries after it. */
export function findSendableEntry(outbox: readonly OutboxEntry[]): OutboxEntry | undefined {
  return outbox.find(createSendablePredicate());
}

/** Returns the change that the server objected to, or the first change when it named none. */
export function findRejectedChange({ changeset, rejection }: OutboxEntry): Change | undefined {
  return changeset.changes.find(change => change.id === rejection?.recordId) ?? changeset.changes[0];
}

/** Returns entry's changes with the later edits to its rejected row folded in, so that an edit fixes it. */
export function foldLaterEdits(entry: OutboxEntry, outbox: readonly OutboxEntry[]): Change[] {
  const rejectedId = findRejectedChange(entry)?.id;
  const laterValues = outbox
    .filter(other => other.sequence > entry.sequence)
    .flatMap(other => other.changeset.changes)
    .filter(change => change.id === rejectedId && change.operation === 'update')
    .map(change => change.values);
  return entry.changeset.changes.map(change =>
    change.id === rejectedId
      ? { ...change, values: Object.assign({}, change.values, ...laterValues) }
      : change,
  );
}

/** Drops the creation of each company in aliases, and points every reference at the company it maps to. */
export function applyCompanyAliases(changes: Change[], aliases: ReadonlyMap<string, string>): Change[] {
  const remainingChanges = changes.filter(
    change => !(change.operation === 'create' && aliases.has(change.id)),
  );
  return mapStrings(remainingChanges, text => aliases.get(text) ?? text);
}

/** Drops the updates that set nothing, and removes U+0000, which PostgreSQL refuses, from all text. */
export function cleanChanges(changes: Change[]): Change[] {
  const effectiveChanges = changes.filter(change => Object.keys(change.values).length > 0);
  return mapStrings(effectiveChanges, text => text.replaceAll('\0', ''));
}

/** The predicate remembers the held rows, so it must see each entry once, in sequence order. */
function createSendablePredicate(): (entry: OutboxEntry) => boolean {
  const heldIds = new Set<string>();
  return ({ changeset: { changes }, rejection }) => {
    const isHeld =
      rejection !== null || (heldIds.size > 0 && listMentionedIds(changes).some(id => heldIds.has(id)));
    if (isHeld) {
      changes.forEach(change => heldIds.add(getWrittenId(change)));
    }
    return !isHeld;
  };
}

/** A journal version counts as a write to its entry, because the next version builds on its hash. */
function getWrittenId(change: Change): string {
  return change.type === 'journalVersions' ? String(change.values.entryId) : change.id;
}

function listMentionedIds(changes: Change[]): string[] {
  return JSON.stringify(changes).match(UUID_PATTERN) ?? [];
}

function mapStrings(changes: Change[], mapText: (text: string) => string): Change[] {
  return JSON.parse(
    JSON.stringify(changes, (_key, value) => (typeof value === 'string' ? mapText(value) : value)),
  );
}
