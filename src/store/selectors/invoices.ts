import { groupBy } from '../../domain/collections';
import {
  type InvoiceSummary,
  isInvoiceOpen,
  isInvoiceOverdue,
  summarizeInvoice,
} from '../../domain/invoices/invoiceSummary';
import type { Invoice } from '../../types/api';
import type { CalendarDate } from '../../types/records';
import type { RootState } from '../store';
import { getChildRows, type Tables } from '../tables';
import { createAppSelector } from './createAppSelector';

const summaryCache = new WeakMap<Invoice, InvoiceSummary>();

/** Returns the same summary until the invoice or one of its payments changes. */
export function getInvoiceSummary(invoice: Invoice, paymentTable: Tables['payments']): InvoiceSummary {
  const payments = getChildRows(paymentTable, invoice.id);
  let summary = summaryCache.get(invoice);
  if (summary?.payments !== payments) {
    summary = summarizeInvoice(invoice, payments);
    summaryCache.set(invoice, summary);
  }
  return summary;
}

export function selectInvoiceSummary({ tables }: RootState, invoiceId: string): InvoiceSummary | undefined {
  const invoice = tables.invoices.byId.get(invoiceId);
  return invoice && getInvoiceSummary(invoice, tables.payments);
}

/** Every invoice, in no particular order. */
export const selectInvoiceSummaries = createAppSelector(
  [state => state.tables.invoices, state => state.tables.payments],
  (invoices, payments) =>
    Array.from(invoices.byId.values()).map(invoice => getInvoiceSummary(invoice, payments)),
);

/** Drafts and open invoices, earliest due date first. */
export const selectUnpaidInvoices = createAppSelector([selectInvoiceSummaries], invoices =>
  invoices
    .filter(({ status }) => status !== 'paid' && status !== 'void')
    .sort(
      (a, b) =>
        Date.parse(a.dueDate) - Date.parse(b.dueDate) ||
        Date.parse(a.invoice.createdAt) - Date.parse(b.invoice.createdAt),
    ),
);

export const selectUnpaidInvoicesByCompany = createAppSelector([selectUnpaidInvoices], invoices =>
  groupBy(invoices, ({ invoice }) => invoice.companyId),
);

export const selectOpenInvoices = createAppSelector([selectUnpaidInvoices], invoices =>
  invoices.filter(isInvoiceOpen),
);

export const selectDraftInvoices = createAppSelector([selectUnpaidInvoices], invoices =>
  invoices.filter(({ status }) => status === 'draft'),
);

export const selectOverdueInvoices = createAppSelector(
  [selectOpenInvoices, (_state, today: CalendarDate) => today],
  (invoices, today) => invoices.filter(invoice => isInvoiceOverdue(invoice, today)),
);
