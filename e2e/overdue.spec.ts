import { addCalendarDays, toCalendarDate } from '../src/domain/dates';
import { expect, test } from './support/fixtures';
import { addCompany, addInvoice } from './support/records';

test.beforeEach(async ({ account }) => {
  const issueDate = addCalendarDays(toCalendarDate(Date.now()), -20);
  await addInvoice(account, await addCompany(account), 15000, { issueDate, termsDays: 15 });
});

test('a sent invoice past its due date is on Today and in the company’s outstanding total', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone(account);

  await phone.expectText('$150.00 overdue', '1 invoice · 5 days late');
  await phone.openMenuItem('Companies');
  await phone.tap(/^Lone Oak Title/);
  await expect(phone.getText('Outstanding').locator('..')).toHaveText('Outstanding$150.00$150 overdue');
});

test('an overdue invoice can be sent again as a reminder', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await phone.tap(/overdue/);
  await phone.tap(/INV-0001/);

  await phone.tap('Send a reminder');
  await phone.tap('Send');

  await phone.expectText(/^Emailed .* · billing@loneoak.example$/);
});

for (const [timezoneId, offset] of Object.entries({
  'Pacific/Honolulu': '-10:00',
  'Pacific/Guam': '+10:00',
})) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('an invoice due March 31 becomes overdue at local midnight', async ({ account, openPhone }) => {
      await addInvoice(account, await addCompany(account, { name: 'Summit Signing' }), 9900, {
        issueDate: '2027-03-16',
      });
      const phone = await openPhone({
        session: account.session,
        time: new Date(`2027-03-31T23:50:00${offset}`),
      });
      await phone.openMenuItem('Invoices');
      await phone.tap(/^Summit Signing.*Due today$/);
      await phone.expectText('Issued Mar 16 · Due Mar 31');

      await phone.page.clock.fastForward('10:00');

      await phone.expectText('Sent · 1 day late');
    });
  });
}
