import { downloadFile, type DownloadResultT } from '@dr.pogodin/react-native-fs';

import type { ErrorBody } from '../../types/api';
import { buildApiError, NetworkError } from '../api';

const IDLE_TIMEOUT_MS = 30_000;

/** Rejects with an ApiError or a NetworkError, and may then leave part of the content at path. */
export async function downloadToPath(
  url: string,
  headers: Record<string, string>,
  path: string,
): Promise<void> {
  const { statusCode, body } = await new Promise<DownloadResultT>((resolve, reject) => {
    const rejectAsOffline = (): void => reject(new NetworkError());
    downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
      // When iOS could resume an interrupted download, the library calls this and never settles its promise.
      resumable: rejectAsOffline,
    }).promise.then(resolve, rejectAsOffline);
  });
  if (statusCode !== 200) {
    throw buildApiError(statusCode, parseErrorBody(body));
  }
}

function parseErrorBody(body = ''): Partial<ErrorBody> | null {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}
