import {
  addJournalEntry,
  addPortalOrder,
  checkInOrder,
  parseCheckInAnswers,
} from '../../../dev/testing/checkIn';
import { TEST_TIME, TestDevice } from '../../../dev/testing/TestDevice';
import { describeCheckInPlan } from '../../domain/checkIn/checkInPreview';
import { DAY_MS } from '../../domain/dates';
import { selectAgenda, selectOrderSummary } from '../selectors/orders';
import { getChildRows } from '../tables';
import { saveCheckIn } from './checkIn';
import { invoiceOrder } from './invoices';
import { markDocumentsReturned } from './orders';
import { recordPaidNow } from './payments';

const COUPLE = { signerNames: ['Ada Okafor', 'Emeka Okafor'] };
const NEW_TIME = { outcome: 'rescheduled', newDate: '2027-01-22', newTime: '14:00' } as const;

let device: TestDevice;
beforeEach(async () => {
  device = await TestDevice.create();
});

const getSummary = (orderId: string) => selectOrderSummary(device.state, orderId);
const listDrafts = (orderId: string) => getChildRows(device.state.tables.journalDrafts, orderId);

describe('a completed signing', () => {
  it('updates the order, its history, the trip and the drafts in one changeset', async () => {
    const orderId = device.addOrder(COUPLE);
    await device.sync();

    checkInOrder(device, orderId, {
      arrivalMiles: '24',
      documentsStatus: 'shipped',
      trackingNumber: '986578788855',
    });

    expect(device.state.sync.outbox).toHaveLength(1);
    expect(device.getRow('orders', orderId)).toMatchObject({
      status: 'completed',
      documentsStatus: 'shipped',
    });
    expect(device.listRows('orderEvents').at(-1)).toMatchObject({
      actCount: 2,
      detail: 'Shipped with FedEx · 986578788855',
    });
    expect(device.listRows('trips')).toMatchObject([
      { orderId, date: '2027-01-20', miles: 24, roundTrip: true },
    ]);
    expect(listDrafts(orderId).map(draft => draft.signerName)).toEqual(COUPLE.signerNames);
  });

  it('keeps the documents on Today until they are returned', () => {
    const orderId = device.addOrder();
    checkInOrder(device, orderId);
    expect(selectAgenda(device.state, TEST_TIME).documentsToReturn).toHaveLength(1);

    device.dispatch(markDocumentsReturned(orderId, 'dropped_off', ''));

    expect(selectAgenda(device.state, TEST_TIME).documentsToReturn).toEqual([]);
  });

  it('issues the invoice of a portal company as sent', () => {
    const orderId = addPortalOrder(device);

    checkInOrder(device, orderId);

    expect(getSummary(orderId)).toMatchObject({
      toInvoiceCents: 0,
      invoices: [{ status: 'sent', totalCents: 15000 }],
    });
  });

  it('issues no second invoice when a portal company was billed in advance', () => {
    const orderId = addPortalOrder(device);
    device.dispatch(invoiceOrder(orderId));

    checkInOrder(device, orderId);

    expect(device.listRows('invoices')).toHaveLength(1);
  });

  it('makes an order that was paid in advance paid', () => {
    const orderId = device.addOrder();
    device.dispatch(recordPaidNow(orderId, 'cash'));

    checkInOrder(device, orderId);

    expect(getSummary(orderId)?.status).toBe('paid');
  });

  it('dates the trip and the drafts of a late check-in on the day of the signing', () => {
    const orderId = device.addOrder({ startsAt: '2027-01-01T05:00:00.000Z' });

    checkInOrder(device, orderId, { arrivalMiles: '24' });

    expect(device.listRows('trips')).toMatchObject([{ date: '2026-12-31' }]);
    expect(listDrafts(orderId)).toMatchObject([{ performedAt: '2027-01-01T05:00:00.000Z' }]);
  });

  it('dates an order without an appointment on the day of its check-in', () => {
    const orderId = device.addOrder({ startsAt: null });
    device.services.clock.offsetMs = 3 * DAY_MS;

    checkInOrder(device, orderId);

    expect(device.getRow('orders', orderId).appointmentDate).toBe('2027-01-23');
  });
});

describe('a rescheduled signing', () => {
  it('is scheduled at its new time, without a trip or drafts', () => {
    const orderId = device.addOrder();

    checkInOrder(device, orderId, { ...NEW_TIME, arrivalMiles: '24' });

    expect(device.getRow('orders', orderId)).toMatchObject({
      status: 'scheduled',
      startsAt: '2027-01-22T22:00:00.000Z',
    });
    expect([...device.listRows('trips'), ...listDrafts(orderId)]).toEqual([]);
  });

  it('loses its time when the new one is not set yet', () => {
    const orderId = device.addOrder();

    checkInOrder(device, orderId, { ...NEW_TIME, hasNewTime: false });

    expect(device.getRow('orders', orderId)).toMatchObject({
      status: 'rescheduled',
      startsAt: null,
      appointmentDate: null,
    });
  });

  it('loses a deadline that falls before the new time', () => {
    const orderId = device.addOrder({ dueBackAt: '2027-01-21T01:00:00.000Z' });

    checkInOrder(device, orderId, NEW_TIME);

    expect(device.getRow('orders', orderId).dueBackAt).toBeNull();
  });

  it('logs each drive when it is rescheduled twice in one day', () => {
    const orderId = device.addOrder();
    const drive = { outcome: 'rescheduled', hasDriven: true, newDate: '2027-01-20' } as const;

    checkInOrder(device, orderId, { ...drive, newTime: '10:30', arrivalMiles: '24', tripFee: '$50' });
    checkInOrder(device, orderId, { ...drive, newTime: '12:00' });
    checkInOrder(device, orderId);

    expect(device.listRows('trips').map(trip => trip.miles)).toEqual([24, 24, 24]);
    expect(getSummary(orderId)?.toInvoiceCents).toBe(20000);
  });
});

