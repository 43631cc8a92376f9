import type { TimeMode } from '../route';
import type { IsoDate } from '../time';
import type { Timetable } from '../timetable';
import { buildNetwork } from './buildNetwork';
import type { Network } from './network';

/** Enough for today's pinned routes and both time modes of one other date. Each takes a few MB. */
const MAX_CACHED_NETWORK_COUNT = 3;

const cachesByTimetable = new WeakMap<Timetable, Map<string, Network>>();

/** Builds the network on first use and evicts the least recently used one. */
export function getNetwork(timetable: Timetable, date: IsoDate, timeMode: TimeMode): Network {
  const cache = cachesByTimetable.get(timetable) ?? new Map<string, Network>();
  cachesByTimetable.set(timetable, cache);

  const key = `${date}/${timeMode}`;
  const network = cache.get(key) ?? buildNetwork(timetable, date, timeMode);
  // A Map iterates in insertion order, so reinserting a key marks it as the most recent.
  cache.delete(key);
  cache.set(key, network);
  for (const staleKey of [...cache.keys()].slice(0, -MAX_CACHED_NETWORK_COUNT)) {
    cache.delete(staleKey);
  }
  return network;
}
