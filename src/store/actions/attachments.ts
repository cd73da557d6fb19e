import { createRow } from '../../domain/changes';
import { createId } from '../../domain/ids';
import { UserError } from '../../domain/UserError';
import { ApiError } from '../../services/api';
import type { LocalFile, PickedFile } from '../../services/files';
import type { Attachment, Change } from '../../types/api';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import type { AppThunk } from '../store';

const LIMITS = FIELD_LIMITS.Attachment;

type AttachmentParent = Pick<Attachment, 'parentType' | 'parentId'>;

export interface StoredAttachment {
  attachmentId: string;
  sha256: string;
  /** Creates the attachment row. The file is uploaded once a changeset with this change is accepted. */
  change: Change;
}

/**
 * Copies files into the app's own storage, and calls commitChanges, which must commit the change of each attachment.
 * The copies are removed when a file is refused or commitChanges throws.
 */
export function saveWithAttachments(
  files: readonly PickedFile[],
  parent: AttachmentParent,
  commitChanges: (attachments: StoredAttachment[]) => void,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileCleaner }) => {
    try {
      await fileCleaner.runExclusively(async () => {
        const attachments: StoredAttachment[] = [];
        for (const file of files) {
          attachments.push(await dispatch(storeAttachment(file, parent)));
        }
        commitChanges(attachments);
      });
    } catch (error) {
      await fileCleaner.removeUnusedFiles();
      throw error;
    }
  };
}

function storeAttachment(file: PickedFile, parent: AttachmentParent): AppThunk<Promise<StoredAttachment>> {
  return async (_dispatch, _getState, { services, fileTransfers }) => {
    const attachmentId = createId();
    const { mimeType } = file;
    const path = fileTransfers.getPath({ id: attachmentId, mimeType });
    const { byteCount, sha256 } = await services.files.importFile(file, path);
    if (byteCount === 0 || byteCount > LIMITS.byteCount) {
      await services.files.removeFile(path);
      throw new UserError(
        byteCount === 0 ? `${file.name} is empty.` : `${file.name} is larger than the 50 MB limit.`,
      );
    }
    const fileName = file.name.slice(-LIMITS.fileName);
    const change = createRow('attachments', attachmentId, {
      ...parent,
      fileName,
      mimeType,
      byteCount,
      sha256,
    });
    return { attachmentId, sha256, change };
  };
}

/** Attaches file, and removes the picker's temporary copy whether or not that succeeds. */
export function attachFileToOrder(file: PickedFile, orderId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { replica }) => {
    try {
      await dispatch(
        saveWithAttachments([file], { parentType: 'order', parentId: orderId }, attachments =>
          replica.commit(`Attached ${file.name}`, listAttachmentChanges(attachments)),
        ),
      );
    } finally {
      await dispatch(removeTemporaryFile(file));
    }
  };
}

export function listAttachmentChanges(attachments: StoredAttachment[]): Change[] {
  return attachments.map(attachment => attachment.change);
}

/** Waits for any save that is still copying file. */
export function removeTemporaryFile(file: LocalFile): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { fileCleaner }) => fileCleaner.removeTemporaryFile(file);
}

/** Returns an attachment's content, downloading it when this phone lacks it. */
export function loadAttachmentFile(attachment: Attachment): AppThunk<Promise<LocalFile>> {
  return (_dispatch, _getState, { fileTransfers }) =>
    fileTransfers.getFile(attachment).catch((error: unknown) => {
      const isMissing = error instanceof ApiError && error.status === 404;
      throw isMissing ? new UserError('This file hasn’t been uploaded from your other device yet.') : error;
    });
}

export function openAttachment(attachment: Attachment): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) =>
    services.files.openInViewer(await dispatch(loadAttachmentFile(attachment)));
}

export function checkAttachmentCached(attachment: Attachment): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { services, fileTransfers }) =>
    services.files.hasFile(fileTransfers.getPath(attachment));
}
