import { getElement } from './getElement';
import type { TrainKey } from './route';
import type { TrainType } from './snapshot';
import { countDaysBetween, MS_PER_MINUTE, toStartOfDay, type EpochMs } from './time';
import { getStationId, getTrainType, type Timetable } from './timetable';

export interface TrainStop {
  stationId: string;
  /** Null at the first stop. */
  arrAt: EpochMs | null;
  /** Null at the last stop. */
  depAt: EpochMs | null;
  isCancelled: boolean;
}

/** A train on one service date. */
export interface TrainRun extends TrainKey {
  trainType: TrainType;
  hasWheelchairSeats: boolean;
  allowsBicycles: boolean;
  stops: TrainStop[];
}

export function findTrainRun(timetable: Timetable, key: TrainKey): TrainRun | undefined {
  const { operator, trainNumber, serviceDate } = key;
  const { startDate, trains } = timetable.snapshot;
  const dayOffset = countDaysBetween(startDate, serviceDate);
  const train = trains.find(
    (candidate) =>
      candidate.number === trainNumber &&
      candidate.operator === operator &&
      candidate.dayOffsets.includes(dayOffset),
  );
  if (!train) return undefined;

  const midnightAt = toStartOfDay(serviceDate);
  const getInstant = (minutes: number[], stopIndex: number): EpochMs =>
    midnightAt + getElement(minutes, stopIndex) * MS_PER_MINUTE;
  const lastIndex = train.stationIndexes.length - 1;

  return {
    operator,
    trainNumber,
    serviceDate,
    trainType: getTrainType(timetable, train.type),
    hasWheelchairSeats: train.hasWheelchairSeats,
    allowsBicycles: train.allowsBicycles,
    stops: train.stationIndexes.map((stationIndex, stopIndex) => ({
      stationId: getStationId(timetable, stationIndex),
      arrAt: stopIndex === 0 ? null : getInstant(train.arrivalMinutes, stopIndex),
      depAt: stopIndex === lastIndex ? null : getInstant(train.departureMinutes, stopIndex),
      isCancelled: train.cancelledStopIndexes.includes(stopIndex),
    })),
  };
}
