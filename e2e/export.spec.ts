import { execFileSync } from 'node:child_process';
import Papa from 'papaparse';

import type { JournalVersion } from '../src/types/api';
import { addAmendedEntryWithPhoto, computeSha256, PHOTO_BYTES } from './support/accountData';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { addCompany, addInvoice, addOrder, addRow } from './support/records';

/** Returns the path of the archive. */
async function exportArchive(phone: Phone) {
  await phone.openMenuItem('Export all');
  await phone.tap('Export everything');
  return phone.receiveFile(() => phone.tap('Save or share'));
}

function readEntry(archivePath: string, pattern: string) {
  return execFileSync('unzip', ['-p', archivePath, pattern]);
}

function readCsv(archivePath: string, name: string) {
  return Papa.parse(readEntry(archivePath, `csv/${name}.csv`).toString(), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

test('the archive holds CSVs of orders, journal, invoices, trips and expenses, and the photos', async ({
  account,
  openPhone,
}) => {
  const companyId = await addCompany(account);
  const orderId = await addOrder(account, companyId);
  const date = '2026-03-05';
  await addInvoice(account, companyId, 15000);
  await addAmendedEntryWithPhoto(account);
  await addRow(account, 'trips', {
    orderId,
    date,
    origin: 'Home',
    destination: 'Round Rock, TX',
    miles: 24,
    roundTrip: true,
    purpose: 'Signing',
  });
  await addRow(account, 'expenses', {
    orderId,
    date,
    category: 'supplies',
    amountCents: 1299,
    vendor: '=1+1',
    notes: '',
  });

  const archivePath = await exportArchive(await openPhone(account));

  expect(execFileSync('unzip', ['-t', archivePath]).toString()).toContain('No errors detected');
  expect(readCsv(archivePath, 'orders')).toMatchObject([
    { Company: 'Lone Oak Title', Signers: 'Ada Okafor' },
  ]);
  expect(readCsv(archivePath, 'journal')).toMatchObject([
    { Entry: '1', Signer: 'José Muñoz', Notes: 'First line\nSecond line' },
  ]);
  expect(readCsv(archivePath, 'invoices')).toMatchObject([{ Invoice: 'INV-0001', Total: '150.00' }]);
  expect(readCsv(archivePath, 'trips')).toMatchObject([{ To: 'Round Rock, TX', Miles: '24', Rate: '0.76' }]);
  expect(readCsv(archivePath, 'expenses')).toMatchObject([{ Vendor: "'=1+1", Amount: '12.99' }]);
  expect(readEntry(archivePath, 'files/journal/Entry 1/* Deed.png')).toEqual(PHOTO_BYTES);
});

test('the JSON is enough to recompute every journal hash', async ({ account, openPhone }) => {
  await addAmendedEntryWithPhoto(account);

  const archivePath = await exportArchive(await openPhone(account));

  const versions: JournalVersion[] = JSON.parse(
    readEntry(archivePath, 'json/journal-versions.json').toString(),
  );
  const firstHash = computeSha256(`GENESIS${versions[0]!.payload}`);
  const secondHash = computeSha256(firstHash + versions[1]!.payload);
  expect(versions.map(version => version.hash)).toEqual([firstHash, secondHash]);
});

test('an offline export names the missing photo, and a retry online completes it', async ({
  account,
  openPhone,
}) => {
  await addAmendedEntryWithPhoto(account);
  const phone = await openPhone(account);
  await phone.expectText('Hello, Dana');
  await phone.setOffline(true);

  const archivePath = await exportArchive(phone);

  expect(readCsv(archivePath, 'journal')).toHaveLength(1);
  await phone.expectText('1 file is missing', 'Needs connection', 'Deed.png');
  await phone.setOffline(false);
  await phone.tap(/Try again/);
  await phone.expectText('Your export is ready');
});

test('an export can be cancelled during a stalled download, and started again', async ({
  account,
  openPhone,
}) => {
  await addAmendedEntryWithPhoto(account);
  const phone = await openPhone(account);
  await phone.page.route('**/files/*', () => {}, { times: 1 });
  await phone.openMenuItem('Export all');
  await Promise.all([phone.page.waitForRequest('**/files/*'), phone.tap('Export everything')]);

  await phone.tap('Cancel export');
  await phone.tap('Export everything');

  await phone.expectText('Your export is ready');
});
