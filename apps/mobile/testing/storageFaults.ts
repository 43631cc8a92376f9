import AsyncStorage from '@react-native-async-storage/async-storage';

// In the library's mock, `setItem` and `removeItem` delegate to these two.
const { multiSet, multiRemove } = AsyncStorage;

export function restoreWrites() {
  Object.assign(AsyncStorage, { multiSet, multiRemove });
}

afterEach(restoreWrites);

/** Lets `writeCount` writes or removals finish, and resolves when the next one starts and hangs. */
export function suspendWritesAfter(writeCount: number) {
  let startedCount = 0;
  return new Promise<void>((resolve) => {
    function suspend() {
      resolve();
      return new Promise<void>(() => undefined);
    }
    AsyncStorage.multiSet = (pairs) => (startedCount++ < writeCount ? multiSet(pairs) : suspend());
    AsyncStorage.multiRemove = (keys) =>
      startedCount++ < writeCount ? multiRemove(keys) : suspend();
  });
}

/** Lets `writeCount` writes finish and rejects the rest, as a full disk does. Removals succeed. */
export function rejectWritesAfter(writeCount: number) {
  let startedCount = 0;
  AsyncStorage.multiSet = (pairs) =>
    startedCount++ < writeCount
      ? multiSet(pairs)
      : Promise.reject(new Error('database or disk is full'));
}

export async function readAllItems() {
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
