import { test } from '@playwright/test';

import type { TestLogin } from '../../dev/demo/testLogin';
import { toCalendarDate } from '../../src/domain/dates';
import type { RowValues } from '../../src/types/records';
import type { Phone } from './Phone';
import { addRow } from './records';

/** Adds a 24-mile round trip dated today. */
export function addTrip(account: TestLogin, overrides: Partial<RowValues<'trips'>> = {}) {
  return addRow(account, 'trips', {
    orderId: null,
    date: toCalendarDate(Date.now()),
    origin: 'Home',
    destination: 'Round Rock, TX',
    miles: 24,
    roundTrip: true,
    purpose: 'Document drop-off',
    ...overrides,
  });
}

/** Adds $42.50 of supplies dated today. */
export function addExpense(account: TestLogin, overrides: Partial<RowValues<'expenses'>> = {}) {
  return addRow(account, 'expenses', {
    orderId: null,
    date: toCalendarDate(Date.now()),
    category: 'supplies',
    amountCents: 4250,
    vendor: 'Staples',
    notes: '',
    ...overrides,
  });
}

export async function openExpenseList(phone: Phone) {
  await phone.openMenuItem('Mileage & Expenses');
  await phone.tap('Expenses', 'radio');
}

/** In the expense form, picks a screenshot as the receipt, which the picker names "Receipt.jpg". */
export async function pickReceipt(phone: Phone) {
  const path = test.info().outputPath('Receipt.png');
  await phone.page.screenshot({ path });
  await phone.pickFile(path, () => phone.tap('Choose photo'));
  await phone.expectText('Added when you save');
}
