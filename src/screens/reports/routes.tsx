import type { DateRange } from '../../domain/reports/dateRange';
import { Stack } from '../../navigation/Stack';
import type { ExpenseCategory } from '../../types/api';
import {
  ReportExpensesScreen,
  ReportIncomeScreen,
  ReportMileageScreen,
  ReportNotarialFeesScreen,
  ReportPaymentsScreen,
} from './ReportRowScreens';
import { ReportsScreen } from './ReportsScreen';

export type ReportRoutes = {
  Reports: undefined;
  ReportPayments: { range: DateRange; companyId?: string };
  ReportIncome: { range: DateRange };
  ReportNotarialFees: { range: DateRange };
  ReportMileage: { range: DateRange };
  ReportExpenses: { range: DateRange; category?: ExpenseCategory };
};

export const reportScreens = (
  <Stack.Group>
    <Stack.Screen name="Reports" component={ReportsScreen} />
    <Stack.Screen name="ReportPayments" component={ReportPaymentsScreen} />
    <Stack.Screen name="ReportIncome" component={ReportIncomeScreen} />
    <Stack.Screen name="ReportNotarialFees" component={ReportNotarialFeesScreen} />
    <Stack.Screen name="ReportMileage" component={ReportMileageScreen} />
    <Stack.Screen name="ReportExpenses" component={ReportExpensesScreen} />
  </Stack.Group>
);
