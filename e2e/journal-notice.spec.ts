import { execFileSync } from 'node:child_process';
import { addYears } from 'date-fns';

import { formatDate, toCalendarDate } from '../src/domain/dates';
import { test as base, expect } from './support/fixtures';
import { addEntry, answerQuestion, drawSignature, saveTexasAnswers, setHomeState } from './support/journal';
import type { Phone } from './support/Phone';

const AMBER = 'rgb(146, 64, 14)';
const UNCONFIRMED_TITLE = /^Confirm Texas’s journal requirements/;
const CONFIRM_LABEL = 'I’ve checked my state’s rules';
const ID_QUESTION = 'May you record any part of an ID number?';

const test = base.extend<{ phone: Phone }>({
  /** A phone on the Journal screen. */
  async phone({ account, openPhone }, provide) {
    const phone = await openPhone(account);
    await phone.openMenuItem('Journal');
    await provide(phone);
  },
});

async function confirmAnswer(phone: Phone, question: string, answer: string) {
  await phone.tap(UNCONFIRMED_TITLE);
  await answerQuestion(phone, question, answer);
  await phone.tap(CONFIRM_LABEL);
}

async function startEntry(phone: Phone) {
  await phone.tap('New entry');
  await phone.fill('Signer’s name', 'Mei Lin');
  await phone.fill('Document', 'Warranty Deed');
}

test('the notice is amber on an empty journal, a filled one and the entry form', async ({
  account,
  phone,
}) => {
  await phone.expectText('No entries yet');
  await expect(phone.getText(UNCONFIRMED_TITLE)).toHaveCSS('color', AMBER);

  await addEntry(account);
  await phone.expectText('Mei Lin', UNCONFIRMED_TITLE);

  await startEntry(phone);
  await phone.expectText(UNCONFIRMED_TITLE, /Inkroute gives no legal advice/);
});

test('a confirmation made offline calms the notice, and reaches another device', async ({
  account,
  openPhone,
}) => {
  const time = new Date().setHours(0, 5);
  const expectedMessage = `On ${formatDate(toCalendarDate(time))}. Inkroute gives no legal advice.`;
  const phone = await openPhone({ ...account, time });
  await phone.openMenuItem('Journal');
  await phone.setOffline(true);

  await phone.tap(UNCONFIRMED_TITLE);
  await phone.tap(CONFIRM_LABEL);

  await expect(phone.getText(expectedMessage)).not.toHaveCSS('color', AMBER);
  await phone.setOffline(false);
  const tablet = await openPhone(account);
  await tablet.openMenuItem('Journal');
  await tablet.expectText(expectedMessage);
});

test('the notice is amber again a year after the confirmation', async ({ account, phone }) => {
  await saveTexasAnswers(account, { confirmedOn: toCalendarDate(addYears(Date.now(), -1)) });

  await expect(phone.getText('Confirm Texas’s journal requirements again')).toHaveCSS('color', AMBER);
});

test('the notice is amber again when the home state changes', async ({ account, phone }) => {
  await confirmAnswer(phone, ID_QUESTION, 'No');

  await setHomeState(account, 'OK');

  await expect(phone.getText('Confirm Oklahoma’s journal requirements')).toHaveCSS('color', AMBER);
  await phone.tap(/^Confirm Oklahoma’s/);
  await phone.expectText('0 of 7');
});

test('the notice is amber again after a return to an earlier home state', async ({ account, openPhone }) => {
  await saveTexasAnswers(account, { confirmedOn: toCalendarDate(Date.now()) });
  await setHomeState(account, 'OK');
  const phone = await openPhone(account);
  await phone.openMenuItem('Settings');
  await phone.tap('Edit profile');
  await phone.tap(/^Home state: /);
  await phone.fill('State or two-letter code', 'TX');
  await phone.tap(/^Texas/);

  await phone.tap('Save profile');

  await phone.tap('Back');
  await phone.tap('Journal');
  await expect(phone.getText(UNCONFIRMED_TITLE)).toHaveCSS('color', AMBER);
});

