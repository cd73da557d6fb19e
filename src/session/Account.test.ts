import { MEMORY_SESSION } from '../../dev/memory/MemoryServer';
import { TestDevice } from '../../dev/testing/TestDevice';
import { createId } from '../domain/ids';
import { ApiError } from '../services/api';
import { Account } from './Account';

let phone: TestDevice;
beforeEach(async () => {
  phone = await TestDevice.create();
});

const getStore = (name: string) =>
  phone.services.recordStorage.stores.get(`${MEMORY_SESSION.ownerId}.${name}`)!;

function failWrite() {
  throw new Error('No space left on device');
}

it('keeps a full outbox through an expired token', async () => {
  phone.addCompletedOrder();
  phone.services.network.refusal = new ApiError(401, { code: 'unauthorized', message: '' });
  await phone.sync();
  await phone.account.endSession(phone.endReason!);

  phone.services.network.refusal = null;
  await phone.restart();
  await phone.sync();

  expect(phone.server.listRows('orders')).toMatchObject([{ status: 'completed' }]);
});

it('keeps only what has not synced through a sign-out', async () => {
  phone.addOrder({ fileNumber: 'synced' });
  await phone.sync();
  phone.addOrder({ fileNumber: 'unsynced' });

  await phone.account.endSession('signedOut');
  await phone.restart();

  expect(phone.listRows('orders')).toMatchObject([{ fileNumber: 'unsynced' }]);
});

it('wipes everything when the server says that the account was deleted', async () => {
  phone.addOrder();
  phone.services.network.refusal = new ApiError(401, { code: 'account_deleted', message: '' });
  await phone.sync();

  await phone.account.endSession(phone.endReason!);

  expect(['records', 'journal', 'outbox'].map(name => getStore(name).size)).toEqual([0, 0, 0]);
});

it('drops a reply that arrives after sign-out', async () => {
  phone.account.api.pullRecords = async () => {
    await phone.account.endSession('signedOut');
    return phone.server.pullRecords('');
  };

  await phone.sync();

  expect(getStore('records').size).toBe(0);
});

it('stores nothing of an action that finishes after the account is deleted', async () => {
  await phone.account.endSession('accountDeleted');

  expect(() => phone.addOrder()).toThrow('closed');
  expect(getStore('outbox').size).toBe(0);
});

it('shows another owner on the same phone nothing of the first', async () => {
  phone.addOrder();

  const { store } = await Account.open(phone.services, { ...MEMORY_SESSION, ownerId: createId() }, () => {});

  expect([store.getState().tables.orders.byId.size, store.getState().sync.outbox.length]).toEqual([0, 0]);
});

it('fails to open a store with an unreadable row', async () => {
  getStore('records').set(`orders:${createId()}`, '{');

  await expect(phone.restart()).rejects.toThrow('JSON');
});

it('refuses storage from a newer release', async () => {
  getStore('outbox').set('formatVersion', '2');

  await expect(phone.restart()).rejects.toThrow('formatVersion is 2');
});

it('opens on a phone whose storage is full', async () => {
  phone.addOrder();
  phone.services.recordStorage.beforeWrite = failWrite;

  await phone.restart();

  expect(phone.listRows('orders')).toHaveLength(1);
});

it('shows nothing of an action that could not be stored', () => {
  phone.services.recordStorage.beforeWrite = failWrite;

  expect(() => phone.addOrder()).toThrow('No space');
  expect(phone.listRows('orders')).toEqual([]);
});
