import { compareStrings } from './compareStrings';
import { getElement } from './getElement';
import type { TrainKey } from './route';
import type { Direction, Train, TrainType } from './snapshot';
import { MS_PER_DAY, MS_PER_MINUTE, toStartOfDay, toTaiwanDate, type EpochMs } from './time';
import {
  findStationIndex,
  getStationId,
  getTrainType,
  listTrains,
  type Timetable,
} from './timetable';

export interface ScheduledArrival extends TrainKey {
  stationId: string;
  stopIndex: number;
  trainType: TrainType;
  direction: Direction;
  /** The arrival, or the departure at the train's first stop. */
  scheduledAt: EpochMs;
  terminusId: string;
  isCancelled: boolean;
}

/** A round-the-island train stops at its first station twice. */
function listStopIndexes(train: Train, stationIndex: number): number[] {
  const stopIndexes: number[] = [];
  let stopIndex = train.stationIndexes.indexOf(stationIndex);
  while (stopIndex !== -1) {
    stopIndexes.push(stopIndex);
    stopIndex = train.stationIndexes.indexOf(stationIndex, stopIndex + 1);
  }
  return stopIndexes;
}

/**
 * Lists the trains due from `startAt` to `endAt` inclusive, by time and then train number.
 * A train that has arrived but not yet departed at `startAt` is included.
 */
export function listScheduledArrivals(
  timetable: Timetable,
  stationId: string,
  startAt: EpochMs,
  endAt: EpochMs,
): ScheduledArrival[] {
  const stationIndex = findStationIndex(timetable, stationId);
  // A train of the previous service date can run past midnight.
  const firstMidnightAt = toStartOfDay(toTaiwanDate(startAt)) - MS_PER_DAY;
  const arrivals: ScheduledArrival[] = [];

  for (let midnightAt = firstMidnightAt; midnightAt <= endAt; midnightAt += MS_PER_DAY) {
    const serviceDate = toTaiwanDate(midnightAt);
    for (const train of listTrains(timetable, serviceDate)) {
      for (const stopIndex of listStopIndexes(train, stationIndex)) {
        const scheduledAt =
          midnightAt + getElement(train.arrivalMinutes, stopIndex) * MS_PER_MINUTE;
        const depAt = midnightAt + getElement(train.departureMinutes, stopIndex) * MS_PER_MINUTE;
        if (depAt < startAt || scheduledAt > endAt) continue;

        const terminusIndex = getElement(train.stationIndexes, train.stationIndexes.length - 1);
        arrivals.push({
          operator: train.operator,
          trainNumber: train.number,
          serviceDate,
          stationId,
          stopIndex,
          trainType: getTrainType(timetable, train.type),
          direction: train.directions[stopIndex] === 'N' ? 'N' : 'S',
          scheduledAt,
          terminusId: getStationId(timetable, terminusIndex),
          isCancelled: train.cancelledStopIndexes.includes(stopIndex),
        });
      }
    }
  }

  return arrivals.sort(
    (a, b) => a.scheduledAt - b.scheduledAt || compareStrings(a.trainNumber, b.trainNumber),
  );
}
