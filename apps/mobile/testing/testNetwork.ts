import { createTimetable, searchRoutes, toInstant, type RouteQuery } from '@twinrail/planner';
import {
  buildQuery,
  buildSnapshot,
  buildTrain,
  type SnapshotOptions,
  type TrainFixture,
} from '@twinrail/planner/testing';

import type { TimetableSnapshot } from '../src/api/generated';
import { createJourney } from '../src/domain/journey';

export const TODAY = '2027-01-08';
export const TOMORROW = '2027-01-09';

export const RUIFANG = 'TRA-7360';
export const NANGANG = 'TRA-0980';
export const TAOYUAN = 'TRA-1080';
export const ZHONGLI = 'TRA-1100';
export const TAINAN = 'TRA-4220';
export const SHALUN = 'TRA-4272';
export const HSR_NANGANG = 'HSR-0990';
export const HSR_TAOYUAN = 'HSR-1020';
export const HSR_TAINAN = 'HSR-1060';

const STATIONS = [
  { id: RUIFANG, nameZh: '瑞芳', nameEn: 'Ruifang', lat: 25.109, lng: 121.806 },
  { id: NANGANG, nameZh: '南港', nameEn: 'Nangang', lat: 25.053, lng: 121.607 },
  { id: TAOYUAN, nameZh: '桃園', nameEn: 'Taoyuan', lat: 24.989, lng: 121.314 },
  { id: ZHONGLI, nameZh: '中壢', nameEn: 'Zhongli', lat: 24.954, lng: 121.226 },
  { id: TAINAN, nameZh: '臺南', nameEn: 'Tainan', lat: 22.997, lng: 120.213 },
  { id: SHALUN, nameZh: '沙崙', nameEn: 'Shalun', lat: 22.924, lng: 120.286 },
  { id: HSR_NANGANG, nameZh: '南港', nameEn: 'Nangang', lat: 25.053, lng: 121.607 },
  { id: HSR_TAOYUAN, nameZh: '桃園', nameEn: 'Taoyuan', lat: 25.013, lng: 121.215 },
  { id: HSR_TAINAN, nameZh: '台南', nameEn: 'Tainan', lat: 22.925, lng: 120.286 },
];

const STATION_PAIRS = [
  { traId: NANGANG, hsrId: HSR_NANGANG, walkMinutes: 5 },
  { traId: SHALUN, hsrId: HSR_TAINAN, walkMinutes: 5 },
];

const FARES = [
  { type: 'HSR', adultNtd: 1390 },
  { type: 'Tze-Chiang', adultNtd: 900 },
  { type: 'Puyuma', adultNtd: 82 },
  { type: 'Local', adultNtd: 37 },
];

/** Today, tomorrow and the day after. */
const dayOffsets = [0, 1, 2];

/** Ruifang to Tainan is 207, 625 and 3732 (09:30 to 12:51), or 117 direct (10:00 to 15:00). */
export const TRAINS = [
  buildTrain(
    '207',
    { [RUIFANG]: '09:30', [NANGANG]: '09:55/09:56', [TAOYUAN]: '10:35', [ZHONGLI]: '10:45' },
    { type: 'Puyuma', dayOffsets },
  ),
  buildTrain(
    '0625',
    { [HSR_NANGANG]: '10:10', [HSR_TAOYUAN]: '10:40', [HSR_TAINAN]: '12:06' },
    { dayOffsets },
  ),
  buildTrain('3732', { [SHALUN]: '12:28', [TAINAN]: '12:51' }, { direction: 'N', dayOffsets }),
  buildTrain(
    '117',
    { [RUIFANG]: '10:00', [ZHONGLI]: '11:15', [TAINAN]: '15:00' },
    { type: 'Tze-Chiang', dayOffsets },
  ),
  buildTrain(
    '1154',
    { [ZHONGLI]: '09:14', [TAOYUAN]: '09:24', [NANGANG]: '10:20', [RUIFANG]: '10:58' },
    { direction: 'N', dayOffsets },
  ),
];

export function getInstant(time: string, date = TODAY) {
  return toInstant(date, time);
}

export function buildTestSnapshot(
  trains: TrainFixture[] = TRAINS,
  { version = 'v1', ...options }: SnapshotOptions & { version?: string } = {},
): TimetableSnapshot {
  const snapshot = buildSnapshot(trains, {
    startDate: TODAY,
    stations: STATIONS,
    stationPairs: STATION_PAIRS,
    fares: FARES,
    ...options,
  });
  return {
    ...snapshot,
    formatVersion: 1,
    version,
    isSample: false,
    operators: snapshot.operators.map((operator) => ({
      ...operator,
      bookingUrlZh: `https://booking.example/${operator.id}/zh`,
      bookingUrlEn: `https://booking.example/${operator.id}/en`,
    })),
  };
}

export function buildTestTimetable(...args: Parameters<typeof buildTestSnapshot>) {
  return createTimetable(buildTestSnapshot(...args));
}

/** By default Ruifang to Tainan today from 09:00. */
export function buildTestQuery(overrides: Partial<RouteQuery> = {}) {
  return buildQuery({ fromId: RUIFANG, toId: TAINAN, date: TODAY, time: '09:00', ...overrides });
}

/** The first route of `buildTestQuery(overrides)`. */
export function buildJourney(overrides: Partial<RouteQuery> = {}, snapshot = buildTestSnapshot()) {
  const timetable = createTimetable(snapshot);
  const query = buildTestQuery(overrides);
  return createJourney(timetable, query, searchRoutes(timetable, query).routes[0]);
}
