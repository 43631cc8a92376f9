import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Services } from '../services';

export const POLL_INTERVAL_MS = 60_000;
export const DELAYS_QUERY_KEY = ['delays'];

/** Moving between screens within this time reuses the last response. */
const STALE_TIME_MS = 15_000;

/** The cache of live data. It polls only while the app is active and the device is online. */
export function createQueryClient({
  onConnectivityChange,
}: Pick<Services, 'onConnectivityChange'>): QueryClient {
  onlineManager.setEventListener(onConnectivityChange);
  focusManager.setEventListener((setFocused) => {
    setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });

  // The next poll is the retry; until then screens fall back to scheduled times.
  return new QueryClient({
    defaultOptions: { queries: { retry: false, staleTime: STALE_TIME_MS } },
  });
}
