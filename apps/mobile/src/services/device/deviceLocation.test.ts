import * as Location from 'expo-location';

import { deviceLocation } from './deviceLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 25, longitude: 121 } })),
}));

describe('deviceLocation.getPosition', () => {
  it('uses a position that the system already has', async () => {
    jest
      .mocked(Location.getLastKnownPositionAsync)
      .mockResolvedValueOnce({ coords: { latitude: 23, longitude: 120 } });

    expect(await deviceLocation.getPosition()).toEqual({ lat: 23, lng: 120 });
  });

  it('requests a position when the system has no recent one', async () => {
    expect(await deviceLocation.getPosition()).toEqual({ lat: 25, lng: 121 });
  });

  it('opens no system dialog when location services are off', async () => {
    await deviceLocation.getPosition();

    expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });
});
