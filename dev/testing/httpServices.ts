import { WebSocket } from 'ws';

import { createHttpApiClient } from '../../src/services/httpApiClient';
import { createMemoryServices, type MemoryServices } from '../memory/createMemoryServices';
import { MemoryServer } from '../memory/MemoryServer';

// The app's client uses the global WebSocket, which Node 20 lacks.
Object.assign(globalThis, { WebSocket });

/** Returns one device's in-memory services, with the app's real client of the server at apiUrl. */
export function createHttpServices(apiUrl: string): MemoryServices {
  const services = createMemoryServices(new MemoryServer());
  return { ...services, api: createHttpApiClient(apiUrl, services.files) };
}
