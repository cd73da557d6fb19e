import { addJournalEntry, addPortalOrder, checkInOrder } from '../../../dev/testing/checkIn';
import { buildOrderInput } from '../../../dev/testing/rowBuilders';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { selectInvoiceSummaries } from '../selectors/invoices';
import { undoCheckIn } from './checkIn';
import { invoiceOrder } from './invoices';
import { changeOrderStatus, editOrder, markDocumentsReturned } from './orders';
import { recordDeposit, recordPaidNow } from './payments';

const ANSWERS = { actCount: 2, arrivalMiles: '24' };

let device: TestDevice;
beforeEach(async () => {
  device = await TestDevice.create();
});

function describeRecords(source: TestDevice) {
  return {
    miles: source.listRows('trips').map(trip => trip.miles),
    draftCount: source.listRows('journalDrafts').length,
    checkInCount: source.listRows('orderEvents').filter(event => event.kind === 'checked_in').length,
    invoiceStatuses: selectInvoiceSummaries(source.state)
      .map(invoice => invoice.status)
      .sort(),
    unsyncedCount: source.state.sync.outbox.length,
  };
}

describe('Undo', () => {
  it('deletes the trip and the drafts, voids the invoice and reopens the order', async () => {
    const orderId = addPortalOrder(device);

    device.dispatch(undoCheckIn(checkInOrder(device, orderId, ANSWERS)));
    await device.sync();

    expect(describeRecords(device)).toEqual({
      miles: [],
      draftCount: 0,
      checkInCount: 0,
      invoiceStatuses: ['void'],
      unsyncedCount: 0,
    });
    expect(device.getRow('orders', orderId)).toMatchObject({
      status: 'scheduled',
      documentsStatus: 'unsigned',
      appointmentNumber: 2,
    });
  });

  it('lets a second check-in create its own trip, drafts and invoice', async () => {
    const orderId = addPortalOrder(device);
    device.dispatch(undoCheckIn(checkInOrder(device, orderId, ANSWERS)));

    checkInOrder(device, orderId, { actCount: 3, arrivalMiles: '30' });
    await device.sync();

    expect(describeRecords(device)).toEqual({
      miles: [30],
      draftCount: 3,
      checkInCount: 1,
      invoiceStatuses: ['sent', 'void'],
      unsyncedCount: 0,
    });
  });

  it('restores the time and the deadline of a rescheduled order, and removes its fee', () => {
    const schedule = { startsAt: '2027-01-20T17:00:00.000Z', dueBackAt: '2027-01-21T01:00:00.000Z' };
    const orderId = device.addOrder(schedule);
    const checkIn = checkInOrder(device, orderId, {
      outcome: 'rescheduled',
      newDate: '2027-01-22',
      newTime: '14:00',
      hasDriven: true,
      tripFee: '50',
    });

    device.dispatch(undoCheckIn(checkIn));

    expect(device.getRow('orders', orderId)).toMatchObject(schedule);
    expect(device.listRows('orderFees')).toEqual([]);
  });

  it('keeps the payment and the entry that preceded the check-in', () => {
    const orderId = device.addOrder();
    device.dispatch(recordPaidNow(orderId, 'cash'));
    addJournalEntry(device, orderId);

    device.dispatch(undoCheckIn(checkInOrder(device, orderId, ANSWERS)));

    expect(describeRecords(device)).toMatchObject({ draftCount: 0, invoiceStatuses: ['paid'] });
    expect(device.listRows('journalEntries')).toHaveLength(1);
  });

  it.each([
    ['an invoice', (orderId: string) => device.dispatch(invoiceOrder(orderId))],
    ['a journal entry', (orderId: string) => addJournalEntry(device, orderId)],
    [
      'returning the documents',
      (orderId: string) => device.dispatch(markDocumentsReturned(orderId, 'scanned', '')),
    ],
    ['a status change', (orderId: string) => device.dispatch(changeOrderStatus(orderId, 'cancelled'))],
  ])('is refused after %s', (_name, changeOrder) => {
    const orderId = device.addOrder();
    const checkIn = checkInOrder(device, orderId, ANSWERS);

    changeOrder(orderId);

    expect(() => device.dispatch(undoCheckIn(checkIn))).toThrow('can’t be undone');
  });

  it('is refused after a payment on the portal invoice', () => {
    const checkIn = checkInOrder(device, addPortalOrder(device));
    const invoiceIds = device.listRows('invoices').map(invoice => invoice.id);

    device.dispatch(
      recordDeposit(invoiceIds, 5000, { receivedOn: '2027-01-20', method: 'check', reference: '' }),
    );

    expect(() => device.dispatch(undoCheckIn(checkIn))).toThrow('can’t be undone');
  });
});

describe('two offline devices', () => {
  async function syncDevices(tablet: TestDevice) {
    await device.sync();
    await tablet.sync();
    await device.sync();
  }

  it('that check in one appointment make one trip, one set of drafts and one invoice', async () => {
    const orderId = addPortalOrder(device);
    const tablet = await device.addSecondDevice();

    checkInOrder(device, orderId, ANSWERS);
    checkInOrder(tablet, orderId, { ...ANSWERS, arrivalMiles: '26' });
    await syncDevices(tablet);

    const expected = {
      miles: [24],
      draftCount: 2,
      checkInCount: 1,
      invoiceStatuses: ['sent'],
      unsyncedCount: 0,
    };
    expect([device, tablet].map(describeRecords)).toEqual([expected, expected]);
  });

  it('lose the drafts of both check-ins on Undo', async () => {
    const orderId = device.addOrder();
    const tablet = await device.addSecondDevice();
    const checkIn = checkInOrder(device, orderId, { actCount: 1 });
    checkInOrder(tablet, orderId, { actCount: 4, arrivalMiles: '24' });
    await syncDevices(tablet);

    device.dispatch(undoCheckIn(checkIn));
    await syncDevices(tablet);

    expect(describeRecords(tablet)).toMatchObject({ miles: [], draftCount: 0, checkInCount: 0 });
  });

  it('log a second drive when one moved the order that the other checked in', async () => {
    const orderId = device.addOrder();
    const tablet = await device.addSecondDevice();
    checkInOrder(device, orderId, { outcome: 'no_show', arrivalMiles: '24' });
    tablet.dispatch(
      editOrder(tablet.getRow('orders', orderId), buildOrderInput({ startsAt: '2027-01-20T19:00:00.000Z' })),
    );
    await syncDevices(tablet);

    checkInOrder(device, orderId, { arrivalMiles: '26' });

    expect(describeRecords(device).miles).toEqual([24, 26]);
  });
});
