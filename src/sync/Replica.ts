import type { Dispatch } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import { toInstant } from '../domain/dates';
import { createId } from '../domain/ids';
import type { Services } from '../services/services';
import { syncStateChanged } from '../store/syncSlice';
import { RECORD_TYPES } from '../store/tables';
import type { Change, ErrorBody, RecordSet, RecordType } from '../types/api';
import type { Row } from '../types/records';
import type { AccountStorage } from './AccountStorage';
import {
  applyCompanyAliases,
  cleanChanges,
  findRejectedChange,
  foldLaterEdits,
  type OutboxEntry,
} from './outbox';
import { OutboxQueue } from './OutboxQueue';
import { throwIfAborted } from './RetryingTask';
import { type RowKey, TablePublisher } from './TablePublisher';

/**
 * This phone's copy of an account: the confirmed rows and the outbox.
 * Every method writes storage first and Redux second, so the screen never shows what a restart would lose.
 */
export class Replica {
  private readonly outbox: OutboxQueue;
  private readonly companyAliases: Map<string, string>;
  private readonly publisher: TablePublisher;
  /** Outlives a failed pull, because the next one skips the rows that are already stored. */
  private readonly unpublishedKeys: RowKey[] = [];

  constructor(
    private readonly storage: AccountStorage,
    private readonly clock: Services['clock'],
    private readonly dispatch: Dispatch,
    private readonly requestSync: () => void,
    private readonly signal: AbortSignal,
  ) {
    this.outbox = new OutboxQueue(storage);
    this.companyAliases = storage.readCompanyAliases();
    this.publisher = new TablePublisher(storage, this.outbox, dispatch);
  }

  /** Loads the records that Today needs. */
  loadRecords(): void {
    this.rewriteAliasedEntries();
    this.publisher.publishRecords();
    const { lastSyncedAt } = this.storage.readPullState();
    this.dispatch(
      syncStateChanged({ outbox: this.getOutbox(), uploads: this.storage.readActiveUploads(), lastSyncedAt }),
    );
  }

  loadRemainingRecords(): Promise<void> {
    return this.publisher.publishRemainingRecords(this.signal);
  }

  getOutbox(): readonly OutboxEntry[] {
    return this.outbox.listEntries();
  }

  /** Saves one user action as one changeset. label names the action on the Sync screen. */
  commit(label: string, requestedChanges: Change[]): void {
    // An action that waited for a file or a reply must not write to a phone that was wiped meanwhile.
    throwIfAborted(this.signal);
    const changes = applyCompanyAliases(cleanChanges(requestedChanges), this.companyAliases);
    if (changes.length === 0) {
      return;
    }
    this.outbox.appendEntry(label, { id: createId(), updatedAt: this.createStamp(changes), changes });
    this.publishOutbox(changes);

    for (const rejectedEntry of this.getOutbox().filter(entry => entry.rejection !== null)) {
      if (changes.some(change => change.id === findRejectedChange(rejectedEntry)?.id)) {
        this.retryEntry(rejectedEntry);
      }
    }
    this.requestSync();
  }

  /** Queues a rejected entry again, with the user's later edits to the rejected row folded in. */
  retryEntry({ sequence }: OutboxEntry): void {
    const entry = this.outbox.findEntry(sequence);
    if (entry?.rejection) {
      this.replaceEntry(entry, foldLaterEdits(entry, this.getOutbox()));
    }
  }

  /** Swaps the changes of an entry, unless it has left the outbox. No changes discards the entry. */
  replaceEntry({ sequence }: OutboxEntry, changes: Change[]): void {
    const entry = this.outbox.findEntry(sequence);
    if (!entry) {
      return;
    }
    const { changeset } = entry;
    if (changes.length === 0) {
      this.outbox.removeEntry(entry);
    } else {
      // The server may have accepted the old id already, and would ignore other changes under it as a replay.
      const id = isEqual(changes, changeset.changes) ? changeset.id : createId();
      this.outbox.updateEntry(entry, { changeset: { ...changeset, id, changes }, rejection: null });
    }
    this.publishOutbox([...changeset.changes, ...changes]);
    this.requestSync();
  }

