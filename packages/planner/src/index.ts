export { explainEmptyResult, type EmptyResultCause } from './explainEmptyResult';
export { findQueryError, type QueryError } from './findQueryError';
export { getElement } from './getElement';
export { findLastRoute, findNextRoute } from './nextAndLastRoute';
export { toOperatingDate } from './operatingDay';
export type { Leg, Route, RouteQuery, TimeMode, TrainKey } from './route';
export { getMinimumTransferMinutes, MAX_ROUTE_COUNT, WINDOW_MINUTES } from './rules';
export { listScheduledArrivals, type ScheduledArrival } from './scheduledArrivals';
export { prepareSearch, searchMoreRoutes, searchRoutes, type RoutePage } from './searchRoutes';
export type { SearchWindow } from './searchWindow';
export * from './snapshot';
export { mergeRoutes, SORT_ORDERS, sortRoutes, type SortOrder } from './sortRoutes';
export * from './time';
export {
  createTimetable,
  findStationPair,
  getStation,
  getTrainType,
  isDateCovered,
  isSameStationGroup,
  type Timetable,
} from './timetable';
export { findTrainRun, type TrainRun, type TrainStop } from './trainRun';
