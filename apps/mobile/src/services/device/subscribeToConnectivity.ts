import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** An unknown state counts as online. Returns the unsubscribe function. */
export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  // By default NetInfo polls a Google address on iOS, for a field that the app does not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );

  // iOS reports no change while the app is in the background.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });

  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}
