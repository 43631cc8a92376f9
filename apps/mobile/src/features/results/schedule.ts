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

const MAX_DAYS_AHEAD = 28;
const DEFAULT_ARRIVAL_LEAD_HOURS = 3;

export interface Schedule {
  timeMode: TimeMode;
  /** Null means today. */
  date: IsoDate | null;
  /** Null means the current time. */
  time: ClockTime | null;
}

type ResolvedSchedule = Pick<RouteQuery, 'timeMode' | 'date' | 'time'>;

export const DEPART_NOW: Schedule = { timeMode: 'departure', date: null, time: null };

export function createSchedule(timeMode: TimeMode, instant: EpochMs): ResolvedSchedule {
  return { timeMode, date: toTaiwanDate(instant), time: toTaiwanTime(instant) };
}

/** A date that has passed while the app stayed open becomes today. */
export function resolveSchedule(
  { timeMode, date, time }: Schedule,
  now: EpochMs,
): ResolvedSchedule {
  const today = toTaiwanDate(now);
  return {
    timeMode,
    date: date !== null && date > today ? date : today,
    time: time ?? toTaiwanTime(now),
  };
}

/** Nobody can arrive by "now", so that becomes a whole hour a few hours ahead. */
export function changeTimeMode(schedule: Schedule, timeMode: TimeMode, now: EpochMs): Schedule {
  if (timeMode === 'departure' || schedule.time !== null) return { ...schedule, timeMode };

  const hourCount = Math.ceil(now / MS_PER_HOUR) + DEFAULT_ARRIVAL_LEAD_HOURS;
  const suggestion = createSchedule(timeMode, hourCount * MS_PER_HOUR);
  const keepsDate = schedule.date !== null && schedule.date > suggestion.date;
  return keepsDate ? { ...suggestion, date: schedule.date } : suggestion;
}

export function getSearchableRange(now: EpochMs): { startAt: EpochMs; endAt: EpochMs } {
  const today = toTaiwanDate(now);
  return {
    startAt: toStartOfDay(today),
    endAt: toInstant(addDaysToDate(today, MAX_DAYS_AHEAD), '23:59'),
  };
}
