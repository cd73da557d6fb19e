import { randomBytes } from 'node:crypto';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';

import { buildDemoChanges } from '../../../dev/demo/demoAccount';
import { getBlob, toLocalFile } from '../../../dev/memory/blobFileService';
import { MEMORY_SESSION } from '../../../dev/memory/MemoryServer';
import { TEST_TIME, TestDevice } from '../../../dev/testing/TestDevice';
import { createRow } from '../../domain/changes';
import { createId } from '../../domain/ids';
import { syncStateChanged } from '../syncSlice';
import { RECORD_TYPES } from '../tables';
import { attachFileToOrder } from './attachments';
import { exportAll } from './exportAll';
import { invoiceOrder } from './invoices';
import { recordDeposit } from './payments';
import { deleteRows } from './rows';

let device: TestDevice;

beforeEach(async () => {
  device = await TestDevice.create();
});

async function exportArchive(source = device) {
  const result = await source.dispatch(exportAll({ signal: new AbortController().signal, onProgress() {} }));
  const entries = unzipSync(new Uint8Array(await getBlob(result.file).arrayBuffer()));
  const readText = (path: string) => Buffer.from(entries[path]!).toString();
  return {
    missingFiles: result.missingFiles.map(({ attachment, reason }) => [attachment.fileName, reason]),
    readText,
    readCsv: (name: string) =>
      Papa.parse(readText(`csv/${name}.csv`), { header: true, skipEmptyLines: true }).data,
    listPaths: (directory: string) => Object.keys(entries).filter(path => path.startsWith(`${directory}/`)),
  };
}

function attachFile(orderId: string, name = 'package.pdf', content = '%PDF') {
  const file = toLocalFile(new Blob([content], { type: 'application/pdf' }), name);
  return device.dispatch(attachFileToOrder(file, orderId));
}

function addExpense(vendor: string, notes = '') {
  const values = {
    orderId: null,
    date: '2027-01-05',
    category: 'supplies',
    amountCents: 1299,
    vendor,
    notes,
  } as const;
  device.account.replica.commit('Added an expense', [createRow('expenses', createId(), values)]);
}

describe('records', () => {
  it('holds every row unchanged as JSON', async () => {
    const changes = buildDemoChanges({
      ownerId: MEMORY_SESSION.ownerId,
      now: TEST_TIME,
      monthCount: 2,
      signingsPerMonth: 10,
    });
    device.account.replica.commit('Added demo records', changes.flat());

    const archive = await exportArchive();

    const exportedRows = archive.listPaths('json').flatMap(path => JSON.parse(archive.readText(path)));
    const storedRows = RECORD_TYPES.flatMap(type => device.listRows(type));
    expect(exportedRows.map(row => JSON.stringify(row)).sort()).toEqual(
      storedRows.map(row => JSON.stringify(row)).sort(),
    );
  });

  it('keeps accents, commas, quotes and line breaks in a CSV', async () => {
    addExpense('Café Muñoz, "Centro"', 'Paper\nToner');

    const archive = await exportArchive();

    expect(archive.readCsv('expenses')).toMatchObject([
      { Vendor: 'Café Muñoz, "Centro"', Notes: 'Paper\nToner' },
    ]);
  });

  it('keeps a vendor named =1+1 as text', async () => {
    addExpense('=1+1');

    expect((await exportArchive()).readCsv('expenses')).toMatchObject([{ Vendor: "'=1+1" }]);
  });

  it('gives the derived figures of an invoice', async () => {
    const invoiceId = device.dispatch(invoiceOrder(device.addCompletedOrder()));
    device.dispatch(
      recordDeposit([invoiceId], 10000, { receivedOn: '2027-01-20', method: 'check', reference: '' }),
    );

    const archive = await exportArchive();

    expect(archive.readCsv('invoices')).toMatchObject([
      { 'Billed to': 'Lone Oak Title', Status: 'Partial', Total: '150.00', Paid: '100.00', Owed: '50.00' },
    ]);
  });

  it('writes times in the zone of the phone', async () => {
    device.addOrder({ startsAt: '2027-01-01T05:00:00.000Z' });

    expect((await exportArchive()).readCsv('orders')).toMatchObject([{ Appointment: '2026-12-31 21:00' }]);
  });

  it('carries the journal notice', async () => {
    expect((await exportArchive()).readText('README.txt')).toContain('Confirm Texas’s journal requirements');
  });

  it('reads the records only once the journal has loaded', async () => {
    device.dispatch(syncStateChanged({ isJournalLoaded: false }));
    const pendingArchive = exportArchive();
    await new Promise(setImmediate);

    addExpense('Paper Depot');
    device.dispatch(syncStateChanged({ isJournalLoaded: true }));

    expect((await pendingArchive).readCsv('expenses')).toHaveLength(1);
  });
});

