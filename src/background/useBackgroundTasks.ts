import { useEffect } from 'react';
import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { Account } from '../session/Account';
import type { RootState } from '../store/store';
import { RetryingTask } from '../sync/RetryingTask';
import { ReminderScheduler } from './ReminderScheduler';
import { RouteEstimator } from './RouteEstimator';

/** Updates the reminders and the route estimates at launch, on foreground and after each change to their inputs. */
export function useBackgroundTasks(account: Account): void {
  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    const scheduler = new ReminderScheduler(account, signal);
    const estimator = new RouteEstimator(account, signal);
    // A failure is retried without a message: Today shows the same prompts, and miles can be typed.
    const tasks = [() => scheduler.reconcileReminders(), () => estimator.updateEstimates()].map(
      attempt => new RetryingTask(attempt, () => {}, signal),
    );
    const runTasks = (): void => tasks.forEach(task => task.run());

    let inputs = selectTaskInputs(account.store.getState());
    const unsubscribeFromStore = account.store.subscribe(() => {
      const previousInputs = inputs;
      inputs = selectTaskInputs(account.store.getState());
      if (!shallowEqual(previousInputs, inputs)) {
        runTasks();
      }
    });
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        runTasks();
      }
    });
    runTasks();
    return () => {
      abortController.abort();
      unsubscribeFromStore();
      appStateSubscription.remove();
    };
  }, [account]);
}

function selectTaskInputs({ tables, sync }: RootState): unknown[] {
  return [tables.orders, tables.profiles, sync.problem];
}
