import { groupItemsByDay, type JournalDay, replaceJournalItems } from '../../domain/journal/journalDays';
import { buildJournalItem, type JournalItem } from '../../domain/journal/journalItem';
import type { JournalEntry } from '../../types/api';
import type { RootState } from '../store';
import { getChildRows, type Tables } from '../tables';
import { createAppSelector } from './createAppSelector';
import { getEntryContent } from './journalContent';

/** Enough to fill the first screens of the list while the rest of the journal is indexed. */
const RECENT_ENTRY_COUNT = 60;

type JournalTables = Pick<Tables, 'journalEntries' | 'journalVersions'>;

const itemCache = new WeakMap<JournalEntry, JournalItem>();
/** The last result of selectJournalDays, so that a save regroups only the days that it affects. */
let dayCache: { tables: JournalTables; days: JournalDay[] } | undefined;

/** Returns the same item until the entry or one of its versions changes. */
export function getJournalItem(entry: JournalEntry, versionTable: Tables['journalVersions']): JournalItem {
  const versions = getChildRows(versionTable, entry.id);
  let item = itemCache.get(entry);
  if (item?.versions !== versions) {
    item = buildJournalItem(entry, versions, getEntryContent(versionTable, entry.id));
    itemCache.set(entry, item);
  }
  return item;
}

function listDays(entries: readonly JournalEntry[], versionTable: Tables['journalVersions']): JournalDay[] {
  return groupItemsByDay(entries.map(entry => getJournalItem(entry, versionTable)));
}

function selectVersionTable(state: RootState): Tables['journalVersions'] {
  return state.tables.journalVersions;
}

function findJournalItem(tables: JournalTables, entryId: string): JournalItem | undefined {
  const entry = tables.journalEntries.byId.get(entryId);
  return entry && getJournalItem(entry, tables.journalVersions);
}

/** Returns the days of tables, given those of oldTables. */
function updateDays(
  days: readonly JournalDay[],
  oldTables: JournalTables,
  tables: JournalTables,
): JournalDay[] {
  const changedEntryIds = [
    ...tables.journalEntries.byId.listChangedKeys(oldTables.journalEntries.byId),
    ...tables.journalVersions.byParentId.listChangedKeys(oldTables.journalVersions.byParentId),
  ];
  return replaceJournalItems(
    days,
    changedEntryIds.flatMap(id => findJournalItem(oldTables, id) ?? []),
    changedEntryIds.flatMap(id => findJournalItem(tables, id) ?? []),
  );
}

export function selectJournalItem(state: RootState, entryId: string): JournalItem | undefined {
  return findJournalItem(state.tables, entryId);
}

export function selectJournalEntries(state: RootState): readonly JournalEntry[] {
  return state.tables.journalEntries.byId.listValues();
}

/** Every entry, latest first. It parses each payload that indexJournal has not reached yet. */
export const selectJournalDays = createAppSelector(
  [state => state.tables.journalEntries, selectVersionTable],
  (journalEntries, journalVersions) => {
    const tables = { journalEntries, journalVersions };
    const days = dayCache
      ? updateDays(dayCache.days, dayCache.tables, tables)
      : listDays(journalEntries.byId.listValues(), journalVersions);
    dayCache = { tables, days };
    return days;
  },
);

export const selectOrderJournalDays = createAppSelector(
  [(state, orderId: string) => getChildRows(state.tables.journalEntries, orderId), selectVersionTable],
  listDays,
);

const selectRecentEntries = createAppSelector([selectJournalEntries], entries => {
  const lastNumber = entries.reduce((highest, entry) => Math.max(highest, entry.seq ?? 0), 0);
  return entries.filter(entry => entry.seq === null || entry.seq > lastNumber - RECENT_ENTRY_COUNT);
});

/** The entries recorded last whose versions have loaded, latest first. */
export const selectRecentJournalDays = createAppSelector(
  [selectRecentEntries, selectVersionTable],
  (entries, versions) =>
    listDays(
      entries.filter(entry => versions.byParentId.has(entry.id)),
      versions,
    ),
);

/** The fee of the latest act, which the forms suggest. */
export function selectUsualActFee(state: RootState): number {
  return selectRecentJournalDays(state)[0]?.items[0]?.content?.feeCents ?? 0;
}
