import {
  mergeRoutes,
  searchMoreRoutes,
  searchRoutes,
  type Route,
  type RouteQuery,
  type Timetable,
} from '../../src';

/** Each route as its train numbers, such as `'1+2'`. */
export function toTrainSequences(routes: Route[]): string[] {
  return routes.map((route) => route.legs.map((leg) => leg.trainNumber).join('+'));
}

/** The main list and More routes together: every entry, when there are at most 30. */
export function searchAllRoutes(timetable: Timetable, query: RouteQuery): Route[] {
  const page = searchRoutes(timetable, query);
  return mergeRoutes(page.routes, searchMoreRoutes(timetable, query, page));
}
