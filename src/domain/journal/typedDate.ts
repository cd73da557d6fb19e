// Dates that are copied from a card. They lie years away, so typing one is quicker than paging a calendar.
import { isValid, parse } from 'date-fns';
import { z } from 'zod';

import type { CalendarDate } from '../../types/records';
import { toCalendarDate } from '../dates';

const DATE_PATTERNS = ['M/d/yyyy', 'yyyy/M/d'];
/** A two-digit year is refused: the digits of the month "08/2029" would read as August 20. */
const MIN_YEAR = 1900;
const MAX_YEAR = 2199;

/** Parses text such as "08/14/2029", "8-14-2029" or "08142029". Returns null when it is not a date. */
export function parseTypedDate(text: string): CalendarDate | null {
  const normalizedText = insertDateSlashes(text.trim().replace(/[\s./-]+/g, '/'));
  const date = DATE_PATTERNS.map(pattern => parse(normalizedText, pattern, 0)).find(
    candidate =>
      isValid(candidate) && candidate.getFullYear() >= MIN_YEAR && candidate.getFullYear() <= MAX_YEAR,
  );
  return date ? toCalendarDate(date) : null;
}

/** Adds the slashes that a number pad lacks: "08142" becomes "08/14/2". */
export function insertDateSlashes(text: string): string {
  return text.replace(/^(\d\d)(\d+)$/, '$1/$2').replace(/^(\d\d\/\d\d)(\d+)$/, '$1/$2');
}

/** Formats as "08/14/2029", and null as ''. */
export function formatTypedDate(date: CalendarDate | null): string {
  return date === null ? '' : `${date.slice(5, 7)}/${date.slice(8)}/${date.slice(0, 4)}`;
}

/** Blank text gives null. */
export const optionalTypedDateSchema = z
  .string()
  .refine(text => text.trim() === '' || parseTypedDate(text) !== null, 'Enter a date like 08/14/2029')
  .transform(parseTypedDate);
