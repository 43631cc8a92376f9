import { version as appVersion } from '../../package.json';
import { createApiClient, type Transport } from '../../src/api/apiClient';
import type { Clock, Services } from '../../src/services';
import { deviceClock } from '../../src/services/device/deviceClock';
import { useSwitches } from '../switches';
import { createFakeAlarmScheduler, type FakeAlarmScheduler } from './createFakeAlarmScheduler';
import { FakeAdSlot } from './FakeAdSlot';
import { fakeLocation } from './fakeLocation';
import { FakeWebPage } from './FakeWebPage';
import { showConfirmation, showSystemScreen, useSystemUiStore } from './systemUiStore';
import { withApiSwitch } from './withApiSwitch';

/** The services that differ between the browser preview and the screen tests. */
type HostServices = Pick<
  Services,
  'createId' | 'hashText' | 'DateTimePicker' | 'RefreshControl' | 'Switch'
>;

export interface StandInServices extends Services {
  alarmScheduler: FakeAlarmScheduler;
}

const clock: Clock = {
  ...deviceClock,
  now() {
    const { now } = useSwitches.getState();
    return now === undefined ? deviceClock.now() : Date.parse(now);
  },
};

export function createStandInServices(
  apiUrl: string,
  transport: Transport,
  hostServices: HostServices,
): StandInServices {
  return {
    ...hostServices,
    appVersion,
    api: createApiClient(apiUrl, withApiSwitch(transport)),
    clock,
    alarmScheduler: createFakeAlarmScheduler(clock),
    location: fakeLocation,
    onConnectivityChange(listener) {
      listener(useSwitches.getState().api !== 'offline');
      return useSwitches.subscribe(({ api }) => listener(api !== 'offline'));
    },
    requestConfirmation: showConfirmation,
    shareText: (body) => showSystemScreen('Share sheet', body),
    openUrl: (url) => showSystemScreen('Opened outside the app', url),
    openAppSettings: () => showSystemScreen('System settings', 'Twinrail'),
    setNativeColorScheme: (scheme) => useSystemUiStore.setState({ scheme }),
    reportError: console.error,
    AdSlot: FakeAdSlot,
    WebPage: FakeWebPage,
  };
}
