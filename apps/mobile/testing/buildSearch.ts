import { getStation } from '@twinrail/planner';

import { summarizeStation, type StationSummary } from '../src/domain/station';
import type { Search } from '../src/features/history/historyEntry';
import { buildTestTimetable, RUIFANG, TAINAN } from './testNetwork';

const timetable = buildTestTimetable();

/** A station that the test network does not have. */
export const REMOVED_STATION: StationSummary = {
  id: 'TRA-5170',
  operator: 'TRA',
  nameZh: '枋野',
  nameEn: 'Fangye',
};

export function getStationSummary(stationId: string) {
  return summarizeStation(getStation(timetable, stationId));
}

export function buildSearch(fromId = RUIFANG, toId = TAINAN): Search {
  return {
    from: getStationSummary(fromId),
    to: getStationSummary(toId),
    via: null,
    modes: ['TRA', 'HSR'],
  };
}
