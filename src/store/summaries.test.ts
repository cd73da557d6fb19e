import { buildInvoice, buildPayment } from '../../dev/testing/rowBuilders';
import { TestDevice } from '../../dev/testing/TestDevice';
import { buildCompanyValues } from '../domain/companies/company';
import type { RecordType } from '../types/api';
import type { Row } from '../types/records';
import { saveCompany } from './actions/companies';
import { addOrderFee } from './actions/orders';
import { deleteRows } from './actions/rows';
import { rowsChanged } from './tables';

let device: TestDevice;
beforeEach(async () => {
  device = await TestDevice.create();
});

function publishRow(type: RecordType, row: Row) {
  device.dispatch(rowsChanged([{ type, rowsById: new Map([[row.id, row]]) }]));
}

it('counts a payment that was pulled before its invoice', () => {
  const invoice = buildInvoice();

  publishRow('payments', buildPayment(15000, { invoiceId: invoice.id }));
  publishRow('invoices', invoice);

  expect(device.state.summaries.invoices.get(invoice.id)?.status).toBe('paid');
});

it('shows a renamed company on its orders', () => {
  const orderId = device.addOrder();

  device.dispatch(saveCompany(buildCompanyValues('Lone Oak Escrow'), device.listRows('companies')[0]));

  expect(device.state.summaries.orders.get(orderId)?.company?.name).toBe('Lone Oak Escrow');
});

it('stops counting a deleted fee', () => {
  const orderId = device.addOrder();
  device.dispatch(addOrderFee(orderId, 'trip', 5000));

  device.dispatch(deleteRows('orderFees', [device.listRows('orderFees')[0]!.id], 'a fee'));

  expect(device.state.summaries.orders.get(orderId)?.toInvoiceCents).toBe(0);
});

it('keeps the summary object of an order that a save does not affect', () => {
  const orderId = device.addOrder();
  const summary = device.state.summaries.orders.get(orderId);

  device.addCompletedOrder();

  expect(device.state.summaries.orders.get(orderId)).toBe(summary);
});
