// Rewrites pending journal changes after another device has recorded the same draft or amended the same version.
import type { Attachment, Change, ErrorCode, JournalPayload, JournalVersion } from '../../types/api';
import { createId } from '../ids';
import { joinDetails } from '../text';
import { buildNextVersion } from './entryChanges';
import { describeFieldChange, listFieldChanges } from './history';
import { parsePayload } from './payload';
import {
  buildChain,
  buildVersionValues,
  GENESIS_HASH,
  isConfirmedVersion,
  type VersionValues,
} from './versionChain';

/** The confirmed and pending versions on this phone. */
type VersionsByEntryId = ReadonlyMap<string, readonly JournalVersion[]>;

interface PendingVersion {
  version: JournalVersion;
  content: JournalPayload;
  /** What the version was written on top of. Null for version 1, and when its base was discarded. */
  base: JournalPayload | null;
  confirmedHead: JournalVersion | undefined;
}

interface JournalConflict {
  /** What the user wrote: one line for each entry, or an amendment's reason and changes. */
  text: string;
  keepLabel: string;
}

/** The chain reads as broken to the server when an amendment was written on top of one that was then discarded. */
const CONFLICT_CODES: readonly ErrorCode[] = ['journal_version_conflict', 'journal_chain_broken'];

/** Returns null when changes were rejected for a reason that rebasing cannot fix. */
export function describeConflict(
  errorCode: ErrorCode,
  changes: Change[],
  versionsByEntryId: VersionsByEntryId,
): JournalConflict | null {
  const pendingVersions = CONFLICT_CODES.includes(errorCode)
    ? listPendingVersions(changes, versionsByEntryId)
    : [];
  if (!pendingVersions[0]) {
    return null;
  }
  const { content, base, confirmedHead } = pendingVersions[0];
  if (content.version === 1) {
    return {
      text: pendingVersions
        .map(other => joinDetails(other.content.signerName, other.content.docTitle))
        .join('\n'),
      keepLabel: pendingVersions.length === 1 ? 'Keep as a new entry' : 'Keep as new entries',
    };
  }
  const fieldChanges = listFieldChanges(
    base ?? parsePayload(confirmedHead?.payload ?? '') ?? content,
    content,
  );
  return {
    text: [`Reason: ${content.reason}`, ...fieldChanges.map(describeFieldChange)].join('\n'),
    keepLabel: 'Add it as the next amendment',
  };
}

/**
 * Returns a function that rebuilds one changeset on the confirmed chains. Call it for the rejected changeset and
 * then for each later one. An entry that also exists on the server moves to a new id, and its later amendments and
 * photos follow it. An amendment is appended to the new head.
 */
export function createRebaser(
  versionsByEntryId: VersionsByEntryId,
  attachmentsById: ReadonlyMap<string, Attachment>,
): (changes: Change[]) => Change[] {
  const headsByEntryId = new Map<string, VersionValues>();
  const entryIdsByOldHash = new Map<string, string>();

  function rebaseVersion({ version, content, base, confirmedHead }: PendingVersion): VersionValues {
    if (!confirmedHead) {
      return buildVersionValues(content, version.prevHash);
    }
    if (content.version === 1) {
      return buildVersionValues({ ...content, entryId: createId() }, GENESIS_HASH);
    }
    const head =
      headsByEntryId.get(entryIdsByOldHash.get(version.prevHash) ?? version.entryId) ?? confirmedHead;
    // A photo has no row when the amendment that added it was discarded.
    const photos = content.photos.filter(photo => attachmentsById.has(photo.attachmentId));
    return buildNextVersion(head, base, { ...content, photos });
  }

  return changes =>
    listPendingVersions(changes, versionsByEntryId).reduce((rebasedChanges, pendingVersion) => {
      const values = rebaseVersion(pendingVersion);
      headsByEntryId.set(values.entryId, values);
      entryIdsByOldHash.set(pendingVersion.version.hash, values.entryId);
      return rebasedChanges.map(change => replaceVersion(change, pendingVersion.version, values));
    }, changes);
}

/** Returns change as it reads once oldVersion has values, which can name another entry. */
function replaceVersion(change: Change, oldVersion: JournalVersion, values: VersionValues): Change {
  if (change.id === oldVersion.id) {
    return { ...change, values };
  }
  if (change.type === 'journalEntries' && change.id === oldVersion.entryId) {
    return { ...change, id: values.entryId };
  }
  return change.values.parentId === oldVersion.entryId
    ? { ...change, values: { ...change.values, parentId: values.entryId } }
    : change;
}

function listPendingVersions(changes: Change[], versionsByEntryId: VersionsByEntryId): PendingVersion[] {
  return changes.flatMap(change => {
    const versions = versionsByEntryId.get(String(change.values.entryId)) ?? [];
    const version = versions.find(other => other.id === change.id);
    const content = version && parsePayload(version.payload);
    if (!version || !content) {
      return [];
    }
    const baseVersion = versions.find(other => other.hash === version.prevHash);
    const confirmedHead = buildChain(versions.filter(isConfirmedVersion)).at(-1);
    return { version, content, base: baseVersion ? parsePayload(baseVersion.payload) : null, confirmedHead };
  });
}
