import { CONFIRMATION_TEXT, importFile, pasteConfirmation, stallExtraction } from '../support/confirmations';
import { addCompany, addOrder } from '../support/records';
import { captureScreen, test } from './capture';

test('importing pasted text', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await phone.tap('New Order');
  await captureScreen(phone, 'import-sources');
  await phone.tap('Paste a confirmation');
  await phone.tap('Fill in the order');
  await captureScreen(phone, 'import-paste-empty');
  await phone.fill('Confirmation', CONFIRMATION_TEXT);
  await captureScreen(phone, 'import-paste');
  await phone.tap('Fill in the order');
  await phone.tap('Confirm Signers');
  await captureScreen(phone, 'import-form');
  await phone.getField('Notes').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'import-form-end');
  await phone.tap('View the confirmation');
  await captureScreen(phone, 'import-source-text');
});

test('updating an order', async ({ account, openPhone }) => {
  await addOrder(
    account,
    await addCompany(account, { name: 'Lone Oak Title & Escrow of Greater Williamson County' }),
  );
  const phone = await openPhone(account);
  await pasteConfirmation(phone, 'File LO-48213 has moved to tomorrow at 4 PM, and the fee is now $175.');
  await phone.expectText('You have this file');
  await captureScreen(phone, 'import-existing-order');
  await phone.tap('Update that order');
  await captureScreen(phone, 'import-update');
  await phone.tap(/Confirm all$/);
  await captureScreen(phone, 'import-confirmed');
});

test('waiting and failing', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await phone.expectText('No signings yet');
  await phone.setOffline(true);
  await importFile(phone, 'Pick a PDF', 'encrypted.pdf');
  await phone.expectText(/^Needs connection/);
  await captureScreen(phone, 'import-offline');
  await phone.setOffline(false);
  await phone.tap('Try again');
  await phone.expectText(/protected by a password/);
  await captureScreen(phone, 'import-encrypted');
  await phone.tap('Choose another');
  await phone.tap('Close');
  await stallExtraction(phone);
  await pasteConfirmation(phone, CONFIRMATION_TEXT);
  await captureScreen(phone, 'import-reading');
});
