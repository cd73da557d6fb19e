import type { Order, OrderStatus } from '../../types/api';
import type { CalendarDate } from '../../types/records';
import { MINUTE_MS, toCalendarDate } from '../dates';

const CHECK_IN_DELAY_MS = 30 * MINUTE_MS;

/** The stored status, or "paid", which is derived from the invoices. */
export type DisplayStatus = OrderStatus | 'paid';

export const ORDER_STATUS_LABELS: Record<DisplayStatus, string> = {
  accepted: 'Accepted',
  scheduled: 'Scheduled',
  completed: 'Completed',
  paid: 'Paid',
  rescheduled: 'Rescheduled',
  no_show: 'No-show',
  cancelled: 'Cancelled',
};

/** Returns true while the signing is still expected to happen. */
export function isOpenOrder({ status }: Pick<Order, 'status'>): boolean {
  return status === 'accepted' || status === 'scheduled' || status === 'rescheduled';
}

export function getEndTime({
  startsAt,
  durationMinutes,
}: Pick<Order, 'startsAt' | 'durationMinutes'>): number | null {
  return startsAt === null ? null : Date.parse(startsAt) + durationMinutes * MINUTE_MS;
}

/** Returns when to ask how a scheduled order went, or null for any other order. */
export function getCheckInTime(order: Order): number | null {
  const endTime = order.status === 'scheduled' ? getEndTime(order) : null;
  return endTime === null ? null : endTime + CHECK_IN_DELAY_MS;
}

/** Returns true when the agent holds the signed documents, or has a deadline for ones not signed yet. */
export function hasDocumentsToReturn(order: Order): boolean {
  return (
    order.documentsStatus === 'with_me' ||
    (order.documentsStatus === 'unsigned' && order.dueBackAt !== null && isOpenOrder(order))
  );
}

/** Returns the local date of the appointment, or of the order's creation when it has no date. */
export function getServiceDate(order: Order): CalendarDate {
  if (order.startsAt !== null) {
    return toCalendarDate(order.startsAt);
  }
  return order.appointmentDate ?? toCalendarDate(order.createdAt);
}
