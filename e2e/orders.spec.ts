import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { addCalendarDays, combineDateAndTime, toCalendarDate } from '../src/domain/dates';
import { expect, test } from './support/fixtures';
import { openOrderForm } from './support/flows';
import { addEntry } from './support/journal';
import { addCompany, addInvoice, addOrder } from './support/records';

test('the form fills in the company’s last fee', async ({ account, openPhone }) => {
  await addOrder(account, await addCompany(account), { feeCents: 17500 });
  const phone = await openPhone(account);
  await openOrderForm(phone);
  await expect(phone.getField('Fee')).toHaveValue('125.00');

  await phone.tap(/^Company: /);
  await phone.tap('Lone Oak Title');

  await expect(phone.getField('Fee')).toHaveValue('175.00');
});

test('the form warns of a company with an overdue balance', async ({ account, openPhone }) => {
  await addInvoice(account, await addCompany(account), 15000, {
    issueDate: addCalendarDays(toCalendarDate(Date.now()), -30),
  });
  const phone = await openPhone(account);
  await openOrderForm(phone);

  await phone.tap(/^Company: /);
  await phone.tap('Lone Oak Title');

  await phone.expectText('They’re overdue on $150.00');
});

test('the form warns of a file number already entered, in any spelling', async ({ account, openPhone }) => {
  await addOrder(account, await addCompany(account), { fileNumber: 'LO-48213' });
  const phone = await openPhone(account);
  await openOrderForm(phone);

  await phone.fill('File number', 'lo 48213');

  await phone.expectText('You already have file LO-48213');
});

test('the form warns of an overlapping appointment', async ({ account, openPhone }) => {
  const today = toCalendarDate(Date.now());
  await addOrder(account, await addCompany(account), { startsAt: combineDateAndTime(today, '10:30') });
  const phone = await openPhone(account);
  await openOrderForm(phone);

  await phone.pickDate('Date', today);
  await phone.tap(/^Time: /);
  await phone.tap(/^Set time/);

  await phone.expectText('10:00 AM', 'Overlaps your Okafor signing');
});

test('leaving an edited form asks first', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await openOrderForm(phone);
  await phone.fill('Signers', 'Ada Okafor');

  await phone.tap('Close');
  await phone.tap('Keep editing');

  await expect(phone.getField('Signers')).toHaveValue('Ada Okafor');
});

test('Undo brings back a deleted order', async ({ account, openPhone }) => {
  await addOrder(account, await addCompany(account));
  const phone = await openPhone(account);
  await phone.tap('Orders', 'tab');
  await phone.tap(/Ada Okafor/);
  await phone.tap('More actions');
  await phone.tap('Delete order');
  await phone.expectText('No orders yet');

  await phone.tap('Undo');

  await phone.expectText('Ada Okafor');
});

test('Undo relinks the journal entries of an order whose deletion has synced', async ({
  account,
  openPhone,
}) => {
  const orderId = await addOrder(account, await addCompany(account));
  await addEntry(account, {}, orderId);
  const pullEntries = async () => (await account.api.pullRecords('')).records.journalEntries;
  const phone = await openPhone(account);
  await phone.tap('Orders', 'tab');
  await phone.tap(/Ada Okafor/);
  await phone.tap('More actions');
  await phone.tap('Delete order');
  await expect.poll(pullEntries).toMatchObject([{ orderId: null }]);

  await phone.tap('Undo');

  await expect.poll(pullEntries).toMatchObject([{ orderId }]);
  await phone.tap(/Ada Okafor/);
  await phone.expectText('1 act');
});

test('Appointment mode opens for a signing that runs past its end time', async ({ account, openPhone }) => {
  await addOrder(account, await addCompany(account));
  const phone = await openPhone(account);
  await phone.tap('Orders', 'tab');
  await phone.tap(/Ada Okafor/);

  await phone.tap('More actions');
  await phone.tap('Appointment mode');

  await phone.expectText('I’m done');
});

test('a PDF attached offline later opens offline on a second device', async ({
  account,
  openPhone,
}, testInfo) => {
  const pdfPath = testInfo.outputPath('Loan package.pdf');
  writeFileSync(pdfPath, '%PDF-1.7\nloan package');
  await addOrder(account, await addCompany(account));
  const [phone, tablet] = [await openPhone(account), await openPhone(account)];
  for (const device of [phone, tablet]) {
    await device.tap('Orders', 'tab');
    await device.tap(/Ada Okafor/);
  }
  await phone.setOffline(true);

  await phone.tap(/^Add a document/);
  await phone.pickFile(pdfPath, () => phone.tap('Pick a PDF'));
  await phone.expectText('1 KB · waiting to upload');
  await phone.setOffline(false);
  await tablet.expectText('1 KB · on this phone');
  await tablet.setOffline(true);

  expect(readFileSync(await tablet.receiveFile(() => tablet.tap(/^Loan package.pdf/)))).toEqual(
    readFileSync(pdfPath),
  );
});

test('markup in a company name stays text in the invoice PDF', async ({ account, openPhone }) => {
  await addInvoice(account, await addCompany(account, { name: 'Smith & Sons <b>' }), 15000);
  const phone = await openPhone(account);
  await phone.openMenuItem('Invoices');
  await phone.tap(/INV-0001/);

  const pdfPath = await phone.receiveFile(() => phone.tap('Share PDF'));

  expect(execFileSync('pdftotext', [pdfPath, '-'], { encoding: 'utf8' })).toContain('Smith & Sons <b>');
});
