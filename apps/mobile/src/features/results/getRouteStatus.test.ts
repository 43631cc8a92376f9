import { searchRoutes } from '@twinrail/planner';

import { buildTrainStatus } from '../../../testing/buildTrainStatus';
import {
  buildTestQuery,
  buildTestTimetable,
  getInstant,
  TOMORROW,
} from '../../../testing/testNetwork';
import { createDelayIndex } from '../delays/delayIndex';
import { getRouteStatus } from './getRouteStatus';

const timetable = buildTestTimetable();

/** 207, 625 and 3732. The first transfer takes exactly its minimum of 15 minutes. */
const [route] = searchRoutes(timetable, buildTestQuery()).routes;

function getStatus(...trains) {
  return getRouteStatus(timetable, createDelayIndex(trains, true), route);
}

describe('getRouteStatus', () => {
  it('is undefined when every train is on time', () => {
    expect(getStatus(buildTrainStatus('207', { delayMinutes: 0 }))).toBeUndefined();
  });

  it('ignores a delay of another service date', () => {
    const status = getStatus(buildTrainStatus('207', { delayMinutes: 9, serviceDate: TOMORROW }));

    expect(status).toBeUndefined();
  });

  it('reports the longest delay of the legs', () => {
    const status = getStatus(
      buildTrainStatus('207', { delayMinutes: 3 }),
      buildTrainStatus('3732', { delayMinutes: 8 }),
    );

    expect(status.delayMinutes).toBe(8);
  });

  it('moves only the arrival when only the last train is late', () => {
    expect(getStatus(buildTrainStatus('3732', { delayMinutes: 8 }))).toMatchObject({
      expectedDepAt: getInstant('09:30'),
      expectedArrAt: getInstant('12:59'),
    });
  });

  it('flags a connection one minute shorter than the minimum', () => {
    expect(getStatus(buildTrainStatus('207', { delayMinutes: 1 })).isConnectionAtRisk).toBe(true);
  });

  it('does not flag a connection to a late train', () => {
    expect(getStatus(buildTrainStatus('3732', { delayMinutes: 8 })).isConnectionAtRisk).toBe(false);
  });

  it('does not flag a connection of a cancelled route', () => {
    const status = getStatus(buildTrainStatus('207', { delayMinutes: 9, isCancelled: true }));

    expect(status.isConnectionAtRisk).toBe(false);
  });

  it('is cancelled when any train is', () => {
    expect(getStatus(buildTrainStatus('3732', { isCancelled: true })).isCancelled).toBe(true);
  });
});
