import { buildInvoiceLine } from '../../../dev/testing/rowBuilders';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { buildCompanyValues } from '../../domain/companies/company';
import { listIncomeEntries } from '../../domain/invoices/income';
import { formatInvoiceNumber, sumBalances } from '../../domain/invoices/invoiceSummary';
import { sumBy } from '../../domain/numbers';
import { getBillingState } from '../../domain/orders/orderSummary';
import { ApiError, NetworkError } from '../../services/api';
import { selectCompanyLedger } from '../selectors/companyLedger';
import { selectDraftInvoices, selectInvoiceSummaries, selectInvoiceSummary } from '../selectors/invoices';
import { selectAgenda, selectOrderSummaries, selectOrderSummary, selectPipeline } from '../selectors/orders';
import { saveCompany } from './companies';
import { sendInvoice } from './invoiceDelivery';
import { invoiceOrder, markInvoiceSent, saveInvoice, voidInvoice, writeOffBalance } from './invoices';
import { addOrderFee, changeOrderStatus } from './orders';
import { recordDeposit, recordPaidNow, removeDeposit } from './payments';
import { deleteRows } from './rows';

let device: TestDevice;
beforeEach(async () => {
  device = await TestDevice.create();
});

const getOrder = (id: string) => selectOrderSummary(device.state, id)!;
const getInvoice = (id: string) => selectInvoiceSummary(device.state, id)!;
const getDeposits = () => selectCompanyLedger(device.state, device.listRows('companies')[0]!.id).payments;
const listIncome = () =>
  listIncomeEntries(selectInvoiceSummaries(device.state), selectOrderSummaries(device.state));
const getIncomeCents = () => sumBy(listIncome(), entry => entry.amountCents);

function addInvoicedOrder(feeCents = 15000) {
  const orderId = device.addCompletedOrder({ feeCents });
  return { orderId, invoiceId: device.dispatch(invoiceOrder(orderId)) };
}

function payInvoices(amountCents: number, ...invoiceIds: string[]) {
  device.dispatch(
    recordDeposit(invoiceIds, amountCents, { receivedOn: '2027-01-20', method: 'check', reference: '20418' }),
  );
}

function addInvoiceLine(invoiceId: string, unitPriceCents: number) {
  const { invoice } = getInvoice(invoiceId);
  const company = { id: invoice.companyId, name: 'Lone Oak Title' };
  device.dispatch(
    saveInvoice(
      { ...invoice, company, lines: [...invoice.lines, buildInvoiceLine(unitPriceCents)] },
      invoice,
    ),
  );
}

describe('payments', () => {
  it('shows one check for ten invoices as one row of the payment history', () => {
    const invoiceIds = Array.from({ length: 10 }, () => addInvoicedOrder().invoiceId);

    payInvoices(150000, ...invoiceIds);

    expect(getDeposits()).toMatchObject([{ amountCents: 150000, reference: '20418' }]);
  });

  it('reopens the invoice and the order when a payment is removed', () => {
    const { orderId, invoiceId } = addInvoicedOrder();
    payInvoices(15000, invoiceId);

    device.dispatch(removeDeposit(getDeposits()[0]!));

    expect([getInvoice(invoiceId).status, getOrder(orderId).status]).toEqual(['sent', 'completed']);
    expect(getDeposits()).toEqual([]);
  });

  it('pays an invoice and lowers income when the rest is written off', () => {
    const { invoiceId } = addInvoicedOrder();
    payInvoices(12500, invoiceId);

    device.dispatch(writeOffBalance(invoiceId, 2500, 'Missed initial'));

    expect(getInvoice(invoiceId)).toMatchObject({ balanceCents: 0, status: 'paid' });
    expect(getIncomeCents()).toBe(12500);
  });

  it('rejects $95 for an $89 balance and names the balance', () => {
    const { invoiceId } = addInvoicedOrder(8900);

    expect(() => payInvoices(9500, invoiceId)).toThrow('$89.00');
    expect(device.listRows('payments')).toEqual([]);
  });

  it('creates the invoice and the payment of a private client in one step', () => {
    const orderId = device.addCompletedOrder({ company: { id: null, name: 'Private client' } });

    device.dispatch(recordPaidNow(orderId, 'cash'));

    expect(getOrder(orderId)).toMatchObject({
      status: 'paid',
      company: { kind: 'other' },
      invoices: [{ invoice: { recipientName: 'Ada Okafor' } }],
    });
  });
});

