// The components that draw offline, pending and rejected states everywhere.
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { formatCount } from '../../domain/text';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { synchronizeNow } from '../../store/actions/sync';
import { selectRejectedEntries, selectRowSyncStatus } from '../../store/selectors/sync';
import type { SyncProblem } from '../../store/syncSlice';
import { useAppTheme } from '../../theme/theme';
import { Badge, Banner, type BannerProps } from '../ui';

export const SYNC_PROBLEM_BANNERS: Record<SyncProblem, BannerProps> = {
  offline: { tone: 'neutral', icon: 'cloud-off', title: 'Offline. Changes are saved on this phone.' },
  server: {
    tone: 'neutral',
    icon: 'cloud-off',
    title: 'Can’t sync right now. Changes are saved on this phone.',
  },
  storage: {
    tone: 'danger',
    icon: 'sd-card-alert',
    title: 'This phone can’t store updates',
    message: 'Free up some space, and syncing will carry on.',
  },
  cursorAhead: {
    tone: 'danger',
    icon: 'sync-problem',
    title: 'Syncing has stopped',
    message:
      'The server has lost recent records, perhaps after a restored backup. Everything on this phone is kept. Export it before you sign out.',
  },
};

/** Shows rejected changes or the current sync problem, and nothing when all is well. */
export function SyncBanner(): ReactElement | null {
  const navigation = useNavigation();
  const problem = useAppSelector(state => state.sync.problem);
  const rejectedCount = useAppSelector(state => selectRejectedEntries(state).length);
  const openSync = (): void => navigation.navigate('Sync');
  if (rejectedCount > 0) {
    return (
      <Banner
        tone="danger"
        icon="sync-problem"
        title={`${formatCount(rejectedCount, 'change')} couldn’t sync`}
        actionLabel="Review"
        onPress={openSync}
      />
    );
  }
  return problem && <Banner {...SYNC_PROBLEM_BANNERS[problem]} />;
}

/** On a detail screen: says that the record was rejected, or that it is only on this phone for now. */
export function RowSyncBanner({ rowId }: { rowId: string }): ReactElement | null {
  const navigation = useNavigation();
  const status = useAppSelector(state => selectRowSyncStatus(state, rowId));
  const hasProblem = useAppSelector(state => state.sync.problem !== null);
  if (status === 'rejected') {
    return (
      <Banner
        tone="danger"
        icon="sync-problem"
        title="A change here couldn’t sync"
        actionLabel="Review"
        onPress={() => navigation.navigate('Sync')}
      />
    );
  }
  return status === 'pending' && hasProblem ? (
    <Banner tone="neutral" icon="cloud-off" title="Saved on this phone. It will sync later." />
  ) : null;
}

/** In a list row: replaces children, usually a status badge, while the record has a rejected change. */
export function RowSyncBadge({ rowId, children }: { rowId: string; children?: ReactNode }): ReactNode {
  const isRejected = useAppSelector(state => selectRowSyncStatus(state, rowId) === 'rejected');
  return isRejected ? <Badge label="Not synced" tone="danger" /> : children;
}

/** Pull to sync. On Android the scroll view passes itself in through props. */
export function SyncRefreshControl(props: Partial<RefreshControlProps>): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    await dispatch(synchronizeNow());
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
