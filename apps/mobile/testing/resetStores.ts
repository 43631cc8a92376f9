import type { StoreApi } from 'zustand';

const resetCallbacks: (() => void)[] = [];

export function registerStore<State>(store: StoreApi<State>) {
  resetCallbacks.push(() => store.setState(store.getInitialState(), true));
}

/** Discards everything that the app holds in memory, as a restart does. Storage stays. */
export function resetStores() {
  resetCallbacks.forEach((resetStore) => resetStore());
}
