import type { CalendarDate } from '../../types/records';
import { type InvoiceStatus, type InvoiceSummary, isInvoiceOverdue } from './invoiceSummary';

export type InvoiceFilter = InvoiceStatus | 'overdue';

export function matchesInvoiceFilter(
  summary: InvoiceSummary,
  filter: InvoiceFilter,
  today: CalendarDate,
): boolean {
  return filter === 'overdue' ? isInvoiceOverdue(summary, today) : summary.status === filter;
}

export function compareNewestFirst({ invoice: a }: InvoiceSummary, { invoice: b }: InvoiceSummary): number {
  if (a.issueDate === b.issueDate) {
    return a.id < b.id ? 1 : -1;
  }
  return a.issueDate < b.issueDate ? 1 : -1;
}
