import { MS_PER_MINUTE } from '@twinrail/planner';
import * as Location from 'expo-location';

import type { LocationProvider } from '../services';

const POSITION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Balanced,
  // Declining Android's dialog resumes the app, which reads the position and would show it again.
  mayShowUserSettingsDialog: false,
};

export const deviceLocation: LocationProvider = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MS_PER_MINUTE })) ??
      (await Location.getCurrentPositionAsync(POSITION_OPTIONS));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