describe('charges', () => {
  function addNoShowWithTripFee() {
    const orderId = device.addOrder();
    device.dispatch(changeOrderStatus(orderId, 'no_show'));
    device.dispatch(addOrderFee(orderId, 'trip', 5000));
    return orderId;
  }

  it('has only the trip fee of a no-show to invoice', () => {
    addNoShowWithTripFee();

    expect(selectPipeline(device.state)).toEqual({ booked: 0, toInvoice: 5000, owed: 0 });
  });

  it('keeps the no-show status when its trip fee is paid', () => {
    const orderId = addNoShowWithTripFee();

    payInvoices(5000, device.dispatch(invoiceOrder(orderId)));

    expect([getOrder(orderId).status, getBillingState(getOrder(orderId), '2027-01-20')]).toEqual([
      'no_show',
      'paid',
    ]);
  });

  it('still has the signing fee to invoice after a paid trip fee', () => {
    const orderId = device.addOrder();
    device.dispatch(addOrderFee(orderId, 'trip', 5000));
    device.dispatch(changeOrderStatus(orderId, 'rescheduled'));
    payInvoices(5000, device.dispatch(invoiceOrder(orderId)));

    device.dispatch(changeOrderStatus(orderId, 'completed'));

    expect(getOrder(orderId)).toMatchObject({ status: 'completed', toInvoiceCents: 15000 });
    expect(getIncomeCents()).toBe(20000);
  });

  it('still asks for the check-in of an order that was paid in advance', () => {
    const orderId = device.addOrder();

    device.dispatch(recordPaidNow(orderId, 'zelle'));

    expect(selectAgenda(device.state, device.services.clock.now()).pendingCheckIns).toMatchObject([
      { status: 'scheduled' },
    ]);
  });

  it('shows an order that was paid in advance as paid once it is completed', () => {
    const orderId = device.addOrder();
    device.dispatch(recordPaidNow(orderId, 'zelle'));

    device.dispatch(changeOrderStatus(orderId, 'completed'));

    expect(getOrder(orderId).status).toBe('paid');
  });

  it('keeps the income of a billed order after the order is deleted', () => {
    const { orderId, invoiceId } = addInvoicedOrder(12500);
    addInvoiceLine(invoiceId, 2500);
    payInvoices(15000, invoiceId);
    const incomeBeforeCents = getIncomeCents();

    device.dispatch(deleteRows('orders', [orderId], 'an order'));

    expect([incomeBeforeCents, getIncomeCents()]).toEqual([15000, 15000]);
  });

  it('counts a signing at 9 PM on December 31 in that year, although it is invoiced in the next', () => {
    const orderId = device.addCompletedOrder({ startsAt: '2027-01-01T05:00:00.000Z' });

    device.dispatch(markInvoiceSent(device.dispatch(invoiceOrder(orderId))));

    expect(listIncome()).toMatchObject([{ date: '2026-12-31' }]);
  });
});

describe('invoices', () => {
  it('creates one invoice on a double tap', () => {
    const { orderId, invoiceId } = addInvoicedOrder();

    expect(device.dispatch(invoiceOrder(orderId))).toBe(invoiceId);
    expect(device.listRows('invoices')).toHaveLength(1);
  });

  it('reads "Number pending" until the server numbers it', async () => {
    const { invoiceId } = addInvoicedOrder();
    const numberBeforeSync = formatInvoiceNumber(getInvoice(invoiceId).invoice);

    await device.sync();

    expect([numberBeforeSync, formatInvoiceNumber(getInvoice(invoiceId).invoice)]).toEqual([
      'Number pending',
      'INV-0001',
    ]);
  });

  it('counts the invoice of a portal company as owed at once', () => {
    device.dispatch(saveCompany({ ...buildCompanyValues('Lone Oak Title'), billingMethod: 'portal' }));

    addInvoicedOrder();

    expect(selectPipeline(device.state).owed).toBe(15000);
  });

  it('pays the order when a voided invoice is reissued and paid', () => {
    const { orderId, invoiceId } = addInvoicedOrder();
    device.dispatch(voidInvoice(invoiceId));

    payInvoices(15000, device.dispatch(invoiceOrder(orderId)));

    expect(getOrder(orderId).status).toBe('paid');
  });

  it('refuses to void an invoice with payments', () => {
    const { invoiceId } = addInvoicedOrder();
    payInvoices(100, invoiceId);

    expect(() => device.dispatch(voidInvoice(invoiceId))).toThrow('Remove this invoice’s payments');
  });

  it('refuses to edit a sent invoice', () => {
    const { invoiceId } = addInvoicedOrder();
    device.dispatch(markInvoiceSent(invoiceId));

    expect(() => addInvoiceLine(invoiceId, 2500)).toThrow('Only a draft');
  });

  it('shows $150 as not sent when the email fails', async () => {
    const { invoiceId } = addInvoicedOrder();
    device.account.api.sendInvoice = () =>
      Promise.reject(new ApiError(502, { code: 'mail_failed', message: '' }));

    await expect(device.dispatch(sendInvoice(invoiceId))).rejects.toThrow(ApiError);

    expect(sumBalances(selectDraftInvoices(device.state))).toBe(15000);
  });

  it('repeats the send id after a lost reply', async () => {
    const { invoiceId } = addInvoicedOrder();
    const deliverInvoice = device.account.api.sendInvoice;
    jest
      .spyOn(device.account.api, 'sendInvoice')
      .mockImplementationOnce((...request) =>
        deliverInvoice(...request).then(() => Promise.reject(new NetworkError())),
      );
    await expect(device.dispatch(sendInvoice(invoiceId))).rejects.toThrow(NetworkError);

    await device.dispatch(sendInvoice(invoiceId));

    expect(device.server.emailedPdfsBySendId.size).toBe(1);
  });
});
