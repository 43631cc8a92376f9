import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { subscribeToConnectivity } from './subscribeToConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

describe('subscribeToConnectivity', () => {
  const listener = jest.fn();

  beforeEach(() => {
    jest.clearAllMocks();
    subscribeToConnectivity(listener);
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected %p as isOnline %p', (isConnected, isOnline) => {
    const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

    emitState({ isConnected });

    expect(listener).toHaveBeenCalledWith(isOnline);
  });

  it('reads the state again when the app becomes active', () => {
    const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

    emitAppState('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });

  it('switches off the reachability requests to a third party', () => {
    const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;

    expect(configuration.reachabilityShouldRun()).toBe(false);
  });
});
