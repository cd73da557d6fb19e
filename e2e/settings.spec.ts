import type { TestLogin } from '../dev/demo/testLogin';
import { DEFAULT_CHECKLISTS } from '../src/domain/checkIn/checklists';
import type { RecordType } from '../src/types/api';
import { expect, test as base } from './support/fixtures';
import type { Phone } from './support/Phone';
import { addCompany, addInvoice } from './support/records';

const test = base.extend<{ phone: Phone }>({
  /** A phone that shows Settings. */
  async phone({ account, openPhone }, provide) {
    const phone = await openPhone(account);
    await phone.openMenuItem('Settings');
    await provide(phone);
  },
});

async function expectServerRows(
  account: TestLogin,
  type: RecordType,
  expectedRows: Record<string, unknown>[],
) {
  await expect
    .poll(async () => (await account.api.pullRecords('')).records[type])
    .toMatchObject(expectedRows);
}

test('the profile form changes the default fee', async ({ phone }) => {
  await phone.tap('Edit profile');
  await phone.fill('Default fee', '$175');
  await phone.tap('Save profile');

  await phone.expectText('Texas · $175 default fee');
});

test('the server numbers the next invoice from a raised number', async ({ account, phone }) => {
  await phone.tap(/^Next invoice number/);
  await phone.fill('Next number', '120');
  await phone.tap('Continue from INV-0120');
  await expectServerRows(account, 'profiles', [{ minimumInvoiceNumber: 120 }]);

  await addInvoice(account, await addCompany(account), 15000);

  await expectServerRows(account, 'invoices', [{ number: 'INV-0120' }]);
  await phone.expectText('INV-0121');
});

test('a suggested IRS rate covers the dates before the next rate', async ({ phone }) => {
  await phone.tap(/^Mileage rates/);
  await phone.tap('Add a new rate');
  await phone.tap(/^From Jan 1, 2026/, 'checkbox');
  await phone.tap('Save rate');

  await expect(phone.getControl(/^Through Jun 30, 2026.*\$0\.725$/)).toBeVisible();
  await expect(phone.getControl(/^From Jul 1, 2026.*\$0\.76$/)).toBeVisible();
});

test('a new checklist step is saved at the chosen position', async ({ account, phone }) => {
  await phone.tap(/^Checklists/);
  await phone.tap(/^General/);
  await phone.tap('Add a step');
  await phone.fill('What to do', ' Bring a\nblue pen ');
  await phone.tap('Move up');
  await phone.tap('Save step');

  const labels = DEFAULT_CHECKLISTS.general.toSpliced(-1, 0, 'Bring a blue pen');
  await expectServerRows(account, 'checklistTemplates', [{ docType: 'general', labels }]);
});

test('restoring the standard steps brings back a removed step', async ({ phone }) => {
  await phone.tap(/^Checklists/);
  await phone.tap(/^General/);
  await phone.tap(/Collect your fee/);
  await phone.tap('Remove step');
  await expect(phone.getText('Collect your fee')).toBeHidden();

  await phone.tap('Restore the standard steps');

  await phone.expectText('Collect your fee');
});

test('a notification toggle changes only its own setting', async ({ account, phone }) => {
  await phone.tap('Deadline alerts', 'switch');

  await expectServerRows(account, 'profiles', [
    { appointmentRemindersEnabled: true, deadlineAlertsEnabled: false, checkInPromptsEnabled: true },
  ]);
});
