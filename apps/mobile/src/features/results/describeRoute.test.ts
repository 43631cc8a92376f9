import { searchRoutes } from '@twinrail/planner';
import { buildQuery, buildTimetable, buildTrain } from '@twinrail/planner/testing';

import { LOCALES } from '../../i18n';
import { describeRoute } from './describeRoute';

function describeDirectRoute(stopTimes, options) {
  const timetable = buildTimetable([buildTrain('1', stopTimes)], options);
  const query = buildQuery({ time: stopTimes.A });
  return describeRoute(LOCALES.en, searchRoutes(timetable, query).routes[0], query.date);
}

describe('describeRoute', () => {
  it('mentions no wait for a direct train', () => {
    expect(describeDirectRoute({ A: '08:00', B: '09:01' })).toBe(
      'departs 08:00, arrives 09:01, takes 1 hour 1 minute, Direct, 100 New Taiwan dollars, by TRA Local 1',
    );
  });

  it('names the date of an arrival after midnight', () => {
    expect(describeDirectRoute({ A: '23:30', B: '24:20' })).toContain('arrives 00:20 on Sat 9 Jan');
  });

  it('says that a missing fare is unavailable', () => {
    const description = describeDirectRoute(
      { A: '08:00', B: '09:00' },
      { fares: [{ adultNtd: null }] },
    );

    expect(description).toContain('fare unavailable');
  });
});
