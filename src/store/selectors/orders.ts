import { groupBy } from '../../domain/collections';
import { toCalendarDate } from '../../domain/dates';
import { sumBalances } from '../../domain/invoices/invoiceSummary';
import { sumBy } from '../../domain/numbers';
import { isOpenOrder } from '../../domain/orders/orderStatus';
import type { OrderSummary } from '../../domain/orders/orderSummary';
import { normalizeFileNumber } from '../../domain/orders/orderWarnings';
import { getBookedCents, type PipelineStage } from '../../domain/orders/pipeline';
import { buildAgenda, listOrdersOnDate } from '../../domain/today/agenda';
import type { Order } from '../../types/api';
import type { RootState } from '../store';
import { cacheByObject } from './cacheByObject';
import { createAppSelector, createStableSelector } from './createAppSelector';
import { selectOpenInvoices } from './invoices';

export function selectOrderSummary(state: RootState, orderId: string): OrderSummary | undefined {
  return state.summaries.orders.get(orderId);
}

function compareSortTimes(a: OrderSummary, b: OrderSummary): number {
  return a.sortTime - b.sortTime;
}

function selectUnsortedOrders(state: RootState): readonly OrderSummary[] {
  return state.summaries.orders.listValues();
}

/** Every order, earliest first. */
export const selectOrderSummaries = createAppSelector([selectUnsortedOrders], orders =>
  [...orders].sort(compareSortTimes),
);

/** The few orders with work left on them, earliest first. Today reads these, so a save does not sort every order. */
const selectActiveOrders = createStableSelector([selectUnsortedOrders], orders =>
  orders.filter(summary => summary.isActive).sort(compareSortTimes),
);

const selectOrdersOfDay = createStableSelector(
  [selectUnsortedOrders, (_state, now: number) => toCalendarDate(now)],
  (orders, date) => listOrdersOnDate(orders, date).sort(compareSortTimes),
);

export const selectOpenOrders = createAppSelector([selectActiveOrders], orders =>
  orders.filter(summary => isOpenOrder(summary.order)),
);

export const selectOrdersToInvoice = createStableSelector([selectActiveOrders], orders =>
  orders.filter(summary => summary.toInvoiceCents > 0),
);

/** The cents in each stage. */
export const selectPipeline = createStableSelector(
  [selectOpenOrders, selectOrdersToInvoice, selectOpenInvoices],
  (openOrders, ordersToInvoice, openInvoices): Record<PipelineStage, number> => ({
    booked: sumBy(openOrders, getBookedCents),
    toInvoice: sumBy(ordersToInvoice, summary => summary.toInvoiceCents),
    owed: sumBalances(openInvoices),
  }),
);

export const selectAgenda = createAppSelector(
  [selectActiveOrders, selectOrdersOfDay, (_state, now: number) => now],
  buildAgenda,
);

const getNormalizedFileNumber = cacheByObject((order: Order) => normalizeFileNumber(order.fileNumber));

const selectOrdersByFileNumber = createAppSelector([state => state.tables.orders], orders =>
  groupBy(orders.byId.values(), getNormalizedFileNumber),
);

/** Returns an order other than excludedOrderId that has this file number in any spelling. */
export function selectOrderWithFileNumber(
  state: RootState,
  fileNumber: string,
  excludedOrderId?: string,
): Order | undefined {
  const key = normalizeFileNumber(fileNumber);
  return key === ''
    ? undefined
    : selectOrdersByFileNumber(state)
        .get(key)
        ?.find(order => order.id !== excludedOrderId);
}
