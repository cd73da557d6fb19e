import { buildInvoiceLine } from '../dev/testing/rowBuilders';
import { expect, test } from './support/fixtures';
import { addCompany, addInvoice, addOrder } from './support/records';

test('on a 150 invoice, 100 is partial, 60 is rejected and 50 pays the order', async ({
  account,
  openPhone,
}) => {
  const companyId = await addCompany(account);
  const orderId = await addOrder(account, companyId, { status: 'completed' });
  await addInvoice(account, companyId, 15000, {
    lines: [buildInvoiceLine(15000, { orderId, chargeId: orderId })],
  });
  const phone = await openPhone(account);
  await phone.tap('Invoices');
  await phone.tap(/INV-0001/);

  await phone.tap('Record payment');
  await phone.fill('Amount', '100');
  await phone.slide('Slide to record $100.00');
  await phone.tap('Done');
  await phone.expectText('Partial', '$50.00');

  await phone.tap('Record payment');
  await phone.fill('Amount', '60');
  await phone.tap('Slide to record $60.00');
  await expect(phone.page.getByRole('status')).toContainText('That’s more than the $50.00 balance');

  await phone.fill('Amount', '50');
  await phone.tap('Slide to record $50.00');
  await phone.tap('Record payment');
  await phone.tap('Done');
  await phone.expectText('Paid', /^\$150\.00 of \$150\.00 paid/);
  await phone.tap(/Signing/);
  await expect(phone.page.getByRole('img', { name: 'Status: Paid' })).toBeVisible();
});
