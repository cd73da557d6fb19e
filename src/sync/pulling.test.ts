import { TestDevice } from '../../dev/testing/TestDevice';
import { ApiError, NetworkError } from '../services/api';
import { changeOrderStatus } from '../store/actions/orders';

const CURSOR_AHEAD = new ApiError(409, { code: 'cursor_ahead', message: '' });

let phone: TestDevice;
let tablet: TestDevice;
beforeEach(async () => {
  phone = await TestDevice.create();
  tablet = await phone.addSecondDevice();
});

it('does not replace a row with an older version of it', async () => {
  const orderId = phone.addOrder();
  await phone.sync();
  const oldRecords = phone.server.pullRecords('').records;
  phone.dispatch(changeOrderStatus(orderId, 'completed'));
  await phone.sync();

  phone.account.replica.storePulledRows(oldRecords);

  expect(phone.getRow('orders', orderId).status).toBe('completed');
});

it('does not move the cursor past a row that it failed to store', async () => {
  phone.addOrder();
  await phone.sync();
  tablet.services.recordStorage.beforeWrite = key => {
    if (key.startsWith('orders:')) {
      throw new Error('No space left on device');
    }
  };
  await tablet.sync();
  expect(tablet.state.sync.problem).toBe('storage');

  tablet.services.recordStorage.beforeWrite = () => {};
  await tablet.sync();

  expect([tablet.listRows('companies').length, tablet.listRows('orders').length]).toEqual([1, 1]);
});

it('shows the rows of every page once an interrupted pull finishes', async () => {
  phone.addOrder();
  await phone.sync();
  jest
    .spyOn(tablet.account.api, 'pullRecords')
    .mockResolvedValueOnce({ ...phone.server.pullRecords(''), hasMore: true })
    .mockRejectedValueOnce(new NetworkError());
  await tablet.sync();
  expect(tablet.listRows('orders')).toEqual([]);

  await tablet.sync();

  expect(tablet.listRows('orders')).toHaveLength(1);
});

it('shows a pending change on top of a newly pulled row', async () => {
  const orderId = phone.addOrder();
  await phone.sync();
  await tablet.sync();
  tablet.dispatch(changeOrderStatus(orderId, 'cancelled'));
  phone.dispatch(changeOrderStatus(orderId, 'completed'));
  await phone.sync();

  tablet.account.replica.storePulledRows(phone.server.pullRecords('').records);

  expect(tablet.getRow('orders', orderId).status).toBe('cancelled');
});

it('stops with its data when the server reports its cursor as ahead', async () => {
  phone.addOrder();
  phone.services.network.refusal = CURSOR_AHEAD;

  await phone.sync();

  expect(phone.state.sync).toMatchObject({ problem: 'cursorAhead', outbox: [{ rejection: null }] });
  expect(phone.listRows('orders')).toHaveLength(1);
});

it('keeps its records when a restored server has lost the session as well as the cursor', async () => {
  phone.addOrder();
  await phone.sync();
  phone.services.network.refusal = new ApiError(401, { code: 'unauthorized', message: '' });
  await phone.sync();
  await phone.account.endSession(phone.endReason!);

  phone.services.network.refusal = CURSOR_AHEAD;
  await phone.restart();
  await phone.sync();

  expect(phone.state.sync.problem).toBe('cursorAhead');
  expect(phone.listRows('orders')).toHaveLength(1);
});

it('resumes once the server knows its cursor again', async () => {
  phone.services.network.refusal = CURSOR_AHEAD;
  await phone.sync();

  phone.services.network.refusal = null;

  expect(await phone.sync()).toBe(true);
});

it('applies a pending edit once a later page brings its row', async () => {
  const orderId = phone.addOrder();
  await phone.sync();
  phone.dispatch(changeOrderStatus(orderId, 'cancelled'));
  await phone.account.endSession('signedOut');
  await phone.restart();
  const { records } = phone.server.pullRecords('');
  phone.account.replica.storePulledRows({ ...records, orders: [] });
  expect(phone.listRows('orders')).toEqual([]);

  phone.account.replica.storePulledRows(records);

  expect(phone.getRow('orders', orderId).status).toBe('cancelled');
});
