import { describe, expect, it } from 'vitest';

import {
  findStationPair,
  findTrainRun,
  getStation,
  getTrainType,
  isDateCovered,
  isSameStationGroup,
  toInstant,
  type TrainKey,
} from '../src';
import { getNetwork } from '../src/network/getNetwork';
import { buildTimetable, buildTrain, DEFAULT_DATE } from '../testing';
import { buildPair, NEXT_DATE, toDefaultInstant } from './support/fixtures';

const timetable = buildTimetable(
  [
    buildTrain('1', { A: '23:30', B: '23:58/24:01', C: '24:30' }, { cancelledStopIndexes: [2] }),
    buildTrain('1', { A: '22:00', C: '23:00' }, { dayOffsets: [1], type: 'Puyuma' }),
    buildTrain('1', { 'HSR-A': '08:00', 'HSR-B': '09:00' }),
  ],
  { stationPairs: [buildPair('A')], coveredDates: { HSR: [DEFAULT_DATE] } },
);

describe('getStation', () => {
  it('returns the station', () => {
    expect(getStation(timetable, 'HSR-B')).toMatchObject({ id: 'HSR-B', operator: 'HSR' });
  });

  it('names an unknown id', () => {
    expect(() => getStation(timetable, 'Z')).toThrow('stationId "Z"');
  });
});

describe('findStationPair', () => {
  it.each(['A', 'HSR-A'])('finds the pair of %s', (stationId) => {
    expect(findStationPair(timetable, stationId)).toEqual(buildPair('A'));
  });

  it('finds none for a single station', () => {
    expect(findStationPair(timetable, 'B')).toBeUndefined();
  });
});

describe('isSameStationGroup', () => {
  it.each([
    ['B', 'B', true],
    ['A', 'HSR-A', true],
    ['HSR-A', 'A', true],
    ['B', 'HSR-B', false],
  ])('for %s and %s is %s', (idA, idB, expected) => {
    expect(isSameStationGroup(timetable, idA, idB)).toBe(expected);
  });
});

describe('getTrainType', () => {
  it('treats an unknown type as needing a ticket', () => {
    expect(getTrainType(timetable, 'Maglev')).toMatchObject({
      nameEn: 'Maglev',
      isBookable: true,
      acceptsIcCard: false,
    });
  });
});

describe('isDateCovered', () => {
  it.each([
    ['TRA', true],
    ['HSR', false],
  ] as const)('follows the dates of %s alone', (operator, expected) => {
    expect(isDateCovered(timetable, operator, NEXT_DATE)).toBe(expected);
  });
});

describe('findTrainRun', () => {
  const key: TrainKey = { operator: 'TRA', trainNumber: '1', serviceDate: DEFAULT_DATE };

  it('lists every stop, across midnight', () => {
    expect(findTrainRun(timetable, key)?.stops).toEqual([
      { stationId: 'A', arrAt: null, depAt: toDefaultInstant('23:30'), isCancelled: false },
      {
        stationId: 'B',
        arrAt: toDefaultInstant('23:58'),
        depAt: toInstant(NEXT_DATE, '00:01'),
        isCancelled: false,
      },
      { stationId: 'C', arrAt: toInstant(NEXT_DATE, '00:30'), depAt: null, isCancelled: true },
    ]);
  });

  it('distinguishes operators that share a train number', () => {
    expect(findTrainRun(timetable, { ...key, operator: 'HSR' })?.trainType.id).toBe('HSR');
  });

  it('takes the variant that runs on the service date', () => {
    expect(findTrainRun(timetable, { ...key, serviceDate: NEXT_DATE })?.trainType.id).toBe(
      'Puyuma',
    );
  });

  it('finds nothing on a date without the train', () => {
    expect(findTrainRun(timetable, { ...key, serviceDate: '2027-01-07' })).toBeUndefined();
  });
});

describe('getNetwork', () => {
  function indexDates(dates: string[]) {
    return dates.map((date) => getNetwork(timetable, date, 'departure'));
  }

  it('keeps a date that is in use', () => {
    const networks = indexDates([
      DEFAULT_DATE,
      '2027-02-01',
      '2027-02-02',
      DEFAULT_DATE,
      '2027-02-03',
      DEFAULT_DATE,
    ]);

    expect(networks.at(-1)).toBe(networks[0]);
  });

  it('evicts a date after three others', () => {
    const networks = indexDates([
      DEFAULT_DATE,
      '2027-02-01',
      '2027-02-02',
      '2027-02-03',
      DEFAULT_DATE,
    ]);

    expect(networks.at(-1)).not.toBe(networks[0]);
  });
});
