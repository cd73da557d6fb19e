import { copyFileSync } from 'node:fs';

import { buildDemoChanges } from '../../dev/demo/demoAccount';
import { captureScreen, test } from './capture';

const NOW = Date.parse('2027-01-20T18:40:00Z');

test('reports', async ({ account, openPhone }) => {
  await account.pushChanges(
    ...buildDemoChanges({ ownerId: account.session.ownerId, now: NOW, monthCount: 13, signingsPerMonth: 14 }),
  );
  const phone = await openPhone({ ...account, time: NOW });
  await phone.openMenuItem('Reports');
  await phone.tap('2026', 'radio');
  await captureScreen(phone, 'reports');
  await phone.tap('Share with my accountant');
  await captureScreen(phone, 'reports-share');
  copyFileSync(await phone.receiveFile(() => phone.tap(/^PDF/)), 'screenshots/report.pdf');
  const figures = {
    payments: /^Q4: /,
    income: /^Income/,
    'notarial-fees': /^Notarial fees/,
    mileage: /^Deduction/,
    expenses: /^Printing/,
    company: /^Lone Oak Title/,
  };
  for (const [name, label] of Object.entries(figures)) {
    await phone.tap(label);
    await captureScreen(phone, `report-${name}`);
    await phone.tap('Back');
  }
  await phone.getControl(figures.company).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'reports-companies');
  await phone.tap('Custom', 'radio');
  await phone.tap('Last month', 'radio');
  await captureScreen(phone, 'reports-custom');
});

test('first use', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await phone.openMenuItem('Reports');
  await captureScreen(phone, 'reports-empty');
});
