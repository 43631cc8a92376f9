import {
  findLastRoute,
  getStation,
  toInstant,
  toOperatingDate,
  toTaiwanTime,
  type EmptyResultCause,
  type IsoDate,
  type RouteQuery,
  type Timetable,
} from '@twinrail/planner';

import type { Locale } from '../../i18n';

export interface EmptyResult {
  timetable: Timetable;
  query: RouteQuery;
  cause: EmptyResultCause;
}

export function formatEmptyTitle(
  { t, formatDate }: Locale,
  { query, cause }: EmptyResult,
  today: IsoDate,
): string {
  if (cause.kind === 'outsideWindow' && query.timeMode === 'arrival') {
    return t('results.empty.outsideWindow.titleForArrival', { time: query.time });
  }
  if (cause.kind !== 'noMoreTrains') return t(`results.empty.${cause.kind}.title`);

  const isAfterMidnight = toOperatingDate(toInstant(query.date, query.time)) !== query.date;
  if (isAfterMidnight) return t('results.empty.noMoreTrains.titleAtNight');
  return query.date === today
    ? t('results.empty.noMoreTrains.title')
    : t('results.empty.noMoreTrains.titleOnDate', { date: formatDate(query.date) });
}

export function formatEmptyMessage(
  { t, formatDate, formatModes, formatStation }: Locale,
  { timetable, query, cause }: EmptyResult,
): string {
  switch (cause.kind) {
    case 'dateNotPublished':
      return t('results.empty.dateNotPublished.message', {
        operator: t(`rail.operator.${cause.operator}`),
        date: formatDate(query.date),
      });
    case 'stationNotServed': {
      const station = getStation(timetable, cause.stationId);
      const key = query.modes.includes(station.operator) ? 'messageOnDate' : 'message';
      return t(`results.empty.stationNotServed.${key}`, {
        station: formatStation(station),
        modes: formatModes(query.modes),
      });
    }
    case 'noMoreTrains': {
      const lastRoute = findLastRoute(timetable, query);
      return lastRoute
        ? t('results.empty.noMoreTrains.message', { time: toTaiwanTime(lastRoute.depAt) })
        : '';
    }
    default:
      return t(`results.empty.${cause.kind}.message`);
  }
}