it('leaves only the trip fee to invoice after a no-show', () => {
  const orderId = device.addOrder();

  checkInOrder(device, orderId, { outcome: 'no_show', arrivalMiles: '24', tripFee: '50' });

  expect(getSummary(orderId)).toMatchObject({ status: 'no_show', toInvoiceCents: 5000 });
  expect(device.listRows('trips')).toMatchObject([{ miles: 24, purpose: 'Signing for Okafor (no-show)' }]);
});

it('logs a print fee and no trip for a signing cancelled before the drive', () => {
  const orderId = device.addOrder();

  checkInOrder(device, orderId, { outcome: 'cancelled', arrivalMiles: '24', printFee: '25' });

  expect(getSummary(orderId)).toMatchObject({ status: 'cancelled', toInvoiceCents: 2500 });
  expect(device.listRows('trips')).toEqual([]);
});

it.each([{ outcome: 'completed' } as const, NEW_TIME])('saves a double tap on $outcome once', answers => {
  const order = device.getRow('orders', device.addOrder());
  const action = saveCheckIn(
    order,
    parseCheckInAnswers(device, order.id, { ...answers, hasDriven: true, arrivalMiles: '24' }),
  );
  device.dispatch(action);

  expect(() => device.dispatch(action)).toThrow('already checked in');
  expect(device.listRows('trips')).toHaveLength(1);
});

it('says what saving will do', () => {
  const { plan } = checkInOrder(device, addPortalOrder(device), {
    actCount: 2,
    arrivalMiles: '24',
    documentsStatus: 'shipped',
  });

  expect(describeCheckInPlan(plan, '2027-01-20')).toBe(
    'Mark the order completed, log 24 miles, draft 2 journal entries and count $150 as billed through their portal.',
  );
});

describe('the form', () => {
  it.each([
    [{ arrivalMiles: '12,5' }, 'Enter a number like 12 or 12.5'],
    [{ outcome: 'no_show', tripFee: 'fifty' }, 'Enter an amount like 125 or 12.50'],
    [{ outcome: 'rescheduled' }, 'Pick the date'],
    [{ outcome: 'rescheduled', newDate: '2027-01-20', newTime: '09:00' }, 'This is the old time'],
  ] as const)('refuses %j', (answers, expectedMessage) => {
    expect(() => parseCheckInAnswers(device, device.addOrder(), answers)).toThrow(expectedMessage);
  });

  it('ignores the fields that the outcome hides', () => {
    checkInOrder(device, device.addOrder(), { outcome: 'completed', tripFee: '50', printFee: 'invalid' });

    expect(device.listRows('orderFees')).toEqual([]);
  });
});

describe('the suggested acts', () => {
  const suggestActCount = (orderId: string) => parseCheckInAnswers(device, orderId).actCount;

  it('are the median for the same document type and signer count', () => {
    [4, 12, 5].forEach(actCount => checkInOrder(device, device.addOrder(), { actCount }));
    checkInOrder(device, device.addOrder(COUPLE), { actCount: 2 });
    checkInOrder(device, device.addOrder({ docType: 'seller' }), { actCount: 1 });

    expect(suggestActCount(device.addOrder())).toBe(5);
  });

  it.each([
    ['the same signer count', {}, 3],
    ['another signer count', COUPLE, 6],
  ])('come from only the five latest signings with %s', (_name, overrides, expectedCount) => {
    [9, 9, 9, 1, 2, 3, 4, 5].forEach(actCount => checkInOrder(device, device.addOrder(), { actCount }));

    expect(suggestActCount(device.addOrder(overrides))).toBe(expectedCount);
  });

  it('are scaled from another signer count when none matches', () => {
    checkInOrder(device, device.addOrder(), { actCount: 4 });

    expect(suggestActCount(device.addOrder(COUPLE))).toBe(8);
  });

  it('leave out the entries already recorded for the order', () => {
    checkInOrder(device, device.addOrder(COUPLE), { actCount: 4 });
    const orderId = device.addOrder(COUPLE);
    addJournalEntry(device, orderId);
    addJournalEntry(device, orderId);

    checkInOrder(device, orderId);

    expect(listDrafts(orderId).map(draft => draft.signerName)).toEqual(['Emeka Okafor', 'Emeka Okafor']);
  });
});
