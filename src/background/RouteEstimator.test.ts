import { buildOrderInput } from '../../dev/testing/rowBuilders';
import { TestDevice } from '../../dev/testing/TestDevice';
import { editOrder } from '../store/actions/orders';
import { updateProfile } from '../store/actions/profile';
import { RouteEstimator } from './RouteEstimator';

const OTHER_ADDRESS = '2209 Alder Ct, Pflugerville, TX 78660';
const OTHER_ESTIMATE = { miles: 30, latitude: 30.44, longitude: -97.63 };

let device: TestDevice;
let orderId: string;
let syncAndEstimate: () => Promise<void>;

beforeEach(async () => {
  device = await TestDevice.create();
  orderId = device.addOrder();
  syncAndEstimate = startEstimator(device);
});

function startEstimator(source: TestDevice) {
  const estimator = new RouteEstimator(source.account, new AbortController().signal);
  return async () => {
    await source.sync();
    await estimator.updateEstimates();
  };
}

function changeAddress(address: string) {
  device.dispatch(editOrder(device.getRow('orders', orderId), buildOrderInput({ address })));
}

const getEstimatedMiles = () => device.getRow('orders', orderId).estimatedMiles;

it('estimates an order saved offline once the phone is online', async () => {
  device.services.network.state = 'offline';
  await syncAndEstimate();

  device.services.network.state = 'online';
  await syncAndEstimate();

  expect(device.getRow('orders', orderId)).toMatchObject({
    estimatedMiles: 12,
    latitude: 30.51,
    longitude: -97.67,
  });
});

it.each([
  ['order', () => changeAddress(OTHER_ADDRESS)],
  ['home', () => device.dispatch(updateProfile({ homeAddress: OTHER_ADDRESS }))],
])('estimates again after the %s address changes', async (_name, changeRoute) => {
  await syncAndEstimate();
  device.services.replies.routeEstimate = OTHER_ESTIMATE;

  changeRoute();
  await syncAndEstimate();

  expect(getEstimatedMiles()).toBe(30);
});

it('restores the estimate of an address that was changed and changed back', async () => {
  await syncAndEstimate();

  changeAddress(OTHER_ADDRESS);
  changeAddress(buildOrderInput().address);
  await syncAndEstimate();

  expect(getEstimatedMiles()).toBe(12);
});

it('drops the reply for an address that changed during the request', async () => {
  jest.spyOn(device.account.api, 'estimateRoute').mockImplementationOnce(async () => {
    changeAddress(OTHER_ADDRESS);
    await device.sync();
    return device.services.replies.routeEstimate;
  });

  await syncAndEstimate();

  expect(getEstimatedMiles()).toBeNull();
});

it('asks once, and writes nothing, for an address that the server cannot locate', async () => {
  device.services.replies.routeEstimate = { miles: null, latitude: null, longitude: null };
  const estimateRoute = jest.spyOn(device.account.api, 'estimateRoute');

  await syncAndEstimate();
  await syncAndEstimate();

  expect(estimateRoute).toHaveBeenCalledTimes(1);
  expect(device.state.sync.outbox).toEqual([]);
});

it('does not overwrite a different estimate from another device', async () => {
  await syncAndEstimate();
  const tablet = await device.addSecondDevice();
  tablet.services.replies.routeEstimate = OTHER_ESTIMATE;
  await startEstimator(tablet)();
  await tablet.sync();

  await syncAndEstimate();

  expect(getEstimatedMiles()).toBe(30);
});
