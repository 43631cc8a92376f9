import { getOperatingDay } from './operatingDay';
import type { Route, RouteQuery } from './route';
import { findMainPaths } from './search/findMainPaths';
import { createSearchContext } from './search/searchContext';
import { toRoute } from './search/toRoute';
import {
  createWindowFrom,
  createWindowUntil,
  getQueryInstant,
  type SearchWindow,
} from './searchWindow';
import { MS_PER_DAY, MS_PER_MINUTE, toTaiwanDate, toTaiwanTime } from './time';
import type { Timetable } from './timetable';

function listNonDominatedRoutes(
  timetable: Timetable,
  query: RouteQuery,
  window: SearchWindow,
): Route[] {
  const context = createSearchContext(timetable, { ...query, timeMode: 'departure' }, window);
  return findMainPaths(context).nonDominatedPaths.map((path) =>
    toRoute(timetable, context.network.axis, path),
  );
}

/**
 * Returns the first route that nothing dominates, departing within about 24 hours of the query's
 * time. `timeMode` is ignored.
 */
export function findNextRoute(timetable: Timetable, query: RouteQuery): Route | undefined {
  const queryAt = getQueryInstant(query);
  let window = createWindowFrom(queryAt);
  while (window.startAt < queryAt + MS_PER_DAY) {
    const [route] = listNonDominatedRoutes(timetable, query, window);
    if (route) return route;
    window = createWindowFrom(window.endAt + MS_PER_MINUTE);
  }
  return undefined;
}

/**
 * Returns the last route to depart on the operating day of the query's time, even if it has left.
 * Of routes that depart together, it is the one that arrives first.
 */
export function findLastRoute(timetable: Timetable, query: RouteQuery): Route | undefined {
  const day = getOperatingDay(getQueryInstant(query));
  // Seen from the end of the day, no departure is too soon to walk to.
  const endOfDayQuery: RouteQuery = {
    ...query,
    date: toTaiwanDate(day.endAt),
    time: toTaiwanTime(day.endAt),
    earliestDepAt: null,
  };
  let window = createWindowUntil(day.endAt);
  while (window.endAt >= day.startAt) {
    const startAt = Math.max(window.startAt, day.startAt);
    const routes = listNonDominatedRoutes(timetable, endOfDayQuery, { ...window, startAt });
    const lastDepAt = routes[routes.length - 1]?.depAt;
    if (lastDepAt !== undefined) return routes.find((route) => route.depAt === lastDepAt);
    window = createWindowUntil(startAt - MS_PER_MINUTE);
  }
  return undefined;
}
