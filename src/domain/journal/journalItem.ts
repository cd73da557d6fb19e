import type { JournalEntry, JournalPayload, JournalVersion } from '../../types/api';
import type { CalendarDate } from '../../types/records';
import { groupBy } from '../collections';
import { toCalendarDate } from '../dates';
import { filterByQuery, toSearchText } from '../text';
import { buildChain, isConfirmedVersion } from './versionChain';

const ENTRY_NUMBER_PATTERN = /^(?:entry\s*)?#?(\d+)$/i;

/** An entry with what lists, search and exports need of it. */
export interface JournalItem {
  entry: JournalEntry;
  /** Every version on this phone, rejected ones included. */
  versions: readonly JournalVersion[];
  chain: readonly JournalVersion[];
  /** The payload of the latest version, or null when that is missing or unreadable. */
  content: JournalPayload | null;
  performedTime: number;
  performedOn: CalendarDate;
  searchText: string;
}

export function buildJournalItem(
  entry: JournalEntry,
  versions: readonly JournalVersion[],
  content: JournalPayload | null,
): JournalItem {
  const performedTime = Date.parse(content?.performedAt ?? entry.createdAt);
  return {
    entry,
    versions,
    chain: buildChain(versions),
    content,
    performedTime,
    performedOn: toCalendarDate(performedTime),
    searchText: content ? toSearchText(`${content.signerName} ${content.docTitle}`) : '',
  };
}

/** Returns the id of the row whose sync status stands for the entry: its earliest pending version, if it has one. */
export function getSyncRowId({ entry, versions }: JournalItem): string {
  const pendingVersions = versions.filter(version => !isConfirmedVersion(version));
  return pendingVersions.sort((a, b) => a.version - b.version)[0]?.id ?? entry.id;
}

/** Sorts items in place, latest act first. Acts at one time go by entry number, which a pending entry lacks. */
export function sortJournalItems(items: JournalItem[]): JournalItem[] {
  return items.sort(
    (a, b) =>
      b.performedTime - a.performedTime ||
      (b.entry.seq ?? Number.MAX_SAFE_INTEGER) - (a.entry.seq ?? Number.MAX_SAFE_INTEGER),
  );
}

/** Finds items by signer, document or exact entry number. */
export function groupMatchesByDate(
  items: readonly JournalItem[],
  query: string,
): Map<CalendarDate, JournalItem[]> {
  return groupBy(searchJournalItems(items, query), item => item.performedOn);
}

function searchJournalItems(items: readonly JournalItem[], query: string): readonly JournalItem[] {
  const digits = ENTRY_NUMBER_PATTERN.exec(query.trim())?.[1];
  if (digits === undefined) {
    return filterByQuery(items, query, item => item.searchText);
  }
  const entryNumber = Number(digits);
  return items.filter(item => item.entry.seq === entryNumber || item.searchText.includes(digits));
}
