import { DAY_MS } from '../domain/dates';
import { isOpenOrder } from '../domain/orders/orderStatus';
import { type AccountApi, ApiError, NetworkError } from '../services/api';
import type { FileService, LocalFile } from '../services/files';
import type { Services } from '../services/services';
import type { AppStore } from '../store/store';
import { syncStateChanged } from '../store/syncSlice';
import type { Attachment } from '../types/api';
import type { AccountStorage } from './AccountStorage';
import type { FileCleaner } from './FileCleaner';
import type { PendingUpload } from './outbox';
import { rejectAfterAbort, RetryingTask } from './RetryingTask';

/** System viewers choose a renderer by extension. */
const EXTENSIONS_BY_MIME_TYPE: Record<string, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'message/rfc822': 'eml',
  'text/plain': 'txt',
};

/** How long the only copy of a deleted attachment is kept. An Undo can wait that long on an offline device. */
const DELETED_UPLOAD_RETENTION_MS = 30 * DAY_MS;

interface FileTransferDependencies {
  ownerId: string;
  api: AccountApi;
  files: FileService;
  clock: Services['clock'];
  storage: AccountStorage;
  store: AppStore;
  fileCleaner: FileCleaner;
  signal: AbortSignal;
}

/** Uploads and caches attachment content. It runs apart from record sync, so a large file delays no record. */
export class FileTransfers {
  private readonly task: RetryingTask;

  constructor(private readonly dependencies: FileTransferDependencies) {
    // A failure is already recorded on its upload, and the sync engine reports a lost connection.
    this.task = new RetryingTask(
      () => this.runPass(),
      () => {},
      dependencies.signal,
    );
  }

  /** Resolves to whether every waiting file was uploaded and every document of an open order is cached. */
  transferFiles(): Promise<boolean> {
    return this.task.run();
  }

  retryUpload(attachmentId: string): Promise<boolean> {
    this.setUploadStatus(attachmentId, 'waiting');
    return this.transferFiles();
  }

  /** Returns the FileService path of an attachment's content. */
  getPath({ id, mimeType }: Pick<Attachment, 'id' | 'mimeType'>): string {
    return `${this.dependencies.ownerId}/${id}.${EXTENSIONS_BY_MIME_TYPE[mimeType] ?? 'bin'}`;
  }

  /** Returns an attachment's content, downloading it first when this phone lacks it. */
  async getFile(attachment: Attachment): Promise<LocalFile> {
    const { api, files, signal } = this.dependencies;
    const path = this.getPath(attachment);
    if (!(await files.hasFile(path))) {
      await api.downloadFile(attachment.id, path);
      if (signal.aborted) {
        await files.removeFile(path);
      }
    }
    return this.getLocalFile(attachment);
  }

  private async runPass(): Promise<void> {
    const { storage, store, fileCleaner, signal } = this.dependencies;
    const { attachments, orders } = store.getState().tables;
    this.removeObsoleteUploads();
    const uploads = storage.readActiveUploads().filter(upload => upload.status !== 'refused');
    const documentsOfOpenOrders = [...attachments.byId.values()].filter(attachment => {
      const order = orders.byId.get(attachment.parentId);
      return attachment.uploadedAt !== null && order !== undefined && isOpenOrder(order);
    });
    await runAll(
      [
        () => fileCleaner.removeUnusedFiles(),
        ...uploads.map(upload => () => this.uploadFile(upload.attachmentId)),
        ...documentsOfOpenOrders.map(attachment => () => this.getFile(attachment)),
      ],
      signal,
    );
  }

  private removeObsoleteUploads(): void {
    const { storage, clock } = this.dependencies;
    const hasAllRows = storage.readPullState().lastSyncedAt !== null;
    const expiryTime = clock.now() + storage.readClockOffset() - DELETED_UPLOAD_RETENTION_MS;
    for (const { attachmentId } of storage.readUploads()) {
      const row = storage.readRow('attachments', attachmentId);
      // A row is missing between a sign-out and the next full pull. After that pull, the server has lost it.
      if (row ? row.deletedAt !== null && Date.parse(row.updatedAt) < expiryTime : hasAllRows) {
        storage.removeUpload(attachmentId);
      }
    }
    this.publishUploads();
  }

  private async uploadFile(attachmentId: string): Promise<void> {
    const { api, storage, signal } = this.dependencies;
    const attachment = storage.readRow('attachments', attachmentId);
    if (!attachment) {
      throw new Error(`Attachment ${attachmentId} has not been pulled since sign-in`);
    }
    try {
      await rejectAfterAbort(api.uploadFile(attachmentId, await this.getLocalFile(attachment)), signal);
      this.setUploadStatus(attachmentId, null);
    } catch (error) {
      if (!signal.aborted) {
        this.setUploadStatus(attachmentId, isRefusal(error) ? 'refused' : 'retrying');
      }
      throw error;
    }
  }

  private async getLocalFile(attachment: Attachment): Promise<LocalFile> {
    const uri = await this.dependencies.files.getUri(this.getPath(attachment));
    return { uri, name: attachment.fileName, mimeType: attachment.mimeType };
  }

  /** A null status removes the upload from the queue. */
  private setUploadStatus(attachmentId: string, status: PendingUpload['status'] | null): void {
    const { storage } = this.dependencies;
    if (status) {
      storage.writeUpload({ attachmentId, status });
    } else {
      storage.removeUpload(attachmentId);
    }
    this.publishUploads();
  }

  private publishUploads(): void {
    const { storage, store } = this.dependencies;
    store.dispatch(syncStateChanged({ uploads: storage.readActiveUploads() }));
  }
}

/** Returns true when the server refused the content. A 404 means a deletion on another device, which can be undone. */
function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && !error.isTransient && error.status !== 401 && error.status !== 404;
}

/** Runs steps in order. One failing file does not end the pass, but a lost connection or an abort does. */
async function runAll(steps: (() => Promise<unknown>)[], signal: AbortSignal): Promise<void> {
  const errors: unknown[] = [];
  for (const runStep of steps) {
    await runStep().catch((error: unknown) => errors.push(error));
    if (errors.at(-1) instanceof NetworkError || signal.aborted) {
      break;
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
