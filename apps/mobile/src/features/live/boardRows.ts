import {
  getTrainType,
  listScheduledArrivals,
  MS_PER_DAY,
  MS_PER_MINUTE,
  type Direction,
  type EpochMs,
  type Station,
  type Timetable,
  type TrainKey,
  type TrainType,
} from '@twinrail/planner';

import type { LiveArrival } from '../../api/generated';
import { findTrainDetails, type TrainDetails } from '../../domain/train';
import type { StopStatus } from '../delays/delayIndex';

const BOARD_WINDOW_MS = 120 * MS_PER_MINUTE;

export interface BoardRow extends TrainKey, StopStatus {
  trainType: TrainType;
  direction: Direction;
  scheduledAt: EpochMs;
  terminusId: string;
}

export function listScheduledRows(
  timetable: Timetable,
  station: Station,
  now: EpochMs,
): BoardRow[] {
  return listScheduledArrivals(timetable, station.id, now, now + BOARD_WINDOW_MS).map(
    (arrival) => ({ ...arrival, delayMinutes: null, platform: null }),
  );
}

/** The first train after the board's window, and within a day, that a rider can board. */
export function findNextTrainAt(
  timetable: Timetable,
  station: Station,
  direction: Direction,
  now: EpochMs,
): EpochMs | undefined {
  return listScheduledArrivals(timetable, station.id, now + BOARD_WINDOW_MS, now + MS_PER_DAY).find(
    (arrival) =>
      arrival.direction === direction && !arrival.isCancelled && arrival.terminusId !== station.id,
  )?.scheduledAt;
}

export function listLiveRows(
  timetable: Timetable,
  station: Station,
  arrivals: readonly LiveArrival[],
): BoardRow[] {
  return arrivals.map(({ type, scheduledAt, ...arrival }) => ({
    ...arrival,
    operator: station.operator,
    trainType: getTrainType(timetable, type),
    scheduledAt: Date.parse(scheduledAt),
  }));
}

/** Returns undefined when the cached timetable lacks the row's train, or gives it another time. */
export function findRowStop(
  timetable: Timetable,
  station: Station,
  row: BoardRow,
): { train: TrainDetails; stopIndex: number } | undefined {
  const train = findTrainDetails(timetable, row);
  if (!train) return undefined;

  const stopIndex = train.stops.findIndex(
    ({ id, arrAt, depAt }) => id === station.id && (arrAt ?? depAt) === row.scheduledAt,
  );
  return stopIndex >= 0 ? { train, stopIndex } : undefined;
}
