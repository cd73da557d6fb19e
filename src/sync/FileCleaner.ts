import { MINUTE_MS } from '../domain/dates';
import type { FileService, LocalFile } from '../services/files';
import type { Services } from '../services/services';
import type { AppStore } from '../store/store';
import type { Attachment } from '../types/api';
import type { AccountStorage } from './AccountStorage';
import type { Replica } from './Replica';

/** How long the files of a deleted order or expense are kept, so that an Undo needs no download. */
const UNDO_RETENTION_MS = MINUTE_MS;

interface FileCleanerDependencies {
  ownerId: string;
  files: FileService;
  clock: Services['clock'];
  storage: AccountStorage;
  store: AppStore;
  replica: Replica;
  signal: AbortSignal;
}

/** Removes the files that an account no longer needs. They can be photos of IDs. */
export class FileCleaner {
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(private readonly dependencies: FileCleanerDependencies) {}

  /** Runs task after every earlier task and removal has settled. No file is removed until task settles. */
  runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => {});
    return result;
  }

  /** Removes what the app's previous run left behind. Call it at launch, when no form holds a temporary file. */
  async removeStaleFiles(): Promise<void> {
    await this.runCleanup(() => this.dependencies.files.clearTemporaryFiles());
    await this.removeUnusedFiles();
  }

  removeTemporaryFile(file: LocalFile): Promise<void> {
    return this.runCleanup(() => this.dependencies.files.removeTemporaryFile(file));
  }

  /** Removes the stored files that no record, pending change or queued upload needs. */
  removeUnusedFiles(): Promise<void> {
    return this.runCleanup(async () => {
      // The rows of a closed account are out of date, and its owner may have signed in again.
      if (!this.dependencies.signal.aborted) {
        const unsyncedIds = this.listUnsyncedIds();
        await this.removeFiles(id => !unsyncedIds.has(id) && !this.isAttachmentInUse(id));
      }
    });
  }

  /** Removes every stored file except those of a pending change or a queued upload. */
  removeSyncedFiles(): Promise<void> {
    const unsyncedIds = this.listUnsyncedIds();
    return this.runExclusively(() => this.removeFiles(id => !unsyncedIds.has(id)));
  }

  removeAllFiles(): Promise<void> {
    return this.runExclusively(() => this.removeFiles(() => true));
  }

  /** Never rejects: the user cannot act on a failed cleanup, and the next launch repeats it. */
  private runCleanup(cleanup: () => Promise<void>): Promise<void> {
    return this.runExclusively(cleanup).catch(() => {});
  }

  private async removeFiles(shouldRemove: (attachmentId: string) => boolean): Promise<void> {
    const { files, ownerId } = this.dependencies;
    for (const fileName of await files.listFileNames(ownerId)) {
      if (shouldRemove(fileName.replace(/\..*/, ''))) {
        await files.removeFile(`${ownerId}/${fileName}`);
      }
    }
  }

  private listUnsyncedIds(): Set<string> {
    const { replica, storage } = this.dependencies;
    return new Set([
      ...replica.getOutbox().flatMap(entry => entry.changeset.changes.map(change => change.id)),
      ...storage.readUploads().map(upload => upload.attachmentId),
    ]);
  }

  private isAttachmentInUse(attachmentId: string): boolean {
    const { storage, store, clock } = this.dependencies;
    // The table lacks deleted rows, and the rows of an unfinished pull.
    const attachment =
      store.getState().tables.attachments.byId.get(attachmentId) ??
      storage.readRow('attachments', attachmentId);
    if (!attachment) {
      return false;
    }
    const parentDeletionTime = this.findParentDeletionTime(attachment);
    return parentDeletionTime === null
      ? attachment.deletedAt === null
      : clock.now() + storage.readClockOffset() < parentDeletionTime + UNDO_RETENTION_MS;
  }

  /** Returns null unless the server has accepted the deletion of the attachment's parent and no Undo is pending. */
  private findParentDeletionTime({ parentType, parentId }: Attachment): number | null {
    const { storage, store } = this.dependencies;
    const type = parentType === 'order' ? 'orders' : 'expenses';
    if (parentType === 'journal' || store.getState().tables[type].byId.has(parentId)) {
      return null;
    }
    const parent = storage.readRow(type, parentId);
    // updatedAt follows the server's clock, and deletedAt the clock of the device that deleted the row.
    return parent?.deletedAt ? Date.parse(parent.updatedAt) : null;
  }
}
