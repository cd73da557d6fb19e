import { combineDateAndTime } from '../src/domain/dates';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { addCompany, addOrder } from './support/records';

/** Noon on the Wednesday after the clocks go forward on Sunday, March 14. */
const WEDNESDAY = new Date('2027-03-17T17:00:00Z');

/** Taps a day's column just below the line with hourLabel. */
async function tapSlot(phone: Phone, dayName: RegExp, hourLabel: string) {
  await expect(phone.getText(hourLabel)).toBeInViewport();
  const day = (await phone.getControl(dayName).boundingBox())!;
  const hour = (await phone.getText(hourLabel).boundingBox())!;
  await phone.page.mouse.click(day.x + day.width / 2, hour.y + hour.height);
}

test('a free slot opens New Order at its time, also on a daylight-saving day', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone({ ...account, time: WEDNESDAY });
  await phone.tap('Calendar', 'tab');

  await tapSlot(phone, /^Sunday, March 14/, '3p');

  await phone.expectText('New order', 'Sun, Mar 14', '3:00 PM');
});

test('a swipe shows the next week, and Today returns', async ({ account, openPhone }) => {
  const phone = await openPhone({ ...account, time: WEDNESDAY });
  await phone.tap('Calendar', 'tab');
  await phone.expectText('This week');

  await phone.page.mouse.move(320, 400);
  await phone.page.mouse.down();
  await phone.page.mouse.move(120, 410, { steps: 8 });
  await phone.page.mouse.up();
  await expect(phone.getControl(/^Wednesday, March 24/)).toBeVisible();
  await phone.tap('Go to today');

  await expect(phone.getControl(/^Wednesday, March 17/)).toBeVisible();
});

test('appointments at 7 AM and 9 PM are reached by taps', async ({ account, openPhone }) => {
  const companyId = await addCompany(account);
  await addOrder(account, companyId, { startsAt: combineDateAndTime('2027-03-18', '07:00') });
  await addOrder(account, companyId, {
    startsAt: combineDateAndTime('2027-03-18', '21:00'),
    signerNames: ['Wei Chen'],
  });
  const phone = await openPhone({ ...account, time: WEDNESDAY });
  await phone.tap('Calendar', 'tab');
  await expect(phone.getControl(/^Ada Okafor · Scheduled/)).toBeInViewport();

  await phone.tap('1 later');
  await expect(phone.getControl(/^Wei Chen/)).toBeInViewport();
  await phone.tap(/^Wei Chen/);

  await phone.expectText('Wei Chen', 'History');
});

test('a day lists its signings and deadlines in full', async ({ account, openPhone }) => {
  await addOrder(account, await addCompany(account), {
    status: 'accepted',
    startsAt: null,
    appointmentDate: '2027-03-19',
    dueBackAt: combineDateAndTime('2027-03-19', '17:00'),
  });
  const phone = await openPhone({ ...account, time: WEDNESDAY });
  await phone.tap('Calendar', 'tab');

  await phone.tap('Friday, March 19 · 1 signing');

  await phone.expectText('Ada Okafor', 'No time yet', /^418 Larkspur Dr/, 'Okafor documents due');
});
