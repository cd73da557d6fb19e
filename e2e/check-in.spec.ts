import { MINUTE_MS, toCalendarDate, toInstant } from '../src/domain/dates';
import { expect, test } from './support/fixtures';
import { openOrderForm } from './support/flows';
import type { Phone } from './support/Phone';
import { addCompany, addOrder } from './support/records';

/** Noon on Monday, March 2, 2026, in the zone of the tests. */
const NOON = new Date(2026, 2, 2, 12).getTime();

function buildSchedule(minutesAfterNoon: number) {
  return { startsAt: toInstant(NOON + minutesAfterNoon * MINUTE_MS) };
}

async function saveCheckIn(phone: Phone) {
  await phone.tap('Save check-in');
  await phone.expectText('Records updated');
}

for (const connection of ['online', 'offline']) {
  test(`a completed check-in logs the trip and drafts the journal entries, ${connection}`, async ({
    account,
    openPhone,
  }) => {
    await addOrder(account, await addCompany(account), buildSchedule(-90));
    const phone = await openPhone({ session: account.session, time: NOON });
    await phone.expectText('How did Okafor go?');
    await phone.setOffline(connection === 'offline');

    await phone.tap('Check in');
    await phone.tap('Completed', 'radio');
    await phone.tap('One act more');
    await phone.fill('Miles driven', '24');
    await phone.tap('Shipped', 'radio');
    await phone.fill('Tracking number', '9865 7878 8855');
    await phone.expectText('FedEx', 'Mark the order completed, log 24 miles and draft 2 journal entries.');
    await saveCheckIn(phone);

    await phone.expectText('Shipped with FedEx', '24-mile trip logged', '2 journal drafts');
    await phone.setOffline(false);
    const tablet = await openPhone(account);
    await tablet.tap('Orders', 'tab');
    await tablet.tap(/Ada Okafor/);
    await tablet.expectText('Completed at check-in', '24-mile trip', '2 journal drafts');
  });
}

test('the prompt appears on Today and as a notification that opens the check-in', async ({
  account,
  openPhone,
}) => {
  await addOrder(account, await addCompany(account), buildSchedule(-60));
  const phone = await openPhone({ session: account.session, time: NOON });
  await phone.expectText('Signing now', /23\smi$/);
  await expect(phone.getControl('Check in')).toBeHidden();
  await phone.setOffline(true);

  await phone.page.clock.fastForward(30 * MINUTE_MS);

  await expect(phone.getControl('Check in')).toBeVisible();
  await phone.tap('Notification: How did Okafor go?');
  await phone.expectText('Round trip, estimated');
  await expect(phone.getField('Miles driven')).toHaveValue('45.2');
});

test('Appointment mode keeps its checklist and leads to an early check-in', async ({
  account,
  openPhone,
}) => {
  await addOrder(account, await addCompany(account), { ...buildSchedule(30), signerPhone: '(512) 555-0142' });
  const phone = await openPhone({ session: account.session, time: NOON });
  await phone.tap('Start appointment');
  await phone.expectText('418 Larkspur Dr', 'Last day to cancel: Thu, Mar 5, 2026');
  const handOff = phone.page.waitForEvent('console', message => message.text().startsWith('Would open'));
  await phone.tap('Text that I’m on my way');
  expect((await handOff).text()).toMatch(/5125550142: .*Dana Reyes.* 12:30 PM signing/);
  await phone.tap('Print two copies', 'checkbox');
  await phone.tap('Close');
  await phone.tap('Start appointment');
  await phone.expectText('1 of 5');

  await phone.tap('I’m done');
  await saveCheckIn(phone);
  await phone.tap('Done');

  await phone.expectText('Hello, Dana', 'Return Okafor documents');
});

test('missed check-ins follow one another, and log the legs between the signings', async ({
  account,
  openPhone,
}) => {
  const companyId = await addCompany(account);
  await addOrder(account, companyId, buildSchedule(-240));
  await addOrder(account, companyId, {
    ...buildSchedule(-120),
    signerNames: ['Mei Chen'],
    address: '2209 Alder Ct, Pflugerville, TX 78660',
  });
  const phone = await openPhone({ session: account.session, time: NOON });

  await phone.tap(/^How did Okafor go/);
  await phone.tap('Going on to the next', 'radio');
  await expect(phone.getField('Miles driven')).toHaveValue('22.6');
  await saveCheckIn(phone);
  await phone.tap('Next check-in: Chen');
  await phone.fill('Miles from Okafor', '6');
  await phone.fill('Miles home', '18');
  await saveCheckIn(phone);

  await phone.expectText(
    '6-mile trip logged',
    '418 Larkspur Dr to 2209 Alder Ct',
    '2209 Alder Ct to home',
    'Done',
  );
});

test('a no-show with a trip fee leads to its invoice', async ({ account, openPhone }) => {
  await addOrder(account, await addCompany(account));
  const phone = await openPhone(account);

  await phone.tap('Check in');
  await phone.tap('No-show', 'radio');
  await phone.fill('Trip fee', '50');
  await saveCheckIn(phone);
  await phone.tap('Create invoice · $50');

  await phone.expectText('Send invoice · $50.00');
  await phone.tap('Back');
  await phone.expectText('Trip fee added');
  await expect(phone.getControl('Undo check-in')).toBeHidden();
});

test('a check-in can be undone and saved again, with a new portal invoice', async ({
  account,
  openPhone,
}) => {
  await addOrder(account, await addCompany(account, { billingMethod: 'portal' }));
  const phone = await openPhone(account);
  await phone.tap('Check in');
  await saveCheckIn(phone);
  await phone.expectText(/^INV-0001/);

  await phone.tap('Undo check-in');
  await phone.fill('Miles driven', '30');
  await saveCheckIn(phone);

  await phone.expectText('30-mile trip logged', '1 journal draft', /^INV-0002/);
});

test('the same check-in on two devices makes one trip, one draft and one invoice', async ({
  account,
  openPhone,
}) => {
  await addOrder(account, await addCompany(account, { billingMethod: 'portal' }));
  const phone = await openPhone(account);
  const tablet = await openPhone(account);
  await phone.expectText('How did Okafor go?');
  await phone.setOffline(true);
  for (const device of [tablet, phone]) {
    await device.tap('Check in');
    await device.fill('Miles driven', '24');
    await saveCheckIn(device);
  }
  await tablet.expectText(/^INV-0001/);

  await phone.setOffline(false);

  await phone.expectText(/^INV-0001/);
  await phone.tap(/^Order completed/);
  await phone.expectText('24 mi', '1 journal draft');
  await expect(phone.getText('A change here couldn’t sync')).toBeHidden();
});

test('the order form shows the distance from home', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await openOrderForm(phone);

  await phone.fill('Signing address', '418 Larkspur Dr, Round Rock, TX 78664');
  await phone.pickDate('Date', toCalendarDate(Date.now()));
  await phone.tap(/^Time: /);
  await phone.tap(/^Set time/);

  await phone.expectText('You’re free then · about 23 mi from home');
});
