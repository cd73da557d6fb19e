import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';

import { UserError } from '../../domain/UserError';
import type { LocalFile } from '../files';

export async function openInViewer({ uri, name, mimeType }: LocalFile): Promise<void> {
  try {
    await viewDocument({ uri, mimeType, headerTitle: name });
  } catch (error) {
    const hasNoViewer = isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE;
    throw hasNoViewer ? new UserError(`This phone has no app that can open ${name}.`) : error;
  }
}
