import type { CalendarDate } from '../../types/records';
import type { JournalItem } from './journalItem';

/** Local dates, inclusive. */
export interface ExportRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const EXPORT_PERIOD_LABELS = {
  thisMonth: 'This month',
  thisYear: 'This year',
  lastYear: 'Last year',
  all: 'All',
};

export type ExportPeriod = keyof typeof EXPORT_PERIOD_LABELS;

/** items is the whole journal, latest first. */
export function getExportRange(
  period: ExportPeriod,
  items: readonly JournalItem[],
  today: CalendarDate,
): ExportRange {
  const year = Number(today.slice(0, 4));
  switch (period) {
    case 'thisMonth':
      return { startDate: `${today.slice(0, 7)}-01`, endDate: today };
    case 'thisYear':
      return { startDate: `${year}-01-01`, endDate: today };
    case 'lastYear':
      return { startDate: `${year - 1}-01-01`, endDate: `${year - 1}-12-31` };
    case 'all':
      return { startDate: items.at(-1)?.performedOn ?? today, endDate: items[0]?.performedOn ?? today };
  }
}

/** Takes items latest first, and returns those in range earliest first, as a book reads. */
export function listItemsInRange(
  items: readonly JournalItem[],
  { startDate, endDate }: ExportRange,
): JournalItem[] {
  return items.filter(({ performedOn }) => performedOn >= startDate && performedOn <= endDate).reverse();
}
