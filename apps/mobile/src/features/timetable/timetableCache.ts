import AsyncStorage from '@react-native-async-storage/async-storage';
import type { EpochMs } from '@twinrail/planner';
import { z } from 'zod';

import type { TimetableSnapshot } from '../../api/generated';
import { SNAPSHOT_FORMAT_VERSION } from '../../api/parseSnapshot';
import type { Services } from '../../services';
import { decodeValue, encodeValue, type StoredFormat } from '../../storage';
import { decodeChunks, encodeChunks } from './snapshotChunks';

const CHUNK_KEY_PREFIX = 'timetableChunk:';

/** A chunk's key ends in the hash of its text, so a new chunk never replaces one in use. */
const manifestSchema = z.object({
  timetableVersion: z.string(),
  timetableFetchedAt: z.number(),
  chunkKeys: z.array(z.string()),
  /** The hash of `chunkKeys`, which shows that none was dropped or reordered. */
  checksum: z.string(),
});

type Manifest = z.infer<typeof manifestSchema>;
type HashText = Services['hashText'];

const MANIFEST_FORMAT: StoredFormat<Manifest> = {
  name: 'timetable',
  formatVersion: 1,
  schema: manifestSchema,
};

export interface CachedSnapshot {
  snapshot: TimetableSnapshot;
  fetchedAt: EpochMs;
}

async function readManifest(): Promise<Manifest | undefined> {
  return decodeValue(MANIFEST_FORMAT, (await AsyncStorage.getItem(MANIFEST_FORMAT.name)) ?? '');
}

function writeManifest(manifest: Manifest): Promise<void> {
  return AsyncStorage.setItem(MANIFEST_FORMAT.name, encodeValue(MANIFEST_FORMAT, manifest));
}

async function getChunkKey(chunk: string, hashText: HashText): Promise<string> {
  return CHUNK_KEY_PREFIX + (await hashText(chunk));
}

async function removeUnusedChunks(): Promise<void> {
  const usedKeys = (await readManifest())?.chunkKeys ?? [];
  const keys = await AsyncStorage.getAllKeys();
  const unusedKeys = keys.filter(
    (key) => key.startsWith(CHUNK_KEY_PREFIX) && !usedKeys.includes(key),
  );
  if (unusedKeys.length > 0) await AsyncStorage.multiRemove(unusedKeys);
}

/** Returns undefined unless the cache is whole, unaltered and in this release's snapshot format. */
export async function readCache(hashText: HashText): Promise<CachedSnapshot | undefined> {
  const manifest = await readManifest();
  if (!manifest) return undefined;

  const chunks = await Promise.all(
    manifest.chunkKeys.map(async (key) => (await AsyncStorage.getItem(key)) ?? ''),
  );
  const actualKeys = await Promise.all(chunks.map((chunk) => getChunkKey(chunk, hashText)));
  if ((await hashText(actualKeys.join())) !== manifest.checksum) return undefined;

  const snapshot = decodeChunks(chunks);
  if (snapshot.formatVersion !== SNAPSHOT_FORMAT_VERSION) return undefined;
  return { snapshot, fetchedAt: manifest.timetableFetchedAt };
}

/** Writes the chunks, then switches the manifest, so an interruption leaves a whole cache. */
export async function writeCache(
  { snapshot, fetchedAt }: CachedSnapshot,
  hashText: HashText,
): Promise<void> {
  try {
    const chunkKeys: string[] = [];
    for (const chunk of encodeChunks(snapshot)) {
      const key = await getChunkKey(chunk, hashText);
      await AsyncStorage.setItem(key, chunk);
      chunkKeys.push(key);
    }
    await writeManifest({
      timetableVersion: snapshot.version,
      timetableFetchedAt: fetchedAt,
      chunkKeys,
      checksum: await hashText(chunkKeys.join()),
    });
  } finally {
    await removeUnusedChunks();
  }
}
