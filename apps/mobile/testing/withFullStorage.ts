import AsyncStorage from '@react-native-async-storage/async-storage';

import { rejectWritesAfter, restoreWrites } from './storageFaults';

/** Rejects every write while `action` runs. Removals fail too, as when SQLite cannot journal. */
export async function withFullStorage<Result>(action: () => Promise<Result>) {
  rejectWritesAfter(0);
  AsyncStorage.multiRemove = () => Promise.reject(new Error('database or disk is full'));
  try {
    return await action();
  } finally {
    restoreWrites();
  }
}
