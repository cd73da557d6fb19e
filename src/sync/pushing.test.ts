import { buildOrderInput } from '../../dev/testing/rowBuilders';
import { TEST_TIME, TestDevice } from '../../dev/testing/TestDevice';
import { deleteRow, updateRow } from '../domain/changes';
import { buildCompanyValues } from '../domain/companies/company';
import { DAY_MS, toInstant } from '../domain/dates';
import { createId } from '../domain/ids';
import { ApiError } from '../services/api';
import { saveCompany } from '../store/actions/companies';
import { invoiceOrder, markInvoiceSent } from '../store/actions/invoices';
import { changeOrderStatus, editOrder } from '../store/actions/orders';
import { discardRejectedEntry } from '../store/actions/sync';
import { selectRejectedEntries, selectRowSyncStatus } from '../store/selectors/sync';

let phone: TestDevice;
beforeEach(async () => {
  phone = await TestDevice.create();
});
afterEach(() => jest.useRealTimers());

function editNotes(device: TestDevice, orderId: string, notes: string) {
  device.dispatch(editOrder(device.getRow('orders', orderId), buildOrderInput({ notes })));
}

const listStamps = () => phone.state.sync.outbox.map(entry => Date.parse(entry.changeset.updatedAt));

it('stores one action with one write', () => {
  const beforeWrite = (phone.services.recordStorage.beforeWrite = jest.fn());

  phone.addOrder();

  expect(beforeWrite).toHaveBeenCalledTimes(1);
});

it('sends a full outbox in order after a restart', async () => {
  const orderId = phone.addOrder();
  for (let index = 1; index <= 12; index += 1) {
    editNotes(phone, orderId, `edit ${index}`);
  }

  await phone.restart();
  await phone.sync();

  expect(phone.server.listRows('orders')).toMatchObject([{ notes: 'edit 12' }]);
});

it('replays a changeset whose reply was lost without undoing a later edit', async () => {
  const orderId = phone.addOrder();
  const tablet = await phone.addSecondDevice();
  editNotes(phone, orderId, 'first');
  phone.services.network.state = 'losingReplies';
  await phone.sync();
  editNotes(tablet, orderId, 'second');
  await tablet.sync();

  phone.services.network.state = 'online';
  await phone.sync();

  expect(phone.getRow('orders', orderId).notes).toBe('second');
  expect(phone.state.sync.outbox).toEqual([]);
});

it('keeps a status from one device and a note from another', async () => {
  const orderId = phone.addOrder();
  const tablet = await phone.addSecondDevice();
  phone.dispatch(changeOrderStatus(orderId, 'completed'));
  editNotes(tablet, orderId, 'Gate code 4410');

  await phone.sync();
  await tablet.sync();

  expect(tablet.getRow('orders', orderId)).toMatchObject({ status: 'completed', notes: 'Gate code 4410' });
});

it('corrects a wrong clock by the server offset', async () => {
  phone.services.clock.offsetMs = -DAY_MS;
  await phone.sync();

  phone.addOrder();

  expect(listStamps()).toEqual([TEST_TIME]);
});

it('stamps an edit later than the row it edits when the clock moves back', () => {
  const orderId = phone.addOrder();
  phone.services.clock.offsetMs = -DAY_MS;

  editNotes(phone, orderId, 'later');

  expect(listStamps()).toEqual([TEST_TIME, TEST_TIME + 1]);
});

it('stamps an edit later than a pulled row that an older pending edit covers', async () => {
  const orderId = phone.addOrder();
  await phone.sync();
  editNotes(phone, orderId, 'pending');
  const { records } = phone.server.pullRecords('');
  const pulledOrder = { ...records.orders[0]!, updatedAt: toInstant(TEST_TIME + DAY_MS), syncVersion: 99 };
  phone.account.replica.storePulledRows({ ...records, orders: [pulledOrder] });

  editNotes(phone, orderId, 'later');

  expect(listStamps().at(-1)).toBe(TEST_TIME + DAY_MS + 1);
});

it('ignores the server time of a reply that arrived while the app was suspended', async () => {
  phone.account.api.pullRecords = async cursor => {
    const page = await Promise.resolve(phone.server.pullRecords(cursor));
    phone.services.clock.offsetMs = DAY_MS;
    return page;
  };
  await phone.sync();

  phone.addOrder();

  expect(listStamps()).toEqual([TEST_TIME + DAY_MS]);
});

it('strips U+0000 from text', () => {
  expect(phone.getRow('orders', phone.addOrder({ notes: 'a\0b' })).notes).toBe('ab');
});

it.each([429, 503])('retries with backoff after HTTP %i', async status => {
  jest.useFakeTimers();
  phone.addOrder();
  phone.services.network.refusal = new ApiError(status, { code: 'unavailable', message: '' });
  await phone.sync();
  await jest.advanceTimersByTimeAsync(10 * 60_000);

  phone.services.network.refusal = null;
  await jest.advanceTimersByTimeAsync(30_000);

  expect(phone.server.listRows('orders')).toHaveLength(1);
});

