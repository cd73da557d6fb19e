import type { ReactElement } from 'react';

import { EmptyState } from '../../components/common';
import { Screen } from '../../components/ui';
import { useSession } from '../../hooks/useSession';

export function StorageFailureScreen(): ReactElement {
  const { restoreSession } = useSession();
  return (
    <Screen title="" navigationButton="none">
      <EmptyState
        icon="sd-card-alert"
        tone="danger"
        title="Can’t open your records"
        message="Nothing was changed. Unlock the phone and check that Inkroute is up to date."
        action={{ label: 'Try again', icon: 'refresh', onPress: restoreSession }}
      />
    </Screen>
  );
}
