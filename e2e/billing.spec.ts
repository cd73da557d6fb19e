import { buildInvoiceLine } from '../dev/testing/rowBuilders';
import { addCalendarDays, MINUTE_MS, toCalendarDate } from '../src/domain/dates';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { addCompany, addInvoice, addOrder } from './support/records';

async function openOrder(phone: Phone) {
  await phone.tap('Orders', 'tab');
  await phone.tap(/Ada Okafor/);
}

async function chooseAction(phone: Phone, name: string) {
  await phone.tap('More actions');
  await phone.tap(name);
}

function expectOrderStatus(phone: Phone, status: string) {
  return expect(phone.page.getByRole('img', { name: `Status: ${status}` })).toBeVisible();
}

test.describe('the pipeline', () => {
  let phone: Phone;
  test.beforeEach(async ({ account, openPhone }) => {
    const companyId = await addCompany(account);
    await addOrder(account, companyId, { signerNames: ['Bo Lindqvist'], feeCents: 10000 });
    await addOrder(account, companyId, { signerNames: ['Cy Harmon'], feeCents: 12500, status: 'completed' });
    const orderId = await addOrder(account, companyId, { status: 'completed' });
    await addInvoice(account, companyId, 15000, {
      lines: [buildInvoiceLine(15000, { orderId, chargeId: orderId })],
    });
    phone = await openPhone(account);
    await phone.tap('Orders', 'tab');
  });

  test('each stage lists only its orders', async () => {
    const rows = phone.page.getByRole('button', { name: /Bo Lindqvist|Cy Harmon|Ada Okafor/ });
    for (const [stage, signerName] of [
      ['Booked $100', /Bo Lindqvist/],
      ['To invoice $125', /Cy Harmon/],
      ['Owed to you $150', /Ada Okafor/],
    ] as const) {
      await phone.tap(stage, 'checkbox');

      await expect(rows).toHaveText([signerName]);
    }
  });

  test('the selected stage stays visible during a search', async () => {
    await phone.tap('Booked $100', 'checkbox');

    await phone.fill('Signer, company or file number', 'Harmon');

    await phone.expectText('No orders here');
    await expect(phone.getControl('Booked $100', 'checkbox')).toBeChecked();
  });
});

test('two orders go on one invoice', async ({ account, openPhone }) => {
  const companyId = await addCompany(account);
  await addOrder(account, companyId, { status: 'completed' });
  await addOrder(account, companyId, { status: 'completed', signerNames: ['Cy Harmon'], feeCents: 12500 });
  const phone = await openPhone(account);
  await openOrder(phone);

  await phone.tap(/^Bill 2 orders on one invoice/);
  await phone.tap('Save invoice · $275.00');

  await phone.expectText('INV-0001', '$275.00', 'Ada Okafor', 'Cy Harmon');
});

test.describe('the invoice of an order', () => {
  let phone: Phone;
  test.beforeEach(async ({ account, openPhone }) => {
    await addOrder(account, await addCompany(account), { status: 'completed' });
    phone = await openPhone(account);
    await openOrder(phone);
    await phone.tap('Create invoice · $150.00');
    await phone.expectText('INV-0001');
  });

  test('is reissued with a new number after it is voided', async () => {
    await phone.tap('Mark as sent');
    await chooseAction(phone, 'Void');
    await phone.tap('Void invoice');
    await phone.tap('Back');

    await phone.tap('Create invoice · $150.00');

    await phone.expectText('INV-0002');
  });

  test('takes back a line that was removed in the same edit', async () => {
    await chooseAction(phone, 'Edit invoice');
    await phone.tap('Remove Line 1');

    await phone.tap('Add Ada Okafor');

    await phone.expectText('Save invoice · $150.00');
  });
});

test('a double tap on Create invoice leaves a draft', async ({ account, openPhone }) => {
  await addOrder(account, await addCompany(account), { status: 'completed' });
  const phone = await openPhone({ session: account.session, time: Date.now() });
  await openOrder(phone);
  const button = phone.getControl('Create invoice · $150.00');
  await button.hover();
  await phone.page.clock.pauseAt(Date.now() + MINUTE_MS);

  await button.dblclick();

  await phone.expectText('Draft');
});

