import type { Operator, TrainType } from './snapshot';
import type { ClockTime, EpochMs, IsoDate } from './time';

export type TimeMode = 'departure' | 'arrival';

export interface RouteQuery {
  fromId: string;
  toId: string;
  viaId: string | null;
  date: IsoDate;
  time: ClockTime;
  timeMode: TimeMode;
  modes: readonly Operator[];
  /** Excludes the TRA trains that take no IC card. */
  icCardOnly: boolean;
  /** Added to every minimum transfer time. */
  extraTransferMinutes: number;
  /** No route departs before this instant. */
  earliestDepAt: EpochMs | null;
}

/** The identity of one run of a train. */
export interface TrainKey {
  operator: Operator;
  trainNumber: string;
  serviceDate: IsoDate;
}

export interface Leg extends TrainKey {
  trainType: TrainType;
  boardId: string;
  alightId: string;
  /** Indexes into the train's stops. */
  boardIndex: number;
  alightIndex: number;
  depAt: EpochMs;
  arrAt: EpochMs;
  fareNtd: number | null;
}

export interface Route {
  /** Equal for routes that take one list entry: same departure, arrival, transfers and fare. */
  key: string;
  legs: Leg[];
  depAt: EpochMs;
  arrAt: EpochMs;
  transferCount: number;
  totalMinutes: number;
  waitMinutes: number;
  totalFareNtd: number | null;
}
