export { buildQuery } from './buildQuery';
export {
  buildSnapshot,
  buildTimetable,
  DEFAULT_DATE,
  DEFAULT_FARE_NTD,
  type FareOverride,
  type SnapshotOptions,
} from './buildSnapshot';
export { buildTrain, type TrainFixture } from './buildTrain';
