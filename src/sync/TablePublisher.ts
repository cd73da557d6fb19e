import type { Dispatch } from '@reduxjs/toolkit';

import { groupBy } from '../domain/collections';
import { syncStateChanged } from '../store/syncSlice';
import { RECORD_TYPES, rowsChanged, type TableUpdate } from '../store/tables';
import type { RecordType } from '../types/api';
import type { Row } from '../types/records';
import { type AccountStorage, JOURNAL_TYPES } from './AccountStorage';
import type { OutboxQueue } from './OutboxQueue';

const JOURNAL_CHUNK_ROW_COUNT = 1000;

export interface RowKey {
  type: RecordType;
  id: string;
}

/** Fills the Redux tables with the stored confirmed rows, with the pending changes applied on top. */
export class TablePublisher {
  constructor(
    private readonly storage: AccountStorage,
    private readonly outbox: OutboxQueue,
    private readonly dispatch: Dispatch,
  ) {}

  /** Publishes every row outside the journal store, and every row with a pending change. */
  publishRecords(): void {
    const idsByType = this.storage.listRowIds('records');
    this.dispatch(rowsChanged(RECORD_TYPES.map(type => this.readRows(type, idsByType[type] ?? []))));
    this.publishRows(this.outbox.listEntries().flatMap(entry => entry.changeset.changes));
  }

  /** Publishes the journal newest first, yielding to the event loop before each chunk. */
  async publishJournal(signal: AbortSignal): Promise<void> {
    await yieldToEventLoop();
    const idsByType = this.storage.listRowIds('journal');
    for (const type of JOURNAL_TYPES) {
      const ids = (idsByType[type] ?? []).sort();
      while (ids.length > 0 && !signal.aborted) {
        this.dispatch(rowsChanged([this.readRows(type, ids.splice(-JOURNAL_CHUNK_ROW_COUNT))]));
        await yieldToEventLoop();
      }
    }
    this.dispatch(syncStateChanged({ isJournalLoaded: !signal.aborted }));
  }

  publishRows(keys: readonly RowKey[]): void {
    const updates = [...groupBy(keys, key => key.type)].map(([type, keysOfType]) =>
      this.readRows(
        type,
        keysOfType.map(key => key.id),
      ),
    );
    if (updates.length > 0) {
      this.dispatch(rowsChanged(updates));
    }
  }

  private readRows(type: RecordType, ids: string[]): TableUpdate {
    const rowsById = new Map<string, Row | undefined>();
    for (const id of ids) {
      if (!rowsById.has(id)) {
        rowsById.set(id, this.outbox.applyPendingChanges(type, id, this.storage.readRow(type, id)));
      }
    }
    return { type, rowsById };
  }
}

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
