import { parsePayload } from '../../domain/journal/payload';
import { buildChain } from '../../domain/journal/versionChain';
import type { JournalPayload, JournalVersion } from '../../types/api';
import { getChildRows, type Tables } from '../tables';
import { cacheByObject } from './cacheByObject';

/** Returns null when a payload was altered into something that is not a journal payload. */
export const getVersionContent = cacheByObject((version: JournalVersion) => parsePayload(version.payload));

/** Returns what an entry says now: the payload of its latest version. */
export function getEntryContent(
  versionTable: Tables['journalVersions'],
  entryId: string,
): JournalPayload | null {
  const head = buildChain(getChildRows(versionTable, entryId)).at(-1);
  return head ? getVersionContent(head) : null;
}
