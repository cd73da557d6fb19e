import { formatRateDollars } from '../domain/mileage/rates';
import { formatPlainMoney } from '../domain/money';
import { describeUnreadableEntries } from '../domain/reports/notarialFees';
import type { CompleteReport } from '../domain/reports/report';
import type { Profile } from '../types/api';
import { formatCsv } from './csv';
import {
  buildCompanyTable,
  buildDeductionTable,
  buildExpenseTable,
  buildIncomeTable,
  buildMileageTable,
  buildNotarialFeeTable,
  buildPaymentTable,
  buildSummaryTable,
  buildTotalRow,
  type CellFormatter,
  type ReportTable,
} from './reportTables';

/** Values that a spreadsheet reads as dates and numbers. */
const PLAIN_FORMATTER: CellFormatter = {
  formatDate: date => date,
  formatMoney: formatPlainMoney,
  formatNumber: String,
  formatRate: formatRateDollars,
  formatAddress: address => address,
};

const TABLE_BUILDERS = [
  buildSummaryTable,
  buildDeductionTable,
  buildCompanyTable,
  buildPaymentTable,
  buildIncomeTable,
  buildNotarialFeeTable,
  buildExpenseTable,
  buildMileageTable,
];

/** Returns the totals and every row behind them, as titled tables with an empty line between them. */
export function renderReportCsv(report: CompleteReport, profile: Profile): string {
  const warning = describeUnreadableEntries(report.notarialFees);
  return formatCsv([
    ['Business report', profile.businessName || profile.displayName],
    ['From', report.range.startDate],
    ['To', report.range.endDate],
    ...(warning ? [['Warning', warning]] : []),
    ...TABLE_BUILDERS.flatMap(buildTable => listCsvRows(buildTable(report, PLAIN_FORMATTER))),
  ]);
}

function listCsvRows(table: ReportTable): string[][] {
  const totalRow = buildTotalRow(table);
  return [
    [],
    [table.title],
    [...table.textColumns, ...table.numberColumns],
    ...table.rows,
    ...(totalRow ? [totalRow] : []),
  ];
}
