import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createPushGateway } from './pushGateway';

jest.mock('@notifee/react-native', () => ({
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1, SET_EXACT_AND_ALLOW_WHILE_IDLE: 3 },
  AndroidImportance: { HIGH: 4 },
  AndroidNotificationSetting: { DISABLED: 0, ENABLED: 1 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  isChannelBlocked: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
}));

const NOW = Date.parse('2027-03-01T17:00:00Z');
const TARGET = { kind: 'checkin', orderId: 'order' };
const REMINDER = {
  ...TARGET,
  id: 'checkin:order',
  fireAt: NOW + 1,
  title: 'How did it go?',
  body: 'A <B> & C',
};
const NOTIFICATION = { data: { ...TARGET, fireAt: '1' } };

let gateway;
beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue(null);
  setSettings(AuthorizationStatus.AUTHORIZED);
  await AsyncStorage.clear();
  gateway = createPushGateway();
});

function setSettings(authorizationStatus, alarm = AndroidNotificationSetting.ENABLED) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
}

describe('permission', () => {
  it.each([
    ['ios', 'NOT_DETERMINED', 'undetermined'],
    ['ios', 'DENIED', 'denied'],
    ['ios', 'PROVISIONAL', 'granted'],
    ['android', 'DENIED', 'undetermined'],
    ['android', 'AUTHORIZED', 'granted'],
  ])('on %s, before any request, maps %s to %s', async (platform, status, expectedPermission) => {
    jest.replaceProperty(Platform, 'OS', platform);
    setSettings(AuthorizationStatus[status]);

    expect(await gateway.getPermission()).toBe(expectedPermission);
  });

  it('is denied on Android after a refused request', async () => {
    setSettings(AuthorizationStatus.DENIED);

    await gateway.register();

    expect(await gateway.getPermission()).toBe('denied');
  });

  it('is requested only once', async () => {
    setSettings(AuthorizationStatus.DENIED);

    await gateway.register();
    await gateway.register();

    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is denied when the user has blocked the channel', async () => {
    notifee.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await gateway.getPermission()).toBe('denied');
  });
});

describe('scheduling', () => {
  it.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with exact alarms %s, uses %s', async (alarmSetting, expectedType) => {
    setSettings(AuthorizationStatus.AUTHORIZED, AndroidNotificationSetting[alarmSetting]);

    await gateway.schedule(REMINDER);

    const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
    expect(trigger).toMatchObject({
      timestamp: REMINDER.fireAt,
      alarmManager: { type: AlarmType[expectedType] },
    });
  });

  it('skips a reminder whose time has passed', async () => {
    await gateway.schedule({ ...REMINDER, fireAt: NOW });

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  it.each([
    ['android', 'A &lt;B&gt; &amp; C'],
    ['ios', 'A <B> & C'],
  ])('keeps markup characters as text on %s', async (platform, expectedBody) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await gateway.schedule(REMINDER);

    const [notification] = notifee.createTriggerNotification.mock.lastCall;
    expect(notification.body).toBe(expectedBody);
  });
});

describe('taps', () => {
  function emitEvent(registerHandler, notification = NOTIFICATION, type = EventType.PRESS) {
    const [handleEvent] = registerHandler.mock.lastCall;
    return handleEvent({ type, detail: { notification } });
  }

  /** Subscribes, waits for the initial notification, and returns the array that collects the targets. */
  async function collectTaps() {
    const targets = [];
    gateway.subscribeToTaps(target => targets.push(target));
    await notifee.getInitialNotification();
    return targets;
  }

  it('reports the target of a scheduled reminder', async () => {
    const targets = await collectTaps();
    await gateway.schedule(REMINDER);
    const [notification] = notifee.createTriggerNotification.mock.lastCall;

    await emitEvent(notifee.onForegroundEvent, notification);

    expect(targets).toEqual([TARGET]);
  });

  it('holds a background tap until there is a listener', async () => {
    await emitEvent(notifee.onBackgroundEvent);

    expect(await collectTaps()).toEqual([TARGET]);
  });

  it('reports the tap that launched the app', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });

    expect(await collectTaps()).toEqual([TARGET]);
  });

  it('reports a launch once when it also arrives as an event', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
    await emitEvent(notifee.onBackgroundEvent);

    expect(await collectTaps()).toEqual([TARGET]);
  });

  it('reports a second tap after the reminder was rescheduled', async () => {
    const targets = await collectTaps();
    await emitEvent(notifee.onForegroundEvent);

    await emitEvent(notifee.onForegroundEvent, { data: { ...TARGET, fireAt: '2' } });

    expect(targets).toEqual([TARGET, TARGET]);
  });

  it('ignores a dismissal', async () => {
    await emitEvent(notifee.onForegroundEvent, NOTIFICATION, EventType.DISMISSED);

    expect(await collectTaps()).toEqual([]);
  });
});