test('a write-off lowers the balance and keeps its reason', async ({ account, openPhone }) => {
  await addInvoice(account, await addCompany(account), 15000);
  const phone = await openPhone(account);
  await phone.openMenuItem('Invoices');
  await phone.tap(/INV-0001/);

  await chooseAction(phone, 'Write off');
  await phone.fill('Amount', '25');
  await phone.fill('Reason', 'Missed initial');
  await phone.tap('Write it off');

  await phone.expectText('$125.00', 'Written off', 'Missed initial');
});

test.describe('a draft past its due date', () => {
  let phone: Phone;
  test.beforeEach(async ({ account, openPhone }) => {
    const issueDate = addCalendarDays(toCalendarDate(Date.now()), -30);
    await addInvoice(account, await addCompany(account), 15000, { issueDate, sentAt: null });
    phone = await openPhone(account);
    await phone.tap(/not sent/);
    await phone.tap(/INV-0001/);
  });

  test('offers to change its date', async () => {
    await phone.tap(/^Its due date has passed/);

    await phone.expectText('Edit invoice');
  });

  test('is not emailed by a double tap on Mark as sent', async () => {
    await phone.getControl('Mark as sent').dblclick();

    await phone.expectText('Where should it go?');
    await expect(phone.getText(/^Emailed/)).toBeHidden();
  });
});

test.describe('Paid now', () => {
  let phone: Phone;
  test.beforeEach(async ({ account, openPhone }) => {
    await addOrder(account, await addCompany(account, { name: 'Private client' }), { status: 'completed' });
    phone = await openPhone(account);
    await openOrder(phone);
    await phone.tap('Paid now');
    await phone.tap('Record $150.00');
  });

  test('pays the order', async () => {
    await phone.tap('Done');

    await expectOrderStatus(phone, 'Paid');
  });

  test('reopens the order when its payment is removed', async () => {
    await phone.tap('Remove this payment');

    await expectOrderStatus(phone, 'Completed');
    await phone.expectText('Record payment · $150.00');
  });
});

test('a private client’s payment lists only their invoices', async ({ account, openPhone }) => {
  const companyId = await addCompany(account, { name: 'Private client' });
  await addInvoice(account, companyId, 4000, { recipientName: 'Ada Okafor' });
  await addInvoice(account, companyId, 6000, { recipientName: 'Cy Harmon' });
  const phone = await openPhone(account);
  await phone.openMenuItem('Companies');
  await phone.tap(/^Private client/);
  await phone.tap('Payment');

  await phone.tap(/^Cy Harmon/);

  await phone.expectText('From Cy Harmon');
  await expect(phone.page.getByRole('checkbox')).toHaveText([/INV-0002/]);
});

test.describe('companies', () => {
  let phone: Phone;
  test.beforeEach(async ({ account, openPhone }) => {
    await addCompany(account);
    phone = await openPhone(account);
    await phone.openMenuItem('Companies');
  });

  test('the form saves terms and the billing method', async () => {
    await phone.tap('New company');
    await phone.fill('Name', 'Summit Signing');
    await phone.tap('Through their portal', 'radio');
    await phone.fill('Payment terms', '30');

    await phone.tap('Save company');

    await phone.tap(/^Summit Signing/);
    await phone.expectText('Title company · 30-day terms', 'Through their portal');
  });

  test('the form rejects a duplicate name in another case', async () => {
    await phone.tap('New company');
    await phone.fill('Name', 'lone oak title');

    await phone.tap('Save company');

    await phone.expectText('You already have a company with this name');
  });

  test('a company without orders or invoices can be deleted', async () => {
    await phone.tap(/^Lone Oak Title/);

    await phone.tap('Delete company');

    await phone.expectText('No companies yet');
  });
});
