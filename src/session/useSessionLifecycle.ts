import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { Services } from '../services/services';
import type { Session } from '../types/api';
import { Account, type SessionEndReason } from './Account';

export type SessionState =
  | { status: 'opening' }
  | { status: 'storageFailed' }
  | { status: 'signedOut'; reason: SessionEndReason | null }
  | { status: 'signedIn'; account: Account };

export interface SessionControls {
  state: SessionState;
  /** Opens the stored session again after a storage failure. */
  restoreSession(): Promise<void>;
  startSession(session: Session): Promise<void>;
  endSession(reason: SessionEndReason): Promise<void>;
}

/** Opens the stored session at launch, and runs the signed-in account until its session ends. */
export function useSessionLifecycle(services: Services): SessionControls {
  const [state, setState] = useState<SessionState>({ status: 'opening' });
  const signedInAccount = state.status === 'signedIn' ? state.account : null;
  // React can skip rendering an account that is replaced at once, so the effect below does not see each one.
  const lastOpenedAccount = useRef<Account>(null);
  const reportStorageFailure = useCallback(() => {
    lastOpenedAccount.current?.close();
    setState({ status: 'storageFailed' });
  }, []);

  const closeAccount = useCallback(
    (account: Account, reason: SessionEndReason) =>
      account.endSession(reason).then(() => setState({ status: 'signedOut', reason }), reportStorageFailure),
    [reportStorageFailure],
  );

  const restoreSession = useCallback(async () => {
    try {
      const session = await services.sessionStorage.readSession();
      if (!session) {
        setState({ status: 'signedOut', reason: null });
        return;
      }
      const account: Account = await Account.open(services, session, reason => closeAccount(account, reason));
      lastOpenedAccount.current?.close();
      lastOpenedAccount.current = account;
      const interruptedEndReason = account.getInterruptedEndReason();
      if (interruptedEndReason) {
        await closeAccount(account, interruptedEndReason);
        return;
      }
      setState({ status: 'signedIn', account });
      void account.fileCleaner.removeStaleFiles();
      account.startAutomaticSync();
      account.loadRemainingRecords().catch(reportStorageFailure);
    } catch {
      reportStorageFailure();
    }
  }, [services, closeAccount, reportStorageFailure]);

  useEffect(() => {
    void restoreSession();
  }, [restoreSession]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        signedInAccount?.reconnect();
      }
    });
    return () => {
      subscription.remove();
      signedInAccount?.close();
    };
  }, [signedInAccount]);

  return useMemo(
    () => ({
      state,
      restoreSession,
      startSession: session => services.sessionStorage.writeSession(session).then(restoreSession),
      async endSession(reason) {
        if (signedInAccount) {
          await closeAccount(signedInAccount, reason);
        }
      },
    }),
    [state, signedInAccount, services, restoreSession, closeAccount],
  );
}
