import { getStation } from '@twinrail/planner';
import { buildTimetable, buildTrain, type TrainFixture } from '@twinrail/planner/testing';

import { getInstant, TODAY } from '../../../testing/testNetwork';
import type { LiveArrival } from '../../api/generated';
import { findNextTrainAt, findRowStop, listLiveRows, listScheduledRows } from './boardRows';

describe('listScheduledRows', () => {
  function listRowsAt(time: string, trains: TrainFixture[]) {
    const timetable = buildTimetable(trains);
    return listScheduledRows(timetable, getStation(timetable, 'B'), getInstant(time));
  }

  it('lists the trains from now to 120 minutes ahead, both included', () => {
    const trains = ['08:59', '09:00', '11:00', '11:01'].map((time, index) =>
      buildTrain(String(index), { A: '08:00', B: time }),
    );

    expect(listRowsAt('09:00', trains).map((row) => row.scheduledAt)).toEqual([
      getInstant('09:00'),
      getInstant('11:00'),
    ]);
  });

  it('lists the trains of both service dates across midnight', () => {
    const trains = [
      buildTrain('1', { A: '23:30', B: '24:10' }),
      buildTrain('2', { A: '00:20', B: '00:40' }, { dayOffsets: [1] }),
    ];

    expect(listRowsAt('23:50', trains).map((row) => row.trainNumber)).toEqual(['1', '2']);
  });

  it('leaves the delay unknown', () => {
    const [row] = listRowsAt('09:00', [buildTrain('1', { A: '09:00', B: '09:30' })]);

    expect(row.delayMinutes).toBeNull();
  });
});

describe('findNextTrainAt', () => {
  function findNextSouthbound(...trains: TrainFixture[]) {
    const timetable = buildTimetable(trains);
    return findNextTrainAt(timetable, getStation(timetable, 'B'), 'S', getInstant('01:00'));
  }

  it('finds the first train of the morning', () => {
    const nextTrainAt = findNextSouthbound(
      buildTrain('1', { B: '06:00', C: '06:30' }),
      buildTrain('2', { B: '05:32', C: '06:00' }),
    );

    expect(nextTrainAt).toBe(getInstant('05:32'));
  });

  it.each([
    ['runs the other way', buildTrain('1', { B: '05:00', A: '05:30' }, { direction: 'N' })],
    ['ends here', buildTrain('1', { A: '05:00', B: '05:30' })],
    ['is cancelled', buildTrain('1', { B: '05:00', C: '05:30' }, { cancelledStopIndexes: [0] })],
  ])('skips a train that %s', (_description, train) => {
    expect(findNextSouthbound(train)).toBeUndefined();
  });
});

describe('a row from the server', () => {
  const circularTrain = buildTrain('1', [
    ['A', '09:00'],
    ['B', '09:30'],
    ['A', '10:00'],
  ]);
  const timetable = buildTimetable([circularTrain]);
  const station = getStation(timetable, 'A');

  function buildRow(overrides: Partial<LiveArrival>) {
    const arrival: LiveArrival = {
      stationId: 'A',
      trainNumber: '1',
      type: 'Local',
      direction: 'S',
      scheduledAt: `${TODAY}T09:00:00+08:00`,
      delayMinutes: 0,
      terminusId: 'A',
      serviceDate: TODAY,
      isCancelled: false,
      platform: null,
      ...overrides,
    };
    return listLiveRows(timetable, station, [arrival])[0];
  }

  it('names an unknown train type by its id', () => {
    expect(buildRow({ type: 'Maglev' }).trainType.nameEn).toBe('Maglev');
  });

  it.each([
    ['09:00', 0],
    ['10:00', 2],
  ])('at %s leads to stop %i of a train that calls twice', (time, expectedIndex) => {
    const row = buildRow({ scheduledAt: `${TODAY}T${time}:00+08:00` });

    expect(findRowStop(timetable, station, row)?.stopIndex).toBe(expectedIndex);
  });

  it.each([
    ['lacks its train', { trainNumber: '9' }],
    ['has an outdated time for its train', { scheduledAt: `${TODAY}T09:05:00+08:00` }],
  ])('leads to no stop when the cache %s', (_description, overrides) => {
    expect(findRowStop(timetable, station, buildRow(overrides))).toBeUndefined();
  });
});
