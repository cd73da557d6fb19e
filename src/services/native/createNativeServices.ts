import BootSplash from 'react-native-bootsplash';

import { createHttpApiClient } from '../httpApiClient';
import type { Services } from '../services';
import { AreaMap } from './AreaMap';
import { canShowMap, getApiUrl } from './buildSettings';
import { createConnectivity } from './connectivity';
import { fileService } from './fileService';
import { HtmlPreview } from './HtmlPreview';
import { links } from './links';
import { getPosition } from './location';
import { pickDocument } from './pickDocument';
import { pickPhoto } from './pickPhoto';
import { printToPdf } from './printer';
import { createPushGateway } from './pushGateway';
import { createRecordStorage } from './recordStorage';
import { sessionStorage } from './sessionStorage';
import { shareFile } from './sharing';

/** The services of a phone. Call it once, before the first render: it registers the notification handlers. */
export function createNativeServices(): Services {
  return {
    api: createHttpApiClient(getApiUrl(), fileService),
    recordStorage: createRecordStorage(),
    sessionStorage,
    clock: { now: () => Date.now() },
    connectivity: createConnectivity(),
    push: createPushGateway(),
    pickers: { pickDocument, pickPhoto },
    files: fileService,
    printer: { printToPdf },
    sharing: { shareFile },
    links,
    location: { getPosition },
    splash: { hide: () => BootSplash.hide({ fade: true }) },
    AreaMap: canShowMap() ? AreaMap : null,
    HtmlPreview,
  };
}
