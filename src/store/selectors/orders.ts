import { groupBy } from '../../domain/collections';
import { type InvoiceSummary, sumBalances } from '../../domain/invoices/invoiceSummary';
import { sumBy } from '../../domain/numbers';
import { isOpenOrder } from '../../domain/orders/orderStatus';
import { type OrderSummary, summarizeOrder } from '../../domain/orders/orderSummary';
import { normalizeFileNumber } from '../../domain/orders/orderWarnings';
import { getBookedCents, type PipelineStage } from '../../domain/orders/pipeline';
import { buildAgenda } from '../../domain/today/agenda';
import type { Order } from '../../types/api';
import type { RootState } from '../store';
import { getChildRows, type Tables } from '../tables';
import { cacheByObject } from './cacheByObject';
import { createAppSelector } from './createAppSelector';
import { getInvoiceSummary, selectOpenInvoices } from './invoices';

type OrderTables = Pick<Tables, 'orders' | 'companies' | 'orderFees' | 'invoices' | 'payments'>;

const summaryCache = new WeakMap<Order, OrderSummary>();

/** Returns the same summary until the order, its company, its fees or its invoices change. */
function getOrderSummary(order: Order, tables: OrderTables): OrderSummary {
  const company = tables.companies.byId.get(order.companyId);
  const fees = getChildRows(tables.orderFees, order.id);
  const invoices = getChildRows(tables.invoices, order.id);
  const isCurrent = (cached: InvoiceSummary, index: number): boolean =>
    cached.invoice === invoices[index] &&
    cached.payments === getChildRows(tables.payments, cached.invoice.id);

  let summary = summaryCache.get(order);
  if (
    !summary ||
    summary.company !== company ||
    summary.fees !== fees ||
    summary.invoices.length !== invoices.length ||
    !summary.invoices.every(isCurrent)
  ) {
    const invoiceSummaries = invoices.map(invoice => getInvoiceSummary(invoice, tables.payments));
    summary = summarizeOrder(order, company, fees, invoiceSummaries);
    summaryCache.set(order, summary);
  }
  return summary;
}

export function selectOrderSummary({ tables }: RootState, orderId: string): OrderSummary | undefined {
  const order = tables.orders.byId.get(orderId);
  return order && getOrderSummary(order, tables);
}

/** Every order, earliest first. */
export const selectOrderSummaries = createAppSelector(
  [
    state => state.tables.orders,
    state => state.tables.companies,
    state => state.tables.orderFees,
    state => state.tables.invoices,
    state => state.tables.payments,
  ],
  (orders, companies, orderFees, invoices, payments) => {
    const tables = { orders, companies, orderFees, invoices, payments };
    return Array.from(orders.byId.values())
      .map(order => getOrderSummary(order, tables))
      .sort((a, b) => a.sortTime - b.sortTime);
  },
);

export const selectOpenOrders = createAppSelector([selectOrderSummaries], orders =>
  orders.filter(summary => isOpenOrder(summary.order)),
);

export const selectOrdersToInvoice = createAppSelector([selectOrderSummaries], orders =>
  orders.filter(summary => summary.toInvoiceCents > 0),
);

/** The cents in each stage. */
export const selectPipeline = createAppSelector(
  [selectOpenOrders, selectOrdersToInvoice, selectOpenInvoices],
  (openOrders, ordersToInvoice, openInvoices): Record<PipelineStage, number> => ({
    booked: sumBy(openOrders, getBookedCents),
    toInvoice: sumBy(ordersToInvoice, summary => summary.toInvoiceCents),
    owed: sumBalances(openInvoices),
  }),
);

export const selectAgenda = createAppSelector(
  [selectOrderSummaries, (_state, now: number) => now],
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
