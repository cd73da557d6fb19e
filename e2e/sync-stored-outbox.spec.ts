// An outbox can be older than the server that receives it.
import { expect, test } from '@playwright/test';

import { signInTestUser, type TestLogin } from '../dev/demo/testLogin';
import { toLocalFile } from '../dev/memory/blobFileService';
import { createHttpServices } from '../dev/testing/httpServices';
import { installStorageFixture, readStorageFixture } from '../dev/testing/storageFixtures/storageFixture';
import { Account } from '../src/session/Account';
import { RECORD_TYPES, type Tables } from '../src/store/tables';
import type { Change } from '../src/types/api';
import { ADDRESSES } from './support/environment';

const SERVER_ASSIGNED_FIELDS = [
  'id',
  'createdAt',
  'updatedAt',
  'syncVersion',
  'number',
  'emailedAt',
  'uploadedAt',
  'seq',
];

function buildConfirmedRowCreations(tables: Tables): Change[] {
  return RECORD_TYPES.filter(type => type !== 'profiles').flatMap(type =>
    [...tables[type].byId.values()]
      .filter(row => row.syncVersion > 0)
      .map(row => {
        const values = Object.entries(row).filter(([field]) => !SERVER_ASSIGNED_FIELDS.includes(field));
        return { type, id: row.id, operation: 'create', values: Object.fromEntries(values) };
      }),
  );
}

let login: TestLogin;
let account: Account;

// The fixture's confirmed rows move to a new account. A sign-out then leaves only its outbox on the phone.
test.beforeEach(async () => {
  login = await signInTestUser(ADDRESSES.apiUrl);
  const services = createHttpServices(ADDRESSES.apiUrl);
  installStorageFixture(services.recordStorage, login.session.ownerId, readStorageFixture(1));
  const storedAccount = await Account.open(services, login.session, () => {});
  const { tables } = storedAccount.store.getState();
  await login.pushChanges(buildConfirmedRowCreations(tables));
  for (const attachment of tables.attachments.byId.values()) {
    const file = toLocalFile(new Blob(['%PDF-1.7']), attachment.fileName);
    await services.files.importFile(file, storedAccount.fileTransfers.getPath(attachment));
  }
  await storedAccount.endSession('signedOut');
  account = await Account.open(services, login.session, () => {});
});
test.afterEach(() => account.close());

test('the server accepts the pending changeset of a version 1 outbox', async () => {
  await account.syncEngine.synchronize();

  const { records } = await login.api.pullRecords('');
  expect(records.orders.map(order => order.fileNumber)).toContain('LO-48377');
});

test('the server accepts the pending upload of a version 1 outbox', async () => {
  await account.syncEngine.synchronize();
  await account.fileTransfers.transferFiles();

  const { records } = await login.api.pullRecords('');
  expect(records.attachments).toMatchObject([{ uploadedAt: expect.any(String) }]);
});

test('the server rejects the rejected changeset of a version 1 outbox for the same reason', async () => {
  account.replica.getOutbox().forEach(entry => account.replica.retryEntry(entry));

  await account.syncEngine.synchronize();

  expect(account.replica.getOutbox()).toMatchObject([{ rejection: { code: 'charge_already_invoiced' } }]);
});
