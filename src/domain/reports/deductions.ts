import type { Expense, ExpenseCategory, Trip } from '../../types/api';
import { compareByDate, type Dated } from '../calendar/months';
import { groupBy } from '../collections';
import { sumAmountCents } from '../expenses/amounts';
import { sumMiles } from '../mileage/miles';
import { getCentsPerMile, sumDeductionCents } from '../mileage/rates';
import { sumBy } from '../numbers';
import { type DateRange, isInRange } from './dateRange';
import type { ReportRecords } from './reportRecords';

export interface MileageReport {
  miles: number;
  deductionCents: number;
  /** In the order in which the rates came into force. */
  byRate: { centsPerMile: number; miles: number; deductionCents: number }[];
  rows: (Trip & { centsPerMile: number })[];
}

export interface ExpenseReport {
  totalCents: number;
  /** Largest first. */
  byCategory: { category: ExpenseCategory; amountCents: number }[];
  rows: Expense[];
}

export function computeMileage({ trips, rates }: ReportRecords, range: DateRange): MileageReport {
  const rows = listRowsInRange(trips, range).map(trip => ({
    ...trip,
    centsPerMile: getCentsPerMile(rates, trip.date),
  }));
  const deductionCents = sumDeductionCents(rows, rates);
  const byRate = Array.from(
    groupBy(rows, row => row.centsPerMile),
    ([centsPerMile, rateRows]) => ({
      centsPerMile,
      miles: sumMiles(rateRows),
      deductionCents: sumDeductionCents(rateRows, rates),
    }),
  );
  // The total is rounded once. The last rate takes the rounding difference, so that the parts add up to it.
  const lastRate = byRate.at(-1);
  if (lastRate) {
    lastRate.deductionCents += deductionCents - sumBy(byRate, rate => rate.deductionCents);
  }
  return { miles: sumMiles(rows), deductionCents, byRate, rows };
}

export function computeExpenses({ expenses }: ReportRecords, range: DateRange): ExpenseReport {
  const rows = listRowsInRange(expenses, range);
  const byCategory = Array.from(
    groupBy(rows, row => row.category),
    ([category, categoryRows]) => ({
      category,
      amountCents: sumAmountCents(categoryRows),
    }),
  ).sort((a, b) => b.amountCents - a.amountCents);
  return { totalCents: sumAmountCents(rows), byCategory, rows };
}

function listRowsInRange<Row extends Dated>(rows: ReadonlyMap<string, Row>, range: DateRange): Row[] {
  return Array.from(rows.values())
    .filter(row => isInRange(row.date, range))
    .sort(compareByDate);
}
