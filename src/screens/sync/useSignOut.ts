import { useConfirm } from '../../components/common';
import { formatCount } from '../../domain/text';
import { useSession } from '../../hooks/useSession';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { revokeSession } from '../../store/actions/sync';
import { selectUnsyncedCount } from '../../store/selectors/sync';
import type { RootState } from '../../store/store';

/** Returns a function that says what signing out removes, and signs out if the user agrees. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { endSession } = useSession();
  const message = useAppSelector(selectSignOutMessage);
  return async () => {
    if (
      await confirm({
        title: 'Sign out of this phone?',
        message,
        confirmLabel: 'Sign out',
        isDestructive: true,
      })
    ) {
      dispatch(revokeSession());
      await endSession('signedOut');
    }
  };
}

function selectSignOutMessage(state: RootState): string {
  if (state.sync.problem === 'cursorAhead') {
    return 'This phone has records that the server has lost. Signing out removes them for good, so export everything first.';
  }
  const unsyncedCount = selectUnsyncedCount(state);
  const message = 'Your records are removed from this phone and stay in your account.';
  return unsyncedCount === 0
    ? message
    : `${message} ${formatCount(unsyncedCount, 'change')} not synced yet will wait here until you sign in again.`;
}
