import { groupBy } from '../../domain/collections';
import { createId } from '../../domain/ids';
import {
  findMismatch,
  listMissingNumbers,
  type Mismatch,
  type NumberRange,
} from '../../domain/journal/verification';
import { buildChain } from '../../domain/journal/versionChain';
import { type AccountApi, ApiError, NetworkError } from '../../services/api';
import { rejectAfterAbort } from '../../sync/RetryingTask';
import type { Attachment, JournalEntry, JournalVersion, SyncPage } from '../../types/api';
import { selectJournalEntries } from '../selectors/journal';
import type { AppThunk } from '../store';
import { getChildRows } from '../tables';
import { processInBatches } from './processInBatches';

/** About one frame of hashing. */
export const VERIFICATION_BATCH_SIZE = 25;

export interface EntryVerification {
  mismatch: Mismatch | null;
  /** False when the server could not be reached, so that only the phone's own chain was recomputed. */
  isServerCompared: boolean;
}

export interface EntryMismatch {
  entryId: string;
  mismatch: Mismatch;
}

export interface JournalVerification {
  entryCount: number;
  mismatches: EntryMismatch[];
  missingNumbers: NumberRange[];
  isServerCompared: boolean;
}

export interface VerificationProgress {
  phase: 'fetching' | 'checking';
  processedCount: number;
  entryCount: number;
}

interface ServerJournal {
  entriesById: Map<string, JournalEntry>;
  versionsByEntryId: Map<string, JournalVersion[]>;
}

/** Checks one entry's chain against the server's, and the content of its photos. */
export function verifyEntry(entryId: string): AppThunk<Promise<EntryVerification>> {
  return async (dispatch, getState, { api }) => {
    const { journalVersions, attachments } = getState().tables;
    const [serverVersions, photoResults] = await Promise.all([
      api.getJournalVersions(entryId).catch(ignoreUnreachableServer),
      Promise.all(getChildRows(attachments, entryId).map(photo => dispatch(checkPhotoIntact(photo)))),
    ]);
    const chain = buildChain(getChildRows(journalVersions, entryId));
    return {
      mismatch:
        findMismatch(chain, serverVersions, attachments.byId) ??
        (photoResults.includes(false) ? 'alteredPhoto' : null),
      isServerCompared: serverVersions !== null,
    };
  };
}

/** Checks every chain and the entry numbers. It downloads no photo. Rejects once signal aborts. */
export function verifyJournal(
  signal: AbortSignal,
  onProgress: (progress: VerificationProgress) => void,
): AppThunk<Promise<JournalVerification>> {
  return async (_dispatch, getState, { api, syncEngine }) => {
    await syncEngine.synchronize();
    const { journalVersions, attachments } = getState().tables;
    const entries = selectJournalEntries(getState());
    const entryCount = entries.length;
    const server = await fetchServerJournal(api, signal, processedCount =>
      onProgress({ phase: 'fetching', processedCount: Math.min(processedCount, entryCount), entryCount }),
    ).catch(ignoreUnreachableServer);

    const mismatches: EntryMismatch[] = [];
    await processInBatches(entries, VERIFICATION_BATCH_SIZE, signal, (batch, processedCount) => {
      for (const { id: entryId, seq } of batch) {
        const chain = buildChain(getChildRows(journalVersions, entryId));
        const serverVersions = server && (server.versionsByEntryId.get(entryId) ?? []);
        const isRenumbered = server !== null && seq !== null && server.entriesById.get(entryId)?.seq !== seq;
        const mismatch =
          findMismatch(chain, serverVersions, attachments.byId) ?? (isRenumbered ? 'renumbered' : null);
        if (mismatch) {
          mismatches.push({ entryId, mismatch });
        }
      }
      onProgress({ phase: 'checking', processedCount, entryCount });
    });

    const entryNumbers = Array.from(server?.entriesById.values() ?? entries).flatMap(
      entry => entry.seq ?? [],
    );
    return {
      entryCount,
      mismatches,
      missingNumbers: listMissingNumbers(entryNumbers),
      isServerCompared: server !== null,
    };
  };
}

/** Pulls from the start, which takes far fewer requests than one for each entry. Nothing is stored. */
async function fetchServerJournal(
  api: AccountApi,
  signal: AbortSignal,
  onPage: (entryCount: number) => void,
): Promise<ServerJournal> {
  const entriesById = new Map<string, JournalEntry>();
  const versions: JournalVersion[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: SyncPage = await rejectAfterAbort(api.pullRecords(cursor), signal);
    page.records.journalEntries.forEach(entry => entriesById.set(entry.id, entry));
    versions.push(...page.records.journalVersions);
    onPage(entriesById.size);
    cursor = page.hasMore ? page.cursor : null;
  }
  return { entriesById, versionsByEntryId: groupBy(versions, version => version.entryId) };
}

/** Resolves to null when the content is neither on this phone nor to be had right now. */
function checkPhotoIntact(photo: Attachment): AppThunk<Promise<boolean | null>> {
  return async (_dispatch, _getState, { services: { files }, fileTransfers }) => {
    // Importing a copy hashes it natively. Hashing a photo in JavaScript would freeze the screen.
    const copyPath = `${fileTransfers.getPath(photo)}.${createId()}`;
    try {
      const { sha256 } = await files.importFile(await fileTransfers.getFile(photo), copyPath);
      return sha256 === photo.sha256;
    } catch (error) {
      const isRemoved = error instanceof ApiError && error.status === 404 && photo.uploadedAt !== null;
      return isRemoved ? false : ignoreUnreachableServer(error);
    } finally {
      await files.removeFile(copyPath);
    }
  };
}

function ignoreUnreachableServer(error: unknown): null {
  if (error instanceof NetworkError || error instanceof ApiError) {
    return null;
  }
  throw error;
}
