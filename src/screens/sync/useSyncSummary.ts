import { formatDistanceStrict } from 'date-fns';

import { MINUTE_MS } from '../../domain/dates';
import { formatCount } from '../../domain/text';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectUnsyncedCount } from '../../store/selectors/sync';

/** Returns a phrase such as "synced just now" or "2 changes to sync". */
export function useSyncSummary(): string {
  const now = useNow();
  return useAppSelector(state => {
    const unsyncedCount = selectUnsyncedCount(state);
    const lastSyncedAt = state.sync.lastSyncedAt ?? now;
    if (unsyncedCount > 0) {
      return `${formatCount(unsyncedCount, 'change')} to sync`;
    }
    return now - lastSyncedAt < MINUTE_MS
      ? 'synced just now'
      : `synced ${formatDistanceStrict(lastSyncedAt, now)} ago`;
  });
}
