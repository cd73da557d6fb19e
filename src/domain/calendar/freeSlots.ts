import { parseISO } from 'date-fns';

import type { CalendarDate } from '../../types/records';
import { toCalendarDate } from '../dates';
import { type CalendarBlock, type CalendarDay, getMinuteOfDay, MINUTES_PER_DAY } from './week';

export const SLOT_MINUTES = 60;
const FIRST_SUGGESTED_MINUTE = 9 * 60;
const LAST_SLOT_MINUTE = MINUTES_PER_DAY - SLOT_MINUTES;

/** Returns where the slot around minute starts: on the hour, or at the end of an appointment within that hour. */
export function findSlotStart(day: CalendarDay, minute: number): number {
  const hourStart = Math.min(LAST_SLOT_MINUTE, Math.floor(minute / SLOT_MINUTES) * SLOT_MINUTES);
  const earlierEnds = listAppointmentBlocks(day)
    .map(block => block.endMinute)
    .filter(endMinute => endMinute <= minute);
  return Math.max(0, hourStart, ...earlierEnds);
}

/** Returns the minute at which the first free hour starts, from 9 AM or, today, from the next full hour. */
export function findFirstFreeSlot(day: CalendarDay, now: number): number {
  const nextHour = Math.ceil(getMinuteOfDay(now) / SLOT_MINUTES) * SLOT_MINUTES;
  let minute = Math.max(FIRST_SUGGESTED_MINUTE, day.date === toCalendarDate(now) ? nextHour : 0);
  for (const block of listAppointmentBlocks(day)) {
    if (block.startMinute < minute + SLOT_MINUTES) {
      minute = Math.max(minute, block.endMinute);
    }
  }
  return Math.min(minute, LAST_SLOT_MINUTE);
}

/** Returns the time at which the wall clock shows minute on date. */
export function getSlotTime(date: CalendarDate, minute: number): number {
  return parseISO(date).setHours(0, minute);
}

function listAppointmentBlocks(day: CalendarDay): CalendarBlock[] {
  return day.blocks.filter(block => block.kind === 'appointment');
}
