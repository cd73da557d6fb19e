// The app's directories. react-native-fs takes paths, and every other library takes percent-encoded file URIs.
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

export const RECORDS_DIRECTORY = `${DocumentDirectoryPath}/records`;
export const ATTACHMENTS_DIRECTORY = `${DocumentDirectoryPath}/attachments`;
export const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/temporary`;

/** Creates path and its parents, and excludes it from iOS backups. Android's manifest turns backups off. */
export function createDirectory(path: string): Promise<void> {
  return mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

/** Returns no names when path is missing. */
export async function listDirectory(path: string): Promise<string[]> {
  return (await exists(path)) ? readdir(path) : [];
}

/** Removes a file, or a directory with its content. Does nothing when path is missing. */
export async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}
