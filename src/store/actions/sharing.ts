import { strToU8 } from 'fflate';

import type { AppThunk } from '../store';

export function shareAsPdf(html: string, fileName: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services }) =>
    services.sharing.shareFile(await services.printer.printToPdf(html, fileName));
}

export function shareAsCsv(csv: string, fileName: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services }) => {
    const writer = await services.files.createTemporaryFile(fileName, 'text/csv');
    await writer.append(strToU8(csv));
    await services.sharing.shareFile(await writer.close());
  };
}
