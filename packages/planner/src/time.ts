// The full UTCDate needs Intl at import; the minimal one does not.
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export type EpochMs = number;
/** A calendar date in Taiwan, as `YYYY-MM-DD`. */
export type IsoDate = string;
/** A time of day in Taiwan, as `HH:mm`. */
export type ClockTime = string;

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
export const MINUTES_PER_DAY = 24 * 60;

/** Taiwan has no daylight saving time, so every day is 24 hours long. */
export const TAIWAN_UTC_OFFSET_MINUTES = 8 * 60;
const TAIWAN_UTC_OFFSET = '+08:00';

function formatInTaiwan(instant: EpochMs, pattern: string): string {
  return lightFormat(new UTCDateMini(instant + TAIWAN_UTC_OFFSET_MINUTES * MS_PER_MINUTE), pattern);
}

export function toInstant(date: IsoDate, time: ClockTime): EpochMs {
  const instant = parseISO(`${date}T${time}:00${TAIWAN_UTC_OFFSET}`).getTime();
  if (Number.isNaN(instant)) {
    throw new RangeError(`date "${date}" and time "${time}" must be a valid YYYY-MM-DD and HH:mm`);
  }
  return instant;
}

export function toStartOfDay(date: IsoDate): EpochMs {
  return toInstant(date, '00:00');
}

export function toTaiwanDate(instant: EpochMs): IsoDate {
  return formatInTaiwan(instant, 'yyyy-MM-dd');
}

export function toTaiwanTime(instant: EpochMs): ClockTime {
  return formatInTaiwan(instant, 'HH:mm');
}

export function toIsoInstant(instant: EpochMs): string {
  return formatInTaiwan(instant, "yyyy-MM-dd'T'HH:mm:ss") + TAIWAN_UTC_OFFSET;
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return toTaiwanDate(toStartOfDay(date) + dayCount * MS_PER_DAY);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (toStartOfDay(endDate) - toStartOfDay(startDate)) / MS_PER_DAY;
}

/** Whole minutes, truncated toward zero. Negative when `endAt` is before `startAt`. */
export function countMinutesBetween(startAt: EpochMs, endAt: EpochMs): number {
  return differenceInMinutes(endAt, startAt);
}
