import type { LocalFile, PickedFile } from '../../src/services/files';
import type { Services } from '../../src/services/services';
import type { Session } from '../../src/types/api';
import { createBlobFileService, toLocalFile } from './blobFileService';
import { FakePushGateway } from './FakePushGateway';
import { type CannedReplies, createCannedReplies, createMemoryApi, type MemoryNetwork } from './memoryApi';
import type { MemoryServer } from './MemoryServer';
import { MemoryRecordStorage } from './memoryStorage';

/** One device's services, with the controls and records that a test needs. */
export interface MemoryServices extends Services {
  recordStorage: MemoryRecordStorage;
  push: FakePushGateway;
  /** offsetMs is how far this device's clock is from the server's. */
  clock: { now(): number; offsetMs: number };
  network: MemoryNetwork;
  replies: CannedReplies;
  /** What the next pickers return or throw, in order. An empty queue cancels the picker. */
  pickerResults: (PickedFile | Error)[];
  /** The files handed to the share sheet or the viewer. A "PDF" holds the HTML that was printed. */
  sharedFiles: LocalFile[];
  openedLinks: string[];
}

export function createMemoryServices(server: MemoryServer): MemoryServices {
  const network: MemoryNetwork = { state: 'online', refusal: null };
  const replies = createCannedReplies();
  const pickerResults: MemoryServices['pickerResults'] = [];
  const sharedFiles: LocalFile[] = [];
  const openedLinks: string[] = [];
  const clock = { offsetMs: 0, now: (): number => server.getTime() + clock.offsetMs };
  const files = createBlobFileService(new Map(), shareFile);
  let storedSession: Session | null = null;

  async function shareFile(file: LocalFile): Promise<void> {
    sharedFiles.push(file);
  }

  async function openLink(link: string): Promise<void> {
    openedLinks.push(link);
  }

  async function storeSession(session: Session | null): Promise<void> {
    storedSession = session;
  }

  async function pickFile(): Promise<PickedFile | null> {
    const result = pickerResults.shift() ?? null;
    if (result instanceof Error) {
      throw result;
    }
    return result;
  }

  return {
    network,
    replies,
    pickerResults,
    sharedFiles,
    openedLinks,
    clock,
    files,
    api: createMemoryApi(server, network, replies, files),
    recordStorage: new MemoryRecordStorage(),
    sessionStorage: {
      readSession: async () => storedSession,
      writeSession: storeSession,
      clearSession: () => storeSession(null),
    },
    connectivity: { subscribe: () => () => {} },
    push: new FakePushGateway(),
    pickers: { pickDocument: pickFile, pickPhoto: pickFile },
    printer: {
      printToPdf: async (html, fileName) =>
        toLocalFile(new Blob([html], { type: 'application/pdf' }), fileName),
    },
    sharing: { shareFile },
    links: {
      openUrl: openLink,
      openDirections: address => openLink(`directions:${address}`),
      composeTextMessage: (phoneNumber, body) => openLink(`sms:${phoneNumber}?body=${body}`),
      openAppSettings: () => openLink('app-settings:'),
    },
    location: { getPosition: async () => null },
    splash: { hide() {} },
    AreaMap: null,
    HtmlPreview: () => null,
  };
}
