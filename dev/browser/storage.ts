import { createStore, entries, promisifyRequest } from 'idb-keyval';

import type { RecordStorage, SessionStorage } from '../../src/services/services';
import { createMemoryStore } from '../memory/memoryStorage';

export const SESSION_KEY = 'inkroute.session';

export const browserSessionStorage: SessionStorage = {
  readSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null'),
  writeSession: async session => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  clearSession: async () => localStorage.removeItem(SESSION_KEY),
};

/** IndexedDB is asynchronous, so each store is read into memory once and written back after every task. */
export const browserRecordStorage: RecordStorage = {
  async openStore(name) {
    const database = createStore(`inkroute.${name}`, 'values');
    const values = new Map(await entries<string, string>(database));
    const dirtyKeys = new Set<string>();

    function writeDirtyKeys(store: IDBObjectStore): Promise<unknown> {
      dirtyKeys.forEach(key => (values.has(key) ? store.put(values.get(key), key) : store.delete(key)));
      dirtyKeys.clear();
      store.transaction.commit();
      return promisifyRequest(store.transaction);
    }

    return createMemoryStore(values, key => {
      if (dirtyKeys.size === 0) {
        void database('readwrite', writeDirtyKeys);
      }
      dirtyKeys.add(key);
    });
  },
};
