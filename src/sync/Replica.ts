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
import { type RowKey, TablePublisher } from './TablePublisher';

/**
 * This phone's copy of an account: the confirmed rows and the outbox.
 * Every method writes storage first and Redux second, so the screen never shows what a restart would lose.
 */
export class Replica {
  private outbox: readonly OutboxEntry[];
  private readonly companyAliases: Map<string, string>;
  private readonly publisher: TablePublisher;

  constructor(
    private readonly storage: AccountStorage,
    private readonly clock: Services['clock'],
    private readonly dispatch: Dispatch,
    private readonly requestSync: () => void,
  ) {
    this.outbox = storage.readOutbox();
    this.companyAliases = storage.readCompanyAliases();
    this.publisher = new TablePublisher(storage, () => this.outbox, dispatch);
  }

  /** Loads everything except the journal. */
  loadRecords(): void {
    this.rewriteAliasedEntries();
    this.publisher.publishRecords();
    const { lastSyncedAt } = this.storage.readPullState();
    this.dispatch(
      syncStateChanged({ outbox: this.outbox, uploads: this.storage.readUploads(), lastSyncedAt }),
    );
  }

  loadJournal(signal: AbortSignal): Promise<void> {
    return this.publisher.publishJournal(signal);
  }

  getOutbox(): readonly OutboxEntry[] {
    return this.outbox;
  }

  /** Saves one user action as one changeset. label names the action on the Sync screen. */
  commit(label: string, requestedChanges: Change[]): void {
    const changes = applyCompanyAliases(cleanChanges(requestedChanges), this.companyAliases);
    if (changes.length === 0) {
      return;
    }
    const sequence = (this.outbox.at(-1)?.sequence ?? 0) + 1;
    const changeset = { id: createId(), updatedAt: this.createStamp(changes), changes };
    const entry: OutboxEntry = { sequence, label, changeset, rejection: null };
    this.storage.writeOutboxEntry(entry);
    this.publishOutbox([...this.outbox, entry], changes);

    for (const rejectedEntry of this.outbox.filter(other => other.rejection !== null)) {
      if (changes.some(change => change.id === findRejectedChange(rejectedEntry)?.id)) {
        this.retryEntry(rejectedEntry);
      }
    }
    this.requestSync();
  }

  /** Queues a rejected entry again, with the user's later edits to the rejected row folded in. */
  retryEntry(entry: OutboxEntry): void {
    this.replaceEntry(entry, foldLaterEdits(entry, this.outbox));
  }

  /** Swaps the changes of an entry that the server has not accepted. No changes discards the entry. */
  replaceEntry(entry: OutboxEntry, changes: Change[]): void {
    if (changes.length === 0) {
      this.removeEntry(entry);
    } else {
      const changeset = { ...entry.changeset, changes };
      this.saveEntry({ ...entry, changeset, rejection: null }, [...entry.changeset.changes, ...changes]);
    }
    this.requestSync();
  }

  /** Stores the reply to a push. The entry leaves the outbox last, so a restart replays it harmlessly. */
  acceptEntry(entry: OutboxEntry, records: RecordSet): void {
    this.writeNewerRows(records);
    for (const change of entry.changeset.changes) {
      if (change.type === 'attachments' && change.operation === 'create') {
        this.storage.writeUpload({ attachmentId: change.id, status: 'waiting' });
      }
    }
    this.removeEntry(entry);
  }

  /** Holds an entry for the user, except that a company created on two devices merges without asking. */
  rejectEntry(entry: OutboxEntry, rejection: ErrorBody): void {
    const change = findRejectedChange({ ...entry, rejection });
    if (rejection.code === 'duplicate_company' && rejection.existingId && change?.operation === 'create') {
      this.storage.writeCompanyAlias(change.id, rejection.existingId);
      this.companyAliases.set(change.id, rejection.existingId);
      this.rewriteAliasedEntries();
    } else {
      this.saveEntry({ ...entry, rejection }, []);
    }
  }

  storePulledRows(records: RecordSet): void {
    const writtenKeys: RowKey[] = [];
    try {
      this.writeNewerRows(records, writtenKeys);
    } finally {
      // After a failed write, the next pull skips the rows that were written, so they must be published now.
      this.publisher.publishRows(writtenKeys);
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
    const rowTimes = this.publisher
      .readRowsByKey(changes)
      .flatMap(update => [...update.rowsById.values()])
      .map(row => (row ? Date.parse(row.updatedAt) + 1 : 0));
    return toInstant(Math.max(this.clock.now() + this.storage.readClockOffset(), ...rowTimes));
  }

  private rewriteAliasedEntries(): void {
    for (const entry of this.companyAliases.size > 0 ? this.outbox : []) {
      const changes = applyCompanyAliases(entry.changeset.changes, this.companyAliases);
      if (!isEqual(changes, entry.changeset.changes)) {
        this.replaceEntry(entry, changes);
      }
    }
  }

  private saveEntry(entry: OutboxEntry, affectedRows: RowKey[]): void {
    this.storage.writeOutboxEntry(entry);
    const outbox = this.outbox.map(other => (other.sequence === entry.sequence ? entry : other));
    this.publishOutbox(outbox, affectedRows);
  }

  private removeEntry({ sequence, changeset }: OutboxEntry): void {
    this.storage.removeOutboxEntry(sequence);
    const outbox = this.outbox.filter(entry => entry.sequence !== sequence);
    this.publishOutbox(outbox, changeset.changes);
  }

  private publishOutbox(outbox: OutboxEntry[], affectedRows: RowKey[]): void {
    this.outbox = outbox;
    this.publisher.publishRows(affectedRows);
    this.dispatch(syncStateChanged({ outbox }));
  }
}

/** A push reply can arrive after a newer pull. A confirmed journal version is evidence and is never replaced. */
function canReplaceRow(type: RecordType, storedRow: Row | undefined, row: Row): boolean {
  return !storedRow || (type !== 'journalVersions' && row.syncVersion > storedRow.syncVersion);
}
