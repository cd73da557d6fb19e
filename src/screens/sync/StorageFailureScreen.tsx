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
        message="Inkroute couldn’t read its storage on this phone, and has changed nothing. Unlock the phone, check that the app is up to date, and try again."
        action={{ label: 'Try again', icon: 'refresh', onPress: restoreSession }}
      />
    </Screen>
  );
}
