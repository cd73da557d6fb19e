import { test as base, type BrowserContext, expect } from '@playwright/test';

import { SESSION_KEY } from '../../dev/browser/storage';
import { signInTestUser, type TestLogin } from '../../dev/demo/testLogin';
import { toInstant } from '../../src/domain/dates';
import { buildRateChanges, LATEST_IRS_RATE } from '../../src/domain/mileage/rates';
import type { Session } from '../../src/types/api';
import { ADDRESSES, TIMEZONE } from './environment';
import { Phone } from './Phone';

interface PhoneOptions {
  /** Starts signed in. */
  session?: Session;
  /** Sets the phone's clock, which then runs on. */
  time?: number | Date;
}

interface Fixtures {
  /** A new, onboarded account without records, for arranging data through the API. */
  account: TestLogin;
  /** Opens the app on a new device. An uncaught error on any device fails the test. */
  openPhone(options?: PhoneOptions): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  async account({ timezoneId }, provide) {
    const account = await signInTestUser(ADDRESSES.apiUrl);
    const { ownerId } = account.session;
    const values = {
      displayName: 'Dana Reyes',
      homeState: 'TX',
      homeAddress: '900 Pecan St, Austin, TX 78701',
      defaultFeeCents: 12500,
      timezone: timezoneId ?? TIMEZONE,
      onboardedAt: toInstant(Date.now()),
    };
    await account.pushChanges([
      { type: 'profiles', id: ownerId, operation: 'update', values },
      ...buildRateChanges(ownerId, LATEST_IRS_RATE),
    ]);
    await provide(account);
  },

  async openPhone({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(async ({ session, time } = {}) => {
      const localStorage = session ? [{ name: SESSION_KEY, value: JSON.stringify(session) }] : [];
      const origins = [{ origin: new URL(ADDRESSES.previewUrl).origin, localStorage }];
      const context = await browser.newContext({ storageState: { cookies: [], origins } });
      contexts.push(context);
      if (time !== undefined) {
        await context.clock.install({ time });
      }
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      await page.goto(`${ADDRESSES.previewUrl}&dev=false`);
      return new Phone(page);
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
