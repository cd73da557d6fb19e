import { readFileSync } from 'node:fs';

import { CONFIRMATION_TEXT, importFile, pasteConfirmation, stallExtraction } from './support/confirmations';
import { expect, test } from './support/fixtures';
import { addCompany, addOrder } from './support/records';

test('a pasted confirmation becomes a scheduled order with a new company', async ({ account, openPhone }) => {
  const phone = await openPhone(account);

  await pasteConfirmation(phone, CONFIRMATION_TEXT);

  await phone.expectText('Check the highlighted details', 'Brightline Closings', '10:30 AM');
  await expect(phone.getField('File number')).toHaveValue('BC-770412');
  for (const label of ['Company · new', 'File number', 'Signing address', 'Date', 'Time', 'Document type']) {
    await expect(phone.getControl(`Confirm ${label}`)).toBeVisible();
  }
  expect((await account.api.pullRecords('')).records.companies ?? []).toEqual([]);

  await phone.tap('Confirm and save');

  await phone.expectText('Accepted from pasted text');
  await expect
    .poll(async () => (await account.api.pullRecords('')).records)
    .toMatchObject({
      companies: [{ name: 'Brightline Closings' }],
      orders: [
        {
          status: 'scheduled',
          fileNumber: 'BC-770412',
          signerNames: ['Priya Raman', 'Arjun Raman'],
          signerPhone: '(512) 555-0134',
          address: '2209 Alder Ct, Pflugerville, TX 78660',
          feeCents: 14000,
          docType: 'heloc',
        },
      ],
      attachments: [{ fileName: 'Confirmation.txt', uploadedAt: expect.any(String) }],
    });
});

test('going back from the saved order skips the import screens', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await pasteConfirmation(phone, CONFIRMATION_TEXT);
  await phone.tap('Confirm and save');

  await phone.tap('Back');

  await expect(phone.getControl('Add an order')).toBeVisible();
});

test('a highlight ends when its field is confirmed or edited', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await pasteConfirmation(phone, CONFIRMATION_TEXT);

  await phone.tap('Confirm Signers');
  await phone.fill('Fee', '150');

  await expect(phone.getControl('Confirm Signers')).toBeHidden();
  await expect(phone.getControl('Confirm Fee')).toBeHidden();
  await expect(phone.getControl('Confirm Date')).toBeVisible();
});

test('Confirm all ends every highlight', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await pasteConfirmation(phone, CONFIRMATION_TEXT);

  await phone.tap(/Confirm all$/);

  await expect(phone.getControl('Save order')).toBeVisible();
  await expect(phone.getControl(/^Confirm /)).toBeHidden();
});

for (const [sourceLabel, fileName, companyName, historyTitle] of [
  ['Pick a PDF', 'dev-21.pdf', 'Ocotillo Ledger Signings', 'Accepted from a PDF'],
  ['Pick a PDF', 'dev-18.eml', 'Wexcombe Signing Co.', 'Accepted from an email'],
  ['Screenshot', 'dev-27.png', 'Highcairn Signature Services', 'Accepted from a picture'],
  ['Take a photo', 'dev-29.jpg', 'Silverbrush Escrow', 'Accepted from a picture'],
] as const) {
  test(`${sourceLabel} imports and attaches ${fileName}`, async ({ account, openPhone }) => {
    const phone = await openPhone(account);

    await importFile(phone, sourceLabel, `base/${fileName}`);
    await phone.tap('Confirm and save');

    await phone.expectText(historyTitle);
    await expect
      .poll(async () => (await account.api.pullRecords('')).records)
      .toMatchObject({
        companies: [{ name: companyName }],
        attachments: [{ uploadedAt: expect.any(String) }],
      });
  });
}

test('the source opens from the form in one tap', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await importFile(phone, 'Pick a PDF', 'base/dev-18.eml');

  const path = await phone.receiveFile(() => phone.tap('View the confirmation'));

  expect(readFileSync(path, 'utf8')).toContain('Wexcombe Signing Co.');
});

test('a company that differs only by its legal suffix is matched', async ({ account, openPhone }) => {
  await addCompany(account, { name: 'Brightline Closings, LLC' });
  const phone = await openPhone(account);

  await pasteConfirmation(phone, CONFIRMATION_TEXT);

  await expect(phone.getControl('Company: Brightline Closings, LLC')).toBeVisible();
});

test('an update keeps the fields that the confirmation leaves out', async ({ account, openPhone }) => {
  const companyId = await addCompany(account);
  await addOrder(account, companyId, {
    notes: 'Gate code 4410',
    docType: 'seller',
    startsAt: '2027-01-20T17:00:00.000Z',
  });
  const [order] = (await account.api.pullRecords('')).records.orders!;
  const { signerNames, address, startsAt, docType, notes } = order!;
  const phone = await openPhone(account);

  await pasteConfirmation(phone, 'Your fee for file LO-48213 is now $175.');
  await phone.tap('Update that order');
  await expect(phone.getControl('Confirm Fee')).toBeVisible();
  await expect(phone.getControl('Confirm File number')).toBeHidden();
  await phone.tap('Confirm and save');

  await expect
    .poll(async () => (await account.api.pullRecords('')).records.orders)
    .toMatchObject([{ feeCents: 17500, companyId, signerNames, address, startsAt, docType, notes }]);
});

test('offline, the import says Needs connection and succeeds on a retry', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await phone.expectText('No signings yet');
  await phone.setOffline(true);

  await pasteConfirmation(phone, CONFIRMATION_TEXT);
  await phone.expectText(/^Needs connection/);
  await phone.setOffline(false);
  await phone.tap('Try again');

  await expect(phone.getField('File number')).toHaveValue('BC-770412');
});

test('a request without a reply times out with a retry message', async ({ account, openPhone }) => {
  test.slow();
  const phone = await openPhone(account);
  await stallExtraction(phone);

  await pasteConfirmation(phone, CONFIRMATION_TEXT);

  await expect(phone.getText(/^That took too long/)).toBeVisible({ timeout: 60_000 });
  await expect(phone.getControl('Try again')).toBeVisible();
});

test('Cancel keeps the pasted text, which can be sent again', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await stallExtraction(phone);
  await pasteConfirmation(phone, CONFIRMATION_TEXT);

  await phone.tap('Cancel');
  await phone.page.unrouteAll();
  await phone.tap('Fill in the order');

  await expect(phone.getField('File number')).toHaveValue('BC-770412');
});

test('a password-protected PDF names the cause, and can be attached to a typed order', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone(account);

  await importFile(phone, 'Pick a PDF', 'encrypted.pdf');
  await phone.expectText(/protected by a password/);
  await phone.tap('Type it in instead');
  await phone.pickNewCompany('Lone Oak Title');
  await phone.tap('Save order');

  await phone.expectText('History', 'encrypted.pdf');
});
