import { groupBy } from '../../domain/collections';
import { type InvoiceSummary, isInvoiceOpen, isInvoiceOverdue } from '../../domain/invoices/invoiceSummary';
import type { CalendarDate } from '../../types/records';
import type { RootState } from '../store';
import { createAppSelector } from './createAppSelector';

export function selectInvoiceSummary(state: RootState, invoiceId: string): InvoiceSummary | undefined {
  return state.summaries.invoices.get(invoiceId);
}

/** Every invoice, in no particular order. */
export function selectInvoiceSummaries(state: RootState): readonly InvoiceSummary[] {
  return state.summaries.invoices.listValues();
}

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
