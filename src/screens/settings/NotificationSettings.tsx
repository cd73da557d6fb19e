import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useToast } from '../../components/common';
import { Banner, ListCard, ListRow, SwitchRow } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { updateProfile } from '../../store/actions/profile';
import { selectProfile } from '../../store/selectors/profile';
import { useNotificationPermission } from './useNotificationPermission';

const TOGGLES = [
  {
    field: 'appointmentRemindersEnabled',
    title: 'Appointment reminders',
    subtitle: '1 hour before a signing',
  },
  {
    field: 'deadlineAlertsEnabled',
    title: 'Deadline alerts',
    subtitle: '2 hours before documents are due back',
  },
  { field: 'checkInPromptsEnabled', title: 'Check-in prompts', subtitle: '30 minutes after a signing ends' },
] as const;

export function NotificationSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const { links } = useServices();
  const { runAction } = useToast();
  const profile = useAppSelector(selectProfile);
  const { permission, requestPermission } = useNotificationPermission();
  return (
    <>
      {permission === 'undetermined' && (
        <Banner
          tone="info"
          icon="notifications-active"
          title="Get reminders on this phone"
          actionLabel="Allow"
          onPress={() => runAction(requestPermission)}
        />
      )}
      {permission === 'denied' && (
        <Banner
          tone="warning"
          icon="notifications-off"
          title="Notifications are off on this phone"
          message="Tap to open your phone’s settings, choose Notifications and allow them. Until then, Today shows what needs you."
          onPress={() => runAction(() => links.openAppSettings())}
        />
      )}
      <ListCard>
        {TOGGLES.map(({ field, ...labels }) => (
          <SwitchRow
            key={field}
            {...labels}
            value={profile[field]}
            onChange={isEnabled => runAction(() => dispatch(updateProfile({ [field]: isEnabled })))}
          />
        ))}
        {Platform.OS === 'android' && permission === 'granted' && (
          <ListRow
            title="Reminders arriving late?"
            subtitle="Allow Alarms & reminders in your phone’s settings"
            onPress={() => runAction(() => links.openAppSettings())}
          />
        )}
      </ListCard>
    </>
  );
}
