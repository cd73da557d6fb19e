import { createRow } from '../../domain/changes';
import { toInstant } from '../../domain/dates';
import { createId } from '../../domain/ids';
import {
  buildDraftRemovalChanges,
  buildNewEntryChanges,
  buildNextVersion,
} from '../../domain/journal/entryChanges';
import { type EntryFields, formatEntryCount } from '../../domain/journal/entryFields';
import { buildRequirementsChanges, type Requirements } from '../../domain/journal/requirements';
import { getSigningName } from '../../domain/orders/signerNames';
import type { PickedFile } from '../../services/files';
import type { Change, JournalDraft, JournalPhoto } from '../../types/api';
import { getJournalItem, selectJournalEntries, selectJournalItem } from '../selectors/journal';
import { selectProfile } from '../selectors/profile';
import type { AppThunk, RootState } from '../store';
import { listAttachmentChanges, saveWithAttachments } from './attachments';
import { processInBatches } from './processInBatches';
import { requireRow } from './requireRow';

const INDEX_BATCH_SIZE = 250;

export function saveRequirements(stateCode: string, values: Partial<Requirements>): AppThunk {
  return (_dispatch, getState, { replica }) => {
    replica.commit(
      'Updated your journal requirements',
      buildRequirementsChanges(selectProfile(getState()).id, stateCode, values),
    );
  };
}

/** Resolves to the entry id. */
export function recordEntry(
  fields: EntryFields,
  photoFiles: PickedFile[],
  orderId?: string,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, { replica, services }) => {
    const entryId = createId();
    await dispatch(
      saveWithPhotos(photoFiles, entryId, (photos, changes) =>
        replica.commit(`Recorded a journal entry for ${fields.signerName}`, [
          ...buildNewEntryChanges(
            entryId,
            findOrderId(getState(), orderId),
            { ...fields, photos },
            services.clock.now(),
          ),
          ...changes,
        ]),
      ),
    );
    return entryId;
  };
}

/**
 * Records the acts of one signing and removes drafts, of which there can be more or fewer than entries.
 * An entry takes the id of a draft, so a signing that is recorded on two devices is noticed.
 */
export function recordSigning(
  orderId: string,
  drafts: readonly JournalDraft[],
  entries: EntryFields[],
): AppThunk {
  return (_dispatch, getState, { replica, services }) => {
    const now = services.clock.now();
    const signingName = getSigningName(entries.map(fields => fields.signerName));
    replica.commit(`Recorded ${formatEntryCount(entries.length)} for the ${signingName} signing`, [
      ...drafts.flatMap(draft => buildDraftRemovalChanges(draft, now)),
      ...entries.flatMap((fields, index) =>
        buildNewEntryChanges(drafts[index]?.id ?? createId(), findOrderId(getState(), orderId), fields, now),
      ),
    ]);
  };
}

interface AmendmentInput {
  /** The entry as the form first showed it. */
  initialFields: EntryFields;
  fields: EntryFields;
  reason: string;
  photoFiles: PickedFile[];
}

export function amendEntry(
  entryId: string,
  { initialFields, fields, reason, photoFiles }: AmendmentInput,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { replica, services }) => {
    await dispatch(
      saveWithPhotos(photoFiles, entryId, (photos, changes) => {
        const head = requireRow(selectJournalItem(getState(), entryId)?.chain.at(-1), 'entry');
        const values = buildNextVersion(head, initialFields, {
          ...fields,
          photos: [...fields.photos, ...photos],
          reason,
          recordedAt: toInstant(services.clock.now()),
        });
        replica.commit(`Amended the journal entry for ${fields.signerName}`, [
          createRow('journalVersions', createId(), values),
          ...changes,
        ]);
      }),
    );
  };
}

/** Parses every entry a batch at a time, after which the whole journal can be listed and searched without a pause. */
export function indexJournal(signal: AbortSignal): AppThunk<Promise<void>> {
  return (_dispatch, getState) =>
    processInBatches(selectJournalEntries(getState()), INDEX_BATCH_SIZE, signal, entries =>
      entries.forEach(entry => getJournalItem(entry, getState().tables.journalVersions)),
    );
}

function saveWithPhotos(
  files: PickedFile[],
  entryId: string,
  commitChanges: (photos: JournalPhoto[], changes: Change[]) => void,
): AppThunk<Promise<void>> {
  return saveWithAttachments(files, { parentType: 'journal', parentId: entryId }, attachments => {
    const photos = attachments.map(({ attachmentId, sha256 }) => ({ attachmentId, sha256 }));
    commitChanges(photos, listAttachmentChanges(attachments));
  });
}

/** Returns null when the order was deleted. Its acts are recorded all the same. */
function findOrderId(state: RootState, orderId: string | undefined): string | null {
  return orderId !== undefined && state.tables.orders.byId.has(orderId) ? orderId : null;
}
