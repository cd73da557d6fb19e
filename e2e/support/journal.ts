import { execFileSync } from 'node:child_process';
import { test } from '@playwright/test';

import type { TestLogin } from '../../dev/demo/testLogin';
import { buildDraftValues, buildEntryFields } from '../../dev/testing/journalBuilders';
import { createRow } from '../../src/domain/changes';
import { DAY_MS, toInstant } from '../../src/domain/dates';
import { createId } from '../../src/domain/ids';
import { buildNewEntryChanges } from '../../src/domain/journal/entryChanges';
import type { EntryFields } from '../../src/domain/journal/entryFields';
import { buildRequirementsChanges, type Requirements } from '../../src/domain/journal/requirements';
import { DATABASE_URL } from './environment';
import type { Phone } from './Phone';
import { addCompany, addOrder } from './records';

export const REMOVE_ENTRY_SQL = `
  DELETE FROM journal_versions WHERE entry_id = :'entry_id';
  DELETE FROM journal_entries WHERE id = :'entry_id';`;

export async function addEntry(
  account: TestLogin,
  overrides: Partial<EntryFields> = {},
  orderId: string | null = null,
) {
  const entryId = createId();
  await account.pushChanges(buildNewEntryChanges(entryId, orderId, buildEntryFields(overrides), Date.now()));
  return entryId;
}

/** Adds a completed refinance with draftsPerSigner drafts for each of signerNames. */
export async function addSigningWithDrafts(
  account: TestLogin,
  signerNames: string[],
  draftsPerSigner: number,
) {
  const companyId = await addCompany(account, { name: 'Cedar Bend Title' });
  const orderId = await addOrder(account, companyId, { status: 'completed', signerNames });
  const performedAt = toInstant(Date.now() - DAY_MS);
  await account.pushChanges(
    signerNames.flatMap(signerName =>
      Array.from({ length: draftsPerSigner }, () =>
        createRow('journalDrafts', createId(), buildDraftValues(orderId, { signerName, performedAt })),
      ),
    ),
  );
  return orderId;
}

export function saveTexasAnswers(account: TestLogin, values: Partial<Requirements>) {
  return account.pushChanges(buildRequirementsChanges(account.session.ownerId, 'TX', values));
}

export function setHomeState(account: TestLogin, homeState: string) {
  return account.pushChanges([
    { type: 'profiles', id: account.session.ownerId, operation: 'update', values: { homeState } },
  ]);
}

/** Runs SQL on the database of the server under test. `:'entry_id'` in it stands for entryId. */
export function runSql(statements: string, entryId: string) {
  const options = ['--no-psqlrc', '--set', 'ON_ERROR_STOP=1', '--set', `entry_id=${entryId}`];
  execFileSync('psql', [...options, DATABASE_URL], { input: statements });
}

export async function answerQuestion(phone: Phone, question: string, answer: string) {
  await phone.page
    .getByRole('radiogroup', { name: question })
    .getByRole('radio', { name: answer, exact: true })
    .click();
  phone.tapCount += 1;
}

/** Starts and ends on the entry's detail screen. */
export async function amendOpenEntry(phone: Phone, reason: string, fieldLabel: string, text: string) {
  await phone.tap('Amend entry');
  await phone.fill('Reason', reason);
  await phone.fill(fieldLabel, text);
  await phone.tap('Record amendment');
  await phone.expectText(`Reason: ${reason}`);
}

export async function drawSignature(phone: Phone) {
  const { mouse } = phone.page;
  await phone.tap('Hand over to sign');
  const pad = phone.page.getByTestId('signature-pad');
  await pad.hover({ position: { x: 60, y: 80 } });
  const { x, y } = (await pad.boundingBox())!;
  await mouse.down();
  for (let angle = 0; angle < 24; angle += 0.6) {
    await mouse.move(
      x + 40 + angle * 9 + Math.cos(angle) * 20,
      y + 80 - Math.sin(angle) * (45 - angle * 1.4),
    );
  }
  await mouse.up();
  await phone.tap('Use signature');
}

/** Adds a picture of the screen to the open entry form. */
export async function addPhoto(phone: Phone) {
  const path = test.info().outputPath('Deed.png');
  await phone.page.screenshot({ path });
  await phone.pickFile(path, () => phone.tap('From library'));
  await phone.getText('Deed.jpg').scrollIntoViewIfNeeded();
}
