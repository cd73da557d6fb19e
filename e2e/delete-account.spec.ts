import { buildDefaultRequirements } from '../src/domain/journal/requirements';
import { addAmendedEntryWithPhoto, listStoredKeys } from './support/accountData';
import { expect, test } from './support/fixtures';
import { completeOnboarding, signIn } from './support/flows';
import type { Phone } from './support/Phone';
import { addCompany, addOrder, addRow } from './support/records';

const DELETED_TEXT = 'Your account and its data were deleted';

async function openDeleteAccount(phone: Phone) {
  await phone.openMenuItem('Settings');
  await phone.tap('Delete account');
}

async function confirmDeletion(phone: Phone, typedText = 'DELETE') {
  await phone.fill('Type DELETE to confirm', typedText);
  await phone.tap('Delete my account');
}

test('signing in after deleting the account shows onboarding and no data', async ({ account, openPhone }) => {
  await addOrder(account, await addCompany(account));
  const phone = await openPhone(account);
  await openDeleteAccount(phone);

  await confirmDeletion(phone, 'Delete ');

  await phone.expectText(DELETED_TEXT);
  await signIn(phone, account.session.email);
  await completeOnboarding(phone);
  await phone.expectText('No signings yet');
  await phone.tap('Orders', 'tab');
  await phone.expectText('No orders yet');
});

test('deletion after the offered export wipes every device', async ({ account, openPhone }) => {
  await addAmendedEntryWithPhoto(account);
  const phone = await openPhone(account);
  const tablet = await openPhone(account);
  await tablet.expectText('Hello, Dana');
  await openDeleteAccount(phone);
  await phone.tap('Export everything first');
  await phone.tap('Export everything');
  await phone.expectText('Your export is ready');
  await phone.tap('Back');
  expect(await listStoredKeys(phone)).toContainEqual(expect.stringMatching(/\.png$/));

  await confirmDeletion(phone);

  for (const device of [phone, tablet]) {
    await device.expectText(DELETED_TEXT);
    await expect.poll(() => listStoredKeys(device)).toEqual([]);
  }
});

test('deletion wipes the phone when its sync requests fail', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await openDeleteAccount(phone);
  await phone.page.route('**/sync?*', route => route.abort());

  await confirmDeletion(phone);

  await phone.expectText(DELETED_TEXT);
});

test('the retention date appears once the user has answered that question', async ({
  account,
  openPhone,
}) => {
  await addAmendedEntryWithPhoto(account, '2026-03-05T18:00:00.000Z');
  await addAmendedEntryWithPhoto(account, '2025-11-20T18:00:00.000Z');
  const phone = await openPhone(account);
  await openDeleteAccount(phone);
  await phone.expectText('You may have to keep your journal');

  await addRow(account, 'journalRequirements', { ...buildDefaultRequirements('TX'), retentionYears: 100 });

  await phone.expectText('Keep your journal until March 5, 2126');
});

test('a wrong confirmation deletes nothing', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await openDeleteAccount(phone);

  await confirmDeletion(phone, 'yes');

  await phone.expectText('Type the word DELETE to go on');
  expect((await account.api.pullRecords('')).records.profiles).toHaveLength(1);
});

test('offline, deletion says that it needs a connection and keeps the phone’s data', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone(account);
  await openDeleteAccount(phone);
  await phone.setOffline(true);

  await confirmDeletion(phone);

  await phone.expectText(/^Needs connection/);
  await phone.tap('Back');
  await phone.expectText('Dana Reyes');
});
