import { strToU8 } from 'fflate';

import { toInstant } from '../../domain/dates';
import { createId } from '../../domain/ids';
import type { OrderInput } from '../../domain/orders/orderForm';
import { getFileSource, hasExtractedFields } from '../../domain/orders/orderImport';
import { UserError } from '../../domain/UserError';
import type { PickedFile } from '../../services/files';
import type { Attachment, ExtractedFields, Order, OrderSource } from '../../types/api';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import type { AppThunk } from '../store';
import { getChildRows } from '../tables';
import { listAttachmentChanges, removeTemporaryFile, saveWithAttachments } from './attachments';
import { createOrder, editOrder } from './orders';
import { getPhoneTimezone } from './profile';

const PASTED_TEXT_MIME_TYPE = 'text/plain';

/** What the user imports an order from. */
export type Confirmation = { text: string } | { file: PickedFile };

/** Returns the order fields that the server finds in confirmation. Nothing is saved. */
export function readConfirmation(
  confirmation: Confirmation,
  signal: AbortSignal,
): AppThunk<Promise<ExtractedFields>> {
  return async (_dispatch, _getState, { api, services }) => {
    if ('file' in confirmation && confirmation.file.byteCount > FIELD_LIMITS.Attachment.byteCount) {
      throw new UserError('That file is larger than the 50 MB limit. Try a screenshot of its first page.');
    }
    const fields = await api.extractOrder(
      { source: confirmation, timezone: getPhoneTimezone(), referenceTime: toInstant(services.clock.now()) },
      signal,
    );
    if (!hasExtractedFields(fields)) {
      throw new UserError('We found no signing details in it. Check that it’s the right one.');
    }
    return fields;
  };
}

/** Creates an order, or updates initialOrder, with confirmation attached in the same changeset. Returns the order id. */
export function saveImportedOrder(
  input: OrderInput,
  confirmation: Confirmation,
  initialOrder?: Order,
): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    if ('file' in confirmation) {
      const { file } = confirmation;
      return dispatch(saveOrderWithFile(input, file, getFileSource(file.mimeType), initialOrder));
    }
    const attachments = initialOrder ? getChildRows(getState().tables.attachments, initialOrder.id) : [];
    const textFile = await dispatch(writeTextFile(getPastedTextFileName(attachments), confirmation.text));
    try {
      return await dispatch(saveOrderWithFile(input, textFile, 'text', initialOrder));
    } finally {
      await dispatch(removeTemporaryFile(textFile));
    }
  };
}

function saveOrderWithFile(
  input: OrderInput,
  file: PickedFile,
  source: OrderSource,
  initialOrder: Order | undefined,
): AppThunk<Promise<string>> {
  return async dispatch => {
    const orderId = initialOrder?.id ?? createId();
    await dispatch(
      saveWithAttachments([file], { parentType: 'order', parentId: orderId }, attachments => {
        const attachmentChanges = listAttachmentChanges(attachments);
        if (initialOrder) {
          dispatch(editOrder(initialOrder, input, attachmentChanges));
        } else {
          dispatch(createOrder(input, { orderId, source, attachmentChanges }));
        }
      }),
    );
    return orderId;
  };
}

/** Numbers each pasted confirmation after the first, so that an order's documents can be told apart. */
function getPastedTextFileName(orderAttachments: readonly Attachment[]): string {
  const textCount = orderAttachments.filter(({ mimeType }) => mimeType === PASTED_TEXT_MIME_TYPE).length;
  return textCount === 0 ? 'Confirmation.txt' : `Confirmation ${textCount + 1}.txt`;
}

function writeTextFile(fileName: string, text: string): AppThunk<Promise<PickedFile>> {
  return async (_dispatch, _getState, { services }) => {
    const bytes = strToU8(text);
    const writer = await services.files.createTemporaryFile(fileName, PASTED_TEXT_MIME_TYPE);
    await writer.append(bytes);
    return { ...(await writer.close()), byteCount: bytes.length };
  };
}
