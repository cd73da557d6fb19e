import type { Dispatch } from '@reduxjs/toolkit';

import { groupBy } from '../domain/collections';
import { syncStateChanged } from '../store/syncSlice';
import { RECORD_TYPES, rowsChanged, type TableUpdate } from '../store/tables';
import type { RecordType } from '../types/api';
import type { Row } from '../types/records';
import { type AccountStorage, JOURNAL_TYPES } from './AccountStorage';
import type { OutboxQueue } from './OutboxQueue';
import { yieldToEventLoop } from './yieldToEventLoop';

/** Today shows none of these types, and they are half of the rows outside the journal. */
const HISTORY_TYPES: readonly RecordType[] = ['orderEvents', 'trips', 'expenses', 'assistantMessages'];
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

  /** Publishes the rows that Today needs, and every row with a pending change. */
  publishRecords(): void {
    this.publishTypes(RECORD_TYPES.filter(type => !HISTORY_TYPES.includes(type)));
    this.publishRows(this.outbox.listEntries().flatMap(entry => entry.changeset.changes));
  }

  /** Publishes HISTORY_TYPES, then the journal newest first, yielding to the event loop before each chunk. */
  async publishRemainingRecords(signal: AbortSignal): Promise<void> {
    await yieldToEventLoop();
    this.publishTypes(HISTORY_TYPES);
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

  private publishTypes(types: readonly RecordType[]): void {
    const idsByType = this.storage.listRowIds('records');
    this.dispatch(rowsChanged(types.map(type => this.readRows(type, idsByType[type] ?? []))));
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
