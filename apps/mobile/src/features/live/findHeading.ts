import { getElement, type Direction, type Station, type Timetable } from '@twinrail/planner';
import { maxBy } from 'es-toolkit/array/maxBy';

/** The cities that TRA's platform signs name. High-speed signs name the end of the line. */
const SIGNPOSTED_STATION_IDS = new Set([
  'TRA-0900', // Keelung
  'TRA-1000', // Taipei
  'TRA-1210', // Hsinchu
  'TRA-3300', // Taichung
  'TRA-3360', // Changhua
  'TRA-4080', // Chiayi
  'TRA-4220', // Tainan
  'TRA-4400', // Kaohsiung
  'TRA-5000', // Pingtung
  'TRA-6000', // Taitung
  'TRA-7000', // Hualien
  'TRA-7190', // Yilan
]);

/** The "towards" of a column: the next signposted city, or else the terminus, of most of its trains. */
export function findHeading(
  timetable: Timetable,
  station: Station,
  direction: Direction,
): Station | undefined {
  const { stations, trains } = timetable.snapshot;
  const stationIndex = stations.indexOf(station);

  const runCounts = new Map<Station, number>();
  for (const { stationIndexes, directions, dayOffsets } of trains) {
    const stopIndex = stationIndexes.indexOf(stationIndex);
    if (directions[stopIndex] !== direction) continue;

    const laterStations = stationIndexes
      .slice(stopIndex + 1)
      .map((index) => getElement(stations, index));
    const heading =
      laterStations.find(({ id }) => SIGNPOSTED_STATION_IDS.has(id)) ?? laterStations.at(-1);
    if (heading) runCounts.set(heading, (runCounts.get(heading) ?? 0) + dayOffsets.length);
  }

  return maxBy([...runCounts], ([, runCount]) => runCount)?.[0];
}
