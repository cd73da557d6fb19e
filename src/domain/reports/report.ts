import type { DateRange } from './dateRange';
import { computeExpenses, computeMileage, type ExpenseReport, type MileageReport } from './deductions';
import { computeNotarialFees, type NotarialFeeReport } from './notarialFees';
import type { ReportRecords } from './reportRecords';
import { computeIncome, computePayments, type IncomeReport, type PaymentReport } from './revenue';

/** The figures of a date range. Each has the rows behind it, earliest first. */
export interface Report {
  range: DateRange;
  income: IncomeReport;
  payments: PaymentReport;
  /** Null while the journal is loading, because a partial figure would look like a final one. */
  notarialFees: NotarialFeeReport | null;
  mileage: MileageReport;
  expenses: ExpenseReport;
}

/** A report that can be exported. */
export interface CompleteReport extends Report {
  notarialFees: NotarialFeeReport;
}

export function computeReport(records: ReportRecords, range: DateRange): Report {
  return {
    range,
    income: computeIncome(records, range),
    payments: computePayments(records, range),
    notarialFees: records.journal && computeNotarialFees(records.orders, records.journal, range),
    mileage: computeMileage(records, range),
    expenses: computeExpenses(records, range),
  };
}

export function isReportComplete(report: Report): report is CompleteReport {
  return report.notarialFees !== null;
}

export function isReportEmpty({ income, payments, notarialFees, mileage, expenses }: Report): boolean {
  return [income, payments, notarialFees, mileage, expenses].every(figure => figure?.rows.length === 0);
}
