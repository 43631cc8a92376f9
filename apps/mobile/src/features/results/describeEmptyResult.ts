import {
  findLastRoute,
  getStation,
  toTaiwanTime,
  type EmptyResultCause,
  type RouteQuery,
  type Timetable,
} from '@twinrail/planner';

import type { Locale } from '../../i18n';

/** The sentence under the title of an empty result. */
export function describeEmptyResult(
  locale: Locale,
  timetable: Timetable,
  query: RouteQuery,
  cause: EmptyResultCause,
): string {
  const { t, formatDate, formatModes, formatStation } = locale;
  switch (cause.kind) {
    case 'dateNotPublished':
      return t('results.empty.dateNotPublished.message', {
        operator: t(`rail.operator.${cause.operator}`),
        date: formatDate(query.date),
      });
    case 'stationNotServed':
      return t('results.empty.stationNotServed.message', {
        station: formatStation(getStation(timetable, cause.stationId)),
        modes: formatModes(query.modes),
      });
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
