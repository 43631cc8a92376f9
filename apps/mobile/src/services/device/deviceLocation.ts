import { MS_PER_MINUTE } from '@twinrail/planner';
import * as Location from 'expo-location';

import type { LocationProvider } from '../services';

export const deviceLocation: LocationProvider = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MS_PER_MINUTE })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
