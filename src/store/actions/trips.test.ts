import { addTrip } from '../../../dev/testing/expenses';
import { TestDevice } from '../../../dev/testing/TestDevice';
import {
  buildNewTripValues,
  changeRoundTrip,
  toTripFormValues,
  tripFormSchema,
} from '../../domain/mileage/tripForm';
import type { Order } from '../../types/api';
import { selectProfile } from '../selectors/profile';
import { deleteTrip, fetchOneWayMiles, saveTrip } from './trips';

let phone: TestDevice;
beforeEach(async () => {
  phone = await TestDevice.create();
});

function buildValuesForOrder(overrides: Partial<Order> = {}) {
  return buildNewTripValues(
    { ...phone.getRow('orders', phone.addOrder()), estimatedMiles: 19.3, ...overrides },
    {
      today: '2027-01-25',
      homeAddress: selectProfile(phone.state).homeAddress,
      trips: phone.listRows('trips'),
    },
  );
}

describe('the form of a trip for an order', () => {
  it('starts as a round trip from home on the appointment date', () => {
    expect(tripFormSchema.parse(buildValuesForOrder())).toEqual({
      orderId: phone.listRows('orders')[0]!.id,
      date: '2027-01-20',
      origin: '900 Pecan St, Austin, TX 78701',
      destination: '418 Larkspur Dr, Round Rock, TX 78664',
      roundTrip: true,
      miles: 38.6,
      purpose: 'Signing for Okafor',
    });
  });

  it('prefers the miles last driven to that address', () => {
    addTrip(phone, { miles: 20, roundTrip: false });

    expect(buildValuesForOrder().miles).toBe('40');
  });

  it('uses today for an order without a date', () => {
    expect(buildValuesForOrder({ startsAt: null }).date).toBe('2027-01-25');
  });

  it('halves suggested miles for one way', () => {
    expect(changeRoundTrip(buildValuesForOrder(), false).miles).toBe('19.3');
  });

  it('keeps typed miles for one way', () => {
    const typedValues = { roundTrip: true, miles: '41', suggestedOneWayMiles: null };

    expect(changeRoundTrip(typedValues, false)).toEqual({ roundTrip: false });
  });

  it.each(['', '0', '12,5', '12.55', '-3', '20001'])('rejects %p miles', miles => {
    const result = tripFormSchema.safeParse({ ...buildValuesForOrder(), miles });

    expect(result.error?.issues).toMatchObject([{ path: ['miles'] }]);
  });
});

it('keeps edits to different fields of a trip from two devices', async () => {
  const trip = addTrip(phone);
  const tablet = await phone.addSecondDevice();
  const values = toTripFormValues(trip);

  tablet.dispatch(saveTrip(tripFormSchema.parse({ ...values, purpose: 'Bank deposit' }), trip));
  phone.dispatch(saveTrip(tripFormSchema.parse({ ...values, miles: '31.5' }), trip));
  await tablet.sync();
  await phone.sync();

  expect(phone.listRows('trips')).toMatchObject([{ purpose: 'Bank deposit', miles: 31.5 }]);
});

it('refuses an edit to a deleted trip', () => {
  const trip = addTrip(phone);
  phone.dispatch(deleteTrip(trip));

  expect(() => phone.dispatch(saveTrip({ ...trip, miles: 5 }, trip))).toThrow('This trip was deleted.');
});

it('estimates a route that was driven before without a connection', async () => {
  const { origin, destination } = addTrip(phone);
  phone.services.network.state = 'offline';

  expect(await phone.dispatch(fetchOneWayMiles(destination, origin))).toBe(12);
});
