import { expect, test } from './support/fixtures';
import { openOrderForm } from './support/flows';

test('a date in the next month can be picked', async ({ account, openPhone }) => {
  const phone = await openPhone({ session: account.session, time: new Date(2027, 0, 20, 10) });
  await openOrderForm(phone);

  await phone.pickDate('Date', '2027-02-10', 1);

  await phone.expectText('Wed, Feb 10');
});

test('an afternoon time can be typed', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await openOrderForm(phone);
  await phone.tap(/^Time: /);
  await phone.tap('Type the time');
  const timeInputs = phone.page.getByRole('dialog').getByRole('textbox');

  await timeInputs.first().fill('2');
  await timeInputs.last().click();
  await timeInputs.last().fill('30');
  await phone.getText('PM').click();
  await phone.tap(/^Set time/);

  await phone.expectText('2:30 PM');
});

test('an error that is out of sight scrolls into view', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await openOrderForm(phone);
  await phone.getField('Notes').click();
  await expect(phone.getControl(/^Company: /)).not.toBeInViewport();

  await phone.tap('Save order');

  await expect(phone.getText('Choose who hired you')).toBeInViewport();
});

test('the error toast goes away at the next tap', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await openOrderForm(phone);
  await phone.tap('Save order');
  await phone.expectText('Check the fields marked in red.');

  await phone.tap(/^Company: /);

  await expect(phone.page.getByRole('dialog')).toBeVisible();
  expect(await phone.page.getByRole('status').count()).toBe(0);
});

test('an address that is pasted on two lines becomes one', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await openOrderForm(phone);

  await phone.fill('Signing address', '18 Elm St\nWaco, TX 76701\n');

  await expect(phone.getField('Signing address')).toHaveValue('18 Elm St, Waco, TX 76701');
});
