import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { decodeValue, encodeValue, type StoredFormat } from './storedFormat';

export interface ValueStore<Value> {
  useStore: UseBoundStore<StoreApi<Value>>;
  /** Keeps the default value when storage cannot be read. */
  loadValue: () => Promise<void>;
  /** Applies `changes` at once, then stores them. Rejects when storage refuses. */
  updateValue: (changes: Partial<Value>) => Promise<void>;
}

/** One stored object of preferences. */
export function createValueStore<Value extends object>(
  format: StoredFormat<Value>,
  defaultValue: Value,
): ValueStore<Value> {
  const runInOrder = pLimit(1);
  const useStore = create<Value>(() => defaultValue);

  /** Passes over keys that hold an unreadable value, so that those are never overwritten. */
  async function readEntry(keyIndex = 0): Promise<{ key: string; value: Value }> {
    const key = `${format.name}:${keyIndex}`;
    const text = await AsyncStorage.getItem(key);
    const value = text === null ? defaultValue : decodeValue(format, text);
    return value ? { key, value } : readEntry(keyIndex + 1);
  }

  return {
    useStore,

    async loadValue() {
      const entry = await readEntry().catch(() => undefined);
      if (entry) useStore.setState(entry.value);
    },

    updateValue(changes) {
      useStore.setState(changes);
      return runInOrder(async () => {
        const { key, value } = await readEntry();
        await AsyncStorage.setItem(key, encodeValue(format, { ...value, ...changes }));
      });
    },
  };
}
