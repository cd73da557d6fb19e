import type {
  AssistantAnswer,
  AssistantRequest,
  Changeset,
  ErrorBody,
  ExtractedFields,
  JournalVersion,
  PushResult,
  RouteEstimate,
  Session,
  SyncPage,
} from '../types/api';
import type { Instant } from '../types/records';
import type { LocalFile } from './files';

/** The server replied with an error status. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(`HTTP ${status} ${body.code}: ${body.message}`);
  }

  /** True when the same request can succeed later. */
  get isTransient(): boolean {
    return this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

/** Returns the error for a reply. A proxy in front of the server can send a body that is not an ErrorBody. */
export function buildApiError(status: number, body: Partial<ErrorBody> | null): ApiError {
  return new ApiError(status, {
    code: 'internal',
    message: 'The reply has no error body',
    ...(body?.code ? body : {}),
  });
}

/** No reply arrived. The server may or may not have handled the request. */
export class NetworkError extends Error {
  constructor(readonly isTimeout = false) {
    super(isTimeout ? 'The request timed out' : 'The server is unreachable');
  }
}

export interface ExtractionRequest {
  source: { text: string } | { file: LocalFile };
  timezone: string;
  referenceTime: Instant;
}

export interface EventListeners {
  onChanged(): void;
  onClosed(): void;
}

/** The routes that need a token. Each promise rejects with an ApiError or a NetworkError. */
export interface AccountApi {
  pullRecords(cursor: string): Promise<SyncPage>;
  pushChangeset(changeset: Changeset, cursor: string): Promise<PushResult>;
  /** Opens the live-update socket, and returns the function that closes it without calling onClosed. */
  openEvents(listeners: EventListeners): () => void;
  getJournalVersions(entryId: string): Promise<JournalVersion[]>;
  uploadFile(attachmentId: string, file: LocalFile): Promise<void>;
  downloadFile(attachmentId: string, path: string): Promise<void>;
  sendInvoice(invoiceId: string, sendId: string, pdf: LocalFile): Promise<void>;
  extractOrder(request: ExtractionRequest, signal: AbortSignal): Promise<ExtractedFields>;
  askAssistant(request: AssistantRequest): Promise<AssistantAnswer>;
  estimateRoute(from: string, to: string): Promise<RouteEstimate>;
  deleteSession(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export interface ApiClient {
  requestCode(email: string): Promise<void>;
  createSession(email: string, code: string): Promise<Session>;
  withToken(token: string): AccountApi;
}
