import type { JournalPayload, JournalVersion } from '../../types/api';
import { getChildRows, type Tables } from '../tables';
import { cacheByObject } from './cacheByObject';

/** Returns null when a payload was altered into something that is not a journal payload. */
export const getVersionContent = cacheByObject((version: JournalVersion): JournalPayload | null => {
  try {
    const content: JournalPayload | null = JSON.parse(version.payload);
    return typeof content?.signerName === 'string' ? content : null;
  } catch {
    return null;
  }
});

/** Returns what an entry says now: the payload of its latest version. */
export function getEntryContent(
  versionTable: Tables['journalVersions'],
  entryId: string,
): JournalPayload | null {
  const versions = getChildRows(versionTable, entryId);
  return versions.length === 0
    ? null
    : getVersionContent(
        versions.reduce((latest, other) => (other.version > latest.version ? other : latest)),
      );
}
