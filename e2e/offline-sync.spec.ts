import { openExpenseList, pickReceipt } from './support/expenses';
import { test } from './support/fixtures';
import { enterOrder } from './support/flows';
import { addCompany, addInvoice, addOrder } from './support/records';

test('an order and an expense made offline reach a second device after reconnecting', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone(account);
  const tablet = await openPhone(account);
  await tablet.tap('Orders', 'tab');
  await phone.expectText('No signings yet');
  await phone.setOffline(true);

  await enterOrder(phone, 'Lone Oak Title', 'Ada Okafor');
  await phone.expectText('Saved on this phone. It will sync later.');
  await phone.tap('More actions');
  await phone.tap('Add expense');
  await phone.fill('Amount', '18.40');
  await phone.fill('Vendor', 'FedEx Office');
  await pickReceipt(phone);
  await phone.tap('Save expense');
  await phone.expectText('FedEx Office', '$18.40');
  await tablet.expectText('No orders yet');
  await phone.setOffline(false);

  await tablet.expectText('Ada Okafor');
  await openExpenseList(tablet);
  await tablet.expectText('Supplies · Okafor', '$18.40');
  await tablet.tap(/FedEx Office/);
  await tablet.expectText(/tap to download$/);
});

test('a payment that another device already recorded is shown with its reason and can be discarded', async ({
  account,
  openPhone,
}) => {
  const companyId = await addCompany(account);
  await addOrder(account, companyId);
  await addInvoice(account, companyId, 15000);
  const phone = await openPhone(account);
  const tablet = await openPhone(account);
  await phone.expectText('Hello, Dana');
  await phone.setOffline(true);
  for (const device of [tablet, phone]) {
    await device.tap('Payment');
    await device.tap(/^Lone Oak Title/);
    await device.fill('Amount', '150');
    await device.slide('Slide to record $150.00');
    await device.tap('Done');
  }

  await phone.setOffline(false);
  await phone.tap(/^1 change couldn’t sync/);

  await phone.expectText('Recorded a $150.00 payment', /more than the invoice’s balance/);
  await phone.tap('Discard');
  await phone.tap('Discard change');
  await phone.expectText('Everything is synced');
});
