import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useServices } from '../services';
import { DELAYS_QUERY_KEY } from './createQueryClient';

function subscribeToOnline(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

function subscribeToFocus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnline, () => onlineManager.isOnline());
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}

/** Whether the latest request for delays failed. This sends no request of its own. */
export function useIsServerFailing(): boolean {
  const { api } = useServices();
  const query = useQuery({ queryKey: DELAYS_QUERY_KEY, queryFn: api.fetchDelays, enabled: false });
  return query.errorUpdatedAt > query.dataUpdatedAt;
}
