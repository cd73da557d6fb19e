import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';

import { Screen } from '../ui';
import { EmptyState } from './EmptyState';

/** Replaces a screen that throws while rendering. Stored records and the outbox are outside React and unaffected. */
export function CrashBoundary({
  canGoBack,
  children,
}: {
  canGoBack: boolean;
  children: ReactNode;
}): ReactElement {
  return <ErrorBoundary fallback={<RecoveryScreen canGoBack={canGoBack} />}>{children}</ErrorBoundary>;
}

function RecoveryScreen({ canGoBack }: { canGoBack: boolean }): ReactElement {
  const { resetBoundary } = useErrorBoundary();
  return (
    <Screen title="" navigationButton={canGoBack ? 'back' : 'none'}>
      <EmptyState
        icon="error-outline"
        tone="danger"
        title="This screen hit a problem"
        message="Everything you saved is safe on this phone, and syncing carries on."
        action={{ label: 'Try again', icon: 'refresh', onPress: resetBoundary }}
      />
    </Screen>
  );
}
