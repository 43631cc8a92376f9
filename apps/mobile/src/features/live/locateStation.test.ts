import { delay } from 'es-toolkit/promise/delay';

import { buildTestSnapshot, HSR_TAOYUAN, ZHONGLI } from '../../../testing/testNetwork';
import type { LocationProvider } from '../../services';
import { locateStation } from './locateStation';

const { stations } = buildTestSnapshot();
const NEAR_ZHONGLI = { lat: 24.955, lng: 121.223 };

async function locateWith(overrides: Partial<LocationProvider>, { mayPrompt = false } = {}) {
  const location: LocationProvider = {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    getPosition: async () => NEAR_ZHONGLI,
    ...overrides,
  };
  const result = locateStation(location, stations, { mayPrompt });
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => jest.useFakeTimers());

describe('locateStation', () => {
  it.each([
    [NEAR_ZHONGLI, ZHONGLI],
    [{ lat: 25.01, lng: 121.21 }, HSR_TAOYUAN],
  ])('finds the station nearest to %j', async (position, stationId) => {
    const result = await locateWith({ getPosition: async () => position });

    expect(result).toEqual({ status: 'found', stationId });
  });

  it.each(['undetermined', 'denied'] as const)(
    'stops at a permission that is %s',
    async (status) => {
      expect(await locateWith({ getPermission: async () => status })).toEqual({ status });
    },
  );

  it('asks for permission when it may prompt', async () => {
    const result = await locateWith(
      { getPermission: async () => 'undetermined' },
      { mayPrompt: true },
    );

    expect(result.status).toBe('found');
  });

  it('does not count the time spent on the permission prompt', async () => {
    const requestPermission = () => delay(60_000).then(() => 'granted' as const);

    expect((await locateWith({ requestPermission }, { mayPrompt: true })).status).toBe('found');
  });

  it('reports a failed position as unavailable', async () => {
    const getPosition = () => Promise.reject(new Error('location services are off'));

    expect(await locateWith({ getPosition })).toEqual({ status: 'unavailable' });
  });

  it.each([
    [7999, 'found'],
    [8001, 'unavailable'],
  ])('reports a position that takes %i ms as %s', async (delayMs, expectedStatus) => {
    const getPosition = () => delay(delayMs).then(() => NEAR_ZHONGLI);

    expect((await locateWith({ getPosition })).status).toBe(expectedStatus);
  });

  it.each([
    ['Penghu', { lat: 23.57, lng: 119.58 }],
    ['Tokyo', { lat: 35.681, lng: 139.767 }],
  ])('finds no station from %s', async (_name, position) => {
    expect(await locateWith({ getPosition: async () => position })).toEqual({ status: 'tooFar' });
  });
});
