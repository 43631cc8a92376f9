import Constants from 'expo-constants';
import * as Linking from 'expo-linking';

import { createApiClient } from '../src/api/apiClient';
import type { Services } from '../src/services';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { createNotificationScheduler } from '../src/services/device/createNotificationScheduler';
import { deviceClock } from '../src/services/device/deviceClock';
import { deviceTransport } from '../src/services/device/deviceTransport';
import { getApiUrl } from './getApiUrl';
import { FakeAdSlot } from './standIns/FakeAdSlot';

/** The real device services, except those that Expo Go lacks. */
export function createPhoneServices(): Services {
  return createDeviceServices({
    api: createApiClient(getApiUrl(Constants.expoConfig?.hostUri ?? 'localhost'), deviceTransport),
    // Expo Go cannot check the exact-alarm grant.
    alarmScheduler: createNotificationScheduler(deviceClock, {
      isGranted: () => Promise.resolve(true),
      openSettings: Linking.openSettings,
    }),
    reportError: console.error,
    AdSlot: FakeAdSlot,
  });
}
