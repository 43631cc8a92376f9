import {
  MS_PER_MINUTE,
  toInstant,
  toTaiwanTime,
  type ClockTime,
  type EpochMs,
  type StationPair,
} from '../../src';
import { buildTrain, DEFAULT_DATE, type TrainFixture } from '../../testing';

export const NEXT_DATE = '2027-01-09';

export function toDefaultInstant(time: ClockTime): EpochMs {
  return toInstant(DEFAULT_DATE, time);
}

/** Pairs `traId` with `HSR-<traId>`, a 7-minute walk away. */
export function buildPair(traId: string): StationPair {
  return { traId, hsrId: `HSR-${traId}`, walkMinutes: 7 };
}

/** Trains numbered from 0 that take 30 minutes from A to B, one every 5 minutes. */
export function buildFrequentTrains(firstTime: ClockTime, trainCount: number): TrainFixture[] {
  const toTime = (minutes: number): ClockTime =>
    toTaiwanTime(toDefaultInstant(firstTime) + minutes * MS_PER_MINUTE);
  return Array.from({ length: trainCount }, (_, index) =>
    buildTrain(String(index), { A: toTime(5 * index), B: toTime(5 * index + 30) }),
  );
}
