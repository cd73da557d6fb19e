import Papa from 'papaparse';

import { getBlob } from '../../../dev/memory/blobFileService';
import { addExpense, addTrip } from '../../../dev/testing/expenses';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { getPeriod } from '../../domain/reports/dateRange';
import { syncStateChanged } from '../syncSlice';
import { recordPaidNow } from './payments';
import { type ReportFormat, shareReport } from './reports';

let phone: TestDevice;
beforeEach(async () => {
  phone = await TestDevice.create();
});

async function readSharedReport(format: ReportFormat) {
  await phone.dispatch(shareReport(getPeriod('year', '2027-01-01'), format));
  return getBlob(phone.services.sharedFiles[0]!).text();
}

async function readCsvRows() {
  return Papa.parse<string[]>(await readSharedReport('csv'), { delimiter: ',' }).data;
}

it('writes the mileage log with plain dates and numbers', async () => {
  addTrip(phone, { origin: 'Home', destination: 'El Paso, TX', miles: 1152.5 });

  expect(await readCsvRows()).toContainEqual([
    '2027-01-20',
    'Home',
    'El Paso, TX (round trip)',
    'Signing',
    '1152.5',
    '0.76',
  ]);
});

it('writes a payment with its company and invoice number', async () => {
  phone.dispatch(recordPaidNow(phone.addCompletedOrder({ feeCents: 125000 }), 'cash'));
  await phone.sync();

  expect(await readCsvRows()).toContainEqual(['2027-01-20', 'Lone Oak Title', 'Cash', 'INV-0001', '1250.00']);
});

it.each([
  ['fees', 'Fees', 'Line 10'],
  ['postage', 'Postage', 'Line 18'],
  ['printing', 'Printing', 'Line 18'],
  ['supplies', 'Supplies', 'Line 22'],
  ['phone', 'Phone', 'Line 25'],
  ['other', 'Other', 'Part V'],
] as const)('suggests a Schedule C line for %s', async (category, label, expectedLine) => {
  await addExpense(phone, { category });

  expect(await readCsvRows()).toContainEqual([label, expectedLine, '', '', '42.50']);
});

it('keeps a formula, accents, commas and line breaks as text in the CSV', async () => {
  await addExpense(phone, { vendor: '=1+1', notes: 'Peña, "legal"\nsize' });

  expect(await readCsvRows()).toContainEqual([
    '2027-01-20',
    'Supplies',
    "'=1+1",
    'Peña, "legal"\nsize',
    '42.50',
  ]);
});

it('keeps markup as text in the PDF', async () => {
  await addExpense(phone, { vendor: '<b>Ink</b> & Co' });

  expect(await readSharedReport('pdf')).toContain('&lt;b&gt;Ink&lt;/b&gt; &amp; Co');
});

it('shares nothing while the journal is loading', async () => {
  phone.dispatch(syncStateChanged({ isJournalLoaded: false }));

  await expect(readSharedReport('pdf')).rejects.toThrow('Your journal is still loading.');
  expect(phone.services.sharedFiles).toEqual([]);
});
