// Compares the server's answers with the app's own rules, on the demo account.
import { buildDemoChanges } from '../dev/demo/demoAccount';
import type { TestLogin } from '../dev/demo/testLogin';
import { createMemoryServices } from '../dev/memory/createMemoryServices';
import { MemoryServer } from '../dev/memory/MemoryServer';
import { buildInvoiceLine } from '../dev/testing/rowBuilders';
import { deleteRow } from '../src/domain/changes';
import { computeCompanyFigures } from '../src/domain/companies/companyFigures';
import { addCalendarDays, formatDate, toCalendarDate } from '../src/domain/dates';
import { createId } from '../src/domain/ids';
import { listIncomeEntries } from '../src/domain/invoices/income';
import { buildRateChanges } from '../src/domain/mileage/rates';
import { parseMoney } from '../src/domain/money';
import { sumBy } from '../src/domain/numbers';
import { Account } from '../src/session/Account';
import { selectCompanies } from '../src/store/selectors/companies';
import { selectInvoiceSummaries } from '../src/store/selectors/invoices';
import { selectOrderSummaries } from '../src/store/selectors/orders';
import { selectReport } from '../src/store/selectors/reports';
import { expect, test } from './support/fixtures';
import { addCompany, addInvoice, addOrder, addRow } from './support/records';

const today = toCalendarDate(Date.now());

/** Adds what the demo account lacks: a trip fee, an extra line, a write-off, a rate change and deleted rows. */
async function addIrregularRecords(account: TestLogin) {
  const companyId = await addCompany(account, { name: 'Juniper Abstract' });
  const serviceDate = addCalendarDays(today, -40);
  const noShowId = await addOrder(account, companyId, { status: 'no_show' });
  await addRow(account, 'orderFees', { orderId: noShowId, kind: 'trip', amountCents: 5000, serviceDate });
  const orderId = await addOrder(account, companyId, { status: 'completed' });
  const lines = [
    buildInvoiceLine(14000, { orderId, chargeId: orderId, serviceDate }),
    buildInvoiceLine(3333, { quantity: 1.5 }),
  ];
  const invoiceId = await addInvoice(account, companyId, 0, {
    lines,
    writeOffCents: 2500,
    writeOffReason: 'Short paid',
  });
  const payment = {
    invoiceId,
    depositId: createId(),
    receivedOn: today,
    method: 'check',
    reference: '',
  } as const;
  await addRow(account, 'payments', { ...payment, amountCents: 4000 });
  const bouncedPaymentId = await addRow(account, 'payments', { ...payment, amountCents: 6000 });
  const unbilledOrderId = await addOrder(account, companyId, { status: 'completed' });
  await account.pushChanges([
    deleteRow('orders', orderId, Date.now()),
    deleteRow('orders', unbilledOrderId, Date.now()),
    deleteRow('payments', bouncedPaymentId, Date.now()),
    ...buildRateChanges(account.session.ownerId, { effectiveFrom: serviceDate, centsPerMile: 72.5 }),
  ]);
}

/** Seeds the account, and returns the state of a phone that has synced it. */
async function seedAndSync(account: TestLogin) {
  const { ownerId } = account.session;
  await account.pushChanges(
    ...buildDemoChanges({ ownerId, now: Date.now(), monthCount: 12, signingsPerMonth: 14 }),
  );
  await addIrregularRecords(account);
  const services = createMemoryServices(new MemoryServer());
  const api = { ...services.api, withToken: () => account.api };
  const phone = await Account.open({ ...services, api }, account.session, () => {});
  await phone.loadRemainingRecords();
  expect(await phone.syncEngine.synchronize()).toBe(true);
  phone.close();
  return phone.store.getState();
}

/** Expects the first amount, distance or duration in the answer, in hundredths. An answer without one states zero. */
async function expectFigure(account: TestLogin, question: string, expectedHundredths: number) {
  const { text, query } = await account.api.askAssistant({ question });
  const figure = /\$[\d,]+\.\d\d|[\d,.]+(?= miles?| days?)/.exec(text)?.[0] ?? '0';
  expect.soft(query && parseMoney(figure), `${question} ${text}`).toBe(Math.round(expectedHundredths));
}

test('the figures of each period equal those of Reports', async ({ account }) => {
  const state = await seedAndSync(account);

  for (const dayOffsets of [
    [-400, 0],
    [-400, -181],
    [-180, -41],
    [-40, -40],
    [-39, -1],
    [0, 0],
  ]) {
    const [startDate = '', endDate = ''] = dayOffsets.map(offset => addCalendarDays(today, offset));
    const report = selectReport(state, { startDate, endDate });
    const period = `from ${formatDate(startDate)} to ${formatDate(endDate)}`;

    await expectFigure(account, `What did I earn ${period}?`, report.income.totalCents);
    await expectFigure(account, `What did I receive ${period}?`, report.payments.totalCents);
    await expectFigure(account, `Notarial fees ${period}?`, report.notarialFees!.totalCents);
    await expectFigure(account, `What did I spend ${period}?`, report.expenses.totalCents);
    await expectFigure(account, `Miles ${period}?`, report.mileage.miles * 100);
    await expectFigure(account, `Mileage deduction ${period}?`, report.mileage.deductionCents);
  }
});

test('each company’s figures equal those of Companies', async ({ account }) => {
  const state = await seedAndSync(account);

  for (const { id, name } of selectCompanies(state)) {
    const invoices = selectInvoiceSummaries(state).filter(({ invoice }) => invoice.companyId === id);
    const orders = selectOrderSummaries(state).filter(({ order }) => order.companyId === id);
    const figures = computeCompanyFigures(invoices, today);

    await expectFigure(account, `What have I billed ${name}?`, figures.billedCents);
    await expectFigure(account, `What has ${name} paid me?`, figures.paidCents);
    await expectFigure(account, `What does ${name} owe?`, figures.outstandingCents);
    await expectFigure(account, `What is overdue from ${name}?`, figures.overdueCents);
    await expectFigure(
      account,
      `How fast does ${name} pay?`,
      Math.round((figures.averageDaysToPay ?? 0) * 10) * 10,
    );
    await expectFigure(
      account,
      `What is left to invoice for ${name}?`,
      sumBy(orders, order => order.toInvoiceCents),
    );
    await expectFigure(
      account,
      `What did I earn from ${name}?`,
      sumBy(listIncomeEntries(invoices, orders), entry => entry.amountCents),
    );
  }
});
