import type { TimeMode } from '../route';
import { MS_PER_DAY, MS_PER_MINUTE, toStartOfDay, type EpochMs, type IsoDate } from '../time';

/**
 * Maps instants to the whole minutes that the search works in. A reversed axis counts backward
 * from the end of its date, which turns an arrive-by search into a depart-at search.
 */
export interface TimeAxis {
  originAt: EpochMs;
  isReversed: boolean;
}

export function createTimeAxis(date: IsoDate, timeMode: TimeMode): TimeAxis {
  const isReversed = timeMode === 'arrival';
  return { originAt: toStartOfDay(date) + (isReversed ? MS_PER_DAY : 0), isReversed };
}

export function toAxisMinute({ originAt, isReversed }: TimeAxis, instant: EpochMs): number {
  return Math.round((isReversed ? originAt - instant : instant - originAt) / MS_PER_MINUTE);
}

export function fromAxisMinute({ originAt, isReversed }: TimeAxis, minute: number): EpochMs {
  return originAt + (isReversed ? -minute : minute) * MS_PER_MINUTE;
}
