import { buildOrderInput } from '../../../dev/testing/rowBuilders';
import { TEST_TIME, TestDevice } from '../../../dev/testing/TestDevice';
import { selectAgenda } from '../selectors/orders';
import { deleteCompany } from './companies';
import { changeOrderStatus, editOrder, markDocumentsReturned } from './orders';

let device: TestDevice;
beforeEach(async () => {
  device = await TestDevice.create();
});

it('saves an order with a date but no time as accepted', () => {
  const orderId = device.addOrder({ startsAt: null, appointmentDate: '2027-01-22' });

  expect(device.getRow('orders', orderId).status).toBe('accepted');
});

it('schedules a rescheduled order when it gets a new time', () => {
  const orderId = device.addOrder();
  device.dispatch(changeOrderStatus(orderId, 'rescheduled'));

  device.dispatch(
    editOrder(device.getRow('orders', orderId), buildOrderInput({ startsAt: '2027-01-25T17:00:00.000Z' })),
  );

  expect(device.getRow('orders', orderId).status).toBe('scheduled');
});

it('keeps a status that changed while the edit form was open', () => {
  const initialOrder = device.getRow('orders', device.addOrder());
  device.dispatch(changeOrderStatus(initialOrder.id, 'completed'));

  device.dispatch(editOrder(initialOrder, buildOrderInput({ notes: 'Blue ink' })));

  expect(device.getRow('orders', initialOrder.id)).toMatchObject({ status: 'completed', notes: 'Blue ink' });
});

it('reuses a company whose name differs only in case and spacing', () => {
  device.addOrder();

  device.addOrder({ company: { id: null, name: ' lone  oak TITLE' } });

  expect(device.listRows('companies')).toHaveLength(1);
});

it('refuses to delete a company with orders', () => {
  device.addOrder();

  expect(() => device.dispatch(deleteCompany(device.listRows('companies')[0]!))).toThrow('can’t be deleted');
});

it.each([
  ['2027-01-20T18:29:00Z', 0],
  ['2027-01-20T18:30:00Z', 1],
])('at %s has %i pending check-ins for an appointment that ended at 18:00Z', (instant, expectedCount) => {
  device.addOrder();

  expect(selectAgenda(device.state, Date.parse(instant)).pendingCheckIns).toHaveLength(expectedCount);
});

it('lists documents with a deadline until they are marked returned', () => {
  const orderId = device.addCompletedOrder({ dueBackAt: '2027-01-25T01:00:00.000Z' });
  const countBefore = selectAgenda(device.state, TEST_TIME).documentsToReturn.length;

  device.dispatch(markDocumentsReturned(orderId, 'scanned', ''));

  expect([countBefore, selectAgenda(device.state, TEST_TIME).documentsToReturn.length]).toEqual([1, 0]);
});
