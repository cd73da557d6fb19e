import axios, { type AxiosInstance, isAxiosError } from 'axios';

import type {
  AssistantAnswer,
  ErrorBody,
  Extraction,
  JournalChain,
  PushResult,
  RouteEstimate,
  Session,
  SyncPage,
} from '../types/api';
import { type AccountApi, type ApiClient, buildApiError, type EventListeners, NetworkError } from './api';
import type { FileService, LocalFile } from './files';

const SIGN_IN_TIMEOUT_MS = 15_000;
const REQUEST_TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 15 * 60_000;

/** Returns the client of the Inkroute server at baseUrl. */
export function createHttpApiClient(baseUrl: string, files: FileService): ApiClient {
  const http = createHttpClient(baseUrl, SIGN_IN_TIMEOUT_MS, {});
  return {
    async requestCode(email) {
      await http.post('/auth/code', { email });
    },
    createSession: async (email, code) => (await http.post<Session>('/auth/session', { email, code })).data,
    withToken: token => createAccountApi(baseUrl, token, files),
  };
}

function createAccountApi(baseUrl: string, token: string, files: FileService): AccountApi {
  const headers = { Authorization: `Bearer ${token}` };
  const http = createHttpClient(baseUrl, REQUEST_TIMEOUT_MS, headers);

  async function buildForm(fields: Record<string, string>, file?: LocalFile): Promise<FormData> {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    if (file) {
      await files.appendFilePart(form, file);
    }
    return form;
  }

  return {
    pullRecords: async since => (await http.get<SyncPage>('/sync', { params: { since } })).data,
    pushChangeset: async (changeset, since) =>
      (await http.post<PushResult>('/sync/outbox', changeset, { params: { since } })).data,
    openEvents: listeners => openEventSocket(baseUrl, token, listeners),
    getJournalVersions: async id => (await http.get<JournalChain>(`/journal/${id}/versions`)).data.versions,
    async uploadFile(id, file) {
      await http.postForm('/files', await buildForm({ id }, file), { timeout: UPLOAD_TIMEOUT_MS });
    },
    downloadFile: (id, path) => files.downloadFile(`${baseUrl}/files/${id}`, headers, path),
    async sendInvoice(invoiceId, sendId, pdf) {
      await http.postForm(`/invoices/${invoiceId}/send`, await buildForm({ sendId }, pdf));
    },
    async extractOrder({ source, ...fields }, signal) {
      const form = await ('file' in source
        ? buildForm(fields, source.file)
        : buildForm({ ...fields, ...source }));
      return (await http.postForm<Extraction>('/ai/extract', form, { signal })).data.fields;
    },
    askAssistant: async request => (await http.post<AssistantAnswer>('/ai/assistant', request)).data,
    estimateRoute: async (from, to) =>
      (await http.get<RouteEstimate>('/route-estimate', { params: { from, to } })).data,
    async deleteSession() {
      await http.delete('/auth/session');
    },
    async deleteAccount() {
      await http.delete('/account');
    },
  };
}

function createHttpClient(baseURL: string, timeout: number, headers: Record<string, string>): AxiosInstance {
  const http = axios.create({ baseURL, timeout, headers, transitional: { clarifyTimeoutError: true } });
  http.interceptors.response.use(null, (error: unknown) => Promise.reject(translateHttpError(error)));
  return http;
}

function translateHttpError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) {
    return error;
  }
  // A success status on a failed request means that the connection dropped while the body arrived.
  if (!error.response || error.response.status < 400) {
    return new NetworkError(error.code === 'ETIMEDOUT');
  }
  return buildApiError(error.response.status, error.response.data);
}

function openEventSocket(baseUrl: string, token: string, listeners: EventListeners): () => void {
  const socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/sync/events`);
  socket.onopen = () => socket.send(token);
  socket.onmessage = listeners.onChanged;
  socket.onclose = listeners.onClosed;
  // Every error is followed by a close event.
  socket.onerror = () => {};
  return () => {
    socket.onclose = null;
    socket.close();
  };
}
