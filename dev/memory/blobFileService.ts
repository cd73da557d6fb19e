import { bytesToHex } from '@noble/hashes/utils.js';

import { ApiError, NetworkError } from '../../src/services/api';
import type { FileService, LocalFile, PickedFile } from '../../src/services/files';

const CHUNK_BYTE_COUNT = 512 * 1024;

/** A Map of blobs by path satisfies this, and so does IndexedDB. */
interface BlobStore {
  get(path: string): Blob | undefined | Promise<Blob | undefined>;
  set(path: string, blob: Blob): unknown;
  delete(path: string): unknown;
  keys(): Iterable<string> | Promise<Iterable<string>>;
}

const blobsByUri = new Map<string, Blob>();

export function toLocalFile(blob: Blob, name: string): PickedFile {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return { uri, name, mimeType: blob.type, byteCount: blob.size };
}

export function getBlob({ uri }: LocalFile): Blob {
  return requireBlob(blobsByUri.get(uri), uri);
}

/** A FileService over Blobs, for the browser preview and for tests. */
export function createBlobFileService(
  store: BlobStore,
  openInViewer: FileService['openInViewer'],
): FileService {
  const readBlob = async (path: string): Promise<Blob> => requireBlob(await store.get(path), path);
  return {
    async importFile(source, path) {
      const bytes = await getBlob(source).arrayBuffer();
      await store.set(path, new Blob([bytes], { type: source.mimeType }));
      return {
        byteCount: bytes.byteLength,
        sha256: bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes))),
      };
    },
    async downloadFile(url, headers, path) {
      const response = await fetch(url, { headers }).catch(() => Promise.reject(new NetworkError()));
      if (!response.ok) {
        throw new ApiError(response.status, await response.json());
      }
      await store.set(path, await response.blob());
    },
    hasFile: async path => (await store.get(path)) !== undefined,
    getUri: async path => toLocalFile(await readBlob(path), path).uri,
    async readChunks(path, onChunk) {
      const blob = await readBlob(path);
      for (let offset = 0; offset < blob.size; offset += CHUNK_BYTE_COUNT) {
        await onChunk(new Uint8Array(await blob.slice(offset, offset + CHUNK_BYTE_COUNT).arrayBuffer()));
      }
    },
    listFileNames: async directory =>
      [...(await store.keys())]
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => path.slice(directory.length + 1)),
    async removeFile(path) {
      await store.delete(path);
    },
    async createTemporaryFile(name, type) {
      const parts: BlobPart[] = [];
      return {
        async append(bytes) {
          parts.push(bytes.slice());
        },
        close: async () => toLocalFile(new Blob(parts, { type }), name),
      };
    },
    async removeTemporaryFile({ uri }) {
      URL.revokeObjectURL(uri);
      blobsByUri.delete(uri);
    },
    // Temporary blobs live only as long as the page or the process.
    async clearTemporaryFiles() {},
    appendFilePart: async (form, file) => form.append('file', getBlob(file), file.name),
    openInViewer,
  };
}

function requireBlob(blob: Blob | undefined, location: string): Blob {
  if (!blob) {
    throw new Error(`No file at ${location}`);
  }
  return blob;
}
