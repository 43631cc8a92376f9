import AsyncStorage from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit/math/range';
import { z } from 'zod';

import { readAllItems, rejectWritesAfter, restoreWrites } from '../../testing/storageFaults';
import { createRecordStore, type RecordStore } from './createRecordStore';

const schema = z.object({ id: z.string(), count: z.int() });
type Counter = z.infer<typeof schema>;

const FIRST = { id: 'a', count: 1 };
const SECOND = { id: 'b', count: 2 };
const MANY_RECORDS = range(45).map((count) => ({ id: String(count), count }));

function createStore(name = 'counter') {
  return createRecordStore({ name, formatVersion: 1, schema });
}

function saveRecords(store: RecordStore<Counter>, ...records: Counter[]) {
  return store.mutateRecords(({ putRecord }) => Promise.all(records.map(putRecord)));
}

/** The state that a new launch reads. */
async function loadState(store = createStore()) {
  await store.loadRecords();
  return store.useStore.getState();
}

describe('writing', () => {
  it('gives each record its own key and a format version', async () => {
    await saveRecords(createStore(), FIRST, SECOND);

    expect(await readAllItems()).toEqual({
      'counter:a': '{"formatVersion":1,"data":{"id":"a","count":1}}',
      'counter:b': '{"formatVersion":1,"data":{"id":"b","count":2}}',
    });
  });

  it('replaces the record with the same id', async () => {
    const store = createStore();

    await saveRecords(store, FIRST);
    await saveRecords(store, { ...FIRST, count: 9 });

    expect(store.useStore.getState().records).toEqual([{ id: 'a', count: 9 }]);
  });

  it('removes only the given records', async () => {
    await saveRecords(createStore(), FIRST, SECOND);

    await createStore().mutateRecords(({ removeRecords }) => removeRecords([FIRST]));

    expect((await loadState()).records).toEqual([SECOND]);
  });

  it('loads stored records before the first mutation', async () => {
    await saveRecords(createStore(), FIRST);

    expect(await createStore().mutateRecords(async ({ records }) => records)).toEqual([FIRST]);
  });

  it('runs concurrent mutations one after another', async () => {
    const store = createStore();
    await saveRecords(store, FIRST);
    const incrementCount = () =>
      store.mutateRecords(({ records: [record], putRecord }) =>
        putRecord({ ...record, count: record.count + 1 }),
      );

    await Promise.all([incrementCount(), incrementCount()]);

    expect((await loadState()).records).toEqual([{ id: 'a', count: 3 }]);
  });
});

describe('updating every record', () => {
  it('stores the changes of more records than fit in one batch', async () => {
    await saveRecords(createStore(), ...MANY_RECORDS);

    await createStore().updateRecords((record) => ({ ...record, count: record.count + 1 }));

    expect((await loadState()).records.map(({ count }) => count)).toEqual(range(1, 46));
  });

  it('does not write an unchanged record', async () => {
    await saveRecords(createStore(), FIRST);
    rejectWritesAfter(0);

    await expect(createStore().updateRecords((record) => record)).resolves.toBeUndefined();
  });
});

describe('a failed write', () => {
  it('does not add the record to the state', async () => {
    const store = createStore();
    rejectWritesAfter(0);

    await expect(saveRecords(store, FIRST)).rejects.toThrow('disk is full');

    expect(store.useStore.getState().records).toEqual([]);
  });

  it('does not remove the record from the state', async () => {
    const store = createStore();
    await saveRecords(store, FIRST);
    jest.mocked(AsyncStorage.multiRemove).mockRejectedValueOnce(new Error('I/O error'));

    const removal = store.mutateRecords(({ removeRecords }) => removeRecords([FIRST]));

    await expect(removal).rejects.toThrow('I/O error');
    expect(store.useStore.getState().records).toEqual([FIRST]);
  });

  it('does not block the next write', async () => {
    const store = createStore();
    rejectWritesAfter(0);
    await expect(saveRecords(store, FIRST)).rejects.toThrow();
    restoreWrites();

    await saveRecords(store, SECOND);

    expect((await loadState()).records).toEqual([SECOND]);
  });
});

describe('loading', () => {
  it('reads more records than fit in one batch', async () => {
    await saveRecords(createStore(), ...MANY_RECORDS);

    expect((await loadState()).records).toEqual(MANY_RECORDS);
  });

  it('ignores a store whose name starts the same', async () => {
    await saveRecords(createStore('counterArchive'), FIRST);

    expect(await loadState()).toEqual({ status: 'ready', records: [], unreadableCount: 0 });
  });

  it('reports a storage failure in the status', async () => {
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('I/O error'));

    expect((await loadState()).status).toBe('failed');
  });

  it('succeeds when retried after a failure', async () => {
    await saveRecords(createStore(), FIRST);
    const store = createStore();
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('I/O error'));
    await store.loadRecords();

    expect(await loadState(store)).toMatchObject({ status: 'ready', records: [FIRST] });
  });

  it('runs no mutation on a store that could not be read', async () => {
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('I/O error'));

    await expect(saveRecords(createStore(), FIRST)).rejects.toThrow('I/O error');

    expect(await readAllItems()).toEqual({});
  });
});

describe.each([
  ['truncated JSON', '{"formatVersion":1,"data":{"id":"x"'],
  ['an invalid field', '{"formatVersion":1,"data":{"id":"x","count":"one"}}'],
  ['a newer format version', '{"formatVersion":2,"data":{"id":"x","count":1}}'],
  ['no format version', '{"id":"x","count":1}'],
])('a record with %s', (_description, text) => {
  beforeEach(async () => {
    await AsyncStorage.setItem('counter:x', text);
    await saveRecords(createStore(), FIRST);
  });

  it('is counted, and does not hide the other records', async () => {
    expect(await loadState()).toEqual({ status: 'ready', records: [FIRST], unreadableCount: 1 });
  });

  it('stays in storage when every readable record is removed', async () => {
    await createStore().mutateRecords(({ records, removeRecords }) => removeRecords(records));

    expect(await readAllItems()).toEqual({ 'counter:x': text });
  });
});
