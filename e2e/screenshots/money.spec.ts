import { captureScreen, test } from './capture';

test('invoices and payments', async ({ demoPhone: phone }) => {
  await phone.tap('Invoices');
  await captureScreen(phone, 'invoices');
  await phone.tap(/INV-.* late$/);
  await captureScreen(phone, 'invoice-overdue');
  await phone.tap('Open');
  await captureScreen(phone, 'invoice-preview');
  await phone.tap('Back');
  await phone.tap('More actions');
  await phone.tap('Write off');
  await captureScreen(phone, 'invoice-write-off');
  await phone.tap('Close sheet');
  await phone.tap('Record payment');
  await captureScreen(phone, 'record-payment');
  await phone.slide(/^Slide to record/);
  await phone.expectText('Paid in full');
  await captureScreen(phone, 'payment-receipt');
  await phone.tap('Done');
  await phone.tap('Back');
  await phone.tap('New invoice');
  await phone.tap(/^Company: /);
  await phone.tap('Hill Country Escrow');
  await captureScreen(phone, 'invoice-editor');
  await phone.tap(/^Save invoice/);
  await phone.expectText(/^INV-\d+$/);
  await captureScreen(phone, 'invoice-draft');
  await phone.tap('More actions');
  await phone.tap('Your business details');
  await captureScreen(phone, 'business-details');
});

test('companies', async ({ demoPhone: phone }) => {
  await phone.tap('Payment');
  await captureScreen(phone, 'record-payment-payer');
  await phone.tap('Close');
  await phone.openMenuItem('Companies');
  await captureScreen(phone, 'companies');
  await phone.tap(/^Lone Oak Title/);
  await captureScreen(phone, 'company');
  await phone.tap('Invoices', 'radio');
  await captureScreen(phone, 'company-ledger');
  await phone.tap('Edit company');
  await captureScreen(phone, 'company-form');
});
