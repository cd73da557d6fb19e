import { createSelector } from '@reduxjs/toolkit';

import { compareNewestFirst } from '../../domain/invoices/invoiceFilter';
import type { InvoiceSummary } from '../../domain/invoices/invoiceSummary';
import type { OrderSummary } from '../../domain/orders/orderSummary';
import { type Deposit, listDeposits } from '../../domain/payments/deposit';
import type { RootState } from '../store';
import { selectInvoiceSummaries } from './invoices';
import { selectOrderSummaries } from './orders';

/** Everything that passed between the agent and one company, latest first. */
export interface CompanyLedger {
  orders: OrderSummary[];
  invoices: InvoiceSummary[];
  payments: Deposit[];
}

/** Caches a result for each company, because several company screens can be on the stack. */
export const selectCompanyLedger = createSelector(
  [selectOrderSummaries, selectInvoiceSummaries, (_state: RootState, companyId: string) => companyId],
  (allOrders, allInvoices, companyId): CompanyLedger => {
    const invoices = allInvoices
      .filter(({ invoice }) => invoice.companyId === companyId)
      .sort(compareNewestFirst);
    return {
      orders: allOrders.filter(({ order }) => order.companyId === companyId).reverse(),
      invoices,
      payments: listDeposits(invoices.flatMap(invoice => invoice.payments)),
    };
  },
);
