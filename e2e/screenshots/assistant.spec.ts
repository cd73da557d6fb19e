import type { Route } from '@playwright/test';

import { askQuestion, openAssistant } from '../support/assistant';
import { addCompany, addInvoice } from '../support/records';
import { captureScreen, test } from './capture';

test('a conversation', async ({ demoPhone: phone }) => {
  await openAssistant(phone);
  await captureScreen(phone, 'assistant-prompts');
  await askQuestion(phone, 'Who’s late paying me?');
  await phone.expectText(/is overdue/);
  await captureScreen(phone, 'assistant');
  await askQuestion(phone, 'Who’s my best client?');
  await phone.expectText(/highest earnings/);
  await phone.tap(/^See \d+ records/);
  await captureScreen(phone, 'assistant-citations');
  await phone.tap('Back');
  await askQuestion(phone, 'When’s my next signing?');
  await phone.expectText(/^Your next/);
  await askQuestion(phone, 'What does Acme owe me?');
  await phone.expectText(/^I’m not sure/);
  await captureScreen(phone, 'assistant-not-sure');
});

test('first use, waiting, failure and offline', async ({ account, openPhone }) => {
  const phone = await openAssistant(await openPhone(account));
  await captureScreen(phone, 'assistant-first-use');
  const heldRequest = new Promise<Route>(resolve => phone.page.route('**/ai/assistant', resolve));
  await askQuestion(phone, 'How much am I owed?');
  await captureScreen(phone, 'assistant-waiting');
  await (await heldRequest).fulfill({ status: 503, json: { code: 'unavailable', message: 'unavailable' } });
  await phone.expectText('No answer yet');
  await captureScreen(phone, 'assistant-failed');
  await phone.setOffline(true);
  await phone.tap('Send question');
  await phone.expectText('Needs connection');
  await captureScreen(phone, 'assistant-offline');
});

test('history with a long name', async ({ account, openPhone }) => {
  const name = 'Consolidated Intercontinental Title, Escrow and Settlement Services of Greater Texas';
  await addInvoice(account, await addCompany(account, { name }), 98_765_432);
  const phone = await openAssistant(await openPhone(account));
  await askQuestion(
    phone,
    'Hey, could you please tell me how much Consolidated Intercontinental still owes me?',
  );
  await phone.expectText(/^You’re owed/);
  await phone.tap('Back');
  await phone.tap('Assistant');
  await captureScreen(phone, 'assistant-history');
});
