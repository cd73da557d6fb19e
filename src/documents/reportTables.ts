// The tables of a report, which its PDF and its CSV share.
import { EXPENSE_CATEGORY_LABELS, SCHEDULE_C_LINES } from '../domain/expenses/categories';
import type { CompleteReport } from '../domain/reports/report';
import { formatCount } from '../domain/text';
import type { CalendarDate } from '../types/records';

export interface CellFormatter {
  formatDate(date: CalendarDate): string;
  formatMoney(cents: number): string;
  formatNumber(value: number): string;
  formatRate(centsPerMile: number): string;
  formatAddress(address: string): string;
}

/** A row has a cell for each text column, and then one for each number column. */
export interface ReportTable {
  title: string;
  textColumns: string[];
  numberColumns: string[];
  rows: string[][];
  /** A cell for each number column. */
  totals?: string[];
}

export type TableBuilder = (report: CompleteReport, formatter: CellFormatter) => ReportTable;

export const buildSummaryTable: TableBuilder = (
  { payments, income, notarialFees, mileage, expenses },
  { formatMoney },
) => ({
  title: 'Summary',
  textColumns: ['Figure', 'Basis'],
  numberColumns: ['Amount'],
  rows: [
    ['Payments received', 'By date received', formatMoney(payments.totalCents)],
    [
      'Income',
      `${formatCount(income.signingCount, 'signing')} and other charges, by date earned, paid or not, less write-offs`,
      formatMoney(income.totalCents),
    ],
    [
      'Notarial fees',
      `A subtotal for Schedule SE: ${formatCount(notarialFees.actCount, 'act')} in the journal, capped at each order’s fee`,
      formatMoney(notarialFees.totalCents),
    ],
    [
      'Mileage deduction',
      `${formatCount(mileage.miles, 'mile')}, at the rate in force on each trip’s date`,
      formatMoney(mileage.deductionCents),
    ],
    ['Expenses', formatCount(expenses.rows.length, 'expense'), formatMoney(expenses.totalCents)],
  ],
});

export const buildDeductionTable: TableBuilder = (
  { mileage, expenses },
  { formatMoney, formatNumber, formatRate },
) => ({
  title: 'Mileage and expenses',
  textColumns: ['Category', 'Schedule C (suggested)'],
  numberColumns: ['Miles', 'Rate', 'Amount'],
  rows: [
    ...mileage.byRate.map(({ miles, centsPerMile, deductionCents }) => [
      'Mileage',
      SCHEDULE_C_LINES.mileage,
      formatNumber(miles),
      formatRate(centsPerMile),
      formatMoney(deductionCents),
    ]),
    ...expenses.byCategory.map(({ category, amountCents }) => [
      EXPENSE_CATEGORY_LABELS[category],
      SCHEDULE_C_LINES[category],
      '',
      '',
      formatMoney(amountCents),
    ]),
  ],
  totals: [formatNumber(mileage.miles), '', formatMoney(mileage.deductionCents + expenses.totalCents)],
});

export const buildCompanyTable: TableBuilder = ({ payments }, { formatMoney, formatNumber }) => ({
  title: 'Payments by company',
  textColumns: ['Company'],
  numberColumns: ['Payments', 'Amount'],
  rows: payments.byCompany.map(row => [
    row.companyName,
    formatNumber(row.count),
    formatMoney(row.amountCents),
  ]),
  totals: [formatNumber(payments.rows.length), formatMoney(payments.totalCents)],
});

export const buildPaymentTable: TableBuilder = ({ payments }, { formatDate, formatMoney }) => ({
  title: 'Payments received',
  textColumns: ['Date', 'Company', 'Method', 'Invoices'],
  numberColumns: ['Amount'],
  rows: payments.rows.map(row => [
    formatDate(row.date),
    row.companyName,
    row.method,
    row.invoiceNumbers.join(', '),
    formatMoney(row.amountCents),
  ]),
  totals: [formatMoney(payments.totalCents)],
});

export const buildIncomeTable: TableBuilder = ({ income }, { formatDate, formatMoney }) => ({
  title: 'Income',
  textColumns: ['Date', 'Company', 'Service', 'Signers', 'Invoice'],
  numberColumns: ['Amount'],
  rows: income.rows.map(row => [
    formatDate(row.date),
    row.companyName,
    row.description,
    row.signerNames.join(', '),
    row.invoiceLabel,
    formatMoney(row.amountCents),
  ]),
  totals: [formatMoney(income.totalCents)],
});

export const buildNotarialFeeTable: TableBuilder = (
  { notarialFees },
  { formatDate, formatMoney, formatNumber },
) => ({
  title: 'Notarial fees',
  textColumns: ['Date', 'Signers'],
  numberColumns: ['Acts', 'Journal fees', 'Counted'],
  rows: notarialFees.rows.map(row => [
    formatDate(row.date),
    row.signerNames.join(', '),
    formatNumber(row.actCount),
    formatMoney(row.journalCents),
    formatMoney(row.amountCents),
  ]),
  totals: [formatNumber(notarialFees.actCount), '', formatMoney(notarialFees.totalCents)],
});

export const buildExpenseTable: TableBuilder = ({ expenses }, { formatDate, formatMoney }) => ({
  title: 'Expenses',
  textColumns: ['Date', 'Category', 'Vendor', 'Notes'],
  numberColumns: ['Amount'],
  rows: expenses.rows.map(row => [
    formatDate(row.date),
    EXPENSE_CATEGORY_LABELS[row.category],
    row.vendor,
    row.notes,
    formatMoney(row.amountCents),
  ]),
  totals: [formatMoney(expenses.totalCents)],
});

export const buildMileageTable: TableBuilder = (
  { mileage },
  { formatDate, formatNumber, formatRate, formatAddress },
) => ({
  title: 'Mileage log',
  textColumns: ['Date', 'From', 'Destination', 'Purpose'],
  numberColumns: ['Miles', 'Rate'],
  rows: mileage.rows.map(row => [
    formatDate(row.date),
    formatAddress(row.origin),
    `${formatAddress(row.destination)}${row.roundTrip ? ' (round trip)' : ''}`,
    row.purpose,
    formatNumber(row.miles),
    formatRate(row.centsPerMile),
  ]),
  totals: [formatNumber(mileage.miles), ''],
});

/** Returns the cells of the row that ends table, or null when it has no totals. */
export function buildTotalRow({ textColumns, totals }: ReportTable): string[] | null {
  return totals ? [...textColumns.map((_, index) => (index === 0 ? 'Total' : '')), ...totals] : null;
}
