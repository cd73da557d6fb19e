import { toCalendarDate } from '../../src/domain/dates';
import { openOrderForm } from '../support/flows';
import { captureScreen, test } from './capture';

test('today and orders', async ({ demoPhone: phone }) => {
  await captureScreen(phone, 'today');
  await phone.tap('Menu', 'tab');
  await captureScreen(phone, 'menu');
  await phone.tap('Sync');
  await captureScreen(phone, 'sync');
  await phone.tap('Back');
  await phone.tap('Orders', 'tab');
  await captureScreen(phone, 'orders');
  await phone.fill('Signer, company or file number', 'zzz');
  await captureScreen(phone, 'orders-no-results');
  await phone.fill('Signer, company or file number', 'delgado');
  await phone.tap(/Luis Delgado/);
  await captureScreen(phone, 'order-detail');
  await phone.tap(/^Documents due/);
  await captureScreen(phone, 'order-return-documents');
  await phone.tap('Close sheet');
  await phone.getText(/^Completed at check-in/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'order-detail-history');
  await phone.tap('More actions');
  await captureScreen(phone, 'order-menu');
  await phone.tap('Paid now');
  await captureScreen(phone, 'order-paid-now');
});

test('the order form', async ({ demoPhone: phone }) => {
  await openOrderForm(phone);
  await phone.tap(/^Company: /);
  await captureScreen(phone, 'company-picker');
  await phone.tap('Lone Oak Title');
  await phone.fill('Signers', 'Priya & Arjun Raman');
  await phone.tap(/^Date: /);
  await captureScreen(phone, 'date-picker');
  await phone.tap('Close sheet');
  await phone.pickDate('Date', toCalendarDate(Date.now()));
  await phone.tap(/^Time: /);
  await captureScreen(phone, 'time-picker');
  await phone.tap(/^Set time/);
  await captureScreen(phone, 'order-form');
  await phone.fill('Fee', '12,50');
  await phone.tap('Save order');
  await captureScreen(phone, 'order-form-error');
  await phone.tap('Close');
  await captureScreen(phone, 'discard-confirmation');
});
