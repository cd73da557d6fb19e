import type { Dispatch } from '@reduxjs/toolkit';

import { applyChange } from '../domain/changes';
import { groupBy } from '../domain/collections';
import { syncStateChanged } from '../store/syncSlice';
import { RECORD_TYPES, rowsChanged, type TableUpdate } from '../store/tables';
import type { RecordType } from '../types/api';
import type { Row } from '../types/records';
import { type AccountStorage, JOURNAL_TYPES } from './AccountStorage';
import type { OutboxEntry } from './outbox';

const JOURNAL_CHUNK_ROW_COUNT = 1000;

export interface RowKey {
  type: RecordType;
  id: string;
}

/** Fills the Redux tables with the stored confirmed rows, with the pending changes applied on top. */
export class TablePublisher {
  constructor(
    private readonly storage: AccountStorage,
    private readonly getOutbox: () => readonly OutboxEntry[],
    private readonly dispatch: Dispatch,
  ) {}

  /** Publishes every row outside the journal store, and every row with a pending change. */
  publishRecords(): void {
    const idsByType = this.storage.listRowIds('records');
    this.dispatch(rowsChanged(RECORD_TYPES.map(type => this.readRows(type, idsByType[type] ?? []))));
    this.publishRows(this.getOutbox().flatMap(entry => entry.changeset.changes));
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
    if (keys.length > 0) {
      this.dispatch(rowsChanged(this.readRowsByKey(keys)));
    }
  }

  /** Returns the current state of the rows with these keys, deleted ones included. */
  readRowsByKey(keys: readonly RowKey[]): TableUpdate[] {
    return [...groupBy(keys, key => key.type)].map(([type, keysOfType]) =>
      this.readRows(
        type,
        keysOfType.map(key => key.id),
      ),
    );
  }

  private readRows(type: RecordType, ids: string[]): TableUpdate {
    const rowsById = new Map<string, Row | undefined>();
    ids.forEach(id => rowsById.set(id, this.storage.readRow(type, id)));
    for (const { changeset } of this.getOutbox()) {
      for (const change of changeset.changes) {
        if (change.type === type && rowsById.has(change.id)) {
          rowsById.set(change.id, applyChange(rowsById.get(change.id), change, changeset.updatedAt));
        }
      }
    }
    return { type, rowsById };
  }
}

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
