import type { ReactElement } from 'react';

import { createHttpApiClient } from '../../src/services/httpApiClient';
import type { HtmlPreviewProps, Services } from '../../src/services/services';
import { toLocalFile } from '../memory/blobFileService';
import { BrowserPushGateway } from './BrowserPushGateway';
import { createBrowserFiles, saveToDownloads } from './files';
import { browserPickers } from './pickers';
import { browserRecordStorage, browserSessionStorage } from './storage';

const FRAME_STYLE = { flex: 1, border: 0 };

/** The services of the browser preview: the real server, with browser stand-ins for the phone. */
export function createBrowserServices(apiUrl: string): Services {
  const files = createBrowserFiles();
  const clock = { now: () => Date.now() };
  return {
    api: createHttpApiClient(apiUrl, files),
    recordStorage: browserRecordStorage,
    sessionStorage: browserSessionStorage,
    clock,
    connectivity: {
      subscribe(listener) {
        const subscription = new AbortController();
        ['online', 'offline'].forEach(type =>
          addEventListener(type, listener, { signal: subscription.signal }),
        );
        return () => subscription.abort();
      },
    },
    push: new BrowserPushGateway(),
    pickers: browserPickers,
    files,
    printer: {
      async printToPdf(html, fileName) {
        const response = await fetch('/dev/print', { method: 'POST', body: html });
        if (!response.ok) {
          throw new Error(`POST /dev/print returned ${response.status}`);
        }
        return toLocalFile(await response.blob(), fileName);
      },
    },
    sharing: { shareFile: saveToDownloads },
    links: {
      openUrl: logHandOff,
      openDirections: address => logHandOff(`directions to ${address}`),
      composeTextMessage: (phoneNumber, body) => logHandOff(`text to ${phoneNumber}: ${body}`),
      openAppSettings: () => logHandOff('app settings'),
    },
    location: { getPosition: async () => null },
    splash: { hide() {} },
    AreaMap: null,
    HtmlPreview,
  };
}

/** A browser has no phone, messages or maps app, so the preview logs what a phone would open. */
async function logHandOff(target: string): Promise<void> {
  console.info(`Would open ${target}`);
}

function HtmlPreview({ html, title }: HtmlPreviewProps): ReactElement {
  return <iframe title={title} srcDoc={html} sandbox="" style={FRAME_STYLE} />;
}
