import { TestDevice } from '../../../dev/testing/TestDevice';
import { invoiceOrder } from '../../store/actions/invoices';
import { selectOrderSummaries } from '../../store/selectors/orders';
import {
  addChargeLine,
  applyCompanyChoice,
  invoiceFormSchema,
  listAddableCharges,
  listAvailableCharges,
  removeLine,
  toInvoiceFormValues,
} from './invoiceForm';

let device: TestDevice;
beforeEach(async () => {
  device = await TestDevice.create();
});

const getCompany = () => device.listRows('companies')[0]!;
const listCharges = (invoiceId?: string) =>
  listAvailableCharges(selectOrderSummaries(device.state), invoiceId);
const buildFormValues = () => toInvoiceFormValues(device.listRows('invoices')[0], getCompany(), '2027-01-20');

describe('a charge on a draft', () => {
  let orderId: string;
  let invoiceId: string;
  beforeEach(() => {
    orderId = device.addCompletedOrder();
    invoiceId = device.dispatch(invoiceOrder(orderId));
  });

  it('can be added again after its line is removed', () => {
    const values = buildFormValues();

    expect(listAddableCharges(removeLine(values, values.lines[0]!), listCharges(invoiceId))).toMatchObject([
      { id: orderId },
    ]);
  });

  it('is restored when the company is changed and changed back', () => {
    const charges = listCharges(invoiceId);
    const values = applyCompanyChoice(buildFormValues(), { id: null, name: 'Summit Signing' }, charges);

    expect(applyCompanyChoice(values, getCompany(), charges).lines).toMatchObject([
      { link: { chargeId: orderId } },
    ]);
  });

  it('is not available to another invoice', () => {
    expect(listCharges()).toEqual([]);
  });
});

describe('the recipient of a private client’s invoice', () => {
  beforeEach(() => {
    device.addCompletedOrder({ company: { id: null, name: 'Private client' } });
  });

  const addCharge = (recipientName = '') =>
    addChargeLine({ ...buildFormValues(), recipientName }, listCharges()[0]!);

  it('defaults to the first signer of the added charge', () => {
    expect(addCharge().recipientName).toBe('Ada Okafor');
  });

  it('keeps a typed name', () => {
    expect(addCharge('Okafor Family Trust').recipientName).toBe('Okafor Family Trust');
  });

  it('is cleared with their last charge', () => {
    const values = { ...addCharge(), recipientEmail: 'ada@example.com' };

    expect(removeLine(values, values.lines[0]!)).toMatchObject({ recipientName: '', recipientEmail: '' });
  });

  it('is required', () => {
    const { error } = invoiceFormSchema.safeParse({ ...addCharge(), recipientName: ' ' });

    expect(error?.issues).toMatchObject([{ path: ['recipientName'] }]);
  });
});
