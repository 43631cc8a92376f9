import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { rejectWritesAfter } from '../../testing/storageFaults';
import { createValueStore } from './createValueStore';

const schema = z.object({ language: z.string(), volume: z.int() });
const DEFAULT_VALUE = { language: 'system', volume: 5 };

function createStore() {
  return createValueStore({ name: 'preferences', formatVersion: 1, schema }, DEFAULT_VALUE);
}

/** The value that a new launch reads. */
async function loadValue() {
  const store = createStore();
  await store.loadValue();
  return store.useStore.getState();
}

it('has the default value on first launch', async () => {
  expect(await loadValue()).toEqual(DEFAULT_VALUE);
});

it('has the default value when storage cannot be read', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('I/O error'));

  expect(await loadValue()).toEqual(DEFAULT_VALUE);
});

it('applies a change before it is stored', async () => {
  const store = createStore();

  const write = store.updateValue({ volume: 9 });

  expect(store.useStore.getState().volume).toBe(9);
  await write;
});

it('stores both of two concurrent changes', async () => {
  const store = createStore();

  await Promise.all([store.updateValue({ volume: 9 }), store.updateValue({ language: 'en' })]);

  expect(await loadValue()).toEqual({ language: 'en', volume: 9 });
});

it('rejects a change that storage refuses', async () => {
  rejectWritesAfter(0);

  await expect(createStore().updateValue({ volume: 9 })).rejects.toThrow('disk is full');
});

it('does not replace stored fields with defaults after a failed load', async () => {
  await createStore().updateValue({ language: 'en' });
  const store = createStore();
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('I/O error'));
  await store.loadValue();

  await store.updateValue({ volume: 9 });

  expect(await loadValue()).toEqual({ language: 'en', volume: 9 });
});

describe.each([
  ['truncated JSON', '{"formatVersion":1,"data":{"lang'],
  ['an invalid field', '{"formatVersion":1,"data":{"language":"en","volume":"loud"}}'],
  ['a newer format version', '{"formatVersion":2,"data":{"language":"en","volume":1}}'],
])('a stored value with %s', (_description, text) => {
  beforeEach(() => AsyncStorage.setItem('preferences:0', text));

  it('reads as the default value', async () => {
    expect(await loadValue()).toEqual(DEFAULT_VALUE);
  });

  it('is not overwritten by a change', async () => {
    await createStore().updateValue({ volume: 9 });

    expect(await AsyncStorage.getItem('preferences:0')).toBe(text);
  });

  it('does not stop a change from being stored', async () => {
    await createStore().updateValue({ volume: 9 });

    expect(await loadValue()).toEqual({ language: 'system', volume: 9 });
  });
});
