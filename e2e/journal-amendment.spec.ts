import type { TestLogin } from '../dev/demo/testLogin';
import { deleteRow } from '../src/domain/changes';
import { expect, test } from './support/fixtures';
import { addEntry, addPhoto, amendOpenEntry, REMOVE_ENTRY_SQL, runSql } from './support/journal';
import type { Phone } from './support/Phone';
import { addCompany, addOrder } from './support/records';

const EDIT_FIRST_PAYLOAD_SQL = `
  UPDATE journal_versions SET payload = replace(payload, '"feeCents":1000', '"feeCents":100')
  WHERE entry_id = :'entry_id' AND version = 1;`;
const RECOMPUTE_HASHES_SQL = `
  UPDATE journal_versions SET hash = encode(sha256(convert_to(prev_hash || payload, 'UTF8')), 'hex')
  WHERE entry_id = :'entry_id';`;
const RELINK_SECOND_VERSION_SQL = `
  UPDATE journal_versions
  SET prev_hash = (SELECT hash FROM journal_versions WHERE entry_id = :'entry_id' AND version = 1)
  WHERE entry_id = :'entry_id' AND version = 2;`;

async function openEntry(phone: Phone) {
  await phone.openMenuItem('Journal');
  await phone.tap(/Mei Lin/);
  return phone;
}

async function reopenEntry(phone: Phone) {
  await phone.tap('Back');
  await phone.tap(/Mei Lin/);
}

async function waitForReasons(account: TestLogin, entryId: string, expectedReasons: string[]) {
  await expect
    .poll(async () => (await account.api.getJournalVersions(entryId)).map(version => version.reason))
    .toEqual([null, ...expectedReasons]);
}

test('an amended entry is verified until its first payload is altered in the database', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone(account);
  await phone.openMenuItem('Journal');
  await phone.tap('New entry');
  await phone.fill('Signer’s name', 'Mei Lin');
  await phone.fill('Document', 'Warrenty Deed');
  await phone.fill('Fee', '10');
  await phone.fill('Notes', 'Smith & Sons\nJosé 👍');
  await phone.slide('Slide to record entry');
  await phone.expectText('Entry 1');
  const entryId = (await account.api.pullRecords('')).records.journalEntries[0]!.id;

  await amendOpenEntry(phone, 'typo', 'Document', 'Warranty Deed');
  await waitForReasons(account, entryId, ['typo']);
  await reopenEntry(phone);

  await phone.expectText(
    /^v1 · Recorded/,
    /^v2 · Amended/,
    'Document: Warrenty Deed → Warranty Deed',
    'Chain verified',
  );

  runSql(EDIT_FIRST_PAYLOAD_SQL, entryId);

  await reopenEntry(phone);
  await phone.expectText('Mismatch');
  const newPhone = await openEntry(await openPhone(account));
  await newPhone.expectText('Mismatch');
});

for (const [name, sql, expectedMessage] of [
  [
    'a removed last version',
    `DELETE FROM journal_versions WHERE entry_id = :'entry_id' AND version = 2;`,
    'A version on this phone is gone from the cloud copy.',
  ],
  [
    'a recomputed chain',
    EDIT_FIRST_PAYLOAD_SQL + RECOMPUTE_HASHES_SQL + RELINK_SECOND_VERSION_SQL + RECOMPUTE_HASHES_SQL,
    'The cloud copy differs from the one on this phone.',
  ],
] as const) {
  test(`${name} is a mismatch only on a device that had the original`, async ({ account, openPhone }) => {
    const entryId = await addEntry(account);
    const phone = await openEntry(await openPhone(account));
    await amendOpenEntry(phone, 'typo', 'Document', 'Grant Deed');
    await waitForReasons(account, entryId, ['typo']);
    const tablet = await openEntry(await openPhone(account));
    await tablet.expectText('Reason: typo', 'Chain verified');

    runSql(sql, entryId);

    await reopenEntry(tablet);
    await tablet.expectText('Mismatch', expectedMessage);
    const newPhone = await openEntry(await openPhone(account));
    await newPhone.expectText('Chain verified');
  });
}

test('the whole-journal check reports a missing number and an unreadable entry', async ({
  account,
  openPhone,
}) => {
  const destroyedId = await addEntry(account);
  const removedId = await addEntry(account);
  await addEntry(account);
  runSql(REMOVE_ENTRY_SQL, removedId);
  runSql(
    `UPDATE journal_versions SET payload = '{"signerName":7}' WHERE entry_id = :'entry_id'`,
    destroyedId,
  );
  const phone = await openPhone(account);

  await phone.openMenuItem('Journal');
  await phone.tap('Verify the journal');

  await phone.expectText('Entry 2 is missing', 'Mismatch in 1 of 2 entries');
  await phone.tap(/Unreadable entry/);
  await phone.expectText('Entry 1', 'Mismatch');
});

test('an entry stays verified after its order is deleted', async ({ account, openPhone }) => {
  const orderId = await addOrder(account, await addCompany(account));
  await addEntry(account, {}, orderId);
  const phone = await openEntry(await openPhone(account));
  await phone.expectText('Okafor signing');

  await account.pushChanges([deleteRow('orders', orderId, Date.now())]);

  await expect(phone.getText('Okafor signing')).toBeHidden();
  await reopenEntry(phone);
  await phone.expectText('Chain verified');
});

test('an amendment that lost to another device is appended to the new head', async ({
  account,
  openPhone,
}) => {
  const entryId = await addEntry(account);
  const phone = await openEntry(await openPhone(account));
  await phone.setOffline(true);
  await amendOpenEntry(phone, 'wrong fee', 'Fee', '6');
  await amendOpenEntry(await openEntry(await openPhone(account)), 'typo', 'Document', 'Grant Deed');
  await waitForReasons(account, entryId, ['typo']);
  await phone.setOffline(false);

  await phone.tap(/couldn’t sync/);
  await phone.tap('Add it as the next amendment');

  await waitForReasons(account, entryId, ['typo', 'wrong fee']);
  await phone.tap('Back');
  await phone.expectText('Chain verified', 'Document: Warranty Deed → Grant Deed', 'Fee: $10.00 → $6.00');
});

test('a held amendment can be kept after the one before it, and its photo, are discarded', async ({
  account,
  openPhone,
}) => {
  const entryId = await addEntry(account);
  const phone = await openEntry(await openPhone(account));
  await phone.setOffline(true);
  await phone.tap('Amend entry');
  await phone.fill('Reason', 'add a photo');
  await addPhoto(phone);
  await phone.tap('Record amendment');
  await amendOpenEntry(phone, 'wrong fee', 'Fee', '6');
  await amendOpenEntry(await openEntry(await openPhone(account)), 'typo', 'Document', 'Grant Deed');
  await waitForReasons(account, entryId, ['typo']);
  await phone.setOffline(false);

  await phone.tap(/couldn’t sync/);
  await phone.tap('Discard');
  await phone.tap('Discard change');

  await waitForReasons(account, entryId, ['typo', 'wrong fee']);
  const payload = (await account.api.getJournalVersions(entryId))[2]!.payload;
  expect(JSON.parse(payload)).toMatchObject({ docTitle: 'Grant Deed', feeCents: 600, photos: [] });
});
