import {
  findNextRoute,
  searchRoutes,
  sortRoutes,
  type Route,
  type RouteQuery,
  type Timetable,
} from '@twinrail/planner';

import { searchAdjacentPage } from './searchAdjacentPage';

/** The next route to depart after an empty window, or for an arrive-by query the next to arrive. */
export function findRouteAfterWindow(timetable: Timetable, query: RouteQuery): Route | undefined {
  if (query.timeMode === 'departure') return findNextRoute(timetable, query);

  const { routes } = searchAdjacentPage(timetable, query, searchRoutes(timetable, query), 'later');
  return sortRoutes(routes, 'arrival')[0];
}
