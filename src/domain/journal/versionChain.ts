import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import canonicalize from 'canonicalize';

import type { JournalPayload } from '../../types/api';
import type { RowValues } from '../../types/records';

export const GENESIS_HASH = 'GENESIS';

export function computeVersionHash(prevHash: string, payload: string): string {
  return bytesToHex(sha256(utf8ToBytes(prevHash + payload)));
}

/** Serializes content once, with RFC 8785. Those bytes are what is stored, synced and hashed from then on. */
export function buildVersionValues(content: JournalPayload, prevHash: string): RowValues<'journalVersions'> {
  const payload = canonicalize(content) ?? '';
  const { entryId, version, reason } = content;
  return { entryId, version, reason, payload, prevHash, hash: computeVersionHash(prevHash, payload) };
}