  /** Stores the reply to a push. The entry leaves the outbox last, so a restart replays it harmlessly. */
  acceptEntry(pushedEntry: OutboxEntry, records: RecordSet): void {
    const { changes } = pushedEntry.changeset;
    this.writeNewerRows(records);
    for (const change of changes) {
      if (change.type === 'attachments' && change.operation === 'create') {
        this.storage.writeUpload({ attachmentId: change.id, status: 'waiting' });
        this.dispatch(syncStateChanged({ uploads: this.storage.readActiveUploads() }));
      }
    }
    const entry = this.findUnchangedEntry(pushedEntry);
    if (entry) {
      this.outbox.removeEntry(entry);
    }
    this.publishOutbox(changes);
  }

  /**
   * Holds an entry for the user, with two exceptions that need no question: an entry whose rejected row was
   * edited since is retried with that edit, and a company created on two devices merges.
   */
  rejectEntry(pushedEntry: OutboxEntry, rejection: ErrorBody): void {
    const entry = this.findUnchangedEntry(pushedEntry);
    if (!entry) {
      return;
    }
    const change = findRejectedChange({ ...entry, rejection });
    const foldedChanges = foldLaterEdits({ ...entry, rejection }, this.getOutbox());
    if (!isEqual(foldedChanges, entry.changeset.changes)) {
      this.replaceEntry(entry, foldedChanges);
    } else if (
      rejection.code === 'duplicate_company' &&
      rejection.existingId &&
      change?.operation === 'create'
    ) {
      this.storage.writeCompanyAlias(change.id, rejection.existingId);
      this.companyAliases.set(change.id, rejection.existingId);
      this.rewriteAliasedEntries();
    } else {
      this.outbox.updateEntry(entry, { rejection });
      this.publishOutbox([]);
    }
  }

  /** Stores one page. The rows are published with the last page, because each publication copies its tables. */
  storePulledRows(records: RecordSet, hasMore = false): void {
    this.writeNewerRows(records, this.unpublishedKeys);
    if (!hasMore) {
      this.publisher.publishRows(this.unpublishedKeys.splice(0));
    }
  }

  private writeNewerRows(records: RecordSet, writtenKeys: RowKey[] = []): void {
    for (const type of RECORD_TYPES) {
      for (const row of records[type]) {
        if (canReplaceRow(type, this.storage.readRow(type, row.id), row)) {
          this.storage.writeRow(type, row);
          writtenKeys.push({ type, id: row.id });
        }
      }
    }
  }

  /** Returns the corrected time, or a time just after the latest stamp of the edited rows if that is later. */
  private createStamp(changes: Change[]): string {
    const rowTimes = changes
      .flatMap(({ type, id }) => [
        this.storage.readRow(type, id)?.updatedAt,
        this.outbox.listEntriesOfRow(id).at(-1)?.changeset.updatedAt,
      ])
      .map(updatedAt => (updatedAt ? Date.parse(updatedAt) + 1 : 0));
    return toInstant(Math.max(this.clock.now() + this.storage.readClockOffset(), ...rowTimes));
  }

  /** Returns undefined when the entry was discarded or replaced while its push was in flight. */
  private findUnchangedEntry({ sequence, changeset }: OutboxEntry): OutboxEntry | undefined {
    const entry = this.outbox.findEntry(sequence);
    return entry?.changeset.id === changeset.id ? entry : undefined;
  }

  /** The entry that creates the company goes last: after a failed write, its next rejection repeats the rewrite. */
  private rewriteAliasedEntries(): void {
    for (const entry of this.companyAliases.size > 0 ? [...this.getOutbox()].reverse() : []) {
      const changes = applyCompanyAliases(entry.changeset.changes, this.companyAliases);
      if (!isEqual(changes, entry.changeset.changes)) {
        this.replaceEntry(entry, changes);
      }
    }
  }

  private publishOutbox(affectedRows: RowKey[]): void {
    this.publisher.publishRows(affectedRows);
    this.dispatch(syncStateChanged({ outbox: this.getOutbox() }));
  }
}

/** A push reply can arrive after a newer pull. A confirmed journal version is evidence and is never replaced. */
function canReplaceRow(type: RecordType, storedRow: Row | undefined, row: Row): boolean {
  return !storedRow || (type !== 'journalVersions' && row.syncVersion > storedRow.syncVersion);
}
