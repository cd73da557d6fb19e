import type { CalendarDate } from '../../types/records';
import { DAY_MS, getDayBounds } from '../dates';
import { getCheckInTime, hasDocumentsToReturn } from '../orders/orderStatus';
import type { OrderSummary } from '../orders/orderSummary';

/** A deadline for documents that are not signed yet appears this long before it. */
const DEADLINE_LOOKAHEAD_MS = DAY_MS;

export interface Agenda {
  /** The scheduled order that is under way or comes next, on any day. */
  nextSigning: OrderSummary | undefined;
  todaysOrders: OrderSummary[];
  pendingCheckIns: OrderSummary[];
  documentsToReturn: OrderSummary[];
}

/** Returns what matters at now. The arguments are sorted earliest first, and so is each list except the deadlines. */
export function buildAgenda(
  activeOrders: readonly OrderSummary[],
  todaysOrders: OrderSummary[],
  now: number,
): Agenda {
  const scheduledOrders = activeOrders.filter(({ order }) => order.status === 'scheduled');
  const isCheckInDue = ({ order }: OrderSummary): boolean => now >= (getCheckInTime(order) ?? Infinity);
  return {
    nextSigning: scheduledOrders.find(summary => !isCheckInDue(summary)),
    todaysOrders,
    pendingCheckIns: scheduledOrders.filter(isCheckInDue),
    documentsToReturn: activeOrders
      .filter(summary => hasDocumentsToReturn(summary.order))
      .filter(
        summary =>
          summary.order.documentsStatus === 'with_me' || getDueTime(summary) <= now + DEADLINE_LOOKAHEAD_MS,
      )
      .sort((a, b) => getDueTime(a) - getDueTime(b)),
  };
}

export function listOrdersOnDate(orders: readonly OrderSummary[], date: CalendarDate): OrderSummary[] {
  const { startTime, endTime } = getDayBounds(date);
  return orders.filter(
    ({ order, sortTime }) =>
      sortTime >= startTime && sortTime < endTime && (order.startsAt ?? order.appointmentDate) !== null,
  );
}

function getDueTime({ order }: OrderSummary): number {
  return order.dueBackAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(order.dueBackAt);
}
