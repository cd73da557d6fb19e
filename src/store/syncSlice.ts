import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { OutboxEntry, PendingUpload } from '../sync/outbox';

/** Why the last sync failed. */
export type SyncProblem = 'offline' | 'server' | 'storage' | 'cursorAhead';

export interface SyncState {
  outbox: readonly OutboxEntry[];
  uploads: readonly PendingUpload[];
  problem: SyncProblem | null;
  /** Null until this phone has pulled every page once. */
  lastSyncedAt: number | null;
  /** The journal tables fill after the first frame. */
  isJournalLoaded: boolean;
}

const INITIAL_STATE: SyncState = {
  outbox: [],
  uploads: [],
  problem: null,
  lastSyncedAt: null,
  isJournalLoaded: false,
};

export const syncStateChanged = createAction<Partial<SyncState>>('sync/stateChanged');

export function reduceSyncState(state: SyncState = INITIAL_STATE, action: UnknownAction): SyncState {
  return syncStateChanged.match(action) ? { ...state, ...action.payload } : state;
}
