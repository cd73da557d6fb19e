import { checkInOrder, getCheckInContext, parseCheckInAnswers } from '../../../dev/testing/checkIn';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { createRow, updateRow } from '../../domain/changes';
import type { CheckInFormValues } from '../../domain/checkIn/checkInForm';
import { suggestMiles } from '../../domain/checkIn/milesSuggestion';
import { combineDateAndTime } from '../../domain/dates';
import { createId } from '../../domain/ids';
import { sumBy } from '../../domain/numbers';
import type { Order } from '../../types/api';
import { undoCheckIn } from './checkIn';
import { changeOrderStatus } from './orders';

const FIRST_ADDRESS = '418 Larkspur Dr, Round Rock, TX 78664';

let device: TestDevice;
let firstId: string;
let secondId: string;
let thirdId: string;

beforeEach(async () => {
  device = await TestDevice.create();
  firstId = addSigning('09:00', FIRST_ADDRESS);
  secondId = addSigning('12:00', '2209 Alder Ct, Pflugerville, TX 78660');
  thirdId = addSigning('15:00', '77 Heron Cv, Hutto, TX 78634');
});

function addSigning(timeOfDay: string, address: string) {
  return device.addOrder({ address, startsAt: combineDateAndTime('2027-01-19', timeOfDay) });
}

function storeEstimate(orderId: string, estimate: Partial<Order>) {
  device.account.replica.commit('Estimated', [
    updateRow('orders', device.getRow('orders', orderId), estimate),
  ]);
}

function listSuggestions(orderId: string, answers: Partial<CheckInFormValues> = {}) {
  return parseCheckInAnswers(device, orderId, answers).legs.map(leg =>
    suggestMiles(leg, getCheckInContext(device, orderId)),
  );
}

const sumMiles = () => sumBy(device.listRows('trips'), trip => trip.miles);

describe('a loop of 20 + 6 + 5 + 24 miles', () => {
  beforeEach(() => {
    checkInOrder(device, firstId, { isGoingToNextVisit: true, arrivalMiles: '20' });
    checkInOrder(device, secondId, { isGoingToNextVisit: true, arrivalMiles: '6' });
    checkInOrder(device, thirdId, { arrivalMiles: '5', returnMiles: '24' });
  });

  it('logs 55', () => {
    expect(sumMiles()).toBe(55);
  });

  it('suggests 40 for a later visit to the first address alone, however it is typed', () => {
    const orderId = device.addOrder({ address: '418 larkspur drive round rock tx 78664' });
    storeEstimate(orderId, { estimatedMiles: 12 });

    expect(listSuggestions(orderId)).toEqual([{ milesText: '40', source: 'Round trip, as on Jan 19' }]);
  });

  it('suggests 48 for the last address, from the drive home', () => {
    const orderId = device.addOrder({ address: device.getRow('orders', thirdId).address });

    expect(listSuggestions(orderId)).toMatchObject([{ milesText: '48' }]);
  });
});

it('logs 55 for that loop when each check-in first assumed a drive home', () => {
  checkInOrder(device, firstId, { arrivalMiles: '40' });
  checkInOrder(device, secondId, { isFromPreviousVisit: true, arrivalMiles: '6', returnMiles: '22' });
  checkInOrder(device, thirdId, { isFromPreviousVisit: true, arrivalMiles: '5', returnMiles: '24' });

  expect(sumMiles()).toBe(55);
});

it('restores the previous round trip on Undo', () => {
  checkInOrder(device, firstId, { arrivalMiles: '40' });

  device.dispatch(
    undoCheckIn(checkInOrder(device, secondId, { isFromPreviousVisit: true, arrivalMiles: '6' })),
  );

  expect(device.listRows('trips')).toMatchObject([{ miles: 40, roundTrip: true }]);
});

it('logs no drive home when the next signing was checked in first, coming from this one', () => {
  checkInOrder(device, secondId, { isFromPreviousVisit: true, arrivalMiles: '6' });

  expect(parseCheckInAnswers(device, firstId).legs).toMatchObject([{ roundTrip: false }]);
});

it('does not offer a cancelled signing as the previous one', () => {
  device.dispatch(changeOrderStatus(firstId, 'cancelled'));

  expect(getCheckInContext(device, secondId).itinerary.previousVisit).toBeUndefined();
});

it('starts from a signing that was moved to another day after the drive', () => {
  checkInOrder(device, firstId, {
    outcome: 'rescheduled',
    newDate: '2027-01-25',
    newTime: '09:00',
    hasDriven: true,
    isGoingToNextVisit: true,
    arrivalMiles: '20',
  });

  expect(parseCheckInAnswers(device, secondId).legs[0]?.origin.address).toBe(FIRST_ADDRESS);
});

it('suggests twice the stored estimate without an earlier trip', () => {
  storeEstimate(firstId, { estimatedMiles: 12.2 });

  expect(listSuggestions(firstId)).toEqual([{ milesText: '24.4', source: 'Round trip, estimated' }]);
});

it('estimates the leg between two signings from their stored centroids', () => {
  storeEstimate(firstId, { estimatedMiles: 22.6, latitude: 30.5145, longitude: -97.668 });
  storeEstimate(secondId, { estimatedMiles: 17.7, latitude: 30.4421, longitude: -97.6299 });

  expect(listSuggestions(secondId, { isFromPreviousVisit: true })).toMatchObject([
    { milesText: '7.1' },
    { milesText: '17.7' },
  ]);
});

it('logs no trip when there is no estimate and no miles are typed', () => {
  checkInOrder(device, firstId);

  expect(device.listRows('trips')).toEqual([]);
});

it('does not repeat a trip that was logged by hand', () => {
  storeEstimate(firstId, { estimatedMiles: 12 });
  const route = { origin: 'Home', destination: FIRST_ADDRESS, miles: 25, roundTrip: true };
  device.account.replica.commit('Logged a trip', [
    createRow('trips', createId(), { ...route, orderId: firstId, date: '2027-01-19', purpose: '' }),
  ]);

  checkInOrder(device, firstId);

  expect(sumMiles()).toBe(25);
});
