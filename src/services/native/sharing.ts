import Share from 'react-native-share';

import type { LocalFile } from '../files';

export async function shareFile({ uri, mimeType }: LocalFile): Promise<void> {
  await Share.open({ url: uri, type: mimeType, failOnCancel: false });
}
