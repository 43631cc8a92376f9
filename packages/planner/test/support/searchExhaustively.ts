// Ranks every feasible route with no pruning, and shares no code with the planner.
import type { RouteQuery, SearchWindow, Snapshot } from '../../src';
import {
  getWalkMinutes,
  listFeasibleRoutes,
  toSnapshotMinute,
  type Ride,
} from './listFeasibleRoutes';

export interface RankedRoute {
  legs: Ride[];
  start: number;
  end: number;
  duration: number;
  transfers: number;
  fare: number;
  cost: number;
  walkMinutes: number;
  minimumGap: number;
  trainNumbers: number[];
  transferStops: number[];
}

/** For an arrive-by query, times are negated and the two ends of a route swap roles. */
function describeRoute(snapshot: Snapshot, query: RouteQuery, legs: Ride[]): RankedRoute {
  const isMirrored = query.timeMode === 'arrival';
  const first = legs.at(0);
  const last = legs.at(-1);
  if (!first || !last) throw new Error('legs is empty');

  const duration = last.arrival - first.departure;
  const transfers = legs.length - 1;
  const isFareMissing = legs.some((leg) => leg.fare === null);
  const fare = isFareMissing ? 1_000_000 : legs.reduce((sum, leg) => sum + (leg.fare ?? 0), 0);
  const orderedLegs = isMirrored ? [...legs].reverse() : legs;
  const gaps = legs.map((leg, index) => (legs[index + 1]?.departure ?? Infinity) - leg.arrival);
  return {
    legs,
    start: isMirrored ? -last.arrival : first.departure,
    end: isMirrored ? -first.departure : last.arrival,
    duration,
    transfers,
    fare,
    cost: fare + duration + 20 * transfers,
    walkMinutes: isMirrored
      ? getWalkMinutes(snapshot, query.toId, last.alightId)
      : getWalkMinutes(snapshot, query.fromId, first.boardId),
    minimumGap: Math.min(...gaps),
    trainNumbers: orderedLegs.map((leg) => Number(leg.trainNumber)),
    transferStops: orderedLegs.map((leg) => (isMirrored ? -leg.boardIndex : leg.alightIndex)),
  };
}

type GetKeys = (route: RankedRoute) => number[];

const getDepartureKeys: GetKeys = (r) => [r.start, r.end, r.fare, r.transfers];
const OTHER_SORT_KEYS: GetKeys[] = [
  (r) => [r.end, r.duration, r.fare, r.transfers],
  (r) => [r.duration, r.fare, r.transfers, r.start],
  (r) => [r.fare, r.duration, r.transfers, r.start],
  (r) => [r.transfers, r.duration, r.fare, r.start],
];
const getCriteria: GetKeys = (r) => [-r.start, r.end + 5 * r.transfers, r.transfers, r.cost];

function subtractKeys(a: RankedRoute, b: RankedRoute, getKeys: GetKeys): number[] {
  const keysB = getKeys(b);
  return getKeys(a).map((key, index) => key - (keysB[index] ?? 0));
}

function sortByKeys(routes: RankedRoute[], getKeys: GetKeys): RankedRoute[] {
  return [...routes].sort((a, b) => subtractKeys(a, b, getKeys).find(Boolean) ?? 0);
}

function keepFirstByKey(
  routes: RankedRoute[],
  getKey: (route: RankedRoute) => unknown[],
): RankedRoute[] {
  return [...new Map([...routes].reverse().map((route) => [getKey(route).join(), route])).values()];
}

function removeDuplicates(routes: RankedRoute[]): RankedRoute[] {
  const trainSequences = keepFirstByKey(
    sortByKeys(routes, (r) => [r.fare, -r.minimumGap, ...r.transferStops]),
    (r) => [r.start, r.end, ...r.legs.map((leg) => leg.runKey)],
  );
  return keepFirstByKey(
    sortByKeys(trainSequences, (r) => [-r.minimumGap, ...r.trainNumbers]),
    getDepartureKeys,
  );
}

function dominatesRoute(a: RankedRoute, b: RankedRoute): boolean {
  if (b.transfers === 0 && a.end > b.end - 60) return false;
  const differences = subtractKeys(a, b, getCriteria);
  return differences.every((value) => value <= 0) && differences.some((value) => value < 0);
}

export function searchExhaustively(
  snapshot: Snapshot,
  query: RouteQuery,
  window: SearchWindow,
): { mainList: RankedRoute[]; moreRoutes: RankedRoute[] } {
  const sign = query.timeMode === 'arrival' ? -1 : 1;
  const toMinute = (instant: number): number => sign * toSnapshotMinute(snapshot, instant);
  const queryMinute = toMinute(Date.parse(`${query.date}T${query.time}+08:00`));
  const windowStart = Math.min(toMinute(window.startAt), toMinute(window.endAt));
  const windowEnd = Math.max(toMinute(window.startAt), toMinute(window.endAt));
  const isBackward = windowStart < queryMinute;

  const competitors = removeDuplicates(
    listFeasibleRoutes(snapshot, query)
      .map((legs) => describeRoute(snapshot, query, legs))
      .filter((route) => route.start >= windowStart && route.start <= windowEnd + 90)
      .filter((route) => isBackward || route.start >= queryMinute + route.walkMinutes),
  );
  const entries = sortByKeys(competitors, getDepartureKeys).filter((r) => r.start <= windowEnd);
  const bests = OTHER_SORT_KEYS.flatMap((getKeys) => sortByKeys(entries, getKeys).slice(0, 1));
  const listable = entries.filter(
    (route) => bests.includes(route) || !competitors.some((other) => dominatesRoute(other, route)),
  );
  const prioritized = isBackward ? listable.reverse() : [...new Set([...bests, ...listable])];
  const mainList = sortByKeys(prioritized.slice(0, 30), getDepartureKeys);
  const moreRoutes = sortByKeys(entries, (r) => [r.cost, ...getDepartureKeys(r)])
    .filter((route) => !mainList.includes(route))
    .slice(0, 30 - mainList.length);

  return { mainList, moreRoutes };
}
