import type { AccountApi } from '../services/api';
import type { Services } from '../services/services';
import { type AppStore, createStore, type ThunkContext } from '../store/store';
import { AccountStorage, type WipeReason } from '../sync/AccountStorage';
import { FileCleaner } from '../sync/FileCleaner';
import { FileTransfers } from '../sync/FileTransfers';
import { startLiveUpdates } from '../sync/liveUpdates';
import { Replica } from '../sync/Replica';
import { SyncEngine } from '../sync/SyncEngine';
import type { Session } from '../types/api';

export type SessionEndReason = WipeReason | 'expired';

/** One signed-in owner on this phone. It wires the store, the storage and the sync parts together. */
export class Account implements ThunkContext {
  readonly api: AccountApi;
  readonly store: AppStore;
  readonly replica: Replica;
  readonly syncEngine: SyncEngine;
  readonly fileCleaner: FileCleaner;
  readonly fileTransfers: FileTransfers;
  private readonly abortController = new AbortController();
  private reconnectSocket: (() => void) | null = null;

  private constructor(
    readonly services: Services,
    readonly session: Session,
    private readonly storage: AccountStorage,
    onSessionRevoked: (reason: SessionEndReason) => void,
  ) {
    const { signal } = this.abortController;
    const { clock, files } = services;
    const api = (this.api = services.api.withToken(session.token));
    const store = (this.store = createStore(this));
    this.replica = new Replica(storage, clock, store.dispatch, () => this.requestSync(), signal);
    const fileDependencies = { ownerId: session.ownerId, files, clock, storage, store, signal };
    this.fileCleaner = new FileCleaner({ ...fileDependencies, replica: this.replica });
    this.fileTransfers = new FileTransfers({ ...fileDependencies, api, fileCleaner: this.fileCleaner });
    this.syncEngine = new SyncEngine({
      api,
      storage,
      clock,
      signal,
      replica: this.replica,
      dispatch: store.dispatch,
      onSynced: () => this.fileTransfers.transferFiles(),
      onUnauthorized: error =>
        onSessionRevoked(error.body.code === 'account_deleted' ? 'accountDeleted' : 'expired'),
    });
  }

  /** Loads the stored records that Today needs, without using the network. */
  static async open(
    services: Services,
    session: Session,
    onSessionRevoked: (reason: SessionEndReason) => void,
  ): Promise<Account> {
    const storage = await AccountStorage.open(services.recordStorage, session.ownerId);
    const account = new Account(services, session, storage, onSessionRevoked);
    account.replica.loadRecords();
    return account;
  }

  loadRemainingRecords(): Promise<void> {
    return this.replica.loadRemainingRecords();
  }

  /** Syncs now, and from now on after each save, live update and connectivity change. */
  startAutomaticSync(): void {
    const { signal } = this.abortController;
    this.reconnectSocket = startLiveUpdates(this.api, () => this.requestSync(), signal);
    signal.addEventListener(
      'abort',
      this.services.connectivity.subscribe(() => this.reconnect()),
    );
    this.requestSync();
  }

  /** Replaces a socket that may be dead, and syncs. */
  reconnect(): void {
    this.reconnectSocket?.();
    this.requestSync();
  }

  /** Stops all background work. Replies that are still on their way are dropped. */
  close(): void {
    this.reconnectSocket = null;
    this.abortController.abort();
  }

  /**
   * Closes the account and clears what reason calls for. An expired session keeps everything for the next sign-in.
   * A sign-out keeps only the outbox and its files.
   */
  async endSession(reason: SessionEndReason): Promise<void> {
    this.close();
    if (reason !== 'expired') {
      await this.wipeData(reason);
    }
    await this.services.sessionStorage.clearSession();
  }

  /** Returns the reason of an endSession call that was interrupted, and that the caller must repeat. */
  getInterruptedEndReason(): SessionEndReason | undefined {
    return this.storage.readPendingWipe();
  }

  private async wipeData(reason: WipeReason): Promise<void> {
    const keepsOutbox = reason === 'signedOut';
    this.storage.writePendingWipe(reason);
    this.storage.clearConfirmedRows();
    await (keepsOutbox ? this.fileCleaner.removeSyncedFiles() : this.fileCleaner.removeAllFiles());
    await this.services.files.clearTemporaryFiles();
    await this.services.push.cancelAll();
    if (keepsOutbox) {
      this.storage.removePendingWipe();
    } else {
      this.storage.clearOutbox();
    }
  }

  private requestSync(): void {
    if (this.reconnectSocket) {
      void this.syncEngine.synchronize();
    }
  }
}
