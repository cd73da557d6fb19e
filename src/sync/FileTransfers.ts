import { isOpenOrder } from '../domain/orders/orderStatus';
import { type AccountApi, ApiError, NetworkError } from '../services/api';
import type { FileService, LocalFile } from '../services/files';
import type { AppStore } from '../store/store';
import { syncStateChanged } from '../store/syncSlice';
import type { Attachment } from '../types/api';
import type { AccountStorage } from './AccountStorage';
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

interface FileTransferDependencies {
  ownerId: string;
  api: AccountApi;
  files: FileService;
  storage: AccountStorage;
  store: AppStore;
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

  /** Removes the cached files for whose attachment id shouldRemove returns true. */
  async removeFiles(shouldRemove: (attachmentId: string) => boolean): Promise<void> {
    const { files, ownerId } = this.dependencies;
    for (const fileName of await files.listFileNames(ownerId)) {
      if (shouldRemove(fileName.replace(/\..*/, ''))) {
        await files.removeFile(`${ownerId}/${fileName}`);
      }
    }
  }

  private async runPass(): Promise<void> {
    const { storage, store } = this.dependencies;
    const { attachments, orders } = store.getState().tables;
    const uploads = storage.readUploads().filter(upload => upload.status !== 'refused');
    const documentsOfOpenOrders = [...attachments.byId.values()].filter(attachment => {
      const order = orders.byId.get(attachment.parentId);
      return attachment.uploadedAt !== null && order !== undefined && isOpenOrder(order);
    });
    await runAll([
      ...uploads.map(upload => () => this.uploadFile(upload.attachmentId)),
      ...documentsOfOpenOrders.map(attachment => () => this.getFile(attachment)),
      () =>
        this.removeFiles(
          id => !attachments.byId.has(id) && Boolean(storage.readRow('attachments', id)?.deletedAt),
        ),
    ]);
  }

  private async uploadFile(attachmentId: string): Promise<void> {
    const { api, storage, signal } = this.dependencies;
    const attachment = storage.readRow('attachments', attachmentId);
    if (!attachment) {
      throw new Error(`Attachment ${attachmentId} has not been pulled since sign-in`);
    }
    try {
      if (attachment.deletedAt === null) {
        await rejectAfterAbort(api.uploadFile(attachmentId, await this.getLocalFile(attachment)), signal);
      }
      this.setUploadStatus(attachmentId, null);
    } catch (error) {
      const isRefused = error instanceof ApiError && !error.isTransient && error.status !== 401;
      if (!signal.aborted) {
        this.setUploadStatus(attachmentId, isRefused ? 'refused' : 'retrying');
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
    const { storage, store } = this.dependencies;
    if (status) {
      storage.writeUpload({ attachmentId, status });
    } else {
      storage.removeUpload(attachmentId);
    }
    store.dispatch(syncStateChanged({ uploads: storage.readUploads() }));
  }
}

/** Runs steps in order. One failing file does not block the rest, but a lost connection ends the pass. */
async function runAll(steps: (() => Promise<unknown>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const runStep of steps) {
    await runStep().catch((error: unknown) => errors.push(error));
    if (errors.at(-1) instanceof NetworkError) {
      break;
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
