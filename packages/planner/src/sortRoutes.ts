import type { Route } from './route';
import { MISSING_FARE_NTD, type RouteSummary } from './routeSummary';
import { MS_PER_MINUTE } from './time';

export const SORT_ORDERS = ['departure', 'arrival', 'duration', 'fare', 'transfers'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export type RouteComparator = (a: RouteSummary, b: RouteSummary) => number;

const byDeparture: RouteComparator = (a, b) => a.departure - b.departure;
const byArrival: RouteComparator = (a, b) => a.arrival - b.arrival;
const byDuration: RouteComparator = (a, b) => a.arrival - a.departure - (b.arrival - b.departure);
const byFare: RouteComparator = (a, b) => a.fare - b.fare;
const byTransfers: RouteComparator = (a, b) => a.transferCount - b.transferCount;

/** Each comparator returns 0 only for equal summaries. */
export const COMPARATORS: Record<SortOrder, RouteComparator> = {
  departure: (a, b) => byDeparture(a, b) || byArrival(a, b) || byFare(a, b) || byTransfers(a, b),
  arrival: (a, b) => byArrival(a, b) || byDuration(a, b) || byFare(a, b) || byTransfers(a, b),
  duration: (a, b) => byDuration(a, b) || byFare(a, b) || byTransfers(a, b) || byDeparture(a, b),
  fare: (a, b) => byFare(a, b) || byDuration(a, b) || byTransfers(a, b) || byDeparture(a, b),
  transfers: (a, b) => byTransfers(a, b) || byDuration(a, b) || byFare(a, b) || byDeparture(a, b),
};

function summarizeRoute(route: Route): RouteSummary {
  return {
    departure: route.depAt / MS_PER_MINUTE,
    arrival: route.arrAt / MS_PER_MINUTE,
    fare: route.totalFareNtd ?? MISSING_FARE_NTD,
    transferCount: route.transferCount,
  };
}

/** Returns a new array of the same route objects. */
export function sortRoutes(routes: readonly Route[], sortOrder: SortOrder): Route[] {
  const compare = COMPARATORS[sortOrder];
  return [...routes].sort((a, b) => compare(summarizeRoute(a), summarizeRoute(b)));
}

/** Returns one list in earliest-departure order. Of routes with one key, the first is kept. */
export function mergeRoutes(...lists: (readonly Route[])[]): Route[] {
  const routesByKey = new Map<string, Route>();
  for (const route of lists.flat()) {
    if (!routesByKey.has(route.key)) routesByKey.set(route.key, route);
  }
  return sortRoutes([...routesByKey.values()], 'departure');
}
