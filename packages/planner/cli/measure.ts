import {
  prepareSearch,
  searchRoutes,
  type RoutePage,
  type RouteQuery,
  type Timetable,
} from '../src';

export interface Measurement<T> {
  result: T;
  elapsedMs: number;
}

export function measureCall<T>(call: () => T): Measurement<T> {
  const startMs = performance.now();
  const result = call();
  return { result, elapsedMs: performance.now() - startMs };
}

/** Leaves out the time taken to index the query's date. */
export function measureSearch(timetable: Timetable, query: RouteQuery): Measurement<RoutePage> {
  prepareSearch(timetable, query);
  return measureCall(() => searchRoutes(timetable, query));
}
