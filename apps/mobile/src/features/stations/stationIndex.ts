import { getStation, type Line, type Station, type Timetable } from '@twinrail/planner';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { normalizeName, toPhoneticKey } from './normalizeName';
import { findPairedStation } from './stationLinks';

export interface StationEntry {
  station: Station;
  /** The first line that lists the station. */
  line: Line;
  names: string[];
  cityNames: string[];
  phoneticKey: string;
  pairedStationId: string | undefined;
}

const indexesByTimetable = new WeakMap<Timetable, StationEntry[]>();

function buildStationIndex(timetable: Timetable): StationEntry[] {
  const entries = timetable.snapshot.lines.flatMap((line) =>
    line.stationIds.map((stationId) => {
      const station = getStation(timetable, stationId);
      const englishName = normalizeName(station.nameEn);
      return {
        station,
        line,
        names: [normalizeName(station.nameZh), englishName],
        cityNames: [station.cityZh, station.cityEn].map(normalizeName),
        phoneticKey: toPhoneticKey(englishName),
        pairedStationId: findPairedStation(timetable, stationId)?.station.id,
      };
    }),
  );
  return uniqBy(entries, ({ station }) => station.id);
}

/** Every station once, in line order, with its search keys. Built once per timetable. */
export function getStationIndex(timetable: Timetable): StationEntry[] {
  const index = indexesByTimetable.get(timetable) ?? buildStationIndex(timetable);
  indexesByTimetable.set(timetable, index);
  return index;
}
