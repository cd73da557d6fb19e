import type { Dispatch } from '@reduxjs/toolkit';

import { type AccountApi, ApiError, NetworkError } from '../services/api';
import type { Services } from '../services/services';
import { type SyncProblem, syncStateChanged } from '../store/syncSlice';
import type { Instant } from '../types/records';
import type { AccountStorage } from './AccountStorage';
import { findSendableEntry, type OutboxEntry } from './outbox';
import type { Replica } from './Replica';
import { rejectAfterAbort, RetryingTask } from './RetryingTask';

/** A slower reply was waiting while the app was suspended, so its serverTime is stale. */
const MAX_ROUND_TRIP_MS = 30_000;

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
    const { replica, onSynced } = this.dependencies;
    let entry: OutboxEntry | undefined;
    while ((entry = findSendableEntry(replica.getOutbox()))) {
      await this.pushEntry(entry);
    }
    await this.pullPages();
    onSynced();
  }

  private async pushEntry(entry: OutboxEntry): Promise<void> {
    const { api, storage, replica } = this.dependencies;
    try {
      const result = await this.receiveReply(
        api.pushChangeset(entry.changeset, storage.readPullState().cursor),
      );
      replica.acceptEntry(entry, result.records);
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      replica.rejectEntry(entry, error.body);
    }
  }

  private async pullPages(): Promise<void> {
    const { api, storage, replica, clock, dispatch } = this.dependencies;
    let pullState = storage.readPullState();
    for (let hasMore = true; hasMore;) {
      const page = await this.receiveReply(api.pullRecords(pullState.cursor));
      replica.storePulledRows(page.records, page.hasMore);
      hasMore = page.hasMore;
      pullState = { cursor: page.cursor, lastSyncedAt: hasMore ? pullState.lastSyncedAt : clock.now() };
      storage.writePullState(pullState);
    }
    dispatch(syncStateChanged({ problem: null, lastSyncedAt: pullState.lastSyncedAt }));
  }

  /** Waits for a request that was just sent, and stores the clock offset that its reply shows. */
  private async receiveReply<Reply extends { serverTime: Instant }>(request: Promise<Reply>): Promise<Reply> {
    const { storage, clock, signal } = this.dependencies;
    const requestTime = clock.now();
    const reply = await rejectAfterAbort(request, signal);
    if (clock.now() - requestTime <= MAX_ROUND_TRIP_MS) {
      storage.writeClockOffset(Date.parse(reply.serverTime) - clock.now());
    }
    return reply;
  }

  private reportFailure(error: unknown): void {
    const { dispatch, onUnauthorized } = this.dependencies;
    if (error instanceof ApiError && error.status === 401) {
      onUnauthorized(error);
    } else {
      dispatch(syncStateChanged({ problem: classifyFailure(error) }));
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
