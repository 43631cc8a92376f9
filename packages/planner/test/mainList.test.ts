import { describe, expect, it } from 'vitest';

import { searchMoreRoutes, searchRoutes } from '../src';
import {
  buildQuery,
  buildTimetable,
  buildTrain,
  type FareOverride,
  type TrainFixture,
} from '../testing';
import { buildFrequentTrains } from './support/fixtures';
import { toTrainSequences } from './support/routeLists';

function searchLists(trains: TrainFixture[], fares: FareOverride[] = []) {
  const timetable = buildTimetable(trains, { fares });
  const page = searchRoutes(timetable, buildQuery());
  return {
    mainList: toTrainSequences(page.routes),
    moreRoutes: toTrainSequences(searchMoreRoutes(timetable, buildQuery(), page)),
  };
}

describe('the main list', () => {
  const connectionAndDirectTrain = [
    buildTrain('1', { A: '08:00', C: '08:20' }),
    buildTrain('2', { C: '08:40', B: '09:00' }),
    buildTrain('3', { A: '08:10', B: '09:00' }),
  ];

  it('drops a dominated connection', () => {
    expect(searchLists(connectionAndDirectTrain).mainList).toEqual(['3']);
  });

  it('keeps a dominated connection that has the lowest fare', () => {
    const { mainList } = searchLists(connectionAndDirectTrain, [
      { fromId: 'A', toId: 'B', adultNtd: 201 },
    ]);

    expect(mainList).toEqual(['1+2', '3']);
  });

  it('finds a saving of NT$1 among connections to the same train', () => {
    const { mainList } = searchLists(
      [
        buildTrain('1', { A: '08:00', C: '08:20' }, { fareDirection: 1 }),
        buildTrain('2', { A: '08:10', C: '08:30' }),
        buildTrain('3', { A: '08:20', C: '08:40' }),
        buildTrain('4', { C: '09:00', B: '09:20' }),
      ],
      [{ fareDirection: 1, adultNtd: 99 }],
    );

    expect(mainList).toEqual(['1+4', '3+4']);
  });

  it('counts a missing fare as higher than any known fare', () => {
    const { mainList } = searchLists(connectionAndDirectTrain, [
      { fromId: 'A', toId: 'B', adultNtd: null },
      { adultNtd: 9999 },
    ]);

    expect(mainList).toEqual(['1+2', '3']);
  });

  it.each([
    [59, '09:01', ['1', '2']],
    [60, '09:00', ['2']],
  ])('with a direct train overtaken by %i minutes (%s) is %j', (_, arrival, expected) => {
    const { mainList } = searchLists([
      buildTrain('1', { A: '08:00', B: '10:00' }),
      buildTrain('2', { A: '08:10', B: arrival }),
    ]);

    expect(mainList).toEqual(expected);
  });

  it.each([
    [90, '15:30', ['1']],
    [91, '15:31', ['1', '2+3']],
  ])('with a better route %i minutes after the window (%s) is %j', (_, departure, expected) => {
    const { mainList } = searchLists([
      buildTrain('1', { A: '08:00', B: '09:00' }),
      buildTrain('2', { A: '14:00', C: '15:00' }),
      buildTrain('3', { C: '15:30', B: '16:00' }),
      buildTrain('4', { A: departure, B: '16:00' }),
    ]);

    expect(mainList).toEqual(expected);
  });

  it('keeps the best route of the window when a route after the window dominates it', () => {
    const { mainList } = searchLists([
      buildTrain('1', { A: '14:00', B: '18:00' }),
      buildTrain('2', { A: '14:01', B: '15:00' }),
    ]);

    expect(mainList).toEqual(['1']);
  });
});

