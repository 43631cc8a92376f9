import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getInstant } from '../../../testing/testNetwork';
import { createNotificationScheduler } from './createNotificationScheduler';

// The Jest preset imitates Expo Go, where the library warns on import.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-linking');
jest.mock('expo-notifications');

const NOW = getInstant('09:00');
const FIRE_AT = getInstant('12:01');
const CONTENT = { title: 'Get off', body: 'Then walk' };

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const CHANNEL = { importance: Notifications.AndroidImportance.HIGH, sound: 'default' };
const NOTIFICATION = { request: { identifier: 'leg' } };

const library = jest.mocked(Notifications);
const exactAlarms = { isGranted: jest.fn(), openSettings: jest.fn() };
const subscription = { remove: jest.fn() };
const listener = jest.fn();

let scheduler;

function setPendingCount(count: number) {
  library.getAllScheduledNotificationsAsync.mockResolvedValue(
    Array.from({ length: count }, (_, index) => ({ identifier: `leg-${index}` })),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  exactAlarms.isGranted.mockResolvedValue(true);
  library.getPermissionsAsync.mockResolvedValue(GRANTED);
  library.setNotificationChannelAsync.mockResolvedValue(CHANNEL);
  library.scheduleNotificationAsync.mockImplementation(async ({ identifier }) => identifier);
  library.getLastNotificationResponse.mockReturnValue(null);
  library.addNotificationReceivedListener.mockReturnValue(subscription);
  library.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  setPendingCount(0);
  scheduler = createNotificationScheduler({ now: () => NOW }, exactAlarms);
});

async function expectRefusal(reason: string, fireAt = FIRE_AT) {
  await expect(scheduler.schedule('leg', fireAt, CONTENT)).rejects.toMatchObject({ reason });
  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it('schedules a time-sensitive notification with sound under the id of the leg', async () => {
    await scheduler.schedule('leg', FIRE_AT, CONTENT);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'leg',
      content: { ...CONTENT, sound: 'default', interruptionLevel: 'timeSensitive' },
      trigger: { type: 'date', date: FIRE_AT, channelId: 'stop-alarms' },
    });
  });

  it('refuses a time that is not in the future', async () => {
    await expectRefusal('tooLate', NOW);
  });

  it('refuses when notifications are denied', async () => {
    library.getPermissionsAsync.mockResolvedValue(DENIED);

    await expectRefusal('notificationsDenied');
  });

  it('refuses a 65th pending notification', async () => {
    setPendingCount(64);

    await expectRefusal('limitReached');
  });

  it('replaces one of 64 pending notifications', async () => {
    setPendingCount(64);

    expect(await scheduler.schedule('leg-0', FIRE_AT, CONTENT)).toBe('leg-0');
  });

  it('cancels by notification id', async () => {
    await scheduler.cancel('leg');

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('leg');
  });

  it('shows and sounds a notification that arrives in the foreground', async () => {
    const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;

    expect(await handleNotification(NOTIFICATION)).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  it('reports a delivery with the id of the leg', () => {
    scheduler.onDelivered(listener);
    const [emitDelivery] = library.addNotificationReceivedListener.mock.lastCall;

    emitDelivery(NOTIFICATION);

    expect(listener.mock.calls).toEqual([['leg']]);
  });

  it('reports a tap with the id of the leg', () => {
    scheduler.onOpened(listener);
    const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse({ notification: NOTIFICATION });

    expect(listener.mock.calls).toEqual([['leg']]);
  });

  it('reports the tap that launched the app to the first subscriber only', () => {
    library.getLastNotificationResponse.mockReturnValue({ notification: NOTIFICATION });
    library.clearLastNotificationResponse.mockImplementationOnce(() => {
      library.getLastNotificationResponse.mockReturnValue(null);
    });

    scheduler.onOpened(listener);
    scheduler.onOpened(listener);

    expect(listener.mock.calls).toEqual([['leg']]);
  });

  it.each(['onDelivered', 'onOpened'])('ends the subscription of %s', (method) => {
    const unsubscribe = scheduler[method](listener);

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalled();
  });

  it('opens the settings of the app for denied notifications', async () => {
    await scheduler.openSettings('notificationsDenied');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('permissions on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('asks for alerts and sound', async () => {
    await scheduler.requestPermission();

    expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  it('refuses when sounds are off', async () => {
    library.getPermissionsAsync.mockResolvedValue({ ...GRANTED, ios: { allowsSound: false } });

    await expectRefusal('notificationsDenied');
  });

  it('needs no exact-alarm grant', async () => {
    exactAlarms.isGranted.mockResolvedValue(false);

    expect(await scheduler.getPermission()).toBe('granted');
  });
});

describe('permissions on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('creates a channel of the highest importance that plays at alarm volume', async () => {
    await scheduler.requestPermission();

    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
      'stop-alarms',
      expect.objectContaining({
        importance: Notifications.AndroidImportance.MAX,
        audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      }),
    );
  });

  it('creates the channel before the prompt', async () => {
    await scheduler.requestPermission();

    expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      library.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  it('tells a first refusal from the identical state before the prompt', async () => {
    library.getPermissionsAsync.mockResolvedValue({ ...DENIED, canAskAgain: true });
    expect(await scheduler.getPermission()).toBe('undetermined');

    await scheduler.requestPermission();

    expect(await scheduler.getPermission()).toBe('notificationsDenied');
  });

  it('refuses when the runtime permission is granted but notifications are off', async () => {
    library.getPermissionsAsync.mockResolvedValue({ ...GRANTED, status: 'denied' });

    await expectRefusal('notificationsDenied');
  });

  it.each([
    ['is blocked', { importance: Notifications.AndroidImportance.NONE }],
    ['is silent', { importance: Notifications.AndroidImportance.LOW }],
    ['has no sound', { sound: null }],
  ])('refuses when the channel %s', async (_description, changes) => {
    library.setNotificationChannelAsync.mockResolvedValue({ ...CHANNEL, ...changes });

    await expectRefusal('notificationsDenied');
  });

  it('is granted on a version without channels', async () => {
    library.setNotificationChannelAsync.mockResolvedValue(null);

    expect(await scheduler.getPermission()).toBe('granted');
  });

  it('refuses without the exact-alarm grant', async () => {
    exactAlarms.isGranted.mockResolvedValue(false);

    await expectRefusal('exactAlarmsDenied');
  });

  it('opens the exact-alarm setting for that denial', async () => {
    await scheduler.openSettings('exactAlarmsDenied');

    expect(exactAlarms.openSettings).toHaveBeenCalled();
  });
});
