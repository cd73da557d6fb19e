import { toInstant } from '../../src/domain/dates';
import { type AccountApi, type ApiClient, ApiError, NetworkError } from '../../src/services/api';
import type { FileService, LocalFile } from '../../src/services/files';
import type { AssistantAnswer, ExtractedFields, RouteEstimate } from '../../src/types/api';
import { MEMORY_SESSION, type MemoryServer } from './MemoryServer';

/** The link between one device and the server. "losingReplies" delivers each request and drops its reply. */
export interface MemoryNetwork {
  state: 'online' | 'offline' | 'losingReplies';
  /** When set, the server refuses every request with this error. */
  refusal: ApiError | null;
}

/** What the stand-in answers on the routes that compute something. A test can replace each reply. */
export interface CannedReplies {
  extraction: ExtractedFields;
  answer: AssistantAnswer;
  routeEstimate: RouteEstimate;
}

export function createCannedReplies(): CannedReplies {
  return {
    extraction: {
      companyName: 'Brightline Closings',
      fileNumber: 'BC-770412',
      signerNames: ['Priya Raman'],
      signerPhone: null,
      address: '2209 Alder Ct, Pflugerville, TX 78660',
      startsAt: '2027-01-22T18:30:00.000Z',
      appointmentDate: null,
      feeCents: 12500,
      docType: 'heloc',
      dueBackAt: null,
    },
    answer: { text: 'Nothing is owed to you.', citedIds: [], declined: false },
    routeEstimate: { miles: 12, latitude: 30.51, longitude: -97.67 },
  };
}

export function createMemoryApi(
  server: MemoryServer,
  network: MemoryNetwork,
  replies: CannedReplies,
  files: FileService,
): ApiClient {
  async function sendRequest<Reply>(handleRequest: () => Reply): Promise<Reply> {
    if (network.state === 'offline') {
      throw new NetworkError();
    }
    if (network.refusal) {
      throw network.refusal;
    }
    const reply = handleRequest();
    if (network.state === 'losingReplies') {
      throw new NetworkError();
    }
    return reply;
  }

  function getUploadedFile(attachmentId: string): LocalFile {
    const file = server.uploadedFiles.get(attachmentId);
    if (!file) {
      throw new ApiError(404, {
        code: 'not_found',
        message: `attachment ${attachmentId} has no content yet`,
      });
    }
    return file;
  }

  function recordInvoiceEmail(invoiceId: string, sendId: string, pdf: LocalFile): void {
    const now = toInstant(server.getTime());
    server.emailedPdfsBySendId.set(sendId, pdf);
    const change = {
      type: 'invoices',
      id: invoiceId,
      operation: 'update',
      values: { sentAt: now, emailedAt: now },
    } as const;
    server.pushChangeset({ id: sendId, updatedAt: now, changes: [change] }, '');
  }

  const accountApi: AccountApi = {
    pullRecords: cursor => sendRequest(() => server.pullRecords(cursor)),
    pushChangeset: (changeset, cursor) => sendRequest(() => server.pushChangeset(changeset, cursor)),
    openEvents({ onChanged }) {
      server.changeListeners.add(onChanged);
      return () => server.changeListeners.delete(onChanged);
    },
    getJournalVersions: entryId =>
      sendRequest(() => server.listRows('journalVersions').filter(row => row.entryId === entryId)),
    uploadFile: (attachmentId, file) =>
      sendRequest(() => {
        server.uploadedFiles.set(attachmentId, file);
      }),
    async downloadFile(attachmentId, path) {
      await files.importFile(await sendRequest(() => getUploadedFile(attachmentId)), path);
    },
    sendInvoice: (invoiceId, sendId, pdf) => sendRequest(() => recordInvoiceEmail(invoiceId, sendId, pdf)),
    extractOrder: () => sendRequest(() => replies.extraction),
    askAssistant: () => sendRequest(() => replies.answer),
    estimateRoute: () => sendRequest(() => replies.routeEstimate),
    deleteSession: () => sendRequest(() => {}),
    deleteAccount: () =>
      sendRequest(() => {
        network.refusal = new ApiError(401, { code: 'account_deleted', message: 'the account was deleted' });
      }),
  };
  return {
    requestCode: () => sendRequest(() => {}),
    createSession: () => sendRequest(() => MEMORY_SESSION),
    withToken: () => accountApi,
  };
}
