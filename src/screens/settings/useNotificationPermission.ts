import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../hooks/useServices';
import type { NotificationPermission } from '../../services/services';

/** Reads the permission again when the user comes back from the phone's settings. */
export function useNotificationPermission(): {
  permission: NotificationPermission | undefined;
  requestPermission(): Promise<unknown>;
} {
  const { push } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => push.getPermission(),
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => refetch());
    return () => subscription.remove();
  }, [refetch]);
  return { permission: data, requestPermission: () => push.register().then(() => refetch()) };
}
