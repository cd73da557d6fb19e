import { addCalendarDays, toCalendarDate } from '../src/domain/dates';
import { expect, test } from './support/fixtures';
import { askQuestion, openAssistant, QUESTION_FIELD } from './support/assistant';
import { addCompany, addInvoice, addOrder } from './support/records';

test('three unpaid invoices totalling $400 are stated and cited', async ({ account, openPhone }) => {
  const companyId = await addCompany(account);
  for (const totalCents of [15000, 12500, 12500]) {
    await addInvoice(account, companyId, totalCents);
  }
  await addInvoice(account, companyId, 9900, { sentAt: null });
  const phone = await openAssistant(await openPhone(account));

  await askQuestion(phone, 'How much am I owed?');

  await phone.expectText('You’re owed $400.00 on 3 unpaid invoices as of today.');
  await expect(phone.page.getByText(/^INV-\d+ · /)).toHaveText([
    'INV-0001 · $150.00',
    'INV-0002 · $125.00',
    'INV-0003 · $125.00',
  ]);
  await expect(phone.getField(QUESTION_FIELD)).toHaveValue('');
});

test('a citation opens its record, also from the full list', async ({ account, openPhone }) => {
  const companyId = await addCompany(account);
  for (const totalCents of [10000, 11000, 12000, 13000]) {
    await addInvoice(account, companyId, totalCents);
  }
  const phone = await openAssistant(await openPhone(account));
  await phone.tap('What am I owed?');

  await phone.tap('See 4 records');
  await phone.tap(/^INV-0004/);

  await expect(phone.page.getByRole('heading', { name: 'INV-0004' })).toBeVisible();
});

test('a follow-up keeps the topic of the previous question', async ({ account, openPhone }) => {
  await addOrder(account, await addCompany(account), { status: 'completed' });
  await addOrder(account, await addCompany(account, { name: 'Summit Signing' }), {
    status: 'completed',
    feeCents: 9000,
  });
  const phone = await openAssistant(await openPhone(account));
  await askQuestion(phone, 'what have I earned from lone oak');
  await phone.expectText(/^You earned \$150\.00/);

  await askQuestion(phone, 'and sumit?');

  await phone.expectText(/^You earned \$90\.00 from 1 order for Summit Signing/);
});

test('offline, the question stays in the field and can be sent after reconnecting', async ({
  account,
  openPhone,
}) => {
  const phone = await openAssistant(await openPhone(account));
  await phone.setOffline(true);

  await askQuestion(phone, 'How much am I owed?');

  await phone.expectText('Needs connection', 'Ask in your own words');
  await expect(phone.getField(QUESTION_FIELD)).toHaveValue('How much am I owed?');
  await phone.setOffline(false);
  await phone.tap('Send question');
  await phone.expectText('You’re owed nothing as of today.');
});

test('after reconnecting, a failed question no longer says Needs connection', async ({
  account,
  openPhone,
}) => {
  const phone = await openAssistant(await openPhone(account));
  await phone.setOffline(true);
  await askQuestion(phone, 'What am I owed?');
  await phone.expectText('Needs connection');
  await expect(phone.getControl('Send question')).toBeEnabled();

  await phone.setOffline(false);

  await phone.expectText('Your question didn’t get through. Send it again.');
  await expect(phone.getText(/Needs connection/)).toBeHidden();
});

test('the history appears on a second device', async ({ account, openPhone }) => {
  const phone = await openAssistant(await openPhone(account));

  await askQuestion(phone, 'Can I notarize for my sister?');

  const tablet = await openAssistant(await openPhone(account));
  await tablet.expectText('Can I notarize for my sister?', /^I can’t give legal, tax or business advice/);
});

test('an overdue invoice is worth a look, also offline', async ({ account, openPhone }) => {
  const issueDate = addCalendarDays(toCalendarDate(Date.now()), -20);
  await addInvoice(account, await addCompany(account), 15000, { issueDate, termsDays: 15 });
  const phone = await openPhone(account);
  await phone.expectText('$150.00 overdue');
  await phone.setOffline(true);

  await openAssistant(phone);

  await phone.expectText('Worth a look', '$150.00 overdue');
});
