import type { KeyValueStore, RecordStorage } from '../services/services';
import type { RecordType } from '../types/api';
import type { Row, Rows } from '../types/records';
import type { OutboxEntry, PendingUpload } from './outbox';

/** Raising this needs a migration in `AccountStorage.open`, tested against the stored fixtures. */
export const STORAGE_FORMAT_VERSION = 1;

/** These types have a store of their own, which is read after the first frame. */
export const JOURNAL_TYPES: readonly RecordType[] = ['journalDrafts', 'journalEntries', 'journalVersions'];

interface PullState {
  cursor: string;
  lastSyncedAt: number | null;
}

/** The ends of a session that remove data from the phone. */
export type WipeReason = 'signedOut' | 'accountDeleted';

/**
 * One owner's data on this phone, as JSON under these keys:
 *
 * - records and journal stores: `<type>:<id>` for each confirmed row, and `pullState`;
 * - outbox store: `entry:<sequence>`, `upload:<attachmentId>`, `alias:<companyId>`, `clockOffset`, `pendingWipe`
 *   and `formatVersion`.
 */
export class AccountStorage {
  private constructor(
    private readonly recordStore: KeyValueStore,
    private readonly journalStore: KeyValueStore,
    private readonly outboxStore: KeyValueStore,
  ) {}

  static async open(storage: RecordStorage, ownerId: string): Promise<AccountStorage> {
    const outboxStore = await storage.openStore(`${ownerId}.outbox`);
    const formatVersion = readJson<number>(outboxStore, 'formatVersion');
    if (formatVersion === undefined) {
      writeJson(outboxStore, 'formatVersion', STORAGE_FORMAT_VERSION);
    } else if (formatVersion !== STORAGE_FORMAT_VERSION) {
      throw new Error(`Stored formatVersion is ${formatVersion}, expected ${STORAGE_FORMAT_VERSION}`);
    }
    const recordStore = await storage.openStore(`${ownerId}.records`);
    return new AccountStorage(recordStore, await storage.openStore(`${ownerId}.journal`), outboxStore);
  }

  readRow<Type extends RecordType>(type: Type, id: string): Rows[Type] | undefined {
    return readJson(this.getRowStore(type), `${type}:${id}`);
  }

  writeRow(type: RecordType, row: Row): void {
    writeJson(this.getRowStore(type), `${type}:${row.id}`, row);
  }

  /** Returns the ids of the rows in one store, by record type. */
  listRowIds(storeName: 'records' | 'journal'): { [Type in RecordType]?: string[] } {
    const idsByType: Record<string, string[]> = {};
    for (const key of (storeName === 'journal' ? this.journalStore : this.recordStore).listKeys()) {
      const separatorIndex = key.indexOf(':');
      if (separatorIndex > 0) {
        (idsByType[key.slice(0, separatorIndex)] ??= []).push(key.slice(separatorIndex + 1));
      }
    }
    return idsByType;
  }

  readPullState(): PullState {
    return readJson(this.recordStore, 'pullState') ?? { cursor: '', lastSyncedAt: null };
  }

  writePullState(pullState: PullState): void {
    writeJson(this.recordStore, 'pullState', pullState);
  }

  /** Returns the server time minus the phone time, in milliseconds. */
  readClockOffset(): number {
    return readJson(this.outboxStore, 'clockOffset') ?? 0;
  }

  writeClockOffset(offsetMs: number): void {
    writeJson(this.outboxStore, 'clockOffset', offsetMs);
  }

  readOutbox(): OutboxEntry[] {
    return readByPrefix<OutboxEntry>(this.outboxStore, 'entry:').sort((a, b) => a.sequence - b.sequence);
  }

  writeOutboxEntry(entry: OutboxEntry): void {
    writeJson(this.outboxStore, `entry:${entry.sequence}`, entry);
  }

  removeOutboxEntry(sequence: number): void {
    this.outboxStore.remove(`entry:${sequence}`);
  }

  readUploads(): PendingUpload[] {
    return readByPrefix(this.outboxStore, 'upload:');
  }

  /** Leaves out the uploads of deleted attachments, which are kept only in case the deletion is undone. */
  readActiveUploads(): PendingUpload[] {
    return this.readUploads().filter(upload => !this.readRow('attachments', upload.attachmentId)?.deletedAt);
  }

  writeUpload(upload: PendingUpload): void {
    writeJson(this.outboxStore, `upload:${upload.attachmentId}`, upload);
  }

  removeUpload(attachmentId: string): void {
    this.outboxStore.remove(`upload:${attachmentId}`);
  }

  readCompanyAliases(): Map<string, string> {
    return new Map(readByPrefix<[string, string]>(this.outboxStore, 'alias:'));
  }

  writeCompanyAlias(duplicateId: string, existingId: string): void {
    writeJson(this.outboxStore, `alias:${duplicateId}`, [duplicateId, existingId]);
  }

  /** Returns the reason of a wipe that started and did not finish. */
  readPendingWipe(): WipeReason | undefined {
    return readJson(this.outboxStore, 'pendingWipe');
  }

  writePendingWipe(reason: WipeReason): void {
    writeJson(this.outboxStore, 'pendingWipe', reason);
  }

  removePendingWipe(): void {
    this.outboxStore.remove('pendingWipe');
  }

  /** Clears the store with the cursor first, so that an interruption leads to a full pull. */
  clearConfirmedRows(): void {
    this.recordStore.clear();
    this.journalStore.clear();
  }

  clearOutbox(): void {
    this.outboxStore.clear();
  }

  private getRowStore(type: RecordType): KeyValueStore {
    return JOURNAL_TYPES.includes(type) ? this.journalStore : this.recordStore;
  }
}

function readJson<Value>(store: KeyValueStore, key: string): Value | undefined {
  const text = store.get(key);
  return text === undefined ? undefined : JSON.parse(text);
}

function writeJson(store: KeyValueStore, key: string, value: unknown): void {
  store.set(key, JSON.stringify(value));
}

function readByPrefix<Value>(store: KeyValueStore, prefix: string): Value[] {
  return store
    .listKeys()
    .filter(key => key.startsWith(prefix))
    .map(key => readJson<Value>(store, key))
    .filter(value => value !== undefined);
}
