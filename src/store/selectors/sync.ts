import type { RootState } from '../store';
import { createAppSelector } from './createAppSelector';

export type RowSyncStatus = 'synced' | 'pending' | 'rejected';

export const selectRejectedEntries = createAppSelector([state => state.sync.outbox], outbox =>
  outbox.filter(entry => entry.rejection !== null),
);

const selectUnsyncedRows = createAppSelector([state => state.sync.outbox], outbox => {
  const statusById = new Map<string, RowSyncStatus>();
  for (const { changeset, rejection } of outbox) {
    for (const { id } of changeset.changes) {
      statusById.set(id, rejection ? 'rejected' : (statusById.get(id) ?? 'pending'));
    }
  }
  return statusById;
});

export function selectRowSyncStatus(state: RootState, rowId: string): RowSyncStatus {
  return selectUnsyncedRows(state).get(rowId) ?? 'synced';
}

/** The number of actions and files that are only on this phone. */
export function selectUnsyncedCount(state: RootState): number {
  return state.sync.outbox.length + state.sync.uploads.length;
}
