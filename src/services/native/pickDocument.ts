import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { UserError } from '../../domain/UserError';
import type { Pickers } from '../files';
import { getParentPath, removePath, toFilePath } from './directories';
import { moveToTemporaryFile } from './temporaryFiles';

/** Android filters by MIME type, and iOS by uniform type identifier. */
const FILE_TYPES = {
  pdf: Platform.select({ ios: ['com.adobe.pdf'], default: ['application/pdf'] }),
  email: Platform.select({
    ios: ['com.apple.mail.email', 'public.email-message'],
    default: ['message/rfc822'],
  }),
};

export const pickDocument: Pickers['pickDocument'] = async kinds => {
  const [document] = await pick({ type: kinds.flatMap(kind => FILE_TYPES[kind]) }).catch(ignoreCancellation);
  if (!document) {
    return null;
  }
  const name = document.name ?? 'Document';
  if (document.size === 0) {
    throw new UserError(`${name} is empty.`);
  }
  // An Android content URI is readable only for a while, and its provider may still have to download the file.
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new UserError(`${name} couldn’t be read. If it’s in a cloud drive, download it first.`);
  }
  const mimeType = document.type ?? 'application/octet-stream';
  return moveToTemporaryFile({ uri: copy.localUri, name, mimeType }).finally(() =>
    removePath(getParentPath(toFilePath(copy.localUri))),
  );
};

function ignoreCancellation(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}
