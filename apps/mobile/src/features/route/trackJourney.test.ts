import { buildJourney, getInstant, RUIFANG } from '../../../testing/testNetwork';
import {
  buildDelays,
  buildRefreshedTrip,
  changeTrain,
  removeTrain,
  retimeTrain,
} from '../../../testing/travelFixtures';
import { findPosition, trackJourney } from './trackJourney';

// 207 arrives at 09:55 and 625 departs at 10:10: exactly the minimum transfer.
function listProblems({ journey = buildJourney(), status = {}, time = '09:00' }) {
  return trackJourney(journey, buildDelays(status), getInstant(time)).map(({ problem }) => problem);
}

function findPositionAt(time: string, status = {}) {
  const now = getInstant(time);
  return findPosition(trackJourney(buildJourney(), buildDelays(status), now), now);
}

describe('trackJourney', () => {
  it('accepts a connection with exactly the minimum transfer', () => {
    expect(listProblems({ status: { delayMinutes: 0 } })).toEqual([null, null, null]);
  });

  it('flags a connection that a delay makes one minute too short', () => {
    expect(listProblems({ status: { delayMinutes: 1 } })).toEqual([null, 'connectionAtRisk', null]);
  });

  it('flags a connection that a retiming makes too short', () => {
    const journey = buildRefreshedTrip(retimeTrain('3732', -8));

    expect(listProblems({ journey })).toEqual([null, null, 'connectionAtRisk']);
  });

  it('accepts a short connection when the departing train is late', () => {
    const journey = buildRefreshedTrip(retimeTrain('3732', -8));
    const status = { trainNumber: '3732', delayMinutes: 1 };

    expect(listProblems({ journey, status })).toEqual([null, null, null]);
  });

  it('flags a short connection until its train departs', () => {
    const status = { delayMinutes: 5 };

    expect(listProblems({ status, time: '10:10' })[1]).toBe('connectionAtRisk');
    expect(listProblems({ status, time: '10:11' })[1]).toBeNull();
  });

  it('flags a missed connection until 15 minutes after the late arrival', () => {
    const status = { delayMinutes: 20 };

    expect(listProblems({ status, time: '10:30' })[1]).toBe('connectionAtRisk');
    expect(listProblems({ status, time: '10:31' })[1]).toBeNull();
  });

  it('flags a train that the delay report cancels', () => {
    expect(listProblems({ status: { isCancelled: true } })).toEqual(['cancelled', null, null]);
  });

  it('flags a train whose alighting stop the timetable cancels', () => {
    const journey = buildRefreshedTrip(changeTrain('207', { cancelledStopIndexes: [1] }));

    expect(listProblems({ journey })).toEqual(['cancelled', null, null]);
  });

  it('treats a removed train as not running', () => {
    const journey = buildRefreshedTrip(removeTrain('207'));
    const delays = buildDelays({ platforms: [{ stationId: RUIFANG, platform: '2' }] });

    const [trackedLeg] = trackJourney(journey, delays, getInstant('09:00'));

    expect(trackedLeg).toMatchObject({
      problem: 'removed',
      status: { isCancelled: true, platform: null },
    });
  });
});

describe('findPosition', () => {
  it.each([
    ['09:29', { legIndex: 0, phase: 'waiting' }],
    ['09:30', { legIndex: 0, phase: 'riding' }],
    ['09:54', { legIndex: 0, phase: 'riding' }],
    ['09:55', { legIndex: 1, phase: 'waiting' }],
    ['12:50', { legIndex: 2, phase: 'riding' }],
    ['12:51', null],
  ])('at %s is %j', (time, expected) => {
    expect(findPositionAt(time)).toEqual(expected);
  });

  it.each([
    ['09:34', { legIndex: 0, phase: 'waiting' }],
    ['09:59', { legIndex: 0, phase: 'riding' }],
  ])('follows the expected times of a late train at %s', (time, expected) => {
    expect(findPositionAt(time, { delayMinutes: 5 })).toEqual(expected);
  });
});
