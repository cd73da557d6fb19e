import type { KeyValueStore, RecordStorage } from '../../src/services/services';

/** A KeyValueStore over values. beforeWrite runs before each key changes, and can throw to fail the write. */
export function createMemoryStore(
  values: Map<string, string>,
  beforeWrite: (key: string) => void,
): KeyValueStore {
  return {
    get: key => values.get(key),
    listKeys: () => Array.from(values.keys()),
    set(key, value) {
      beforeWrite(key);
      values.set(key, value);
    },
    remove(key) {
      beforeWrite(key);
      values.delete(key);
    },
    clear() {
      values.forEach((_value, key) => beforeWrite(key));
      values.clear();
    },
  };
}

/** Keeps its stores when an account is reopened, as a phone does across restarts. */
export class MemoryRecordStorage implements RecordStorage {
  readonly stores = new Map<string, Map<string, string>>();
  /** A test replaces this to make writes fail. */
  beforeWrite: (key: string) => void = () => {};

  async openStore(name: string): Promise<KeyValueStore> {
    const values = this.stores.get(name) ?? new Map<string, string>();
    this.stores.set(name, values);
    return createMemoryStore(values, key => this.beforeWrite(key));
  }
}
