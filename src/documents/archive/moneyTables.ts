import { EXPENSE_CATEGORY_LABELS } from '../../domain/expenses/categories';
import {
  formatInvoiceNumber,
  getLineAmountCents,
  getRecipient,
  INVOICE_STATUS_LABELS,
  type InvoiceSummary,
  isInvoiceOpen,
} from '../../domain/invoices/invoiceSummary';
import { describeRatePeriod, getRatePeriod } from '../../domain/mileage/rateHistory';
import { formatRateDollars, getCentsPerMile } from '../../domain/mileage/rates';
import { formatPlainMoney } from '../../domain/money';
import { PAYMENT_METHOD_LABELS } from '../../domain/payments/deposit';
import { selectInvoiceSummary } from '../../store/selectors/invoices';
import { selectMileageRates } from '../../store/selectors/profile';
import type { RootState } from '../../store/store';
import type { Invoice, InvoiceLine, Payment } from '../../types/api';
import {
  buildOrderColumns,
  type CsvColumns,
  formatBooleanCell,
  formatTimeCell,
  joinColumns,
  sortRows,
  type TableDefinitions,
} from './tableDefinition';

const SUMMARY_COLUMNS: CsvColumns<InvoiceSummary> = {
  Due: summary => summary.dueDate,
  Status: summary => INVOICE_STATUS_LABELS[summary.status],
  Total: summary => formatPlainMoney(summary.totalCents),
  Paid: summary => formatPlainMoney(summary.paidCents),
  Owed: summary => formatPlainMoney(isInvoiceOpen(summary) ? summary.balanceCents : 0),
};

export function defineMoneyTables(
  state: RootState,
): TableDefinitions<'invoices' | 'payments' | 'trips' | 'expenses' | 'mileageRates'> {
  const { tables } = state;
  const rates = selectMileageRates(state);
  const invoiceColumns: CsvColumns<Invoice> = {
    Invoice: formatInvoiceNumber,
    'Billed to': row => getRecipient(row, tables.companies.byId.get(row.companyId)).name,
  };
  return {
    invoices: {
      fileName: 'invoices',
      listRows: () => sortRows(tables.invoices, row => Date.parse(row.issueDate)),
      columns: {
        ...invoiceColumns,
        Issued: row => row.issueDate,
        ...joinColumns(SUMMARY_COLUMNS, (row: Invoice) => selectInvoiceSummary(state, row.id)),
        'Written off': row => formatPlainMoney(row.writeOffCents),
        'Write-off reason': row => row.writeOffReason,
        Lines: row => row.lines.map(describeLine).join('\n'),
        Sent: row => formatTimeCell(row.sentAt),
        Notes: row => row.notes,
      },
    },
    payments: {
      fileName: 'payments',
      listRows: () => sortRows(tables.payments, row => Date.parse(row.receivedOn)),
      columns: {
        Received: row => row.receivedOn,
        ...joinColumns(invoiceColumns, (row: Payment) => tables.invoices.byId.get(row.invoiceId)),
        Amount: row => formatPlainMoney(row.amountCents),
        Method: row => PAYMENT_METHOD_LABELS[row.method],
        Reference: row => row.reference,
      },
    },
    trips: {
      fileName: 'trips',
      listRows: () => sortRows(tables.trips, row => Date.parse(row.date)),
      columns: {
        Date: row => row.date,
        From: row => row.origin,
        To: row => row.destination,
        Purpose: row => row.purpose,
        Miles: row => row.miles,
        'Round trip': row => formatBooleanCell(row.roundTrip),
        Rate: row => formatRateDollars(getCentsPerMile(rates, row.date)),
        ...buildOrderColumns(tables),
      },
    },
    expenses: {
      fileName: 'expenses',
      listRows: () => sortRows(tables.expenses, row => Date.parse(row.date)),
      columns: {
        Date: row => row.date,
        Category: row => EXPENSE_CATEGORY_LABELS[row.category],
        Vendor: row => row.vendor,
        Amount: row => formatPlainMoney(row.amountCents),
        Notes: row => row.notes,
        ...buildOrderColumns(tables),
      },
    },
    mileageRates: {
      fileName: 'mileage-rates',
      listRows: () => rates,
      columns: {
        Period: row => describeRatePeriod(getRatePeriod(rates, row)),
        Rate: row => formatRateDollars(row.centsPerMile),
      },
    },
  };
}

function describeLine(line: InvoiceLine): string {
  const amountText = formatPlainMoney(getLineAmountCents(line));
  return `${line.description}: ${line.quantity} × ${formatPlainMoney(line.unitPriceCents)} = ${amountText}`;
}
