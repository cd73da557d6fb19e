import { strToU8 } from 'fflate';

import { describeAttachmentParent, getAttachmentPath } from '../../documents/archive/attachmentPaths';
import { buildReadMe, type MissingFile } from '../../documents/archive/readMe';
import { buildRecordFiles, type ChunkedTextFile } from '../../documents/archive/recordFiles';
import { ZipWriter } from '../../documents/archive/ZipWriter';
import { toCalendarDate } from '../../domain/dates';
import { sumBy } from '../../domain/numbers';
import { ApiError, NetworkError } from '../../services/api';
import type { LocalFile } from '../../services/files';
import type { Attachment } from '../../types/api';
import { yieldToEventLoop } from '../../sync/yieldToEventLoop';
import { selectExportedAttachments } from '../selectors/exportAll';
import { selectProfile } from '../selectors/profile';
import type { AppThunk, RootState, ThunkContext } from '../store';
import { RECORD_TYPES } from '../tables';
import { getPhoneTimezone } from './profile';

export interface ExportProgress {
  stage: 'records' | 'files';
  /** The part of the stage that is done, from 0 to 1. */
  fraction: number;
}

export interface ExportResult {
  file: LocalFile;
  byteCount: number;
  missingFiles: MissingFile[];
}

interface ExportOptions {
  signal: AbortSignal;
  onProgress(progress: ExportProgress): void;
}

interface ExportRun extends ExportOptions {
  /** The records as they were when the export started, so that all files agree with each other. */
  state: RootState;
  context: ThunkContext;
  zip: ZipWriter;
}

/** Writes every record and file to a temporary ZIP archive. It rejects, and removes the archive, once signal aborts. */
export function exportAll(options: ExportOptions): AppThunk<Promise<ExportResult>> {
  return async (_dispatch, getState, context) => {
    const { files, clock } = context.services;
    while (!getState().sync.isJournalLoaded) {
      await yieldUnlessAborted(options.signal);
    }
    // An earlier export can hold gigabytes that this one needs.
    await files.clearTemporaryFiles();
    const today = toCalendarDate(clock.now());
    const writer = await files.createTemporaryFile(`Inkroute export ${today}.zip`, 'application/zip');
    const zip = new ZipWriter(writer);
    const run: ExportRun = { ...options, state: getState(), context, zip };
    try {
      await writeRecords(run);
      const missingFiles = await writeAttachments(run);
      const readMe = buildReadMe({
        profile: selectProfile(run.state),
        today,
        timezone: getPhoneTimezone(),
        missingFiles,
      });
      await zip.addEntry('README.txt', 'fast', writeBytes => writeBytes(strToU8(readMe)));
      await zip.endArchive();
      return { file: await writer.close(), byteCount: zip.byteCount, missingFiles };
    } catch (error) {
      await writer.close();
      await files.clearTemporaryFiles();
      throw error;
    }
  };
}

async function writeRecords({ state, zip, signal, onProgress }: ExportRun): Promise<void> {
  const textFiles: ChunkedTextFile[] = [];
  for (const type of RECORD_TYPES) {
    await yieldUnlessAborted(signal);
    textFiles.push(...buildRecordFiles(state, type));
  }
  const chunkCount = sumBy(textFiles, file => file.chunks.length);
  let writtenCount = 0;
  for (const { path, chunks } of textFiles) {
    await zip.addEntry(path, 'fast', async writeBytes => {
      for (const formatChunk of chunks) {
        await yieldUnlessAborted(signal);
        await writeBytes(strToU8(formatChunk()));
        writtenCount += 1;
        onProgress({ stage: 'records', fraction: writtenCount / chunkCount });
      }
    });
  }
}

async function writeAttachments(run: ExportRun): Promise<MissingFile[]> {
  const { state, context, zip, signal, onProgress } = run;
  const { files } = context.services;
  const attachments = selectExportedAttachments(state);
  const missingFiles: MissingFile[] = [];
  for (const [index, attachment] of attachments.entries()) {
    onProgress({ stage: 'files', fraction: index / attachments.length });
    const localPath = context.fileTransfers.getPath(attachment);
    const isCached = await files.hasFile(localPath);
    await yieldUnlessAborted(signal);
    if (!isCached) {
      // After a lost connection, each further download would wait for its own timeout.
      const reason =
        missingFiles.at(-1)?.reason === 'offline' ? 'offline' : await downloadFile(run, attachment);
      if (reason !== null) {
        missingFiles.push({
          attachment,
          parentName: describeAttachmentParent(attachment, state.tables),
          reason,
        });
        continue;
      }
    }
    await zip.addEntry(getAttachmentPath(attachment, state.tables), 'none', writeBytes =>
      files.readChunks(localPath, bytes => yieldUnlessAborted(signal).then(() => writeBytes(bytes))),
    );
  }
  return missingFiles;
}

/** Resolves to null, or to why the server did not deliver the file. A failure of the phone's storage rejects. */
async function downloadFile(
  { context, signal }: ExportRun,
  attachment: Attachment,
): Promise<MissingFile['reason'] | null> {
  try {
    await waitUnlessAborted(context.fileTransfers.getFile(attachment), signal);
    return null;
  } catch (error) {
    if (error instanceof NetworkError) {
      return 'offline';
    }
    if (error instanceof ApiError) {
      return error.status === 404 && attachment.uploadedAt === null ? 'notUploaded' : 'serverFailed';
    }
    throw error;
  }
}

function yieldUnlessAborted(signal: AbortSignal): Promise<unknown> {
  return waitUnlessAborted(yieldToEventLoop(), signal);
}

/** Settles like task, but rejects as soon as signal aborts, without waiting for task. */
function waitUnlessAborted(task: Promise<unknown>, signal: AbortSignal): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(new Error('The export was cancelled'));
    if (signal.aborted) {
      rejectAsAborted();
    }
    signal.addEventListener('abort', rejectAsAborted);
    task.then(resolve, reject).finally(() => signal.removeEventListener('abort', rejectAsAborted));
  });
}
