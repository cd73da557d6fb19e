import type { CalendarDate } from '../../types/records';
import { groupBy } from '../collections';
import { type DateRange, isInRange } from '../reports/dateRange';
import { toSearchText } from '../text';
import type { JournalItem } from './journalItem';

const ENTRY_NUMBER_PATTERN = /^(?:entry\s*)?#?(\d+)$/i;

/** The acts of one local date, latest first. */
export interface JournalDay {
  date: CalendarDate;
  items: readonly JournalItem[];
}

/** Returns the days latest first. Sorting within each day takes far fewer comparisons than sorting every item. */
export function groupItemsByDay(items: readonly JournalItem[]): JournalDay[] {
  return Array.from(
    groupBy(items, item => item.performedOn),
    ([date, itemsOfDay]) => ({ date, items: itemsOfDay.sort(compareItems) }),
  ).sort(compareDays);
}

/** Returns days with oldItems replaced by newItems. Only the days of those items are grouped again. */
export function replaceJournalItems(
  days: readonly JournalDay[],
  oldItems: readonly JournalItem[],
  newItems: readonly JournalItem[],
): JournalDay[] {
  const staleDates = new Set([...oldItems, ...newItems].map(item => item.performedOn));
  const staleItems = days.filter(day => staleDates.has(day.date)).flatMap(day => day.items);
  // Setting an existing key keeps its position, and so the order of pending acts at one time.
  const itemsById = new Map<string, JournalItem | null>(staleItems.map(item => [item.entry.id, item]));
  oldItems.forEach(item => itemsById.set(item.entry.id, null));
  newItems.forEach(item => itemsById.set(item.entry.id, item));
  const regroupedDays = groupItemsByDay([...itemsById.values()].filter(item => item !== null));
  return [...regroupedDays, ...days.filter(day => !staleDates.has(day.date))].sort(compareDays);
}

/** Finds items by signer, document or exact entry number. */
export function searchJournalDays(days: readonly JournalDay[], query: string): readonly JournalDay[] {
  const digits = ENTRY_NUMBER_PATTERN.exec(query.trim())?.[1];
  if (digits !== undefined) {
    const entryNumber = Number(digits);
    return filterDays(days, item => item.entry.seq === entryNumber || item.searchText.includes(digits));
  }
  const words = toSearchText(query).split(/\s+/).filter(Boolean);
  return words.reduce((matches, word) => filterDays(matches, item => item.searchText.includes(word)), days);
}

/** Returns the items in range earliest first, as a book reads. */
export function listItemsInRange(days: readonly JournalDay[], range: DateRange): JournalItem[] {
  return days.flatMap(day => (isInRange(day.date, range) ? day.items : [])).reverse();
}

function filterDays(
  days: readonly JournalDay[],
  isMatch: (item: JournalItem) => boolean,
): readonly JournalDay[] {
  return days
    .map(({ date, items }) => ({ date, items: items.filter(isMatch) }))
    .filter(day => day.items.length > 0);
}

function compareDays(a: JournalDay, b: JournalDay): number {
  return a.date < b.date ? 1 : -1;
}

/** Acts at one time go by entry number, which a pending entry lacks. */
function compareItems(a: JournalItem, b: JournalItem): number {
  return (
    b.performedTime - a.performedTime ||
    (b.entry.seq ?? Number.MAX_SAFE_INTEGER) - (a.entry.seq ?? Number.MAX_SAFE_INTEGER)
  );
}
