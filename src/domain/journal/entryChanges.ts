import type { Change, JournalDraft, JournalPayload } from '../../types/api';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import { createRow, deleteRow } from '../changes';
import { toInstant } from '../dates';
import { createId } from '../ids';
import { UserError } from '../UserError';
import { type EntryFields, listChangedFields } from './entryFields';
import { parsePayload } from './payload';
import { buildVersionValues, GENESIS_HASH, type VersionValues } from './versionChain';

type Amendment = EntryFields & Pick<JournalPayload, 'reason' | 'recordedAt'>;

/** Creates an entry and its version 1. */
export function buildNewEntryChanges(
  entryId: string,
  orderId: string | null,
  fields: EntryFields,
  now: number,
): Change[] {
  const content = { ...fields, entryId, version: 1, recordedAt: toInstant(now), reason: null };
  return [
    createRow('journalEntries', entryId, { orderId }),
    createRow('journalVersions', createId(), buildVersionValues(content, GENESIS_HASH)),
  ];
}

/**
 * Deletes a draft. It is created first, which normally changes nothing, so that the entries in the same
 * changeset are accepted even if the check-in that made the draft is rejected and discarded.
 */
export function buildDraftRemovalChanges(draft: JournalDraft, now: number): Change[] {
  const { id, createdAt, updatedAt, deletedAt, syncVersion, ...values } = draft;
  return [createRow('journalDrafts', id, values), deleteRow('journalDrafts', id, now)];
}

/**
 * Returns the version that follows head. base is what the user saw when writing amendment, and only the fields
 * that differ from it are applied, so a correction made meanwhile on another device stays. Photos are only added.
 */
export function buildNextVersion(
  head: VersionValues,
  base: EntryFields | null,
  amendment: Amendment,
): VersionValues {
  if (head.version >= FIELD_LIMITS.JournalVersion.version) {
    throw new UserError('This entry can’t take more amendments. Record a new entry instead.');
  }
  const current = parsePayload(head.payload) ?? amendment;
  const changedValues = listChangedFields(base ?? current, amendment).map(field => [field, amendment[field]]);
  const photosById = new Map(
    [...current.photos, ...amendment.photos].map(photo => [photo.attachmentId, photo]),
  );
  if (photosById.size > FIELD_LIMITS.JournalPayload.photos) {
    throw new UserError(`An entry can hold at most ${FIELD_LIMITS.JournalPayload.photos} photos.`);
  }
  return buildVersionValues(
    {
      ...current,
      ...Object.fromEntries(changedValues),
      photos: [...photosById.values()],
      entryId: head.entryId,
      version: head.version + 1,
      recordedAt: amendment.recordedAt,
      reason: amendment.reason,
    },
    head.hash,
  );
}
