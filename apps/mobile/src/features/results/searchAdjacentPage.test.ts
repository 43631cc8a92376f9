import { searchRoutes } from '@twinrail/planner';

import {
  buildTestQuery,
  buildTestTimetable,
  getInstant,
  TOMORROW,
} from '../../../testing/testNetwork';
import { searchAdjacentPage } from './searchAdjacentPage';

const timetable = buildTestTimetable();

function listAdjacentDepartures(direction, overrides) {
  const query = buildTestQuery(overrides);
  const page = searchAdjacentPage(timetable, query, searchRoutes(timetable, query), direction);
  return page.routes.map(({ depAt }) => depAt);
}

describe('searchAdjacentPage', () => {
  it('skips the night to the next morning', () => {
    expect(listAdjacentDepartures('later')).toContain(getInstant('09:30', TOMORROW));
  });

  it('skips the night to the previous day', () => {
    expect(listAdjacentDepartures('earlier', { date: TOMORROW })).toContain(getInstant('10:00'));
  });

  it('has no routes after the last date of the timetable', () => {
    expect(listAdjacentDepartures('later', { date: '2027-01-10' })).toEqual([]);
  });

  it('has no earlier arrive-by route that has already departed', () => {
    const overrides = { timeMode: 'arrival', time: '20:00', earliestDepAt: getInstant('09:45') };

    expect(listAdjacentDepartures('earlier', overrides)).toEqual([]);
  });
});
