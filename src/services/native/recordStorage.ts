import { randomBytes } from '@noble/hashes/utils.js';
import { fromByteArray } from 'base64-js';
import { createMMKV } from 'react-native-mmkv';

import type { RecordStorage } from '../services';
import { createDirectory, listDirectory, RECORDS_DIRECTORY } from './directories';
import { readSecret, writeSecret } from './keychain';

const KEY_SECRET = 'app.inkroute.storageKey';
/** MMKV takes an AES-256 key as a string of 32 bytes, which is the base64 of 24. */
const KEY_RANDOM_BYTE_COUNT = 24;

/** Encrypted MMKV stores that share one key, which is kept in the keychain. */
export function createRecordStorage(): RecordStorage {
  // Concurrent calls share one promise, so that they cannot each create a key.
  let keyPromise: Promise<string> | null = null;
  return {
    async openStore(name) {
      keyPromise ??= loadEncryptionKey().catch((error: unknown) => {
        keyPromise = null;
        throw error;
      });
      const store = createMMKV({
        id: name,
        path: RECORDS_DIRECTORY,
        encryptionKey: await keyPromise,
        encryptionType: 'AES-256',
        recoveryStrategy: 'recover-on-error',
      });
      return {
        get: key => store.getString(key),
        set: (key, value) => store.set(key, value),
        remove(key) {
          // MMKV returns false both for a missing key and for a failed write.
          if (!store.remove(key) && store.contains(key)) {
            throw new Error(`Removing key ${key} from store ${name} failed`);
          }
        },
        listKeys: () => store.getAllKeys(),
        clear: () => store.clearAll(),
      };
    },
  };
}

/** Creates a key only when no store exists, because MMKV reads a store with the wrong key as empty. */
async function loadEncryptionKey(): Promise<string> {
  const [storedKey] = await Promise.all([readSecret(KEY_SECRET), createDirectory(RECORDS_DIRECTORY)]);
  if (storedKey !== null) {
    return storedKey;
  }
  if ((await listDirectory(RECORDS_DIRECTORY)).length > 0) {
    throw new Error(`The keychain has no key for the stores in ${RECORDS_DIRECTORY}`);
  }
  const newKey = fromByteArray(randomBytes(KEY_RANDOM_BYTE_COUNT));
  await writeSecret(KEY_SECRET, newKey);
  return newKey;
}
