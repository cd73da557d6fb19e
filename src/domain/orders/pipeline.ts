import { isInvoiceOpen } from '../invoices/invoiceSummary';
import { sumBy } from '../numbers';
import { type DisplayStatus, isOpenOrder } from './orderStatus';
import type { OrderSummary } from './orderSummary';

export type PipelineStage = 'booked' | 'toInvoice' | 'owed';
export type OrderFilter = 'all' | DisplayStatus | PipelineStage;

/** Returns the signing fee of an order that is still ahead and was not billed in advance. */
export function getBookedCents({ order, charges }: OrderSummary): number {
  return isOpenOrder(order)
    ? sumBy(charges, charge => (charge.isEarned || charge.invoice ? 0 : charge.amountCents))
    : 0;
}

export function matchesOrderFilter(summary: OrderSummary, filter: OrderFilter): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'booked':
      return getBookedCents(summary) > 0;
    case 'toInvoice':
      return summary.toInvoiceCents > 0;
    case 'owed':
      return summary.invoices.some(isInvoiceOpen);
    default:
      return summary.status === filter;
  }
}
