import type { Station, Timetable } from '@twinrail/planner';

import { joinDetails, type Locale } from '../../i18n';
import { findNamesake, findPairedStation } from './stationLinks';

/** The line under a station's name in the picker, which tells it from its namesake. */
export function describeStation(locale: Locale, timetable: Timetable, station: Station): string {
  const { t, formatName, formatStationWithOperator } = locale;
  const paired = findPairedStation(timetable, station.id);
  const namesake = station.operator === 'HSR' ? findNamesake(timetable, station) : undefined;

  if (namesake) {
    return joinDetails(
      t('stations.distanceFrom', {
        distance: namesake.distanceKm.toFixed(1),
        station: formatStationWithOperator(namesake.station),
      }),
      paired && t('stations.nextTo', { station: formatName(paired.station) }),
    );
  }
  const location = paired
    ? t('stations.walkTo', {
        minutes: paired.walkMinutes,
        station: formatStationWithOperator(paired.station),
      })
    : formatName({ nameZh: station.cityZh, nameEn: station.cityEn });
  return joinDetails(location, station.code);
}
