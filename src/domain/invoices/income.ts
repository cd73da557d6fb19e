import type { InvoiceLine } from '../../types/api';
import type { CalendarDate } from '../../types/records';
import type { OrderSummary } from '../orders/orderSummary';
import { getLineAmountCents, type InvoiceSummary, isInvoiceIssued } from './invoiceSummary';
import { buildChargeLine } from './newInvoice';

export interface IncomeEntry {
  date: CalendarDate;
  /** Negative for a write-off. */
  amountCents: number;
  companyId: string;
  /** Null for an earned charge that is on no issued invoice. */
  invoiceId: string | null;
  /** Null for a write-off. */
  line: InvoiceLine | null;
}

/** Income is the lines of issued invoices, less their write-offs, plus earned charges on no issued invoice. */
export function listIncomeEntries(
  invoices: readonly InvoiceSummary[],
  orders: readonly OrderSummary[],
): IncomeEntry[] {
  const entries: IncomeEntry[] = [];
  for (const { invoice } of invoices.filter(isInvoiceIssued)) {
    const { id: invoiceId, companyId, issueDate } = invoice;
    for (const line of invoice.lines) {
      entries.push({
        date: line.serviceDate ?? issueDate,
        amountCents: getLineAmountCents(line),
        companyId,
        invoiceId,
        line,
      });
    }
    if (invoice.writeOffCents > 0) {
      entries.push({
        date: issueDate,
        amountCents: -invoice.writeOffCents,
        companyId,
        invoiceId,
        line: null,
      });
    }
  }
  for (const { order, charges } of orders) {
    for (const charge of charges) {
      if (charge.isEarned && !(charge.invoice && isInvoiceIssued(charge.invoice))) {
        const line = buildChargeLine(charge);
        entries.push({
          date: line.serviceDate,
          amountCents: charge.amountCents,
          companyId: order.companyId,
          invoiceId: null,
          line,
        });
      }
    }
  }
  return entries;
}
