import { parseISO } from 'date-fns';

import type { CalendarDate } from '../../types/records';
import { addCalendarDays, getDayBounds, MINUTE_MS } from '../dates';
import { hasDocumentsToReturn } from '../orders/orderStatus';
import type { OrderSummary } from '../orders/orderSummary';
import { assignColumns, type ColumnPosition, type MinuteSpan } from './columnLayout';
import { findHoliday, type Holiday } from './holidays';

export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_DAY = 24 * 60;
/** A deadline or a short appointment is drawn this long, so that its label fits. */
const MIN_BLOCK_MINUTES = 30;

/** An appointment, or the deadline for its documents, which starts and ends at the same time. */
interface CalendarEvent {
  kind: 'appointment' | 'deadline';
  summary: OrderSummary;
  startTime: number;
  endTime: number;
}

/** The part of an event that is drawn on one day. */
export type CalendarBlock = CalendarEvent & MinuteSpan & ColumnPosition;

export interface CalendarDay {
  date: CalendarDate;
  holiday: Holiday | undefined;
  /** Every order with an appointment on this date, earliest first and those without a time last. */
  orders: OrderSummary[];
  /** The orders with this date but no time, except cancelled ones. */
  untimedOrders: OrderSummary[];
  /** A cancelled appointment has no block, so that its slot can be booked again. */
  blocks: CalendarBlock[];
}

/** Returns the Sunday on or before date. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return addCalendarDays(date, -parseISO(date).getDay());
}

/** Returns the seven days from weekStart. orders are sorted earliest first. */
export function buildWeek(orders: readonly OrderSummary[], weekStart: CalendarDate): CalendarDay[] {
  // An appointment on the evening before weekStart can run past midnight.
  const { startTime } = getDayBounds(addCalendarDays(weekStart, -1));
  const { endTime } = getDayBounds(addCalendarDays(weekStart, DAYS_PER_WEEK - 1));
  const datedOrders = orders.filter(
    ({ order, sortTime }) =>
      sortTime >= startTime && sortTime < endTime && (order.startsAt ?? order.appointmentDate) !== null,
  );
  const events = [...listAppointments(datedOrders), ...listDeadlines(orders)];
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    buildDay(addCalendarDays(weekStart, index), datedOrders, events),
  );
}

export function isBooked({ status }: OrderSummary): boolean {
  return status !== 'cancelled';
}

/** Returns the wall-clock minute of time, which differs from the elapsed minutes on a daylight-saving day. */
export function getMinuteOfDay(time: number): number {
  const date = new Date(time);
  return date.getHours() * 60 + date.getMinutes();
}

function listAppointments(orders: readonly OrderSummary[]): CalendarEvent[] {
  return orders
    .filter(summary => summary.order.startsAt !== null && isBooked(summary))
    .map(summary => ({
      kind: 'appointment',
      summary,
      startTime: summary.sortTime,
      endTime: summary.sortTime + summary.order.durationMinutes * MINUTE_MS,
    }));
}

function listDeadlines(orders: readonly OrderSummary[]): CalendarEvent[] {
  const deadlines: CalendarEvent[] = [];
  for (const summary of orders) {
    if (summary.order.dueBackAt !== null && hasDocumentsToReturn(summary.order)) {
      const dueTime = Date.parse(summary.order.dueBackAt);
      deadlines.push({ kind: 'deadline', summary, startTime: dueTime, endTime: dueTime });
    }
  }
  return deadlines;
}

function buildDay(date: CalendarDate, datedOrders: OrderSummary[], events: CalendarEvent[]): CalendarDay {
  const { startTime, endTime } = getDayBounds(date);
  const orders = datedOrders.filter(({ sortTime }) => sortTime >= startTime && sortTime < endTime);
  const spans = events
    .filter(event => event.startTime < endTime && (event.startTime >= startTime || event.endTime > startTime))
    .map(event => ({
      ...event,
      ...extendToMinimumSpan(
        getMinuteOfDay(Math.max(event.startTime, startTime)),
        event.endTime < endTime ? getMinuteOfDay(event.endTime) : MINUTES_PER_DAY,
      ),
    }));
  return {
    date,
    holiday: findHoliday(date),
    orders,
    untimedOrders: orders.filter(summary => summary.order.startsAt === null && isBooked(summary)),
    blocks: assignColumns(spans),
  };
}

function extendToMinimumSpan(firstMinute: number, endMinute: number): MinuteSpan {
  const startMinute = Math.min(firstMinute, MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
  return { startMinute, endMinute: Math.max(endMinute, startMinute + MIN_BLOCK_MINUTES) };
}
