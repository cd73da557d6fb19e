// Trips and expenses with defaults, saved through the app's own actions.
import type { ExpenseInput } from '../../src/domain/expenses/expenseForm';
import type { PickedFile } from '../../src/services/files';
import { saveExpense } from '../../src/store/actions/expenses';
import { saveTrip } from '../../src/store/actions/trips';
import type { Expense, Trip } from '../../src/types/api';
import type { RowValues } from '../../src/types/records';
import type { TestDevice } from './TestDevice';

/** Logs a 24-mile round trip from the test account's home to the address of its default order. */
export function addTrip(device: TestDevice, overrides: Partial<RowValues<'trips'>> = {}): Trip {
  const values = {
    orderId: null,
    date: '2027-01-20',
    origin: '900 Pecan St, Austin, TX 78701',
    destination: '418 Larkspur Dr, Round Rock, TX 78664',
    miles: 24,
    roundTrip: true,
    purpose: 'Signing',
    ...overrides,
  };
  return device.getRow('trips', device.dispatch(saveTrip(values)));
}

/** Adds $42.50 of supplies. */
export async function addExpense(
  device: TestDevice,
  overrides: Partial<ExpenseInput> = {},
  receipts: PickedFile[] = [],
): Promise<Expense> {
  const input: ExpenseInput = {
    orderId: null,
    date: '2027-01-20',
    category: 'supplies',
    amount: 4250,
    vendor: 'Staples',
    notes: '',
    ...overrides,
  };
  return device.getRow('expenses', await device.dispatch(saveExpense(input, receipts)));
}
