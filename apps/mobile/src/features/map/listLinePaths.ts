import { getStation, type Operator, type Station, type Timetable } from '@twinrail/planner';

export function listLinePaths(timetable: Timetable): { operator: Operator; path: Station[] }[] {
  return timetable.snapshot.lines.map(({ operator, stationIds }) => ({
    operator,
    path: stationIds.map((id) => getStation(timetable, id)),
  }));
}
