import type { IsoDate } from './time';

export const OPERATORS = ['TRA', 'HSR'] as const;
export type Operator = (typeof OPERATORS)[number];

export type Direction = 'N' | 'S';

export interface Station {
  id: string;
  operator: Operator;
  code: string;
  nameZh: string;
  nameEn: string;
  cityZh: string;
  cityEn: string;
  lat: number;
  lng: number;
  lineIds: string[];
}

export interface Line {
  id: string;
  operator: Operator;
  nameZh: string;
  nameEn: string;
  /** In line order. */
  stationIds: string[];
}

export interface StationPair {
  traId: string;
  hsrId: string;
  walkMinutes: number;
}

export interface TrainType {
  id: string;
  nameZh: string;
  nameEn: string;
  category: 'highSpeed' | 'express' | 'local';
  isBookable: boolean;
  acceptsIcCard: boolean;
}

/** One distinct train, with every service date on which it runs unchanged. */
export interface Train {
  operator: Operator;
  /** Keeps leading zeros. */
  number: string;
  /** A `TrainType` id. */
  type: string;
  fareDirection: number;
  /** Service dates, as days after the snapshot's `startDate`. */
  dayOffsets: number[];
  /** Indexes into the snapshot's `stations`, one per stop. */
  stationIndexes: number[];
  /** Minutes after midnight of the service date; values past 1440 fall on the next date. */
  arrivalMinutes: number[];
  departureMinutes: number[];
  /** One `Direction` character per stop. */
  directions: string;
  /** A cancelled train lists all of its stops. */
  cancelledStopIndexes: number[];
  hasWheelchairSeats: boolean;
  allowsBicycles: boolean;
}

/** Adult fares from one station, for one train type and fare direction. */
export interface FareRow {
  type: string;
  fareDirection: number;
  fromIndex: number;
  toIndexes: number[];
  /** Parallel to `toIndexes`. */
  adultNtd: number[];
}

/** The part of the `GET /timetable` body that the planner reads. */
export interface Snapshot {
  startDate: IsoDate;
  operators: { id: Operator; coveredDates: IsoDate[] }[];
  stations: Station[];
  lines: Line[];
  stationPairs: StationPair[];
  trainTypes: TrainType[];
  trains: Train[];
  fares: FareRow[];
}
