import { TEST_CODE, TEST_EMAIL_DOMAIN } from '../../dev/demo/testLogin';
import { createId } from '../../src/domain/ids';
import type { Phone } from './Phone';

export async function signIn(phone: Phone, email = `${createId()}@${TEST_EMAIL_DOMAIN}`) {
  await phone.fill('Email', email);
  await phone.tap('Sign in with email');
  await phone.fill('6-digit code', TEST_CODE);
}

export async function completeOnboarding(phone: Phone) {
  await phone.fill('Your name', 'Dana Reyes');
  await phone.tap(/^Home state/);
  await phone.fill('State or two-letter code', 'tx');
  await phone.tap(/^Texas/);
  await phone.fill('Home base address', '900 Pecan St, Austin, TX 78701');
  await phone.tap('Start using Inkroute');
}

export async function openOrderForm(phone: Phone) {
  await phone.tap('Add an order');
  await phone.tap('Type it in');
}

/** Ends on the detail screen of the new order. */
export async function enterOrder(phone: Phone, companyName: string, signerName: string) {
  await openOrderForm(phone);
  await phone.pickNewCompany(companyName);
  await phone.fill('Signers', signerName);
  await phone.tap('Save order');
  await phone.expectText('History');
}
