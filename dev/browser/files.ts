import { createStore, del, get, keys, set } from 'idb-keyval';

import type { FileService, LocalFile } from '../../src/services/files';
import { createBlobFileService } from '../memory/blobFileService';

export function createBrowserFiles(): FileService {
  const database = createStore('inkroute.files', 'blobs');
  return createBlobFileService(
    {
      get: path => get<Blob>(path, database),
      set: (path, blob) => set(path, blob, database),
      delete: path => del(path, database),
      keys: () => keys<string>(database),
    },
    saveToDownloads,
  );
}

/** Stands in for both the share sheet and the system viewer. */
export async function saveToDownloads({ uri, name }: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
