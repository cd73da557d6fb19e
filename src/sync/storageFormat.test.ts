import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

import { toLocalFile } from '../../dev/memory/blobFileService';
import { MEMORY_SESSION } from '../../dev/memory/MemoryServer';
import {
  installStorageFixture,
  readStorageFixture,
  type StorageFixture,
} from '../../dev/testing/storageFixtures/storageFixture';
import { TestDevice } from '../../dev/testing/TestDevice';
import { NetworkError } from '../services/api';
import { attachFileToOrder } from '../store/actions/attachments';
import { invoiceOrder } from '../store/actions/invoices';
import { RECORD_TYPES } from '../store/tables';
import { STORAGE_FORMAT_VERSION } from './AccountStorage';

let phone: TestDevice;
beforeEach(async () => {
  phone = await TestDevice.create();
});

async function openFixture(formatVersion: number) {
  installStorageFixture(
    phone.services.recordStorage,
    MEMORY_SESSION.ownerId,
    readStorageFixture(formatVersion),
  );
  await phone.restart();
}

describe('storage of format version 1', () => {
  beforeEach(() => openFixture(1));

  it('opens with every confirmed row', () => {
    const { records, journal } = readStorageFixture(1);
    const { pullState, ...storedRows } = { ...records, ...journal };

    const rows = RECORD_TYPES.flatMap(type => phone.listRows(type).map(row => [`${type}:${row.id}`, row]));

    expect(Object.fromEntries(rows)).toMatchObject(storedRows);
  });

  it('opens with its outbox, its upload and the time of its last sync', () => {
    expect(phone.state.sync).toMatchObject({
      outbox: [
        { rejection: { code: 'charge_already_invoiced' } },
        { label: 'Added the Raman order', rejection: null },
      ],
      uploads: [{ status: 'retrying' }],
      lastSyncedAt: expect.any(Number),
    });
  });

  it('shows its pending changes', () => {
    expect(phone.listRows('orders')).toMatchObject([{ fileNumber: 'LO-48213' }, { fileNumber: 'LO-48377' }]);
  });

  it('applies its company alias', () => {
    const aliasKey = Object.keys(readStorageFixture(1).outbox!).find(key => key.startsWith('alias:'))!;
    const id = aliasKey.replace('alias:', '');

    phone.account.replica.commit('Edited a company', [
      { type: 'companies', id, operation: 'update', values: { notes: 'Net 30' } },
    ]);

    expect(phone.listRows('companies')).toMatchObject([{ notes: 'Net 30' }]);
  });
});

// When one of these fails, raise STORAGE_FORMAT_VERSION, migrate the older format and add a fixture of the new one.
describe('the fixture of the current format version', () => {
  /** Lists each key prefix outside the rows with the paths and types of its value. The contract types the rest. */
  function listValuePaths(fixture: StorageFixture) {
    const listPaths = (value: unknown, path: string): string[] =>
      typeof value === 'object' && value !== null && !/\.(values|rejection)$/.test(path)
        ? Object.entries(value).flatMap(([key, child]) =>
            listPaths(child, `${path}.${Array.isArray(value) ? '*' : key}`),
          )
        : [`${path}: ${typeof value}`];
    const paths = Object.entries(fixture).flatMap(([storeName, values]) => [
      storeName,
      ...Object.entries(values)
        .filter(([key]) => !RECORD_TYPES.some(type => key.startsWith(`${type}:`)))
        .flatMap(([key, value]) => listPaths(value, `${storeName}/${key.replace(/:.*/, '')}`)),
    ]);
    return [...new Set(paths)].sort();
  }

  async function writeEveryKindOfKey() {
    const tablet = await phone.addSecondDevice();
    const orderId = tablet.addCompletedOrder();
    phone.addOrder();
    await tablet.sync();
    await phone.sync();
    tablet.dispatch(invoiceOrder(orderId));
    phone.dispatch(invoiceOrder(orderId));
    await phone.dispatch(attachFileToOrder(toLocalFile(new Blob(['text']), 'Notes.txt'), orderId));
    jest.spyOn(phone.account.api, 'uploadFile').mockRejectedValue(new NetworkError());
    await tablet.sync();
    await phone.sync();
  }

  it('has the keys and value shapes that the app writes', async () => {
    await writeEveryKindOfKey();

    const stores = [...phone.services.recordStorage.stores].map(([name, texts]) => [
      name.replace(`${MEMORY_SESSION.ownerId}.`, ''),
      Object.fromEntries([...texts].map(([key, text]) => [key, JSON.parse(text)])),
    ]);

    expect(listValuePaths(Object.fromEntries(stores))).toEqual(
      listValuePaths(readStorageFixture(STORAGE_FORMAT_VERSION)),
    );
  });

  it('has a row of every record type with the fields of the contract', async () => {
    const { schemas } = parse(readFileSync('server/api/openapi.yaml', 'utf8')).components;

    await openFixture(STORAGE_FORMAT_VERSION);

    for (const type of RECORD_TYPES) {
      const schemaName = schemas.RecordSet.properties[type].items.$ref.split('/').at(-1);
      const expectedFields = Object.keys(schemas[schemaName].properties).sort();
      expect({ [type]: Object.keys(phone.listRows(type)[0] ?? {}).sort() }).toEqual({
        [type]: expectedFields,
      });
    }
  });
});