describe('routes with equal times, transfers and fare', () => {
  it('are listed as the one with the largest minimum gap', () => {
    const { mainList } = searchLists([
      buildTrain('1', { A: '08:00', C: '08:20' }),
      buildTrain('2', { C: '08:30', D: '08:50' }),
      buildTrain('3', { C: '08:40', D: '09:00' }),
      buildTrain('4', { C: '08:50', D: '09:10' }),
      buildTrain('5', { D: '09:20', B: '09:40' }),
    ]);

    expect(mainList).toEqual(['1+3+5']);
  });

  it('follow the same preference when they are listed only as the best of the window', () => {
    const { mainList } = searchLists([
      buildTrain('1', { A: '14:00', C: '14:30' }),
      buildTrain('2', { C: '14:40', B: '16:00' }),
      buildTrain('3', { C: '14:50', B: '16:00' }),
      buildTrain('4', { A: '14:01', B: '15:00' }),
    ]);

    expect(mainList).toEqual(['1+3']);
  });

  it('and equal gaps are listed as the one with the lowest train numbers', () => {
    const stops = { A: '08:00', B: '08:30' };

    const lists = searchLists([
      buildTrain('100', stops),
      buildTrain('99', stops),
      buildTrain('101', stops),
    ]);

    expect(lists).toEqual({ mainList: ['99'], moreRoutes: [] });
  });
});

describe('the limit of 30', () => {
  const frequentTrains = buildFrequentTrains('08:00', 40);
  const trainNumbers = frequentTrains.map((train) => train.number);

  it('keeps the earliest departures', () => {
    expect(searchLists(frequentTrains).mainList).toEqual(trainNumbers.slice(0, 30));
  });

  it('keeps the shortest route of the whole window', () => {
    const { mainList } = searchLists([
      ...frequentTrains,
      buildTrain('99', { A: '13:00', B: '13:29' }),
    ]);

    expect(mainList).toEqual([...trainNumbers.slice(0, 29), '99']);
  });

  it('keeps the cheapest route of the whole window', () => {
    const cheapTrain = buildTrain('99', { A: '13:00', B: '15:00' }, { fareDirection: 1 });

    const { mainList } = searchLists(
      [...frequentTrains, cheapTrain],
      [{ fareDirection: 1, adultNtd: 99 }],
    );

    expect(mainList.at(-1)).toBe('99');
  });

  it('keeps the route of the whole window with the fewest transfers', () => {
    const { mainList } = searchLists(
      [
        ...frequentTrains.map((train) => ({ ...train, stationIds: ['A', 'C'] })),
        ...frequentTrains.map((train) => ({
          ...train,
          number: `1${train.number}0`,
          stationIds: ['C', 'B'],
        })),
        buildTrain('99', { A: '13:00', B: '18:00' }),
      ],
      [{ fromId: 'A', toId: 'B', adultNtd: 900 }],
    );

    expect(mainList.slice(29)).toEqual(['99']);
  });
});

describe('More routes', () => {
  const fastTrain = buildTrain('99', { A: '12:00', B: '12:30' });

  it('orders the other routes by generalized cost, then departure', () => {
    const { moreRoutes } = searchLists([
      buildTrain('1', { A: '08:00', B: '14:00' }),
      buildTrain('2', { A: '10:00', B: '15:00' }),
      buildTrain('3', { A: '09:00', B: '14:00' }),
      fastTrain,
    ]);

    expect(moreRoutes).toEqual(['3', '2', '1']);
  });

  it('includes a route with a missing fare', () => {
    const slowTrain = buildTrain('1', { A: '08:00', B: '14:00' }, { type: 'Puyuma' });

    const { moreRoutes } = searchLists(
      [slowTrain, fastTrain],
      [{ type: 'Puyuma', adultNtd: null }],
    );

    expect(moreRoutes).toEqual(['1']);
  });

  it('fills the list to 30', () => {
    const slowTrains = buildFrequentTrains('08:00', 40).map((train) => ({
      ...train,
      arrivalMinutes: [...train.arrivalMinutes.slice(0, 1), 15 * 60],
      departureMinutes: [...train.departureMinutes.slice(0, 1), 15 * 60],
    }));

    expect(searchLists([...slowTrains, fastTrain]).moreRoutes).toHaveLength(29);
  });

  it('is empty when the main list is full', () => {
    expect(searchLists(buildFrequentTrains('08:00', 40)).moreRoutes).toEqual([]);
  });
});
