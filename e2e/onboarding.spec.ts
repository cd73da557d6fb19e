import { expect, test } from './support/fixtures';
import { completeOnboarding, enterOrder, signIn } from './support/flows';

test('a fresh install signs in, onboards and finds every list empty', async ({ openPhone }) => {
  const phone = await openPhone();

  await signIn(phone);
  await completeOnboarding(phone);

  await phone.expectText('Hello, Dana', 'No signings yet');
  await phone.tap('Orders', 'tab');
  await phone.expectText('No orders yet');
  for (const [menuItem, emptyTitle] of Object.entries({
    Invoices: 'No invoices yet',
    Companies: 'No companies yet',
    Journal: 'No entries yet',
    Reports: 'Nothing to report',
  })) {
    await phone.openMenuItem(menuItem);
    await phone.expectText(emptyTitle);
    await phone.tap('Back');
  }
  await phone.tap('Calendar', 'tab');
  await phone.expectText(/^Nothing booked/);
  await phone.openMenuItem('Mileage & Expenses');
  await phone.expectText('No trips yet');
  await phone.tap('Expenses', 'radio');
  await phone.expectText('No expenses yet');
});

test('a new user takes one signing from sign-in to paid', async ({ openPhone }) => {
  const phone = await openPhone();
  await signIn(phone);
  await completeOnboarding(phone);

  await enterOrder(phone, 'Lone Oak Title', 'Ada Okafor');
  await phone.tap('More actions');
  await phone.tap('Change status');
  await phone.tap('Completed');
  await phone.tap('Create invoice · $125.00');
  await phone.tap('Mark as sent');
  await phone.tap('Record payment');
  await phone.slide('Slide to record $125.00');
  await phone.tap('Done');
  await phone.tap('Back');

  await expect(phone.page.getByRole('img', { name: 'Status: Paid' })).toBeVisible();
});

test('a wrong code shows an error and stays on sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.fill('Email', 'wrong-code@inkroute.test');
  await phone.tap('Sign in with email');

  await phone.fill('6-digit code', '123 456');

  await phone.expectText(/^That code is wrong or has expired/, 'Check your email');
});

test('a sign-in request that gets no reply times out', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.route('**/auth/code', () => {});
  await phone.fill('Email', 'slow@inkroute.test');

  await phone.tap('Sign in with email');

  await expect(phone.getControl('Sign in with email')).toHaveAttribute('aria-busy', 'true');
  await phone.expectText(/^That took too long/);
});
