import {
  getElement,
  MAX_ROUTE_COUNT,
  mergeRoutes,
  searchMoreRoutes,
  searchRoutes,
  type Route,
  type RouteQuery,
  type Timetable,
} from '@twinrail/planner';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { useMemo, useState } from 'react';

import { searchAdjacentPage, type PageDirection } from './searchAdjacentPage';

export interface RoutePages {
  routes: Route[];
  /** Null until the rider asks for them. */
  moreRoutes: Route[] | null;
  canLoad: Record<PageDirection | 'more', boolean>;
  /** Returns whether the page had any route. */
  loadPage: (direction: PageDirection) => boolean;
  loadMoreRoutes: () => void;
}

/** Holds the pages of one search. Remount the caller for another query or timetable. */
export function useRoutePages(timetable: Timetable, query: RouteQuery): RoutePages {
  const [initialPage] = useState(() => searchRoutes(timetable, query));
  const [pages, setPages] = useState([initialPage]);
  const [otherRoutes, setOtherRoutes] = useState<Route[] | null>(null);

  const routes = useMemo(() => mergeRoutes(...pages.map((page) => page.routes)), [pages]);
  const moreRoutes = useMemo(
    () => otherRoutes && differenceBy(otherRoutes, routes, (route) => route.key),
    [otherRoutes, routes],
  );
  const edgePages = { earlier: getElement(pages, 0), later: getElement(pages, pages.length - 1) };

  return {
    routes,
    moreRoutes,
    canLoad: {
      earlier: edgePages.earlier.earlierWindow !== null,
      later: edgePages.later.laterWindow !== null,
      more: otherRoutes === null && initialPage.routes.length < MAX_ROUTE_COUNT,
    },
    loadPage(direction) {
      const page = searchAdjacentPage(timetable, query, edgePages[direction], direction);
      setPages(direction === 'earlier' ? [page, ...pages] : [...pages, page]);
      return page.routes.length > 0;
    },
    loadMoreRoutes: () => setOtherRoutes(searchMoreRoutes(timetable, query, initialPage)),
  };
}
