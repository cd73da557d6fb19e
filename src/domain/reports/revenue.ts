import type { CalendarDate } from '../../types/records';
import { compareByDate } from '../calendar/months';
import { groupBy } from '../collections';
import { sumAmountCents } from '../expenses/amounts';
import { type IncomeEntry, listIncomeEntries } from '../invoices/income';
import { formatInvoiceNumber } from '../invoices/invoiceSummary';
import { describePaymentMethod, listDeposits } from '../payments/deposit';
import { type DateRange, isInRange } from './dateRange';
import type { ReportRecords } from './reportRecords';

interface IncomeRow {
  id: string;
  /** The invoice, or the order of a charge that is on no issued invoice. */
  recordId: string | undefined;
  date: CalendarDate;
  companyName: string;
  description: string;
  signerNames: string[];
  /** The invoice number, or "Not invoiced". */
  invoiceLabel: string;
  amountCents: number;
}

export interface IncomeReport {
  totalCents: number;
  /** The number of rows that are an order's signing fee. */
  signingCount: number;
  rows: IncomeRow[];
}

/** One check or transfer. id is its deposit id. */
interface PaymentRow {
  id: string;
  date: CalendarDate;
  companyId: string;
  companyName: string;
  method: string;
  invoiceNumbers: string[];
  amountCents: number;
}

export interface PaymentReport {
  totalCents: number;
  /** Largest first. */
  byCompany: { companyId: string; companyName: string; count: number; amountCents: number }[];
  rows: PaymentRow[];
}

export function computeIncome(records: ReportRecords, range: DateRange): IncomeReport {
  const entries = listIncomeEntries(
    Array.from(records.invoices.values()),
    Array.from(records.orders.values()),
  )
    .filter(entry => isInRange(entry.date, range))
    .sort(compareByDate);
  return {
    totalCents: sumAmountCents(entries),
    signingCount: entries.filter(isSigningFee).length,
    rows: entries.map(({ date, amountCents, companyId, invoiceId, line }, index) => {
      const invoice = records.invoices.get(invoiceId ?? '')?.invoice;
      return {
        id: String(index),
        recordId: invoiceId ?? line?.orderId ?? undefined,
        date,
        companyName: getCompanyName(records, companyId),
        description: line?.description ?? 'Write-off',
        signerNames: line?.signerNames ?? [],
        invoiceLabel: invoice ? formatInvoiceNumber(invoice) : 'Not invoiced',
        amountCents,
      };
    }),
  };
}

/** A payment counts on the date it was received. */
export function computePayments(records: ReportRecords, range: DateRange): PaymentReport {
  const payments = Array.from(records.payments.values()).filter(payment =>
    isInRange(payment.receivedOn, range),
  );
  const rows = listDeposits(payments)
    .reverse()
    .map((deposit): PaymentRow => {
      const invoices = deposit.payments.flatMap(
        payment => records.invoices.get(payment.invoiceId)?.invoice ?? [],
      );
      const companyId = invoices[0]?.companyId ?? '';
      return {
        id: deposit.id,
        date: deposit.receivedOn,
        companyId,
        companyName: getCompanyName(records, companyId),
        method: describePaymentMethod(deposit),
        invoiceNumbers: invoices.map(formatInvoiceNumber),
        amountCents: deposit.amountCents,
      };
    });
  const byCompany = Array.from(
    groupBy(rows, row => row.companyId),
    ([companyId, companyRows]) => ({
      companyId,
      companyName: getCompanyName(records, companyId),
      count: companyRows.length,
      amountCents: sumAmountCents(companyRows),
    }),
  ).sort((a, b) => b.amountCents - a.amountCents);
  return { totalCents: sumAmountCents(rows), byCompany, rows };
}

function isSigningFee({ line }: IncomeEntry): boolean {
  return line !== null && line.orderId !== null && line.chargeId === line.orderId;
}

function getCompanyName({ companies }: ReportRecords, companyId: string): string {
  return companies.get(companyId)?.name ?? 'Unknown company';
}
