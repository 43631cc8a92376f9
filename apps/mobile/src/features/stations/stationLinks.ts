import {
  findStationPair,
  getStation,
  isSameStationGroup,
  type Station,
  type Timetable,
} from '@twinrail/planner';

import { measureDistanceKm } from '../../domain/distance';

export interface PairedStation {
  station: Station;
  walkMinutes: number;
}

export interface Namesake {
  station: Station;
  distanceKm: number;
}

/** The other operator's station within walking distance. */
export function findPairedStation(
  timetable: Timetable,
  stationId: string,
): PairedStation | undefined {
  const pair = findStationPair(timetable, stationId);
  if (!pair) return undefined;
  const otherId = pair.traId === stationId ? pair.hsrId : pair.traId;
  return { station: getStation(timetable, otherId), walkMinutes: pair.walkMinutes };
}

/** The other operator's station that has the same name but stands elsewhere. */
export function findNamesake(timetable: Timetable, station: Station): Namesake | undefined {
  const namesake = timetable.snapshot.stations.find(
    (other) =>
      other.nameEn === station.nameEn &&
      other.operator !== station.operator &&
      !isSameStationGroup(timetable, other.id, station.id),
  );
  return namesake && { station: namesake, distanceKm: measureDistanceKm(station, namesake) };
}
