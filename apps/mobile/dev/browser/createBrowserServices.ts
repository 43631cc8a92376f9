import { Dimensions } from 'react-native';

import type { Services } from '../../src/services';
import { deviceCrypto } from '../../src/services/device/deviceCrypto';
import { deviceTransport } from '../../src/services/device/deviceTransport';
import { getApiUrl } from '../getApiUrl';
import { createStandInServices } from '../standIns/createStandInServices';
import { setSwitches, switchesSchema, useSwitches } from '../switches';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserRefreshControl } from './BrowserRefreshControl';
import { BrowserSwitch } from './BrowserSwitch';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

const DELIVERY_INTERVAL_MS = 500;

/** Reads the switches from the query string, and lets the console and the tests change them. */
function connectSwitches(): void {
  // A literal plus is the sign of a UTC offset, not a space.
  const parameters = new URLSearchParams(window.location.search.replaceAll('+', '%2B'));
  setSwitches(switchesSchema.parse(Object.fromEntries(parameters)));

  Object.assign(window, { setSwitches });
  window.addEventListener('offline', () => setSwitches({ api: 'offline' }));
  window.addEventListener('online', () => setSwitches({ api: 'ok' }));
}

export function createBrowserServices(): Services {
  suppressClickAfterDrag();
  connectSwitches();
  // react-native-web always reports a scale of 1.
  Dimensions.get('window').fontScale = useSwitches.getState().fontScale;

  const services = createStandInServices(getApiUrl(window.location.host), deviceTransport, {
    ...deviceCrypto,
    DateTimePicker: BrowserDateTimePicker,
    RefreshControl: BrowserRefreshControl,
    Switch: BrowserSwitch,
  });
  setInterval(services.alarmScheduler.deliverDueNotifications, DELIVERY_INTERVAL_MS);
  return services;
}
