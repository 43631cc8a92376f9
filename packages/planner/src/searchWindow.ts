import { toOperatingDate } from './operatingDay';
import type { RouteQuery } from './route';
import { WINDOW_MINUTES } from './rules';
import { MS_PER_MINUTE, toInstant, toTaiwanDate, type EpochMs, type IsoDate } from './time';
import { findStationPair, type Timetable } from './timetable';

const WINDOW_MS = WINDOW_MINUTES * MS_PER_MINUTE;

/** Bounds the departure, or the arrival of an arrive-by query. Both ends are included. */
export interface SearchWindow {
  startAt: EpochMs;
  endAt: EpochMs;
  /** The end whose routes are kept when there are too many to list. */
  anchor: 'start' | 'end';
}

export function createWindowFrom(startAt: EpochMs): SearchWindow {
  return { startAt, endAt: startAt + WINDOW_MS, anchor: 'start' };
}

export function createWindowUntil(endAt: EpochMs): SearchWindow {
  return { startAt: endAt - WINDOW_MS, endAt, anchor: 'end' };
}

export function getQueryInstant(query: RouteQuery): EpochMs {
  return toInstant(query.date, query.time);
}

export function getInitialWindow(query: RouteQuery): SearchWindow {
  const queryAt = getQueryInstant(query);
  return query.timeMode === 'departure' ? createWindowFrom(queryAt) : createWindowUntil(queryAt);
}

function getWalkMs(timetable: Timetable, stationId: string): number {
  return (findStationPair(timetable, stationId)?.walkMinutes ?? 0) * MS_PER_MINUTE;
}

function listCoveredDates(timetable: Timetable, query: RouteQuery): IsoDate[] {
  return timetable.snapshot.operators
    .filter((operator) => query.modes.includes(operator.id))
    .flatMap((operator) => operator.coveredDates);
}

/** `cutAt` is the time of the first route that the limit left out of `window`, if any. */
export function getEarlierWindow(
  timetable: Timetable,
  query: RouteQuery,
  window: SearchWindow,
  cutAt: EpochMs | null,
): SearchWindow | null {
  let endAt = window.startAt - MS_PER_MINUTE;
  if (window.anchor === 'end' && cutAt !== null) {
    // The window must move even if a whole page of routes shares one minute.
    endAt = Math.min(cutAt, window.endAt - MS_PER_MINUTE);
  } else if (query.timeMode === 'departure' && window.startAt === getQueryInstant(query)) {
    // Overlap the initial window to list the trains that its walk rule excluded.
    endAt += getWalkMs(timetable, query.fromId);
  }

  const endDate = toTaiwanDate(endAt);
  const isCovered = listCoveredDates(timetable, query).some((date) => date <= endDate);
  const isTooEarly = query.earliestDepAt !== null && endAt < query.earliestDepAt;
  return isCovered && !isTooEarly ? createWindowUntil(endAt) : null;
}

/** The counterpart of `getEarlierWindow`. */
export function getLaterWindow(
  timetable: Timetable,
  query: RouteQuery,
  window: SearchWindow,
  cutAt: EpochMs | null,
): SearchWindow | null {
  let startAt = window.endAt + MS_PER_MINUTE;
  if (window.anchor === 'start' && cutAt !== null) {
    startAt = Math.max(cutAt, window.startAt + MS_PER_MINUTE);
  } else if (query.timeMode === 'arrival' && window.endAt === getQueryInstant(query)) {
    startAt -= getWalkMs(timetable, query.toId);
  }

  const startDate = toOperatingDate(startAt);
  const isCovered = listCoveredDates(timetable, query).some((date) => date >= startDate);
  return isCovered ? createWindowFrom(startAt) : null;
}
