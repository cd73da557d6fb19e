import { createAction } from '@reduxjs/toolkit';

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

export const INITIAL_SYNC_STATE: SyncState = {
  outbox: [],
  uploads: [],
  problem: null,
  lastSyncedAt: null,
  isJournalLoaded: false,
};

export const syncStateChanged = createAction<Partial<SyncState>>('sync/stateChanged');
