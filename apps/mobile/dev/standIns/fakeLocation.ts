import type { LocationPermission, LocationProvider } from '../../src/services';
import { setSwitches, useSwitches } from '../switches';

const NEAR_ZHONGLI = { lat: 24.955, lng: 121.223 };
const TOKYO = { lat: 35.681, lng: 139.767 };

function getPermission(): Promise<LocationPermission> {
  const { location } = useSwitches.getState();
  return Promise.resolve(
    location === 'undetermined' || location === 'denied' ? location : 'granted',
  );
}

export const fakeLocation: LocationProvider = {
  getPermission,

  requestPermission() {
    if (useSwitches.getState().location === 'undetermined') setSwitches({ location: 'granted' });
    return getPermission();
  },

  getPosition() {
    return new Promise((resolve, reject) => {
      const { location } = useSwitches.getState();
      if (location === 'unavailable') reject(new Error('location switch is "unavailable"'));
      else if (location !== 'timeout') resolve(location === 'abroad' ? TOKYO : NEAR_ZHONGLI);
    });
  },
};
