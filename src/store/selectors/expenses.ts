import { groupByMonth } from '../../domain/calendar/months';
import { listRecentVendors } from '../../domain/expenses/expenseForm';
import type { ExpenseCategory } from '../../types/api';
import { createAppSelector } from './createAppSelector';

export const selectTripsByMonth = createAppSelector([state => state.tables.trips], trips =>
  groupByMonth(trips.byId.values()),
);

export const selectExpensesByMonth = createAppSelector([state => state.tables.expenses], expenses =>
  groupByMonth(expenses.byId.values()),
);

export const selectRecentVendors = createAppSelector(
  [selectExpensesByMonth, (_state, category: ExpenseCategory) => category],
  (months, category) =>
    listRecentVendors(
      months.flatMap(month => month.items),
      category,
    ),
);
