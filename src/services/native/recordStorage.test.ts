import { createMMKV } from 'react-native-mmkv';

import { fakeFileSystem } from '../../../dev/testing/native/fakeFileSystem';
import { fakeKeychain, secretsByService } from '../../../dev/testing/native/fakeKeychain';
import { RECORDS_DIRECTORY } from './directories';
import { createRecordStorage } from './recordStorage';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

afterEach(() => {
  jest.clearAllMocks();
  secretsByService.clear();
});

function listUsedKeys() {
  return [...new Set(jest.mocked(createMMKV).mock.calls.map(([options]) => options?.encryptionKey))];
}

it('opens a store with a 32-byte key and with recovery', async () => {
  await createRecordStorage().openStore('outbox');

  expect(createMMKV).toHaveBeenCalledWith({
    id: 'outbox',
    path: RECORDS_DIRECTORY,
    encryptionKey: expect.stringMatching(/^[\w+/]{32}$/),
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
});

it('uses the same key after a restart', async () => {
  await createRecordStorage().openStore('outbox');

  await createRecordStorage().openStore('outbox');

  expect(listUsedKeys()).toEqual([...secretsByService.values()]);
});

it('creates one key for stores that open concurrently', async () => {
  const storage = createRecordStorage();

  await Promise.all([storage.openStore('outbox'), storage.openStore('records')]);

  expect(listUsedKeys()).toEqual([...secretsByService.values()]);
});

it('does not replace the key after a failed keychain read', async () => {
  fakeKeychain.getGenericPassword.mockRejectedValueOnce(new Error('locked'));

  await expect(createRecordStorage().openStore('outbox')).rejects.toThrow('locked');

  expect(fakeKeychain.setGenericPassword).not.toHaveBeenCalled();
});

it('reads the keychain again after a failure', async () => {
  const storage = createRecordStorage();
  fakeKeychain.getGenericPassword.mockRejectedValueOnce(new Error('locked'));
  await storage.openStore('outbox').catch(() => {});

  await storage.openStore('outbox');

  expect(createMMKV).toHaveBeenCalledTimes(1);
});

it('rejects when a store exists and its key is missing', async () => {
  await fakeFileSystem.mkdir(RECORDS_DIRECTORY);
  await fakeFileSystem.writeFile(`${RECORDS_DIRECTORY}/another-owner.outbox`, 'ciphertext');

  await expect(createRecordStorage().openStore('outbox')).rejects.toThrow('has no key');

  expect(secretsByService.size).toBe(0);
});

it('opens no store with a key that the keychain did not save', async () => {
  fakeKeychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(createRecordStorage().openStore('outbox')).rejects.toThrow('did not store');

  expect(createMMKV).not.toHaveBeenCalled();
});

it('excludes the stores from backups', async () => {
  await createRecordStorage().openStore('outbox');

  expect(fakeFileSystem.mkdir).toHaveBeenCalledWith(RECORDS_DIRECTORY, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('throws when a removal is not written', async () => {
  jest.mocked(createMMKV).mockReturnValueOnce({ remove: () => false, contains: () => true });

  const store = await createRecordStorage().openStore('outbox');

  expect(() => store.remove('entry:1')).toThrow('entry:1');
});
