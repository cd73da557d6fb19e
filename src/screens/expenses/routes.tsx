import { FORM_SCREEN_OPTIONS, Stack } from '../../navigation/Stack';
import { ExpenseFormScreen } from './ExpenseFormScreen';
import { MileageAndExpensesScreen } from './MileageAndExpensesScreen';
import { TripFormScreen } from './TripFormScreen';

export type ExpenseRoutes = {
  MileageAndExpenses: undefined;
  TripForm: { tripId?: string; orderId?: string };
  ExpenseForm: { expenseId?: string; orderId?: string };
};

export const expenseScreens = (
  <Stack.Group>
    <Stack.Screen name="MileageAndExpenses" component={MileageAndExpensesScreen} />
    <Stack.Screen name="TripForm" component={TripFormScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="ExpenseForm" component={ExpenseFormScreen} options={FORM_SCREEN_OPTIONS} />
  </Stack.Group>
);
