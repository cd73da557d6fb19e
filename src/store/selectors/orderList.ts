import { type DisplayStatus, isOpenOrder } from '../../domain/orders/orderStatus';
import type { OrderSummary } from '../../domain/orders/orderSummary';
import { matchesOrderFilter, type OrderFilter } from '../../domain/orders/pipeline';
import { filterByQuery, toSearchText } from '../../domain/text';
import type { Order } from '../../types/api';
import { cacheByObject } from './cacheByObject';
import { getCompanySearchText } from './companies';
import { createAppSelector, createStableSelector } from './createAppSelector';
import { selectOrderSummaries } from './orders';

export const getOrderSearchText = cacheByObject(
  ({ order, company }: OrderSummary) =>
    `${toSearchText(`${order.signerNames.join(' ')} ${order.fileNumber}`)} ${getCompanySearchText(company)}`,
);

export const selectStatusCounts = createStableSelector([selectOrderSummaries], orders => {
  const counts: Partial<Record<DisplayStatus, number>> = {};
  orders.forEach(({ status }) => (counts[status] = (counts[status] ?? 0) + 1));
  return counts;
});

const selectFilteredOrders = createAppSelector(
  [selectOrderSummaries, (_state, filter: OrderFilter) => filter],
  (orders, filter) => orders.filter(summary => matchesOrderFilter(summary, filter)),
);

/** Open orders come soonest first, with those that have no date last. Finished orders come latest first. */
export const selectOrderList = createAppSelector(
  [selectFilteredOrders, (_state, _filter: OrderFilter, query: string) => query],
  (orders, query) => {
    const matches = filterByQuery(orders, query, getOrderSearchText);
    return {
      open: matches
        .filter(({ order }) => isOpenOrder(order))
        .sort((a, b) => Number(isUndated(a.order)) - Number(isUndated(b.order))),
      finished: matches.filter(({ order }) => !isOpenOrder(order)).reverse(),
    };
  },
);

function isUndated(order: Order): boolean {
  return order.startsAt === null && order.appointmentDate === null;
}
