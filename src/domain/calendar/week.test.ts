import { TEST_TIME, TestDevice } from '../../../dev/testing/TestDevice';
import { changeOrderStatus, markDocumentsReturned } from '../../store/actions/orders';
import { selectWeek } from '../../store/selectors/calendar';
import { combineDateAndTime, toInstant } from '../dates';
import { findFirstFreeSlot, findSlotStart, getSlotTime } from './freeSlots';
import { getWeekStart } from './week';

let phone: TestDevice;
beforeEach(async () => {
  phone = await TestDevice.create();
});

function addAppointment(date: string, time: string, durationMinutes = 60) {
  return phone.addOrder({ startsAt: combineDateAndTime(date, time), durationMinutes });
}

function getDay(date: string) {
  return selectWeek(phone.state, getWeekStart(date)).find(day => day.date === date)!;
}

function listBlockHours(date: string) {
  return getDay(date).blocks.map(block => [block.startMinute / 60, block.endMinute / 60]);
}

describe('the week', () => {
  it.each([
    ['2027-01-17', '2027-01-17'],
    ['2027-01-23', '2027-01-17'],
    ['2027-01-01', '2026-12-27'],
  ])('of %s starts on Sunday %s', (date, expectedStart) => {
    expect(getWeekStart(date)).toBe(expectedStart);
  });

  it('shows early and late appointments on their local day', () => {
    addAppointment('2027-01-23', '07:00');
    addAppointment('2027-01-23', '21:00');

    expect(listBlockHours('2027-01-23')).toEqual([
      [7, 8],
      [21, 22],
    ]);
  });

  it.each(['2027-03-14', '2027-03-20', '2027-11-07', '2027-11-13'])(
    'draws 11 PM at 11 PM on %s, in a week with a daylight-saving change',
    date => {
      addAppointment(date, '23:00');

      expect(listBlockHours(date)).toEqual([[23, 24]]);
    },
  );

  it('keeps an appointment visible in the hour that repeats in November', () => {
    addAppointment('2027-11-07', '01:30', 45);

    expect(listBlockHours('2027-11-07')).toEqual([[1.5, 2]]);
  });

  it('continues an appointment past midnight, into the next week', () => {
    addAppointment('2027-01-23', '23:00', 120);

    expect([listBlockHours('2027-01-23'), listBlockHours('2027-01-24')]).toEqual([[[23, 24]], [[0, 1]]]);
  });

  it('does not continue an appointment that ends at midnight', () => {
    addAppointment('2027-01-21', '23:00');

    expect(getDay('2027-01-22').blocks).toEqual([]);
  });

  it('lists an order with a date but no time outside the hours', () => {
    const id = phone.addOrder({ startsAt: null, appointmentDate: '2027-01-22' });

    expect(getDay('2027-01-22')).toMatchObject({ untimedOrders: [{ order: { id } }], blocks: [] });
  });

  it('leaves out an order without a date', () => {
    phone.addOrder({ startsAt: null });

    expect(getDay('2027-01-20').orders).toEqual([]);
  });

  it('lists a cancelled order without blocking its slot', () => {
    phone.dispatch(changeOrderStatus(addAppointment('2027-01-21', '10:00'), 'cancelled'));

    expect(getDay('2027-01-21')).toMatchObject({ orders: [{ status: 'cancelled' }], blocks: [] });
  });
});

describe('a deadline', () => {
  it.each([
    ['00:00', [0, 0.5]],
    ['23:59', [23.5, 24]],
  ])('at %s, weeks after its signing, stays within its day', (time, expectedHours) => {
    phone.addCompletedOrder({ dueBackAt: combineDateAndTime('2027-02-10', time) });

    expect(listBlockHours('2027-02-10')).toEqual([expectedHours]);
  });

  it('disappears once the documents are shipped', () => {
    const orderId = phone.addCompletedOrder({ dueBackAt: combineDateAndTime('2027-01-21', '17:00') });

    phone.dispatch(markDocumentsReturned(orderId, 'shipped', ''));

    expect(getDay('2027-01-21').blocks).toEqual([]);
  });
});

describe('a free slot', () => {
  it('starts on the hour', () => {
    expect(findSlotStart(getDay('2027-01-21'), 14 * 60 + 50)).toBe(14 * 60);
  });

  it('starts after an appointment that ends within the hour', () => {
    addAppointment('2027-01-21', '13:00', 90);

    expect(findSlotStart(getDay('2027-01-21'), 14 * 60 + 50)).toBe(14.5 * 60);
  });

  it('is suggested only where a whole hour is free', () => {
    addAppointment('2027-01-21', '09:00');
    addAppointment('2027-01-21', '10:30');
    addAppointment('2027-01-21', '12:30');

    expect(findFirstFreeSlot(getDay('2027-01-21'), TEST_TIME)).toBe(11.5 * 60);
  });

  it('is suggested from the next full hour today', () => {
    expect(findFirstFreeSlot(getDay('2027-01-20'), TEST_TIME)).toBe(13 * 60);
  });

  it.each([
    ['2027-03-14', '2027-03-14T16:00:00.000Z'],
    ['2027-11-07', '2027-11-07T17:00:00.000Z'],
  ])('at 9 AM on the daylight-saving day %s is %s', (date, expectedInstant) => {
    expect(toInstant(getSlotTime(date, 9 * 60))).toBe(expectedInstant);
  });
});
