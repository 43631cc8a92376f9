import * as Linking from 'expo-linking';
import { Appearance, RefreshControl, Share, Switch } from 'react-native';

import { version as appVersion } from '../../../package.json';
import type { Services } from '../services';
import { deviceClock } from './deviceClock';
import { deviceCrypto } from './deviceCrypto';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceLocation } from './deviceLocation';
import { DeviceWebPage } from './DeviceWebPage';
import { requestConfirmation } from './requestConfirmation';
import { subscribeToConnectivity } from './subscribeToConnectivity';

/** The services that depend on the build, which the entry point creates. */
type BuildServices = Pick<Services, 'api' | 'alarmScheduler' | 'reportError' | 'AdSlot'>;

export function createDeviceServices(buildServices: BuildServices): Services {
  return {
    ...buildServices,
    appVersion,
    clock: deviceClock,
    location: deviceLocation,
    ...deviceCrypto,
    onConnectivityChange: subscribeToConnectivity,
    requestConfirmation,
    async shareText(message) {
      await Share.share({ message });
    },
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openAppSettings: Linking.openSettings,
    setNativeColorScheme: (scheme) => Appearance.setColorScheme(scheme ?? 'unspecified'),
    DateTimePicker: DeviceDateTimePicker,
    RefreshControl,
    Switch,
    WebPage: DeviceWebPage,
  };
}
