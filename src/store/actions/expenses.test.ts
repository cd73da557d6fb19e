import { getBlob, toLocalFile } from '../../../dev/memory/blobFileService';
import { addExpense, addTrip } from '../../../dev/testing/expenses';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { computeOrderProfit } from '../../domain/expenses/amounts';
import { selectExpensesByMonth, selectRecentVendors } from '../selectors/expenses';
import { selectOrderSummary } from '../selectors/orders';
import { selectMileageRates } from '../selectors/profile';
import { loadAttachmentFile } from './attachments';
import { deleteExpense } from './expenses';

let phone: TestDevice;
beforeEach(async () => {
  phone = await TestDevice.create();
});

function addExpenseWithReceipt(content = 'receipt pixels') {
  return addExpense(phone, {}, [toLocalFile(new Blob([content], { type: 'image/jpeg' }), 'Receipt.jpg')]);
}

async function readReceiptsOnSecondDevice() {
  const tablet = await phone.addSecondDevice();
  const files = await Promise.all(
    tablet.listRows('attachments').map(receipt => tablet.dispatch(loadAttachmentFile(receipt))),
  );
  return Promise.all(files.map(file => getBlob(file).text()));
}

it('delivers a receipt to a second device', async () => {
  await addExpenseWithReceipt();

  expect(await readReceiptsOnSecondDevice()).toEqual(['receipt pixels']);
});

it('saves nothing when a receipt is empty', async () => {
  await expect(addExpenseWithReceipt('')).rejects.toThrow('Receipt.jpg is empty.');

  expect(phone.listRows('expenses')).toEqual([]);
});

it('deletes a receipt with its expense', async () => {
  phone.dispatch(deleteExpense(await addExpenseWithReceipt()));

  expect(await readReceiptsOnSecondDevice()).toEqual([]);
});

it.each([
  ['after its upload', true],
  ['before its upload', false],
])('restores a receipt that was deleted %s', async (_timing, isUploaded) => {
  const expense = await addExpenseWithReceipt();
  if (isUploaded) {
    await phone.sync();
  }
  const undoDeletion = phone.dispatch(deleteExpense(expense));
  await phone.sync();

  undoDeletion();

  expect(phone.listRows('expenses')).toHaveLength(1);
  expect(await readReceiptsOnSecondDevice()).toEqual(['receipt pixels']);
});

it('lists expenses by month, latest first', async () => {
  for (const date of ['2027-01-02', '2026-12-31', '2027-01-15']) {
    await addExpense(phone, { date });
  }

  expect(selectExpensesByMonth(phone.state)).toMatchObject([
    { month: '2027-01', items: [{ date: '2027-01-15' }, { date: '2027-01-02' }] },
    { month: '2026-12', items: [{ date: '2026-12-31' }] },
  ]);
});

it('suggests each vendor of a category once, latest first', async () => {
  await addExpense(phone, { category: 'postage', vendor: 'FedEx', date: '2027-01-02' });
  await addExpense(phone, { category: 'postage', vendor: 'UPS', date: '2027-01-03' });
  await addExpense(phone, { category: 'postage', vendor: 'UPS', date: '2027-01-04' });
  await addExpense(phone, { category: 'postage', vendor: '' });
  await addExpense(phone, { category: 'supplies', vendor: 'Staples' });

  expect(selectRecentVendors(phone.state, 'postage')).toEqual(['UPS', 'FedEx']);
});

it('leaves $89.26 of a $150 order after 24 miles at 76 cents and a $42.50 expense', async () => {
  const orderId = phone.addCompletedOrder();
  const trips = [addTrip(phone, { orderId })];
  const expenses = [await addExpense(phone, { orderId })];

  const profit = computeOrderProfit(
    selectOrderSummary(phone.state, orderId)!,
    trips,
    expenses,
    selectMileageRates(phone.state),
  );

  expect(profit).toEqual({ feeCents: 15000, mileageCents: 1824, expenseCents: 4250, profitCents: 8926 });
});
