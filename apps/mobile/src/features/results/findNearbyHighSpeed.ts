import {
  findQueryError,
  findStationPair,
  getStation,
  type RouteQuery,
  type Station,
  type Timetable,
} from '@twinrail/planner';

import { findNamesake, type Namesake } from '../stations/stationLinks';

export interface HighSpeedSuggestion extends Namesake {
  endpoint: 'fromId' | 'toId';
  replacedStation: Station;
  query: RouteQuery;
}

/** Searches for the high-speed namesakes of From and To that no conventional train connects with. */
export function findNearbyHighSpeed(
  timetable: Timetable,
  query: RouteQuery,
): HighSpeedSuggestion[] {
  if (!query.modes.includes('HSR')) return [];

  return (['fromId', 'toId'] as const).flatMap((endpoint) => {
    const replacedStation = getStation(timetable, query[endpoint]);
    const namesake = findNamesake(timetable, replacedStation);
    if (namesake?.station.operator !== 'HSR' || findStationPair(timetable, namesake.station.id)) {
      return [];
    }

    const suggestedQuery = { ...query, [endpoint]: namesake.station.id };
    if (findQueryError(timetable, suggestedQuery)) return [];
    return { ...namesake, endpoint, replacedStation, query: suggestedQuery };
  });
}