it('merges a company that two devices created, without asking', async () => {
  const tablet = await phone.addSecondDevice();
  phone.addOrder();
  tablet.addOrder();
  tablet.addOrder();

  await phone.sync();
  await tablet.sync();

  const companyId = phone.listRows('companies')[0]!.id;
  expect(tablet.listRows('companies')).toMatchObject([{ id: companyId }]);
  expect(tablet.server.listRows('orders')).toMatchObject([{ companyId }, { companyId }, { companyId }]);
});

it('does not merge a duplicate company that was renamed before it synced', async () => {
  const tablet = await phone.addSecondDevice();
  phone.addOrder();
  await phone.sync();
  const companyId = tablet.dispatch(saveCompany(buildCompanyValues('Lone Oak Title')));
  tablet.dispatch(saveCompany(buildCompanyValues('Lone Oak West'), tablet.getRow('companies', companyId)));

  await tablet.sync();

  expect(tablet.server.listRows('companies')).toMatchObject([
    { name: 'Lone Oak Title' },
    { name: 'Lone Oak West' },
  ]);
});

it('ignores the discard of an entry that has left the outbox', async () => {
  phone.addOrder();
  const acceptedEntry = phone.state.sync.outbox[0]!;
  await phone.sync();
  phone.addOrder();

  phone.dispatch(discardRejectedEntry(acceptedEntry));

  expect(phone.state.sync.outbox).toHaveLength(1);
});

describe('while a push is in flight', () => {
  async function syncWithInterruption(interrupt: () => void) {
    jest.spyOn(phone.account.api, 'pushChangeset').mockImplementationOnce(async (changeset, cursor) => {
      interrupt();
      return phone.server.pushChangeset(changeset, cursor);
    });
    await phone.sync();
  }

  it('keeps an action that follows the discard of the pushed entry', async () => {
    phone.dispatch(saveCompany(buildCompanyValues('Summit')));

    await syncWithInterruption(() => {
      phone.dispatch(discardRejectedEntry(phone.state.sync.outbox[0]!));
      phone.addOrder();
    });

    expect(phone.server.listRows('orders')).toHaveLength(1);
  });

  it('sends the changes that replace the pushed entry', async () => {
    const companyId = phone.dispatch(saveCompany(buildCompanyValues('Summit')));
    const notesChange = updateRow('companies', phone.getRow('companies', companyId), { notes: 'Net 30' });
    const entry = phone.state.sync.outbox[0]!;

    await syncWithInterruption(() =>
      phone.account.replica.replaceEntry(entry, [...entry.changeset.changes, notesChange]),
    );

    expect(phone.server.listRows('companies')).toMatchObject([{ notes: 'Net 30' }]);
  });

  it('does not store a discarded entry again when it is rejected', async () => {
    phone.account.replica.commit('Deleted an order', [deleteRow('orders', createId(), TEST_TIME)]);

    await syncWithInterruption(() => phone.dispatch(discardRejectedEntry(phone.state.sync.outbox[0]!)));
    await phone.restart();

    expect(phone.state.sync.outbox).toEqual([]);
  });
});

it('retries a rejected change with the edit that fixes it', async () => {
  const companyId = phone.dispatch(saveCompany(buildCompanyValues('Summit')));
  const tablet = await phone.addSecondDevice();
  tablet.addOrder();
  await tablet.sync();
  const renameCompany = (name: string) =>
    phone.dispatch(saveCompany(buildCompanyValues(name), phone.getRow('companies', companyId)));
  renameCompany('Lone Oak Title');
  await phone.sync();
  expect(selectRowSyncStatus(phone.state, companyId)).toBe('rejected');

  renameCompany('Lone Oak Escrow');
  await phone.sync();

  expect(selectRowSyncStatus(phone.state, companyId)).toBe('synced');
  expect(phone.getRow('companies', companyId).name).toBe('Lone Oak Escrow');
});

describe('after two devices invoice the same charge', () => {
  let invoiceId: string;
  beforeEach(async () => {
    const orderId = phone.addCompletedOrder();
    const tablet = await phone.addSecondDevice();
    tablet.dispatch(invoiceOrder(orderId));
    invoiceId = phone.dispatch(invoiceOrder(orderId));
    await tablet.sync();
  });

  it('shows the second invoice as rejected, with the reason', async () => {
    await phone.sync();

    expect(selectRowSyncStatus(phone.state, invoiceId)).toBe('rejected');
    expect(selectRejectedEntries(phone.state)).toMatchObject([
      { rejection: { code: 'charge_already_invoiced' } },
    ]);
  });

  it('holds later changes to that invoice and lets the others go on', async () => {
    phone.dispatch(markInvoiceSent(invoiceId));
    phone.addOrder();

    await phone.sync();

    expect(phone.state.sync.outbox).toMatchObject([
      { label: 'Invoiced Okafor' },
      { label: 'Invoice: Marked as sent', rejection: null },
    ]);
    expect(phone.server.listRows('orders')).toHaveLength(2);
  });

  it('removes the second invoice when its change is discarded', async () => {
    await phone.sync();

    phone.dispatch(discardRejectedEntry(selectRejectedEntries(phone.state)[0]!));

    expect(phone.listRows('invoices')).toMatchObject([{ number: 'INV-0001' }]);
  });
});
