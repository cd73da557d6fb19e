import { TestDevice } from '../../../dev/testing/TestDevice';
import { buildCompanyValues } from '../../domain/companies/company';
import { saveCompany } from '../actions/companies';
import { invoiceOrder } from '../actions/invoices';
import { selectMatchingInvoices } from './invoiceList';

let device: TestDevice;
beforeEach(async () => {
  device = await TestDevice.create();
  device.dispatch(invoiceOrder(device.addCompletedOrder()));
});

it.each(['okafor', 'LO-48213', 'lone ada'])('finds an invoice by %p', query => {
  expect(selectMatchingInvoices(device.state, query)).toHaveLength(1);
});

it('finds an invoice by the new name of its company', () => {
  selectMatchingInvoices(device.state, 'escrow');

  device.dispatch(saveCompany(buildCompanyValues('Lone Oak Escrow'), device.listRows('companies')[0]));

  expect(selectMatchingInvoices(device.state, 'escrow')).toHaveLength(1);
});
