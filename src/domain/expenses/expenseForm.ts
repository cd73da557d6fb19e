import { z } from 'zod';

import type { Expense, ExpenseCategory } from '../../types/api';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import type { CalendarDate } from '../../types/records';
import { createTextSchema, positiveMoneySchema } from '../fieldSchemas';
import { formatPlainMoney } from '../money';

const LIMITS = FIELD_LIMITS.Expense;
const RECENT_VENDOR_COUNT = 3;

export const expenseFormSchema = z.object({
  orderId: z.string().nullable(),
  date: z.string(),
  category: z.custom<ExpenseCategory>(),
  amount: positiveMoneySchema,
  vendor: createTextSchema(LIMITS.vendor),
  notes: createTextSchema(LIMITS.notes),
});

type ExpenseFormValues = z.input<typeof expenseFormSchema>;
export type ExpenseInput = z.output<typeof expenseFormSchema>;

export function toExpenseFormValues(expense: Expense): ExpenseFormValues {
  return { ...expense, amount: formatPlainMoney(expense.amountCents) };
}

export function buildNewExpenseValues(orderId: string | null, today: CalendarDate): ExpenseFormValues {
  return { orderId, date: today, category: 'supplies', amount: '', vendor: '', notes: '' };
}

/** Returns the vendors last used in category. expenses are sorted latest first. */
export function listRecentVendors(expenses: readonly Expense[], category: ExpenseCategory): string[] {
  const vendors = expenses.filter(expense => expense.category === category).map(expense => expense.vendor);
  return [...new Set(vendors)].filter(Boolean).slice(0, RECENT_VENDOR_COUNT);
}
