import { describe, expect, it } from 'vitest';

import { listScheduledArrivals, MS_PER_HOUR, toInstant } from '../src';
import { buildTimetable, buildTrain, DEFAULT_DATE, type TrainFixture } from '../testing';
import { NEXT_DATE, toDefaultInstant } from './support/fixtures';

function listTwoHoursAtB(trains: TrainFixture[], startAt = toDefaultInstant('08:00')) {
  return listScheduledArrivals(buildTimetable(trains), 'B', startAt, startAt + 2 * MS_PER_HOUR);
}

describe('listScheduledArrivals', () => {
  it.each([
    ['07:59', 0],
    ['07:55/08:00', 1],
    ['08:00', 1],
    ['10:00/10:05', 1],
    ['10:01', 0],
  ])('from 08:00 to 10:00 lists a stop at %s %i times', (times, expected) => {
    const train = buildTrain('1', { A: '07:00', B: times, C: '11:00' });

    expect(listTwoHoursAtB([train])).toHaveLength(expected);
  });

  it('describes the train at that station', () => {
    const train = buildTrain(
      '1',
      { A: '08:00', B: '08:30/08:32', C: '09:00' },
      { directions: 'SNS', cancelledStopIndexes: [1] },
    );

    expect(listTwoHoursAtB([train])).toMatchObject([
      {
        operator: 'TRA',
        trainNumber: '1',
        serviceDate: DEFAULT_DATE,
        stationId: 'B',
        stopIndex: 1,
        trainType: { id: 'Local' },
        direction: 'N',
        scheduledAt: toDefaultInstant('08:30'),
        terminusId: 'C',
        isCancelled: true,
      },
    ]);
  });

  it('orders by time, then train number', () => {
    const arrivals = listTwoHoursAtB([
      buildTrain('1', { B: '09:00', C: '10:00' }),
      buildTrain('3', { B: '08:30', C: '10:00' }),
      buildTrain('2', { A: '08:00', B: '08:30' }),
    ]);

    expect(arrivals.map((arrival) => arrival.trainNumber)).toEqual(['2', '3', '1']);
  });

  it.each([
    [DEFAULT_DATE, '23:30'],
    [NEXT_DATE, '00:05'],
  ])('reads both service dates from %s %s', (date, time) => {
    const trains = [
      buildTrain('1', { A: '23:00', B: '24:10' }),
      buildTrain('2', { B: '01:00', C: '02:00' }, { dayOffsets: [1] }),
    ];

    const arrivals = listTwoHoursAtB(trains, toInstant(date, time));

    expect(arrivals.map((arrival) => arrival.serviceDate)).toEqual([DEFAULT_DATE, NEXT_DATE]);
  });

  it('lists both stops of a circular train', () => {
    const train = buildTrain('1', [
      ['B', '08:00'],
      ['C', '08:30'],
      ['B', '09:00'],
    ]);

    expect(listTwoHoursAtB([train]).map((arrival) => arrival.stopIndex)).toEqual([0, 2]);
  });

  it('is empty for an unknown station', () => {
    expect(listTwoHoursAtB([buildTrain('1', { A: '08:00', C: '08:30' })])).toEqual([]);
  });
});
