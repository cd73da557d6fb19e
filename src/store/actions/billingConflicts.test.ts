import { buildOrderInput } from '../../../dev/testing/rowBuilders';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { buildCompanyValues } from '../../domain/companies/company';
import { selectOrderSummary } from '../selectors/orders';
import { selectProfile } from '../selectors/profile';
import { deleteCompany, saveCompany } from './companies';
import { invoiceOrder, saveInvoice, voidInvoice } from './invoices';
import { editOrder } from './orders';
import { editProfile, updateProfile } from './profile';

let device: TestDevice;
beforeEach(async () => {
  device = await TestDevice.create();
});

describe('a write while a form is open', () => {
  it('survives a save of the other business details', () => {
    const initialProfile = selectProfile(device.state);
    device.dispatch(updateProfile({ paymentInstructions: 'Zelle only' }));

    device.dispatch(
      editProfile(initialProfile, { businessName: 'Reyes Notary', paymentInstructions: '' }, 'details'),
    );

    expect(selectProfile(device.state)).toMatchObject({
      businessName: 'Reyes Notary',
      paymentInstructions: 'Zelle only',
    });
  });

  it('prevents billing the same charge twice', () => {
    const invoice = device.getRow('invoices', device.dispatch(invoiceOrder(device.addCompletedOrder())));
    const company = device.getRow('companies', invoice.companyId);

    expect(() => device.dispatch(saveInvoice({ ...invoice, company }))).toThrow(
      'The Okafor line is already on',
    );
  });

  it('prevents editing a deleted company', () => {
    const company = device.getRow('companies', device.dispatch(saveCompany(buildCompanyValues('Lone Oak'))));
    device.dispatch(deleteCompany(company));

    expect(() => device.dispatch(saveCompany(buildCompanyValues('Lone Oak Title'), company))).toThrow(
      'was deleted',
    );
  });
});

describe('the company of an invoiced order', () => {
  function changeCompany(orderId: string) {
    const company = { id: null, name: 'Summit Signing' };
    device.dispatch(editOrder(device.getRow('orders', orderId), buildOrderInput({ company })));
  }

  it('cannot change', () => {
    const orderId = device.addCompletedOrder();
    device.dispatch(invoiceOrder(orderId));

    expect(() => changeCompany(orderId)).toThrow('Void its invoice');
  });

  it('can change once the invoice is void', () => {
    const orderId = device.addCompletedOrder();
    device.dispatch(voidInvoice(device.dispatch(invoiceOrder(orderId))));

    changeCompany(orderId);

    expect(selectOrderSummary(device.state, orderId)?.company?.name).toBe('Summit Signing');
  });
});
