// Resets every store before each test, as zustand's testing guide advises.
import type * as Zustand from 'zustand';

import { registerStore } from '../testing/resetStores';

const zustand = jest.requireActual<typeof Zustand>('zustand');

export function create<State>(initializer: Zustand.StateCreator<State>) {
  const store = zustand.create(initializer);
  registerStore(store);
  return store;
}
