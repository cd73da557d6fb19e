import type { JournalEntry, JournalPayload, JournalVersion } from '../../types/api';
import type { CalendarDate } from '../../types/records';
import { toCalendarDate } from '../dates';
import { toSearchText } from '../text';
import { buildChain, isConfirmedVersion } from './versionChain';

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
