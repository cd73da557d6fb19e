import { appendFile, moveFile, stat, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';

import { createId } from '../../domain/ids';
import type { FileWriter, LocalFile, PickedFile } from '../files';
import { createDirectory, TEMPORARY_DIRECTORY, toFilePath, toFileUri } from './directories';

/** A file name holds 255 bytes, and a code point takes up to 4. */
const MAX_NAME_CODE_POINT_COUNT = 63;

/** Returns an unused path that ends in name, which share sheets show. Each file has a directory of its own. */
export async function createTemporaryPath(name: string): Promise<string> {
  const directory = `${TEMPORARY_DIRECTORY}/${createId()}`;
  await createDirectory(directory);
  const codePoints = [...name.replace(/[/\\:*?"<>|]/g, '-')];
  return `${directory}/${codePoints.slice(-MAX_NAME_CODE_POINT_COUNT).join('')}`;
}

/** Moves a library's output into the temporary directory, so that clearing that directory removes it. */
export async function moveToTemporaryFile({ uri, name, mimeType }: LocalFile): Promise<PickedFile> {
  const path = await createTemporaryPath(name);
  await moveFile(toFilePath(uri), path);
  return { uri: toFileUri(path), name, mimeType, byteCount: (await stat(path)).size };
}

export async function createTemporaryFile(name: string, mimeType: string): Promise<FileWriter> {
  const path = await createTemporaryPath(name);
  await writeFile(path, '');
  return {
    append: bytes => appendFile(path, fromByteArray(bytes), 'base64'),
    close: async () => ({ uri: toFileUri(path), name, mimeType }),
  };
}
