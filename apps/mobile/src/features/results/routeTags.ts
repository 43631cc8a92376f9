import {
  findLastRoute,
  sortRoutes,
  toInstant,
  toOperatingDate,
  type Route,
  type RouteQuery,
  type Timetable,
} from '@twinrail/planner';
import { minBy } from 'es-toolkit/array/minBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { DelayIndex } from '../delays/delayIndex';
import { getRouteStatus } from './getRouteStatus';
import { createSchedule } from './schedule';

export type RouteTag = 'earliest' | 'last';

/**
 * The first route expected to arrive, of those with no cancellation or connection at risk.
 * Undefined when there is no choice, or when that route departs before the query's time.
 */
export function findFirstArrival(
  timetable: Timetable,
  query: RouteQuery,
  routes: readonly Route[],
  delays: DelayIndex,
): Route | undefined {
  if (routes.length < 2) return undefined;

  const candidates = sortRoutes(routes, 'arrival')
    .map((route) => ({ route, status: getRouteStatus(timetable, delays, route) }))
    .filter(({ status }) => !status?.isCancelled && !status?.isConnectionAtRisk);
  const firstRoute = minBy(
    candidates,
    ({ route, status }) => status?.expectedArrAt ?? route.arrAt,
  )?.route;
  return firstRoute && firstRoute.depAt >= toInstant(query.date, query.time)
    ? firstRoute
    : undefined;
}

/** The last route of each operating day on which one of `routes` departs. */
export function listLastRoutes(
  timetable: Timetable,
  query: RouteQuery,
  routes: readonly Route[],
): Route[] {
  return uniqBy(routes, ({ depAt }) => toOperatingDate(depAt)).flatMap(
    ({ depAt }) =>
      findLastRoute(timetable, { ...query, ...createSchedule('departure', depAt) }) ?? [],
  );
}
