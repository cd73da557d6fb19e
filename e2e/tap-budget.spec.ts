import { DAY_MS, toInstant } from '../src/domain/dates';
import { expect, test } from './support/fixtures';
import { addSigningWithDrafts, saveTexasAnswers } from './support/journal';
import { addCompany, addInvoice, addOrder } from './support/records';

test('a completed order becomes a sent invoice in at most 3 taps', async ({ account, openPhone }) => {
  await addOrder(account, await addCompany(account), { status: 'completed' });
  const phone = await openPhone(account);
  await phone.tap('Orders', 'tab');
  await phone.tap(/Ada Okafor/);
  phone.tapCount = 0;

  await phone.tap('Create invoice · $150.00');
  await phone.tap('Send invoice · $150.00');

  await phone.expectText('Sent', /^Emailed /);
  expect(phone.tapCount).toBeLessThanOrEqual(3);
});

test('one check pays ten invoices in at most 6 taps from Today', async ({ account, openPhone }) => {
  const companyId = await addCompany(account);
  await addOrder(account, companyId);
  for (const totalCents of [...Array<number>(10).fill(12500), 9900]) {
    await addInvoice(account, companyId, totalCents);
  }
  const phone = await openPhone(account);

  await phone.tap('Payment');
  await phone.tap(/^Lone Oak Title/);
  await phone.fill('Amount', '1,250');
  await phone.fill('Check number', '20418');
  await phone.slide('Slide to record $1,250.00');

  await expect(phone.page.getByText('Paid in full')).toHaveCount(10);
  expect(phone.tapCount).toBeLessThanOrEqual(6);
});

test('a usual check-in takes at most 3 taps from Today', async ({ account, openPhone }) => {
  await addOrder(account, await addCompany(account));
  const phone = await openPhone(account);

  await phone.tap('Check in');
  await phone.expectText('Round trip, estimated');
  await phone.tap('Dropped off', 'radio');
  await phone.tap('Save check-in');

  await phone.expectText('Order completed', '45.2-mile trip logged', '1 journal draft');
  expect(phone.tapCount).toBeLessThanOrEqual(3);
});

test('Directions takes 1 tap from Today', async ({ account, openPhone }) => {
  await addOrder(account, await addCompany(account), { startsAt: toInstant(Date.now() + DAY_MS) });
  const phone = await openPhone(account);
  const handOff = phone.page.waitForEvent('console', message => message.text().startsWith('Would open'));

  await phone.tap('Directions');

  expect((await handOff).text()).toBe('Would open directions to 418 Larkspur Dr, Round Rock, TX 78664');
  expect(phone.tapCount).toBe(1);
});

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
