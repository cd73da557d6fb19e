import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { MemoryRecordStorage } from '../../memory/memoryStorage';

/** A phone's parsed values by key, for each of its stores. */
export type StorageFixture = Record<string, Record<string, unknown>>;

/** Returns the storage that a release with formatVersion wrote. A committed fixture is never edited. */
export function readStorageFixture(formatVersion: number): StorageFixture {
  return JSON.parse(readFileSync(join(__dirname, `version${formatVersion}.json`), 'utf8'));
}

/** Replaces the stores of ownerId that fixture has. */
export function installStorageFixture(
  storage: MemoryRecordStorage,
  ownerId: string,
  fixture: StorageFixture,
): void {
  for (const [storeName, values] of Object.entries(fixture)) {
    const texts = new Map(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]));
    storage.stores.set(`${ownerId}.${storeName}`, texts);
  }
}
