import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';

import { createApiClient } from './src/api/apiClient';
import { App } from './src/app/App';
import { startCrashReporting } from './src/services/device/crashReporting';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { createNotificationScheduler } from './src/services/device/createNotificationScheduler';
import { deviceClock } from './src/services/device/deviceClock';
import { deviceTransport } from './src/services/device/deviceTransport';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');

const services = createDeviceServices({
  reportError: startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN),
  api: createApiClient(apiUrl, deviceTransport),
  alarmScheduler: createNotificationScheduler(deviceClock, {
    isGranted: canScheduleExactAlarms,
    openSettings: () => openSettings('alarms'),
  }),
  AdSlot: null,
});

registerRootComponent(() => createElement(App, { services }));
