import { type InvoiceSummary, isInvoiceOpen } from '../invoices/invoiceSummary';
import { getEndTime, isOpenOrder } from './orderStatus';
import type { OrderSummary } from './orderSummary';

export type NextAction =
  | { kind: 'setTime' | 'startAppointment' | 'checkIn' }
  | { kind: 'createInvoice'; amountCents: number }
  | { kind: 'sendInvoice' | 'recordPayment'; invoice: InvoiceSummary };

/** Returns the one step that moves an order towards being paid, or null when nothing is left to do. */
export function getNextAction(
  { order, invoices, toInvoiceCents }: OrderSummary,
  now: number,
): NextAction | null {
  if (isOpenOrder(order)) {
    const endTime = order.status === 'scheduled' ? getEndTime(order) : null;
    if (endTime === null) {
      return { kind: 'setTime' };
    }
    return { kind: now < endTime ? 'startAppointment' : 'checkIn' };
  }
  if (toInvoiceCents > 0) {
    return { kind: 'createInvoice', amountCents: toInvoiceCents };
  }
  const draft = invoices.find(invoice => invoice.status === 'draft');
  if (draft) {
    return { kind: 'sendInvoice', invoice: draft };
  }
  const openInvoice = invoices.find(isInvoiceOpen);
  return openInvoice ? { kind: 'recordPayment', invoice: openInvoice } : null;
}
