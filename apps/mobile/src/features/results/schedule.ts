import {
  addDaysToDate,
  MS_PER_HOUR,
  toInstant,
  toStartOfDay,
  toTaiwanDate,
  toTaiwanTime,
  type ClockTime,
  type EpochMs,
  type IsoDate,
  type RouteQuery,
  type TimeMode,
} from '@twinrail/planner';
import { startOfMinute } from 'date-fns/startOfMinute';

const MAX_DAYS_AHEAD = 28;
const DEFAULT_ARRIVAL_LEAD_HOURS = 3;

export interface Schedule {
  timeMode: TimeMode;
  /** Null means today. */
  date: IsoDate | null;
  /** Null means the default time of `timeMode`. */
  time: ClockTime | null;
}

type ResolvedSchedule = Pick<RouteQuery, 'timeMode' | 'date' | 'time'>;

export const DEPART_NOW: Schedule = { timeMode: 'departure', date: null, time: null };

export function createSchedule(timeMode: TimeMode, instant: EpochMs): ResolvedSchedule {
  return { timeMode, date: toTaiwanDate(instant), time: toTaiwanTime(instant) };
}

/** Nobody can arrive by "now", so an arrival defaults to a whole hour a few hours ahead. */
function getDefaultInstant(timeMode: TimeMode, now: EpochMs): EpochMs {
  if (timeMode === 'departure') return now;
  const hourCount = Math.ceil(startOfMinute(now).getTime() / MS_PER_HOUR);
  return (hourCount + DEFAULT_ARRIVAL_LEAD_HOURS) * MS_PER_HOUR;
}

/** A date that has passed while the app stayed open becomes today. */
export function resolveSchedule(
  { timeMode, date, time }: Schedule,
  now: EpochMs,
): ResolvedSchedule {
  const defaults = createSchedule(timeMode, getDefaultInstant(timeMode, now));
  const firstDate = time === null ? defaults.date : toTaiwanDate(now);
  return {
    timeMode,
    date: date !== null && date > firstDate ? date : firstDate,
    time: time ?? defaults.time,
  };
}

/** Applies a picked date or time. Of an arrival, the other part stays as the form showed it. */
export function changeSchedule(
  schedule: Schedule,
  change: { date: IsoDate } | { time: ClockTime },
  now: EpochMs,
): Schedule {
  const base = schedule.timeMode === 'arrival' ? resolveSchedule(schedule, now) : schedule;
  return { ...base, ...change };
}

export function getSearchableRange(now: EpochMs): { startAt: EpochMs; endAt: EpochMs } {
  const today = toTaiwanDate(now);
  return {
    startAt: toStartOfDay(today),
    endAt: toInstant(addDaysToDate(today, MAX_DAYS_AHEAD), '23:59'),
  };
}
