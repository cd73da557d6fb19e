import type { OutboxEntry } from '../../sync/outbox';
import type { AppThunk } from '../store';

/** Resolves to whether the sync succeeded. */
export function synchronizeNow(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { syncEngine }) => syncEngine.synchronize();
}

export function retryRejectedEntry(entry: OutboxEntry): AppThunk {
  return (_dispatch, _getState, { replica }) => replica.retryEntry(entry);
}

export function discardRejectedEntry(entry: OutboxEntry): AppThunk {
  return (_dispatch, _getState, { replica, fileCleaner }) => {
    replica.replaceEntry(entry, []);
    void fileCleaner.removeUnusedFiles();
  };
}

export function retryUpload(attachmentId: string): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { fileTransfers }) => fileTransfers.retryUpload(attachmentId);
}

/** Signing out works offline too. The phone then only forgets the token, and the session expires by itself. */
export function revokeSession(): AppThunk {
  return (_dispatch, _getState, { api }) => {
    api.deleteSession().catch(() => {});
  };
}
