import { expect, test } from './support/fixtures';
import { addSigningWithDrafts, saveTexasAnswers } from './support/journal';

test('two signers and five documents become ten entries in at most 25 taps', async ({
  account,
  openPhone,
}) => {
  const signers = [
    { signerName: 'Ada Okafor', idLast4: '4821' },
    { signerName: 'Emeka Okafor', idLast4: '7730' },
  ];
  const docTitles = [
    'Deed of Trust',
    'Name Affidavit',
    'Occupancy Affidavit',
    'Compliance Agreement',
    'Owner’s Affidavit',
  ];
  await addSigningWithDrafts(
    account,
    signers.map(signer => signer.signerName),
    docTitles.length,
  );
  await saveTexasAnswers(account, { idDigitsAllowed: 'yes' });
  const phone = await openPhone(account);

  await phone.tap(/^10 journal drafts to finish/);
  for (const [index, { idLast4 }] of signers.entries()) {
    await phone.page.getByRole('textbox', { name: 'ID last 4' }).nth(index).fill(idLast4);
    await phone.page.getByRole('textbox', { name: 'ID expires' }).nth(index).fill('08142099');
  }
  for (const docTitle of docTitles) {
    await phone.tap(new RegExp(`^${docTitle}`), 'checkbox');
  }
  await phone.tap('Review 10 entries');
  await phone.slide('Slide to record 10 entries');

  await phone.expectText('10 entries recorded');
  expect(phone.tapCount).toBeLessThanOrEqual(25);
  await expect(async () => {
    const { journalVersions, journalDrafts } = (await account.api.pullRecords('')).records;
    const contents = journalVersions
      .sort((a, b) => a.id.localeCompare(b.id))
      .map(version => JSON.parse(version.payload));
    expect(contents).toMatchObject(
      signers.flatMap(signer =>
        docTitles.map(docTitle => ({ ...signer, docTitle, idExpiresOn: '2099-08-14' })),
      ),
    );
    expect(journalDrafts.filter(draft => draft.deletedAt === null)).toEqual([]);
  }).toPass();
});
