import type { Dispatch } from '@reduxjs/toolkit';

import { type AccountApi, ApiError, NetworkError } from '../services/api';
import type { Services } from '../services/services';
import { type SyncProblem, syncStateChanged } from '../store/syncSlice';
import type { Instant } from '../types/records';
import type { AccountStorage } from './AccountStorage';
import { listSendableEntries, type OutboxEntry } from './outbox';
import type { Replica } from './Replica';
import { rejectAfterAbort, RetryingTask } from './RetryingTask';

interface SyncEngineDependencies {
  api: AccountApi;
  storage: AccountStorage;
  replica: Replica;
  clock: Services['clock'];
  dispatch: Dispatch;
  signal: AbortSignal;
  onSynced(): void;
  onUnauthorized(error: ApiError): void;
}

/** Pushes the outbox, one changeset at a time, and then pulls. */
export class SyncEngine {
  private readonly task: RetryingTask;

  constructor(private readonly dependencies: SyncEngineDependencies) {
    this.task = new RetryingTask(
      () => this.runPass(),
      error => this.reportFailure(error),
      dependencies.signal,
    );
  }

  /** Resolves to whether a full pass succeeded. A failed pass is retried, and its cause is in the sync state. */
  synchronize(): Promise<boolean> {
    return this.task.run();
  }

  private async runPass(): Promise<void> {
    const { replica, storage, onSynced } = this.dependencies;
    if (storage.readPullState().isCursorAhead) {
      throw new ApiError(409, {
        code: 'cursor_ahead',
        message: 'The server refused the stored cursor earlier',
      });
    }
    let entry: OutboxEntry | undefined;
    while ((entry = listSendableEntries(replica.getOutbox())[0])) {
      await this.pushEntry(entry);
    }
    await this.pullPages();
    onSynced();
  }

  private async pushEntry(entry: OutboxEntry): Promise<void> {
    const { api, storage, replica, signal } = this.dependencies;
    try {
      const result = await rejectAfterAbort(
        api.pushChangeset(entry.changeset, storage.readPullState().cursor),
        signal,
      );
      this.storeClockOffset(result.serverTime);
      replica.acceptEntry(entry, result.records);
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      replica.rejectEntry(entry, error.body);
    }
  }

  private async pullPages(): Promise<void> {
    const { api, storage, replica, clock, dispatch, signal } = this.dependencies;
    let pullState = storage.readPullState();
    for (let hasMore = true; hasMore;) {
      const page = await rejectAfterAbort(api.pullRecords(pullState.cursor), signal);
      this.storeClockOffset(page.serverTime);
      replica.storePulledRows(page.records);
      hasMore = page.hasMore;
      pullState = {
        ...pullState,
        cursor: page.cursor,
        lastSyncedAt: hasMore ? pullState.lastSyncedAt : clock.now(),
      };
      storage.writePullState(pullState);
    }
    dispatch(syncStateChanged({ problem: null, lastSyncedAt: pullState.lastSyncedAt }));
  }

  private storeClockOffset(serverTime: Instant): void {
    const { storage, clock } = this.dependencies;
    storage.writeClockOffset(Date.parse(serverTime) - clock.now());
  }

  private reportFailure(error: unknown): void {
    const { storage, dispatch, onUnauthorized } = this.dependencies;
    if (error instanceof ApiError && error.status === 401) {
      onUnauthorized(error);
      return;
    }
    const problem = classifyFailure(error);
    dispatch(syncStateChanged({ problem }));
    if (problem === 'cursorAhead') {
      // The stop is stored, because writes from other devices later move the server past this cursor.
      storage.writePullState({ ...storage.readPullState(), isCursorAhead: true });
    }
  }
}

/** Returns true when the server refused the content of a changeset, as opposed to the request as a whole. */
function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    !error.isTransient &&
    error.status !== 401 &&
    error.body.code !== 'cursor_ahead'
  );
}

function classifyFailure(error: unknown): SyncProblem {
  if (error instanceof ApiError) {
    return error.body.code === 'cursor_ahead' ? 'cursorAhead' : 'server';
  }
  return error instanceof NetworkError ? 'offline' : 'storage';
}
