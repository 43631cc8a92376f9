import AsyncStorage from '@react-native-async-storage/async-storage';
import { chunk } from 'es-toolkit/array/chunk';
import { delay } from 'es-toolkit/promise/delay';
import pLimit from 'p-limit';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { decodeValue, encodeValue, type StoredFormat } from './storedFormat';

/** Each batch is one short task, so that working through a long list does not block touches. */
const BATCH_SIZE = 20;

export interface RecordStoreState<Item> {
  status: 'loading' | 'ready' | 'failed';
  records: readonly Item[];
  /** Records that failed validation. They stay in storage untouched. */
  unreadableCount: number;
}

/** Both writers change the state only after storage has accepted the change. */
export interface RecordWriter<Item> {
  /** The records at the start of the mutation. */
  records: readonly Item[];
  putRecord: (record: Item) => Promise<void>;
  removeRecords: (records: readonly Item[]) => Promise<void>;
}

export interface RecordStore<Item> {
  useStore: UseBoundStore<StoreApi<RecordStoreState<Item>>>;
  /** Reads storage unless it has been read. A failure sets `status` and does not reject. */
  loadRecords: () => Promise<void>;
  /** Runs `mutation` after loading and after every earlier mutation, so that none reads stale data. */
  mutateRecords: <Result>(
    mutation: (writer: RecordWriter<Item>) => Promise<Result>,
  ) => Promise<Result>;
  /** Passes every record through `update`, and stores those for which it returns a new object. */
  updateRecords: (update: (record: Item) => Item) => Promise<void>;
}

/** A list whose records each have their own storage key, so that damage to one spares the rest. */
export function createRecordStore<Item extends { id: string }>(
  format: StoredFormat<Item>,
): RecordStore<Item> {
  const keyPrefix = `${format.name}:`;
  const runInOrder = pLimit(1);
  const useStore = create<RecordStoreState<Item>>(() => ({
    status: 'loading',
    records: [],
    unreadableCount: 0,
  }));

  async function ensureLoaded(): Promise<void> {
    if (useStore.getState().status === 'ready') return;

    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const records: Item[] = [];
    for (const keyBatch of chunk(keys, BATCH_SIZE)) {
      for (const [, text] of await AsyncStorage.multiGet(keyBatch)) {
        const record = decodeValue(format, text ?? '');
        if (record) records.push(record);
      }
    }
    useStore.setState({ status: 'ready', records, unreadableCount: keys.length - records.length });
  }

  async function putRecord(record: Item): Promise<void> {
    await AsyncStorage.setItem(keyPrefix + record.id, encodeValue(format, record));
    useStore.setState(({ records }) => ({
      records: [...records.filter(({ id }) => id !== record.id), record],
    }));
  }

  async function removeRecords(removed: readonly Item[]): Promise<void> {
    if (removed.length === 0) return;
    const removedIds = removed.map(({ id }) => id);
    await AsyncStorage.multiRemove(removedIds.map((id) => keyPrefix + id));
    useStore.setState(({ records }) => ({
      records: records.filter(({ id }) => !removedIds.includes(id)),
    }));
  }

  function mutateRecords<Result>(
    mutation: (writer: RecordWriter<Item>) => Promise<Result>,
  ): Promise<Result> {
    return runInOrder(async () => {
      await ensureLoaded();
      return mutation({ records: useStore.getState().records, putRecord, removeRecords });
    });
  }

  function updateRecords(update: (record: Item) => Item): Promise<void> {
    return mutateRecords(async ({ records }) => {
      for (const [index, record] of records.entries()) {
        if (index > 0 && index % BATCH_SIZE === 0) await delay(0);
        const updatedRecord = update(record);
        if (updatedRecord !== record) await putRecord(updatedRecord);
      }
    });
  }

  return {
    useStore,
    loadRecords: () =>
      runInOrder(ensureLoaded).catch(() => useStore.setState({ status: 'failed' })),
    mutateRecords,
    updateRecords,
  };
}
