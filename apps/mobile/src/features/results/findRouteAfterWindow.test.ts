import {
  buildTestQuery,
  buildTestTimetable,
  getInstant,
  TOMORROW,
} from '../../../testing/testNetwork';
import { findRouteAfterWindow } from './findRouteAfterWindow';

function findRoute(overrides) {
  return findRouteAfterWindow(buildTestTimetable(), buildTestQuery(overrides));
}

describe('findRouteAfterWindow', () => {
  it('finds the first route of the next morning', () => {
    expect(findRoute({ time: '23:30' }).depAt).toBe(getInstant('09:30', TOMORROW));
  });

  it('finds the soonest arrival, although it departs before the arrive-by time', () => {
    const route = findRoute({
      timeMode: 'arrival',
      time: '12:00',
      earliestDepAt: getInstant('09:00'),
    });

    expect(route.arrAt).toBe(getInstant('12:51'));
  });

  it('skips an arrive-by route that has already departed', () => {
    const route = findRoute({
      timeMode: 'arrival',
      time: '12:00',
      earliestDepAt: getInstant('09:31'),
    });

    expect(route.arrAt).toBe(getInstant('15:00'));
  });

  it('is undefined after the last train of the timetable', () => {
    expect(findRoute({ date: '2027-01-10', time: '23:30' })).toBeUndefined();
  });
});
