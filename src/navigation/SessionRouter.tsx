import { NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo } from 'react';
import { Provider } from 'react-redux';

import { useBackgroundTasks } from '../background/useBackgroundTasks';
import { CrashBoundary, ThemedRoot, useToast } from '../components/common';
import { useServices } from '../hooks/useServices';
import { SessionContext } from '../hooks/useSession';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { SignInFlow } from '../screens/signIn/SignInFlow';
import { FirstSyncScreen } from '../screens/sync/FirstSyncScreen';
import { StorageFailureScreen } from '../screens/sync/StorageFailureScreen';
import type { Account } from '../session/Account';
import { useSessionLifecycle } from '../session/useSessionLifecycle';
import { storePhoneTimezone } from '../store/actions/profile';
import { selectOptionalProfile } from '../store/selectors/profile';
import { buildNavigationTheme } from '../theme/libraryThemes';
import { useAppTheme } from '../theme/theme';
import { RootNavigator } from './RootNavigator';
import { useReminderNavigation } from './useReminderNavigation';

/** Chooses between sign-in and the account. The splash screen stays up while the stored session opens. */
export function SessionRouter(): ReactElement {
  const session = useSessionLifecycle(useServices());
  const { state } = session;
  return (
    <SessionContext value={session}>
      {state.status === 'signedIn' && (
        <Provider store={state.account.store}>
          <AccountRouter account={state.account} />
        </Provider>
      )}
      {state.status === 'signedOut' && (
        <ThemedRoot preference="system">
          <SignInFlow endReason={state.reason} />
        </ThemedRoot>
      )}
      {state.status === 'storageFailed' && (
        <ThemedRoot preference="system">
          <StorageFailureScreen />
        </ThemedRoot>
      )}
    </SessionContext>
  );
}

function AccountRouter({ account }: { account: Account }): ReactElement {
  const hasRecords = useAppSelector(state => state.sync.lastSyncedAt !== null);
  const isOnboarded = useAppSelector(state => Boolean(selectOptionalProfile(state)?.onboardedAt));
  const themePreference = useAppSelector(state => selectOptionalProfile(state)?.theme ?? 'system');
  return (
    <ThemedRoot preference={themePreference}>
      <CrashBoundary canGoBack={false}>
        {!hasRecords && <FirstSyncScreen />}
        {hasRecords && (isOnboarded ? <OnboardedApp account={account} /> : <OnboardingScreen />)}
      </CrashBoundary>
    </ThemedRoot>
  );
}

function OnboardedApp({ account }: { account: Account }): ReactElement {
  const dispatch = useAppDispatch();
  const { runAction } = useToast();
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  useEffect(() => {
    void runAction(() => dispatch(storePhoneTimezone()));
  }, [dispatch, runAction]);
  useBackgroundTasks(account);
  const { navigationRef, onReady } = useReminderNavigation();
  return (
    <NavigationContainer ref={navigationRef} onReady={onReady} theme={navigationTheme}>
      <RootNavigator />
    </NavigationContainer>
  );
}
