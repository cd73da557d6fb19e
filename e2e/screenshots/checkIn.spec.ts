import { PRIVATE_CLIENT_NAME } from '../../src/domain/companies/company';
import { DAY_MS, toInstant } from '../../src/domain/dates';
import { addCompany, addOrder } from '../support/records';
import { captureScreen, test } from './capture';

test('appointment mode', async ({ demoPhone: phone }) => {
  await phone.tap('Start appointment');
  await phone.tap('Print two copies', 'checkbox');
  await captureScreen(phone, 'appointment');
  await phone.getText('Record acts while the ID is in hand').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'appointment-checklist');
});

test('a completed check-in', async ({ demoPhone: phone }) => {
  await phone.tap('Check in');
  await phone.tap('Shipped', 'radio');
  await phone.fill('Tracking number', '9865 7878 8855');
  await captureScreen(phone, 'check-in');
  await phone.tap('Save check-in');
  await captureScreen(phone, 'check-in-result');
});

test('the other outcomes', async ({ demoPhone: phone }) => {
  await phone.tap('Check in');
  await phone.tap('Rescheduled', 'radio');
  await captureScreen(phone, 'check-in-rescheduled');
  await phone.tap('Cancelled', 'radio');
  await captureScreen(phone, 'check-in-cancelled');
  await phone.tap('No-show', 'radio');
  await phone.fill('Trip fee', '50');
  await captureScreen(phone, 'check-in-no-show');
  await phone.setOffline(true);
  await phone.tap('Save check-in');
  await phone.expectText('Saved on this phone. It will sync later.');
  await captureScreen(phone, 'check-in-result-offline');
  await phone.tap('Undo check-in');
  await phone.fill('Miles driven', '12,5');
  await phone.tap('Save check-in');
  await captureScreen(phone, 'check-in-error');
});

test('a check-in between two signings', async ({ demoPhone: phone }) => {
  await phone.tap('Start appointment');
  await phone.tap('I’m done');
  await phone.tap('From my last signing', 'radio');
  await captureScreen(phone, 'check-in-legs');
  await phone.tap('Save check-in');
  await captureScreen(phone, 'check-in-result-next');
});

test('a private client with a long name and no address', async ({ account, openPhone }) => {
  await addOrder(account, await addCompany(account, { name: PRIVATE_CLIENT_NAME }), {
    signerNames: ['Maximiliana Wolfeschlegelsteinhausen-Bergerdorff', 'Bartholomew Featherstonehaugh'],
    address: '',
    signerPhone: '(512) 555-0142',
    docType: 'general',
    startsAt: toInstant(Date.now() + DAY_MS),
  });
  const phone = await openPhone(account);
  const tablet = await openPhone(account);
  await tablet.tap('Start appointment');
  await tablet.tap('I’m done');
  await phone.tap('Start appointment');
  await captureScreen(phone, 'appointment-no-address');
  await phone.tap('I’m done');
  await captureScreen(phone, 'check-in-first-use');
  await phone.tap('Save check-in');
  await captureScreen(phone, 'check-in-result-private');
  await tablet.expectText('Already checked in');
  await captureScreen(tablet, 'check-in-already-saved');
});
