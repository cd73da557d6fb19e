import { type InvoiceSummary, summarizeInvoice } from '../domain/invoices/invoiceSummary';
import { type OrderSummary, summarizeOrder } from '../domain/orders/orderSummary';
import type { RecordType } from '../types/api';
import type { Rows } from '../types/records';
import { PersistentMap } from './PersistentMap';
import { getChildRows, type Tables, type TableUpdate } from './tables';

/**
 * The derived values of each invoice and order, by id. They are state rather than selector results,
 * so that a save recomputes only the few that it affects.
 */
export interface Summaries {
  invoices: PersistentMap<InvoiceSummary>;
  orders: PersistentMap<OrderSummary>;
}

export const EMPTY_SUMMARIES: Summaries = {
  invoices: PersistentMap.createEmpty(),
  orders: PersistentMap.createEmpty(),
};

/** Returns the summaries of tables, given those of oldTables and the updates that led from one to the other. */
export function updateSummaries(
  summaries: Summaries,
  oldTables: Tables,
  tables: Tables,
  updates: readonly TableUpdate[],
): Summaries {
  /** Visits each changed row as it was and as it is, because a change can move a row to another parent. */
  function visitChangedRows<Type extends RecordType>(type: Type, visit: (row: Rows[Type]) => void): void {
    for (const { rowsById } of updates.filter(update => update.type === type)) {
      for (const table of [oldTables[type], tables[type]]) {
        rowsById.forEach((_row, id) => {
          const row = table.byId.get(id);
          if (row) {
            visit(row);
          }
        });
      }
    }
  }

  const invoiceIds = new Set<string>();
  const orderIds = new Set<string>();
  function markInvoiceStale(invoice: Rows['invoices'] | undefined): void {
    if (invoice) {
      invoiceIds.add(invoice.id);
      invoice.lines.forEach(line => line.orderId !== null && orderIds.add(line.orderId));
    }
  }
  visitChangedRows('orders', order => orderIds.add(order.id));
  visitChangedRows('orderFees', fee => orderIds.add(fee.orderId));
  visitChangedRows('companies', ({ id }) =>
    getChildRows(tables.orders, id).forEach(order => orderIds.add(order.id)),
  );
  visitChangedRows('invoices', markInvoiceStale);
  visitChangedRows('payments', payment => markInvoiceStale(oldTables.invoices.byId.get(payment.invoiceId)));

  const invoices = summaries.invoices.replaceEntries(invoiceIds, id => {
    const invoice = tables.invoices.byId.get(id);
    return invoice && summarizeInvoice(invoice, getChildRows(tables.payments, id));
  });
  const orders = summaries.orders.replaceEntries(orderIds, id => {
    const order = tables.orders.byId.get(id);
    const orderInvoices = getChildRows(tables.invoices, id)
      .map(invoice => invoices.get(invoice.id))
      .filter(summary => summary !== undefined);
    return (
      order &&
      summarizeOrder(
        order,
        tables.companies.byId.get(order.companyId),
        getChildRows(tables.orderFees, id),
        orderInvoices,
      )
    );
  });
  return { invoices, orders };
}
