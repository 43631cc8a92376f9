import { searchRoutes, type RoutePage, type RouteQuery, type Timetable } from '@twinrail/planner';

/** Four windows span a day, which crosses any night without trains. */
const MAX_WINDOW_COUNT = 4;

export type PageDirection = 'earlier' | 'later';

/** Returns the nearest page beyond `edgePage` that has routes, or else the last empty one tried. */
export function searchAdjacentPage(
  timetable: Timetable,
  query: RouteQuery,
  edgePage: RoutePage,
  direction: PageDirection,
): RoutePage {
  let page: RoutePage = { ...edgePage, routes: [] };
  for (let count = 0; count < MAX_WINDOW_COUNT && page.routes.length === 0; count++) {
    const window = direction === 'earlier' ? page.earlierWindow : page.laterWindow;
    if (!window) break;
    page = searchRoutes(timetable, query, window);
  }
  return page;
}
