import { strToU8 } from 'fflate';

import { formatCsv, formatCsvRows } from '../../documents/csv';
import { buildJournalCsvRow, JOURNAL_CSV_HEADER } from '../../documents/journalCsv';
import type { SafeHtml } from '../../documents/html';
import { renderEntryHtml, renderJournalHtml, renderJournalRow } from '../../documents/journalHtml';
import { formatEntryCount, formatEntryNumber } from '../../domain/journal/entryFields';
import { listItemsInRange } from '../../domain/journal/journalDays';
import type { JournalItem } from '../../domain/journal/journalItem';
import { listExportNotes } from '../../domain/journal/notice';
import { findMismatch, type Mismatch } from '../../domain/journal/verification';
import type { DateRange } from '../../domain/reports/dateRange';
import { UserError } from '../../domain/UserError';
import { selectJournalItem, selectJournalDays } from '../selectors/journal';
import { selectHomeStateRequirements } from '../selectors/journalRequirements';
import { selectProfile } from '../selectors/profile';
import type { AppThunk, RootState } from '../store';
import { VERIFICATION_BATCH_SIZE, verifyEntry } from './journalVerification';
import { processInBatches } from './processInBatches';
import { requireRow } from './requireRow';
import { shareAsPdf } from './sharing';

/** About 200 pages. The phone lays a whole PDF out in memory. */
const MAX_PDF_ENTRY_COUNT = 2000;

export function shareJournalPdf(range: DateRange, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const items = listItemsInRange(selectJournalDays(state), range);
    if (items.length > MAX_PDF_ENTRY_COUNT) {
      throw new UserError(
        `One PDF holds up to ${formatEntryCount(MAX_PDF_ENTRY_COUNT)}. Pick fewer dates, or share a CSV.`,
      );
    }
    const rows: SafeHtml[] = [];
    await processInBatches(items, VERIFICATION_BATCH_SIZE, signal, batch =>
      batch.forEach(item => rows.push(renderJournalRow(item, findLocalMismatch(state, item)))),
    );
    const html = renderJournalHtml(rows, range, selectExportNotes(state), selectProfile(state));
    await dispatch(shareAsPdf(html, getFileName(range, 'pdf')));
  };
}

/** The notice follows the entries after a blank line, so that the header stays in the first row. */
export function shareJournalCsv(range: DateRange, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const state = getState();
    const writer = await services.files.createTemporaryFile(getFileName(range, 'csv'), 'text/csv');
    await writer.append(strToU8(formatCsv([JOURNAL_CSV_HEADER])));
    await processInBatches(
      listItemsInRange(selectJournalDays(state), range),
      VERIFICATION_BATCH_SIZE,
      signal,
      batch =>
        writer.append(
          strToU8(formatCsvRows(batch.map(item => buildJournalCsvRow(item, findLocalMismatch(state, item))))),
        ),
    );
    await writer.append(strToU8(formatCsvRows(['', ...selectExportNotes(state)].map(note => [note]))));
    await services.sharing.shareFile(await writer.close());
  };
}

export function shareEntryPdf(entryId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const item = requireRow(selectJournalItem(state, entryId), 'entry');
    const { mismatch } = await dispatch(verifyEntry(entryId));
    const html = renderEntryHtml(item, mismatch, selectExportNotes(state), selectProfile(state));
    await dispatch(shareAsPdf(html, `Journal ${formatEntryNumber(item.entry.seq).toLowerCase()}.pdf`));
  };
}

/** Checks the phone's copy, which is the one being exported. */
function findLocalMismatch(state: RootState, item: JournalItem): Mismatch | null {
  return findMismatch(item.chain, null, state.tables.attachments.byId);
}

function selectExportNotes(state: RootState): string[] {
  return listExportNotes(selectHomeStateRequirements(state));
}

function getFileName({ startDate, endDate }: DateRange, extension: string): string {
  return `Journal ${startDate} to ${endDate}.${extension}`;
}
