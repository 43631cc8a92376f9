import { searchRoutes } from '@twinrail/planner';

import { buildTrainStatus } from '../../../testing/buildTrainStatus';
import { buildTestQuery, buildTestTimetable } from '../../../testing/testNetwork';
import { LOCALES } from '../../i18n';
import { createDelayIndex } from '../delays/delayIndex';
import { describeRouteStatus } from './describeRouteStatus';
import { getRouteStatus } from './getRouteStatus';

const timetable = buildTestTimetable();
const [transferRoute, directRoute] = searchRoutes(timetable, buildTestQuery()).routes;

function getStatusText(route, trainNumber, overrides) {
  const delays = createDelayIndex([buildTrainStatus(trainNumber, overrides)], true);
  return describeRouteStatus(LOCALES.en, route, getRouteStatus(timetable, delays, route)).text;
}

describe('describeRouteStatus', () => {
  it('gives the delay and expected times of a direct train', () => {
    expect(getStatusText(directRoute, '117', { delayMinutes: 4 })).toBe(
      '4 min late · expected 10:04 → 15:04',
    );
  });

  it('names the late train of a route with transfers', () => {
    expect(getStatusText(transferRoute, '3732', { delayMinutes: 4 })).toBe(
      'TRA Local 3732 · 4 min late · expected 09:30 → 12:55',
    );
  });

  it('omits expected times that equal the scheduled ones', () => {
    expect(getStatusText(transferRoute, '0625', { operator: 'HSR', delayMinutes: 4 })).toBe(
      'HSR 625 · 4 min late',
    );
  });

  it('gives no arrival past a connection at risk', () => {
    expect(getStatusText(transferRoute, '207', { delayMinutes: 20 })).toBe(
      'TRA Express 207 · 20 min late · leaves 09:50',
    );
  });

  it('names the cancelled train', () => {
    expect(getStatusText(transferRoute, '3732', { isCancelled: true })).toBe(
      'TRA Local 3732 · Cancelled',
    );
  });
});
