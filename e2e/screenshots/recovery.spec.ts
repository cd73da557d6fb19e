import { SESSION_KEY } from '../../dev/browser/storage';
import { createRow } from '../../src/domain/changes';
import { createId } from '../../src/domain/ids';
import type { RecordType, SyncPage } from '../../src/types/api';
import type { Phone } from '../support/Phone';
import { captureScreen, test } from './capture';

/** Sets field to null in each pulled row of type, so that a screen that reads it throws. */
async function corruptPulledRows({ page }: Phone, type: RecordType, field: string) {
  await page.route('**/sync?*', async route => {
    const response = await route.fetch();
    const syncPage: SyncPage = await response.json();
    syncPage.records[type].forEach(row => Object.assign(row, { [field]: null }));
    await route.fulfill({ response, json: syncPage });
  });
}

async function relaunchWithSession({ page }: Phone, sessionJson: string) {
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: SESSION_KEY,
    value: sessionJson,
  });
  await page.reload();
}

test('a tab crashes', async ({ account, openPhone }) => {
  const phone = await openPhone();
  await corruptPulledRows(phone, 'profiles', 'displayName');
  await relaunchWithSession(phone, JSON.stringify(account.session));
  await phone.expectText('This screen hit a problem');
  await captureScreen(phone, 'recovery-tab');
});

test('a screen above the tabs crashes', async ({ account, openPhone }) => {
  await account.pushChanges([
    createRow('assistantMessages', createId(), { role: 'assistant', text: 'Nothing is owed.', citedIds: [] }),
  ]);
  const phone = await openPhone();
  await corruptPulledRows(phone, 'assistantMessages', 'text');
  await relaunchWithSession(phone, JSON.stringify(account.session));
  await phone.openMenuItem('Assistant');
  await phone.expectText('This screen hit a problem');
  await captureScreen(phone, 'recovery-screen');
});

test('the storage cannot be read', async ({ openPhone }) => {
  const phone = await openPhone();
  await relaunchWithSession(phone, '{');
  await phone.expectText('Can’t open your records');
  await captureScreen(phone, 'recovery-storage');
});
