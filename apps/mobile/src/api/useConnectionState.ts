import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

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
