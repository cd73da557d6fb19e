import type { OrderEvent, OrderSource } from '../../types/api';
import type { CalendarDate, Instant } from '../../types/records';
import { formatShortDate, formatTime } from '../dates';
import { formatInvoiceNumber, type InvoiceSummary } from '../invoices/invoiceSummary';
import { formatMoney } from '../money';
import { describePaymentMethod } from '../payments/deposit';
import { formatCount, joinDetails } from '../text';
import { ORDER_STATUS_LABELS } from './orderStatus';
import type { OrderSummary } from './orderSummary';

export interface HistoryItem {
  id: string;
  time: number;
  title: string;
  detail: string;
}

const CREATION_TITLES: Record<OrderSource, string> = {
  manual: 'Accepted',
  text: 'Accepted from pasted text',
  email: 'Accepted from an email',
  pdf: 'Accepted from a PDF',
  image: 'Accepted from a picture',
};

/** Returns the stored events of an order together with its invoices and payments, newest first. */
export function buildOrderHistory(
  summary: OrderSummary,
  events: readonly OrderEvent[],
  today: CalendarDate,
): HistoryItem[] {
  const eventItems = events.map(event => ({
    id: event.id,
    time: Date.parse(event.occurredAt),
    title: describeEvent(event, summary.order.source, today),
    detail: joinDetails(
      formatTimestamp(event.occurredAt, today),
      event.actCount !== null && formatCount(event.actCount, 'act'),
      event.detail,
    ),
  }));
  const invoiceItems = summary.invoices.flatMap(invoice => listInvoiceItems(invoice, today));
  return [...eventItems, ...invoiceItems].sort((a, b) => a.time - b.time).reverse();
}

function describeEvent(event: OrderEvent, source: OrderSource, today: CalendarDate): string {
  switch (event.kind) {
    case 'created':
      return CREATION_TITLES[source];
    case 'moved':
      return event.previousStartsAt
        ? `Moved from ${formatTimestamp(event.previousStartsAt, today)}`
        : 'Appointment updated';
    case 'status_changed':
      return `Marked ${ORDER_STATUS_LABELS[event.status].toLowerCase()}`;
    case 'checked_in':
      return `${ORDER_STATUS_LABELS[event.status]} at check-in`;
    case 'documents_returned':
      return 'Documents returned';
  }
}

function listInvoiceItems({ invoice, payments }: InvoiceSummary, today: CalendarDate): HistoryItem[] {
  const invoicedAt = invoice.sentAt ?? invoice.createdAt;
  const invoiceItem = {
    id: invoice.id,
    time: Date.parse(invoicedAt),
    title: invoice.sentAt ? 'Invoiced' : 'Invoice drafted',
    detail: joinDetails(formatTimestamp(invoicedAt, today), formatInvoiceNumber(invoice)),
  };
  const paymentItems = payments.map(payment => ({
    id: payment.id,
    time: Math.max(Date.parse(payment.createdAt), invoiceItem.time),
    title: `${formatMoney(payment.amountCents)} received`,
    detail: joinDetails(formatShortDate(payment.receivedOn, today), describePaymentMethod(payment)),
  }));
  return [invoiceItem, ...paymentItems];
}

function formatTimestamp(instant: Instant, today: CalendarDate): string {
  return `${formatShortDate(instant, today)}, ${formatTime(instant)}`;
}
