import { statSync } from 'node:fs';

import { addExpense, addTrip, openExpenseList, pickReceipt } from './support/expenses';
import { expect, test } from './support/fixtures';
import { addCompany, addOrder } from './support/records';

test('a trip for an order is prefilled, and lowers what the agent keeps', async ({ account, openPhone }) => {
  const orderId = await addOrder(account, await addCompany(account), {
    status: 'completed',
    estimatedMiles: 19,
  });
  await addExpense(account, { orderId });
  const phone = await openPhone(account);
  await phone.tap('Orders', 'tab');
  await phone.tap(/Ada Okafor/);

  await phone.tap('More actions');
  await phone.tap('Log trip');
  await phone.tap('Save trip');

  await phone.expectText('38-mile trip');
  await phone.tap(/^You keep/);
  await phone.expectText('$28.88', '$78.62');
});

test('the server estimates the miles between typed addresses', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await phone.openMenuItem('Mileage & Expenses');
  await phone.tap('Log a trip');
  await phone.fill('To', '77 Mesa Verde Ln, Georgetown, TX 78626');

  await phone.tap('Estimate');

  await expect(phone.getField('Miles, there and back')).toHaveValue(/^[5-7]\d(\.\d)?$/);
});

test('an edited trip changes the totals of its list', async ({ account, openPhone }) => {
  await addTrip(account);
  const phone = await openPhone(account);
  await phone.openMenuItem('Mileage & Expenses');

  await phone.tap(/Document drop-off/);
  await phone.fill('Miles, there and back', '100');
  await phone.tap('Save trip');

  await phone.expectText('100 mi · $76.00');
});

test('Undo brings back a deleted expense with its receipt', async ({ account, openPhone }) => {
  await addExpense(account);
  const phone = await openPhone(account);
  await openExpenseList(phone);
  await phone.tap(/Staples/);
  await pickReceipt(phone);
  await phone.tap('Save expense');
  await phone.tap(/Staples.*Receipt/);
  await phone.fill('Notes', 'An unsaved edit does not hold up the deletion');

  await phone.tap('Delete expense');
  await phone.expectText('No expenses yet');
  await phone.tap('Undo');

  await phone.tap(/Staples.*Receipt/);
  const path = await phone.receiveFile(() => phone.tap(/^Receipt\.jpg/));
  expect(statSync(path).size).toBeGreaterThan(1000);
});
