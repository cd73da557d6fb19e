import { completeOnboarding, enterOrder } from '../support/flows';
import { captureScreen, test } from './capture';

test('sign-in, onboarding and the first-use states', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.expectText('Inkroute');
  await captureScreen(phone, 'sign-in');
  await phone.fill('Email', `new-${Date.now()}@inkroute.test`);
  await phone.tap('Sign in with email');
  await phone.fill('6-digit code', '482913');
  await phone.expectText(/^That code is wrong/);
  await captureScreen(phone, 'sign-in-code-error');
  await phone.page.route('**/sync?*', route => route.abort());
  await phone.fill('6-digit code', '000000');
  await phone.expectText('Needs connection');
  await captureScreen(phone, 'first-sync-offline');
  await phone.page.unrouteAll();
  await phone.page.reload();
  await phone.expectText('Set up your business');
  await captureScreen(phone, 'onboarding');
  await completeOnboarding(phone);
  await phone.setOffline(true);
  await phone.expectText(/^Offline/);
  await captureScreen(phone, 'today-empty-offline');
  await phone.tap('Orders', 'tab');
  await captureScreen(phone, 'orders-empty');
  for (const menuItem of ['Invoices', 'Companies']) {
    await phone.openMenuItem(menuItem);
    await captureScreen(phone, `${menuItem.toLowerCase()}-empty`);
    await phone.tap('Back');
  }
});

test('long names and a rejected change', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await phone.page.route('**/sync/outbox?*', route =>
    route.fulfill({
      status: 422,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'missing_reference', message: '' },
    }),
  );
  await enterOrder(
    phone,
    'First Southwestern National Title and Escrow Company of Williamson County',
    'Maximiliana Featherstonehaugh-Cholmondeley, Bartholomew Wolfeschlegelstein',
  );
  await phone.tap('Edit order');
  await phone.fill('Fee', '123456.78');
  await phone.tap('Save order');
  await phone.expectText('A change here couldn’t sync');
  await captureScreen(phone, 'order-long-names-rejected');
  await phone.tap(/couldn’t sync/);
  await captureScreen(phone, 'sync-rejected');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Orders', 'tab');
  await captureScreen(phone, 'orders-long-names-rejected');
});
