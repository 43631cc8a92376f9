import { describe, expect, it } from 'vitest';

import { searchRoutes } from '../src';
import {
  buildQuery,
  buildTimetable,
  buildTrain,
  DEFAULT_DATE,
  type FareOverride,
} from '../testing';
import { buildPair, toDefaultInstant } from './support/fixtures';

function searchRoute(fares: FareOverride[] = []) {
  const timetable = buildTimetable(
    [
      buildTrain('1', { E: '07:40', A: '07:58/08:00', C: '08:30/08:32', F: '08:50' }),
      buildTrain('0625', { 'HSR-C': '08:50', 'HSR-D': '10:00' }),
      buildTrain('3', { D: '10:25', B: '10:45' }, { type: 'Tze-Chiang', fareDirection: 1 }),
    ],
    { stationPairs: [buildPair('C'), buildPair('D')], fares },
  );
  return searchRoutes(timetable, buildQuery()).routes[0];
}

describe('a route', () => {
  it('lasts from the first departure to the final arrival', () => {
    expect(searchRoute()?.totalMinutes).toBe(165);
  });

  it('waits for the sum of its gaps, walks included', () => {
    expect(searchRoute()?.waitMinutes).toBe(45);
  });

  it('costs the sum of the fares for each train type', () => {
    const route = searchRoute([
      { type: 'Local', adultNtd: 22 },
      { type: 'HSR', adultNtd: 700 },
      { type: 'Tze-Chiang', adultNtd: 34 },
    ]);

    expect(route?.totalFareNtd).toBe(756);
  });

  it('has no total when one fare is missing', () => {
    expect(searchRoute([{ type: 'HSR', adultNtd: null }])).toMatchObject({
      totalFareNtd: null,
      legs: [{ fareNtd: 100 }, { fareNtd: null }, { fareNtd: 100 }],
    });
  });

  it('has no total when every fare is missing', () => {
    expect(searchRoute([{ adultNtd: null }])?.totalFareNtd).toBeNull();
  });
});

describe('a leg', () => {
  it('describes the part of the train that is ridden', () => {
    expect(searchRoute()?.legs[0]).toMatchObject({
      operator: 'TRA',
      trainNumber: '1',
      serviceDate: DEFAULT_DATE,
      trainType: { id: 'Local' },
      boardId: 'A',
      alightId: 'C',
      boardIndex: 1,
      alightIndex: 2,
      depAt: toDefaultInstant('08:00'),
      arrAt: toDefaultInstant('08:30'),
    });
  });

  it('keeps the leading zero of its train number', () => {
    expect(searchRoute()?.legs[1]?.trainNumber).toBe('0625');
  });

  it('takes the fare for the fare direction of its train', () => {
    const timetable = buildTimetable(
      [
        buildTrain('1', { A: '08:00', B: '09:00' }, { fareDirection: 0 }),
        buildTrain('2', { A: '08:10', B: '09:10' }, { fareDirection: 1 }),
      ],
      {
        fares: [
          { fareDirection: 0, adultNtd: 1158 },
          { fareDirection: 1, adultNtd: 598 },
        ],
      },
    );

    const { routes } = searchRoutes(timetable, buildQuery());

    expect(routes.map((route) => route.totalFareNtd)).toEqual([1158, 598]);
  });
});
