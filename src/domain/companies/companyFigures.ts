import { addMonths, format, startOfMonth } from 'date-fns';

import type { CalendarDate } from '../../types/records';
import { countDaysBetween } from '../dates';
import {
  type InvoiceSummary,
  isInvoiceIssued,
  isInvoiceOverdue,
  sumBalances,
} from '../invoices/invoiceSummary';
import { sumBy } from '../numbers';
import type { OrderSummary } from '../orders/orderSummary';

const CHART_MONTH_COUNT = 6;

export interface CompanyFigures {
  billedCents: number;
  paidCents: number;
  outstandingCents: number;
  overdueCents: number;
  paidInvoiceCount: number;
  /** The mean days from issue to the final payment, over fully paid invoices. Null without any. */
  averageDaysToPay: number | null;
}

export function computeCompanyFigures(
  invoices: readonly InvoiceSummary[],
  today: CalendarDate,
): CompanyFigures {
  const issuedInvoices = invoices.filter(isInvoiceIssued);
  const dayCounts = issuedInvoices.map(getDaysToPay).filter(dayCount => dayCount !== null);
  return {
    billedCents: sumBy(issuedInvoices, invoice => invoice.totalCents),
    paidCents: sumBy(issuedInvoices, invoice => invoice.paidCents),
    outstandingCents: sumBalances(issuedInvoices),
    overdueCents: sumBalances(issuedInvoices.filter(invoice => isInvoiceOverdue(invoice, today))),
    paidInvoiceCount: dayCounts.length,
    averageDaysToPay:
      dayCounts.length === 0 ? null : sumBy(dayCounts, dayCount => dayCount) / dayCounts.length,
  };
}

/** Returns null unless the invoice is fully paid by at least one payment. A payment in advance counts as 0 days. */
export function getDaysToPay({ invoice, status, lastPaidOn }: InvoiceSummary): number | null {
  return status === 'paid' && lastPaidOn !== null
    ? Math.max(0, countDaysBetween(invoice.issueDate, lastPaidOn))
    : null;
}

/** Counts orders by appointment month, for the months that end with that of now. */
export function countOrdersByMonth(
  orders: readonly OrderSummary[],
  now: number,
): { label: string; value: number }[] {
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const month = addMonths(startOfMonth(now), index + 1 - CHART_MONTH_COUNT);
    const startTime = month.getTime();
    const endTime = addMonths(month, 1).getTime();
    const value = orders.filter(({ sortTime }) => sortTime >= startTime && sortTime < endTime).length;
    return { label: format(month, 'MMM'), value };
  });
}
