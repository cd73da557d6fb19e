import { addExpense, addTrip, openExpenseList, pickReceipt } from '../support/expenses';
import { captureScreen, test } from './capture';

test('trips', async ({ demoPhone: phone }) => {
  await phone.openMenuItem('Mileage & Expenses');
  await captureScreen(phone, 'trips');
  await phone.tap('Log a trip');
  await phone.tap(/^Order: /);
  await captureScreen(phone, 'trip-order-picker');
  await phone.tap(/Luis Delgado/);
  await captureScreen(phone, 'trip-form');
});

test('expenses', async ({ demoPhone: phone }) => {
  await openExpenseList(phone);
  await phone.tap('Add an expense');
  await captureScreen(phone, 'expense-form');
  await phone.fill('Amount', '64.20');
  await phone.fill('Vendor', 'Office Depot');
  await pickReceipt(phone);
  await captureScreen(phone, 'expense-form-receipt');
  await phone.tap('Save expense');
  await captureScreen(phone, 'expenses');
  await phone.tap(/Office Depot.*Receipt/);
  await captureScreen(phone, 'expense-edit');
});

test('what an order leaves', async ({ demoPhone: phone }) => {
  await phone.tap('Orders', 'tab');
  await phone.tap(/Luis Delgado.*Not invoiced/);
  await phone.tap(/^You keep/);
  await captureScreen(phone, 'order-profit');
});

test('first use, errors, long names and offline', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await phone.openMenuItem('Mileage & Expenses');
  await captureScreen(phone, 'trips-empty');
  await phone.tap('Expenses', 'radio');
  await captureScreen(phone, 'expenses-empty');
  const longText = 'The Greater Williamson County Association of Notaries Public and Loan Signing Agents';
  await addTrip(account, { purpose: longText, destination: longText, miles: 19999.9 });
  await addExpense(account, { vendor: longText, notes: longText, amountCents: 99999999 });
  await phone.expectText(longText);
  await phone.setOffline(true);
  await captureScreen(phone, 'expenses-long');
  await phone.tap('Trips', 'radio');
  await captureScreen(phone, 'trips-long');
  await phone.tap('Log a trip');
  await phone.tap('Save trip');
  await captureScreen(phone, 'trip-form-errors');
});
