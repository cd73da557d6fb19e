import { listStoredKeys } from './support/accountData';
import { expect, test } from './support/fixtures';
import { enterOrder, signIn } from './support/flows';
import type { Phone } from './support/Phone';
import { addCompany, addOrder } from './support/records';

/** The outbox store outlives a sign-out, and holds only these when nothing is pending. */
const EMPTY_OUTBOX_KEYS = ['clockOffset', 'formatVersion'];

async function signOut(phone: Phone, expectedMessage: RegExp) {
  await phone.openMenuItem('Settings');
  await phone.tap('Sign out');
  await phone.expectText(expectedMessage);
  await phone.tap('Sign out');
  await phone.expectText('Sign in with email');
}

test('signing out clears the phone and revokes its token, and the account keeps its records', async ({
  account,
  openPhone,
}) => {
  await addOrder(account, await addCompany(account));
  const phone = await openPhone(account);

  await signOut(phone, /stay in your account\.$/);

  await expect.poll(() => listStoredKeys(phone)).toEqual(EMPTY_OUTBOX_KEYS);
  await expect(() => expect(account.api.pullRecords('')).rejects.toThrow('HTTP 401')).toPass();
  await signIn(phone, account.session.email);
  await phone.tap('Orders', 'tab');
  await phone.expectText('Ada Okafor');
});

test('an unsynced order survives signing out offline, and syncs at the next sign-in', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone(account);
  await phone.expectText('No signings yet');
  await phone.setOffline(true);
  await enterOrder(phone, 'Lone Oak Title', 'Ada Okafor');
  await phone.tap('Back');

  await signOut(phone, /1 change not synced yet will wait here/);
  await phone.setOffline(false);
  await signIn(phone, account.session.email);

  await expect
    .poll(async () => (await account.api.pullRecords('')).records.orders)
    .toMatchObject([{ signerNames: ['Ada Okafor'] }]);
});
