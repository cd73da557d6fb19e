import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const LIGHT = { text: 'rgb(22, 34, 61)', background: 'rgb(246, 248, 246)' };
const DARK = { text: 'rgb(241, 245, 249)', background: 'rgb(13, 19, 32)' };
const MENU_ITEMS = [
  'Invoices',
  'Mileage & Expenses',
  'Reports',
  'Journal',
  'Companies',
  'Assistant',
  'Sync',
  'Export all',
];

/** Checks the colour of the screen's title, and of the nearest background behind it. */
async function expectColors({ page }: Phone, title: string | RegExp, expectedColors: typeof DARK) {
  const heading = page.getByRole('heading', { name: title }).first();
  const getColors = () =>
    heading.evaluate(element => {
      let ancestor: Element = element;
      while (getComputedStyle(ancestor).backgroundColor === 'rgba(0, 0, 0, 0)') {
        ancestor = ancestor.parentElement!;
      }
      return {
        text: getComputedStyle(element).color,
        background: getComputedStyle(ancestor).backgroundColor,
      };
    });
  await expect.poll(getColors).toEqual(expectedColors);
}

async function chooseDarkTheme(phone: Phone) {
  await phone.openMenuItem('Settings');
  await expectColors(phone, 'Settings', LIGHT);
  await phone.tap('Dark', 'radio');
  await expectColors(phone, 'Settings', DARK);
}

test('choosing Dark restyles every screen at once', async ({ account, openPhone }) => {
  const phone = await openPhone(account);

  await chooseDarkTheme(phone);

  await phone.tap('Back');
  for (const menuItem of MENU_ITEMS) {
    await phone.tap(menuItem);
    await expectColors(phone, menuItem, DARK);
    await phone.tap('Back');
  }
  for (const [tab, title] of Object.entries({
    Today: 'Hello, Dana',
    Orders: 'Orders',
    Calendar: /\d{4}/,
    Menu: 'Menu',
  })) {
    await phone.tap(tab, 'tab');
    await expectColors(phone, title, DARK);
  }
});

test('Dark persists after a restart without the server', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await phone.expectText('Hello, Dana');
  await phone.page.route(/\/sync\b/, route => route.abort());
  await chooseDarkTheme(phone);

  await phone.page.reload();

  await expectColors(phone, 'Hello, Dana', DARK);
});

test('System follows the phone’s appearance', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await expectColors(phone, 'Hello, Dana', LIGHT);

  await phone.page.emulateMedia({ colorScheme: 'dark' });

  await expectColors(phone, 'Hello, Dana', DARK);
});
