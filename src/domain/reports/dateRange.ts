import { addMonths, endOfMonth, parseISO } from 'date-fns';

import type { CalendarDate } from '../../types/records';
import { addCalendarDays, formatDate, toCalendarDate } from '../dates';

/** Both dates are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };

type PeriodUnit = keyof typeof MONTH_COUNTS;

const PERIOD_NAME_PATTERNS: [PeriodUnit, string][] = [
  ['month', 'MMMM yyyy'],
  ['quarter', 'QQQ yyyy'],
  ['year', 'yyyy'],
];

export function isInRange(date: CalendarDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function isSameRange(a: DateRange, b: DateRange): boolean {
  return a.startDate === b.startDate && a.endDate === b.endDate;
}

/** Returns the calendar month, quarter or year that contains date. */
export function getPeriod(unit: PeriodUnit, date: CalendarDate): DateRange {
  const day = parseISO(date);
  const monthCount = MONTH_COUNTS[unit];
  const start = new Date(day.getFullYear(), day.getMonth() - (day.getMonth() % monthCount));
  return {
    startDate: toCalendarDate(start),
    endDate: toCalendarDate(endOfMonth(addMonths(start, monthCount - 1))),
  };
}

/** Returns the calendar month, quarter or year before the one that contains date. */
export function getPreviousPeriod(unit: PeriodUnit, date: CalendarDate): DateRange {
  return getPeriod(unit, addCalendarDays(getPeriod(unit, date).startDate, -1));
}

/** Sets one end of range. The other end follows when it would be on the wrong side. */
export function moveRangeBound(range: DateRange, bound: keyof DateRange, date: CalendarDate): DateRange {
  const movedRange = { ...range, [bound]: date };
  return movedRange.startDate <= movedRange.endDate ? movedRange : { startDate: date, endDate: date };
}

/** Formats as "Jan 1, 2026 – Dec 31, 2026". */
export function formatRangeDates({ startDate, endDate }: DateRange): string {
  return `${formatDate(startDate)} – ${formatDate(endDate)}`;
}

/** Formats as "2026", "Q4 2026" or "March 2026", and any other range as its two dates. */
export function describeRange(range: DateRange): string {
  const match = PERIOD_NAME_PATTERNS.find(([unit]) => isSameRange(range, getPeriod(unit, range.startDate)));
  return match ? formatDate(range.startDate, match[1]) : formatRangeDates(range);
}
