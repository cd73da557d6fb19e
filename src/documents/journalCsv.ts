import { toTimeOfDay } from '../domain/dates';
import { FIELD_FORMATS } from '../domain/journal/entryFields';
import { describeAmendments } from '../domain/journal/history';
import type { JournalItem } from '../domain/journal/journalItem';
import { describeChainStatus, type Mismatch } from '../domain/journal/verification';
import { formatPlainMoney } from '../domain/money';
import type { CsvCell } from './csv';

// The time and the fee have columns of their own, in forms that a spreadsheet can sort and add.
const { performedAt, feeCents, ...TEXT_FORMATS } = FIELD_FORMATS;
const TEXT_COLUMNS = Object.values(TEXT_FORMATS);

export const JOURNAL_CSV_HEADER = [
  'Entry',
  'Date',
  'Time',
  ...TEXT_COLUMNS.map(column => column.label),
  'Fee',
  'Amendments',
  'Hash',
  'Chain',
];

export function buildJournalCsvRow(
  { entry, chain, content, performedOn, performedTime }: JournalItem,
  mismatch: Mismatch | null,
): CsvCell[] {
  return [
    entry.seq,
    performedOn,
    toTimeOfDay(performedTime),
    ...TEXT_COLUMNS.map(column => content && column.format(content)),
    content && formatPlainMoney(content.feeCents),
    describeAmendments(chain).join('\n'),
    chain.at(-1)?.hash ?? null,
    describeChainStatus(mismatch),
  ];
}
