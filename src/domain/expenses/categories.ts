import type { ExpenseCategory } from '../../types/api';

export const EXPENSE_CATEGORY_LABELS: Record<ExpenseCategory, string> = {
  supplies: 'Supplies',
  postage: 'Postage',
  printing: 'Printing',
  fees: 'Fees',
  phone: 'Phone',
  other: 'Other',
};

/** Suggestions for the accountant. The app computes no tax. */
export const SCHEDULE_C_LINES: Record<ExpenseCategory | 'mileage', string> = {
  mileage: 'Line 9',
  fees: 'Line 10',
  postage: 'Line 18',
  printing: 'Line 18',
  supplies: 'Line 22',
  phone: 'Line 25',
  other: 'Part V',
};
