import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  toStartOfDay,
  toTaiwanDate,
  type EpochMs,
  type IsoDate,
} from './time';

/** After the last evening trains and before the first morning ones, on holidays too. */
const OPERATING_DAY_START_MS = 3 * MS_PER_HOUR;

/** Until 03:00 this is the previous calendar date. */
export function toOperatingDate(instant: EpochMs): IsoDate {
  return toTaiwanDate(instant - OPERATING_DAY_START_MS);
}

/** The first and the last minute of the operating day that contains `instant`. */
export function getOperatingDay(instant: EpochMs): { startAt: EpochMs; endAt: EpochMs } {
  const startAt = toStartOfDay(toOperatingDate(instant)) + OPERATING_DAY_START_MS;
  return { startAt, endAt: startAt + MS_PER_DAY - MS_PER_MINUTE };
}
