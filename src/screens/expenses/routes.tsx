import { Stack } from '../../navigation/Stack';

export type ExpenseRoutes = {
  MileageAndExpenses: undefined;
  TripForm: { tripId?: string; orderId?: string };
  ExpenseForm: { expenseId?: string; orderId?: string };
};

export const expenseScreens = <Stack.Group>{null}</Stack.Group>;
