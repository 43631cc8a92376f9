import AsyncStorage from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit/math/range';

import { hashText } from '../../../testing/hashText';
import {
  readAllItems,
  rejectWritesAfter,
  restoreWrites,
  suspendWritesAfter,
} from '../../../testing/storageFaults';
import { buildTestSnapshot, getInstant, TRAINS } from '../../../testing/testNetwork';
import { encodeChunks } from './snapshotChunks';
import { readCache, writeCache } from './timetableCache';

const OLD_CACHE = { snapshot: buildTestSnapshot(), fetchedAt: getInstant('08:00') };
const NEW_CACHE = {
  snapshot: buildTestSnapshot(TRAINS.slice(1), { version: 'v2' }),
  fetchedAt: getInstant('09:00'),
};
const CHUNK_COUNT = encodeChunks(NEW_CACHE.snapshot).length;
/** The chunks, then the manifest. */
const WRITE_COUNT = CHUNK_COUNT + 1;

async function listChunkKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('timetableChunk:'));
}

it('finds no cache on first launch', async () => {
  expect(await readCache(hashText)).toBeUndefined();
});

describe('with a cache', () => {
  beforeEach(() => writeCache(OLD_CACHE, hashText));

  it('reads what was written last', async () => {
    await writeCache(NEW_CACHE, hashText);

    expect(await readCache(hashText)).toEqual(NEW_CACHE);
  });

  it('removes the chunks of the previous version', async () => {
    await writeCache(NEW_CACHE, hashText);

    expect(await listChunkKeys()).toHaveLength(CHUNK_COUNT);
  });

  it('leaves the keys of other stores alone', async () => {
    await AsyncStorage.setItem('trip:1', 'saved');

    await writeCache(NEW_CACHE, hashText);

    expect(await AsyncStorage.getItem('trip:1')).toBe('saved');
  });

  it('discards a snapshot in another format', async () => {
    const snapshot = { ...NEW_CACHE.snapshot, formatVersion: 2 };

    await writeCache({ ...NEW_CACHE, snapshot }, hashText);

    expect(await readCache(hashText)).toBeUndefined();
  });

  describe('when the app is killed during a refresh', () => {
    async function killRefreshAfter(writeCount: number) {
      const suspension = suspendWritesAfter(writeCount);
      void writeCache(NEW_CACHE, hashText);
      await suspension;
      restoreWrites();
    }

    it.each(range(WRITE_COUNT))('keeps the old cache after %i writes', async (writeCount) => {
      await killRefreshAfter(writeCount);

      expect(await readCache(hashText)).toEqual(OLD_CACHE);
    });

    it('has the new cache once the manifest is written', async () => {
      await killRefreshAfter(WRITE_COUNT);

      expect(await readCache(hashText)).toEqual(NEW_CACHE);
    });

    it('removes the orphaned chunks at the next refresh', async () => {
      await killRefreshAfter(CHUNK_COUNT);

      await writeCache(OLD_CACHE, hashText);

      expect(await listChunkKeys()).toHaveLength(CHUNK_COUNT);
    });
  });

  describe('when storage becomes full', () => {
    it.each(range(WRITE_COUNT))('restores its contents after %i writes', async (writeCount) => {
      const expectedItems = await readAllItems();
      rejectWritesAfter(writeCount);

      await expect(writeCache(NEW_CACHE, hashText)).rejects.toThrow('disk is full');

      expect(await readAllItems()).toEqual(expectedItems);
    });
  });

  describe('when storage is damaged', () => {
    it.each(range(CHUNK_COUNT))('discards a cache without chunk %i', async (chunkIndex) => {
      await AsyncStorage.removeItem((await listChunkKeys())[chunkIndex]);

      expect(await readCache(hashText)).toBeUndefined();
    });

    it.each(range(CHUNK_COUNT))('detects a changed letter in chunk %i', async (chunkIndex) => {
      const key = (await listChunkKeys())[chunkIndex];
      const chunk = await AsyncStorage.getItem(key);

      await AsyncStorage.setItem(key, chunk.replace(/[a-z]/, 'X'));

      expect(await readCache(hashText)).toBeUndefined();
    });

    it('discards a cache whose manifest omits a chunk', async () => {
      const manifest = JSON.parse(await AsyncStorage.getItem('timetable'));
      manifest.data.chunkKeys.pop();

      await AsyncStorage.setItem('timetable', JSON.stringify(manifest));

      expect(await readCache(hashText)).toBeUndefined();
    });

    it('discards a cache whose manifest is truncated', async () => {
      await AsyncStorage.setItem('timetable', '{"formatVersion":1,"da');

      expect(await readCache(hashText)).toBeUndefined();
    });

    it('repairs a corrupt chunk when the same version is written again', async () => {
      await AsyncStorage.setItem((await listChunkKeys())[1], 'corrupt');

      await writeCache(OLD_CACHE, hashText);

      expect(await readCache(hashText)).toEqual(OLD_CACHE);
    });
  });
});
