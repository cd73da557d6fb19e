// A stand-in for @dr.pogodin/react-native-fs, over a temporary directory. Like iOS, it refuses to overwrite a file.
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';

const rootDirectory = `${tmpdir()}/inkroute test ${randomUUID()}`;

export const fakeFileSystem = {
  DocumentDirectoryPath: `${rootDirectory}/Documents`,
  CachesDirectoryPath: `${rootDirectory}/Caches`,
  appendFile: fs.appendFile,
  readdir: fs.readdir,
  stat: fs.stat,
  writeFile: fs.writeFile,
  downloadFile: jest.fn(),
  exists: async (path: string) => existsSync(path),
  mkdir: jest.fn((path: string) => fs.mkdir(path, { recursive: true })),
  unlink: (path: string) => fs.rm(path, { recursive: true }),
  copyFile: (from: string, to: string) => fs.copyFile(from, to, fs.constants.COPYFILE_EXCL),
  moveFile: (from: string, to: string) => fs.link(from, to).then(() => fs.unlink(from)),
  hash: async (path: string, algorithm: string) =>
    createHash(algorithm)
      .update(await fs.readFile(path))
      .digest('hex'),
  read: async (path: string, length: number, position: number, encoding: BufferEncoding) =>
    (await fs.readFile(path)).toString(encoding, position, position + length),
};

/** Writes a file as a picker or the printer would, and returns its URI. */
export async function writeCacheFile(name: string, content: string | Uint8Array): Promise<string> {
  const directory = `${fakeFileSystem.CachesDirectoryPath}/${randomUUID()}`;
  await fs.mkdir(directory, { recursive: true });
  await fs.writeFile(`${directory}/${name}`, content);
  return `file://${encodeURI(directory)}/${encodeURIComponent(name)}`;
}

/** Returns the names of the files in every directory of the app. */
export async function listAllFileNames(): Promise<string[]> {
  const entries = await fs.readdir(rootDirectory, { recursive: true, withFileTypes: true });
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}

export function clearFakeFileSystem(): Promise<void> {
  return fs.rm(rootDirectory, { recursive: true, force: true });
}
