import type { Company, Order, OrderFee } from '../../types/api';
import type { CalendarDate } from '../../types/records';
import { getDayBounds } from '../dates';
import { type InvoiceSummary, isInvoiceOverdue } from '../invoices/invoiceSummary';
import { sumBy } from '../numbers';
import { type DisplayStatus, hasDocumentsToReturn, isOpenOrder } from './orderStatus';

/** Something to bill on an order: its signing fee, whose id is the order id, or a trip or print fee. */
export interface Charge {
  id: string;
  order: Order;
  /** Null for the signing fee. */
  fee: OrderFee | null;
  amountCents: number;
  isEarned: boolean;
  invoice: InvoiceSummary | undefined;
}

export interface OrderSummary {
  order: Order;
  /** Undefined while a pull has delivered the order but not its company. */
  company: Company | undefined;
  fees: readonly OrderFee[];
  /** The invoices with a line for this order, without void ones. */
  invoices: readonly InvoiceSummary[];
  charges: Charge[];
  status: DisplayStatus;
  toInvoiceCents: number;
  /** True while the signing is ahead, has something to invoice, or has documents to return. */
  isActive: boolean;
  /** The start time, else the end of the agreed day, else the creation time. */
  sortTime: number;
}

export type BillingState = 'nothingDue' | 'notInvoiced' | 'draft' | 'invoiced' | 'overdue' | 'paid';

export function summarizeOrder(
  order: Order,
  company: Company | undefined,
  fees: readonly OrderFee[],
  invoices: readonly InvoiceSummary[],
): OrderSummary {
  const charges = [null, ...fees]
    .map(fee => buildCharge(order, fee, invoices))
    .filter(charge => charge.amountCents > 0);
  const toInvoiceCents = sumBy(charges, charge => (isChargeToInvoice(charge) ? charge.amountCents : 0));
  const isSettled =
    toInvoiceCents === 0 && invoices.length > 0 && invoices.every(({ status }) => status === 'paid');
  const status = order.status === 'completed' && isSettled ? 'paid' : order.status;
  const isActive = isOpenOrder(order) || toInvoiceCents > 0 || hasDocumentsToReturn(order);
  return {
    order,
    company,
    fees,
    invoices,
    charges,
    status,
    toInvoiceCents,
    isActive,
    sortTime: getSortTime(order),
  };
}

export function isChargeToInvoice(charge: Charge): boolean {
  return charge.isEarned && charge.invoice === undefined;
}

/** Returns the earned charges that are on no invoice. Without any, an open order can be billed in advance. */
export function listBillableCharges({ order, charges, toInvoiceCents }: OrderSummary): Charge[] {
  const isBilledInAdvance = toInvoiceCents === 0 && isOpenOrder(order);
  return charges.filter(charge => (isBilledInAdvance ? !charge.invoice : isChargeToInvoice(charge)));
}

/** Returns what is owed on an order, which is independent of what happened at the appointment. */
export function getBillingState(
  { invoices, toInvoiceCents }: OrderSummary,
  today: CalendarDate,
): BillingState {
  if (toInvoiceCents > 0) {
    return 'notInvoiced';
  }
  if (invoices.length === 0) {
    return 'nothingDue';
  }
  if (invoices.some(invoice => invoice.status === 'draft')) {
    return 'draft';
  }
  if (invoices.some(invoice => isInvoiceOverdue(invoice, today))) {
    return 'overdue';
  }
  return invoices.every(invoice => invoice.status === 'paid') ? 'paid' : 'invoiced';
}

/** Returns what the order is worth. A no-show or a cancellation is worth only what was earned or billed. */
export function getOrderValueCents({ order, charges }: OrderSummary): number {
  const isCalledOff = order.status === 'no_show' || order.status === 'cancelled';
  return sumBy(charges, charge =>
    !isCalledOff || charge.isEarned || charge.invoice ? charge.amountCents : 0,
  );
}

function buildCharge(order: Order, fee: OrderFee | null, invoices: readonly InvoiceSummary[]): Charge {
  const id = fee ? fee.id : order.id;
  return {
    id,
    order,
    fee,
    amountCents: fee ? fee.amountCents : order.feeCents,
    isEarned: fee !== null || order.status === 'completed',
    invoice: invoices.find(({ invoice }) => invoice.lines.some(line => line.chargeId === id)),
  };
}

function getSortTime(order: Order): number {
  if (order.startsAt === null && order.appointmentDate !== null) {
    return getDayBounds(order.appointmentDate).endTime - 1;
  }
  return Date.parse(order.startsAt ?? order.createdAt);
}
