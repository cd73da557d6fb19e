import type { ReactElement } from 'react';

import { EmptyState, SkeletonList } from '../../components/common';
import { Box, Button, Screen } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { synchronizeNow } from '../../store/actions/sync';
import { useSignOut } from './useSignOut';

/** Shown after sign-in until this phone has every record, so that no total is ever partial. */
export function FirstSyncScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const signOut = useSignOut();
  const problem = useAppSelector(state => state.sync.problem);
  return (
    <Screen title="Getting your records" overline="One moment" navigationButton="none">
      {problem ? (
        <EmptyState
          icon="cloud-off"
          tone="warning"
          title={problem === 'offline' ? 'Needs connection' : 'That didn’t finish'}
          message="Inkroute downloads your records once. After that, it works offline."
          action={{ label: 'Try again', icon: 'refresh', onPress: () => dispatch(synchronizeNow()) }}
        >
          <Button label="Sign out" variant="plain" onPress={signOut} />
        </EmptyState>
      ) : (
        <>
          <Box height={168} borderRadius="feature" bg="surfaceMuted" />
          <SkeletonList label="Downloading your records" />
        </>
      )}
    </Screen>
  );
}
