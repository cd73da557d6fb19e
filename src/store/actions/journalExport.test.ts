import Papa from 'papaparse';

import { getBlob } from '../../../dev/memory/blobFileService';
import { addAmendment, addEntry, recordDrafts } from '../../../dev/testing/journalActions';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { saveRequirements } from './journal';
import { shareEntryPdf, shareJournalCsv, shareJournalPdf } from './journalExport';

const YEAR_2026 = { startDate: '2026-01-01', endDate: '2026-12-31' };
const { signal } = new AbortController();

let phone: TestDevice;
beforeEach(async () => {
  phone = await TestDevice.create();
});

function readSharedText(device = phone) {
  return getBlob(device.services.sharedFiles[0]!).text();
}

describe.each([
  ['PDF', shareJournalPdf],
  ['CSV', shareJournalCsv],
])('the journal %s', (_format, shareJournal) => {
  it('holds the entries of the local dates in range, earliest first', async () => {
    await addEntry(phone, { signerName: 'Signer December', performedAt: '2027-01-01T05:00:00.000Z' });
    await addEntry(phone, { signerName: 'Signer January', performedAt: '2027-01-01T08:00:00.000Z' });
    await addEntry(phone, { signerName: 'Signer June', performedAt: '2026-06-01T17:00:00.000Z' });

    await phone.dispatch(shareJournal(YEAR_2026, signal));

    expect((await readSharedText()).match(/Signer \w+/g)).toEqual(['Signer June', 'Signer December']);
  });

  it('carries the notice, and the answer on keeping a journal', async () => {
    phone.dispatch(saveRequirements('TX', { journalRequired: 'yes' }));

    await phone.dispatch(shareJournal(YEAR_2026, signal));

    expect(await readSharedText()).toContain('Confirm Texas’s journal requirements');
    expect(await readSharedText()).toContain('Must you keep a journal? The notary’s answer: Yes.');
  });

  it('shows what an amendment changed, and why', async () => {
    await addAmendment(phone, await addEntry(phone), 'wrong fee', { feeCents: 600 });

    await phone.dispatch(shareJournal(YEAR_2026, signal));

    expect(await readSharedText()).toContain('Reason: wrong fee; Fee: $10.00 → $6.00');
  });

  it('marks an entry whose payload was destroyed', async () => {
    await addEntry(phone);
    await phone.sync();
    phone.server.listRows('journalVersions')[0]!.payload = '{}';
    const tablet = await phone.addSecondDevice();

    await tablet.dispatch(shareJournal({ startDate: '2026-01-01', endDate: '2027-12-31' }, signal));

    expect(await readSharedText(tablet)).toContain('Mismatch');
  });
});

it('keeps typed text as text in the CSV', async () => {
  await addEntry(phone, { signerName: '=1+1', notes: 'Smith & Sons, "José"\nsecond line' });

  await phone.dispatch(shareJournalCsv(YEAR_2026, signal));

  expect(Papa.parse(await readSharedText(), { header: true }).data[0]).toMatchObject({
    Signer: "'=1+1",
    Notes: 'Smith & Sons, "José"\nsecond line',
    Date: '2026-01-05',
    Fee: '10.00',
  });
});

it('keeps typed text as text in the PDF', async () => {
  await addEntry(phone, { signerName: '<b>Smith & Sons</b>' });

  await phone.dispatch(shareJournalPdf(YEAR_2026, signal));

  expect(await readSharedText()).toContain('&lt;b&gt;Smith &amp; Sons&lt;/b&gt;');
});

it('refuses a PDF that is too long, and names the CSV', async () => {
  recordDrafts(phone, phone.addOrder(), Array(2001).fill('Deed'));

  await expect(phone.dispatch(shareJournalPdf(YEAR_2026, signal))).rejects.toThrow(/2,000 entries.*CSV/);
});

it('shows no other entry of the same signing in the PDF of one entry', async () => {
  recordDrafts(phone, phone.addOrder(), ['Quitclaim Deed', 'Name Affidavit']);

  await phone.dispatch(shareEntryPdf(phone.listRows('journalEntries')[0]!.id));

  expect(await readSharedText()).toMatch(/Inkroute gives no legal advice[^]*Quitclaim Deed/);
  expect(await readSharedText()).not.toMatch(/Name Affidavit|Okafor/);
});
