import type { Expense, Trip } from '../../types/api';
import { type DatedRate, sumDeductionCents } from '../mileage/rates';
import { sumBy } from '../numbers';
import { getOrderValueCents, type OrderSummary } from '../orders/orderSummary';

export interface OrderProfit {
  feeCents: number;
  mileageCents: number;
  expenseCents: number;
  profitCents: number;
}

export function sumAmountCents(rows: Iterable<{ amountCents: number }>): number {
  return sumBy(rows, row => row.amountCents);
}

/** Returns an order's value less its miles, at the mileage rate, and its expenses. */
export function computeOrderProfit(
  summary: OrderSummary,
  trips: readonly Trip[],
  expenses: readonly Expense[],
  rates: readonly DatedRate[],
): OrderProfit {
  const feeCents = getOrderValueCents(summary);
  const mileageCents = sumDeductionCents(trips, rates);
  const expenseCents = sumAmountCents(expenses);
  return { feeCents, mileageCents, expenseCents, profitCents: feeCents - mileageCents - expenseCents };
}
