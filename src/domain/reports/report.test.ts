import { addExpense, addTrip } from '../../../dev/testing/expenses';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { invoiceOrder, markInvoiceSent, voidInvoice, writeOffBalance } from '../../store/actions/invoices';
import { addOrderFee, changeOrderStatus } from '../../store/actions/orders';
import { recordDeposit, removeDeposit } from '../../store/actions/payments';
import { selectReport } from '../../store/selectors/reports';
import { buildRateChanges } from '../mileage/rates';
import type { OrderInput } from '../orders/orderForm';
import { listDeposits } from '../payments/deposit';
import { getPeriod } from './dateRange';

let phone: TestDevice;
beforeEach(async () => {
  phone = await TestDevice.create();
});

function getReport(year = 2027) {
  return selectReport(phone.state, getPeriod('year', `${year}-01-01`));
}

function addSentInvoice(overrides: Partial<OrderInput> = {}) {
  const invoiceId = phone.dispatch(invoiceOrder(phone.addCompletedOrder(overrides)));
  phone.dispatch(markInvoiceSent(invoiceId));
  return invoiceId;
}

function payInvoices(invoiceIds: string[], amountCents: number) {
  phone.dispatch(
    recordDeposit(invoiceIds, amountCents, { receivedOn: '2027-01-20', method: 'check', reference: '' }),
  );
}

function setRate(effectiveFrom: string, centsPerMile: number) {
  const { replica, session } = phone.account;
  replica.commit('Set a rate', buildRateChanges(session.ownerId, { effectiveFrom, centsPerMile }));
}

describe('income and payments', () => {
  it('count a signing at 9 PM on December 31 in that year, and its January check in the next', () => {
    payInvoices([addSentInvoice({ startsAt: '2027-01-01T05:00:00.000Z' })], 15000);

    expect(getReport(2026)).toMatchObject({ income: { totalCents: 15000 }, payments: { totalCents: 0 } });
    expect(getReport(2027)).toMatchObject({ income: { totalCents: 0 }, payments: { totalCents: 15000 } });
  });

  it('subtract a write-off', () => {
    phone.dispatch(writeOffBalance(addSentInvoice(), 2500, 'Short paid'));

    expect(getReport().income).toMatchObject({ totalCents: 12500, signingCount: 1 });
  });

  it('count a signing once after its invoice is voided', () => {
    phone.dispatch(voidInvoice(addSentInvoice()));

    expect(getReport().income.rows).toMatchObject([{ amountCents: 15000, invoiceLabel: 'Not invoiced' }]);
  });

  it('count the trip fee of a no-show as income, but not as a signing', () => {
    const orderId = phone.addOrder();
    phone.dispatch(changeOrderStatus(orderId, 'no_show'));
    phone.dispatch(addOrderFee(orderId, 'trip', 5000));

    expect(getReport().income).toMatchObject({ totalCents: 5000, signingCount: 0 });
  });

  it('total each company, largest first, with one payment for a check that pays two invoices', () => {
    payInvoices([addSentInvoice({ company: { id: null, name: 'Summit Signing' } })], 10000);
    payInvoices([addSentInvoice(), addSentInvoice()], 30000);

    expect(getReport().payments.byCompany).toMatchObject([
      { companyName: 'Lone Oak Title', count: 1, amountCents: 30000 },
      { companyName: 'Summit Signing', count: 1, amountCents: 10000 },
    ]);
  });

  it('drop a bounced check', () => {
    payInvoices([addSentInvoice()], 15000);
    expect(getReport().payments.totalCents).toBe(15000);

    phone.dispatch(removeDeposit(listDeposits(phone.listRows('payments'))[0]!));

    expect(getReport().payments.totalCents).toBe(0);
  });
});

describe('the mileage deduction', () => {
  beforeEach(() => {
    setRate('2026-01-01', 72.5);
    setRate('2026-07-01', 76);
    addTrip(phone, { date: '2026-06-30', miles: 10000 });
    addTrip(phone, { date: '2026-07-01', miles: 10000 });
  });

  it('is $14,850.00 for 10,000 miles in each half of 2026', () => {
    expect(getReport(2026).mileage).toMatchObject({
      miles: 20000,
      deductionCents: 1485000,
      byRate: [
        { centsPerMile: 72.5, deductionCents: 725000 },
        { centsPerMile: 76, deductionCents: 760000 },
      ],
    });
  });

  it('of 2026 is unchanged by a 2027 rate', () => {
    setRate('2027-01-01', 80);

    expect(getReport(2026).mileage.deductionCents).toBe(1485000);
  });

  it('equals the sum of its rates when two of them end in half a cent', () => {
    setRate('2027-01-01', 76.5);
    setRate('2027-01-15', 77.5);
    addTrip(phone, { date: '2027-01-14', miles: 1 });
    addTrip(phone, { date: '2027-01-15', miles: 1 });

    expect(getReport().mileage).toMatchObject({
      deductionCents: 154,
      byRate: [{ deductionCents: 77 }, { deductionCents: 77 }],
    });
  });

  it('adds tenths of a mile exactly', () => {
    addTrip(phone, { miles: 0.1 });
    addTrip(phone, { miles: 0.2 });

    expect(getReport().mileage.miles).toBe(0.3);
  });
});

it('totals expenses by category from the first day of the range to its last', async () => {
  await addExpense(phone, { date: '2025-12-31', category: 'postage', amount: 1 });
  await addExpense(phone, { date: '2026-01-01', category: 'postage', amount: 20 });
  await addExpense(phone, { date: '2026-06-15', category: 'phone', amount: 300 });
  await addExpense(phone, { date: '2026-12-31', category: 'postage', amount: 40 });
  await addExpense(phone, { date: '2027-01-01', category: 'postage', amount: 5 });

  expect(getReport(2026).expenses).toMatchObject({
    totalCents: 360,
    byCategory: [
      { category: 'phone', amountCents: 300 },
      { category: 'postage', amountCents: 60 },
    ],
  });
});
