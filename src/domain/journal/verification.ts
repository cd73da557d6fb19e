import type { Attachment, JournalVersion } from '../../types/api';
import { parsePayload } from './payload';
import { computeVersionHash, GENESIS_HASH, isConfirmedVersion } from './versionChain';

export type Mismatch = 'brokenChain' | 'missingVersion' | 'serverDiffers' | 'renumbered' | 'alteredPhoto';

export const MISMATCH_MESSAGES: Record<Mismatch, string> = {
  brokenChain: 'A recorded version was changed or removed.',
  missingVersion: 'A version on this phone is gone from the cloud copy.',
  serverDiffers: 'The cloud copy differs from the one on this phone.',
  renumbered: 'The cloud copy has a different entry number.',
  alteredPhoto: 'A recorded photo was changed or removed.',
};

/** Consecutive entry numbers, inclusive. */
export interface NumberRange {
  first: number;
  last: number;
}

/**
 * Recomputes the phone's chain of one entry, and compares it with serverVersions, which is null offline.
 * Read chain before fetching serverVersions: a version confirmed in between would count as removed.
 */
export function findMismatch(
  chain: readonly JournalVersion[],
  serverVersions: readonly JournalVersion[] | null,
  attachmentsById: ReadonlyMap<string, Attachment>,
): Mismatch | null {
  if (!isChainIntact(chain)) {
    return 'brokenChain';
  }
  const hasAlteredPhoto = chain
    .flatMap(version => parsePayload(version.payload)?.photos ?? [])
    .some(photo => attachmentsById.get(photo.attachmentId)?.sha256 !== photo.sha256);
  return hasAlteredPhoto ? 'alteredPhoto' : serverVersions && compareWithServer(chain, serverVersions);
}

export function describeChainStatus(mismatch: Mismatch | null): string {
  return mismatch ? 'Mismatch' : 'Chain verified';
}

/** Returns the numbers from 1 to the highest of entryNumbers that are not among them. */
export function listMissingNumbers(entryNumbers: readonly number[]): NumberRange[] {
  return [...entryNumbers]
    .sort((a, b) => a - b)
    .map((entryNumber, index, sortedNumbers) => ({
      first: (sortedNumbers[index - 1] ?? 0) + 1,
      last: entryNumber - 1,
    }))
    .filter(({ first, last }) => first <= last);
}

function compareWithServer(
  chain: readonly JournalVersion[],
  serverVersions: readonly JournalVersion[],
): Mismatch | null {
  const confirmedChain = chain.filter(isConfirmedVersion);
  const serverChain = [...serverVersions].sort((a, b) => a.version - b.version);
  if (serverChain.length < confirmedChain.length) {
    return 'missingVersion';
  }
  const isPrefix = confirmedChain.every((version, index) => isSameVersion(version, serverChain[index]));
  // A longer chain holds versions that this phone has not pulled yet.
  return isPrefix && (serverChain.length === confirmedChain.length || isChainIntact(serverChain))
    ? null
    : 'serverDiffers';
}

function isChainIntact(chain: readonly JournalVersion[]): boolean {
  return (
    chain.length > 0 &&
    chain.every(({ entryId, version, reason, payload, prevHash, hash }, index) => {
      const content = parsePayload(payload);
      return (
        version === index + 1 &&
        prevHash === (chain[index - 1]?.hash ?? GENESIS_HASH) &&
        hash === computeVersionHash(prevHash, payload) &&
        content?.entryId === entryId &&
        content.version === version &&
        content.reason === reason
      );
    })
  );
}

function isSameVersion(version: JournalVersion, other: JournalVersion | undefined): boolean {
  return (['version', 'payload', 'reason', 'prevHash', 'hash'] as const).every(
    field => version[field] === other?.[field],
  );
}
