import { captureScreen, test } from './capture';

test('the camera is denied', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await phone.page.goto(`${phone.page.url()}&deny=camera`);
  await phone.tap('Add an order');
  await phone.tap('Take a photo');
  await phone.expectText('The camera is turned off');
  await captureScreen(phone, 'permission-camera-denied');
});

test('notifications are denied', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await phone.page.goto(`${phone.page.url()}&deny=notifications`);
  await phone.openMenuItem('Settings');
  await phone.expectText('Notifications are off on this phone');
  await captureScreen(phone, 'permission-notifications-denied', phone.getText('Notifications'));
});
