import { addCalendarDays, toCalendarDate } from '../../src/domain/dates';
import {
  addEntry,
  addPhoto,
  addSigningWithDrafts,
  amendOpenEntry,
  answerQuestion,
  drawSignature,
  REMOVE_ENTRY_SQL,
  runSql,
  saveTexasAnswers,
  setHomeState,
} from '../support/journal';
import { captureScreen, test } from './capture';

test.slow();

test('journal list and entry', async ({ account, demoPhone: phone }) => {
  await addSigningWithDrafts(account, ['Grace Whitfield'], 2);
  await phone.openMenuItem('Journal');
  await phone.page
    .getByRole('button', { name: /Owner’s Affidavit/ })
    .first()
    .click();
  await phone.tap('Amend entry');
  await phone.fill('Reason', 'typo');
  await captureScreen(phone, 'journal-amend');
  await phone.fill('Document', 'Owner’s Title Affidavit');
  await phone.tap('Record amendment');
  await phone.expectText('Reason: typo', 'Chain verified');
  await captureScreen(phone, 'journal-entry');
  await phone.tap('Back');
  await captureScreen(phone, 'journal');
  await phone.tap('Export the journal');
  await captureScreen(phone, 'journal-export');
  await phone.tap('Back');
  await phone.tap('Verify the journal');
  await phone.expectText('Chain verified');
  await captureScreen(phone, 'journal-verified');
  await phone.tap('Back');
  await phone.fill('Signer, document or entry number', 'zzz');
  await captureScreen(phone, 'journal-no-results');
});

test('journal requirements', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await phone.openMenuItem('Journal');
  await captureScreen(phone, 'journal-empty');
  await phone.tap(/^Confirm Texas’s/);
  await answerQuestion(phone, 'Can an electronic journal be your only one?', 'Yes');
  await answerQuestion(phone, 'May you record any part of an ID number?', 'No');
  await captureScreen(phone, 'journal-requirements');
  await phone.fill('Most for one act', '10');
  await phone.fill('Commission expires', addCalendarDays(toCalendarDate(Date.now()), 45));
  await phone.getText(/^Once you’ve renewed/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'journal-commission');
  await phone.tap('I’ve checked my state’s rules');
  await captureScreen(phone, 'journal-confirmed');
  await setHomeState(account, 'MP');
  await phone.tap(/^Confirm the Northern/);
  await captureScreen(phone, 'journal-requirements-territory');
});

test('journal entry form', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await phone.openMenuItem('Journal');
  await phone.tap('New entry');
  await captureScreen(phone, 'journal-form');
  await phone.tap(/^Identified by/);
  await captureScreen(phone, 'journal-id-types');
  await phone.tap('Passport');
  await saveTexasAnswers(account, {
    idDigitsAllowed: 'yes',
    signatureRequired: 'yes',
    thumbprintRequired: 'yes',
    electronicOnlyAllowed: 'no',
    maximumFeeCents: 1000,
  });
  await phone.fill('ID expires', '08142020');
  await phone.expectText('Take the thumbprint on paper');
  await phone.slide('Slide to record entry');
  await captureScreen(phone, 'journal-form-errors');
  await phone.fill('Signer’s name', 'María de los Ángeles Featherstonehaugh-Cholmondeley');
  await phone.fill('ID last 4', '4821');
  await phone.tap('Hand over to sign');
  await captureScreen(phone, 'journal-signature');
  await phone.tap('Close sheet');
  await drawSignature(phone);
  await phone.fill('Document', 'Durable Power of Attorney for Health Care and Finances');
  await phone.fill('Fee', '15');
  await addPhoto(phone);
  await captureScreen(phone, 'journal-form-photos');
  await phone.slide('Slide to record entry');
  await captureScreen(phone, 'journal-form-warnings');
  await phone.setOffline(true);
  await phone.tap('Record entry');
  await phone.expectText('Chain verified');
  await captureScreen(phone, 'journal-entry-offline');
  await phone.getText('Original entry').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'journal-entry-photos');
});

test('journal drafts', async ({ account, openPhone }) => {
  await addSigningWithDrafts(account, ['Ada Okafor', 'Emeka Okafor'], 2);
  await saveTexasAnswers(account, {
    idDigitsAllowed: 'no',
    commissionExpiresOn: addCalendarDays(toCalendarDate(Date.now()), 45),
  });
  const phone = await openPhone(account);
  await phone.expectText('4 journal drafts to finish');
  await captureScreen(phone, 'journal-prompts');
  await phone.tap('Finish');
  await captureScreen(phone, 'journal-drafts');
  await phone.fill('ID expires', '08142020');
  await phone.tap(/^Deed of Trust/, 'checkbox');
  await phone.tap(/^Name Affidavit/, 'checkbox');
  await phone.tap(/^Owner’s Affidavit/, 'checkbox');
  await captureScreen(phone, 'journal-drafts-documents');
  await phone.tap('Review 6 entries');
  await captureScreen(phone, 'journal-drafts-review');
  await phone.slide('Slide to record 6 entries');
  await phone.tap('Record 6 entries');
  await phone.expectText('6 entries recorded');
  await captureScreen(phone, 'journal-drafts-recorded');
});

test('journal mismatch and conflict', async ({ account, openPhone }) => {
  const removedId = await addEntry(account, { signerName: 'Sam Ortiz' });
  const alteredId = await addEntry(account);
  await addEntry(account, { signerName: 'Luis Delgado' });
  runSql(REMOVE_ENTRY_SQL, removedId);
  runSql(
    `UPDATE journal_versions SET payload = replace(payload, 'Warranty', 'Quitclaim') WHERE entry_id = :'entry_id'`,
    alteredId,
  );
  const [phone, tablet] = [await openPhone(account), await openPhone(account)];
  await phone.openMenuItem('Journal');
  await phone.tap('Verify the journal');
  await phone.expectText('Entry 1 is missing');
  await captureScreen(phone, 'journal-mismatches');
  await phone.tap(/Mei Lin/);
  await phone.expectText('Mismatch');
  await captureScreen(phone, 'journal-entry-mismatch');
  await phone.tap('Back');
  await phone.page.route('**/sync?since=', () => {});
  await phone.tap('Check again');
  await captureScreen(phone, 'journal-verifying');
  await phone.tap('Back');
  await phone.setOffline(true);
  await tablet.openMenuItem('Journal');
  for (const device of [phone, tablet]) {
    await device.tap(/Luis Delgado/);
    await amendOpenEntry(device, 'Wrong fee', 'Fee', '6');
  }
  await phone.setOffline(false);
  await phone.tap(/couldn’t sync/);
  await captureScreen(phone, 'journal-conflict');
});
