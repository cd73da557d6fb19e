import { deleteRow } from '../src/domain/changes';
import { expect, test } from './support/fixtures';
import { addSigningWithDrafts } from './support/journal';
import type { Phone } from './support/Phone';

async function openDrafts(phone: Phone) {
  await phone.openMenuItem('Journal');
  await phone.tap(/^2 drafts to finish/);
  return phone;
}

/** Ends on the Journal screen. */
async function recordDocument(phone: Phone, docTitle: string) {
  await phone.tap('Another document');
  await phone.fill('Title', docTitle);
  await phone.tap('Use this document');
  await phone.tap('Review 1 entry');
  await phone.slide('Slide to record entry');
  await phone.tap('Done');
}

test('an expired ID gets a warning', async ({ account, openPhone }) => {
  await addSigningWithDrafts(account, ['Ada Okafor'], 2);
  const phone = await openDrafts(await openPhone(account));

  await phone.fill('ID expires', '08142020');

  await phone.expectText('This ID expired on 08/14/2020');
});

test('the drafts of a deleted order can still be recorded', async ({ account, openPhone }) => {
  const orderId = await addSigningWithDrafts(account, ['Ada Okafor'], 2);
  await account.pushChanges([deleteRow('orders', orderId, Date.now())]);
  const phone = await openDrafts(await openPhone(account));

  await recordDocument(phone, 'Trust Certificate');

  await expect(phone.getControl(/^1 Ada Okafor Trust Certificate/)).toBeVisible();
  await expect(phone.getText(/to finish$/)).toBeHidden();
});

test('a draft recorded on two devices can be kept as a new entry', async ({ account, openPhone }) => {
  await addSigningWithDrafts(account, ['Ada Okafor'], 2);
  const phone = await openDrafts(await openPhone(account));
  const tablet = await openDrafts(await openPhone(account));
  await tablet.setOffline(true);
  await recordDocument(tablet, 'Trust Certificate');
  await recordDocument(phone, 'Grant Deed');
  await expect(phone.getControl(/^1 Ada Okafor Grant Deed/)).toBeVisible();
  await tablet.setOffline(false);

  await tablet.tap(/couldn’t sync/);
  await tablet.tap('Keep as a new entry');

  await phone.tap(/^2 Ada Okafor Trust Certificate/);
  await phone.expectText('Chain verified');
});
