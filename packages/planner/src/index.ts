export type { Leg, Route, RouteQuery, TimeMode, TrainKey } from './route';
export { getMinimumTransferMinutes, MAX_ROUTE_COUNT, WINDOW_MINUTES } from './rules';
export { listScheduledArrivals, type ScheduledArrival } from './scheduledArrivals';
export * from './snapshot';
export * from './time';
export {
  createTimetable,
  findStationPair,
  getTrainType,
  isDateCovered,
  isSameStationGroup,
  type Timetable,
} from './timetable';
export { findTrainRun, type TrainRun, type TrainStop } from './trainRun';
