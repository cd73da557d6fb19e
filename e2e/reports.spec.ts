import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { buildRateChanges } from '../src/domain/mileage/rates';
import { addExpense, addTrip } from './support/expenses';
import { test as base, expect } from './support/fixtures';
import type { Phone } from './support/Phone';

const test = base.extend<{ phone: Phone }>({
  /** A phone that shows the report of 2026, with 10,000 miles in each half of the year and two expenses. */
  async phone({ account, openPhone }, provide) {
    const rates = [
      { effectiveFrom: '2026-01-01', centsPerMile: 72.5 },
      { effectiveFrom: '2026-07-01', centsPerMile: 76 },
      { effectiveFrom: '2027-01-01', centsPerMile: 80 },
    ];
    await account.pushChanges(rates.flatMap(rate => buildRateChanges(account.session.ownerId, rate)));
    await addTrip(account, { date: '2026-06-30', miles: 10000 });
    await addTrip(account, { date: '2026-12-31', miles: 10000 });
    await addExpense(account, { date: '2026-03-02' });
    await addExpense(account, {
      date: '2026-03-03',
      category: 'postage',
      vendor: 'FedEx',
      amountCents: 1840,
    });
    const phone = await openPhone({ ...account, time: new Date('2027-01-20T18:00:00Z') });
    await phone.openMenuItem('Reports');
    await phone.tap('2026', 'radio');
    await provide(phone);
  },
});

function shareReport(phone: Phone, format: RegExp) {
  return phone.receiveFile(async () => {
    await phone.tap('Share with my accountant');
    await phone.tap(format);
  });
}

test('the screen, the PDF and the CSV give a deduction of $14,850.00', async ({ phone }) => {
  await phone.expectText('$14,850.00');

  const pdfText = execFileSync('pdftotext', ['-layout', await shareReport(phone, /^PDF/), '-'], {
    encoding: 'utf8',
  });
  const csvText = readFileSync(await shareReport(phone, /^CSV/), 'utf8');

  expect(pdfText).toMatch(/Mileage deduction .* \$14,850\.00/);
  expect(pdfText).toMatch(/Jun 30, 2026 .* Round Rock, TX .* Document drop-off +10,000 +\$0\.725/);
  expect(csvText).toMatch(/^Mileage deduction,.*,14850\.00/m);
});

test('a category opens only its own expenses, and an edit there changes the report', async ({ phone }) => {
  await phone.tap('Postage $18.40');
  await expect(phone.getControl(/FedEx/)).toBeVisible();
  await expect(phone.getControl(/Staples/)).toBeHidden();

  await phone.tap(/FedEx/);
  await phone.fill('Amount', '20');
  await phone.tap('Save expense');
  await phone.tap('Back');

  await expect(phone.getControl('Expenses $62.50')).toBeVisible();
});

test('a custom range leaves out the day after its end', async ({ phone }) => {
  await phone.tap('Custom', 'radio');

  await phone.pickDate('To', '2026-12-30');

  await phone.expectText('$7,250.00');
});
