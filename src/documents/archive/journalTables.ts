import { listKeys } from '../../domain/collections';
import { ACT_TYPE_LABELS, ID_TYPE_LABELS } from '../../domain/journal/entryFields';
import { ANSWER_LABELS, QUESTIONS } from '../../domain/journal/requirements';
import { formatPlainMoney } from '../../domain/money';
import { cacheByObject } from '../../store/selectors/cacheByObject';
import { getEntryContent, getVersionContent } from '../../store/selectors/journalContent';
import type { RootState } from '../../store/store';
import type {
  JournalDraft,
  JournalEntry,
  JournalPayload,
  JournalRequirements,
  JournalVersion,
} from '../../types/api';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import {
  buildOrderColumns,
  type CsvColumns,
  formatBooleanCell,
  formatTimeCell,
  joinColumns,
  sortRows,
  type TableDefinitions,
} from './tableDefinition';

/** Sorts an entry that the server has not numbered after all others. */
const PENDING_SEQ = 2 ** 32;
const MAX_VERSION = FIELD_LIMITS.JournalVersion.version;

const ACT_COLUMNS: CsvColumns<JournalDraft | JournalPayload> = {
  Performed: act => formatTimeCell(act.performedAt),
  Act: act => ACT_TYPE_LABELS[act.actType],
  Signer: act => act.signerName,
  'Signer address': act => act.signerAddress,
  'ID type': act => ID_TYPE_LABELS[act.idType],
  'ID last 4': act => act.idLast4,
  'ID issued': act => act.idIssuedOn,
  'ID expires': act => act.idExpiresOn,
  Document: act => act.docTitle,
  Fee: act => formatPlainMoney(act.feeCents),
  Place: act => act.address,
  Notes: act => act.notes,
};

const PAYLOAD_COLUMNS: CsvColumns<JournalPayload> = {
  ...ACT_COLUMNS,
  'Paper journal': content => content.paperReference,
  Signed: content => formatBooleanCell(content.signature !== null),
  Photos: content => content.photos.length,
  Version: content => content.version,
  Recorded: content => formatTimeCell(content.recordedAt),
  'Reason for amendment': content => content.reason,
};

const ANSWER_COLUMNS: CsvColumns<JournalRequirements> = Object.fromEntries(
  listKeys(QUESTIONS).map(field => [QUESTIONS[field].text, row => ANSWER_LABELS[row[field]]]),
);

export function defineJournalTables({
  tables,
}: RootState): TableDefinitions<
  'journalEntries' | 'journalVersions' | 'journalDrafts' | 'journalRequirements'
> {
  const getLatestContent = cacheByObject((entry: JournalEntry) =>
    getEntryContent(tables.journalVersions, entry.id),
  );
  const findSeq = (version: JournalVersion): number | null =>
    tables.journalEntries.byId.get(version.entryId)?.seq ?? null;
  return {
    journalEntries: {
      fileName: 'journal',
      listRows: () => sortRows(tables.journalEntries, row => row.seq ?? PENDING_SEQ),
      columns: {
        Entry: row => row.seq,
        ...joinColumns(PAYLOAD_COLUMNS, getLatestContent),
        ...buildOrderColumns(tables),
      },
    },
    journalVersions: {
      fileName: 'journal-versions',
      listRows: () =>
        sortRows(tables.journalVersions, row => (findSeq(row) ?? PENDING_SEQ) * MAX_VERSION + row.version),
      columns: {
        Entry: findSeq,
        ...joinColumns(PAYLOAD_COLUMNS, getVersionContent),
        'Previous hash': row => row.prevHash,
        Hash: row => row.hash,
        'Entry ID': row => row.entryId,
      },
    },
    journalDrafts: {
      fileName: 'journal-drafts',
      listRows: () => sortRows(tables.journalDrafts, row => Date.parse(row.performedAt)),
      columns: { ...ACT_COLUMNS, ...buildOrderColumns(tables) },
    },
    journalRequirements: {
      fileName: 'journal-requirements',
      listRows: () => [...tables.journalRequirements.byId.values()],
      columns: {
        State: row => row.stateCode,
        ...ANSWER_COLUMNS,
        'Maximum fee': row => (row.maximumFeeCents === null ? null : formatPlainMoney(row.maximumFeeCents)),
        'Years to keep the journal': row => row.retentionYears,
        'Commission number': row => row.commissionNumber,
        'Commission expires': row => row.commissionExpiresOn,
        Confirmed: row => row.confirmedOn,
        Notes: row => row.notes,
      },
    },
  };
}