describe('files', () => {
  it('downloads a file that the phone lacks', async () => {
    const content = randomBytes(700_000).toString('hex');
    await attachFile(device.addCompletedOrder(), 'package.pdf', content);

    const archive = await exportArchive(await device.addSecondDevice());

    expect(archive.listPaths('files').map(archive.readText)).toEqual([content]);
  });

  it('exports what the phone has when offline, and names the rest', async () => {
    const orderId = device.addCompletedOrder();
    await attachFile(orderId, 'remote.pdf');
    device = await device.addSecondDevice();
    device.services.network.state = 'offline';
    await attachFile(orderId, 'local.pdf', 'local content');

    const archive = await exportArchive();

    expect(archive.listPaths('files').map(archive.readText)).toEqual(['local content']);
    expect(archive.missingFiles).toEqual([['remote.pdf', 'offline']]);
    expect(archive.readText('README.txt')).toContain(
      'remote.pdf (2027-01-20 Okafor LO-48213): Needs connection',
    );
  });

  it('names a file that another device has not uploaded', async () => {
    await attachFile(device.addCompletedOrder());
    const tablet = await device.addSecondDevice();
    device.server.uploadedFiles.clear();

    expect((await exportArchive(tablet)).missingFiles).toEqual([['package.pdf', 'notUploaded']]);
  });

  it('keeps two files of one name', async () => {
    const orderId = device.addOrder();
    await attachFile(orderId, 'scan.pdf', 'first');
    await attachFile(orderId, 'scan.pdf', 'second');

    const archive = await exportArchive();

    expect(archive.listPaths('files').map(archive.readText)).toEqual(['first', 'second']);
  });

  it('keeps path separators in a name from leaving the directory of the order', async () => {
    await attachFile(device.addOrder({ fileNumber: '12/../..' }), '..\\..\\deed: "final".pdf');

    expect((await exportArchive()).listPaths('files')).toEqual([
      expect.stringMatching(/^files\/orders\/2027-01-20 Okafor 12\/\w{8} \.\. \.\. deed final \.pdf$/),
    ]);
  });

  it('shortens a long name to what a file system allows, and keeps its extension', async () => {
    await attachFile(device.addOrder(), `${'🏠'.repeat(120)}.pdf`);

    const fileName = (await exportArchive()).listPaths('files')[0]!.split('/').at(-1)!;

    expect(fileName).toMatch(/🏠\.pdf$/);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });

  it('leaves out the files of a deleted order', async () => {
    const orderId = device.addOrder();
    await attachFile(orderId);
    device.dispatch(deleteRows('orders', [orderId], 'an order'));

    expect((await exportArchive()).listPaths('files')).toEqual([]);
  });
});

describe('interruptions', () => {
  it('stops at the next chunk when cancelled, and removes the partial archive', async () => {
    const abortController = new AbortController();
    const clearTemporaryFiles = jest.spyOn(device.services.files, 'clearTemporaryFiles');
    const onProgress = jest.fn(() => {
      clearTemporaryFiles.mockClear();
      abortController.abort();
    });

    await expect(device.dispatch(exportAll({ signal: abortController.signal, onProgress }))).rejects.toThrow(
      'cancelled',
    );

    expect(onProgress).toHaveBeenCalledTimes(1);
    expect(clearTemporaryFiles).toHaveBeenCalled();
  });

  it('can be cancelled during a download that never ends', async () => {
    await attachFile(device.addCompletedOrder());
    const tablet = await device.addSecondDevice();
    const abortController = new AbortController();
    tablet.account.api.downloadFile = () => new Promise(() => abortController.abort());

    const result = tablet.dispatch(exportAll({ signal: abortController.signal, onProgress() {} }));

    await expect(result).rejects.toThrow('cancelled');
  });

  it('fails when the phone cannot store a download', async () => {
    await attachFile(device.addCompletedOrder());
    const tablet = await device.addSecondDevice();
    tablet.services.files.importFile = () => Promise.reject(new Error('No space left on device'));

    await expect(exportArchive(tablet)).rejects.toThrow('No space left');
  });
});
