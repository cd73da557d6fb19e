import { addYears } from 'date-fns';

import type { CalendarDate, Instant } from '../../types/records';
import { toCalendarDate } from '../dates';

/** Returns the local date that is retentionYears after the last notarial act. */
export function getRetentionEndDate(lastPerformedAt: Instant, retentionYears: number): CalendarDate {
  return toCalendarDate(addYears(lastPerformedAt, retentionYears));
}
