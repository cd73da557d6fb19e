import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import canonicalize from 'canonicalize';

import type { JournalPayload, JournalVersion } from '../../types/api';
import type { RowValues } from '../../types/records';

export const GENESIS_HASH = 'GENESIS';

export type VersionValues = RowValues<'journalVersions'>;

export function computeVersionHash(prevHash: string, payload: string): string {
  return bytesToHex(sha256(utf8ToBytes(prevHash + payload)));
}

/** Removes U+0000 and unpaired surrogates, which PostgreSQL cannot store as they are. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g, '$1');
}

/** Serializes content once, with RFC 8785. Those bytes are what is stored, synced and hashed from then on. */
export function buildVersionValues(content: JournalPayload, prevHash: string): VersionValues {
  const storableContent: JournalPayload = JSON.parse(JSON.stringify(content), (_key, value) =>
    typeof value === 'string' ? removeUnstorableCharacters(value) : value,
  );
  const payload = canonicalize(storableContent) ?? '';
  const { entryId, version, reason } = storableContent;
  return { entryId, version, reason, payload, prevHash, hash: computeVersionHash(prevHash, payload) };
}

/** Returns true once the server has accepted version. */
export function isConfirmedVersion(version: JournalVersion): boolean {
  return version.syncVersion > 0;
}

/**
 * Returns one entry's confirmed versions in order, then the pending ones that continue them.
 * A pending version that lost to one from another device is left out until the user resolves the conflict.
 */
export function buildChain(versions: readonly JournalVersion[]): readonly JournalVersion[] {
  if (versions.length < 2) {
    return versions;
  }
  const sortedVersions = [...versions].sort((a, b) => a.version - b.version);
  const chain = sortedVersions.filter(isConfirmedVersion);
  for (const version of sortedVersions) {
    if (!isConfirmedVersion(version) && version.prevHash === (chain.at(-1)?.hash ?? GENESIS_HASH)) {
      chain.push(version);
    }
  }
  return chain;
}
