import { isSunday, parseISO } from 'date-fns';

import type { DocumentType, Order } from '../../types/api';
import type { CalendarDate } from '../../types/records';
import { findHoliday } from '../calendar/holidays';
import { addCalendarDays, formatDate } from '../dates';

const CANCELLATION_DAY_COUNT = 3;

export function hasRightToCancel(docType: DocumentType): boolean {
  return docType === 'refinance' || docType === 'heloc' || docType === 'reverse_mortgage';
}

/** Skips Sundays and the actual dates of federal holidays. Observed weekdays count (12 CFR 1026.2(a)(6)). */
export function getLastDayToCancel(signingDate: CalendarDate): CalendarDate {
  let date = signingDate;
  let businessDayCount = 0;
  while (businessDayCount < CANCELLATION_DAY_COUNT) {
    date = addCalendarDays(date, 1);
    const isActualHoliday = findHoliday(date)?.isObserved === false;
    if (!isSunday(parseISO(date)) && !isActualHoliday) {
      businessDayCount += 1;
    }
  }
  return date;
}

export function buildOnMyWayMessage({ startsAt }: Order, agentName: string): string {
  const signing = startsAt === null ? 'signing' : `${formatDate(startsAt, 'h:mm a')} signing`;
  return `Hello, this is ${agentName}, your notary. I’m on my way to our ${signing}. Please have your photo ID ready.`;
}
