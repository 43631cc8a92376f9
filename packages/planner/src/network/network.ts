import type { Train, TrainType } from '../snapshot';
import type { IsoDate } from '../time';
import type { TimeAxis } from './timeAxis';

/** Fares from one stop, by the station index of the other. A missing fare is a hole. */
export type FaresByStation = readonly (number | undefined)[];

/** A station, or the two stations of a pair. */
export interface StationGroup {
  id: number;
  /** Null for a single station. */
  walkMinutes: number | null;
  /** In departure order. */
  stops: Stop[];
}

/** A train on one service date. */
export interface Run {
  id: number;
  train: Train;
  trainType: TrainType;
  serviceDate: IsoDate;
}

/**
 * A run's stop at a station, in axis minutes and axis order. Stops are linked because an engine
 * without a JIT follows a link several times faster than it advances an iterator.
 */
export interface Stop {
  /** Ascends along a run. */
  id: number;
  run: Run;
  /** Index into the train's stops, which are never reversed. */
  stopIndex: number;
  stationIndex: number;
  group: StationGroup;
  arrival: number;
  departure: number;
  fares: FaresByStation;
  previous: Stop | null;
  next: Stop | null;
  /** The next element of `group.stops`. */
  nextDeparture: Stop | null;
  /** The first element of `group.stops` that the shortest permitted transfer reaches. */
  firstConnection: Stop | null;
}

/** The trains that a search starting on one date can use. Ids are dense and start at 0. */
export interface Network {
  axis: TimeAxis;
  groupsByStationIndex: StationGroup[];
  stopCount: number;
}
