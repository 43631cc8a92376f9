import { describe, expect, it } from 'vitest';

import { explainEmptyResult, searchRoutes, type EmptyResultCause, type RouteQuery } from '../src';
import { buildQuery, buildTimetable, buildTrain, DEFAULT_DATE } from '../testing';
import { buildPair, NEXT_DATE, toDefaultInstant } from './support/fixtures';

const BOTH_DAYS = { dayOffsets: [0, 1] };

const timetable = buildTimetable(
  [
    buildTrain('1', { A: '10:00', B: '10:30' }, BOTH_DAYS),
    buildTrain('2', { B: '10:40', C: '11:00' }, { ...BOTH_DAYS, type: 'Puyuma' }),
    buildTrain('3', { C: '11:30', D: '12:00' }, BOTH_DAYS),
    buildTrain(
      '4',
      { D: '12:30', E: '13:00', F: '13:30' },
      { ...BOTH_DAYS, cancelledStopIndexes: [2] },
    ),
    buildTrain('5', { 'HSR-B': '11:00', 'HSR-X': '11:20', 'HSR-E': '11:40' }),
  ],
  {
    stationPairs: [buildPair('B'), buildPair('E')],
    coveredDates: { HSR: [DEFAULT_DATE] },
  },
);

describe('explainEmptyResult', () => {
  it.each<[string, Partial<RouteQuery>, EmptyResultCause]>([
    [
      'From is not served by the chosen mode',
      { modes: ['HSR'] },
      { kind: 'stationNotServed', stationId: 'A' },
    ],
    [
      'Via is not served by the chosen mode',
      { modes: ['TRA'], viaId: 'HSR-X' },
      { kind: 'stationNotServed', stationId: 'HSR-X' },
    ],
    [
      'every stop at To is cancelled',
      { fromId: 'D', toId: 'F' },
      { kind: 'stationNotServed', stationId: 'F' },
    ],
    [
      'no operator has published the date',
      { date: '2027-02-01' },
      { kind: 'dateNotPublished', operator: 'TRA' },
    ],
    [
      'the operator of To has not published the date',
      { toId: 'HSR-X', date: NEXT_DATE },
      { kind: 'dateNotPublished', operator: 'HSR' },
    ],
    [
      'the operator of a needed leg has not published the date',
      { toId: 'E', date: NEXT_DATE },
      { kind: 'dateNotPublished', operator: 'HSR' },
    ],
    [
      'icCardOnly excludes the route',
      { toId: 'C', icCardOnly: true },
      { kind: 'excludedByOptions' },
    ],
    [
      'extraTransferMinutes excludes the route',
      { toId: 'C', extraTransferMinutes: 5 },
      { kind: 'excludedByOptions' },
    ],
    [
      'an option excludes every route of the day',
      { toId: 'C', icCardOnly: true, time: '20:00' },
      { kind: 'excludedByOptions' },
    ],
    ['only Via excludes the route', { toId: 'D', viaId: 'B' }, { kind: 'nothingThroughVia' }],
    [
      'no route of the day changes at Via',
      { toId: 'D', viaId: 'B', time: '20:00' },
      { kind: 'nothingThroughVia' },
    ],
    ['the last route has left', { time: '10:01' }, { kind: 'noMoreTrains' }],
    [
      'the last route through Via has left',
      { toId: 'C', viaId: 'B', time: '20:00' },
      { kind: 'noMoreTrains' },
    ],
    [
      'the last route has left, whatever the options',
      { time: '20:00', icCardOnly: true },
      { kind: 'noMoreTrains' },
    ],
    [
      'the last route has left and an unneeded operator is unpublished',
      { date: NEXT_DATE, time: '20:00' },
      { kind: 'noMoreTrains' },
    ],
    [
      'the last route leaves too soon to walk to',
      { fromId: 'B', toId: 'HSR-X', time: '10:55' },
      { kind: 'noMoreTrains' },
    ],
    [
      'the last route departs before earliestDepAt',
      { timeMode: 'arrival', time: '12:00', earliestDepAt: toDefaultInstant('10:01') },
      { kind: 'noMoreTrains' },
    ],
    ['the first route departs after the window', { time: '03:30' }, { kind: 'outsideWindow' }],
    [
      'the first route of the timetable departs after a night window',
      { time: '01:00' },
      { kind: 'outsideWindow' },
    ],
    [
      'the first route arrives after the chosen time',
      { timeMode: 'arrival', time: '10:29' },
      { kind: 'outsideWindow' },
    ],
    [
      'the route needs three transfers',
      { toId: 'E', modes: ['TRA'] },
      { kind: 'tooManyTransfers' },
    ],
  ])('names the cause when %s', (_, overrides, expected) => {
    const query = buildQuery(overrides);

    expect(searchRoutes(timetable, query).routes).toEqual([]);
    expect(explainEmptyResult(timetable, query)).toEqual(expected);
  });
});

describe('a window whose only journey has three transfers', () => {
  function buildConnections(...hours: number[]) {
    return hours.map((hour, index) =>
      buildTrain(`1${index}`, { [`S${index}`]: `${hour}:00`, [`S${index + 1}`]: `${hour}:45` }),
    );
  }
  const directTrain = buildTrain('1', { S0: '05:00', S4: '06:00' });
  const query = buildQuery({ fromId: 'S0', toId: 'S4' });

  it.each<Partial<RouteQuery>>([
    { timeMode: 'departure', time: '09:00' },
    { timeMode: 'arrival', time: '15:00' },
  ])(
    'needs too many transfers by $timeMode time, despite a route earlier that day',
    (overrides) => {
      const daytimeTimetable = buildTimetable([directTrain, ...buildConnections(10, 11, 12, 13)]);

      expect(explainEmptyResult(daytimeTimetable, { ...query, ...overrides })).toEqual({
        kind: 'tooManyTransfers',
      });
    },
  );

  it('has no more trains when that journey takes all night', () => {
    const overnightTimetable = buildTimetable([directTrain, ...buildConnections(23, 25, 27, 29)]);

    expect(explainEmptyResult(overnightTimetable, { ...query, time: '22:00' })).toEqual({
      kind: 'noMoreTrains',
    });
  });
});
