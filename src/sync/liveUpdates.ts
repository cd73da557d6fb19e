import type { AccountApi } from '../services/api';
import { getRetryDelay } from './RetryingTask';

/**
 * Keeps the live-update socket open until signal aborts. Returns a function that reconnects at once,
 * for when the network changed or the app was suspended and the socket may be dead.
 */
export function startLiveUpdates(api: AccountApi, requestSync: () => void, signal: AbortSignal): () => void {
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket: (() => void) | undefined;

  function disconnect(): void {
    clearTimeout(reconnectTimer);
    closeSocket?.();
  }

  function reconnect(): void {
    disconnect();
    closeSocket = api.openEvents({
      onChanged() {
        failureCount = 0;
        requestSync();
      },
      onClosed() {
        failureCount += 1;
        reconnectTimer = setTimeout(reconnect, getRetryDelay(failureCount));
        // The sync finds out why the socket closed, and stands in for it on a network that blocks WebSockets.
        requestSync();
      },
    });
  }

  signal.addEventListener('abort', disconnect);
  reconnect();
  return reconnect;
}