test('the office’s page opens, and an office without one is only named', async ({ account, phone }) => {
  await phone.tap(UNCONFIRMED_TITLE);
  await Promise.all([
    phone.page.waitForEvent('console', message => message.text().includes('https://www.sos.texas.gov/')),
    phone.tap('Texas Secretary of State'),
  ]);

  await setHomeState(account, 'GU');

  await phone.expectText('Office of the Attorney General of Guam');
  await expect(phone.getControl(/Attorney General/)).toBeHidden();
});

test('the answer on keeping a journal is printed in the export, with the notice', async ({
  account,
  phone,
}) => {
  await addEntry(account, { performedAt: '2020-06-01T17:00:00.000Z' });
  await confirmAnswer(phone, 'Must you keep a journal?', 'Yes');
  await phone.tap('Export the journal');
  await phone.tap('Select the whole journal');

  const pdfPath = await phone.receiveFile(() => phone.tap('Share PDF'));

  const pdfText = execFileSync('pdftotext', [pdfPath, '-'], { encoding: 'utf8' });
  expect(pdfText).toContain('Confirm Texas’s journal requirements');
  expect(pdfText).toContain('Must you keep a journal? The notary’s answer: Yes.');
  expect(pdfText).toContain('Mei Lin');
});

test('needing a paper journal adds to the notice, and entries get a book, page and line', async ({
  phone,
}) => {
  await confirmAnswer(phone, 'Can an electronic journal be your only one?', 'No');
  await phone.expectText(/Keep your paper book too/);

  await startEntry(phone);
  await phone.fill('Book, page and line', 'Book 2, page 14, line 3');
  await phone.slide('Slide to record entry');

  await phone.expectText('Paper journal', 'Book 2, page 14, line 3');
});

test('barring ID numbers drops the digits and warns against photographing the ID', async ({ phone }) => {
  await confirmAnswer(phone, ID_QUESTION, 'No');

  await startEntry(phone);

  await phone.expectText('Don’t photograph the ID');
  await expect(phone.getField('ID last 4')).toBeHidden();
});

test('the form asks about ID numbers before it takes digits, and requires them after Yes', async ({
  phone,
}) => {
  await startEntry(phone);
  await expect(phone.getField('ID last 4')).toBeHidden();

  await answerQuestion(phone, ID_QUESTION, 'Yes');
  await phone.tap('Slide to record entry');
  await phone.expectText('Enter exactly 4 characters');

  await phone.fill('ID last 4', '4821');
  await phone.slide('Slide to record entry');
  await phone.expectText(/ending\s4821/);
});

test('a required signature is asked for, and recorded with the entry', async ({ phone }) => {
  await confirmAnswer(phone, 'Must the signer sign the entry?', 'Yes');
  await startEntry(phone);
  await phone.slide('Slide to record entry');
  await phone.expectText(/^Mei Lin hasn’t signed/);
  await phone.tap('Go back');

  await drawSignature(phone);
  await phone.tap('Slide to record entry');
  await phone.tap('Record entry');

  await phone.expectText('Signer’s signature', 'Chain verified');
  await expect(phone.page.getByRole('img', { name: 'Signature' }).locator('path')).toHaveAttribute(
    'd',
    /^M(\d+ \d+L){20}/,
  );
});

test('a required thumbprint is left to paper, with a reminder', async ({ phone }) => {
  await confirmAnswer(phone, 'Must you take a thumbprint?', 'Yes');

  await startEntry(phone);

  await phone.expectText('Take the thumbprint on paper');
});

test('the form warns only above the most for one act', async ({ phone }) => {
  const warning = phone.getText('This fee is above the $10.00 you noted as the most for one act.');
  await phone.tap(UNCONFIRMED_TITLE);
  await phone.fill('Most for one act', '10');
  await phone.tap('Save and finish later');
  await startEntry(phone);

  await phone.fill('Fee', '10.01');
  await expect(warning).toBeVisible();

  await phone.fill('Fee', '10');
  await expect(warning).toBeHidden();
});

test('Today prompts from 90 days before the commission expires', async ({ account, openPhone }) => {
  const phone = await openPhone({ ...account, time: new Date(2031, 0, 20, 12) });
  await phone.openMenuItem('Journal');
  await phone.tap(UNCONFIRMED_TITLE);
  await phone.fill('Commission expires', '04202031');
  await phone.tap(CONFIRM_LABEL);

  await phone.tap('Back');
  await phone.tap('Today', 'tab');

  await phone.expectText('Commission expires in 90 days');
});
