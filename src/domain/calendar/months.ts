import type { CalendarDate } from '../../types/records';
import { groupBy } from '../collections';

export interface Dated {
  date: CalendarDate;
}

export interface MonthGroup<Item> {
  /** `YYYY-MM`. */
  month: string;
  items: Item[];
}

/** Orders by date, earliest first. */
export function compareByDate(a: Dated, b: Dated): number {
  return Number(a.date > b.date) - Number(a.date < b.date);
}

/** Returns the months that have items, and the items in each, latest first. */
export function groupByMonth<Item extends Dated>(items: Iterable<Item>): MonthGroup<Item>[] {
  const latestFirst = Array.from(items).sort(compareByDate).reverse();
  return Array.from(
    groupBy(latestFirst, item => item.date.slice(0, 7)),
    ([month, monthItems]) => ({ month, items: monthItems }),
  );
}
