import {
  type NavigationContainerRefWithCurrent,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';

import type { ReminderTarget } from '../domain/reminders/reminder';
import { useServices } from '../hooks/useServices';
import type { RootRoutes } from '../types/navigation';

interface ReminderNavigation {
  navigationRef: NavigationContainerRefWithCurrent<RootRoutes>;
  onReady(): void;
}

/** Opens a tapped reminder's screen. It waits for the navigator, so that the launching tap is not lost. */
export function useReminderNavigation(): ReminderNavigation {
  const { push } = useServices();
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    return push.subscribeToTaps(target => {
      const { name, params } = getReminderRoute(target);
      const currentRoute = navigationRef.getCurrentRoute();
      if (currentRoute?.name !== name || !isEqual(currentRoute.params, params)) {
        // A push keeps a form that is being edited, which navigate would reuse for another order.
        navigationRef.dispatch(StackActions.push(name, params));
      }
    });
  }, [isReady, push, navigationRef]);
  return { navigationRef, onReady: () => setIsReady(true) };
}

function getReminderRoute({ kind, orderId }: ReminderTarget): { name: keyof RootRoutes; params: object } {
  switch (kind) {
    case 'appointment':
      return { name: 'Appointment', params: { orderId } };
    case 'checkin':
      return { name: 'CheckIn', params: { orderId } };
    case 'deadline':
      return { name: 'OrderDetail', params: { orderId, opensDocuments: true } };
  }
}
