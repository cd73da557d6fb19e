import { addDays, format, parseISO, startOfDay } from 'date-fns';

import type { CalendarDate, Instant } from '../types/records';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A local time of day as `HH:mm`. */
export type TimeOfDay = string;

export function toInstant(time: number | Date): Instant {
  return new Date(time).toISOString();
}

/** Returns the date of time in the phone's zone. */
export function toCalendarDate(time: number | Date | Instant): CalendarDate {
  // Selectors call this once per row, where date-fns `format` is too slow.
  const date = new Date(time);
  return toUtcDate(date.getTime() - date.getTimezoneOffset() * MINUTE_MS);
}

export function toTimeOfDay(time: number | Date | Instant): TimeOfDay {
  return format(time, 'HH:mm');
}

export function combineDateAndTime(date: CalendarDate, timeOfDay: TimeOfDay): Instant {
  return toInstant(parseISO(`${date}T${timeOfDay}`));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns the times at which a local date starts (inclusive) and ends (exclusive). */
export function getDayBounds(date: CalendarDate): { startTime: number; endTime: number } {
  const start = startOfDay(parseISO(date));
  return { startTime: start.getTime(), endTime: addDays(start, 1).getTime() };
}

/** Formats a calendar date or an instant in the phone's zone, with a date-fns pattern. */
export function formatDate(value: CalendarDate | Instant, pattern = 'MMM d, yyyy'): string {
  return format(parseISO(value), pattern);
}

/** Formats as "Jan 19", adding the year when it is not that of today. */
export function formatShortDate(value: CalendarDate | Instant, today: CalendarDate): string {
  return formatDate(value, today.startsWith(formatDate(value, 'yyyy')) ? 'MMM d' : 'MMM d, yyyy');
}

/** Formats as "Today", "Tomorrow", "Yesterday" or "Tue, Jan 19". */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const relativeName = ['Yesterday', 'Today', 'Tomorrow'][countDaysBetween(today, date) + 1];
  return relativeName ?? `${formatDate(date, 'EEE')}, ${formatShortDate(date, today)}`;
}

/** Formats as "4:30 PM", with a no-break space so that the two parts stay on one line. */
export function formatTime(time: number | Instant): string {
  return format(time, 'h:mm\u00a0a');
}

/** Formats as "Tomorrow · 4:30 PM". */
export function formatRelativeDateTime(instant: Instant, today: CalendarDate): string {
  return `${formatRelativeDate(toCalendarDate(instant), today)} · ${formatTime(instant)}`;
}

/** Formats for use inside a sentence, as "tomorrow at 4:30 PM" or "Tue, Jan 19 at 4:30 PM". */
export function formatDateTimePhrase(instant: Instant, today: CalendarDate): string {
  const date = toCalendarDate(instant);
  const dateText = formatRelativeDate(date, today);
  const isAdjacentDay = Math.abs(countDaysBetween(today, date)) <= 1;
  return `${isAdjacentDay ? dateText.toLowerCase() : dateText} at ${formatTime(instant)}`;
}

/** Formats as "45 min", "2 h" or "1 h 20 min". */
export function formatDuration(minuteCount: number): string {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

function toUtcDate(time: number): CalendarDate {
  return toInstant(time).slice(0, 10);
}
