import { buildDefaultRequirements } from '../../src/domain/journal/requirements';
import { addAmendedEntryWithPhoto } from '../support/accountData';
import { addRow } from '../support/records';
import { captureScreen, test } from './capture';

test('settings, the profile and the invoice number', async ({ demoPhone: phone }) => {
  await phone.openMenuItem('Settings');
  await captureScreen(phone, 'settings');
  await phone.tap(/^Next invoice number/);
  await phone.fill('Next number', '1');
  await phone.tap('Save number');
  await captureScreen(phone, 'settings-invoice-number-error');
  await phone.tap('Close sheet');
  await phone.tap('Edit profile');
  await phone.fill('Your name', 'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz');
  await phone.tap(/^Home state/);
  await phone.fill('State or two-letter code', 'columbia');
  await phone.tap(/^District of Columbia/);
  await captureScreen(phone, 'settings-profile');
  await phone.setOffline(true);
  await phone.tap('Save profile');
  await captureScreen(phone, 'settings-long-name-offline');
  await phone.getControl('Delete account').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings-end');
  await phone.tap('Sign out');
  await captureScreen(phone, 'settings-sign-out');
});

test('mileage rates', async ({ demoPhone: phone }) => {
  await phone.openMenuItem('Settings');
  await phone.tap(/^Mileage rates/);
  await captureScreen(phone, 'mileage-rates');
  await phone.tap(/^From Jul 1, 2026/);
  await captureScreen(phone, 'mileage-rate-correction');
  await phone.tap('Close sheet');
  await phone.tap('Add a new rate');
  await phone.tap(/^From Jan 1, 2026/, 'checkbox');
  await captureScreen(phone, 'mileage-rate-form');
});

test('checklist templates', async ({ account, openPhone }) => {
  await addRow(account, 'checklistTemplates', { docType: 'seller', labels: [] });
  const phone = await openPhone(account);
  await phone.openMenuItem('Settings');
  await phone.tap(/^Checklists/);
  await captureScreen(phone, 'checklist-templates');
  await phone.tap(/^Seller/);
  await captureScreen(phone, 'checklist-template-empty');
  await phone.tap('Back');
  await phone.tap(/^Reverse mortgage/);
  await captureScreen(phone, 'checklist-template');
  await phone.tap(/Collect the counseling certificate/);
  await captureScreen(phone, 'checklist-step');
});

test('export all', async ({ account, demoPhone: phone }) => {
  await addAmendedEntryWithPhoto(account);
  await addAmendedEntryWithPhoto(account);
  await phone.openMenuItem('Export all');
  await captureScreen(phone, 'export');
  await phone.page.route('**/files/*', () => {});
  await phone.page.route('**/files/*', route => route.continue(), { times: 1 });
  await phone.tap('Export everything');
  await phone.expectText(/^Step 2 of 2/);
  await captureScreen(phone, 'export-progress');
  await phone.tap('Cancel export');
  await phone.page.route('**/files/*', route => route.abort());
  await phone.setOffline(true);
  await phone.expectText('You’re offline');
  await captureScreen(phone, 'export-offline');
  await phone.tap('Export everything');
  await phone.expectText('Your records are ready');
  await captureScreen(phone, 'export-missing-files');
  await phone.setOffline(false);
  await phone.page.unrouteAll();
  await phone.tap(/Try again/);
  await phone.expectText('Your export is ready');
  await captureScreen(phone, 'export-ready');
});

test('delete account', async ({ account, openPhone }) => {
  await addAmendedEntryWithPhoto(account);
  await addRow(account, 'journalRequirements', { ...buildDefaultRequirements('TX'), retentionYears: 10 });
  const phone = await openPhone(account);
  await phone.openMenuItem('Settings');
  await phone.tap('Delete account');
  await captureScreen(phone, 'delete-account');
  await phone.setOffline(true);
  await phone.fill('Type DELETE to confirm', 'DELETE');
  await phone.tap('Delete my account');
  await phone.expectText(/^Needs connection/);
  await captureScreen(phone, 'delete-account-offline');
});
