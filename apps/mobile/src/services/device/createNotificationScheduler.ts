import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getCurrentLocale } from '../../i18n';
import {
  AlarmError,
  assertSchedulable,
  type AlarmPermission,
  type AlarmScheduler,
} from '../alarmScheduler';
import type { Clock } from '../services';

const CHANNEL_ID = 'stop-alarms';
/** iOS keeps this many pending notifications and discards the rest silently. */
const MAX_PENDING_COUNT = 64;

/** Android's `SCHEDULE_EXACT_ALARM` grant. Without it a notification can be an hour late. */
export interface ExactAlarmAccess {
  isGranted: () => Promise<boolean>;
  openSettings: () => Promise<void>;
}

/** Creates the channel when it is missing. An existing one keeps the rider's importance. */
function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: getCurrentLocale().t('alarms.title'),
    importance: Notifications.AndroidImportance.MAX,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: [0, 800, 300, 800, 300, 800, 300, 800],
  });
}

/** Android before version 8 has no channels. */
async function isChannelSilenced(): Promise<boolean> {
  const channel = await ensureChannel();
  if (!channel) return false;
  return channel.sound === null || channel.importance < Notifications.AndroidImportance.DEFAULT;
}

async function readPermission(exactAlarms: ExactAlarmAccess): Promise<AlarmPermission> {
  const { status, granted, canAskAgain, ios } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) return 'undetermined';
  // On Android `granted` covers the runtime permission only, and `status` the app's switch too.
  if (status !== Notifications.PermissionStatus.GRANTED) return 'notificationsDenied';
  if (Platform.OS === 'ios') return ios?.allowsSound === false ? 'notificationsDenied' : 'granted';

  if (await isChannelSilenced()) return 'notificationsDenied';
  return (await exactAlarms.isGranted()) ? 'granted' : 'exactAlarmsDenied';
}

async function assertCapacity(legId: string): Promise<void> {
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  const otherCount = pending.filter(({ identifier }) => identifier !== legId).length;
  if (otherCount >= MAX_PENDING_COUNT) throw new AlarmError('limitReached');
}

export function createNotificationScheduler(
  clock: Clock,
  exactAlarms: ExactAlarmAccess,
): AlarmScheduler {
  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  let hasPrompted = false;

  async function getPermission(): Promise<AlarmPermission> {
    const permission = await readPermission(exactAlarms);
    // After a first refusal Android can ask again, so it reports the same as before the prompt.
    return permission === 'undetermined' && hasPrompted ? 'notificationsDenied' : permission;
  }

  return {
    getPermission,

    async requestPermission() {
      // Android shows no prompt until a channel exists.
      if (Platform.OS === 'android') await ensureChannel();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      hasPrompted = true;
      return getPermission();
    },

    openSettings: (denial) =>
      denial === 'exactAlarmsDenied' ? exactAlarms.openSettings() : Linking.openSettings(),

    async schedule(legId, fireAt, content) {
      await assertCapacity(legId);
      // Checked last: on Android a past `fireAt` deletes the leg's pending notification.
      assertSchedulable(await getPermission(), fireAt, clock.now());
      return Notifications.scheduleNotificationAsync({
        identifier: legId,
        content: { ...content, sound: 'default', interruptionLevel: 'timeSensitive' },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),

    onDelivered(listener) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
        listener(request.identifier),
      );
      return () => subscription.remove();
    },

    onOpened(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        listener(notification.request.identifier);
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
