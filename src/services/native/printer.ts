import { printToFileAsync } from 'expo-print';

import type { LocalFile } from '../files';
import { moveToTemporaryFile } from './temporaryFiles';

const LETTER_SIZE_POINTS = { width: 612, height: 792 };
/** For iOS. Android takes its margins from the document's @page rule. */
const MARGIN_POINTS = 36;

export async function printToPdf(html: string, fileName: string): Promise<LocalFile> {
  const { uri } = await printToFileAsync({
    html,
    ...LETTER_SIZE_POINTS,
    margins: { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS },
    // Android would otherwise scale the text by the phone's font size setting.
    textZoom: 100,
  });
  return moveToTemporaryFile({ uri, name: fileName, mimeType: 'application/pdf' });
}
