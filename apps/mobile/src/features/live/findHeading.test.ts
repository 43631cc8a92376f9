import { getStation } from '@twinrail/planner';
import { buildTimetable, buildTrain, type TrainFixture } from '@twinrail/planner/testing';

import { findHeading } from './findHeading';

const HSINCHU = 'TRA-1210';
const TAICHUNG = 'TRA-3300';

function findSouthboundHeading(stationId: string, trains: TrainFixture[]) {
  const timetable = buildTimetable(trains);
  return findHeading(timetable, getStation(timetable, stationId), 'S')?.id;
}

describe('findHeading', () => {
  const mainLineTrain = buildTrain('1', {
    A: '08:00',
    [HSINCHU]: '09:00',
    [TAICHUNG]: '10:00',
    B: '10:10',
    C: '10:20',
  });

  it('names the next signposted city', () => {
    expect(findSouthboundHeading('A', [mainLineTrain])).toBe(HSINCHU);
  });

  it('never names the station itself', () => {
    expect(findSouthboundHeading(HSINCHU, [mainLineTrain])).toBe(TAICHUNG);
  });

  it('names the terminus when no signposted city follows', () => {
    expect(findSouthboundHeading(TAICHUNG, [mainLineTrain])).toBe('C');
  });

  it('names nothing where every train ends', () => {
    expect(findSouthboundHeading('C', [mainLineTrain])).toBeUndefined();
  });

  it('takes the direction of a train at this station, not at its origin', () => {
    const train = buildTrain('1', { A: '08:00', B: '08:10', C: '08:20' }, { directions: 'SNN' });

    expect(findSouthboundHeading('B', [train])).toBeUndefined();
  });

  it('prefers one daily train to two that each run once', () => {
    const trains = [
      buildTrain('1', { A: '08:00', B: '08:10' }),
      buildTrain('2', { A: '09:00', B: '09:10' }),
      buildTrain('3', { A: '10:00', C: '10:10' }, { dayOffsets: [0, 1, 2] }),
    ];

    expect(findSouthboundHeading('A', trains)).toBe('C');
  });
});
