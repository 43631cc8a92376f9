import { fromAxisMinute } from './network/timeAxis';
import type { Route, RouteQuery } from './route';
import { MAX_ROUTE_COUNT } from './rules';
import { findLowestCostPaths } from './search/findLowestCostPaths';
import { findMainPaths, type MainPaths } from './search/findMainPaths';
import { listEntries, type Path } from './search/path';
import { createSearchContext, getSearchNetwork } from './search/searchContext';
import { toRoute } from './search/toRoute';
import {
  getEarlierWindow,
  getInitialWindow,
  getLaterWindow,
  type SearchWindow,
} from './searchWindow';
import { sortRoutes } from './sortRoutes';
import type { Timetable } from './timetable';

export interface RoutePage {
  /** The main list, in earliest-departure order. */
  routes: Route[];
  window: SearchWindow;
  /** Null before the timetable's first date or the query's `earliestDepAt`. */
  earlierWindow: SearchWindow | null;
  /** Null after the timetable's last date. */
  laterWindow: SearchWindow | null;
}

/** Orders a window's entries by priority, for when the limit cuts the list. */
function prioritizePaths({ bestPaths, nonDominatedPaths }: MainPaths, isForward: boolean): Path[] {
  const entries = listEntries([...bestPaths, ...nonDominatedPaths]);
  // Paging backward, the earliest arrival is at the far end and would leave a gap in the list.
  return isForward ? [...new Set([...bestPaths, ...entries])] : entries.reverse();
}

/** Indexes the query's date ahead of time. Optional: a search does so itself when needed. */
export function prepareSearch(timetable: Timetable, query: RouteQuery): void {
  getSearchNetwork(timetable, query, getInitialWindow(query));
}

/**
 * Returns the main list of `window`. Pass a page's `earlierWindow` or `laterWindow` for the
 * adjacent page. Throws a RangeError for a query that `findQueryError` rejects.
 */
export function searchRoutes(
  timetable: Timetable,
  query: RouteQuery,
  window: SearchWindow = getInitialWindow(query),
): RoutePage {
  const context = createSearchContext(timetable, query, window);
  const { axis } = context.network;
  const isForward = window.anchor === (axis.isReversed ? 'end' : 'start');
  const paths = prioritizePaths(findMainPaths(context), isForward);

  const routes = paths.slice(0, MAX_ROUTE_COUNT).map((path) => toRoute(timetable, axis, path));
  const firstOmittedPath = paths[MAX_ROUTE_COUNT];
  const cutAt = firstOmittedPath ? fromAxisMinute(axis, firstOmittedPath.departure) : null;
  return {
    routes: sortRoutes(routes, 'departure'),
    window,
    earlierWindow: getEarlierWindow(timetable, query, window, cutAt),
    laterWindow: getLaterWindow(timetable, query, window, cutAt),
  };
}

/** Returns the other routes of the page's window that fill its list to the limit, best first. */
export function searchMoreRoutes(
  timetable: Timetable,
  query: RouteQuery,
  page: RoutePage,
): Route[] {
  const freeRowCount = MAX_ROUTE_COUNT - page.routes.length;
  if (freeRowCount <= 0) return [];

  const context = createSearchContext(timetable, query, page.window);
  const listedKeys = new Set(page.routes.map((route) => route.key));
  return findLowestCostPaths(context, MAX_ROUTE_COUNT)
    .map((path) => toRoute(timetable, context.network.axis, path))
    .filter((route) => !listedKeys.has(route.key))
    .slice(0, freeRowCount);
}
