import {
  findLastRoute,
  sortRoutes,
  toInstant,
  toOperatingDate,
  type Route,
  type RouteQuery,
  type Timetable,
} from '@twinrail/planner';
import { uniqBy } from 'es-toolkit/array';

import { createSchedule } from './schedule';

export type RouteTag = 'earliest' | 'last';

/** Undefined when there is no choice, or when that route departs before the query's time. */
export function findFirstArrival(query: RouteQuery, routes: readonly Route[]): Route | undefined {
  const [firstRoute, secondRoute] = sortRoutes(routes, 'arrival');
  if (!firstRoute || !secondRoute) return undefined;
  return firstRoute.depAt >= toInstant(query.date, query.time) ? firstRoute : undefined;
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
