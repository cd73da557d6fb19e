import { checkInOrder } from '../../dev/testing/checkIn';
import { buildOrderInput } from '../../dev/testing/rowBuilders';
import { TEST_TIME, TestDevice } from '../../dev/testing/TestDevice';
import { combineDateAndTime, DAY_MS, formatDate, HOUR_MS, toInstant } from '../domain/dates';
import { editOrder, markDocumentsReturned } from '../store/actions/orders';
import { updateProfile } from '../store/actions/profile';
import { deleteRows } from '../store/actions/rows';
import { ReminderScheduler } from './ReminderScheduler';

const SCHEDULE = {
  startsAt: combineDateAndTime('2027-01-20', '15:00'),
  dueBackAt: combineDateAndTime('2027-01-21', '17:00'),
};

let device: TestDevice;
let abortController: AbortController;
let scheduler: ReminderScheduler;

beforeEach(async () => {
  device = await TestDevice.create();
  abortController = new AbortController();
  scheduler = new ReminderScheduler(device.account, abortController.signal);
});

/** Reconciles, and returns the kind and local time of each scheduled reminder. */
async function reconcileReminders() {
  await scheduler.reconcileReminders();
  return [...device.services.push.scheduled.values()]
    .sort((a, b) => a.fireAt - b.fireAt)
    .map(({ kind, fireAt }) => `${kind} ${formatDate(toInstant(fireAt), 'MMM d HH:mm')}`);
}

function moveOrder(source: TestDevice, orderId: string, date: string, timeOfDay: string) {
  const input = buildOrderInput({ startsAt: combineDateAndTime(date, timeOfDay) });
  source.dispatch(editOrder(source.getRow('orders', orderId), input));
}

it('schedules the appointment reminder, the check-in prompt and the deadline alert', async () => {
  device.addOrder(SCHEDULE);

  expect(await reconcileReminders()).toEqual([
    'appointment Jan 20 14:00',
    'checkin Jan 20 16:30',
    'deadline Jan 21 15:00',
  ]);
});

it('counts elapsed time across the start of daylight saving', async () => {
  device.addOrder({ startsAt: '2027-03-14T01:00:00-08:00', dueBackAt: '2027-03-14T04:30:00-07:00' });

  expect(await reconcileReminders()).toEqual([
    'appointment Mar 14 00:00',
    'deadline Mar 14 01:30',
    'checkin Mar 14 03:30',
  ]);
});

it('counts elapsed time across the end of daylight saving', async () => {
  device.addOrder({ startsAt: '2027-11-07T00:30:00-07:00', durationMinutes: 180 });

  expect(await reconcileReminders()).toEqual(['appointment Nov 6 23:30', 'checkin Nov 7 03:00']);
});

it('keeps the local time of a signing booked before a daylight-saving change', async () => {
  device.addOrder({ startsAt: combineDateAndTime('2027-03-15', '09:00') });

  expect(await reconcileReminders()).toEqual(['appointment Mar 15 08:00', 'checkin Mar 15 10:30']);
});

it('schedules only the soonest 24', async () => {
  for (let dayOffset = 2; dayOffset <= 20; dayOffset += 1) {
    device.addOrder({ startsAt: toInstant(TEST_TIME + dayOffset * DAY_MS) });
  }
  await reconcileReminders();

  device.addOrder({ startsAt: toInstant(TEST_TIME + DAY_MS) });
  const reminders = await reconcileReminders();

  expect(reminders).toHaveLength(24);
  expect(reminders[0]).toBe('appointment Jan 21 11:40');
});

it('asks for permission only once there is an order', async () => {
  await reconcileReminders();
  expect(device.services.push.permission).toBe('undetermined');

  device.addOrder({ startsAt: null });
  await reconcileReminders();

  expect(device.services.push.permission).toBe('granted');
});

it('schedules nothing until a denied permission is granted', async () => {
  device.services.push.permission = 'denied';
  device.addOrder(SCHEDULE);
  expect(await reconcileReminders()).toEqual([]);

  device.services.push.permission = 'granted';

  expect(await reconcileReminders()).toHaveLength(3);
});

describe('scheduled reminders', () => {
  let orderId: string;
  beforeEach(async () => {
    orderId = device.addOrder(SCHEDULE);
    await reconcileReminders();
  });

  it('follow an edit from another device', async () => {
    const tablet = await device.addSecondDevice();
    moveOrder(tablet, orderId, '2027-01-22', '10:00');
    await tablet.sync();

    await device.sync();

    expect(await reconcileReminders()).toEqual(['appointment Jan 22 09:00', 'checkin Jan 22 11:30']);
  });

  it('follow a reschedule at check-in', async () => {
    checkInOrder(device, orderId, { outcome: 'rescheduled', newDate: '2027-01-25', newTime: '18:00' });

    expect(await reconcileReminders()).toEqual(['appointment Jan 25 17:00', 'checkin Jan 25 19:30']);
  });

  it('are cancelled when the signing moves into the past', async () => {
    moveOrder(device, orderId, '2027-01-20', '08:00');

    expect(await reconcileReminders()).toEqual([]);
  });

  it('keep only the deadline alert until the signed documents are returned', async () => {
    checkInOrder(device, orderId, { documentsStatus: 'with_me' });
    expect(await reconcileReminders()).toEqual(['deadline Jan 21 15:00']);

    device.dispatch(markDocumentsReturned(orderId, 'scanned', ''));

    expect(await reconcileReminders()).toEqual([]);
  });

  it('are cancelled at the next launch when the order was deleted', async () => {
    device.dispatch(deleteRows('orders', [orderId], 'the order'));

    await device.restart();
    scheduler = new ReminderScheduler(device.account, abortController.signal);

    expect(await reconcileReminders()).toEqual([]);
  });

  it.each([
    ['appointmentRemindersEnabled', ['checkin Jan 20 16:30', 'deadline Jan 21 15:00']],
    ['checkInPromptsEnabled', ['appointment Jan 20 14:00', 'deadline Jan 21 15:00']],
    ['deadlineAlertsEnabled', ['appointment Jan 20 14:00', 'checkin Jan 20 16:30']],
  ])('obey %s', async (toggleName, expectedReminders) => {
    device.dispatch(updateProfile({ [toggleName]: false }));

    expect(await reconcileReminders()).toEqual(expectedReminders);
  });

  it('stay on display after they fire, until the check-in is saved', async () => {
    const { push, clock } = device.services;
    clock.offsetMs = 4 * HOUR_MS;
    push.fireDueReminders(clock.now());
    await reconcileReminders();
    expect(push.displayed.size).toBe(2);

    checkInOrder(device, orderId);
    await reconcileReminders();

    expect(push.displayed.size).toBe(0);
  });

  it('are cleared by a sign-out, and not scheduled again', async () => {
    abortController.abort();
    await device.account.endSession('signedOut');

    expect(await reconcileReminders()).toEqual([]);
  });
});
