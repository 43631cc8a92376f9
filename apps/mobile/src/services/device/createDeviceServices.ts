import NetInfo from '@react-native-community/netinfo';
import * as Linking from 'expo-linking';
import { Alert, Appearance, RefreshControl, Share, Switch } from 'react-native';

import { version as appVersion } from '../../../package.json';
import type { Confirmation, Services } from '../services';
import { deviceClock } from './deviceClock';
import { deviceCrypto } from './deviceCrypto';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceLocation } from './deviceLocation';
import { DeviceWebPage } from './DeviceWebPage';

/** The services that depend on the build, which the entry point creates. */
type BuildServices = Pick<Services, 'api' | 'alarmScheduler' | 'reportError' | 'AdSlot'>;

function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  const { title, message, cancelLabel, confirmLabel, isDestructive } = confirmation;
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export function createDeviceServices(buildServices: BuildServices): Services {
  return {
    ...buildServices,
    appVersion,
    clock: deviceClock,
    location: deviceLocation,
    ...deviceCrypto,
    onConnectivityChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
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
