import type { ReactElement, ReactNode } from 'react';

import { SkeletonList } from '../../components/common';
import { Screen } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';

/** Shows a skeleton in place of a screen that needs the journal, which loads after the first frame. */
export function JournalLoadGate({ children }: { children: ReactElement }): ReactNode {
  const isLoaded = useAppSelector(state => state.sync.isJournalLoaded);
  return isLoaded ? (
    children
  ) : (
    <Screen title="Journal">
      <SkeletonList label="Loading your journal" />
    </Screen>
  );
}
