import type { Company, Invoice, InvoiceLine, Payment } from '../../types/api';
import type { CalendarDate } from '../../types/records';
import { addCalendarDays, countDaysBetween, formatShortDate } from '../dates';
import { sumBy } from '../numbers';
import { getSigningName } from '../orders/signerNames';
import { formatCount, joinDetails } from '../text';

export type InvoiceStatus = 'draft' | 'sent' | 'partial' | 'paid' | 'void';

export const INVOICE_STATUS_LABELS: Record<InvoiceStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  partial: 'Partial',
  paid: 'Paid',
  void: 'Void',
};

/** An invoice with its derived values. The server's `invoice_summaries` view computes the same ones. */
export interface InvoiceSummary {
  invoice: Invoice;
  payments: readonly Payment[];
  /** The sum of the lines, less the write-off. */
  totalCents: number;
  paidCents: number;
  balanceCents: number;
  dueDate: CalendarDate;
  lastPaidOn: CalendarDate | null;
  status: InvoiceStatus;
}

/** Multiplies in integers, because 1.15 * 1010 is just below 1161.5 in binary floating point. */
export function getLineAmountCents(line: Pick<InvoiceLine, 'quantity' | 'unitPriceCents'>): number {
  return Math.round((Math.round(line.quantity * 100) * line.unitPriceCents) / 100);
}

export function summarizeInvoice(invoice: Invoice, payments: readonly Payment[]): InvoiceSummary {
  const totalCents = sumBy(invoice.lines, getLineAmountCents) - invoice.writeOffCents;
  const paidCents = sumBy(payments, payment => payment.amountCents);
  return {
    invoice,
    payments,
    totalCents,
    paidCents,
    balanceCents: Math.max(0, totalCents - paidCents),
    dueDate: addCalendarDays(invoice.issueDate, invoice.termsDays),
    lastPaidOn:
      payments
        .map(payment => payment.receivedOn)
        .sort()
        .at(-1) ?? null,
    status: getInvoiceStatus(invoice, totalCents, paidCents),
  };
}

/** Returns true when the invoice counts as billed: it is neither a draft nor void. */
export function isInvoiceIssued({ status }: InvoiceSummary): boolean {
  return status !== 'draft' && status !== 'void';
}

/** Returns true when the invoice is issued and has a balance. */
export function isInvoiceOpen({ status }: InvoiceSummary): boolean {
  return status === 'sent' || status === 'partial';
}

export function isInvoiceOverdue(summary: InvoiceSummary, today: CalendarDate): boolean {
  return isInvoiceOpen(summary) && today > summary.dueDate;
}

export function sumBalances(invoices: readonly InvoiceSummary[]): number {
  return sumBy(invoices, invoice => invoice.balanceCents);
}

export function formatInvoiceNumber(invoice: Invoice): string {
  return invoice.number ?? 'Number pending';
}

/** Formats as "INV-0041 · Harmon", or "INV-0050 · 2 orders". */
export function describeInvoice(invoice: Invoice): string {
  const orderLines = invoice.lines.filter(line => line.orderId !== null);
  const orderCount = new Set(orderLines.map(line => line.orderId)).size;
  const subject =
    orderCount > 1
      ? formatCount(orderCount, 'order')
      : orderLines[0] && getSigningName(orderLines[0].signerNames);
  return joinDetails(formatInvoiceNumber(invoice), subject);
}

/** Formats as "19 days late", "Due today" or "Due Jan 27". */
export function describeDueDate({ dueDate }: InvoiceSummary, today: CalendarDate): string {
  const lateDayCount = countDaysBetween(dueDate, today);
  if (lateDayCount > 0) {
    return `${formatCount(lateDayCount, 'day')} late`;
  }
  return `Due ${lateDayCount === 0 ? 'today' : formatShortDate(dueDate, today)}`;
}

export function getRecipient(
  invoice: Invoice,
  company: Company | undefined,
): { name: string; email: string } {
  return {
    name: invoice.recipientName || (company?.name ?? ''),
    email: invoice.recipientEmail || (company?.billingEmail ?? ''),
  };
}

function getInvoiceStatus(invoice: Invoice, totalCents: number, paidCents: number): InvoiceStatus {
  if (invoice.voidedAt !== null) {
    return 'void';
  }
  if (invoice.sentAt === null && paidCents === 0) {
    return 'draft';
  }
  if (paidCents >= totalCents) {
    return 'paid';
  }
  return paidCents > 0 ? 'partial' : 'sent';
}
