import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';

import type { Reminder } from '../../domain/reminders/reminder';
import { lightColors } from '../../theme/colors';
import type { NotificationPermission, PushGateway } from '../services';
import { type NotificationData, TapDispatcher } from './TapDispatcher';

const CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  description: 'Appointments, deadlines and check-ins',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
/** Android reports "denied" before the first request too, so the app remembers that it has asked. */
const PERMISSION_REQUESTED_KEY = 'hasRequestedNotifications';

/** Local reminders through notifee. Call it before the first render, as its background handler requires. */
export function createPushGateway(): PushGateway {
  const taps = new TapDispatcher();
  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      taps.reportTap(detail.notification?.data);
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async register() {
      if ((await getPermission()) === 'undetermined') {
        await notifee.requestPermission();
        await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      }
      await notifee.createChannel(CHANNEL);
      return CHANNEL.id;
    },
    schedule: scheduleReminder,
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    getPermission,
    subscribeToTaps(listener) {
      // Android can start the process long before the activity, so the launch is read once a screen listens.
      void notifee.getInitialNotification().then(launch => taps.reportTap(launch?.notification.data));
      return taps.subscribe(listener);
    },
  };
}

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return (await notifee.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'granted';
  }
  const hasAsked =
    Platform.OS === 'android'
      ? (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null
      : authorizationStatus === AuthorizationStatus.DENIED;
  return hasAsked ? 'denied' : 'undetermined';
}

async function scheduleReminder(reminder: Reminder): Promise<void> {
  // Android 12 and earlier grant the permission without register, so the channel may not exist yet.
  const [settings] = await Promise.all([notifee.getNotificationSettings(), notifee.createChannel(CHANNEL)]);
  // The time can pass while the caller schedules other reminders, and notifee rejects a past trigger.
  if (reminder.fireAt <= Date.now()) {
    return;
  }
  // Android silently drops an exact alarm that the user has not allowed.
  const alarmType =
    settings.android.alarm === AndroidNotificationSetting.DISABLED
      ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(buildNotification(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.fireAt,
    alarmManager: { type: alarmType },
  });
}

function buildNotification({ id, title, body, kind, orderId, fireAt }: Reminder): Notification {
  return {
    id,
    title: toNotificationText(title),
    body: toNotificationText(body),
    data: { kind, orderId, fireAt: String(fireAt) } satisfies NotificationData,
    ios: { sound: 'default' },
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      pressAction: { id: 'default' },
    },
  };
}

/** On Android, notifee parses a title and a body as HTML. */
function toNotificationText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}
