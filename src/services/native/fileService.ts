import { copyFile, exists, hash, moveFile, read, stat } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';

import type { FileService } from '../files';
import {
  ATTACHMENTS_DIRECTORY,
  createDirectory,
  getParentPath,
  listDirectory,
  removePath,
  TEMPORARY_DIRECTORY,
  toFilePath,
  toFileUri,
} from './directories';
import { downloadToPath } from './download';
import { createTemporaryFile, createTemporaryPath } from './temporaryFiles';
import { openInViewer } from './viewer';

const CHUNK_BYTE_COUNT = 256 * 1024;

export const fileService: FileService = {
  async importFile(source, path) {
    const fullPath = toFullPath(path);
    await writeAtomically(fullPath, partialPath => copyFile(toFilePath(source.uri), partialPath));
    const [{ size }, sha256] = await Promise.all([stat(fullPath), hash(fullPath, 'sha256')]);
    return { byteCount: size, sha256 };
  },
  downloadFile: (url, headers, path) =>
    writeAtomically(toFullPath(path), partialPath => downloadToPath(url, headers, partialPath)),
  hasFile: path => exists(toFullPath(path)),
  getUri: async path => toFileUri(toFullPath(path)),
  async readChunks(path, onChunk) {
    const fullPath = toFullPath(path);
    const { size } = await stat(fullPath);
    for (let offset = 0; offset < size; offset += CHUNK_BYTE_COUNT) {
      await onChunk(toByteArray(await read(fullPath, CHUNK_BYTE_COUNT, offset, 'base64')));
    }
  },
  listFileNames: directory => listDirectory(toFullPath(directory)),
  removeFile: path => removePath(toFullPath(path)),
  createTemporaryFile,
  removeTemporaryFile: ({ uri }) => removePath(toFilePath(uri)),
  clearTemporaryFiles: () => removePath(TEMPORARY_DIRECTORY),
  appendFilePart: async (form, { uri, name, mimeType }) => form.append('file', { uri, name, type: mimeType }),
  openInViewer,
};

function toFullPath(path: string): string {
  return `${ATTACHMENTS_DIRECTORY}/${path}`;
}

/** Lets writeContent fill a temporary file and then moves it, so that fullPath never holds part of a file. */
async function writeAtomically(
  fullPath: string,
  writeContent: (partialPath: string) => Promise<void>,
): Promise<void> {
  const partialPath = await createTemporaryPath('partial');
  try {
    await writeContent(partialPath);
    await createDirectory(getParentPath(fullPath));
    // iOS does not move onto an existing file, which a concurrent download of the same attachment can create.
    await removePath(fullPath);
    await moveFile(partialPath, fullPath);
  } finally {
    await removePath(getParentPath(partialPath));
  }
}
