import { createRow } from '../../domain/changes';
import { createId } from '../../domain/ids';
import { UserError } from '../../domain/UserError';
import { ApiError } from '../../services/api';
import type { LocalFile, PickedFile } from '../../services/files';
import type { Attachment, AttachmentParentType, Change } from '../../types/api';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import type { AppThunk } from '../store';

const LIMITS = FIELD_LIMITS.Attachment;

export interface StoredAttachment {
  attachmentId: string;
  sha256: string;
  /** Creates the attachment row. The file is uploaded once a changeset with this change is accepted. */
  change: Change;
}

/** Moves a picked file into the app's own storage, without committing its row. */
export function storeAttachment(
  file: PickedFile,
  parentType: AttachmentParentType,
  parentId: string,
): AppThunk<Promise<StoredAttachment>> {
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
      parentType,
      parentId,
      fileName,
      mimeType,
      byteCount,
      sha256,
    });
    return { attachmentId, sha256, change };
  };
}

export function attachFileToOrder(file: PickedFile, orderId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { replica }) => {
    const { change } = await dispatch(storeAttachment(file, 'order', orderId));
    replica.commit(`Attached ${file.name}`, [change]);
  };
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
